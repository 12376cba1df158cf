import type { MusicPort, PlaylistPort } from '../ports';
import { describePlayerContract, type PlayerHarness } from './player-contract';

export interface MusicHarness extends Omit<PlayerHarness, 'player'> {
  /** Over `CONTRACT_SONGS`, subscribed, and not yet authorized. The listener accepts the prompt. */
  music: MusicPort;
  endSubscription(): void | Promise<void>;
  /** From now on, no request to Apple Music gets a response. */
  disconnectNetwork(): void;
}

export interface MusicContractOptions {
  createHarness(): MusicHarness | Promise<MusicHarness>;
  hasPlaylists: boolean;
}

/** Includes the `PlayerPort` contract. */
export function describeMusicContract(name: string, options: MusicContractOptions): void {
  describe(`${name} meets the MusicPort contract`, () => {
    let harness: MusicHarness;
    let music: MusicPort;

    beforeEach(async () => {
      harness = await options.createHarness();
      music = harness.music;
    });

    afterEach(() => music.dispose({ isSigningOut: false }));

    it('is not authorized before the prompt', async () => {
      expect(await music.getAuthorization()).toBe('notDetermined');
    });

    describe('once the listener accepts the prompt', () => {
      beforeEach(() => music.requestAuthorization());

      it('is authorized', async () => {
        expect(await music.getAuthorization()).toBe('authorized');
      });

      it('reports an active subscription', async () => {
        expect(await music.getSubscription()).toEqual({
          canPlay: true,
          isSyncLibraryEnabled: true,
        });
      });

      it('reports a subscription that has ended', async () => {
        await harness.endSubscription();
        expect(await music.getSubscription()).toMatchObject({ canPlay: false });
      });

      it('resolves a request with its status and parsed body', async () => {
        const path = '/v1/me/library/songs?ids=i.a';
        expect(await music.sendRequest({ method: 'GET', path })).toMatchObject({
          status: 200,
          body: { data: [{ id: 'i.a' }] },
        });
      });

      it('resolves a request that Apple refuses', async () => {
        const path = '/v1/me/library/songs?limit=200';
        expect(await music.sendRequest({ method: 'GET', path })).toMatchObject({ status: 400 });
      });

      it('rejects a request with network_unavailable if no response arrives', async () => {
        harness.disconnectNetwork();
        await expect(
          music.sendRequest({ method: 'GET', path: '/v1/me/library/songs' }),
        ).rejects.toMatchObject({ code: 'network_unavailable' });
      });

      it(`has ${options.hasPlaylists ? 'a' : 'no'} playlist port`, () => {
        expect(music.playlists !== null).toBe(options.hasPlaylists);
      });

      if (options.hasPlaylists) describePlaylistPort(() => music.playlists as PlaylistPort);

      describePlayerContract('its player', () => ({
        player: music.player,
        advanceTime: (durationMs) => harness.advanceTime(durationMs),
        failSong: (libraryId) => harness.failSong(libraryId),
      }));
    });
  });
}

function describePlaylistPort(getPlaylists: () => PlaylistPort): void {
  it('finds a created playlist by its name only', async () => {
    const playlistId = await getPlaylists().createPlaylist('First', 'A description');
    await getPlaylists().createPlaylist('Second', 'A description');
    expect(await getPlaylists().findPlaylistIds('First')).toEqual([playlistId]);
  });

  it('accepts a repeated addition and a repeated removal', async () => {
    const playlists = getPlaylists();
    const playlistId = await playlists.createPlaylist('First', 'A description');
    const results = [
      await playlists.addSongs(playlistId, ['i.a']),
      await playlists.addSongs(playlistId, ['i.a']),
      await playlists.removeSongs(playlistId, ['i.a']),
      await playlists.removeSongs(playlistId, ['i.a']),
    ];
    expect(results).toEqual([true, true, true, true]);
  });

  it('resolves to false for a playlist that does not exist', async () => {
    expect(await getPlaylists().addSongs('p.unknown', ['i.a'])).toBe(false);
    expect(await getPlaylists().removeSongs('p.unknown', ['i.a'])).toBe(false);
  });
}
