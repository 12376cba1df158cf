import type { StoreApi } from 'zustand/vanilla';

import type { AppleMusicApiClient } from '../apple-music';
import { subtractInBatches, TaskQueue } from '../async';
import { AppError, getErrorCode } from '../errors';
import type { ClockPort } from '../ports';
import type { LibraryCopy } from './library-copy';
import { type CompleteListing, LibraryReader } from './library-reader';
import { isLargeLoss, requireSyncedLibrary, type SubscriptionSource } from './library-checks';
import { isSameMarker } from './scan-record';
import type { LibraryState, ScanStatus } from './types';

const MIN_SCAN_INTERVAL_MS = 15 * 60_000;
/** The change marker does not show a withdrawn song or edited details, so it expires. */
const MAX_SCAN_INTERVAL_MS = 7 * 24 * 3_600_000;

export interface ScanOptions {
  appleMusic: AppleMusicApiClient;
  music: SubscriptionSource;
  clock: ClockPort;
  /** The songs that the account's reign knows as available: the baseline of a first scan. */
  getReignSongCount: () => number;
  /** Lists the songs that the reign can play. A first scan has nothing else to compare IDs with. */
  listReignLibraryIds: () => Promise<string[]>;
  /** Runs before the scan is recorded as done, so a crash can repeat it. */
  applyCompleteScan: (playableLibraryIds: string[]) => Promise<void>;
}

/** Decides when to scan, and whether a scan may be applied. Publishes the outcome in `store`. */
export class LibraryScanner {
  private readonly queue = new TaskQueue();
  private readonly reader: LibraryReader;
  private isStopped = false;

  constructor(
    private readonly options: ScanOptions,
    private readonly copy: LibraryCopy,
    private readonly store: StoreApi<LibraryState>,
  ) {
    this.reader = new LibraryReader(options.appleMusic, copy, (readCount, totalCount) =>
      this.setStatus({ type: 'scanning', readCount, totalCount }),
    );
  }

  scanIfDue(): Promise<void> {
    if (this.status.type === 'scanning') return this.queue.waitUntilIdle();
    return this.runTask(async () => {
      if (this.status.type === 'needsConfirmation') return;
      if (await this.isScanDue()) await this.scan();
      else if (this.status.type === 'failed') this.setStatus({ type: 'idle' });
    });
  }

  scanNow(): Promise<void> {
    if (this.status.type === 'scanning') return this.queue.waitUntilIdle();
    const isUnconfirmed = this.status.type === 'needsConfirmation';
    this.setStatus({ type: 'scanning', readCount: 0, totalCount: null });
    return this.runTask(async () => {
      if (isUnconfirmed) await this.copy.updateRecord({ checkpoint: null });
      await this.scan();
    });
  }

  resolveConfirmation(isAccepted: boolean): Promise<void> {
    return this.runTask(async () => {
      const { checkpoint, scanNumber } = this.copy.record;
      if (this.status.type !== 'needsConfirmation' || !checkpoint) return;
      // Resuming checks the marker again: the songs may have returned since the question.
      if (isAccepted) return this.scan(scanNumber);
      const finishedScan = { finishedAt: this.options.clock.now(), marker: checkpoint.marker };
      await this.copy.updateRecord({ checkpoint: null, finishedScan });
      this.setStatus({ type: 'idle' });
    });
  }

  stop(): void {
    this.isStopped = true;
  }

  private get status(): ScanStatus {
    return this.store.getState().scan;
  }

  private setStatus(scan: ScanStatus): void {
    if (!this.isStopped) this.store.setState({ scan });
  }

  /** Publishes a failure as the status. Also rethrows it if it is not an `AppError`. */
  private runTask(task: () => Promise<void>): Promise<void> {
    return this.queue.run(async () => {
      if (this.isStopped) return;
      try {
        await task();
      } catch (error) {
        this.setStatus({ type: 'failed', errorCode: getErrorCode(error) });
        if (!(error instanceof AppError)) throw error;
      }
    });
  }

  private async isScanDue(): Promise<boolean> {
    const { checkpoint, finishedScan } = this.copy.record;
    if (checkpoint || !finishedScan) return true;

    // The absolute value covers a clock that was set back.
    const elapsedMs = Math.abs(this.options.clock.now() - finishedScan.finishedAt);
    if (elapsedMs >= MAX_SCAN_INTERVAL_MS) return true;
    // With an empty library, the listener is probably returning from adding songs.
    if (elapsedMs < MIN_SCAN_INTERVAL_MS && finishedScan.marker.totalCount > 0) return false;
    const marker = await this.options.appleMusic.getChangeMarker('background');
    return !isSameMarker(marker, finishedScan.marker);
  }

  /** A large loss is applied only if the scan's number is `confirmedScanNumber`. */
  private async scan(confirmedScanNumber?: number): Promise<void> {
    const { music, getReignSongCount } = this.options;
    this.setStatus({ type: 'scanning', readCount: 0, totalCount: null });
    await requireSyncedLibrary(music);
    const listing = await this.reader.readListing();
    await requireSyncedLibrary(music);

    const previousCount = this.copy.record.appliedScan?.summary.songCount ?? getReignSongCount();
    const foundCount = listing.playableIds.length;
    const unseenCount = await this.countUnseenSongs(listing);
    // Additions can hide deletions from the total, and withdrawals are seen but lower the total.
    const removedCount = Math.min(previousCount, Math.max(unseenCount, previousCount - foundCount));

    const isConfirmed = this.copy.record.scanNumber === confirmedScanNumber;
    if (isLargeLoss(removedCount, previousCount) && !isConfirmed) {
      this.setStatus({ type: 'needsConfirmation', previousCount, foundCount });
    } else {
      await this.applyListing(listing, foundCount - previousCount + removedCount, removedCount);
    }
  }

  /** Under another Apple Account every known song is unseen, whatever the library's size. */
  private async countUnseenSongs({ playableIds }: CompleteListing): Promise<number> {
    if (this.copy.record.appliedScan) return (await this.copy.listUnseenIds()).playableIds.length;
    const reignIds = await this.options.listReignLibraryIds();
    return (await subtractInBatches(reignIds, playableIds)).length;
  }

  private async applyListing(
    { marker, playableIds }: CompleteListing,
    addedCount: number,
    removedCount: number,
  ): Promise<void> {
    if (this.isStopped) return;
    const songCount = playableIds.length;
    await this.options.applyCompleteScan(playableIds);
    await this.copy.deleteUnseenSongs();

    const completedAt = this.options.clock.now();
    const summary = { completedAt, songCount, addedCount, removedCount };
    await this.copy.updateRecord({
      checkpoint: null,
      finishedScan: { finishedAt: completedAt, marker },
      appliedScan: { scanNumber: this.copy.record.scanNumber, summary },
    });
    this.store.setState({ scan: { type: 'idle' }, lastScan: summary });
  }
}
