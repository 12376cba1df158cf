import { MemoryStorage } from '@regnal/dev/fakes';
import { LibraryHarness } from '@regnal/dev/mock-apple-music/library-harness';

const SONG = {
  libraryId: 'i.first',
  title: 'Crème',
  artist: 'Chloé',
  album: 'Menu',
  durationMs: 190_000,
};

function getIds(songs) {
  return songs.map((song) => song.libraryId);
}

describe('on the phone', () => {
  test('load restores the last scan with no request', async () => {
    const harness = new LibraryHarness();
    const { lastScan } = (await harness.importLibrary()).service.store.getState();

    const { service } = await harness.launchClient();

    expect(service.store.getState().lastScan).toEqual(lastScan);
    expect(harness.library.getRequestCounts().total).toBe(0);
  });

  test('load rejects an invalid stored record', async () => {
    const harness = new LibraryHarness();
    const { userStorage } = await harness.launchClient();
    await userStorage.records.commit([
      { type: 'put', collection: 'library', key: 'scan', value: '{}' },
    ]);

    await expect(harness.launchClient()).rejects.toMatchObject({ code: 'storage_corrupt' });
  });

  test('getSongs reads the copy, in the order asked for', async () => {
    const harness = new LibraryHarness();
    const { service } = await harness.importLibrary();
    const libraryIds = harness.listLibraryIds().toReversed();

    expect(getIds(await service.getSongs(libraryIds))).toEqual(libraryIds);
    expect(harness.library.getRequestCounts().total).toBe(0);
  });

  test('getSongs asks Apple for a song that the copy lacks', async () => {
    const harness = new LibraryHarness();
    const { service } = await harness.importLibrary();
    const { libraryId } = harness.library.addSong();

    expect(getIds(await service.getSongs([libraryId, 'i.unknown']))).toEqual([libraryId]);
  });

  test('an import keeps unusual text unchanged', async () => {
    const details = { title: '  "Go" \\ <b>👩‍👩‍👧‍👦</b>  ', artist: 'فرقة النهر', album: '' };
    const harness = new LibraryHarness({ songs: [{ ...SONG, ...details }] });
    const { service } = await harness.importLibrary();

    expect(await service.getSongs([SONG.libraryId])).toMatchObject([details]);
  });

  test('listUnplayableSongs lists withdrawn and unavailable songs, but not deleted ones', async () => {
    const harness = new LibraryHarness();
    const [withdrawnId, unavailableId] = harness.listLibraryIds();
    harness.library.withdrawSong(withdrawnId);
    harness.unavailableLibraryIds = [unavailableId, 'i.deleted'];
    const { service } = await harness.importLibrary();

    expect(getIds(await service.listUnplayableSongs()).sort()).toEqual(
      [withdrawnId, unavailableId].sort(),
    );
  });
});

test('getKnownSongs omits the songs that only Apple has', async () => {
  const harness = new LibraryHarness({ songs: [SONG] });
  const { service } = await harness.importLibrary();
  const { libraryId } = harness.library.addSong();

  expect(getIds(await service.getKnownSongs([libraryId, SONG.libraryId]))).toEqual([
    SONG.libraryId,
  ]);
});

describe('findDuplicatedIds', () => {
  test.each([
    ['equal details', {}, true],
    ['another Unicode normalization', { title: SONG.title.normalize('NFD') }, true],
    ['a duration one second longer', { durationMs: 191_000 }, true],
    ['a duration one second shorter', { durationMs: 189_000 }, true],
    ['a duration just over one second longer', { durationMs: 191_001 }, false],
    ['a live album', { album: 'Live' }, false],
    ['another track number', { trackNumber: 2 }, false],
  ])('for another song with %s', async (_name, changes, expected) => {
    const harness = new LibraryHarness({
      songs: [SONG, { ...SONG, libraryId: 'i.second', ...changes }],
    });
    const { service } = await harness.importLibrary();
    const [song] = await service.getSongs([SONG.libraryId]);

    expect((await service.findDuplicatedIds([song])).has(song.libraryId)).toBe(expected);
  });

  test('is null before the first import', async () => {
    const { service } = await new LibraryHarness({ songs: [SONG] }).launchClient();
    const [song] = await service.getSongs([SONG.libraryId]);

    expect(await service.findDuplicatedIds([song])).toBeNull();
  });

  test('is null while a scan is unfinished', async () => {
    const harness = new LibraryHarness({ songs: [SONG] });
    const { service } = await harness.importLibrary();
    const [song] = await service.getSongs([SONG.libraryId]);
    harness.library.injectFault({ operation: 'listSongs', effect: { type: 'disconnect' } });
    await harness.clock.advanceUntilSettled(service.scanLibrary());

    expect(await service.findDuplicatedIds([song])).toBeNull();
  });
});

describe('on the web client', () => {
  async function setUp(options = {}) {
    const harness = new LibraryHarness(options, new MemoryStorage({ hasLibrary: false }));
    return { harness, ...(await harness.launchClient()) };
  }

  test('scans do nothing', async () => {
    const { harness, service } = await setUp();

    await service.scanIfDue();
    await service.scanLibrary();

    expect(harness.library.getRequestCounts().total).toBe(0);
    expect(service.store.getState()).toEqual({ scan: { type: 'idle' }, lastScan: null });
  });

  test('getSongs asks Apple once for the same songs', async () => {
    const { harness, service } = await setUp();
    await service.getSongs(harness.listLibraryIds());

    expect(await service.getSongs(harness.listLibraryIds())).toHaveLength(50);
    expect(harness.library.getRequestCounts().total).toBe(1);
  });

  test('the cache forgets the oldest songs', async () => {
    const { harness, service } = await setUp({ songCount: 2_100 });
    const libraryIds = harness.listLibraryIds();
    await harness.clock.advanceUntilSettled(service.getSongs(libraryIds));
    harness.library.resetRequestCounts();

    await harness.clock.advanceUntilSettled(service.getSongs(libraryIds));

    expect(harness.library.getRequestCounts().total).toBe(1);
  });

  test('getSongs rejects when offline, rather than omit songs', async () => {
    const { harness, service } = await setUp();
    harness.library.injectFault({ effect: { type: 'disconnect' } });

    await expect(service.getSongs(harness.listLibraryIds())).rejects.toMatchObject({
      code: 'network_unavailable',
    });
  });
});
