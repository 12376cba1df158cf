import { FakeClock, flushMicrotasks, MemoryStorage } from '@regnal/dev/fakes';
import { createPlaylistPort, MockAppleMusic } from '@regnal/dev/mock-apple-music';
import { createStore } from 'zustand/vanilla';

import { AppError } from '../errors';
import { PlaylistReconciler } from './playlist-reconciler';
import { PLAYLIST_NAMES } from './types';

const MINUTE_MS = 60_000;
const SERVER_ERROR = { type: 'status', status: 500 };

/** Follows `store`, and reports only the songs that changed, as the repository does. */
function createSentenceSource(store) {
  const listRecords = ({ sentences, pardons }) => [...sentences, ...pardons.values()];
  return {
    store,
    listSongRows: (libraryId) =>
      store.getState().sentences.filter((row) => row.libraryId === libraryId),
    subscribeToSongs: (listener) =>
      store.subscribe((state, previous) => {
        const records = new Set(listRecords(state));
        const previousRecords = new Set(listRecords(previous));
        const changedRecords = [...records, ...previousRecords].filter(
          (record) => records.has(record) !== previousRecords.has(record),
        );
        listener({ libraryIds: new Set(changedRecords.map((record) => record.libraryId)) });
      }),
  };
}

/** A register, a mock library and a device. `launch` starts a reconciler on them. */
function setUp(libraryOptions = {}) {
  const clock = new FakeClock();
  const mock = new MockAppleMusic(clock);
  const library = mock.createLibrary(libraryOptions);
  const storage = new MemoryStorage();
  const playlists = createPlaylistPort(mock.createControl());
  const logError = jest.fn();
  const sentenceStore = createStore(() => ({
    isLoaded: true,
    sentences: [],
    banishedLibraryIds: new Set(),
    pardons: new Map(),
  }));
  const getSentences = () => sentenceStore.getState().sentences;

  function setSentences(sentences) {
    const banishedRows = sentences.filter((row) => row.state !== 'spared');
    sentenceStore.setState({
      sentences,
      banishedLibraryIds: new Set(banishedRows.map((row) => row.libraryId)),
    });
  }
  function createSentences(...libraryIds) {
    const rows = libraryIds.map((libraryId) => ({
      id: `${libraryId}-${getSentences().length}`,
      libraryId,
      state: 'awaiting',
      isPlaylistUpdated: false,
    }));
    setSentences([...rows, ...getSentences()]);
    return flushMicrotasks();
  }
  function setSentenceState(libraryId, state) {
    setSentences(
      getSentences().map((row) =>
        row.libraryId === libraryId ? { ...row, state, isPlaylistUpdated: false } : row,
      ),
    );
    return flushMicrotasks();
  }
  function setPardons(...libraryIds) {
    const pardonedAt = '2027-01-01T00:00:00Z';
    sentenceStore.setState({
      pardons: new Map(libraryIds.map((libraryId) => [libraryId, { libraryId, pardonedAt }])),
    });
    return flushMicrotasks();
  }
  async function recordObservations(items) {
    const states = new Map(
      items.map((item) => [item.sentenceId, item.observation.playlistUpdatedForState]),
    );
    setSentences(
      getSentences().map((row) =>
        states.get(row.id) === row.state ? { ...row, isPlaylistUpdated: true } : row,
      ),
    );
  }
  async function launch(overrides = {}) {
    const { records } = await storage.openUserStorage('user');
    const sentences = createSentenceSource(sentenceStore);
    const options = { playlists, records, clock, sentences, recordObservations, logError };
    const reconciler = new PlaylistReconciler({ isOnline: () => true, ...options, ...overrides });
    await reconciler.start();
    await flushMicrotasks();
    return reconciler;
  }
  /** Returns the entries of each playlist that has the name of `kind`. */
  function listEntries(kind) {
    const matches = library.listPlaylists().filter(({ name }) => name === PLAYLIST_NAMES[kind]);
    return matches.map((playlist) => playlist.libraryIds);
  }
  const ids = library.listSongs().map((song) => song.libraryId);
  return {
    ...{ clock, library, storage, playlists, logError, sentenceStore, ids },
    ...{ launch, getSentences, createSentences, setSentenceState, setPardons, listEntries },
  };
}

