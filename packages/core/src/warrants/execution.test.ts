import { CompanionHarness, executeReadyRows } from '@regnal/dev/companion';

import { listSelections } from './index';

const DAY_MS = 86_400_000;
const TWIN = { title: 'Twin', artist: 'Kite Season', album: 'North', durationMs: 180_000 };

/** A library of four distinct songs, the first `sentenceCount` of which are in the warrant. */
async function createQueue(sentenceCount) {
  const titles = ['One', 'Two', 'Three', 'Four'];
  const harness = new CompanionHarness(titles.map((title) => ({ title, durationMs: 180_000 })));
  const sentenceIds = harness.songs
    .slice(0, sentenceCount)
    .map((song) => harness.addSentence(song));
  const companion = await harness.pairCompanion();
  return { harness, companion, sentenceIds, songs: harness.songs, server: harness.server };
}

/** A library with two identical songs, the first of which is in the warrant. */
function createTwinHarness() {
  const harness = new CompanionHarness([TWIN, TWIN, { title: 'Other', durationMs: 90_000 }]);
  const sentenceId = harness.addSentence(harness.songs[0], { hasDuplicate: true });
  return { harness, sentenceId, songs: harness.songs };
}

function listStatuses(companion) {
  return companion.store.getState().rows.map((row) => row.status);
}

/** Calls `callback` just before the next call of `target[name]`. */
function runBefore(target, name, callback) {
  const method = target[name].bind(target);
  jest.spyOn(target, name).mockImplementationOnce(async (...args) => {
    await callback();
    return method(...args);
  });
}

/** Executes until the next call of `target[name]`, which never returns, as in a crashed process. */
function crashAt(companion, target, name) {
  return new Promise((resolve) => {
    runBefore(target, name, () => new Promise(() => resolve()));
    void executeReadyRows(companion);
  });
}

describe('executing a warrant', () => {
  test('deletes the banished songs and no other', async () => {
    const { harness, companion, songs } = await createQueue(3);

    await executeReadyRows(companion);

    expect(songs.map((song) => harness.hasSong(song))).toEqual([false, false, false, true]);
  });

  test('reports a deletion, and then clears the journal', async () => {
    const { harness, companion, server, sentenceIds } = await createQueue(1);

    await executeReadyRows(companion);

    expect(server.getItem(sentenceIds[0]).outcome).toBe('deleted');
    expect(await harness.ports.journalStore.read()).toBeNull();
  });

  test('claims and journals a row before deleting its track', async () => {
    const { harness, companion, server, sentenceIds, songs } = await createQueue(1);

    await crashAt(companion, harness.ports.library, 'deleteTrack');

    expect(server.getItem(sentenceIds[0]).claimedBy).not.toBeNull();
    expect(await harness.ports.journalStore.read()).toContain(songs[0].persistentId);
  });

  test('reports a song that was deleted by hand as not found', async () => {
    const { harness, companion, server, sentenceIds, songs } = await createQueue(1);
    harness.library.deleteSong(songs[0].libraryId);
    await companion.loadQueue();

    await executeReadyRows(companion);

    expect(server.getItem(sentenceIds[0]).outcome).toBe('not_found');
  });

  test('leaves out a row that the listener did not confirm', async () => {
    const { harness, companion, songs } = await createQueue(1);
    const confirmedSelections = listSelections(companion.store.getState().rows);
    harness.addSentence(songs[1]);
    await companion.loadQueue();

    await companion.executeWarrant(confirmedSelections);

    expect(harness.hasSong(songs[1])).toBe(true);
  });

  test('refuses a confirmation that names another track', async () => {
    const { harness, companion, sentenceIds, songs } = await createQueue(1);

    await companion.executeWarrant([
      { sentenceId: sentenceIds[0], persistentId: songs[3].persistentId },
    ]);

    expect(harness.library.getSongCount()).toBe(4);
  });

  test('runs once when it is requested twice', async () => {
    const { companion } = await createQueue(1);

    await Promise.all([executeReadyRows(companion), executeReadyRows(companion)]);

    expect(listStatuses(companion)).toEqual(['deleted']);
  });

  test.each(['stopExecution', 'dispose'])(
    'finishes only the claimed row after %s',
    async (name) => {
      const { harness, companion, server, sentenceIds } = await createQueue(2);
      runBefore(harness.ports.library, 'deleteTrack', () => void companion[name]());

      await executeReadyRows(companion);

      expect(listStatuses(companion)).toEqual(['deleted', 'idle']);
      expect(server.getItem(sentenceIds[1])).toMatchObject({ claimedBy: null, outcome: null });
    },
  );
});

