import { createTestPhone, TestPhone } from '@regnal/dev/test-client';

import { BATCH_SIZE } from '../async';

function listSentEntryIds({ server }) {
  return server.listRequests('PUT /reign').flatMap(({ body }) => body.consumed ?? []);
}

function buildPlayback(entryId, fields = {}) {
  return {
    entryId,
    offsetMs: 0,
    isPlaying: false,
    clientType: 'web',
    isOwnSession: false,
    ...fields,
  };
}

describe('sending', () => {
  test('advances wait 5 s, and share one request', async () => {
    const phone = await createTestPhone();
    await phone.settle(5_000);
    phone.server.requests.length = 0;
    await phone.skipSongs(3);

    await phone.settle(4_999);
    expect(phone.server.requests).toHaveLength(0);
    await phone.settle(1);
    expect(phone.server.requests).toHaveLength(1);
  });

  test('going to the background sends at once', async () => {
    const phone = await createTestPhone();
    const skippedIds = await phone.skipSongs(2);

    phone.device.setForeground(false);
    await phone.settle();

    expect(listSentEntryIds(phone)).toEqual(skippedIds);
  });

  test('advances made while the server was down arrive after a force-quit', async () => {
    const phone = await createTestPhone();
    phone.server.isReachable = false;
    const skippedIds = await phone.skipSongs(4);
    await phone.relaunch();

    phone.server.isReachable = true;
    await phone.settle(2_000);

    expect(listSentEntryIds(phone)).toEqual(skippedIds);
  });

  test('a reign that began offline carries the summary of the one before', async () => {
    const phone = await createTestPhone(3);
    await phone.setOnline(false);
    await phone.skipSongs(3);
    await phone.client.reign.beginNextReign();

    await phone.setOnline(true);

    expect(phone.server.listRequests('PUT /reign').at(-1).body).toMatchObject({
      number: 2,
      creation: { pastReigns: [{ number: 1, songCount: 3 }] },
    });
  });
});

describe.each([200, 5_000])('an advance among %i songs', (songCount) => {
  async function advanceOnce() {
    const phone = await createTestPhone(songCount);
    await phone.client.playback.play();
    await phone.settle(5_000);
    phone.server.requests.length = 0;
    phone.storage.writes.length = 0;
    await phone.skipSongs(1);
    await phone.settle(5_000);
    return phone;
  }

  test('stores at most 100 bytes', async () => {
    const { storage } = await advanceOnce();

    const values = storage.writes.flatMap((write) => write.mutations).map(({ value }) => value);
    expect(values.join('').length).toBeLessThanOrEqual(100);
  });

  test('sends at most 200 bytes', async () => {
    const { server } = await advanceOnce();

    expect(server.requests).toHaveLength(1);
    expect(server.requests[0].byteCount).toBeLessThanOrEqual(200);
  });
});

