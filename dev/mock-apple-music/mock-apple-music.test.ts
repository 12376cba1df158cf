import { FakeClock } from '../fakes/fake-clock';
import { MockAppleMusic } from './mock-apple-music';

const SONGS_PATH = '/v1/me/library/songs';

function createMock(options = {}) {
  const clock = new FakeClock();
  const mock = new MockAppleMusic(clock);
  const library = mock.createLibrary(options);
  const sendRequest = (path) => mock.createTransport()({ method: 'GET', path });
  return { clock, mock, library, sendRequest };
}

describe('the generated library', () => {
  test('is the same for one seed, and differs for another', () => {
    const listSongs = (seed) => createMock({ seed }).library.listSongs();

    expect(listSongs(1)).toEqual(listSongs(1));
    expect(listSongs(1)).not.toEqual(listSongs(2));
  });

  test.each(['libraryId', 'persistentId', 'title'])('repeats no %s', (field) => {
    const songs = createMock({ songCount: 5_000 }).library.listSongs();

    expect(new Set(songs.map((song) => song[field])).size).toBe(5_000);
  });
});

describe('the Web API', () => {
  test('lists 25 songs by default, with the total and the next offset', async () => {
    const { body } = await createMock().sendRequest(SONGS_PATH);

    expect(body.data).toHaveLength(25);
    expect(body).toMatchObject({ meta: { total: 50 }, next: `${SONGS_PATH}?offset=25` });
  });

  test('refuses a page size above 100', async () => {
    expect((await createMock().sendRequest(`${SONGS_PATH}?limit=200`)).status).toBe(400);
  });

  test('omits the attributes that a song lacks', async () => {
    const { sendRequest } = createMock({
      songs: [{ title: 'Track 07', durationMs: 1, isPlayable: false }],
    });

    expect((await sendRequest(SONGS_PATH)).body.data[0].attributes).toEqual({
      name: 'Track 07',
      durationInMillis: 1,
      trackNumber: 0,
      discNumber: 0,
    });
  });

  test('serves 1% of the songs with Sync Library off', async () => {
    const { sendRequest } = createMock({
      songCount: 1_000,
      settings: { isSyncLibraryEnabled: false },
    });

    expect((await sendRequest(SONGS_PATH)).body.meta.total).toBe(10);
  });

  test('answers 429 once the burst is used, and recovers', async () => {
    const { clock, sendRequest } = createMock({ settings: { requestsPerSecond: 1 } });
    const responses = await Promise.all([1, 2, 3, 4].map(() => sendRequest(SONGS_PATH)));
    await clock.advance(1_000);
    responses.push(await sendRequest(SONGS_PATH));

    expect(responses.map(({ status }) => status)).toEqual([200, 200, 200, 429, 200]);
  });

  test('applies a fault only to its offset, and only count times', async () => {
    const { library, sendRequest } = createMock();
    library.injectFault({ offset: 25, count: 1, effect: { type: 'status', status: 404 } });

    const responses = await Promise.all(
      [0, 25, 25].map((offset) => sendRequest(`${SONGS_PATH}?offset=${offset}`)),
    );

    expect(responses.map(({ status }) => status)).toEqual([200, 404, 200]);
  });
});

describe('MusicKit', () => {
  test('hides a new playlist for the visibility delay', async () => {
    const { clock, library } = createMock({ settings: { playlistVisibilityDelayMs: 5_000 } });
    const playlistId = library.createPlaylist('Mix', '');
    expect(library.findPlaylistIds('Mix')).toEqual([]);

    await clock.advance(5_000);

    expect(library.findPlaylistIds('Mix')).toEqual([playlistId]);
  });

  test('skips a song that a playlist already has', () => {
    const { library } = createMock();
    const [{ libraryId }] = library.listSongs();
    const playlistId = library.createPlaylist('Mix', '');
    library.addPlaylistSongs(playlistId, [libraryId]);

    library.addPlaylistSongs(playlistId, [libraryId]);

    expect(library.listPlaylists()[0].libraryIds).toEqual([libraryId]);
  });
});

describe('Music.app', () => {
  test('deleting a track removes its song, rating and playlist entries', () => {
    const { library } = createMock();
    const [{ libraryId, persistentId }] = library.listSongs();
    library.setRating(libraryId, -1);
    library.addPlaylistSongs(library.createPlaylist('Mix', ''), [libraryId]);

    library.deleteTrack(persistentId);

    expect(library.getSongs([libraryId])).toEqual([]);
    expect(library.getRatings()).toEqual({});
    expect(library.listPlaylists()[0].libraryIds).toEqual([]);
  });

  test('a reverted deletion reports success and keeps the track', () => {
    const { library } = createMock({ settings: { musicAppFault: 'reverted' } });
    const [track] = library.listTracks();

    expect(library.deleteTrack(track.persistentId)).toBe(true);
    expect(library.getTrack(track.persistentId)).toEqual(track);
  });

  test.each(['automationDenied', 'unavailable'])(
    'the %s fault rejects with its code',
    async (code) => {
      const { mock } = createMock({ settings: { musicAppFault: code } });

      await expect(mock.createControl().listTracks()).rejects.toMatchObject({ code });
    },
  );
});