describe('a revoked sentence', () => {
  test('keeps its song, even after the review', async () => {
    const { harness, companion, server, sentenceIds, songs } = await createQueue(2);
    server.revokeSentence(sentenceIds[0]);

    await executeReadyRows(companion);

    expect(harness.hasSong(songs[0])).toBe(true);
    expect(listStatuses(companion)).toEqual(['not_awaiting', 'deleted']);
  });

  test('keeps its song when the Mac sleeps past the release of its claim', async () => {
    const { harness, companion, server, sentenceIds, songs } = await createQueue(1);
    runBefore(harness.ports.journalStore, 'write', () => {
      harness.clock.setTime(harness.clock.now() + DAY_MS);
      server.getItem(sentenceIds[0]).claimedBy = null;
      server.revokeSentence(sentenceIds[0]);
    });

    await executeReadyRows(companion);

    expect(harness.hasSong(songs[0])).toBe(true);
  });
});

describe('two Macs', () => {
  test('delete each track once', async () => {
    const { harness, companion } = await createQueue(3);
    const otherCompanion = await harness.pairCompanion(harness.createPorts());
    const deleteTrack = jest.spyOn(harness.library, 'deleteTrack');

    await Promise.all([executeReadyRows(companion), executeReadyRows(otherCompanion)]);

    expect(deleteTrack).toHaveBeenCalledTimes(3);
    expect(harness.library.getSongCount()).toBe(1);
  });

  test('skip the row that the other has claimed', async () => {
    const { harness, companion } = await createQueue(2);
    const otherCompanion = await harness.pairCompanion(harness.createPorts());
    await crashAt(companion, harness.ports.library, 'deleteTrack');

    await executeReadyRows(otherCompanion);

    expect(listStatuses(otherCompanion)).toEqual(['claimed_elsewhere', 'deleted']);
  });
});

describe('identical tracks', () => {
  test('both survive without a pick', async () => {
    const { harness, sentenceId } = createTwinHarness();

    await executeReadyRows(await harness.pairCompanion());

    expect(harness.library.getSongCount()).toBe(3);
    expect(harness.server.getItem(sentenceId).outcome).toBeNull();
  });

  test('lose only the picked one', async () => {
    const { harness, sentenceId, songs } = createTwinHarness();
    const companion = await harness.pairCompanion();

    await companion.pickTrack({ sentenceId, persistentId: songs[1].persistentId });
    await executeReadyRows(companion);

    expect(songs.map((song) => harness.hasSong(song))).toEqual([true, false, true]);
  });

  test('keep the remaining one when the other was deleted by hand', async () => {
    const { harness, songs } = createTwinHarness();
    harness.library.deleteSong(songs[0].libraryId);

    await executeReadyRows(await harness.pairCompanion());

    expect(harness.hasSong(songs[1])).toBe(true);
  });

  test('both survive when the listener says that the song is gone', async () => {
    const { harness, sentenceId } = createTwinHarness();
    const companion = await harness.pairCompanion();

    await companion.pickTrack({ sentenceId, persistentId: null });
    await executeReadyRows(companion);

    expect(harness.library.getSongCount()).toBe(3);
    expect(harness.server.getItem(sentenceId).outcome).toBe('not_found');
  });
});

