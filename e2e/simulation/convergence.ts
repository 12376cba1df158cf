import assert from 'node:assert/strict';

import { PLAYLIST_NAMES, type RegnalClient } from '@regnal/core';
import type { Sentence, State } from '@regnal/core/api';

import { ListenerActions, openActions } from './listener-actions';
import type { ListenerDevice } from './listener-device';
import { openQueue } from './mac-actions';
import { getSongId } from './play-oracle';
import type { Simulation } from './simulation';
import type { World } from './world';

/** Longer than the longest backoff, and than a phone waits for a new playlist to appear. */
const RECOVERY_TIME_MS = 8 * 60_000;
const MIN_SCAN_INTERVAL_MS = 15 * 60_000;

/** Ends every fault, lets the clients recover, and compares them with the server and Apple Music. */
export async function checkConvergence(simulation: Simulation): Promise<void> {
  const { world, devices, plays, decisions, unlock } = simulation;
  await endFaults(simulation);
  const state = await simulation.network.readServerState();
  world.checkEqual(state.account.isUnlocked, unlock.isPaid, 'Unlock');
  plays.checkStoredPlays(
    state,
    devices.filter((device) => canUploadReign(device, state)),
  );
  decisions.checkFinalState(state);
  checkAppleMusic(world, state);
  for (const device of devices) checkClient(world, device, state);
  if (world.violations.length === 0) await checkRemainingSongs(simulation, state);
}

async function endFaults(simulation: Simulation): Promise<void> {
  const { world, devices, phones, mac, mainPhone } = simulation;
  world.logAction('faults end');
  world.library.clearFaults();
  mac.link.faultRate = 0;
  for (const device of devices) {
    if (device.process) device.process.writesUntilCrash = Infinity;
    device.link.faultRate = 0;
    device.setOnline(true);
  }
  await world.scheduler.advance(15_000);
  await runOnEachDevice(simulation, (actions) => actions.pause());
  if (world.random.getBoolean(0.5))
    await runOnEachDevice(simulation, (actions) => actions.buyUnlock(0));
  if (mac.isPaired) await openQueue(simulation);
  mac.process?.kill();
  await world.scheduler.advance(RECOVERY_TIME_MS);

  await runOnEachDevice(simulation, (actions) => actions.resolveFailedChanges(0));
  if (simulation.hasUnscannedEdits) {
    const actions = await requireActions(simulation, mainPhone);
    await actions.scanLibrary();
  }
  // A phone looks for library changes when it returns to the foreground, if a scan is due.
  for (const phone of phones) await phone.lockScreen();
  await world.scheduler.advance(MIN_SCAN_INTERVAL_MS);
  for (const device of devices) await requireActions(simulation, device);
  await world.scheduler.advance(RECOVERY_TIME_MS);
}

async function runOnEachDevice(
  simulation: Simulation,
  act: (actions: ListenerActions) => Promise<void>,
): Promise<void> {
  for (const device of simulation.devices) await act(await requireActions(simulation, device));
}

async function requireActions(
  simulation: Simulation,
  device: ListenerDevice,
): Promise<ListenerActions> {
  // A suspended phone learns that its session has expired only after it is unlocked.
  await device.openApp();
  await simulation.world.scheduler.advance(1_000);
  const actions = await openActions(simulation, device);
  assert(actions, `${device.name} cannot sign in.`);
  return actions;
}

function requireClient({ client, name }: ListenerDevice): RegnalClient {
  assert(client, `${name} is not signed in.`);
  return client;
}

function listSongIds(rows: readonly { libraryId: string }[]): string[] {
  return rows.map(({ libraryId }) => libraryId).sort();
}

function checkAppleMusic(world: World, { sentences, pardons }: State): void {
  const { library } = world;
  const isInLibrary = ({ libraryId }: { libraryId: string }): boolean =>
    library.getSongs([libraryId]).length > 0;
  const awaitingRows = sentences.filter(({ state }) => state === 'awaiting');
  const expectedIds = {
    banished: listSongIds(awaitingRows.filter(isInLibrary)),
    pardoned: listSongIds(pardons.filter((pardon) => !pardon.isDeleted && isInLibrary(pardon))),
  };
  world.checkEqual(listSongIds(awaitingRows), expectedIds.banished, 'Awaiting songs');
  const struckRows = sentences.filter((row) => row.state === 'struck' && isInLibrary(row));
  world.checkEqual(listSongIds(struckRows), [], 'Struck songs in the library');

  const ratings = Object.entries(library.getRatings());
  for (const [kind, rating] of [['banished', -1] as const, ['pardoned', 1] as const]) {
    const ratedIds = ratings.filter(([, value]) => value === rating).map(([songId]) => songId);
    world.checkEqual(ratedIds.sort(), expectedIds[kind], `Ratings of ${kind} songs`);
    const entries = library
      .listPlaylists()
      .filter(({ name }) => name === PLAYLIST_NAMES[kind])
      .flatMap(({ libraryIds }) => libraryIds);
    world.checkEqual([...new Set(entries)].sort(), expectedIds[kind], `Playlist of ${kind} songs`);
  }
}

