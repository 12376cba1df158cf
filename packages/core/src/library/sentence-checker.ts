import { z } from 'zod';

import type { SentenceObservation } from '../api/generated';
import type { AppleMusicApiClient } from '../apple-music';
import { CoalescedTask, splitIntoChunks } from '../async';
import type { ClockPort, RecordStore } from '../ports';
import type { SentenceRow } from '../sentences/types';
import { parseRecord, readParsedCollection } from '../storage';
import type { LibraryService } from './library-service';
import { isLargeLoss, requireSyncedLibrary, type SubscriptionSource } from './library-checks';

const DAY_MS = 24 * 3_600_000;
/** Results are recorded after each batch, so an interrupted check of many rows keeps its work. */
const LOOKUP_BATCH_SIZE = 1_000;
/** The most songs that one request looks up. */
const REIGN_SAMPLE_SIZE = 100;

const STRIKE_COLLECTION = 'verifiedStrikes';
const verifiedStrikeSchema = z.object({
  version: z.literal(1),
  sentenceId: z.string(),
  /** A row that returns to awaiting and is struck again has another time. */
  struckAt: z.number(),
});

const DUPLICATE_COLLECTION = 'library';
const DUPLICATE_KEY = 'duplicateCheck';
const duplicateCheckSchema = z.object({ version: z.literal(1), scanCompletedAt: z.number() });

export interface ObservedSentence {
  sentenceId: string;
  observation: SentenceObservation;
}

export interface SentenceCheckerOptions {
  appleMusic: AppleMusicApiClient;
  music: SubscriptionSource;
  library: LibraryService;
  records: RecordStore;
  clock: ClockPort;
  /** Lists the songs that the reign can play, in shuffled order. */
  listReignLibraryIds: () => Promise<string[]>;
  getSentences: () => readonly SentenceRow[];
  findRow: (sentenceId: string) => SentenceRow | undefined;
  recordObservations: (observations: ObservedSentence[]) => Promise<void>;
}

function isDayOld(time: string | null, now: number): boolean {
  return time !== null && now - Date.parse(time) >= DAY_MS;
}

/** Compares the register with the Apple Music library, and reports what the server has to change. */
export class SentenceChecker {
  private readonly duplicateTask = new CoalescedTask(() => this.reportDuplicates());
  private readonly task = new CoalescedTask(async () => {
    await this.checkDuplicates();
    await this.checkPresence();
  });
  /** `struckAt` by sentence ID, for the struck rows whose song was still absent a day later. */
  private verifiedStrikes: Map<string, number> | null = null;

  constructor(private readonly options: SentenceCheckerOptions) {}

  /**
   * Rejects with an `AppError`, and strikes nothing more, if Apple cannot be reached or if the
   * subscription or Sync Library is off. The next call tries again.
   */
  checkSentences(): Promise<void> {
    return this.task.run();
  }

  /** Checks the rows that have no answer yet, and all awaiting rows once after each scan. */
  checkDuplicates(): Promise<void> {
    return this.duplicateTask.run();
  }

  private async reportDuplicates(): Promise<void> {
    const { library, records, clock, getSentences } = this.options;
    const scanCompletedAt = library.store.getState().lastScan?.completedAt;
    if (scanCompletedAt === undefined) return;

    const stored = await records.readRecord(DUPLICATE_COLLECTION, DUPLICATE_KEY);
    const lastCheck =
      stored === null ? null : parseRecord(duplicateCheckSchema, stored, DUPLICATE_KEY);
    const isNewScan = lastCheck?.scanCompletedAt !== scanCompletedAt;
    const awaitingRows = getSentences().filter((row) => row.state === 'awaiting');
    // A duplicate that was added since the scan would look like the banished song to the Mac.
    const canAnswer =
      awaitingRows.some((row) => row.hasDuplicate === null) && (await library.isCopyCurrent());
    const rows = awaitingRows.filter((row) => (row.hasDuplicate === null ? canAnswer : isNewScan));
    const duplicatedIds = await library.findDuplicatedIds(rows);
    if (!duplicatedIds) return;

    const observedAt = new Date(clock.now()).toISOString();
    await this.reportObservations(
      rows.filter((row) => row.hasDuplicate !== duplicatedIds.has(row.libraryId)),
      (row) => ({ observedAt, hasDuplicate: duplicatedIds.has(row.libraryId) }),
    );
    if (!isNewScan) return;
    const value = JSON.stringify({ version: 1, scanCompletedAt });
    await records.commit([
      { type: 'put', collection: DUPLICATE_COLLECTION, key: DUPLICATE_KEY, value },
    ]);
  }