function getStatuses(reconciler) {
  return Object.fromEntries(reconciler.store.getState().writeStatuses);
}

describe('following the register', () => {
  test('an empty register makes no call', async () => {
    const { library, launch } = setUp();

    await launch();

    expect(library.getRequestCounts().total).toBe(0);
  });

  test('a banished song is added, and its row is reported as updated', async () => {
    const { ids, launch, createSentences, getSentences, listEntries } = setUp();
    const reconciler = await launch();

    await createSentences(ids[0]);

    expect(listEntries('banished')).toEqual([[ids[0]]]);
    expect(getSentences()[0].isPlaylistUpdated).toBe(true);
    expect(getStatuses(reconciler)).toEqual({});
  });

  test('a spared song is removed with one call', async () => {
    const { library, ids, launch, createSentences, setSentenceState, listEntries } = setUp();
    await launch();
    await createSentences(ids[0], ids[1]);

    await setSentenceState(ids[0], 'spared');

    expect(listEntries('banished')).toEqual([[ids[1]]]);
    expect(library.getRequestCounts().replacePlaylistEntries).toBe(1);
  });

  test('a spared song that is banished again is added again', async () => {
    const { ids, launch, createSentences, setSentenceState, listEntries } = setUp();
    await launch();
    await createSentences(ids[0]);
    await setSentenceState(ids[0], 'spared');

    await createSentences(ids[0]);

    expect(listEntries('banished')).toEqual([[ids[0]]]);
  });

  test('the pardoned playlist follows the pardons both ways', async () => {
    const { ids, launch, setPardons, listEntries } = setUp();
    await launch();
    await setPardons(ids[0], ids[1]);

    await setPardons(ids[1], ids[2]);

    expect(listEntries('pardoned')).toEqual([[ids[1], ids[2]]]);
  });

  test('a struck song is dropped with no call', async () => {
    const { library, ids, launch, createSentences, setSentenceState } = setUp();
    const reconciler = await launch();
    await createSentences(ids[0]);
    library.resetRequestCounts();

    await setSentenceState(ids[0], 'struck');

    expect(library.getRequestCounts().total).toBe(0);
    expect(getStatuses(reconciler)).toEqual({});
  });

  test('a pardon that is deleted just as its write begins leaves no entry', async () => {
    const { ids, storage, launch, setPardons, listEntries } = setUp();
    await launch();
    storage.onBeforeWrite = () => {
      storage.onBeforeWrite = null;
      void setPardons();
    };

    await setPardons(ids[0]);

    expect(listEntries('pardoned')).toEqual([[]]);
  });

  test('250 songs take three calls', async () => {
    const { library, ids, launch, createSentences, listEntries } = setUp({ songCount: 250 });
    await launch();

    await createSentences(...ids);

    expect(listEntries('banished')).toEqual([ids]);
    expect(library.getRequestCounts().addPlaylistSongs).toBe(3);
  });

  test('a relaunch with nothing to do makes no call', async () => {
    const { library, ids, launch, createSentences, setPardons } = setUp();
    const reconciler = await launch();
    await createSentences(ids[0]);
    await setPardons(ids[1]);
    await reconciler.stop();
    library.resetRequestCounts();

    await launch();

    expect(library.getRequestCounts().total).toBe(0);
  });

  test('nothing is removed before the register is loaded', async () => {
    const { sentenceStore, ids, launch, createSentences, listEntries } = setUp();
    const reconciler = await launch();
    await createSentences(ids[0]);
    await reconciler.stop();
    sentenceStore.setState({ isLoaded: false, sentences: [] });

    await (await launch()).reconcile();

    expect(listEntries('banished')).toEqual([[ids[0]]]);
  });

  test('an entry that another phone added is removed when its song is spared', async () => {
    const { library, ids, launch, createSentences, setSentenceState, listEntries } = setUp();
    library.addPlaylistSongs(library.createPlaylist(PLAYLIST_NAMES.banished, ''), [ids[0]]);
    await createSentences(ids[0]);
    await setSentenceState(ids[0], 'spared');

    await launch();

    expect(listEntries('banished')).toEqual([[]]);
  });
});

