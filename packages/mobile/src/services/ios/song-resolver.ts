import type { ClockPort, QueueItem, RejectedItem } from '@regnal/core';

import type { MusicModule, ResolvedSong } from '../../../modules/regnal-music';
import { awaitPlayerCall } from './player-call';

export type ResolvedItem = QueueItem & ResolvedSong;

export interface ResolverDependencies {
  musicModule: MusicModule;
  clock: ClockPort;
  logError(error: unknown): void;
}

/**
 * Looks up at most 100 `items` on the device, then in iCloud. An `unavailable` item leaves the
 * reign on every client, so that reason needs iCloud's answer, a subscription and Sync Library.
 */
export async function resolveItems(
  items: readonly QueueItem[],
  { musicModule, clock, logError }: ResolverDependencies,
): Promise<{ resolvedItems: ResolvedItem[]; rejectedItems: RejectedItem[] }> {
  const songs = new Map<string, ResolvedSong>();

  async function resolveMissingSongs(resolve: MusicModule['resolveDeviceSongs']): Promise<void> {
    const missingIds = items.map((item) => item.libraryId).filter((id) => !songs.has(id));
    if (missingIds.length === 0) return;
    for (const song of await awaitPlayerCall(resolve(missingIds), clock)) {
      songs.set(song.libraryId, song);
    }
  }

  await resolveMissingSongs((libraryIds) => musicModule.resolveDeviceSongs(libraryIds));
  let reason: RejectedItem['reason'] = 'unresolved';
  try {
    await resolveMissingSongs((libraryIds) => musicModule.resolveCloudSongs(libraryIds));
    if (items.some((item) => !songs.has(item.libraryId))) {
      const subscription = await awaitPlayerCall(musicModule.getSubscription(), clock);
      if (subscription.canPlay && subscription.isSyncLibraryEnabled) reason = 'unavailable';
    }
  } catch (error) {
    logError(error);
  }

  const resolvedItems: ResolvedItem[] = [];
  const rejectedItems: RejectedItem[] = [];
  for (const { entryId, libraryId } of items) {
    const song = songs.get(libraryId);
    if (song) resolvedItems.push({ ...song, entryId });
    else rejectedItems.push({ entryId, reason });
  }
  return { resolvedItems, rejectedItems };
}