  private async checkPresence(): Promise<void> {
    const verifiedStrikes = await this.loadVerifiedStrikes();
    const now = this.options.clock.now();
    const rows = this.options.getSentences();
    const awaitingRows = rows.filter((row) => row.state === 'awaiting' && !row.isRevocationPending);
    const struckRows = rows.filter(
      (row) =>
        row.state === 'struck' &&
        isDayOld(row.stateChangedAt, now) &&
        verifiedStrikes.get(row.id) !== Date.parse(row.stateChangedAt),
    );
    for (const batch of splitIntoChunks([...awaitingRows, ...struckRows], LOOKUP_BATCH_SIZE)) {
      await this.lookUpRows(batch, awaitingRows.length);
    }
  }

  private async lookUpRows(rows: SentenceRow[], awaitingCount: number): Promise<void> {
    // Taken before the request, so that the server ignores an answer that a later change overtook.
    const now = this.options.clock.now();
    const observedAt = new Date(now).toISOString();
    const songs = await this.options.appleMusic.getSongs(rows.map((row) => row.libraryId));
    const presentIds = new Set(songs.map((song) => song.libraryId));

    const undeletedRows = rows.filter(
      (row) =>
        presentIds.has(row.libraryId) &&
        !row.isPending &&
        (row.state === 'struck' || isDayOld(row.claimedAt, now)),
    );
    await this.reportObservations(undeletedRows, () => ({ observedAt, presence: 'present' }));

    const absentRows = rows.filter((row) => !presentIds.has(row.libraryId));
    if (absentRows.length === 0 || !(await this.isAbsenceCredible(awaitingCount))) return;
    await this.reportObservations(
      absentRows.filter((row) => row.state === 'awaiting'),
      () => ({ observedAt, presence: 'absent' }),
    );
    await this.saveVerifiedStrikes(absentRows.filter((row) => row.state === 'struck'));
  }

  /**
   * False while the library is empty, belongs to another Apple Account, or has lost far more than
   * its sentenced songs, until the listener accepts a scan that says so.
   */
  private async isAbsenceCredible(awaitingCount: number): Promise<boolean> {
    const { appleMusic, music, library, getSentences } = this.options;
    await requireSyncedLibrary(music);
    const { totalCount } = await appleMusic.getChangeMarker('interactive');
    const { lastScan } = library.store.getState();
    if (totalCount === 0) return lastScan?.songCount === 0;
    if (await this.isForeignLibrary()) return false;
    if (!lastScan) return true;

    const struckSinceScanCount = getSentences().filter(
      (row) => row.state === 'struck' && Date.parse(row.stateChangedAt) >= lastScan.completedAt,
    ).length;
    const lostCount = lastScan.songCount - totalCount - awaitingCount - struckSinceScanCount;
    return !isLargeLoss(lostCount, lastScan.songCount);
  }

  /** Library IDs differ between Apple Accounts, so another one has none of the reign's songs. */
  private async isForeignLibrary(): Promise<boolean> {
    const { appleMusic, listReignLibraryIds } = this.options;
    const sampleIds = (await listReignLibraryIds()).slice(0, REIGN_SAMPLE_SIZE);
    return sampleIds.length > 0 && (await appleMusic.getSongs(sampleIds)).length === 0;
  }

  /** Leaves out the `rows` whose state changed while they were being checked. */
  private async reportObservations(
    rows: SentenceRow[],
    getObservation: (row: SentenceRow) => SentenceObservation,
  ): Promise<void> {
    const observations = rows
      .filter((row) => this.options.findRow(row.id)?.state === row.state)
      .map((row) => ({ sentenceId: row.id, observation: getObservation(row) }));
    if (observations.length > 0) await this.options.recordObservations(observations);
  }

  private async loadVerifiedStrikes(): Promise<Map<string, number>> {
    if (!this.verifiedStrikes) {
      const { records } = this.options;
      const strikes = await readParsedCollection(records, STRIKE_COLLECTION, verifiedStrikeSchema);
      this.verifiedStrikes = new Map(strikes.map((strike) => [strike.sentenceId, strike.struckAt]));
    }
    return this.verifiedStrikes;
  }

  private async saveVerifiedStrikes(rows: SentenceRow[]): Promise<void> {
    if (rows.length === 0) return;
    const strikes = rows.map((row) => ({
      version: 1,
      sentenceId: row.id,
      struckAt: Date.parse(row.stateChangedAt),
    }));
    await this.options.records.commit(
      strikes.map((strike) => ({
        type: 'put',
        collection: STRIKE_COLLECTION,
        key: strike.sentenceId,
        value: JSON.stringify(strike),
      })),
    );
    for (const { sentenceId, struckAt } of strikes) this.verifiedStrikes?.set(sentenceId, struckAt);
  }
}