describe('merging', () => {
  test('an idle phone continues where another client paused', async () => {
    const phone = await createTestPhone();
    await phone.skipSongs(10);

    await phone.receiveReign({
      consumedEntryIds: phone.baseOrder.slice(0, 25),
      playback: buildPlayback(phone.baseOrder[24], { offsetMs: 84_000 }),
    });

    expect(phone.counter).toBe('25/50');
    expect(phone.playbackState.libraryId).toBe(phone.baseOrder[24]);
    expect(phone.client.playback.progressStore.getState().offsetMs).toBe(84_000);
  });

  test('a position at a song played long ago is ignored', async () => {
    const phone = await createTestPhone();
    await phone.skipSongs(10);

    await phone.receiveReign({ playback: buildPlayback(phone.baseOrder[2]) });

    expect(phone.playbackState.libraryId).toBe(phone.baseOrder[10]);
  });

  test('a position at the start of the song that was just skipped is ignored', async () => {
    const phone = await createTestPhone();
    await phone.skipSongs(1);

    await phone.receiveReign({ playback: buildPlayback(phone.baseOrder[0]) });

    expect(phone.playbackState.libraryId).toBe(phone.baseOrder[1]);
  });

  test('the playing song is not interrupted', async () => {
    const phone = await createTestPhone();
    await phone.client.playback.play();

    await phone.receiveReign({
      consumedEntryIds: phone.baseOrder.slice(0, 5),
      playback: buildPlayback(phone.baseOrder[5]),
    });

    expect(phone.playbackState).toMatchObject({ libraryId: phone.baseOrder[0], status: 'playing' });
    expect(phone.music.player.upcomingItems[0].libraryId).toBe(phone.baseOrder[5]);
  });

  describe('more plays than one task merges', () => {
    const playCount = BATCH_SIZE + 5;

    async function createPhoneWithMergedPlays() {
      const phone = await createTestPhone();
      const otherIds = Array.from({ length: playCount - 2 }, (_, index) => `i.other${index}`);
      await phone.receiveReign({ consumedEntryIds: [...phone.baseOrder.slice(0, 2), ...otherIds] });
      return phone;
    }

    test('move an idle phone past them', async () => {
      const phone = await createPhoneWithMergedPlays();

      expect(phone.playbackState.libraryId).toBe(phone.baseOrder[2]);
    });

    test('are all stored', async () => {
      const phone = await createPhoneWithMergedPlays();

      await phone.relaunch();

      expect(phone.counter).toBe(`${playCount}/${playCount + 48}`);
    });

    test('are not sent back', async () => {
      const phone = await createPhoneWithMergedPlays();

      await phone.settle(5_000);

      expect(listSentEntryIds(phone)).toEqual([]);
    });
  });

  test('a start on another client pauses this one', async () => {
    const phone = await createTestPhone();
    await phone.client.playback.play();
    await phone.settle();

    await phone.receiveReign({ playback: buildPlayback(phone.baseOrder[0], { isPlaying: true }) });

    expect(phone.playbackState).toMatchObject({ status: 'paused', remoteClientType: 'web' });
  });

  test("the server's base order wins, and this phone's plays still count", async () => {
    const phone = await createTestPhone();
    const skippedIds = await phone.skipSongs(3);
    const baseOrder = phone.baseOrder.toReversed();

    await phone.receiveReign({ id: 'other', baseOrder });

    expect(phone.counter).toBe('3/50');
    expect(phone.playbackState.libraryId).toBe(baseOrder[0]);
    expect(phone.server.requests.at(-1).body).toMatchObject({ id: 'other', consumed: skippedIds });
  });

  test('a song that is paused after 30 s does not count in a later reign', async () => {
    const phone = await createTestPhone();
    await phone.client.playback.play();
    await phone.settle(31_000);
    await phone.client.playback.pause();

    await phone.receiveReign({ id: 'other', number: 2, baseOrder: phone.baseOrder });

    expect(phone.counter).toBe('0/50');
  });

  test('a later reign gains the songs that only this phone knows', async () => {
    const phone = await createTestPhone();

    await phone.receiveReign({ id: 'other', number: 2, baseOrder: phone.baseOrder.slice(1) });

    expect(phone.counter).toBe('0/50');
  });

  test('a later reign loses the songs whose deletion this phone has not sent', async () => {
    const phone = await createTestPhone();
    phone.server.refuseRoute('PUT /reign', 503, 'service_unavailable');
    phone.library.deleteSong(phone.baseOrder[7]);
    await phone.clock.advanceUntilSettled(phone.client.library.scanLibrary());

    await phone.receiveReign({ id: 'other', number: 2, baseOrder: phone.baseOrder });

    expect(phone.counter).toBe('0/49');
  });

  test('a reign that began offline loses the songs that left the one before', async () => {
    const phone = await createTestPhone(3);
    await phone.setOnline(false);
    await phone.skipSongs(3);
    await phone.client.reign.beginNextReign();
    const unavailableLibraryIds = [phone.baseOrder[0]];
    phone.server.queueState({ reign: { ...phone.server.getReign(), unavailableLibraryIds } });

    await phone.setOnline(true);

    expect(phone.counter).toBe('0/2');
  });

  test('no reign is created before the server has answered once', async () => {
    const phone = new TestPhone(50);
    phone.server.refuseRoute('GET /state', 503, 'service_unavailable');
    await phone.launch();

    await phone.signIn();

    expect(phone.client.reign.store.getState().current).toBeNull();
  });
});

describe('a scan', () => {
  test('adds a new song to the unplayed ones', async () => {
    const phone = await createTestPhone(5);
    await phone.skipSongs(2);
    const { libraryId } = phone.library.addSong();

    await phone.clock.advanceUntilSettled(phone.client.library.scanLibrary());
    await phone.settle();

    expect(await phone.skipSongs(4)).toContain(libraryId);
  });

  test('keeps listing a song that left during the previous reign', async () => {
    const phone = await createTestPhone(6);
    const scanLibrary = () => phone.clock.advanceUntilSettled(phone.client.library.scanLibrary());
    const deletedId = phone.baseOrder[5];
    phone.library.deleteSong(deletedId);
    await scanLibrary();
    await phone.skipSongs(5);
    await phone.client.reign.beginNextReign();

    await scanLibrary();
    await phone.settle();

    const updates = phone.server.listRequests('PUT /reign').map(({ body }) => body.unavailable);
    expect(updates.findLast(Boolean).libraryIds).toEqual([deletedId]);
  });

  test('drops a deleted song from the total', async () => {
    const phone = await createTestPhone();
    phone.library.deleteSong(phone.baseOrder[7]);

    await phone.clock.advanceUntilSettled(phone.client.library.scanLibrary());

    expect(phone.counter).toBe('0/49');
  });
});