describe('a pick', () => {
  test('is ignored for a track that is no candidate', async () => {
    const { harness, sentenceId, songs } = createTwinHarness();
    const companion = await harness.pairCompanion();

    await companion.pickTrack({ sentenceId, persistentId: songs[2].persistentId });

    expect(companion.store.getState().rows[0].action).toBeNull();
  });

  test('is ignored for a track that another row uses', async () => {
    const { harness, sentenceId, songs } = createTwinHarness();
    const otherSentenceId = harness.addSentence(songs[1], { hasDuplicate: true });
    const companion = await harness.pairCompanion();
    await companion.pickTrack({ sentenceId, persistentId: songs[0].persistentId });

    await companion.pickTrack({ sentenceId: otherSentenceId, persistentId: songs[0].persistentId });

    expect(companion.store.getState().rows[1].action).toBeNull();
  });

  test('can be cleared', async () => {
    const { harness, sentenceId, songs } = createTwinHarness();
    const companion = await harness.pairCompanion();
    await companion.pickTrack({ sentenceId, persistentId: songs[0].persistentId });

    await companion.clearPick(sentenceId);

    expect(companion.store.getState().rows[0].action).toBeNull();
  });

  test('is void once the other candidate has been deleted by hand', async () => {
    const { harness, sentenceId, songs } = createTwinHarness();
    const companion = await harness.pairCompanion();
    await companion.pickTrack({ sentenceId, persistentId: songs[0].persistentId });
    harness.library.deleteSong(songs[1].libraryId);

    await executeReadyRows(companion);

    expect(harness.hasSong(songs[0])).toBe(true);
  });
});

describe('a change after the review', () => {
  test('that adds an identical track deletes neither', async () => {
    const { harness, companion } = await createQueue(1);
    harness.library.addSong({ title: 'One', durationMs: 180_000 });

    await executeReadyRows(companion);

    expect(listStatuses(companion)).toEqual(['changed']);
    expect(harness.library.getSongCount()).toBe(5);
  });

  test('that syncs an absent song neither deletes nor strikes it', async () => {
    const { harness, companion, server, sentenceIds, songs } = await createQueue(1);
    harness.library.deleteSong(songs[0].libraryId);
    await companion.loadQueue();
    const syncedSong = harness.library.addSong(songs[0]);

    await executeReadyRows(companion);

    expect(harness.hasSong(syncedSong)).toBe(true);
    expect(server.getItem(sentenceIds[0]).outcome).toBeNull();
  });

  test('that empties the library reports nothing', async () => {
    const { harness, companion, server, sentenceIds } = await createQueue(1);
    harness.library.updateSettings({ musicAppFault: 'unsynchronized' });

    await executeReadyRows(companion);

    expect(companion.store.getState().errorCode).toBe('library_empty');
    expect(server.getItem(sentenceIds[0]).outcome).toBeNull();
  });

  test('that edits a track during the execution keeps that track', async () => {
    const { harness, companion, songs } = await createQueue(2);
    runBefore(harness.ports.library, 'deleteTrack', () => (songs[1].title = 'Edited'));

    await executeReadyRows(companion);

    expect(listStatuses(companion)).toEqual(['deleted', 'changed']);
  });

  test('in which the phone finds a duplicate keeps the track', async () => {
    const { harness, companion, server, sentenceIds, songs } = await createQueue(1);
    server.getItem(sentenceIds[0]).sentence.hasDuplicate = true;

    await executeReadyRows(companion);

    expect(harness.hasSong(songs[0])).toBe(true);
  });
});

