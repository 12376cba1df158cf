import { FakeClock } from '../fakes/fake-clock';
import { MockAppleMusic } from './mock-apple-music';

const SONGS_PATH = '/v1/me/library/songs';
const PLAYLISTS_PATH = '/v1/me/library/playlists';

function setUp(options = {}) {
  const clock = new FakeClock();
  const mock = new MockAppleMusic(clock);
  const library = mock.createLibrary(options);
  const send = (path, method = 'GET', body) => mock.createTransport()({ method, path, body });
  return { clock, mock, library, send };
}

describe('the generated library', () => {
  test('is the same for one seed, and differs for another', () => {
    const listSongs = (seed) => setUp({ seed }).library.listSongs();

    expect(listSongs(1)).toEqual(listSongs(1));
    expect(listSongs(1)).not.toEqual(listSongs(2));
  });

  test.each(['libraryId', 'persistentId', 'title'])('repeats no %s', (field) => {
    const songs = setUp({ songCount: 5_000 }).library.listSongs();

    expect(new Set(songs.map((song) => song[field])).size).toBe(5_000);
  });
});

describe('the Web API', () => {
  test('lists 25 songs by default, with the total and the next offset', async () => {
    const { body } = await setUp().send(SONGS_PATH);

    expect(body.data).toHaveLength(25);
    expect(body).toMatchObject({ meta: { total: 50 }, next: `${SONGS_PATH}?offset=25` });
  });

  test('refuses a page size above 100', async () => {
    expect((await setUp().send(`${SONGS_PATH}?limit=200`)).status).toBe(400);
  });

  test('omits the attributes that a song lacks', async () => {
    const { send } = setUp({ songs: [{ title: 'Track 07', durationMs: 1, isPlayable: false }] });

    expect((await send(SONGS_PATH)).body.data[0].attributes).toEqual({
      name: 'Track 07',
      durationInMillis: 1,
      trackNumber: 0,
      discNumber: 0,
    });
  });

  test('serves 1% of the songs with Sync Library off', async () => {
    const { send } = setUp({ songCount: 1_000, settings: { isSyncLibraryEnabled: false } });

    expect((await send(SONGS_PATH)).body.meta.total).toBe(10);
  });

  test('answers 429 once the burst is used, and recovers', async () => {
    const { clock, send } = setUp({ settings: { requestsPerSecond: 1 } });
    const responses = await Promise.all([1, 2, 3, 4].map(() => send(SONGS_PATH)));
    await clock.advance(1_000);
    responses.push(await send(SONGS_PATH));

    expect(responses.map(({ status }) => status)).toEqual([200, 200, 200, 429, 200]);
  });

  test('applies a fault only to its offset, and only count times', async () => {
    const { library, send } = setUp();
    library.injectFault({ offset: 25, count: 1, effect: { type: 'status', status: 404 } });

    const responses = await Promise.all(
      [0, 25, 25].map((offset) => send(`${SONGS_PATH}?offset=${offset}`)),
    );

    expect(responses.map(({ status }) => status)).toEqual([200, 404, 200]);
  });

  test('hides a new playlist for the visibility delay', async () => {
    const { clock, send } = setUp({ settings: { playlistVisibilityDelayMs: 5_000 } });
    await send(PLAYLISTS_PATH, 'POST', { attributes: { name: 'Mix' } });
    expect((await send(PLAYLISTS_PATH)).body.data).toEqual([]);

    await clock.advance(5_000);

    expect((await send(PLAYLISTS_PATH)).body.data).toHaveLength(1);
  });

  test('answers 404 for the tracks of an empty playlist', async () => {
    const { library, send } = setUp();

    const response = await send(`${PLAYLISTS_PATH}/${library.createPlaylist('Mix', '')}/tracks`);

    expect(response).toMatchObject({ status: 404, body: { errors: [{ code: '40403' }] } });
  });

  test('appends a track that a playlist already has', async () => {
    const { library, send } = setUp();
    const [{ libraryId }] = library.listSongs();
    const playlistId = library.createPlaylist('Mix', '');
    library.replacePlaylistEntries(playlistId, [libraryId]);

    await send(`${PLAYLISTS_PATH}/${playlistId}/tracks`, 'POST', {
      data: [{ id: libraryId, type: 'library-songs' }],
    });

    expect(library.listPlaylists()[0].libraryIds).toEqual([libraryId, libraryId]);
  });
});

describe('Music.app', () => {
  test('deleting a track removes its song, rating and playlist entries', () => {
    const { library } = setUp();
    const [{ libraryId, persistentId }] = library.listSongs();
    library.setRating(libraryId, -1);
    library.addPlaylistSongs(library.createPlaylist('Mix', ''), [libraryId]);

    library.deleteTrack(persistentId);

    expect(library.getSongs([libraryId])).toEqual([]);
    expect(library.getRatings()).toEqual({});
    expect(library.listPlaylists()[0].libraryIds).toEqual([]);
  });

  test('a reverted deletion reports success and keeps the track', () => {
    const { library } = setUp({ settings: { musicAppFault: 'reverted' } });
    const [track] = library.listTracks();

    expect(library.deleteTrack(track.persistentId)).toBe(true);
    expect(library.getTrack(track.persistentId)).toEqual(track);
  });

  test.each(['automationDenied', 'unavailable'])(
    'the %s fault rejects with its code',
    async (code) => {
      const { mock } = setUp({ settings: { musicAppFault: code } });

      await expect(mock.createControl().listTracks()).rejects.toMatchObject({ code });
    },
  );
});
