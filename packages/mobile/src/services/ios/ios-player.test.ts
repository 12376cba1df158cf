import { FakeClock } from '@regnal/dev/fakes';

import { FakeMusicModule } from '../testing/fake-music-module';
import { createMemoryKeyValueStorage } from '../testing/node-storage';
import { IosPlayer } from './ios-player';
import { PLAYER_TIMEOUT_MS } from './player-call';

const SONG_MS = 60_000;
const HOUR_MS = 3_600_000;

let clock;
let musicModule;
let queueStorage;
let logError;
let player;
let events;

beforeEach(() => {
  clock = new FakeClock();
  musicModule = new FakeMusicModule({
    clock,
    getSongs: (libraryIds) =>
      libraryIds.map((id) => ({ libraryId: id, title: id, durationMs: SONG_MS, isPlayable: true })),
  });
  queueStorage = createMemoryKeyValueStorage();
  logError = jest.fn();
  launchPlayer();
});

function launchPlayer() {
  player?.dispose();
  player = new IosPlayer({ musicModule, clock, queueStorage, logError });
  events = [];
  player.subscribe((event) => events.push(event));
}

function buildItems(...ids) {
  return ids.map((id) => ({ entryId: id, libraryId: id }));
}

async function playQueue(...ids) {
  await player.loadQueue(buildItems(...ids), 0);
  await player.play();
  await clock.advance(5_000);
}

/** Time passes and the system's player plays on, but no timer or event reaches JavaScript. */
function suspendFor(durationMs) {
  clock.setTime(clock.now() + durationMs);
}

function listFailedEntryIds() {
  return events.filter((event) => event.type === 'failure').map((event) => event.entryId);
}

describe('while JavaScript is suspended', () => {
  it('reports the item that several transitions led to', async () => {
    await playQueue('a', 'b', 'c', 'd', 'e');

    suspendFor(3 * SONG_MS);

    expect(await player.getState()).toEqual({ status: 'playing', entryId: 'd', offsetMs: 5_000 });
  });

  it('follows Previous from the lock screen', async () => {
    await playQueue('a', 'b', 'c');
    suspendFor(2 * SONG_MS);

    musicModule.queue.skipBy(-1);

    expect(await player.getState()).toMatchObject({ status: 'playing', entryId: 'b' });
  });

  it.each(['noCurrentEntry', 'pausedOnFirst', 'pausedOnLast'])(
    'reports the end of a queue that shows as %s',
    async (endBehavior) => {
      musicModule.queue.endBehavior = endBehavior;
      await playQueue('a', 'b', 'c');

      suspendFor(HOUR_MS);

      expect(await player.getState()).toMatchObject({ status: 'ended', entryId: 'c' });
    },
  );

  it('does not mistake a rewound first item for the end of the queue', async () => {
    await playQueue('a', 'b', 'c');
    suspendFor(10_000);

    musicModule.queue.setIsPlaying(false);
    musicModule.queue.skipBy(-1);

    expect(await player.getState()).toEqual({ status: 'paused', entryId: 'a', offsetMs: 0 });
  });

  it('stays on the last item it saw if the system drops the queue', async () => {
    await playQueue('a', 'b', 'c');
    musicModule.queue.replaceSongs([]);

    suspendFor(HOUR_MS);

    expect(await player.getState()).toEqual({ status: 'idle', entryId: 'a', offsetMs: 5_000 });
    expect(listFailedEntryIds()).toEqual([]);
  });

  it('does not move past an item that disappeared from the queue', async () => {
    await playQueue('a', 'b', 'c', 'd');
    musicModule.queue.removeEntries([2]);

    suspendFor(2 * SONG_MS);

    expect(await player.getState()).toMatchObject({ status: 'paused', entryId: 'c' });
    expect(listFailedEntryIds()).toEqual(['c']);
  });
});

