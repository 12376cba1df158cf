import { getErrorCode } from '../errors';
import type { SentenceStoreState } from '../sentences/types';
import { planPlaylist, type PlaylistWrite } from './playlist-plan';
import type { PlaylistWriter } from './playlist-writer';
import type { PlaylistWriteStatus } from './types';

/** By failure count. Batches shrink, so that a song that Apple refuses ends up failing alone. */
const BATCH_SIZES = [100, 100, 20, 4];
const MAX_FAILED_BATCH_COUNT = 3;
const MANUAL_REMOVAL_FAILURE_COUNT = 4;

function getWriteKey({ type, libraryId }: PlaylistWrite): string {
  return `${type}:${libraryId}`;
}

export interface PlaylistQueueOptions {
  writer: PlaylistWriter;
  getSentenceState: () => SentenceStoreState;
  handleError: (error: unknown) => void;
}

/** The outstanding writes of one playlist. They are derived from the register, never stored. */
export class PlaylistQueue {
  /** By write key. Failures for lack of a network are not counted. */
  private readonly failureCounts = new Map<string, number>();
  /** The keys of the writes that wait for the next retry. */
  private readonly deferredKeys = new Set<string>();

  constructor(private readonly options: PlaylistQueueOptions) {}

  listWrites(): PlaylistWrite[] {
    const { kind, confirmedRevisions } = this.options.writer.record;
    return planPlaylist(kind, this.options.getSentenceState(), confirmedRevisions).writes;
  }

  getStatus(write: PlaylistWrite): PlaylistWriteStatus {
    const keepsFailing = this.getFailureCount(write) >= MANUAL_REMOVAL_FAILURE_COUNT;
    return write.type === 'remove' && keepsFailing ? 'manualRemoval' : 'pending';
  }

  /** Lets the next `sendWrites` try the writes that failed. */
  allowRetries(): void {
    this.deferredKeys.clear();
  }

  /** Tries each write that is not waiting for a retry. Returns whether any of them failed. */
  async sendWrites(): Promise<boolean> {
    const { writer, getSentenceState } = this.options;
    const { record } = writer;
    let failedBatchCount = 0;
    // Each batch is planned anew, so a song that is struck or spared meanwhile is not sent.
    while (failedBatchCount < MAX_FAILED_BATCH_COUNT) {
      const plan = planPlaylist(record.kind, getSentenceState(), record.confirmedRevisions);
      if (plan.obsoleteIds.length > 0) await record.deleteEntries(plan.obsoleteIds);
      const batch = this.selectBatch(plan.writes);
      if (!batch) break;
      try {
        await writer.writeBatch(batch.type, batch.writes);
        for (const write of batch.writes) this.failureCounts.delete(getWriteKey(write));
      } catch (error) {
        failedBatchCount += 1;
        this.recordFailure(batch.writes, error);
      }
    }
    return failedBatchCount > 0;
  }

  /** Selects among the writes that have failed least, so that none can block the others. */
  private selectBatch(
    writes: PlaylistWrite[],
  ): { type: PlaylistWrite['type']; writes: PlaylistWrite[] } | null {
    const dueWrites = writes
      .filter((write) => !this.deferredKeys.has(getWriteKey(write)))
      .map((write) => ({ write, failureCount: this.getFailureCount(write) }))
      .sort((first, second) => first.failureCount - second.failureCount);
    const [first] = dueWrites;
    if (!first) return null;

    const { type } = first.write;
    const batch = dueWrites
      .filter(
        ({ write, failureCount }) => write.type === type && failureCount === first.failureCount,
      )
      .slice(0, BATCH_SIZES[first.failureCount] ?? 1);
    return { type, writes: batch.map(({ write }) => write) };
  }

  private getFailureCount(write: PlaylistWrite): number {
    return this.failureCounts.get(getWriteKey(write)) ?? 0;
  }

  private recordFailure(writes: PlaylistWrite[], error: unknown): void {
    const isOffline = getErrorCode(error) === 'network_unavailable';
    for (const write of writes) {
      this.deferredKeys.add(getWriteKey(write));
      if (!isOffline) this.failureCounts.set(getWriteKey(write), this.getFailureCount(write) + 1);
    }
    this.options.handleError(error);
  }
}