describe('a failure', () => {
  test('is reported when Music reverts the deletion', async () => {
    const { harness, companion, server, sentenceIds } = await createQueue(1);
    harness.library.updateSettings({ musicAppFault: 'reverted' });

    await executeReadyRows(companion);

    expect(server.getItem(sentenceIds[0])).toMatchObject({ outcome: 'failed', claimedBy: null });
  });

  test('of one deletion does not block the next', async () => {
    const { harness, companion } = await createQueue(2);
    jest.spyOn(harness.ports.library, 'deleteTrack').mockRejectedValueOnce(new Error('-10004'));

    await executeReadyRows(companion);

    expect(listStatuses(companion)).toEqual(['failed', 'deleted']);
  });

  test.each(['request', 'response'])('of the claim %s deletes nothing', async (loses) => {
    const { harness, companion, server } = await createQueue(2);
    server.networkFault = { route: 'claims', loses };

    await executeReadyRows(companion);

    expect(companion.store.getState().errorCode).toBe('network_unavailable');
    expect(harness.library.getSongCount()).toBe(4);
  });

  test('to write the journal deletes nothing and releases the claim', async () => {
    const { harness, companion, server, sentenceIds } = await createQueue(2);
    jest.spyOn(harness.ports.journalStore, 'write').mockRejectedValue(new Error('Disk full'));

    await executeReadyRows(companion);

    expect(harness.library.getSongCount()).toBe(4);
    expect(server.getItem(sentenceIds[0]).claimedBy).toBeNull();
  });

  test('to reach Music ends the execution without a report', async () => {
    const { harness, companion, server, sentenceIds } = await createQueue(2);
    runBefore(harness.ports.library, 'deleteTrack', () =>
      harness.library.updateSettings({ musicAppFault: 'unavailable' }),
    );

    await executeReadyRows(companion);

    expect(listStatuses(companion)).toEqual(['interrupted', 'idle']);
    expect(server.getItem(sentenceIds[0]).outcome).toBeNull();
  });
});

describe('recovery', () => {
  test('reports a deletion after a crash between the deletion and its report', async () => {
    const { harness, companion, server, sentenceIds } = await createQueue(1);
    await new Promise((resolve) => {
      jest.spyOn(harness.ports.library, 'deleteTrack').mockImplementationOnce((persistentId) => {
        harness.library.deleteTrack(persistentId);
        return new Promise(() => resolve());
      });
      void executeReadyRows(companion);
    });

    const relaunchedCompanion = await harness.launchCompanion();

    expect(server.getItem(sentenceIds[0]).outcome).toBe('deleted');
    expect(relaunchedCompanion.store.getState()).toMatchObject({
      rows: [],
      recoveredDeletion: { title: 'One', isDeleted: true },
    });
  });

  test('deletes nothing after a crash just before the deletion', async () => {
    const { harness, companion, server, sentenceIds, songs } = await createQueue(1);
    await crashAt(companion, harness.ports.library, 'deleteTrack');

    await harness.launchCompanion();

    expect(harness.hasSong(songs[0])).toBe(true);
    expect(server.getItem(sentenceIds[0])).toMatchObject({ outcome: 'failed', claimedBy: null });
  });

  test('does not mistake an empty library for a deletion', async () => {
    const { harness, companion, server, sentenceIds } = await createQueue(1);
    await crashAt(companion, harness.ports.library, 'deleteTrack');
    harness.library.updateSettings({ musicAppFault: 'unsynchronized' });

    await harness.launchCompanion();

    expect(server.getItem(sentenceIds[0]).outcome).toBeNull();
  });

  test.each(['request', 'response'])('repeats a report whose %s was lost', async (loses) => {
    const { harness, companion, server, sentenceIds } = await createQueue(1);
    server.networkFault = { route: 'results', loses };
    await executeReadyRows(companion);
    server.networkFault = null;

    await companion.loadQueue();

    expect(server.getItem(sentenceIds[0]).outcome).toBe('deleted');
    expect(await harness.ports.journalStore.read()).toBeNull();
  });

  test('discards a corrupt journal and offers the row again', async () => {
    const { harness } = await createQueue(1);
    await harness.ports.journalStore.write('{"version":');

    const companion = await harness.launchCompanion();

    expect(listStatuses(companion)).toEqual(['idle']);
    expect(harness.loggedErrors).toMatchObject([{ code: 'storage_corrupt' }]);
  });
});
