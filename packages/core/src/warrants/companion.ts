import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { isTransientError } from '../api';
import { TaskQueue } from '../async';
import { getErrorCode } from '../errors';
import type { Unsubscribe } from '../ports';
import { JsonStore } from './json-store';
import { MacLibraryError, type MacTrack } from './mac-library-port';
import { normalizePairingCode } from './pairing-code';
import { buildQueueRows, getPickedAction, prepareExecution, sortRows } from './queue-rows';
import { RowExecutor } from './row-executor';
import type {
  Companion,
  CompanionErrorCode,
  CompanionPorts,
  CompanionState,
  QueueRow,
  RowStatus,
  TrackSelection,
} from './types';
import { createWarrantApi, type WarrantApi } from './warrant-api';

export const POLL_INTERVAL_MS = 15_000;

export const INITIAL_COMPANION_STATE: CompanionState = {
  phase: 'loading',
  errorCode: null,
  rows: [],
  isStopRequested: false,
  recoveredDeletion: null,
};

const sessionSchema = z.object({ version: z.literal(1), token: z.string(), deviceId: z.string() });

type StoredSession = z.infer<typeof sessionSchema>;

const UNSETTLED_ROW_STATUSES: Partial<Record<RowStatus, RowStatus>> = {
  waiting: 'idle',
  running: 'interrupted',
};

class CompanionClient implements Companion {
  readonly store = createStore<CompanionState>(() => INITIAL_COMPANION_STATE);

  private readonly commands = new TaskQueue();
  private readonly storedSession: JsonStore<StoredSession>;
  private readonly api: WarrantApi;
  private readonly executor: RowExecutor;
  private session: StoredSession | null = null;
  private cancelPoll: Unsubscribe | null = null;
  private isDisposed = false;

  constructor(private readonly ports: CompanionPorts) {
    this.storedSession = new JsonStore('session', ports.tokenStore, sessionSchema);
    this.api = createWarrantApi(ports, () => this.session?.token);
    this.executor = new RowExecutor(this.api, ports);
  }

  loadQueue(): Promise<void> {
    return this.runCommand('blocked', async () => {
      this.session ??= await this.storedSession.read();
      if (this.session) await this.loadRows();
      else this.store.setState({ phase: 'unpaired' });
    });
  }

  async pair(code: string): Promise<void> {
    await this.runCommand('unpaired', async () => {
      if (this.session) return;
      this.store.setState({ errorCode: null });
      const { token, deviceId } = await this.api.redeemPairingCode(normalizePairingCode(code));
      const session: StoredSession = { version: 1, token, deviceId };
      await this.storedSession.write(session);
      this.session = session;
      this.store.setState({ phase: 'loading' });
    });
    if (this.session) await this.loadQueue();
  }

  unpair(): Promise<void> {
    return this.runCommand('blocked', async () => {
      if (this.session) await this.api.deleteDevice(this.session.deviceId);
      await this.storedSession.delete();
      this.resetSession(null);
    });
  }

  pickTrack(selection: TrackSelection): Promise<void> {
    return this.runCommand('blocked', async () => {
      const { phase, rows } = this.store.getState();
      const action = getPickedAction(rows, selection);
      if (phase === 'review' && action) this.updateRow(selection.sentenceId, { action });
    });
  }

  clearPick(sentenceId: string): Promise<void> {
    return this.runCommand('blocked', async () => {
      const { phase, rows } = this.store.getState();
      const match = rows.find((row) => row.sentence.id === sentenceId)?.match;
      if (phase === 'review' && match?.type === 'ambiguous') {
        this.updateRow(sentenceId, { action: null });
      }
    });
  }

  executeWarrant(confirmedSelections: TrackSelection[]): Promise<void> {
    return this.runCommand('finished', async () => {
      const { phase, rows } = this.store.getState();
      if (phase !== 'review') return;
      this.store.setState({ phase: 'executing', isStopRequested: false, recoveredDeletion: null });
      try {
        const tracks = await this.listTracks();
        await this.executeRows(prepareExecution(rows, tracks, confirmedSelections));
      } finally {
        this.store.setState((state) => ({
          rows: state.rows.map((row) => ({
            ...row,
            status: UNSETTLED_ROW_STATUSES[row.status] ?? row.status,
          })),
        }));
      }
      this.store.setState({ phase: 'finished' });
    });
  }

