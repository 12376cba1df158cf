import { DecisionOracle } from './decision-oracle';
import { ListenerDevice } from './listener-device';
import { MacDevice } from './mac-device';
import { Network } from './network';
import { PlayOracle } from './play-oracle';
import { UnlockOracle } from './unlock-oracle';
import type { World } from './world';

/** One listener's devices, and the oracles that watch them. */
export class Simulation {
  readonly network: Network;
  /** The phone that purchases. */
  readonly mainPhone: ListenerDevice;
  readonly devices: ListenerDevice[];
  readonly mac: MacDevice;
  readonly plays: PlayOracle;
  readonly decisions: DecisionOracle;
  readonly unlock: UnlockOracle;
  /** Whether the library has changed since the listener last requested a scan. */
  hasUnscannedEdits = false;

  constructor(readonly world: World) {
    const songCount = world.random.getInteger(4, 14);
    const songIds = Array.from({ length: songCount }, () => world.addSong());
    if (world.random.getBoolean(0.3)) world.addSong(world.pickItem(world.library.listSongs()));
    world.library.updateSettings({
      downloadedLibraryIds: songIds.filter(() => world.random.getBoolean(0.7)),
      playlistVisibilityDelayMs: world.random.pickItem([0, 0, 20_000]),
    });

    const network = new Network(world);
    this.network = network;
    this.mainPhone = new ListenerDevice(world, network, 'phone', 'phone');
    this.devices = [this.mainPhone, new ListenerDevice(world, network, 'browser', 'web')];
    if (world.random.getBoolean(0.3)) {
      this.devices.push(new ListenerDevice(world, network, 'phone2', 'phone'));
    }
    this.mac = new MacDevice(world, network);
    this.plays = new PlayOracle(world, network, this.devices);
    this.decisions = new DecisionOracle(world, network, this.devices, this.mac);
    this.unlock = new UnlockOracle(world, network, this.devices);
  }

  get phones(): ListenerDevice[] {
    return this.devices.filter(({ clientType }) => clientType === 'phone');
  }
}