describe('loading', () => {
  it('identifies items by position when the player reports other songs', async () => {
    musicModule.hasCatalogTitles = true;
    await playQueue('a', 'b', 'c');

    await player.skipToNext();

    expect(await player.getState()).toMatchObject({ entryId: 'b' });
  });

  it('abandons a preparation that never returns', async () => {
    musicModule.isPreparationStalled = true;

    const loading = player.loadQueue(buildItems('a'), 0).catch((error) => error.code);
    await clock.advance(PLAYER_TIMEOUT_MS);

    expect(await loading).toBe('playback_failed');
  });

  it('loads a queue after an abandoned preparation', async () => {
    musicModule.isPreparationStalled = true;
    await clock.advanceUntilSettled(Promise.allSettled([player.loadQueue(buildItems('a'), 0)]));
    musicModule.isPreparationStalled = false;

    await playQueue('b');

    expect(await player.getState()).toMatchObject({ status: 'playing', entryId: 'b' });
  });

  it('plays a song that only iCloud has', async () => {
    musicModule.cloudOnlyLibraryIds.add('a');

    await playQueue('a');

    expect(musicModule.queue.startedLibraryIds).toEqual(['a']);
  });

  it('rejects a song that only iCloud has as unresolved while offline', async () => {
    musicModule.cloudOnlyLibraryIds.add('b');
    musicModule.isOnline = false;

    const rejectedItems = await player.loadQueue(buildItems('a', 'b'), 0);

    expect(rejectedItems).toEqual([{ entryId: 'b', reason: 'unresolved' }]);
  });

  it.each(['canPlay', 'isSyncLibraryEnabled'])(
    'does not report a song as unavailable while %s is false',
    async (property) => {
      musicModule.cloudOnlyLibraryIds.add('b');
      musicModule[property] = false;

      const rejectedItems = await player.loadQueue(buildItems('a', 'b'), 0);

      expect(rejectedItems).toEqual([{ entryId: 'b', reason: 'unresolved' }]);
    },
  );

  it('reports an item that the player left out, and identifies those after it', async () => {
    musicModule.omittedLibraryIds.add('b');

    const rejectedItems = await player.loadQueue(buildItems('a', 'b', 'c'), 0);
    await player.skipToNext();

    expect(rejectedItems).toEqual([{ entryId: 'b', reason: 'unresolved' }]);
    expect(await player.getState()).toMatchObject({ entryId: 'c' });
  });

  it('loads nothing if the player leaves out the first item', async () => {
    musicModule.omittedLibraryIds.add('a');

    await player.loadQueue(buildItems('a', 'b'), 0);

    expect(await player.getState()).toMatchObject({ status: 'idle', entryId: null });
    expect(musicModule.queue.libraryIds).toEqual([]);
  });
});

describe('failures', () => {
  it('rejects play with subscription_required after the subscription ends', async () => {
    await player.loadQueue(buildItems('a'), 0);
    musicModule.canPlay = false;

    await expect(player.play()).rejects.toMatchObject({ code: 'subscription_required' });
  });

  it('reports a first item that the player passes over as it starts', async () => {
    musicModule.queue.failingLibraryIds.add('a');

    await playQueue('a', 'b');

    expect(listFailedEntryIds()).toEqual(['a']);
    expect(await player.getState()).toMatchObject({ status: 'paused', entryId: 'a' });
  });

  it('reports the first item if every item fails', async () => {
    ['a', 'b'].forEach((id) => musicModule.queue.failingLibraryIds.add(id));

    await playQueue('a', 'b');

    expect(listFailedEntryIds()).toEqual(['a']);
  });

  it('reports an item that a skip passes over', async () => {
    musicModule.queue.failingLibraryIds.add('b');
    await playQueue('a', 'b', 'c');

    await player.skipToNext();

    expect(listFailedEntryIds()).toEqual(['b']);
  });

  it.each(['noCurrentEntry', 'pausedOnFirst', 'pausedOnLast'])(
    'reports a last item that fails when the player then shows %s',
    async (endBehavior) => {
      musicModule.queue.endBehavior = endBehavior;
      musicModule.queue.failingLibraryIds.add('b');
      await playQueue('a', 'b');

      await clock.advance(SONG_MS);

      expect(listFailedEntryIds()).toEqual(['b']);
    },
  );

  it('reports the current item if the queue is lost in the middle of it', async () => {
    await playQueue('a', 'b');

    musicModule.queue.replaceSongs([]);
    await clock.advance(1_000);

    expect(listFailedEntryIds()).toEqual(['a']);
  });

  it('does not skip a second item if the first has just ended', async () => {
    await playQueue('a', 'b', 'c');
    suspendFor(SONG_MS);

    await player.skipToNext();

    expect(await player.getState()).toMatchObject({ entryId: 'b' });
  });
});