  async stopExecution(): Promise<void> {
    if (this.store.getState().phase === 'executing') this.store.setState({ isStopRequested: true });
  }

  async dispose(): Promise<void> {
    this.isDisposed = true;
    this.cancelPoll?.();
    await this.stopExecution();
    await this.commands.waitUntilIdle();
  }

  private async loadRows(): Promise<void> {
    // The journal is settled before the queue is fetched, so that its row is not offered again.
    const entry = await this.executor.readJournal();
    let tracks: MacTrack[] | undefined;
    let recoveredDeletion = null;
    if (entry) {
      tracks = await this.listTracks();
      recoveredDeletion = await this.executor.recoverDeletion(entry, tracks);
    }

    const warrants = await this.api.listPendingWarrants();
    const pendingRows = warrants.flatMap(({ id, sentences }) =>
      sentences.map((sentence) => ({ warrantId: id, sentence })),
    );
    // Reading the library launches Music, so an empty queue skips the read.
    tracks ??= pendingRows.length > 0 ? await this.listTracks() : [];
    const rows = sortRows(buildQueueRows(pendingRows, tracks, this.store.getState().rows));
    this.store.setState({ ...INITIAL_COMPANION_STATE, phase: 'review', rows, recoveredDeletion });
  }

  /** Rejects a library in which every banished song would look deleted. */
  private async listTracks(): Promise<MacTrack[]> {
    const tracks = await this.ports.library.listTracks();
    if (tracks.length === 0) throw new MacLibraryError('library_empty', 'Music has no tracks.');
    if (tracks.every((track) => track.source === 'local')) {
      throw new MacLibraryError('library_not_synced', 'No track is in the cloud library.');
    }
    return tracks;
  }

  private async executeRows(rows: QueueRow[]): Promise<void> {
    this.store.setState({ rows });
    for (const row of rows) {
      if (this.store.getState().isStopRequested) return;
      if (row.status !== 'waiting' || !row.action) continue;
      this.updateRow(row.sentence.id, { status: 'running' });
      const status = await this.executor.executeRow(row, row.action);
      this.updateRow(row.sentence.id, { status });
    }
  }

  private updateRow(sentenceId: string, changes: Partial<QueueRow>): void {
    this.store.setState(({ rows }) => ({
      rows: rows.map((row) => (row.sentence.id === sentenceId ? { ...row, ...changes } : row)),
    }));
  }

  private resetSession(errorCode: CompanionErrorCode | null): void {
    this.session = null;
    this.store.setState({ ...INITIAL_COMPANION_STATE, phase: 'unpaired', errorCode });
  }

  private runCommand(
    failurePhase: CompanionState['phase'],
    command: () => Promise<void>,
  ): Promise<void> {
    return this.commands.run(async () => {
      if (this.isDisposed) return;
      this.cancelPoll?.();
      try {
        await command();
        this.schedulePoll(false);
      } catch (error) {
        await this.handleError(error, failurePhase);
        this.schedulePoll(isTransientError(error));
      }
    });
  }

  private async handleError(error: unknown, phase: CompanionState['phase']): Promise<void> {
    const errorCode = error instanceof MacLibraryError ? error.code : getErrorCode(error);
    if (errorCode === 'unauthorized') {
      await this.storedSession.delete().catch(this.ports.logError);
      this.resetSession(errorCode);
      return;
    }
    if (errorCode === 'unexpected') this.ports.logError(error);
    this.store.setState({ phase, errorCode });
  }

  /** Polls only while no rows are on screen, so that a queue never changes during its review. */
  private schedulePoll(hasTransientFailure: boolean): void {
    const { phase, rows } = this.store.getState();
    const isEmpty = phase === 'review' && rows.length === 0;
    const isRetrying = phase === 'blocked' && hasTransientFailure;
    if (this.isDisposed || !(isEmpty || isRetrying)) return;
    this.cancelPoll = this.ports.clock.startTimer(POLL_INTERVAL_MS, () => void this.loadQueue());
  }
}

/** Creates the Mac companion's client. Call `loadQueue` to start it. */
export function createCompanion(ports: CompanionPorts): Companion {
  return new CompanionClient(ports);
}
