import { CoalescedTask, RetryTimer } from '../async';
import { getErrorCode } from '../errors';
import type { ClockPort } from '../ports';
import type { RecordWriter } from '../storage';
import type { Rating, SentenceRepository } from './sentence-repository';

interface RatingWriterOptions {
  repository: SentenceRepository;
  writer: RecordWriter;
  clock: ClockPort;
  setRating(libraryId: string, rating: Rating): Promise<void>;
  logError(error: unknown): void;
}

/**
 * Writes Apple Music ratings. The queue holds only song IDs, and each rating is derived when it is
 * sent, so a retry or a rapid toggle cannot leave an outdated one.
 */
export class RatingWriter {
  private readonly task = new CoalescedTask(() => this.writeStaleRatings());
  private readonly retryTimer: RetryTimer;
  private isStopped = false;

  constructor(private readonly options: RatingWriterOptions) {
    this.retryTimer = new RetryTimer(options.clock, () => this.writeRatings());
  }

  writeRatings(): void {
    this.task.run().catch(this.options.logError);
  }

  stop(): void {
    this.isStopped = true;
    this.retryTimer.reset();
  }

  private async writeStaleRatings(): Promise<void> {
    const { repository, writer, setRating } = this.options;
    for (const libraryId of [...repository.staleRatingIds]) {
      if (this.isStopped) return;
      const rating = repository.getRating(libraryId);
      // A crash must not leave a rating whose decision was never stored.
      await writer.commit();
      try {
        if (!this.isStruck(libraryId)) await setRating(libraryId, rating);
      } catch (error) {
        if (this.isStopped) return;
        // Moving the song to the end keeps one that always fails from blocking the others.
        repository.staleRatingIds.delete(libraryId);
        repository.staleRatingIds.add(libraryId);
        this.retryTimer.recordFailure();
        if (getErrorCode(error) === 'unexpected') throw error;
        return;
      }
      if (repository.getRating(libraryId) === rating) {
        repository.markRatingWritten(libraryId, rating);
      }
      await writer.commit();
    }
    this.retryTimer.reset();
  }

  /** Rating a deleted song could add it back to the library. */
  private isStruck(libraryId: string): boolean {
    return this.options.repository.listSongRows(libraryId).some((row) => row.state === 'struck');
  }
}
