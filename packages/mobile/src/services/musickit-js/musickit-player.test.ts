import { MusicKitHarness } from '@regnal/dev/mock-musickit-js/musickit-harness';

import { createMusicKitPort } from './musickit-port';

let harness;
let player;
let events;

beforeEach(async () => {
  harness = new MusicKitHarness();
  const music = createMusicKitPort(harness.context, harness.environment);
  await music.requestAuthorization();
  player = music.player;
  events = [];
  player.subscribe((event) => events.push(event));
});

function buildItems(...entryIds) {
  return entryIds.map((entryId) => ({ entryId, libraryId: entryId.split('#')[0] }));
}

async function playQueue(...entryIds) {
  await player.loadQueue(buildItems(...entryIds), 0);
  await player.play();
}

const listFailures = () => events.filter((event) => event.type === 'failure');
const listStates = () => events.flatMap((event) => event.state ?? []);

it('plays two entries of one song in turn', async () => {
  await playQueue('i.a', 'i.a#1', 'i.b');

  await harness.clock.advance(61_000);

  expect(await player.getState()).toEqual({ status: 'playing', entryId: 'i.a#1', offsetMs: 1_000 });
});

it('reports no pause between two songs', async () => {
  await playQueue('i.a', 'i.b');
  events.length = 0;

  await harness.clock.advance(61_000);

  expect(listStates().map((state) => state.status)).not.toContain('paused');
});

it('plays from an offset that was sought before the audio started', async () => {
  await player.loadQueue(buildItems('i.a'), 0);

  await player.seekTo(20_000);
  await player.play();

  expect(harness.musicKit.instance.currentPlaybackTime).toBe(20);
});

it('starts no audio for the songs within a run of skips', async () => {
  await playQueue('i.a', 'i.b', 'i.c', 'i.d');
  harness.library.updateSettings({ latencyMs: 500 });

  await player.skipToNext();
  await player.skipToNext();
  await player.skipToNext();
  await harness.clock.advance(2_000);

  expect(harness.musicKit.startedLibraryIds).toEqual(['i.a', 'i.d']);
});

it('starts no audio when paused while the next song loads', async () => {
  await playQueue('i.a', 'i.b');
  harness.library.updateSettings({ latencyMs: 500 });
  await player.skipToNext();

  await harness.clock.advanceUntilSettled(player.pause());

  expect(await player.getState()).toMatchObject({ status: 'paused', entryId: 'i.b' });
  expect(harness.musicKit.startedLibraryIds).toEqual(['i.a']);
});

it('does not repeat the current item when the upcoming items still list it', async () => {
  await playQueue('i.a', 'i.b');
  await harness.clock.advance(61_000);

  await player.setUpcomingItems(buildItems('i.b', 'i.c'));
  await harness.clock.advance(60_000);

  expect(harness.musicKit.startedLibraryIds).toEqual(['i.a', 'i.b', 'i.c']);
});

it('reports a pause that the browser made', async () => {
  await playQueue('i.a');
  await harness.clock.advance(2_000);

  harness.musicKit.instance.pause();

  expect(listStates().at(-1)).toEqual({ status: 'paused', entryId: 'i.a', offsetMs: 2_000 });
});

describe('the autoplay policy', () => {
  beforeEach(() => {
    harness.musicKit.isAutoplayBlocked = true;
  });

  it('rejects play with interaction_required and fails no song', async () => {
    await expect(playQueue('i.a')).rejects.toMatchObject({ code: 'interaction_required' });

    expect(await player.getState()).toMatchObject({ status: 'paused', entryId: 'i.a' });
    expect(listFailures()).toEqual([]);
  });

  it('lets the next press start the audio with no request before it', async () => {
    await expect(playQueue('i.a')).rejects.toThrow();
    harness.musicKit.isAutoplayBlocked = false;
    harness.isOnline = false;

    await player.play();

    expect(await player.getState()).toMatchObject({ status: 'playing' });
  });
});

describe('a preview', () => {
  it('never counts as playback', async () => {
    harness.library.updateSettings({ canPlay: false });

    await playQueue('i.a', 'i.b');
    await harness.clock.advance(120_000);

    expect(listStates().map((state) => state.status)).not.toContain('playing');
    expect(await player.getState()).toEqual({ status: 'paused', entryId: 'i.a', offsetMs: 0 });
  });

  it('is stopped, and reported as a subscription failure', async () => {
    harness.library.updateSettings({ canPlay: false });

    await playQueue('i.a');

    expect(listFailures()).toEqual([{ type: 'failure', entryId: 'i.a', reason: 'subscription' }]);
    expect(harness.musicKit.instance.state).toBe('stopped');
  });

  it('is an ordinary failure for a subscriber whose browser has no DRM', async () => {
    harness.musicKit.isDrmSupported = false;

    await playQueue('i.a');

    expect(listFailures()).toEqual([{ type: 'failure', entryId: 'i.a', reason: 'failed' }]);
  });
});

describe('a failure', () => {
  it.each([
    ['CONTENT_UNAVAILABLE', 'unavailable'],
    ['SUBSCRIPTION_ERROR', 'subscription'],
    ['MEDIA_KEY', 'failed'],
    ['stall', 'failed'],
  ])('of kind %s is reported once as %s', async (fault, reason) => {
    harness.musicKit.songFaults.set('i.a', fault);

    await harness.clock.advanceUntilSettled(playQueue('i.a', 'i.b'));

    expect(listFailures()).toEqual([{ type: 'failure', entryId: 'i.a', reason }]);
  });

  it('stops the queue at a song that was withdrawn after it was queued', async () => {
    await playQueue('i.a', 'i.b', 'i.c');
    harness.library.withdrawSong('i.b');

    await harness.clock.advance(180_000);

    expect(await player.getState()).toMatchObject({ status: 'paused', entryId: 'i.b' });
    expect(listFailures()).toHaveLength(1);
  });

  it('in the middle of a song keeps the offset for the next attempt', async () => {
    await playQueue('i.a');
    await harness.clock.advance(10_000);

    harness.musicKit.instance.failPlayback('MEDIA_LICENSE');
    await player.play();

    expect(await player.getState()).toEqual({
      status: 'playing',
      entryId: 'i.a',
      offsetMs: 10_000,
    });
  });

  it('by timeout does not let its song replace a later one', async () => {
    await playQueue('i.a', 'i.b');
    harness.library.injectFault({ count: 1, effect: { type: 'delay', delayMs: 20_000 } });
    await player.skipToNext();
    await harness.clock.advance(16_000);
    await player.loadQueue(buildItems('i.c'), 0);
    await harness.clock.advance(5_000);

    await player.play();

    expect(harness.musicKit.startedLibraryIds).toEqual(['i.a', 'i.c']);
  });
});

describe('the lookup of queued songs', () => {
  it('reports no song as unavailable under another Apple Account', async () => {
    harness.appleMusic.createLibrary({ songs: [] });

    expect(await player.loadQueue(buildItems('i.a', 'i.b'), 0)).toEqual([
      { entryId: 'i.a', reason: 'unresolved' },
      { entryId: 'i.b', reason: 'unresolved' },
    ]);
  });

  it('rejects no song when it is rate limited', async () => {
    harness.library.injectFault({ count: 1, effect: { type: 'status', status: 429 } });

    expect(await player.loadQueue(buildItems('i.a', 'i.b'), 0)).toEqual([]);
  });
});
