import { LibraryHarness } from '@regnal/dev/mock-apple-music/library-harness';

import { SentenceChecker } from './sentence-checker';

const DAY_MS = 24 * 3_600_000;

/** Sentences the first `rowCount` songs, with `changes` applied to each row. */
async function setUp({ songCount = 50, rowCount = 3, getChanges = () => ({}) } = {}) {
  const harness = new LibraryHarness({ songCount });
  const { clock, library } = harness;
  const { service, appleMusic, userStorage } = await harness.importLibrary();
  const now = new Date(clock.now()).toISOString();
  const songs = await service.getSongs(harness.listLibraryIds().slice(0, rowCount));
  const rows = songs.map((song, index) => ({
    ...song,
    id: `sentence-${index}`,
    state: 'awaiting',
    stateChangedAt: now,
    claimedAt: null,
    hasDuplicate: false,
    isPending: false,
    isRevocationPending: false,
    ...getChanges(now),
  }));
  const observations = [];

  /** Uses a new checker each time, so that only stored state carries over. */
  function checkSentences() {
    const checker = new SentenceChecker({
      appleMusic,
      music: harness.music,
      library: service,
      records: userStorage.records,
      clock,
      listReignLibraryIds: async () =>
        harness.appliedScans.at(-1).filter((id) => !rows.some((row) => row.libraryId === id)),
      getSentences: () => rows.map((row) => ({ ...row })),
      findRow: (sentenceId) => rows.find((row) => row.id === sentenceId),
      recordObservations: async (items) => {
        for (const { sentenceId, observation } of items) {
          const { observedAt, ...facts } = observation;
          observations.push({ sentenceId, ...facts });
        }
      },
    });
    return clock.advanceUntilSettled(checker.checkSentences());
  }
  const scanLibrary = () => clock.advanceUntilSettled(service.scanLibrary());
  return { harness, clock, library, service, rows, observations, checkSentences, scanLibrary };
}

describe('awaiting rows', () => {
  test('a song deleted by hand is reported absent, with no scan', async () => {
    const { library, rows, observations, checkSentences } = await setUp();
    library.deleteSong(rows[1].libraryId);

    await checkSentences();

    expect(observations).toEqual([{ sentenceId: 'sentence-1', presence: 'absent' }]);
    expect(library.getRequestCounts().listSongs).toBeUndefined();
  });

  test('all are reported absent even if they were most of the library', async () => {
    const { library, rows, observations, checkSentences } = await setUp({ songCount: 5 });
    for (const row of rows) library.deleteSong(row.libraryId);

    await checkSentences();

    expect(observations).toHaveLength(3);
  });

  test('a foreground with 100 rows and an unchanged library costs two requests', async () => {
    const { clock, library, service, observations, checkSentences } = await setUp({
      songCount: 500,
      rowCount: 100,
    });
    await clock.advance(DAY_MS);

    await service.scanIfDue();
    await checkSentences();

    expect(library.getRequestCounts().total).toBe(2);
    expect(observations).toEqual([]);
  });

  test('a withdrawn song is not reported', async () => {
    const { library, rows, observations, checkSentences } = await setUp();
    library.withdrawSong(rows[0].libraryId);

    await checkSentences();

    expect(observations).toEqual([]);
  });

  test('none is reported when a scan fails midway', async () => {
    const { library, observations, checkSentences, scanLibrary } = await setUp({ songCount: 250 });
    library.injectFault({ offset: 100, effect: { type: 'status', status: 500 } });

    await scanLibrary();
    await checkSentences();

    expect(observations).toEqual([]);
  });

  test('none is reported when Apple returns nothing', async () => {
    const { library, observations, checkSentences, scanLibrary } = await setUp();
    library.injectFault({ effect: { type: 'emptyResponse' } });

    await scanLibrary();
    await checkSentences();

    expect(observations).toEqual([]);
  });

  test('none is reported under another Apple Account', async () => {
    const { harness, observations, checkSentences } = await setUp({ songCount: 50 });
    harness.mock.createLibrary({ songCount: 60, seed: 2 });

    await checkSentences();

    expect(observations).toEqual([]);
  });

  test('none is reported with Sync Library off', async () => {
    const { library, observations, checkSentences } = await setUp();
    library.updateSettings({ isSyncLibraryEnabled: false });

    await expect(checkSentences()).rejects.toMatchObject({ code: 'library_incomplete' });
    expect(observations).toEqual([]);
  });

  test.each([25, 50])(
    'after the loss of %i of 50 songs, they wait for the listener to accept it',
    async (lostCount) => {
      const { harness, clock, library, service, observations, checkSentences, scanLibrary } =
        await setUp();
      for (const libraryId of harness.listLibraryIds().slice(0, lostCount))
        library.deleteSong(libraryId);
      await scanLibrary();
      await checkSentences();
      expect(observations).toEqual([]);

      await clock.advanceUntilSettled(service.resolveScanConfirmation(true));
      await checkSentences();

      expect(observations).toHaveLength(3);
    },
  );

  test('a row that is spared during the lookup is not reported', async () => {
    const { clock, library, rows, observations, checkSentences } = await setUp();
    library.deleteSong(rows[0].libraryId);
    library.updateSettings({ latencyMs: 1_000 });
    clock.startTimer(500, () => (rows[0].state = 'spared'));

    await checkSentences();

    expect(observations).toEqual([]);
  });
});

