import { z } from 'zod';

import type { Sentence } from '../api/generated';
import { getErrorCode } from '../errors';
import { JsonStore } from './json-store';
import type { MacTrack } from './mac-library-port';
import { isSameTrack } from './queue-rows';
import type { CompanionPorts, QueueRow, RecoveredDeletion, RowAction, RowOutcome } from './types';
import type { WarrantApi } from './warrant-api';

/** A phone's lookup can release a day-old claim, and a Mac can sleep between claim and deletion. */
const MAX_CLAIM_AGE_MS = 60_000;

const journalEntrySchema = z.object({
  version: z.literal(1),
  warrantId: z.string(),
  sentenceId: z.string(),
  persistentId: z.string(),
  title: z.string(),
});

type JournalEntry = z.infer<typeof journalEntrySchema>;

/**
 * The only code that deletes a track. Rows run one at a time, and an error ends the execution, so
 * the journal holds at most one entry: the deletion that the server has not yet acknowledged.
 */
export class RowExecutor {
  private readonly journal: JsonStore<JournalEntry>;

  constructor(
    private readonly api: WarrantApi,
    private readonly ports: CompanionPorts,
  ) {
    this.journal = new JsonStore('journal', ports.journalStore, journalEntrySchema);
  }

  /** Verifies the track, claims the row, journals, deletes, reads back and reports. */
  async executeRow(row: QueueRow, action: RowAction): Promise<RowOutcome> {
    const { warrantId, sentence } = row;
    if (action.type === 'delete') {
      const currentTrack = await this.ports.library.readTrack(action.track.persistentId);
      if (!currentTrack || !isSameTrack(currentTrack, action.track)) return 'changed';
    }

    const claimedAt = this.ports.clock.now();
    const claim = await this.claimSentence(row);
    if (typeof claim === 'string') return claim;

    if (action.type === 'report_absent') {
      await this.api.reportResult(warrantId, { sentenceId: sentence.id, outcome: 'not_found' });
      return 'not_found';
    }
    if (row.match.type === 'certain' && claim.hasDuplicate !== false) {
      return this.reportFailure(row, 'hasDuplicate changed after the review.');
    }
    return this.deleteClaimedTrack(row, action.track, claimedAt);
  }

  async readJournal(): Promise<JournalEntry | null> {
    try {
      return await this.journal.read();
    } catch (error) {
      if (getErrorCode(error) !== 'storage_corrupt') throw error;
      // Without its entry the row is still pending, and is matched and reviewed again.
      this.ports.logError(error);
      await this.journal.delete();
      return null;
    }
  }

  /** Reports the outcome of `entry`. It never deletes, because the claim may have expired. */
  async recoverDeletion(entry: JournalEntry, tracks: MacTrack[]): Promise<RecoveredDeletion> {
    const isDeleted = !tracks.some((track) => track.persistentId === entry.persistentId);
    await this.settleEntry(entry, isDeleted);
    return { title: entry.title, isDeleted };
  }

  private async claimSentence(row: QueueRow): Promise<Sentence | RowOutcome> {
    try {
      return await this.api.claimSentence(row.warrantId, row.sentence.id);
    } catch (error) {
      const code = getErrorCode(error);
      if (code === 'sentence_claimed') return 'claimed_elsewhere';
      if (code === 'sentence_not_awaiting') return 'not_awaiting';
      throw error;
    }
  }

  private async deleteClaimedTrack(
    row: QueueRow,
    { persistentId }: MacTrack,
    claimedAt: number,
  ): Promise<RowOutcome> {
    const { library, clock, logError } = this.ports;
    const entry: JournalEntry = {
      version: 1,
      warrantId: row.warrantId,
      sentenceId: row.sentence.id,
      persistentId,
      title: row.sentence.title,
    };
    try {
      await this.journal.write(entry);
    } catch (error) {
      await this.reportFailure(row, 'The journal could not be written.');
      throw error;
    }

    if (clock.now() - claimedAt <= MAX_CLAIM_AGE_MS) {
      // A rejection does not say whether the track is gone. Only the read-back decides.
      await library.deleteTrack(persistentId).catch(logError);
    }
    const isDeleted = (await library.readTrack(persistentId)) === null;
    await this.settleEntry(entry, isDeleted);
    return isDeleted ? 'deleted' : 'failed';
  }

  private async settleEntry(
    { warrantId, sentenceId }: JournalEntry,
    isDeleted: boolean,
  ): Promise<void> {
    try {
      await this.api.reportResult(
        warrantId,
        isDeleted
          ? { sentenceId, outcome: 'deleted' }
          : { sentenceId, outcome: 'failed', message: 'The track is still in the library.' },
      );
    } catch (error) {
      // `not_found`: the entry is from an account that this Mac is no longer paired with.
      if (getErrorCode(error) !== 'not_found') throw error;
    }
    await this.journal.delete();
  }

  /** A `failed` result releases the claim, and lets the phone send the row again. */
  private async reportFailure(row: QueueRow, message: string): Promise<'failed'> {
    const sentenceId = row.sentence.id;
    await this.api.reportResult(row.warrantId, { sentenceId, outcome: 'failed', message });
    return 'failed';
  }
}
