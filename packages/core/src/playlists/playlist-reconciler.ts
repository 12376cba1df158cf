import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { CoalescedTask, RetryTimer, yieldToEventLoop } from '../async';
import { AppError } from '../errors';
import type { ObservedSentence } from '../library';
import type { ClockPort, PlaylistPort, RecordStore, Unsubscribe } from '../ports';
import { ROW_BATCH_SIZE, type SentenceSource } from '../sentences';
import type { SentenceRow } from '../sentences/types';
import { PlaylistQueue } from './playlist-queue';
import { PlaylistRecord } from './playlist-record';
import { PlaylistWriter } from './playlist-writer';
import { SongWorklist } from './song-worklist';
import type { PlaylistKind, PlaylistState, PlaylistWriteStatus } from './types';

const PLAYLIST_KINDS: PlaylistKind[] = ['banished', 'pardoned'];

export interface PlaylistReconcilerOptions {
  /** Null where playlists cannot be edited. The store then shows what the phone has yet to do. */
  playlists: PlaylistPort | null;
  records: RecordStore;
  clock: ClockPort;
  sentences: SentenceSource;
  recordObservations: (observations: ObservedSentence[]) => Promise<void>;
  logError: (error: unknown) => void;
  /** While it returns false nothing is sent, so a lost connection does not count as a failure. */
  isOnline: () => boolean;
}

function isPlaylistOutdated(row: SentenceRow): boolean {
  return row.state !== 'struck' && !row.isPlaylistUpdated;
}

/** Keeps the banished and pardoned playlists equal to the register. */
export class PlaylistReconciler {
  readonly store: StoreApi<PlaylistState> = createStore<PlaylistState>(() => ({
    writeStatuses: new Map(),
  }));
  private readonly playlistRecords: PlaylistRecord[] = [];
  private readonly queues = new Map<PlaylistKind, PlaylistQueue>();
  private readonly task = new CoalescedTask(() => this.updatePlaylists());
  private readonly retryTimer: RetryTimer;
  /** The row states reported as updated, so that a refused report is not sent in a loop. */
  private readonly reportedKeys = new Set<string>();
  /** The songs that may have a row for which `isPlaylistOutdated` holds. */
  private readonly outdatedSongs = new SongWorklist();
  private unsubscribe: Unsubscribe | null = null;
  private isStopped = false;

  constructor(private readonly options: PlaylistReconcilerOptions) {
    const { playlists, records, clock, sentences } = options;
    this.retryTimer = new RetryTimer(clock, () => void this.reconcile());
    if (!playlists) return;
    for (const kind of PLAYLIST_KINDS) {
      const record = new PlaylistRecord(kind, records);
      this.playlistRecords.push(record);
      this.queues.set(
        kind,
        new PlaylistQueue({
          writer: new PlaylistWriter(record, playlists, clock),
          sentences,
          handleError: (error) => this.handleWriteError(error),
        }),
      );
    }
  }

  /** Resolves once the stored state is loaded. Writes begin when the register is loaded too. */
  async start(): Promise<void> {
    await Promise.all(this.playlistRecords.map((record) => record.load()));
    if (this.isStopped) return;
    const { sentences } = this.options;
    const outdatedRows = sentences.store.getState().sentences.filter(isPlaylistOutdated);
    this.outdatedSongs.addSongs(outdatedRows.map((row) => row.libraryId));
    for (const queue of this.queues.values()) queue.addAllSongs();
    this.unsubscribe = sentences.subscribeToSongs(
      ({ libraryIds }) => void this.handleSongChanges(libraryIds),
    );
    void this.scheduleUpdate();
  }

  /** Sends every outstanding write now, without waiting for the backoff. Never rejects. */
  reconcile(): Promise<void> {
    this.allowRetries();
    return this.scheduleUpdate();
  }

  /** Waits for the storage write in progress, but not for Apple. */
  async stop(): Promise<void> {
    this.isStopped = true;
    this.unsubscribe?.();
    this.retryTimer.reset();
    await Promise.all(this.playlistRecords.map((record) => record.close()));
  }

  private get isActive(): boolean {
    const { isLoaded } = this.options.sentences.store.getState();
    return isLoaded && this.unsubscribe !== null && !this.isStopped;
  }

  private allowRetries(): void {
    for (const queue of this.queues.values()) queue.allowRetries();
  }

  private async handleSongChanges(libraryIds: ReadonlySet<string>): Promise<void> {
    this.outdatedSongs.addSongs(libraryIds);
    for (const queue of this.queues.values()) queue.addSongs(libraryIds);
    if (libraryIds.size > ROW_BATCH_SIZE) await yieldToEventLoop();
    await this.scheduleUpdate();
  }

  private async scheduleUpdate(): Promise<void> {
    if (!this.isActive) return;
    this.publishStatuses();
    const { playlists, isOnline } = this.options;
    if (playlists && isOnline()) await this.task.run();
  }

  private async updatePlaylists(): Promise<void> {
    let hasFailed = false;
    try {
      for (const queue of this.queues.values()) {
        if (this.isActive && (await queue.sendWrites())) hasFailed = true;
      }
      if (this.isActive) await this.reportUpdatedRows();
    } catch (error) {
      hasFailed = true;
      if (this.isActive) this.options.logError(error);
    }
    if (!this.isActive) return;

    this.publishStatuses();
    if (hasFailed) {
      this.retryTimer.recordFailure();
    } else if (this.store.getState().writeStatuses.size === 0) {
      this.retryTimer.reset();
      this.allowRetries();
    }
  }

  /** An expected failure shows as the song's status. */
  private handleWriteError(error: unknown): void {
    if (this.isActive && !(error instanceof AppError)) this.options.logError(error);
  }

  /** Tells the server, and so the other clients, which rows the playlist now reflects. */
  private async reportUpdatedRows(): Promise<void> {
    const { clock, recordObservations } = this.options;
    const getKey = (row: SentenceRow): string => `${row.id}:${row.state}:${row.stateChangedAt}`;
    const outstandingIds = new Set(
      this.queues
        .get('banished')
        ?.listWrites()
        .map((write) => write.libraryId),
    );
    const rows = this.listOutdatedRows().filter(
      (row) => !outstandingIds.has(row.libraryId) && !this.reportedKeys.has(getKey(row)),
    );
    if (rows.length === 0) return;

    const observedAt = new Date(clock.now()).toISOString();
    await recordObservations(
      rows.map((row) => ({
        sentenceId: row.id,
        observation: { observedAt, playlistUpdatedForState: row.state },
      })),
    );
    for (const row of rows) this.reportedKeys.add(getKey(row));
  }

  private listOutdatedRows(): SentenceRow[] {
    const findOutdatedRows = (libraryId: string): SentenceRow[] | undefined => {
      const rows = this.options.sentences.listSongRows(libraryId).filter(isPlaylistOutdated);
      return rows.length > 0 ? rows : undefined;
    };
    return this.outdatedSongs.collectWork(findOutdatedRows).flat();
  }

  private publishStatuses(): void {
    const writeStatuses = new Map<string, PlaylistWriteStatus>();
    if (!this.options.playlists) {
      for (const row of this.listOutdatedRows()) writeStatuses.set(row.libraryId, 'pending');
    }
    for (const queue of this.queues.values()) {
      for (const write of queue.listWrites()) {
        if (writeStatuses.get(write.libraryId) === 'manualRemoval') continue;
        writeStatuses.set(write.libraryId, queue.getStatus(write));
      }
    }
    if (!shallow(this.store.getState().writeStatuses, writeStatuses)) {
      this.store.setState({ writeStatuses });
    }
  }
}