describe('changing the upcoming items', () => {
  it('appends only the new item', async () => {
    await playQueue('a', 'b', 'c');
    const appendSongs = jest.spyOn(musicModule, 'appendSongs');

    await player.setUpcomingItems(buildItems('b', 'c', 'd'));

    expect(appendSongs.mock.calls).toEqual([[['d']]]);
  });

  it('keeps only three played entries', async () => {
    await playQueue('a', 'b', 'c', 'd', 'e', 'f');
    suspendFor(5 * SONG_MS);

    await player.setUpcomingItems(buildItems('g'));

    expect(musicModule.queue.libraryIds).toEqual(['c', 'd', 'e', 'f', 'g']);
  });

  it('does not queue the current item again if the player has moved on to it', async () => {
    await playQueue('a', 'b', 'c');
    suspendFor(SONG_MS);

    await player.setUpcomingItems(buildItems('b', 'c', 'd'));

    expect(musicModule.queue.libraryIds).toEqual(['a', 'b', 'c', 'd']);
  });

  it('does not remove an entry that becomes current during the edit', async () => {
    await playQueue('a', 'b', 'c');
    const removeEntries = musicModule.removeEntries.bind(musicModule);
    jest.spyOn(musicModule, 'removeEntries').mockImplementationOnce((...parameters) => {
      musicModule.queue.skipBy(1);
      return removeEntries(...parameters);
    });

    await player.setUpcomingItems(buildItems('c'));

    expect(await player.getState()).toMatchObject({ status: 'playing', entryId: 'b' });
  });

  it('reports an appended item that the player left out', async () => {
    await playQueue('a');
    musicModule.omittedLibraryIds.add('b');

    const rejectedItems = await player.setUpcomingItems(buildItems('b', 'c'));

    expect(rejectedItems).toEqual([{ entryId: 'b', reason: 'unresolved' }]);
  });
});

describe('after a relaunch', () => {
  it('is idle on the last item that it saw', async () => {
    await playQueue('a', 'b', 'c');
    await clock.advance(SONG_MS);
    musicModule.queue.replaceSongs([]);

    launchPlayer();

    expect(await player.getState()).toMatchObject({ status: 'idle', entryId: 'b' });
  });

  it('is idle on the item that a surviving queue reached', async () => {
    await playQueue('a', 'b', 'c', 'd');
    suspendFor(2 * SONG_MS);

    launchPlayer();

    expect(await player.getState()).toMatchObject({ status: 'idle', entryId: 'c' });
  });

  it('has no item if it was stopped', async () => {
    await playQueue('a', 'b');
    await player.stop();

    launchPlayer();

    expect(await player.getState()).toMatchObject({ status: 'idle', entryId: null });
  });

  it('logs a saved queue that cannot be read, and starts with no item', async () => {
    queueStorage.getItem = async () => '{"items": 1}';

    launchPlayer();

    expect(await player.getState()).toMatchObject({ status: 'idle', entryId: null });
    expect(logError).toHaveBeenCalledTimes(1);
  });
});
