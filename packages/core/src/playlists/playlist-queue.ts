import { getErrorCode } from '../errors';
import type { SentenceSource } from '../sentences';
import {
  listPlannedLibraryIds,
  planSong,
  type PlaylistStep,
  type PlaylistWrite,
} from './playlist-plan';
import type { PlaylistWriter } from './playlist-writer';
import { SongWorklist } from './song-worklist';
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
  sentences: SentenceSource;
  handleError: (error: unknown) => void;
}

/** The outstanding writes of one playlist. They are derived from the register, never stored. */
export class PlaylistQueue {
  /** By write key. Failures for lack of a network are not counted. */
  private readonly failureCounts = new Map<string, number>();
  /** The keys of the writes that wait for the next retry. */
  private readonly deferredKeys = new Set<string>();
  private readonly worklist = new SongWorklist();

  constructor(private readonly options: PlaylistQueueOptions) {}

  /** Call with each song whose sentences or pardon have changed. */
  addSongs(libraryIds: Iterable<string>): void {
    this.worklist.addSongs(libraryIds);
  }

  addAllSongs(): void {
    const { kind, confirmedRevisions } = this.options.writer.record;
    this.addSongs(listPlannedLibraryIds(kind, this.options.sentences, confirmedRevisions));
  }

  listWrites(): PlaylistWrite[] {
    return this.planSteps().filter((step) => step.type !== 'obsolete');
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
    const { writer } = this.options;
    let failedBatchCount = 0;
    // Each batch is planned anew, so a song that is struck or spared meanwhile is not sent.
    while (failedBatchCount < MAX_FAILED_BATCH_COUNT) {
      const obsoleteEntries = this.planSteps().filter((step) => step.type === 'obsolete');
      if (obsoleteEntries.length > 0) {
        const obsoleteIds = obsoleteEntries.map(({ libraryId }) => libraryId);
        await writer.record.deleteEntries(obsoleteIds);
        this.addSongs(obsoleteIds);
      }
      const batch = this.selectBatch(this.listWrites());
      if (!batch) break;
      try {
        await writer.writeBatch(batch.type, batch.writes);
        for (const write of batch.writes) this.failureCounts.delete(getWriteKey(write));
        // A song that changed back during the write has left the worklist, and needs the reverse.
        this.addSongs(batch.writes.map(({ libraryId }) => libraryId));
      } catch (error) {
        failedBatchCount += 1;
        this.recordFailure(batch.writes, error);
        // If the playlist was deleted, every entry has to be written again.
        this.addAllSongs();
      }
    }
    return failedBatchCount > 0;
  }

  private planSteps(): PlaylistStep[] {
    const { kind, confirmedRevisions } = this.options.writer.record;
    return this.worklist.collectWork((libraryId) =>
      planSong(kind, this.options.sentences, confirmedRevisions, libraryId),
    );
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
