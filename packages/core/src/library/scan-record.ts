import { z } from 'zod';

import type { ChangeMarker } from '../apple-music';

const count = z.int().nonnegative();
const markerSchema = z.object({ totalCount: count, newestLibraryId: z.string().nullable() });

const checkpointSchema = z.object({
  /** Every song tagged with the current scan number was in the library at this marker. */
  marker: markerSchema,
  nextOffset: count,
});
export type ScanCheckpoint = z.infer<typeof checkpointSchema>;

/** All that is stored about scans. Its size does not depend on the library's. */
export const scanRecordSchema = z.object({
  version: z.literal(1),
  /** The number of the latest scan that started. */
  scanNumber: count,
  /** The progress of that scan. Null once it is applied or declined. */
  checkpoint: checkpointSchema.nullable(),
  /** The latest scan that was applied or declined. It decides when the next one is due. */
  finishedScan: z.object({ finishedAt: z.number(), marker: markerSchema }).nullable(),
  appliedScan: z
    .object({
      scanNumber: count,
      summary: z.object({
        completedAt: z.number(),
        songCount: count,
        addedCount: count,
        removedCount: count,
      }),
    })
    .nullable(),
});
export type ScanRecord = z.infer<typeof scanRecordSchema>;

export const INITIAL_SCAN_RECORD: ScanRecord = {
  version: 1,
  scanNumber: 0,
  checkpoint: null,
  finishedScan: null,
  appliedScan: null,
};

export function isSameMarker(first: ChangeMarker, second: ChangeMarker): boolean {
  return first.totalCount === second.totalCount && first.newestLibraryId === second.newestLibraryId;
}
