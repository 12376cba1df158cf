import type { ClockPort, QueueItem, RejectedItem } from '@regnal/core';

import type { MusicModule, ResolvedSong } from '../../../modules/regnal-music';
import { findRejectedItems } from '../apple-music-lookup';
import { sendRequest } from './ios-transport';
import { awaitPlayerCall } from './player-call';

export type ResolvedItem = QueueItem & ResolvedSong;

export interface ResolverDependencies {
  musicModule: MusicModule;
  clock: ClockPort;
  logError(error: unknown): void;
}

/** Looks up at most 100 `items` on the device, then in iCloud. */
export async function resolveItems(
  items: readonly QueueItem[],
  { musicModule, clock, logError }: ResolverDependencies,
): Promise<{ resolvedItems: ResolvedItem[]; rejectedItems: RejectedItem[] }> {
  const songs = new Map<string, ResolvedSong>();
  const listMissingItems = (): QueueItem[] => items.filter((item) => !songs.has(item.libraryId));

  async function resolveMissingSongs(resolve: MusicModule['resolveDeviceSongs']): Promise<void> {
    const missingIds = listMissingItems().map((item) => item.libraryId);
    if (missingIds.length === 0) return;
    for (const song of await awaitPlayerCall(resolve(missingIds), clock)) {
      songs.set(song.libraryId, song);
    }
  }

  await resolveMissingSongs((libraryIds) => musicModule.resolveDeviceSongs(libraryIds));
  let withdrawnEntryIds: string[] = [];
  try {
    await resolveMissingSongs((libraryIds) => musicModule.resolveCloudSongs(libraryIds));
    const lookup = findWithdrawnEntryIds(listMissingItems(), musicModule);
    withdrawnEntryIds = await awaitPlayerCall(lookup, clock);
  } catch (error) {
    logError(error);
  }

  const resolvedItems: ResolvedItem[] = [];
  const rejectedItems: RejectedItem[] = [];
  for (const { entryId, libraryId } of items) {
    const song = songs.get(libraryId);
    const reason = withdrawnEntryIds.includes(entryId) ? 'unavailable' : 'unresolved';
    if (song) resolvedItems.push({ ...song, entryId });
    else rejectedItems.push({ entryId, reason });
  }
  return { resolvedItems, rejectedItems };
}

/**
 * An `unavailable` item leaves the reign on every client. `resolveCloudSongs` omits withdrawn and
 * absent songs alike, so that reason needs the API's own answer, a subscription and Sync Library.
 */
async function findWithdrawnEntryIds(
  items: readonly QueueItem[],
  musicModule: MusicModule,
): Promise<string[]> {
  if (items.length === 0) return [];
  const { canPlay, isSyncLibraryEnabled } = await musicModule.getSubscription();
  if (!canPlay || !isSyncLibraryEnabled) return [];
  const rejectedItems = await findRejectedItems(items, (request) =>
    sendRequest(musicModule, request),
  );
  return rejectedItems
    .filter(({ reason }) => reason === 'unavailable')
    .map(({ entryId }) => entryId);
}
