import { flushMicrotasks } from '@regnal/dev/fakes';
import { LibraryHarness } from '@regnal/dev/mock-apple-music/library-harness';
import { createTestPhone, TestPhone } from '@regnal/dev/test-client';
import fc from 'fast-check';

const MINUTE_MS = 60_000;
const WEEK_MS = 7 * 24 * 60 * MINUTE_MS;

async function setUp(options = {}) {
  const harness = new LibraryHarness(options);
  return { harness, library: harness.library, ...(await harness.launchClient()) };
}

async function setUpImported(options = {}) {
  const harness = new LibraryHarness(options);
  return { harness, library: harness.library, ...(await harness.importLibrary()) };
}

function runScan(harness, service) {
  return harness.clock.advanceUntilSettled(service.scanLibrary());
}

function deleteSongs(harness, count) {
  for (const libraryId of harness.listLibraryIds().slice(0, count))
    harness.library.deleteSong(libraryId);
}

function expectLibraryApplied(harness) {
  expect(harness.appliedScans.at(-1)?.toSorted()).toEqual(harness.listLibraryIds().toSorted());
}

describe('import', () => {
  test('finds all 250 songs when the second page is slow', async () => {
    const { harness, library, service } = await setUp({ songCount: 250 });
    library.injectFault({ offset: 100, effect: { type: 'delay', delayMs: 9_000 } });

    await runScan(harness, service);

    expectLibraryApplied(harness);
    expect(service.store.getState()).toMatchObject({
      scan: { type: 'idle' },
      lastScan: { songCount: 250, addedCount: 250, removedCount: 0 },
    });
  });

  test('finds exactly 100,000 songs despite a 429 and a 404 on a middle page', async () => {
    const { harness, library, service } = await setUp({ songCount: 100_000 });
    library.injectFault({ offset: 20_000, count: 1, effect: { type: 'status', status: 429 } });
    library.injectFault({ offset: 50_000, count: 1, effect: { type: 'status', status: 404 } });

    await runScan(harness, service);

    expect(new Set(harness.appliedScans[0]).size).toBe(100_000);
    expect(library.getRequestCounts().listSongs).toBe(1_002);
  }, 120_000);

  test('reports its progress', async () => {
    const { harness, service } = await setUp({ songCount: 250 });
    const progress = new Set();
    service.store.subscribe(({ scan }) => {
      if (scan.type === 'scanning') progress.add(`${scan.readCount}/${scan.totalCount}`);
    });

    await runScan(harness, service);

    expect([...progress]).toEqual(['0/null', '0/250', '100/250', '200/250', '250/250']);
  });

  test('leaves out a withdrawn song', async () => {
    const { harness, library, service } = await setUp({ songCount: 2 });
    const [withdrawnId, playableId] = harness.listLibraryIds();
    library.withdrawSong(withdrawnId);

    await runScan(harness, service);

    expect(harness.appliedScans).toEqual([[playableId]]);
  });

  test('of an empty library completes with no songs', async () => {
    const { service } = await setUpImported({ songCount: 0 });

    expect(service.store.getState()).toMatchObject({
      scan: { type: 'idle' },
      lastScan: { songCount: 0 },
    });
  });

  test('refuses a library above the limit after one request', async () => {
    const { harness, service, appleMusic, library } = await setUp();
    jest
      .spyOn(appleMusic, 'getChangeMarker')
      .mockResolvedValue({ totalCount: 250_001, newestLibraryId: 'i.a' });

    await runScan(harness, service);

    expect(service.store.getState().scan).toEqual({
      type: 'failed',
      errorCode: 'library_too_large',
    });
    expect(library.getRequestCounts().listSongs).toBeUndefined();
  });

  test('runs once when it is requested twice', async () => {
    const { harness, service } = await setUp({ songCount: 250 });

    await harness.clock.advanceUntilSettled(
      Promise.all([service.scanLibrary(), service.scanLibrary(), service.scanIfDue()]),
    );

    expect(harness.appliedScans).toHaveLength(1);
  });
});

