/** This many set or map operations take well under 100 ms without a JIT compiler. */
export const BATCH_SIZE = 20_000;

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

/** Calls `visit` for each item. If there are several batches, each runs in a task of its own. */
export async function forEachInBatches<T>(
  items: readonly T[],
  visit: (item: T) => void,
  batchSize = BATCH_SIZE,
): Promise<void> {
  if (items.length <= batchSize) return items.forEach(visit);
  for (const batch of splitIntoChunks(items, batchSize)) {
    await yieldToEventLoop();
    batch.forEach(visit);
  }
  await yieldToEventLoop();
}

/** Filters `items` with `forEachInBatches`. */
export async function filterInBatches<T>(
  items: readonly T[],
  predicate: (item: T) => boolean,
): Promise<T[]> {
  const matches: T[] = [];
  await forEachInBatches(items, (item) => predicate(item) && matches.push(item));
  return matches;
}

/** Returns the `items` that are not in `excludedItems`, with `forEachInBatches`. */
export async function subtractInBatches<T>(
  items: readonly T[],
  excludedItems: readonly T[],
): Promise<T[]> {
  if (items.length === 0) return [];
  const excluded = new Set<T>();
  await forEachInBatches(excludedItems, (item) => excluded.add(item));
  return filterInBatches(items, (item) => !excluded.has(item));
}
