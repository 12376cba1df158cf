import {
  CompanionHarness,
  EXPIRED_PAIRING_CODE,
  executeReadyRows,
  PAIRING_CODE,
} from '@regnal/dev/companion';

import { POLL_INTERVAL_MS } from './companion';

const SONG = { title: 'Undertow', artist: 'The Lanterns', durationMs: 180_000 };
const OTHER_SONG = { title: 'Low Tide', artist: 'The Lanterns', durationMs: 200_000 };

function createHarness() {
  const harness = new CompanionHarness([SONG, OTHER_SONG]);
  harness.addSentence(harness.songs[0]);
  return harness;
}

describe('pairing', () => {
  test('accepts a code in lower case, with spaces and hyphens', async () => {
    const companion = await createHarness().launchCompanion();

    await companion.pair(' k7w-q4 ');

    expect(companion.store.getState().phase).toBe('review');
  });

  test('reports an expired code', async () => {
    const companion = await createHarness().launchCompanion();

    await companion.pair(EXPIRED_PAIRING_CODE);

    expect(companion.store.getState()).toMatchObject({
      phase: 'unpaired',
      errorCode: 'code_expired',
    });
  });

  test('survives a relaunch', async () => {
    const harness = createHarness();
    await harness.pairCompanion();

    const companion = await harness.launchCompanion();

    expect(companion.store.getState().rows).toHaveLength(1);
  });

  test('fails if the token cannot be stored', async () => {
    const harness = createHarness();
    jest.spyOn(harness.ports.tokenStore, 'write').mockRejectedValue(new Error('Disk full'));
    const companion = await harness.launchCompanion();

    await companion.pair(PAIRING_CODE);

    expect(companion.store.getState()).toMatchObject({
      phase: 'unpaired',
      errorCode: 'storage_unavailable',
    });
  });

  test('is kept while the token is unreadable', async () => {
    const harness = createHarness();
    await harness.pairCompanion();
    jest.spyOn(harness.ports.tokenStore, 'read').mockRejectedValueOnce(new Error('Locked'));
    const companion = await harness.launchCompanion();
    expect(companion.store.getState()).toMatchObject({
      phase: 'blocked',
      errorCode: 'storage_unavailable',
    });

    await companion.loadQueue();

    expect(companion.store.getState().phase).toBe('review');
  });

  test('ends when the phone revokes the device', async () => {
    const harness = createHarness();
    const companion = await harness.pairCompanion();
    harness.server.deviceIds.clear();

    await executeReadyRows(companion);

    expect(companion.store.getState()).toMatchObject({
      phase: 'unpaired',
      errorCode: 'unauthorized',
      rows: [],
    });
    expect(await harness.ports.tokenStore.read()).toBeNull();
    expect(harness.library.getSongCount()).toBe(2);
  });
});

describe('unpairing', () => {
  test('revokes the device and deletes its token', async () => {
    const harness = createHarness();
    const companion = await harness.pairCompanion();

    await companion.unpair();

    expect(harness.server.deviceIds.size).toBe(0);
    expect(await harness.ports.tokenStore.read()).toBeNull();
  });

  test('keeps the token while the server cannot revoke it', async () => {
    const harness = createHarness();
    const companion = await harness.pairCompanion();
    harness.server.networkFault = { loses: 'request' };

    await companion.unpair();

    expect(companion.store.getState().errorCode).toBe('network_unavailable');
    expect(await harness.ports.tokenStore.read()).not.toBeNull();
  });

  test('discards a corrupt token', async () => {
    const harness = createHarness();
    await harness.ports.tokenStore.write('{');
    const companion = await harness.launchCompanion();

    await companion.unpair();

    expect(companion.store.getState()).toMatchObject({ phase: 'unpaired', errorCode: null });
  });
});

describe('loading the queue', () => {
  test.each([
    ['automationDenied', 'automation_denied'],
    ['unavailable', 'music_unavailable'],
    ['unsynchronized', 'library_empty'],
  ])('reports nothing when Music is %s', async (musicAppFault, errorCode) => {
    const harness = createHarness();
    harness.library.updateSettings({ musicAppFault });

    const companion = await harness.pairCompanion();

    expect(companion.store.getState()).toMatchObject({ phase: 'blocked', errorCode });
    expect(harness.server.getItem('sentence-1').outcome).toBeNull();
  });

  test('refuses a library that has no cloud track', async () => {
    const harness = createHarness();
    const [track] = await harness.ports.library.listTracks();
    jest
      .spyOn(harness.ports.library, 'listTracks')
      .mockResolvedValue([{ ...track, source: 'local' }]);

    const companion = await harness.pairCompanion();

    expect(companion.store.getState().errorCode).toBe('library_not_synced');
  });

  test('lists the rows that need a pick first', async () => {
    const harness = createHarness();
    const uncheckedId = harness.addSentence(harness.songs[1], { hasDuplicate: null });

    const companion = await harness.pairCompanion();

    expect(companion.store.getState().rows[0].sentence.id).toBe(uncheckedId);
  });

  test('does not launch Music for an empty queue', async () => {
    const harness = new CompanionHarness([SONG]);
    const listTracks = jest.spyOn(harness.ports.library, 'listTracks');

    await harness.pairCompanion();

    expect(listTracks).not.toHaveBeenCalled();
  });
});

describe('polling', () => {
  test('finds a warrant that arrives while the queue is empty', async () => {
    const harness = new CompanionHarness([SONG]);
    const companion = await harness.pairCompanion();
    harness.addSentence(harness.songs[0]);

    await harness.clock.advance(POLL_INTERVAL_MS);

    expect(companion.store.getState().rows).toHaveLength(1);
  });

  test('recovers from being offline', async () => {
    const harness = createHarness();
    harness.server.networkFault = { route: 'pending', loses: 'request' };
    const companion = await harness.pairCompanion();
    harness.server.networkFault = null;

    await harness.clock.advance(POLL_INTERVAL_MS);

    expect(companion.store.getState()).toMatchObject({ phase: 'review', errorCode: null });
  });

  test('never changes a queue that is under review', async () => {
    const harness = createHarness();
    const companion = await harness.pairCompanion();
    harness.addSentence(harness.songs[1]);

    await harness.clock.advance(POLL_INTERVAL_MS);

    expect(companion.store.getState().rows).toHaveLength(1);
  });

  test('ends on dispose', async () => {
    const harness = new CompanionHarness([SONG]);
    const companion = await harness.pairCompanion();

    await companion.dispose();

    expect(harness.clock.pendingTimerCount).toBe(0);
  });
});
