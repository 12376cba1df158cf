import { z } from 'zod';

import type { LibrarySong } from '../songs';
import { sanitizeText } from './sanitize-text';

const LIBRARY_ID_PATTERN = /^[\w.-]{1,64}$/;
const MAX_INT32 = 2 ** 31 - 1;
const ARTWORK_URL_PATTERN = /^https?:\/\/\S+$/;

// Any attribute can be absent. One song with an odd value must not fail a whole import.
const textSchema = z.string().overwrite(sanitizeText).default('').catch('');
const countSchema = z
  .number()
  .overwrite(Math.round)
  .int()
  .min(0)
  .max(MAX_INT32)
  .default(0)
  .catch(0);
const artworkSchema = z.object({
  url: z
    .string()
    .regex(ARTWORK_URL_PATTERN)
    .refine((url) => url === sanitizeText(url)),
});

const resourceSchema = z.object({
  id: z.string(),
  attributes: z
    .object({
      name: textSchema,
      artistName: textSchema,
      albumName: textSchema,
      durationInMillis: countSchema,
      trackNumber: countSchema,
      discNumber: countSchema,
      artwork: artworkSchema.optional().catch(undefined),
      playParams: z.object({ catalogId: z.string().optional().catch(undefined) }).nullish(),
    })
    .prefault({}),
});

export function convertToLibrarySong({
  id,
  attributes,
}: z.infer<typeof resourceSchema>): LibrarySong {
  return {
    libraryId: id,
    catalogId: attributes.playParams?.catalogId ?? null,
    title: attributes.name,
    artist: attributes.artistName,
    album: attributes.albumName,
    durationMs: attributes.durationInMillis,
    trackNumber: attributes.trackNumber,
    discNumber: attributes.discNumber,
    artworkUrl: attributes.artwork?.url ?? null,
    // A withdrawn song has no playParams. An ID that the server refuses cannot join a reign.
    isPlayable: Boolean(attributes.playParams) && LIBRARY_ID_PATTERN.test(id),
  };
}

/** A `transform` per value would keep each page of a scan in memory until a full collection. */
export const songResponseSchema = z.object({
  data: z.array(resourceSchema),
  meta: z.object({ total: z.int().nonnegative().optional() }).optional(),
});