describe('creating a playlist', () => {
  test('an existing playlist is reused', async () => {
    const { library, ids, launch, createSentences, listEntries } = setUp();
    library.createPlaylist(PLAYLIST_NAMES.banished, '');
    await launch();

    await createSentences(ids[0]);

    expect(listEntries('banished')).toEqual([[ids[0]]]);
  });

  test('a lost response and delayed visibility do not create a second one', async () => {
    const { clock, library, ids, launch, createSentences, listEntries } = setUp({
      settings: { playlistVisibilityDelayMs: MINUTE_MS },
    });
    library.injectFault({
      operation: 'createPlaylist',
      count: 1,
      effect: { type: 'lostResponse' },
    });
    await launch();

    await createSentences(ids[0]);
    await clock.advance(10 * MINUTE_MS);

    expect(listEntries('banished')).toEqual([[ids[0]]]);
  });

  test.each([1, 2, 3, 4, 5, 6])(
    'a crash at write %i does not create a second one',
    async (writeNumber) => {
      const { clock, storage, ids, launch, createSentences, listEntries } = setUp({
        settings: { playlistVisibilityDelayMs: MINUTE_MS },
      });
      let writeCount = 0;
      storage.onBeforeWrite = () => {
        writeCount += 1;
        if (writeCount === writeNumber) storage.crash();
      };
      await launch();
      await createSentences(ids[0]);
      // Three retries take at most 1 + 2 + 4 s, whatever their jitter.
      await clock.advance(7_000);
      expect(writeCount).toBe(writeNumber);

      await launch();
      await clock.advance(10 * MINUTE_MS);

      expect(listEntries('banished')).toEqual([[ids[0]]]);
    },
  );

  test('a creation that failed is repeated once the playlist cannot still appear', async () => {
    const { clock, library, ids, launch, createSentences, listEntries } = setUp();
    library.injectFault({ operation: 'createPlaylist', count: 1, effect: SERVER_ERROR });
    await launch();

    await createSentences(ids[0]);
    await clock.advance(10 * MINUTE_MS);

    expect(listEntries('banished')).toEqual([[ids[0]]]);
  });

  test('a deleted playlist is created again with all of its songs', async () => {
    const { clock, library, ids, launch, createSentences, listEntries } = setUp();
    await launch();
    await createSentences(ids[0]);
    library.deletePlaylist(library.listPlaylists()[0].id);

    await createSentences(ids[1]);
    await clock.advance(1_000);

    expect(listEntries('banished')).toEqual([[ids[0], ids[1]]]);
  });
});