function formatRows(
  rows: readonly Pick<Sentence, 'id' | 'libraryId' | 'state' | 'sentInWarrantAt'>[],
): string[] {
  return rows.map((row) => `${row.libraryId} ${row.state} ${row.sentInWarrantAt} ${row.id}`).sort();
}

function checkClient(world: World, device: ListenerDevice, state: State): void {
  const client = requireClient(device);
  const checkValue = (subject: string, actual: unknown, expected: unknown): void =>
    world.checkEqual(actual, expected, `${subject} on ${device.name}`);

  const sentenceState = client.sentences.store.getState();
  const { current, pastReigns } = client.reign.store.getState();
  const sync = client.sync.store.getState();
  const activePardons = state.pardons.filter(({ isDeleted }) => !isDeleted);
  checkValue(
    'Unlock',
    client.account.store.getState().account.isUnlocked,
    state.account.isUnlocked,
  );
  checkValue('Sync status', [sync.status, sync.unsentChangeCount], ['upToDate', 0]);
  checkValue('Sentences', formatRows(sentenceState.sentences), formatRows(state.sentences));
  checkValue('Pardons', [...sentenceState.pardons.keys()].sort(), listSongIds(activePardons));
  checkValue('Pending songs', [...sentenceState.pendingLibraryIds], []);
  checkValue('Pending playlist writes', [...client.playlistStore.getState().writeStatuses], []);
  if (!canUploadReign(device, state)) return;

  const position = state.reign?.consumedEntryIds.length;
  checkValue('Reign number', current?.number, state.reign?.number);
  checkValue('Reign end', Boolean(current?.endedAt), Boolean(state.reign?.endedAt));
  checkValue('Position', current?.position, position);
  if (position) {
    checkValue(
      'Total',
      current?.totalEntryCount,
      position + listUnplayedSongIds(world, state).length,
    );
  }
  checkValue('Past reigns', pastReigns, state.pastReigns);
}

/** After a refund, a browser keeps its unsent plays, and a phone the next reign that it began. */
function canUploadReign(device: ListenerDevice, { account }: State): boolean {
  const { reignErrorCode } = requireClient(device).sync.store.getState();
  return account.isUnlocked || (device.clientType === 'phone' && reignErrorCode === null);
}

/** Derives the reign's unplayed songs from the library, the sentences and the plays. */
function listUnplayedSongIds(world: World, { reign, sentences }: State): string[] {
  if (!reign || reign.endedAt) return [];
  return listSongIds(world.library.listSongs()).filter((songId) => {
    const rows = sentences.filter(({ libraryId }) => libraryId === songId);
    const revocationCount = rows.filter((row) => row.revokedInReignNumber === reign.number).length;
    const entryId = revocationCount === 0 ? songId : `${songId}#${revocationCount}`;
    const isBanished = rows.some(({ state }) => state !== 'spared');
    return world.isPlayable(songId) && !isBanished && !reign.consumedEntryIds.includes(entryId);
  });
}

/** Disconnects each device from the server, and skips to the end of its reign, or of the next one. */
async function checkRemainingSongs(simulation: Simulation, state: State): Promise<void> {
  const { world, network, devices } = simulation;
  const { reign, account } = state;
  if (!reign || (reign.endedAt && !account.isUnlocked)) return;
  const nextReign = { ...reign, number: reign.number + 1, endedAt: null, consumedEntryIds: [] };
  const expectedIds = listUnplayedSongIds(
    world,
    reign.endedAt ? { ...state, reign: nextReign } : state,
  );
  const playedIds = reign.endedAt ? [] : reign.consumedEntryIds.map(getSongId);
  for (const { link } of devices) network.setConnected(link, false);

  const orders: string[][] = [];
  for (const device of devices.filter((candidate) => canUploadReign(candidate, state))) {
    const order = await skipToEnd(simulation, device);
    // The first song may be one that has counted and not yet ended.
    const isResumed = playedIds.includes(order[0] ?? '') && order.length > expectedIds.length;
    const actualIds = order.slice(isResumed ? 1 : 0).sort();
    world.checkEqual(actualIds, expectedIds, `Remaining songs on ${device.name}`);
    orders.push(order);
  }
  if (reign.endedAt) return;
  // A device stays on its current song when another is inserted before it.
  const currentIds = orders.map(([songId]) => songId);
  const upcomingOrders = orders.map((order) => order.filter((id) => !currentIds.includes(id)));
  for (const order of upcomingOrders) world.checkEqual(order, upcomingOrders[0], 'Order');
}

async function skipToEnd(simulation: Simulation, device: ListenerDevice): Promise<string[]> {
  const client = requireClient(device);
  const actions = new ListenerActions(simulation, device, client);
  const maxCount = simulation.world.library.getSongCount() * 2;
  await actions.beginNextReign();
  const songIds: string[] = [];
  while (songIds.length < maxCount) {
    const { libraryId } = client.playback.store.getState();
    if (libraryId === null || !(await actions.skip())) break;
    songIds.push(libraryId);
  }
  return songIds;
}
