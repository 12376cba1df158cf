import { forEachInBatches, splitIntoChunks } from '../async';
import { AppError } from '../errors';
import type { ChunkStore, StoredRecord } from '../ports';

const CHUNK_SONG_COUNT = 10_000;
const CHUNKS_PER_TASK = 5;
const SEPARATOR = ' ';

export async function writeBaseOrder(
  chunks: ChunkStore,
  reignId: string,
  baseOrder: readonly string[],
): Promise<void> {
  const records: StoredRecord[] = [];
  await forEachInBatches(
    splitIntoChunks(baseOrder, CHUNK_SONG_COUNT),
    (ids) => records.push({ key: `${reignId}/${records.length}`, value: ids.join(SEPARATOR) }),
    CHUNKS_PER_TASK,
  );
  await chunks.writeChunks(records);
}

export async function readBaseOrder(
  chunks: ChunkStore,
  reignId: string,
  songCount: number,
): Promise<string[]> {
  const chunkCount = Math.ceil(songCount / CHUNK_SONG_COUNT);
  const keys = Array.from({ length: chunkCount }, (_, index) => `${reignId}/${index}`);
  const values = await chunks.readChunks(keys);
  const baseOrder = values.join(SEPARATOR).split(SEPARATOR);
  if (values.includes(null) || baseOrder.length !== songCount) {
    const message = `Base order of reign ${reignId} does not hold its ${songCount} songs.`;
    throw new AppError('storage_corrupt', message);
  }
  return baseOrder;
}