describe('failures', () => {
  test('a failed addition is pending until a retry succeeds', async () => {
    const { clock, library, ids, launch, createSentences, getSentences } = setUp();
    library.injectFault({ operation: 'addPlaylistSongs', count: 1, effect: SERVER_ERROR });
    const reconciler = await launch();
    await createSentences(ids[0]);
    expect(getStatuses(reconciler)).toEqual({ [ids[0]]: 'pending' });
    expect(getSentences()[0].isPlaylistUpdated).toBe(false);

    await clock.advance(1_000);

    expect(getStatuses(reconciler)).toEqual({});
  });

  test('an addition whose response was lost is undone when the pardon is deleted', async () => {
    const { library, ids, launch, setPardons, listEntries } = setUp();
    library.injectFault({
      operation: 'addPlaylistSongs',
      count: 1,
      effect: { type: 'lostResponse' },
    });
    await launch();
    await setPardons(ids[0]);

    await setPardons();

    expect(listEntries('pardoned')).toEqual([[]]);
  });

  test('a pardon that returns after a failed addition is still added', async () => {
    const { clock, library, ids, launch, setPardons, listEntries } = setUp();
    library.injectFault({ operation: 'addPlaylistSongs', count: 1, effect: SERVER_ERROR });
    await launch();
    await setPardons(ids[0]);
    await setPardons();

    await setPardons(ids[0]);
    await clock.advance(MINUTE_MS);

    expect(listEntries('pardoned')).toEqual([[ids[0]]]);
  });

  test('one song that Apple refuses does not block the others', async () => {
    const { clock, playlists, ids, launch, createSentences } = setUp();
    const addSongs = (playlistId, libraryIds) =>
      libraryIds.includes(ids[0])
        ? Promise.reject(new AppError('playlist_update_failed', 'Refused.'))
        : playlists.addSongs(playlistId, libraryIds);
    const reconciler = await launch({ playlists: { ...playlists, addSongs } });

    await createSentences(...ids);
    await clock.advance(MINUTE_MS);

    expect(getStatuses(reconciler)).toEqual({ [ids[0]]: 'pending' });
  });

  async function setUpFailingRemoval() {
    const context = setUp();
    const reconciler = await context.launch();
    await context.createSentences(context.ids[0]);
    context.library.injectFault({ operation: 'replacePlaylistEntries', effect: SERVER_ERROR });
    await context.setSentenceState(context.ids[0], 'spared');
    await context.clock.advance(MINUTE_MS);
    return { ...context, reconciler };
  }

  test('a removal that keeps failing asks for manual removal', async () => {
    const { ids, reconciler } = await setUpFailingRemoval();

    expect(getStatuses(reconciler)).toEqual({ [ids[0]]: 'manualRemoval' });
  });

  test('a removal that keeps failing does not delay a new addition', async () => {
    const { ids, createSentences, listEntries } = await setUpFailingRemoval();

    await createSentences(ids[1]);

    expect(listEntries('banished')).toEqual([[ids[0], ids[1]]]);
  });

  test('reconcile retries without waiting for the backoff', async () => {
    const { library, reconciler } = await setUpFailingRemoval();
    library.clearFaults();

    await reconciler.reconcile();

    expect(getStatuses(reconciler)).toEqual({});
  });

  test('stop cancels the retry', async () => {
    const { clock, reconciler } = await setUpFailingRemoval();

    await reconciler.stop();

    expect(clock.pendingTimerCount).toBe(0);
  });

  test('offline, a write stays pending and makes no call', async () => {
    const { clock, library, ids, launch, createSentences } = setUp();
    const reconciler = await launch({ isOnline: () => false });

    await createSentences(ids[0]);
    await clock.advance(MINUTE_MS);

    expect(getStatuses(reconciler)).toEqual({ [ids[0]]: 'pending' });
    expect(library.getRequestCounts().total).toBe(0);
  });

  test('reconcile logs an unexpected error and resolves', async () => {
    const { logError, ids, launch, createSentences } = setUp();
    const error = new Error('Unexpected.');
    const reconciler = await launch({ recordObservations: () => Promise.reject(error) });
    await createSentences(ids[0]);

    await reconciler.reconcile();

    expect(logError).toHaveBeenCalledWith(error);
  });

  test('start rejects an invalid stored record', async () => {
    const { storage, launch } = setUp();
    const { records } = await storage.openUserStorage('user');
    await records.commit([{ type: 'put', collection: 'playlists', key: 'banished', value: '[]' }]);

    await expect(launch()).rejects.toMatchObject({ code: 'storage_corrupt' });
  });
});

test('with no playlist port, rows are pending until the phone reports them', async () => {
  const { ids, launch, createSentences, setSentenceState } = setUp();
  const webReconciler = await launch({ playlists: null });
  await createSentences(ids[0], ids[1]);
  await setSentenceState(ids[1], 'struck');
  expect(getStatuses(webReconciler)).toEqual({ [ids[0]]: 'pending' });

  await launch();

  expect(getStatuses(webReconciler)).toEqual({});
});
