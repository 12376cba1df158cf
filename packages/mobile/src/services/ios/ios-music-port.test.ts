import { CONTRACT_SONGS, describeMusicContract } from '@regnal/core/testing';
import { FakeClock } from '@regnal/dev/fakes';
import { createPlaylistPort, MockAppleMusic } from '@regnal/dev/mock-apple-music';

import { createNativeError } from '../testing/fake-event-emitter';
import { FakeMusicModule } from '../testing/fake-music-module';
import { createMemoryKeyValueStorage } from '../testing/node-storage';
import { createIosMusicPort } from './ios-music-port';

function createHarness() {
  const clock = new FakeClock();
  const appleMusic = new MockAppleMusic(clock);
  const library = appleMusic.createLibrary({ songs: [...CONTRACT_SONGS] });
  const musicModule = new FakeMusicModule({
    clock,
    getSongs: (libraryIds) => library.getSongs(libraryIds),
    sendRequest: appleMusic.createTransport(),
    playlists: createPlaylistPort(appleMusic.createControl()),
  });
  const music = createIosMusicPort({
    musicModule,
    clock,
    queueStorage: createMemoryKeyValueStorage(),
    logError: (error) => {
      throw error;
    },
  });
  return {
    music,
    musicModule,
    advanceTime: (durationMs) => clock.advance(durationMs),
    failSong: (libraryId) => void musicModule.queue.failingLibraryIds.add(libraryId),
    endSubscription: () => void (musicModule.canPlay = false),
    disconnectNetwork: () => void (musicModule.isOnline = false),
  };
}

describeMusicContract('The iOS music port', { createHarness, hasPlaylists: true });

describe('the iOS music port', () => {
  const request = { method: 'GET', path: '/v1/me/library/songs?fields[library-songs]=name' };

  it('reports no song as unavailable under another Apple Account', async () => {
    const { music } = createHarness();
    const items = [{ entryId: 'i.foreign', libraryId: 'i.foreign' }];

    const rejectedItems = await music.player.loadQueue(items, 0);

    expect(rejectedItems).toEqual([{ entryId: 'i.foreign', reason: 'unresolved' }]);
  });

  it('percent-encodes the brackets of a query', async () => {
    const { music, musicModule } = createHarness();
    const sendRequest = jest.spyOn(musicModule, 'sendRequest');

    await music.sendRequest(request);

    const expectedPath = '/v1/me/library/songs?fields%5Blibrary-songs%5D=name';
    expect(sendRequest).toHaveBeenCalledWith('GET', expectedPath, null);
  });

  it('resolves an HTML error page with its status and no body', async () => {
    const { music, musicModule } = createHarness();
    jest.spyOn(musicModule, 'sendRequest').mockResolvedValue({ status: 504, body: '<html>' });

    expect(await music.sendRequest(request)).toEqual({ status: 504, body: null });
  });

  it('rejects a request with music_unauthorized after access is revoked', async () => {
    const { music, musicModule } = createHarness();
    const error = createNativeError('ERR_MUSIC_UNAUTHORIZED');
    jest.spyOn(musicModule, 'sendRequest').mockRejectedValue(error);

    await expect(music.sendRequest(request)).rejects.toMatchObject({ code: 'music_unauthorized' });
  });

  it('rejects a failed playlist edit with playlist_update_failed', async () => {
    const { music, musicModule } = createHarness();
    jest.spyOn(musicModule, 'removePlaylistSongs').mockRejectedValue(new Error('Not the owner'));

    await expect(music.playlists.removeSongs('p.1', ['i.a'])).rejects.toMatchObject({
      code: 'playlist_update_failed',
    });
  });

  it('passes on subscription changes until it is disposed', async () => {
    const { music, musicModule } = createHarness();
    const listener = jest.fn();
    const subscription = { canPlay: false, isSyncLibraryEnabled: true };
    music.subscribeToSubscription(listener);

    musicModule.emit('onSubscriptionChange', subscription);
    await music.dispose({ isSigningOut: false });
    musicModule.emit('onSubscriptionChange', subscription);

    expect(listener.mock.calls).toEqual([[subscription]]);
  });

  it('stops the system player when it is disposed', async () => {
    const { music, musicModule } = createHarness();
    await music.player.loadQueue([{ entryId: 'i.a', libraryId: 'i.a' }], 0);
    await music.player.play();

    await music.dispose({ isSigningOut: true });

    expect(musicModule.queue.getSnapshot()).toMatchObject({ isPlaying: false, entryTitles: [] });
  });
});
