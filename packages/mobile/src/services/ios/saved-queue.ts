import { z } from 'zod';

import type { PlayerSnapshot } from '../../../modules/regnal-music';

const STORAGE_KEY = 'player-queue/v1';

const savedQueueSchema = z.object({
  items: z.array(z.object({ entryId: z.string(), title: z.string() })),
  currentEntryId: z.string().nullable(),
});

export type SavedQueue = z.infer<typeof savedQueueSchema>;

/** The part of AsyncStorage that the player uses. */
export interface QueueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export function saveQueue(storage: QueueStorage, queue: SavedQueue): Promise<void> {
  const items = queue.items.map(({ entryId, title }) => ({ entryId, title }));
  return storage.setItem(STORAGE_KEY, JSON.stringify({ ...queue, items }));
}

/**
 * Returns the entry that an earlier launch reached. The system's player can outlive the app: if
 * `snapshot` still shows the saved queue, it also tells how far playback got after the last save.
 */
export async function readLastEntryId(
  storage: QueueStorage,
  { entryTitles, currentIndex }: PlayerSnapshot,
): Promise<string | null> {
  const text = await storage.getItem(STORAGE_KEY);
  if (text === null) return null;
  const { items, currentEntryId } = savedQueueSchema.parse(JSON.parse(text));

  const isSameQueue =
    items.length === entryTitles.length &&
    items.every((item, index) => item.title === entryTitles[index]);
  const savedIndex = items.findIndex((item) => item.entryId === currentEntryId);
  const laterItem = isSameQueue && currentIndex > savedIndex ? items[currentIndex] : undefined;
  return laterItem?.entryId ?? currentEntryId;
}