describe('struck rows', () => {
  const STRUCK_ROW = { rowCount: 1, getChanges: () => ({ state: 'struck' }) };

  test('are not looked up within a day', async () => {
    const { clock, library, checkSentences } = await setUp(STRUCK_ROW);
    await clock.advance(DAY_MS - 1);

    await checkSentences();

    expect(library.getRequestCounts().total).toBe(0);
  });

  test('a song that is still in the library a day later is reported present', async () => {
    const { clock, observations, checkSentences } = await setUp(STRUCK_ROW);
    await clock.advance(DAY_MS);

    await checkSentences();

    expect(observations).toEqual([{ sentenceId: 'sentence-0', presence: 'present' }]);
  });

  test('a song that is gone is looked up only once', async () => {
    const { clock, library, rows, observations, checkSentences } = await setUp(STRUCK_ROW);
    library.deleteSong(rows[0].libraryId);
    await clock.advance(DAY_MS);
    await checkSentences();
    library.resetRequestCounts();

    await checkSentences();

    expect(library.getRequestCounts().lookupSongs).toBeUndefined();
    expect(observations).toEqual([]);
  });

  test('a lookup that Apple answers with nothing is repeated later', async () => {
    const { clock, library, observations, checkSentences } = await setUp(STRUCK_ROW);
    await clock.advance(DAY_MS);
    library.injectFault({ effect: { type: 'emptyResponse' } });
    await checkSentences();
    library.clearFaults();

    await checkSentences();

    expect(observations).toEqual([{ sentenceId: 'sentence-0', presence: 'present' }]);
  });
});

describe('claimed rows', () => {
  test.each([
    [DAY_MS - 1, []],
    [DAY_MS, [{ sentenceId: 'sentence-0', presence: 'present' }]],
  ])('a claim that is %i ms old gives the observations %j', async (ageMs, expected) => {
    const { clock, observations, checkSentences } = await setUp({
      rowCount: 1,
      getChanges: (now) => ({ claimedAt: now }),
    });
    await clock.advance(ageMs);

    await checkSentences();

    expect(observations).toEqual(expected);
  });
});

describe('duplicates', () => {
  test('an unchecked row gets its answer', async () => {
    const { observations, checkSentences } = await setUp({
      rowCount: 1,
      getChanges: () => ({ hasDuplicate: null }),
    });

    await checkSentences();

    expect(observations).toEqual([{ sentenceId: 'sentence-0', hasDuplicate: false }]);
  });

  test('an unchecked row gets no answer while the library has an unscanned song', async () => {
    const { library, rows, observations, checkSentences } = await setUp({
      rowCount: 1,
      getChanges: () => ({ hasDuplicate: null }),
    });
    library.addSong({ ...rows[0], libraryId: 'i.copy' });

    await checkSentences();

    expect(observations).toEqual([]);
  });

  test('a scan that finds a new copy of a song changes that row alone', async () => {
    const { clock, library, rows, observations, checkSentences, scanLibrary } = await setUp();
    await checkSentences();
    library.addSong({ ...rows[1], libraryId: 'i.copy' });
    await clock.advance(1_000);

    await scanLibrary();
    await checkSentences();

    expect(observations).toEqual([{ sentenceId: 'sentence-1', hasDuplicate: true }]);
  });
});
