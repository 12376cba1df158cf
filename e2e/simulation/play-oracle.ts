import type { RegnalClient } from '@regnal/core';
import type { ReignUpdate, State } from '@regnal/core/api';

import type { ListenerDevice } from './listener-device';
import type { Exchange, Network } from './network';
import type { World } from './world';

interface StoredPlay {
  device: ListenerDevice;
  reignNumber: number | undefined;
}

export function getSongId(entryId: string): string {
  return entryId.replace(/#\d+$/, '');
}

function buildPlayKey(reignNumber: number | undefined, id: string): string {
  return `${id} in reign ${reignNumber}`;
}

function getReignNumber(client: RegnalClient | null): number | undefined {
  return client?.reign.store.getState().current?.number;
}

/**
 * Checks consumption against what the players played and the listener skipped: only a played song
 * counts, no stored play is lost, none repeats knowingly, and no reign ends with a song unplayed.
 */
export class PlayOracle {
  /** The songs that are in every reign: there from the start, and never banished or removed. */
  readonly permanentSongIds: Set<string>;
  private readonly playedSongKeys = new Set<string>();
  /** The plays that a device had time to store, with the last device that stored each. */
  private readonly storedPlays = new Map<string, StoredPlay>();
  /** The entries that each device knows as played, from its own player or from the server. */
  private readonly knownEntryKeys = new Map<string, Set<string>>();

  constructor(
    private readonly world: World,
    network: Network,
    private readonly devices: readonly ListenerDevice[],
  ) {
    this.permanentSongIds = new Set(world.library.listSongs().map((song) => song.libraryId));
    network.on('handled', (exchange) => this.checkUpload(exchange));
    network.on('received', (exchange) => this.recordDownload(exchange));
    for (const device of devices) {
      device.on('entryStarted', (entryId) => this.checkStart(device, entryId));
      device.on('entryPlayed', (entryId) => this.recordPlay(device, entryId));
      device.on('clientOpened', (client) => this.watchReignEnds(device, client));
    }
  }

  /**
   * Runs an action that skips the current song. Another song can become current between the tap and
   * its effect; then either may count, and neither has to.
   */
  async observeSkip(
    device: ListenerDevice,
    client: RegnalClient,
    skip: () => Promise<boolean>,
  ): Promise<boolean> {
    const { store } = client.playback;
    const firstSongId = store.getState().libraryId ?? '';
    const firstReignNumber = getReignNumber(client);
    const isCounting = this.isCounting(client, firstSongId);
    const isFirstEntry = !hasSentence(client, firstSongId);
    this.playedSongKeys.add(buildPlayKey(firstReignNumber, firstSongId));

    let changeCount = 0;
    const unsubscribe = store.subscribe((state, previous) => {
      if (state.libraryId === previous.libraryId) return;
      changeCount += 1;
      this.playedSongKeys.add(buildPlayKey(getReignNumber(client), previous.libraryId ?? ''));
    });
    const isCompleted = await skip();
    unsubscribe();

    const isUnambiguous = changeCount === 1 && getReignNumber(client) === firstReignNumber;
    if (isCompleted && isCounting && isFirstEntry && isUnambiguous) {
      this.recordStoredPlay(device, firstReignNumber, firstSongId);
    }
    return isCompleted;
  }

  checkStoredPlays({ reign }: State, uploadingDevices: readonly ListenerDevice[]): void {
    const consumedKeys = new Set(
      reign?.consumedEntryIds.map((entryId) => buildPlayKey(reign.number, getSongId(entryId))),
    );
    for (const [key, { device, reignNumber }] of this.storedPlays) {
      if (reignNumber === reign?.number && uploadingDevices.includes(device)) {
        this.world.checkInvariant(consumedKeys.has(key), `Lost play: ${key}`);
      }
    }
  }

  private recordPlay(device: ListenerDevice, entryId: string): void {
    const { client } = device;
    const reignNumber = getReignNumber(client);
    const songId = getSongId(entryId);
    const key = buildPlayKey(reignNumber, songId);
    if (!this.playedSongKeys.has(key)) this.world.logDetail(() => `${device.name} played ${key}`);
    this.playedSongKeys.add(key);
    if (!client || !this.isCounting(client, songId) || hasSentence(client, songId)) return;
    device.requireProcess().runAfterProcessing(() => {
      if (device.client === client) this.recordStoredPlay(device, reignNumber, entryId);
    });
  }

  private recordStoredPlay(
    device: ListenerDevice,
    reignNumber: number | undefined,
    id: string,
  ): void {
    this.storedPlays.set(buildPlayKey(reignNumber, getSongId(id)), { device, reignNumber });
    this.getKnownEntryKeys(device).add(buildPlayKey(reignNumber, id));
  }

  /** A song that left the reign while it was playing finishes without counting. */
  private isCounting(client: RegnalClient, songId: string): boolean {
    return client.reign.store.getState().current?.endedAt === null && this.world.isPlayable(songId);
  }

  private recordDownload({ link, request, response }: Exchange): void {
    const device = this.devices.find((candidate) => candidate.link === link);
    const client = device?.client;
    const reign = request.path.startsWith('/state') && (response.data as Partial<State>).reign;
    if (!client || !reign) return;
    device.requireProcess().runAfterProcessing(() => {
      if (device.client !== client) return;
      for (const entryId of reign.consumedEntryIds) {
        this.getKnownEntryKeys(device).add(buildPlayKey(reign.number, entryId));
      }
    });
  }

  private checkStart(device: ListenerDevice, entryId: string): void {
    const key = buildPlayKey(getReignNumber(device.client), entryId);
    this.world.logDetail(() => `${device.name} starts ${key}`);
    this.world.checkInvariant(
      !this.getKnownEntryKeys(device).has(key),
      `Repeat: ${device.name}, ${key}`,
    );
  }

  private checkUpload({ link, request }: Exchange): void {
    if (request.path !== '/reign') return;
    const { number, consumed } = request.body as ReignUpdate;
    for (const entryId of consumed ?? []) {
      const key = buildPlayKey(number, getSongId(entryId));
      this.world.checkInvariant(
        this.playedSongKeys.has(key),
        `Consumed unplayed: ${link.name}, ${key}`,
      );
    }
  }

  private watchReignEnds(device: ListenerDevice, client: RegnalClient): void {
    client.reign.store.subscribe(({ current }) => {
      if (!current?.endedAt) return;
      for (const songId of this.permanentSongIds) {
        const key = buildPlayKey(current.number, songId);
        this.world.checkInvariant(
          this.playedSongKeys.has(key),
          `Dropped song: ${device.name}, ${key}`,
        );
      }
    });
  }

  private getKnownEntryKeys({ name }: ListenerDevice): Set<string> {
    const keys = this.knownEntryKeys.get(name) ?? new Set();
    this.knownEntryKeys.set(name, keys);
    return keys;
  }
}

function hasSentence(client: RegnalClient, songId: string): boolean {
  return client.sentences.store.getState().sentences.some((row) => row.libraryId === songId);
}