describe('an interrupted import', () => {
  async function setUpInterrupted() {
    const { harness, library, service } = await setUp({ songCount: 1_000 });
    library.injectFault({ offset: 600, effect: { type: 'disconnect' } });
    await runScan(harness, service);
    library.clearFaults();
    library.resetRequestCounts();
    return { harness, library, ...(await harness.launchClient()) };
  }

  test('resumes at the page that failed', async () => {
    const { harness, library, service } = await setUpInterrupted();

    await harness.clock.advanceUntilSettled(service.scanIfDue());

    expectLibraryApplied(harness);
    expect(library.getRequestCounts().listSongs).toBe(4);
  });

  test('keeps its progress if songs were only added meanwhile', async () => {
    const { harness, library, service } = await setUpInterrupted();
    library.addSong({ title: '0 sorts first' });
    library.addSong({ title: 'zz sorts last' });

    await harness.clock.advanceUntilSettled(service.scanIfDue());

    expectLibraryApplied(harness);
    expect(library.getRequestCounts().listSongs).toBe(5);
  });

  test('drops a song that it had read if that song was deleted meanwhile', async () => {
    const { harness, library, service } = await setUpInterrupted();
    deleteSongs(harness, 1);
    library.addSong();
    library.addSong();

    await harness.clock.advanceUntilSettled(service.scanIfDue());

    expectLibraryApplied(harness);
  });

  test.each([1, 2, 3, 4, 5, 6, 7, 8, 9])(
    'completes after a crash at write %i',
    async (writeNumber) => {
      const { harness, service } = await setUp({ songCount: 250 });
      let writeCount = 0;
      harness.storage.onBeforeWrite = () => {
        writeCount += 1;
        if (writeCount === writeNumber) harness.storage.crash();
      };
      void service.scanIfDue();
      await harness.clock.advance(MINUTE_MS);
      expect(service.store.getState().lastScan).toBeNull();

      const relaunched = await harness.importLibrary();

      expectLibraryApplied(harness);
      expect(relaunched.service.store.getState().lastScan.songCount).toBe(250);
    },
  );

  test('writes nothing after stop', async () => {
    const { harness, service } = await setUp({ songCount: 2_000 });
    const scan = service.scanLibrary();
    await flushMicrotasks();

    await service.stop();
    const writeCount = harness.storage.writes.length;
    await harness.clock.advanceUntilSettled(scan);

    expect(harness.storage.writes).toHaveLength(writeCount);
    expect(harness.appliedScans).toEqual([]);
  });
});

describe('an edit during a scan', () => {
  test('hides no song when a deletion shifts the offsets', async () => {
    const { harness, library, service } = await setUp({ songCount: 250 });
    const [libraryId] = harness.listLibraryIds();
    library.injectFault({ offset: 100, count: 1, effect: { type: 'deleteSong', libraryId } });

    await runScan(harness, service);

    expectLibraryApplied(harness);
  });

  test('never makes the applied songs differ from the library', async () => {
    const editArbitrary = fc.record({
      page: fc.nat(4),
      songIndex: fc.nat(449),
      isAddition: fc.boolean(),
    });
    const editsArbitrary = fc.uniqueArray(editArbitrary, {
      maxLength: 2,
      selector: (edit) => edit.songIndex,
    });
    const property = fc.asyncProperty(editsArbitrary, fc.nat(4), async (edits, slowPage) => {
      const { harness, library, service } = await setUp({ songCount: 450 });
      const songs = library.listSongs();
      library.injectFault({
        offset: slowPage * 100,
        count: 1,
        effect: { type: 'delay', delayMs: 2_000 },
      });
      for (const { page, songIndex, isAddition } of edits) {
        const { libraryId, title } = songs[songIndex];
        const effect = isAddition
          ? { type: 'addSong', song: { title, durationMs: 1 } }
          : { type: 'deleteSong', libraryId };
        library.injectFault({ offset: page * 100, count: 1, effect });
      }

      await runScan(harness, service);

      expectLibraryApplied(harness);
    });

    await fc.assert(property, { seed: 1, numRuns: 60 });
  });
});

