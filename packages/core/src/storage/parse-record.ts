import type { ZodType } from 'zod';

import { forEachInBatches } from '../async';
import { AppError } from '../errors';
import type { RecordStore } from '../ports';

const PARSE_BATCH_SIZE = 1_000;

/** Throws `storage_corrupt`, naming `recordName`, unless `value` is JSON that fits `schema`. */
export function parseRecord<T>(schema: ZodType<T>, value: string, recordName: string): T {
  try {
    return schema.parse(JSON.parse(value));
  } catch (cause) {
    throw new AppError('storage_corrupt', `Stored record "${recordName}" is invalid.`, { cause });
  }
}

export async function readParsedCollection<T>(
  records: RecordStore,
  collection: string,
  schema: ZodType<T>,
): Promise<T[]> {
  const values: T[] = [];
  await forEachInBatches(
    await records.readCollection(collection),
    ({ key, value }) => values.push(parseRecord(schema, value, `${collection}/${key}`)),
    PARSE_BATCH_SIZE,
  );
  return values;
}
