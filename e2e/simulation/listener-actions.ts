import type { RegnalClient, SentenceStoreState, SongDetails } from '@regnal/core';

import type { DecisionType } from './decision-oracle';
import type { ListenerDevice } from './listener-device';
import type { Simulation } from './simulation';

/** What the listener can do in the open app on one device. An action that is not offered is a no-op. */
export class ListenerActions {
  constructor(
    private readonly simulation: Simulation,
    private readonly device: ListenerDevice,
    private readonly client: RegnalClient,
  ) {}

  async play(): Promise<void> {
    if (await this.beginNextReign()) return;
    this.logAction('plays');
    await this.device.completeAction(this.client.playback.play());
  }

  async pause(): Promise<void> {
    this.logAction('pauses');
    await this.device.completeAction(this.client.playback.pause());
  }

  /** Resolves to whether the app acknowledged the skip. */
  async skip(): Promise<boolean> {
    const { device, client } = this;
    const { libraryId } = client.playback.store.getState();
    if (libraryId === null || device.client !== client) return false;
    this.logAction(`skips ${libraryId}`);
    return this.simulation.plays.observeSkip(device, client, () =>
      device.completeAction(client.playback.skip()),
    );
  }

  async skipSongs(maxCount: number): Promise<void> {
    if (await this.beginNextReign()) return;
    const { random, scheduler } = this.simulation.world;
    const skipCount = random.getInteger(1, maxCount);
    for (let index = 0; index < skipCount; index++) {
      if (!(await this.skip())) return;
      await scheduler.advance(random.getInteger(0, 300));
    }
  }

  async beginNextReign(): Promise<boolean> {
    if (!this.client.reign.store.getState().current?.endedAt) return false;
    this.logAction('begins the next reign');
    await this.device.completeAction(this.client.reign.beginNextReign());
    return true;
  }

  async createSentence(): Promise<void> {
    const { device, client, simulation } = this;
    const song = await this.pickSong();
    if (!song || this.sentenceState.banishedLibraryIds.has(song.libraryId)) return;
    simulation.plays.permanentSongIds.delete(song.libraryId);
    const isCurrent = client.playback.store.getState().libraryId === song.libraryId;
    await this.runDecision('createSentence', [song.libraryId], () => {
      const createSentence = (): Promise<boolean> =>
        device.completeAction(client.sentences.createSentence(song));
      return isCurrent
        ? simulation.plays.observeSkip(device, client, createSentence)
        : createSentence();
    });
  }

  async revokeSentence(): Promise<void> {
    const revocableRows = this.sentenceState.sentences.filter(
      ({ state, isRevocationPending }) => state === 'awaiting' && !isRevocationPending,
    );
    const row = this.simulation.world.pickItem(revocableRows);
    if (!row) return;
    await this.runDecision('revokeSentence', [row.libraryId], () =>
      this.device.completeAction(this.client.sentences.revokeSentence(row.id)),
    );
  }

  async togglePardon(): Promise<void> {
    const { sentences } = this.client;
    const song = await this.pickSong();
    if (!song || this.sentenceState.banishedLibraryIds.has(song.libraryId)) return;
    const isPardoned = this.sentenceState.pardons.has(song.libraryId);
    await this.runDecision(isPardoned ? 'deletePardon' : 'createPardon', [song.libraryId], () =>
      this.device.completeAction(
        isPardoned ? sentences.deletePardon(song.libraryId) : sentences.createPardon(song),
      ),
    );
  }

  /** Resolves to whether there was anything to send. */
  async submitWarrant(): Promise<boolean> {
    const { sentences, unsentSentenceIds } = this.sentenceState;
    const rows = sentences.filter(({ id }) => unsentSentenceIds.includes(id));
    if (rows.length === 0) return false;
    const songIds = rows.map(({ libraryId }) => libraryId);
    await this.runDecision('submitWarrant', songIds, () =>
      this.device.completeAction(this.client.sentences.submitWarrant()),
    );
    return true;
  }

  /** Retries each refused change with probability `retryProbability`, and dismisses the others. */
  async resolveFailedChanges(retryProbability: number): Promise<void> {
    const { sentences } = this.client;
    for (const { id, type, errorCode } of this.sentenceState.failedChanges) {
      if (this.device.client !== this.client) return;
      const isRetry = this.simulation.world.random.getBoolean(retryProbability);
      this.logAction(`${isRetry ? 'retries' : 'dismisses'} ${type} (${errorCode})`);
      await this.device.completeAction(
        isRetry ? sentences.retryChange(id) : sentences.dismissChange(id),
      );
    }
  }

  async scanLibrary(): Promise<void> {
    const { device, simulation } = this;
    const { library } = this.client;
    if (device.clientType !== 'phone') return;
    // A scan that is already running may have read the library before the latest edit.
    const wasScanning = library.store.getState().scan.type === 'scanning';
    this.logAction('scans');
    let isCompleted = await device.completeAction(library.scanLibrary());
    if (isCompleted && library.store.getState().scan.type === 'needsConfirmation') {
      isCompleted = await device.completeAction(library.resolveScanConfirmation(true));
    }
    const isIdle = library.store.getState().scan.type === 'idle';
    if (isCompleted && isIdle && !wasScanning && device.client === this.client) {
      simulation.hasUnscannedEdits = false;
    }
  }

  /** The purchase is forged with probability `forgeryProbability`. */
  async buyUnlock(forgeryProbability: number): Promise<void> {
    const { device, simulation } = this;
    const { purchases } = this.client;
    if (!purchases || device !== simulation.mainPhone || simulation.unlock.isPaid) return;
    device.isForgingTransactions = simulation.world.random.getBoolean(forgeryProbability);
    simulation.unlock.isPaid = !device.isForgingTransactions;
    this.logAction(device.isForgingTransactions ? 'forges a purchase' : 'purchases');
    await device.completeAction(purchases.buy());
    if (device.isForgingTransactions) await device.billing?.revokeEntitlement();
  }

  /** Resolves to null on a browser, and if the server does not answer with a code. */
  async createPairingCode(): Promise<string | null> {
    if (this.device.clientType !== 'phone') return null;
    const request = this.client.account.createPairingCode();
    return (await this.device.completeAction(request)) ? (await request).code : null;
  }

  private get sentenceState(): SentenceStoreState {
    return this.client.sentences.store.getState();
  }

  /** Returns the current song, or one from Recently played. */
  private async pickSong(): Promise<SongDetails | undefined> {
    const { client, device } = this;
    const { world } = this.simulation;
    const { song } = client.playback.store.getState();
    if (song && world.random.getBoolean(0.6)) return song;
    const request = client.reign.listRecentLibraryIds().then((ids) => ids.slice(0, 4));
    if (!(await device.completeAction(request))) return undefined;
    return world.pickItem(world.library.getSongs(await request).map(toSongDetails));
  }

  private runDecision(
    type: DecisionType,
    songIds: string[],
    decide: () => Promise<boolean>,
  ): Promise<void> {
    this.logAction(`${type} ${songIds.join(' ')}`);
    return this.simulation.decisions.observeDecision(this.device, type, songIds, decide);
  }

  private logAction(text: string): void {
    this.simulation.world.logAction(`${this.device.name} ${text}`);
  }
}

function toSongDetails(song: Omit<SongDetails, 'artworkUrl'>): SongDetails {
  return { ...song, artworkUrl: null };
}

/** Resolves to null if the app cannot be opened and signed in. */
export async function openActions(
  simulation: Simulation,
  device: ListenerDevice,
): Promise<ListenerActions | null> {
  const client = await device.openApp();
  return client && new ListenerActions(simulation, device, client);
}
