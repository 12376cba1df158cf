import { CONTRACT_SONGS, describeMusicContract } from '@regnal/core/testing';

import { MockAppleMusic } from '../mock-apple-music';
import { FakeClock } from './fake-clock';
import { FakeDevice } from './fake-device';
import { FakeMusic } from './fake-music';

function createMusic() {
  const clock = new FakeClock();
  const device = new FakeDevice();
  const mock = new MockAppleMusic(clock);
  const library = mock.createLibrary({ songs: [...CONTRACT_SONGS] });
  const music = new FakeMusic({
    clock,
    device,
    control: mock.createControl(),
    transport: mock.createTransport(),
  });
  return { clock, device, library, music };
}

describeMusicContract('FakeMusic', {
  hasPlaylists: true,
  createHarness() {
    const { clock, device, library, music } = createMusic();
    return {
      music,
      advanceTime: (durationMs) => clock.advance(durationMs),
      failSong(failingId) {
        music.player.getFailureReason = (id) => (id === failingId ? 'failed' : null);
      },
      endSubscription: () => library.updateSettings({ canPlay: false }),
      disconnectNetwork: () => device.setOnline(false),
    };
  },
});

it('announces a subscription that ends while it polls', async () => {
  const { clock, library, music } = createMusic();
  const listener = jest.fn();
  music.subscribeToSubscription(listener);
  await music.getSubscription();
  music.pollSettings(1_000, jest.fn());

  library.updateSettings({ canPlay: false });
  await clock.advance(3_000);

  expect(listener.mock.calls).toEqual([[{ canPlay: false, isSyncLibraryEnabled: true }]]);
});

it("fails every play while the library's playerFault is failed", async () => {
  const { library, music } = createMusic();
  const listener = jest.fn();
  music.player.subscribe(listener);
  library.updateSettings({ playerFault: 'failed' });

  await music.player.loadQueue([{ entryId: 'i.a', libraryId: 'i.a' }], 0);
  await music.player.play();

  expect(listener).toHaveBeenCalledWith({ type: 'failure', entryId: 'i.a', reason: 'failed' });
});
