import type { Fault } from '@regnal/dev/mock-apple-music';

import type { ListenerDevice } from './listener-device';
import type { Simulation } from './simulation';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const CLOCK_SKEWS_MS = [-26 * HOUR_MS, -3 * MINUTE_MS, 0, 3 * MINUTE_MS, 26 * HOUR_MS];
const APPLE_FAULT_EFFECTS: Fault['effect'][] = [
  { type: 'status', status: 429 },
  { type: 'status', status: 500 },
  { type: 'disconnect' },
  { type: 'lostResponse' },
];
/** `editLibrary` deletes no song at this count, because an empty library has no reign to check. */
const MIN_SONG_COUNT = 4;

export function toggleConnection({ world, network }: Simulation, device: ListenerDevice): void {
  if (!device.link.isConnected) {
    world.logAction(`${device.name} reconnects`);
    device.setOnline(true);
  } else if (world.random.getBoolean(0.5)) {
    world.logAction(`${device.name} goes offline`);
    device.setOnline(false);
  } else {
    world.logAction(`${device.name} loses its route to the server`);
    network.setConnected(device.link, false);
  }
}

export function changeFaultRate({ world, devices, mac }: Simulation): void {
  const { link } = world.random.pickItem([...devices, mac]);
  link.faultRate = world.random.pickItem([0, 0.2, 0.5]);
  world.logAction(`${link.name} has a fault rate of ${link.faultRate}`);
}

export async function scheduleCrash({ world }: Simulation, device: ListenerDevice): Promise<void> {
  const writeCount = world.random.getInteger(1, 12);
  world.logAction(`${device.name} will crash at write ${writeCount}`);
  if (device.process?.isAlive) device.process.writesUntilCrash = writeCount;
  else await device.launch(writeCount);
}

export function forceQuit({ world }: Simulation, device: ListenerDevice): void {
  world.logAction(`${device.name} is force-quit`);
  device.process?.kill();
}

export async function lockScreen({ world }: Simulation, device: ListenerDevice): Promise<void> {
  if (device.clientType !== 'phone' || !device.process?.isRunning) return;
  world.logAction(`${device.name} locks`);
  await device.lockScreen();
  await world.scheduler.advance(world.random.getInteger(0, 2 * MINUTE_MS));
  if (
    device.process.isAlive &&
    device.player?.upcomingItems.length &&
    world.random.getBoolean(0.3)
  ) {
    world.logAction(`${device.name} skips on the lock screen`);
    device.player.pressRemoteNext();
  }
}

export function skewClock({ world }: Simulation, device: ListenerDevice): void {
  device.clockSkewMs = world.random.pickItem(CLOCK_SKEWS_MS);
  world.logAction(`${device.name} has a clock skew of ${device.clockSkewMs} ms`);
}

export async function advanceTime({ world }: Simulation): Promise<void> {
  const durationMs = world.random.getInteger(5_000, 90_000);
  world.logAction(`wait ${durationMs} ms`);
  await world.scheduler.advance(durationMs);
}

/** Long enough for a scan to become due, or for a claim to expire. */
export async function skipTime({ world }: Simulation): Promise<void> {
  await world.scheduler.advance(15_000);
  const durationMs = world.random.pickItem([20 * MINUTE_MS, 25 * HOUR_MS]);
  world.logAction(`skip ${durationMs} ms`);
  world.scheduler.skipTime(durationMs);
}

export async function expireSessions({ world, network }: Simulation): Promise<void> {
  world.logAction('all sessions expire');
  await network.expireSessions();
}

export async function refundPurchase(simulation: Simulation): Promise<void> {
  const { world, network, mainPhone, unlock } = simulation;
  if (!unlock.isPaid) return;
  world.logAction('the purchase is refunded');
  const transactionId = await mainPhone.billing?.revokeEntitlement();
  await world.api.callDevRoute('/dev/store/refund', { transactionId });
  unlock.isPaid = false;
  network.announceChange();
}

export function injectAppleFault({ world }: Simulation): void {
  const effect = world.random.pickItem(APPLE_FAULT_EFFECTS);
  const count = world.random.getInteger(1, 4);
  world.logAction(`Apple Music fails ${count} times with ${JSON.stringify(effect)}`);
  world.library.injectFault({ count, effect });
}

export function editLibrary(simulation: Simulation): void {
  const { world, plays, devices } = simulation;
  const { library, random } = world;
  const banishedIds = devices.flatMap(({ client }) => [
    ...(client?.sentences.store.getState().banishedLibraryIds ?? []),
  ]);
  const banishedSong = random.getBoolean(0.5)
    ? world.pickItem(library.getSongs(banishedIds))
    : null;
  const song = banishedSong ?? world.pickItem(library.listSongs());
  const edit = random.pickItem(['add', 'duplicate', 'delete', 'delete', 'withdraw'] as const);
  simulation.hasUnscannedEdits = true;

  if (!song || edit === 'add' || library.getSongCount() <= MIN_SONG_COUNT) {
    world.logAction(`library gains ${world.addSong()}`);
  } else if (edit === 'duplicate') {
    world.logAction(`library gains ${world.addSong(song)}, a duplicate of ${song.libraryId}`);
  } else {
    world.logAction(`library: ${edit} ${song.libraryId}`);
    plays.permanentSongIds.delete(song.libraryId);
    if (edit === 'delete') library.deleteSong(song.libraryId);
    else library.withdrawSong(song.libraryId);
  }
}
