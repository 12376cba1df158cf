import { EventEmitter } from 'node:events';

import type { Sentence } from '@regnal/core';
import { createCompanion, type Companion, type MacLibraryPort } from '@regnal/core/warrants';
import { createFakeMacLibrary, MemoryValueStore } from '@regnal/dev/companion';

import { formatError } from './log-format';
import type { Link, Network } from './network';
import { SimulatedProcess } from './simulated-process';
import type { World } from './world';

const MAX_MUSIC_APP_LATENCY_MS = 1_500;

export interface Deletion {
  libraryId: string;
  /** The row that the companion showed as running. */
  sentence: Sentence | undefined;
  isPicked: boolean;
}

/** The real companion client on simulated ports. */
export class MacDevice extends EventEmitter<{ trackDeleted: [Deletion] }> {
  readonly name = 'mac';
  readonly link: Link = { name: this.name, isConnected: true, faultRate: 0 };
  /** The persistent ID that the listener picked, by sentence ID. */
  readonly pickedTrackIds = new Map<string, string | null>();
  process: SimulatedProcess | null = null;
  companion: Companion | null = null;
  private readonly tokenStore = new MemoryValueStore();
  private readonly journalStore = new MemoryValueStore();

  constructor(
    private readonly world: World,
    private readonly network: Network,
  ) {
    super();
  }

  get isPaired(): boolean {
    return this.tokenStore.value !== null;
  }

  /** Force-quits the companion if it is running, and starts it again. */
  launch(): { companion: Companion; process: SimulatedProcess } {
    const { world } = this;
    this.process?.kill();
    const process = new SimulatedProcess(world, this.name, () => 0);
    const companion = createCompanion({
      apiUrl: world.api.url,
      httpAdapter: this.network.createAdapter(this.link, process),
      clock: process.clock,
      deviceName: 'Simulated Mac',
      installationId: `00000000-0000-4000-8000-${world.random.getString('0123456789', 12)}`,
      tokenStore: process.wrapStore(this.tokenStore),
      journalStore: process.wrapStore(this.journalStore),
      library: process.wrapPort(this.createLibrary(), MAX_MUSIC_APP_LATENCY_MS),
      logError: (error) => world.checkInvariant(false, `mac logged ${formatError(error)}`),
    });
    this.process = process;
    this.companion = companion;
    return { companion, process };
  }

  private createLibrary(): MacLibraryPort {
    const { appleMusic, library } = this.world;
    const macLibrary = createFakeMacLibrary(appleMusic.createControl());
    return {
      ...macLibrary,
      deleteTrack: (persistentId) => {
        const song = library.listSongs().find((other) => other.persistentId === persistentId);
        const rows = this.companion?.store.getState().rows ?? [];
        const sentence = rows.find(({ status }) => status === 'running')?.sentence;
        const isPicked = this.pickedTrackIds.get(sentence?.id ?? '') === persistentId;
        if (song && library.getSettings().musicAppFault !== 'reverted') {
          this.world.logAction(`mac deletes ${song.libraryId}`);
          this.emit('trackDeleted', { libraryId: song.libraryId, sentence, isPicked });
        }
        return macLibrary.deleteTrack(persistentId);
      },
    };
  }
}