describe('an incomplete scan changes nothing', () => {
  test.each([
    [
      'a page keeps failing',
      { offset: 100, effect: { type: 'status', status: 500 } },
      'music_request_failed',
    ],
    [
      'the connection drops',
      { offset: 100, effect: { type: 'disconnect' } },
      'network_unavailable',
    ],
    [
      'a middle page is empty',
      { offset: 100, effect: { type: 'emptyResponse' } },
      'library_incomplete',
    ],
    [
      'every page is empty',
      { operation: 'listSongs', effect: { type: 'emptyResponse' } },
      'library_incomplete',
    ],
  ])('when %s', async (_name, fault, errorCode) => {
    const { harness, library, service } = await setUpImported({ songCount: 250 });
    const { lastScan } = service.store.getState();
    library.injectFault(fault);

    await runScan(harness, service);

    expect(service.store.getState()).toEqual({ scan: { type: 'failed', errorCode }, lastScan });
    expect(harness.appliedScans).toHaveLength(1);
  });

  test.each([
    [{ isSyncLibraryEnabled: false }, 'library_incomplete'],
    [{ canPlay: false }, 'subscription_required'],
    [{ authorization: 'denied' }, 'music_unauthorized'],
  ])('with the settings %j', async (settings, errorCode) => {
    const { harness, service } = await setUp({ songCount: 250, settings });

    await runScan(harness, service);

    expect(service.store.getState().scan).toEqual({ type: 'failed', errorCode });
    expect(harness.appliedScans).toEqual([]);
  });

  test('when Sync Library is turned off midway', async () => {
    const { harness, library, service } = await setUp({ songCount: 2_000 });
    const scan = service.scanLibrary();
    await harness.clock.advance(1_000);

    library.updateSettings({ isSyncLibraryEnabled: false });
    await harness.clock.advanceUntilSettled(scan);

    expect(harness.appliedScans).toEqual([]);
  });
});

describe('a re-scan', () => {
  test('counts the added and the removed songs', async () => {
    const { harness, library, service } = await setUpImported({ songCount: 50 });
    deleteSongs(harness, 2);
    for (let count = 0; count < 3; count += 1) library.addSong();

    await runScan(harness, service);

    expectLibraryApplied(harness);
    expect(service.store.getState().lastScan).toMatchObject({
      songCount: 51,
      addedCount: 3,
      removedCount: 2,
    });
  });

  test('applies the loss of exactly a fifth without asking', async () => {
    const { harness, service } = await setUpImported({ songCount: 50 });
    deleteSongs(harness, 10);

    await runScan(harness, service);

    expectLibraryApplied(harness);
  });

  test('asks when Apple returns nothing', async () => {
    const { harness, library, service } = await setUpImported({ songCount: 50 });
    library.injectFault({ effect: { type: 'emptyResponse' } });

    await runScan(harness, service);

    expect(service.store.getState().scan).toEqual({
      type: 'needsConfirmation',
      previousCount: 50,
      foundCount: 0,
    });
    expect(harness.appliedScans).toHaveLength(1);
  });

  test('asks when another library of the same size replaces it', async () => {
    const { harness, service } = await setUpImported({ songCount: 50 });
    harness.mock.createLibrary({ songCount: 50, seed: 2 });

    await runScan(harness, service);

    expect(service.store.getState().scan.type).toBe('needsConfirmation');
  });

  test('on a second phone compares with the size of the reign', async () => {
    const { harness, service } = await setUp({ songCount: 50 });
    harness.reignSongCount = 100;

    await runScan(harness, service);

    expect(service.store.getState().scan).toEqual({
      type: 'needsConfirmation',
      previousCount: 100,
      foundCount: 50,
    });
  });

  test('on a second phone asks before taking the larger library of another Apple Account', async () => {
    const firstPhone = await createTestPhone(50);
    const phone = new TestPhone(0);
    phone.mock.createLibrary({ songCount: 60, seed: 2 });
    const reign = { ...firstPhone.server.getReign(), baseOrder: firstPhone.baseOrder };
    phone.server.queueState({ reign });
    await phone.launch();

    await phone.signIn();

    expect(phone.client.library.store.getState().scan.type).toBe('needsConfirmation');
    expect(phone.counter).toBe('0/50');
  });
});

