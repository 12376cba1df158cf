import type { ReignState, ReignSummary } from '../api/generated';
import { BATCH_SIZE, filterInBatches, splitIntoChunks, yieldToEventLoop } from '../async';
import type { ChunkStore } from '../ports';
import { writeBaseOrder } from './base-order-storage';
import { getLibraryId } from './entry';
import type { LocalReign } from './local-reign';
import { ReignOrder } from './reign-order';

export interface ReignMergeResult {
  isReplaced: boolean;
  /** The entries that another device consumed since the last merge. */
  consumedEntryIds: readonly string[];
}

/** The synchronous part of a merge. It takes the songs whose sentences the merge may have changed. */
export type ApplyReignMerge = (changedLibraryIds: readonly string[]) => ReignMergeResult;

/**
 * Does the slow part of merging the server's reign, and returns the rest as a function, which the
 * caller runs after the sentences, in the same commit as the cursor. Run both on `structureQueue`.
 */
export async function prepareReignMerge(
  reign: LocalReign,
  remote: ReignState | null,
  pastReigns: readonly ReignSummary[],
  chunks: ChunkStore,
): Promise<ApplyReignMerge> {
  const local = reign.header;
  const mergeHeader = (): void => {
    reign.records.serverReign.set(remote && { id: remote.id, isEnded: remote.endedAt !== null });
    mergePastReigns(reign, pastReigns);
  };

  if (remote && remote.id === local?.id) {
    const batches = splitIntoChunks(remote.consumedEntryIds, BATCH_SIZE);
    const lastBatch = batches.pop() ?? [];
    const earlierEntryIds = await mergeConsumedBatches(reign, batches);
    return (changedLibraryIds) => {
      mergeHeader();
      const consumedEntryIds = earlierEntryIds.concat(mergeConsumedEvents(reign, lastBatch));
      mergeOtherEvents(reign, remote);
      const hasChangedSongs = changedLibraryIds.length > 0 || remote.insertedEntries.length > 0;
      if (remote.unavailableLibraryIds) reign.rebuildOrder();
      else if (hasChangedSongs) reign.rebuildOrder(changedLibraryIds);
      else reign.publishOrder();
      return { isReplaced: false, consumedEntryIds };
    };
  }

  // Adopt the server's reign unless this device's number is higher.
  if (remote?.baseOrder && remote.number >= (local?.number ?? 0)) {
    const adoptReign = await prepareAdoption(reign, remote, remote.baseOrder, chunks);
    return () => {
      mergeHeader();
      adoptReign();
      return { isReplaced: true, consumedEntryIds: [] };
    };
  }

  // This device is ahead. It keeps its reign, and learns only of changes to the library.
  return (changedLibraryIds) => {
    mergeHeader();
    if (remote?.unavailableLibraryIds?.length) reign.markUnavailable(remote.unavailableLibraryIds);
    else if (changedLibraryIds.length > 0) reign.rebuildOrder(changedLibraryIds);
    reign.insertMissingSongs(remote ? listRemoteLibraryIds(remote) : []);
    return { isReplaced: false, consumedEntryIds: [] };
  };
}

async function prepareAdoption(
  reign: LocalReign,
  remote: ReignState,
  baseOrder: readonly string[],
  chunks: ChunkStore,
): Promise<() => void> {
  await writeBaseOrder(chunks, remote.id, baseOrder);
  const order = await ReignOrder.create(baseOrder);
  const consumedEntryIds = await filterInBatches(remote.consumedEntryIds, (entryId) =>
    order.addConsumedEvent(entryId),
  );
  const unavailableIds = new Set(reign.unavailable.get().libraryIds);
  const undiscoveredIds = await filterInBatches(
    reign.listKnownLibraryIds(),
    (libraryId) => !order.hasBaseEntry(libraryId) && !unavailableIds.has(libraryId),
  );
  await yieldToEventLoop();

  return () => {
    const { id, number, startedAt } = remote;
    const ownPlays = reign.header?.number === number ? reign.records.consumedLog.items : [];
    reign.replaceReign(
      { id, number, startedAt, endedAt: null, baseSongCount: baseOrder.length },
      order,
      consumedEntryIds,
    );
    // The device that shuffled this reign cannot have known of the unsent unavailable songs.
    const libraryIds = reign.unavailable.get().unsent?.libraryIds ?? [];
    const unsent = libraryIds.length > 0 ? { libraryIds, isReplacement: false } : null;
    reign.unavailable.set({ libraryIds, unsent });
    mergeOtherEvents(reign, remote);
    reign.rebuildOrder();
    reign.addConsumedEvents(ownPlays);
    reign.insertMissingSongs(undiscoveredIds);
    reign.publishOrder();
  };
}

/** Merges each batch in a task of its own. Plays are idempotent, so they may precede the cursor. */
async function mergeConsumedBatches(reign: LocalReign, batches: string[][]): Promise<string[]> {
  let newEntryIds: string[] = [];
  for (const batch of batches) {
    newEntryIds = newEntryIds.concat(mergeConsumedEvents(reign, batch));
    reign.publishState();
    await yieldToEventLoop();
  }
  return newEntryIds;
}

/**
 * Returns the plays that are new here. Behind an unsent local event, the server's own events are
 * sent back to it, which is harmless.
 */
function mergeConsumedEvents(reign: LocalReign, entryIds: readonly string[]): string[] {
  const { consumedLog, sentEventCounts } = reign.records;
  const [consumedCount, insertedCount] = sentEventCounts.get();
  const isLogSent = consumedCount === consumedLog.items.length;
  const newEntryIds = reign.addConsumedEvents(entryIds);
  if (isLogSent) sentEventCounts.set([consumedLog.items.length, insertedCount]);
  return newEntryIds;
}

/** Merges all but the plays. Call `reign.rebuildOrder` next. */
function mergeOtherEvents(reign: LocalReign, remote: ReignState): void {
  const { insertedLog, sentEventCounts } = reign.records;
  const [consumedCount, insertedCount] = sentEventCounts.get();
  const isLogSent = insertedCount === insertedLog.items.length;
  reign.addInsertedEvents(remote.insertedEntries);
  if (isLogSent) sentEventCounts.set([consumedCount, insertedLog.items.length]);

  if (remote.unavailableLibraryIds) mergeUnavailableSongs(reign, remote.unavailableLibraryIds);
  if (remote.endedAt) reign.endReign(remote.endedAt);
}

function mergeUnavailableSongs(reign: LocalReign, remoteIds: readonly string[]): void {
  const { unsent } = reign.unavailable.get();
  if (unsent?.isReplacement) return;
  const libraryIds = [...new Set([...remoteIds, ...(unsent?.libraryIds ?? [])])];
  reign.unavailable.set({ libraryIds, unsent });
}

function mergePastReigns(reign: LocalReign, remoteSummaries: readonly ReignSummary[]): void {
  const { pastReigns } = reign.records;
  const summaries = new Map(
    [...pastReigns.get(), ...remoteSummaries].map((summary) => [summary.number, summary]),
  );
  pastReigns.set([...summaries.values()].sort((a, b) => a.number - b.number));
}

function listRemoteLibraryIds(remote: ReignState): string[] {
  const unavailableIds = new Set(remote.unavailableLibraryIds);
  return remote.insertedEntries
    .map(({ entryId }) => getLibraryId(entryId))
    .concat(remote.baseOrder ?? [])
    .filter((libraryId) => !unavailableIds.has(libraryId));
}
