import type { ReignUpdate } from '../api/generated';
import type { LocalReign } from './local-reign';
import { parseInsertedEvent } from './reign-records';

/** Keeps an ordinary request small enough for a slow connection. */
const MAX_EVENTS_PER_REQUEST = 2_000;

export interface ReignUpload {
  /** The part of `PUT /reign` that describes the reign. */
  update: Omit<ReignUpdate, 'cursor' | 'playback'>;
  hasChanges: boolean;
  /** The update holds a base order or a full batch of events, and more may follow it. */
  isLarge: boolean;
  /** Records that the server has stored `update`. */
  markSent(): void;
}

/** Collects what the server lacks. Returns null if there is no reign. */
export function prepareReignUpload(reign: LocalReign): ReignUpload | null {
  const { header, records, order } = reign;
  if (!header) return null;

  const serverReign = records.serverReign.get();
  const isOnServer = serverReign?.id === header.id;
  const [consumedCount, insertedCount] = records.sentEventCounts.get();
  const consumed = sliceEvents(records.consumedLog.items, consumedCount);
  const inserted = sliceEvents(records.insertedLog.items, insertedCount);
  const unavailable = reign.unavailable.get();
  const isEndSent = isOnServer && serverReign.isEnded;
  const isLastBatch = consumedCount + consumed.length === records.consumedLog.items.length;
  const endedAt = isLastBatch && !isEndSent ? header.endedAt : null;

  const changes: Partial<ReignUpdate> = {};
  if (!isOnServer) {
    changes.creation = {
      startedAt: header.startedAt,
      baseOrder: order.baseOrder.slice(),
      pastReigns: records.pastReigns.get(),
    };
  }
  if (consumed.length > 0) changes.consumed = consumed;
  if (inserted.length > 0) changes.inserted = inserted.map(parseInsertedEvent);
  if (unavailable.unsent) changes.unavailable = unavailable.unsent;
  if (endedAt) changes.endedAt = endedAt;

  return {
    update: { id: header.id, number: header.number, ...changes },
    hasChanges: Object.keys(changes).length > 0,
    isLarge: !isOnServer || Math.max(consumed.length, inserted.length) === MAX_EVENTS_PER_REQUEST,
    markSent() {
      records.serverReign.set({ id: header.id, isEnded: isEndSent || endedAt !== null });
      if (reign.header?.id !== header.id) return;
      records.sentEventCounts.set([
        consumedCount + consumed.length,
        insertedCount + inserted.length,
      ]);
      if (reign.unavailable.get() === unavailable) {
        reign.unavailable.set({ ...unavailable, unsent: null });
      }
    },
  };
}

/** Makes the next upload complete, for a server that no longer has what it acknowledged. */
export function resetReignUpload(reign: LocalReign): void {
  reign.records.serverReign.set(null);
  reign.records.sentEventCounts.set([0, 0]);
  reign.resendUnavailableSongs();
}

function sliceEvents(log: readonly string[], sentCount: number): string[] {
  return log.slice(sentCount, sentCount + MAX_EVENTS_PER_REQUEST);
}
