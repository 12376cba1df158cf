import type { RegnalClient, SongDetails } from '@regnal/core';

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
    this.log('plays');
    await this.device.completeAction(this.client.playback.play());
  }

  async pause(): Promise<void> {
    this.log('pauses');
    await this.device.completeAction(this.client.playback.pause());
  }

  /** Resolves to whether the app acknowledged the skip. */
  async skip(): Promise<boolean> {
    const { device, client } = this;
    const { libraryId } = client.playback.store.getState();
    if (libraryId === null || device.client !== client) return false;
    this.log(`skips ${libraryId}`);
    return this.simulation.plays.observeSkip(device, client, () =>
      device.completeAction(client.playback.skip()),
    );
  }

  async skipSongs(maxCount: number): Promise<void> {
    if (await this.beginNextReign()) return;
    const { random, scheduler } = this.simulation.world;
    for (let count = random.getInteger(1, maxCount); count > 0 && (await this.skip()); count--) {
      await scheduler.advance(random.getInteger(0, 300));
    }
  }

  async beginNextReign(): Promise<boolean> {
    if (!this.client.reign.store.getState().current?.endedAt) return false;
    this.log('begins the next reign');
    await this.device.completeAction(this.client.reign.beginNextReign());
    return true;
  }

  async createSentence(): Promise<void> {
    const { device, client, simulation } = this;
    const song = await this.pickSong();
    if (!song || this.sentenceState.banishedLibraryIds.has(song.libraryId)) return;
    simulation.plays.permanentSongIds.delete(song.libraryId);
    const isCurrent = client.playback.store.getState().libraryId === song.libraryId;
    await this.decide('createSentence', [song.libraryId], () => {
      const createSentence = () => device.completeAction(client.sentences.createSentence(song));
      return isCurrent
        ? simulation.plays.observeSkip(device, client, createSentence)
        : createSentence();
    });
  }

  async revokeSentence(): Promise<void> {
    const row = this.simulation.world.pickItem(
      this.sentenceState.sentences.filter((r) => r.state === 'awaiting' && !r.isRevocationPending),
    );
    if (!row) return;
    await this.decide('revokeSentence', [row.libraryId], () =>
      this.device.completeAction(this.client.sentences.revokeSentence(row.id)),
    );
  }

  async togglePardon(): Promise<void> {
    const { sentences } = this.client;
    const song = await this.pickSong();
    if (!song || this.sentenceState.banishedLibraryIds.has(song.libraryId)) return;
    const isPardoned = this.sentenceState.pardons.has(song.libraryId);
    await this.decide(isPardoned ? 'deletePardon' : 'createPardon', [song.libraryId], () =>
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
    await this.decide('submitWarrant', songIds, () =>
      this.device.completeAction(this.client.sentences.submitWarrant()),
    );
    return true;
  }

  /** Retries each refused change with probability `retryChance`, and dismisses the others. */
  async resolveFailedChanges(retryChance: number): Promise<void> {
    const { sentences } = this.client;
    for (const { id, type, errorCode } of this.sentenceState.failedChanges) {
      if (this.device.client !== this.client) return;
      const isRetry = this.simulation.world.rollChance(retryChance);
      this.log(`${isRetry ? 'retries' : 'dismisses'} ${type} (${errorCode})`);
      await this.device.completeAction(
        isRetry ? sentences.retryChange(id) : sentences.dismissChange(id),
      );
    }
  }

  async scanLibrary(): Promise<void> {
    const { device, simulation } = this;
    const { library } = this.client;
    const isIdle = (): boolean => library.store.getState().scan.type === 'idle';
    const hasWaited = library.store.getState().scan.type === 'scanning';
    if (device.clientType !== 'phone') return;
    this.log('scans');
    let isCompleted = await device.completeAction(library.scanLibrary());
    if (isCompleted && library.store.getState().scan.type === 'needsConfirmation') {
      isCompleted = await device.completeAction(library.resolveScanConfirmation(true));
    }
    if (isCompleted && isIdle() && !hasWaited && device.client === this.client) {
      simulation.hasUnscannedEdits = false;
    }
  }

  /** The purchase is forged with probability `forgeryChance`. */
  async purchase(forgeryChance: number): Promise<void> {
    const { device, simulation } = this;
    const { purchases } = this.client;
    if (!purchases || device !== simulation.mainPhone || simulation.unlock.isPaid) return;
    device.isForgingTransactions = simulation.world.rollChance(forgeryChance);
    simulation.unlock.isPaid = !device.isForgingTransactions;
    this.log(device.isForgingTransactions ? 'forges a purchase' : 'purchases');
    await device.completeAction(purchases.buy());
    if (device.isForgingTransactions) await device.billing?.revokeEntitlement();
  }

  /** Resolves to null on a browser, and if the server does not answer with a code. */
  async createPairingCode(): Promise<string | null> {
    if (this.device.clientType !== 'phone') return null;
    const request = this.client.account.createPairingCode();
    return (await this.device.completeAction(request)) ? (await request).code : null;
  }

  private get sentenceState() {
    return this.client.sentences.store.getState();
  }

  /** Returns the current song, or one from Recently played. */
  private async pickSong(): Promise<SongDetails | undefined> {
    const { client, device } = this;
    const { world } = this.simulation;
    const { song } = client.playback.store.getState();
    if (song && world.rollChance(0.6)) return song;
    const request = client.reign.listRecentLibraryIds().then((ids) => ids.slice(0, 4));
    if (!(await device.completeAction(request))) return undefined;
    return world.pickItem(world.library.getSongs(await request).map(toSongDetails));
  }

  private decide(type: DecisionType, songIds: string[], decide: () => Promise<boolean>) {
    this.log(`${type} ${songIds.join(' ')}`);
    return this.simulation.decisions.observeDecision(this.device, type, songIds, decide);
  }

  private log(text: string): void {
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
