import { createRegnalApp } from '@regnal/core';
import { yieldToEventLoop } from '@regnal/core/async';
import {
  createSeededRandomBytes,
  FakeClock,
  FakeDevice,
  MemorySessionStore,
} from '@regnal/dev/fakes';
import { createPlaylistPort, MockAppleMusic } from '@regnal/dev/mock-apple-music';
import { ScriptedServer } from '@regnal/dev/test-client';

import { FakeMusicModule } from '../testing/fake-music-module';
import { createMemoryKeyValueStorage, createNodePhoneStorage } from '../testing/node-storage';
import { createIosMusicPort } from './ios-music-port';

const SONG_COUNT = 150;
const SETTLE_TASK_COUNT = 15;

let clock;
let device;
let library;
let musicModule;
let app;
let client;
let baseOrder;
let loggedErrors;

/** Starts core over the iOS adapter and the phone's SQL, and plays the first song for 5 s. */
beforeEach(async () => {
  clock = new FakeClock();
  device = new FakeDevice();
  loggedErrors = [];
  const logError = (error) => loggedErrors.push(error);
  const server = new ScriptedServer();
  const appleMusic = new MockAppleMusic(clock);
  library = appleMusic.createLibrary({ songCount: SONG_COUNT });
  musicModule = new FakeMusicModule({
    clock,
    getSongs: (libraryIds) => library.getSongs(libraryIds),
    sendRequest: appleMusic.createTransport(),
    playlists: createPlaylistPort(appleMusic.createControl()),
  });
  musicModule.authorization = 'authorized';
  const queueStorage = createMemoryKeyValueStorage();
  app = createRegnalApp({
    clientType: 'phone',
    apiUrl: 'http://api.test',
    httpAdapter: server.adapter,
    openSocket: () => ({ send() {}, close() {}, addEventListener() {} }),
    clock,
    device,
    getRandomBytes: createSeededRandomBytes(1),
    storage: createNodePhoneStorage(),
    sessionStore: new MemorySessionStore(),
    createMusicPort: () => createIosMusicPort({ musicModule, clock, queueStorage, logError }),
    billing: null,
    appleSignIn: null,
    logError,
  });
  await app.start();
  await app.verifySignInLink('link');
  client = app.store.getState().client;
  while (server.listRequests('PUT /reign').length === 0) await runFor(1_000);
  baseOrder = server.listRequests('PUT /reign')[0].body.creation.baseOrder;
  await client.playback.play();
  await runFor(5_000);
});

afterEach(async () => {
  await app.stop();
  expect(loggedErrors).toEqual([]);
});

async function runFor(durationMs) {
  await clock.advance(durationMs);
  for (let index = 0; index < SETTLE_TASK_COUNT; index++) await yieldToEventLoop();
}

function getRemainingMs() {
  const { currentIndex, offsetMs } = musicModule.queue.getSnapshot();
  const [song] = library.getSongs([musicModule.queue.libraryIds[currentIndex]]);
  return song.durationMs - offsetMs;
}

/** Moves the time without running a timer or sending an event. */
function suspendFor(durationMs) {
  clock.setTime(clock.now() + durationMs);
}

function finishSongsWhileSuspended(songCount) {
  for (let index = 0; index < songCount; index++) suspendFor(getRemainingMs());
}

async function setForeground(isForeground) {
  device.setForeground(isForeground);
  await runFor(0);
}

async function expectProgress(position, currentLibraryId) {
  expect(client.reign.store.getState().current).toMatchObject({
    position,
    totalEntryCount: SONG_COUNT,
  });
  expect(client.playback.store.getState().libraryId).toBe(currentLibraryId);
  const expectedHistory = baseOrder.slice(0, position).reverse().slice(0, 50);
  expect(await client.reign.listRecentLibraryIds()).toEqual(expectedHistory);
}

it('counts 40 songs that passed on a locked phone, with Next and Previous', async () => {
  await setForeground(false);

  finishSongsWhileSuspended(15);
  musicModule.queue.skipBy(1);
  musicModule.queue.skipBy(1);
  finishSongsWhileSuspended(10);
  musicModule.queue.skipBy(-1);
  finishSongsWhileSuspended(14);
  suspendFor(10_000);
  await setForeground(true);

  expect(musicModule.queue.startedLibraryIds.filter((id) => id === baseOrder[26])).toHaveLength(2);
  await expectProgress(40, baseOrder[40]);
});

it('does not count a song again when Previous replays it', async () => {
  await runFor(getRemainingMs() + 5_000);
  await setForeground(false);

  musicModule.queue.skipBy(-1);
  suspendFor(40_000);
  await setForeground(true);
  await runFor(getRemainingMs() + 5_000);

  await expectProgress(1, baseOrder[1]);
});

it('refills the queue on foreground, and keeps it bounded', async () => {
  await setForeground(false);

  finishSongsWhileSuspended(40);
  await setForeground(true);

  expect(musicModule.queue.libraryIds).toEqual(baseOrder.slice(37, 140));
});

it('counts a whole queue that ran out on a locked phone, and offers the next song', async () => {
  await setForeground(false);

  finishSongsWhileSuspended(100);
  await setForeground(true);

  await expectProgress(100, baseOrder[100]);
});

it('counts nothing if the system drops the queue of a locked phone', async () => {
  await setForeground(false);

  musicModule.queue.replaceSongs([]);
  suspendFor(24 * 3_600_000);
  await setForeground(true);

  await expectProgress(0, baseOrder[0]);
});

it('plays on after a song that fails, and leaves it unplayed', async () => {
  musicModule.queue.failingLibraryIds.add(baseOrder[1]);

  await runFor(getRemainingMs() + 1_000);
  await runFor(5_000);

  expect(client.playback.store.getState().status).toBe('playing');
  await expectProgress(1, baseOrder[2]);
});

it('plays every song once when the listener skips through the reign', async () => {
  for (let index = 0; index < SONG_COUNT; index++) await client.playback.skip();

  expect(musicModule.queue.startedLibraryIds).toEqual(baseOrder);
  expect(client.reign.store.getState().current.endedAt).not.toBeNull();
});