describe('the loss of more than a fifth', () => {
  async function setUpLoss() {
    const context = await setUpImported({ songCount: 50 });
    deleteSongs(context.harness, 11);
    await runScan(context.harness, context.service);
    return context;
  }

  test('is applied once accepted', async () => {
    const { harness, service } = await setUpLoss();

    await harness.clock.advanceUntilSettled(service.resolveScanConfirmation(true));

    expectLibraryApplied(harness);
    expect(service.store.getState().lastScan).toMatchObject({ songCount: 39, removedCount: 11 });
  });

  test('is asked about again if it grows before the answer', async () => {
    const { harness, service } = await setUpLoss();
    deleteSongs(harness, 39);

    await harness.clock.advanceUntilSettled(service.resolveScanConfirmation(true));

    expect(service.store.getState().scan).toMatchObject({
      type: 'needsConfirmation',
      foundCount: 0,
    });
  });

  test('is asked about again after a relaunch', async () => {
    const { harness } = await setUpLoss();

    const { service } = await harness.importLibrary();

    expect(service.store.getState().scan).toEqual({
      type: 'needsConfirmation',
      previousCount: 50,
      foundCount: 39,
    });
  });

  test('once declined, is neither applied nor asked about at the next foreground', async () => {
    const { harness, service } = await setUpLoss();

    await service.resolveScanConfirmation(false);
    await harness.clock.advance(20 * MINUTE_MS);
    await service.scanIfDue();

    expect(service.store.getState()).toMatchObject({
      scan: { type: 'idle' },
      lastScan: { songCount: 50 },
    });
    expect(harness.appliedScans).toHaveLength(1);
  });

  test('once declined, is asked about again by a manual scan', async () => {
    const { harness, service } = await setUpLoss();
    await service.resolveScanConfirmation(false);

    await runScan(harness, service);

    expect(service.store.getState().scan.type).toBe('needsConfirmation');
  });
});

describe('scanIfDue', () => {
  async function runAfter(delayMs, harness, service) {
    await harness.clock.advance(delayMs);
    await harness.clock.advanceUntilSettled(service.scanIfDue());
  }

  test('sends no request within 15 minutes of a scan', async () => {
    const { harness, library, service } = await setUpImported();
    library.addSong();

    await runAfter(14 * MINUTE_MS, harness, service);

    expect(library.getRequestCounts().total).toBe(0);
  });

  test('sends one request for an unchanged library', async () => {
    const { harness, library, service } = await setUpImported();

    await runAfter(WEEK_MS - MINUTE_MS, harness, service);

    expect(library.getRequestCounts().total).toBe(1);
  });

  test('scans after 15 minutes if one song replaced another', async () => {
    const { harness, library, service } = await setUpImported();
    deleteSongs(harness, 1);
    library.addSong();

    await runAfter(15 * MINUTE_MS, harness, service);

    expectLibraryApplied(harness);
  });

  test('scans after a week, and so finds a withdrawn song', async () => {
    const { harness, library, service } = await setUpImported();
    library.withdrawSong(harness.listLibraryIds()[0]);

    await runAfter(WEEK_MS, harness, service);

    expect(service.store.getState().lastScan).toMatchObject({ songCount: 49, removedCount: 1 });
  });

  test('does not wait 15 minutes to fill an empty library', async () => {
    const { harness, library, service } = await setUpImported({ songCount: 0 });
    library.addSong();

    await runAfter(MINUTE_MS, harness, service);

    expectLibraryApplied(harness);
  });

  test('clears an offline failure once Apple answers', async () => {
    const { harness, library, service } = await setUpImported();
    library.injectFault({ effect: { type: 'disconnect' } });
    await runAfter(15 * MINUTE_MS, harness, service);
    library.clearFaults();

    await runAfter(MINUTE_MS, harness, service);

    expect(service.store.getState().scan).toEqual({ type: 'idle' });
  });
});
