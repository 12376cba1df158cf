import { CONTRACT_SONGS, describePlayerContract } from '@regnal/core/testing';

import { FakeClock } from './fake-clock';
import { FakeDevice } from './fake-device';
import { FakePlayer } from './fake-player';

const ITEMS = ['i.a', 'i.b', 'i.c'].map((libraryId) => ({ libraryId, entryId: libraryId }));

function createPlayer() {
  const clock = new FakeClock();
  const device = new FakeDevice();
  const songs = CONTRACT_SONGS.map((song) => ({ ...song, isDownloaded: song.libraryId !== 'i.b' }));
  return { clock, device, player: new FakePlayer({ clock, device, findSongs: async () => songs }) };
}

describePlayerContract('FakePlayer', () => {
  const { clock, player } = createPlayer();
  return {
    player,
    advanceTime: (durationMs) => clock.advance(durationMs),
    failSong: (failingId) =>
      (player.getFailureReason = (id) => (id === failingId ? 'failed' : null)),
  };
});

it('passes several songs without an event while events are suspended', async () => {
  const { clock, player } = createPlayer();
  await player.loadQueue(ITEMS, 0);
  await player.play();
  const listener = jest.fn();
  player.subscribe(listener);

  player.areEventsSuspended = true;
  await clock.advance(125_000);

  expect(listener).not.toHaveBeenCalled();
  expect(await player.getState()).toEqual({ status: 'playing', entryId: 'i.c', offsetMs: 5_000 });
});

it('loads only downloaded songs while offline', async () => {
  const { device, player } = createPlayer();
  device.setOnline(false);

  expect(await player.loadQueue(ITEMS, 0)).toEqual([{ entryId: 'i.b', reason: 'unresolved' }]);
});

it('returns to the earlier song on a remote Previous', async () => {
  const { player } = createPlayer();
  await player.loadQueue(ITEMS, 0);
  await player.play();

  player.pressRemoteNext();
  player.pressRemotePrevious();

  expect(player.startedLibraryIds).toEqual(['i.a', 'i.b', 'i.a']);
});

it('rejects a stalled preparation after its timeout', async () => {
  const { clock, player } = createPlayer();
  player.isPreparationStalled = true;

  await expect(clock.advanceUntilSettled(player.loadQueue(ITEMS, 0))).rejects.toMatchObject({
    code: 'playback_failed',
  });
});
