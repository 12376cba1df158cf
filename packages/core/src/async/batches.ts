/** A batch of this size takes a few milliseconds on a phone, so the UI stays responsive. */
const BATCH_SIZE = 20_000;

export function splitIntoChunks<T>(items: readonly T[], chunkSize: number): T[][] {
  const chunks: T[][] = [];
  for (let index = 0; index < items.length; index += chunkSize) {
    chunks.push(items.slice(index, index + chunkSize));
  }
  return chunks;
}

export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Calls `visit` for each item, and yields to the event loop between batches. */
export async function forEachInBatches<T>(
  items: readonly T[],
  visit: (item: T) => void,
  batchSize = BATCH_SIZE,
): Promise<void> {
  for (const [index, batch] of splitIntoChunks(items, batchSize).entries()) {
    if (index > 0) await yieldToEventLoop();
    batch.forEach(visit);
  }
}
