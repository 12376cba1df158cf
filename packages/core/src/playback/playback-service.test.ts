import { createTestPhone } from '@regnal/dev/test-client';

async function createPlayingPhone(songCount = 50) {
  const phone = await createTestPhone(songCount);
  await phone.client.playback.play();
  await phone.settle();
  return phone;
}

async function playWhileLocked(phone, play) {
  phone.device.setForeground(false);
  await phone.settle();
  phone.music.player.areEventsSuspended = true;
  play(phone.music.player);
  phone.music.player.areEventsSuspended = false;
  phone.device.setForeground(true);
  await phone.settle();
}

describe('the counter', () => {
  test('starts at zero after the import', async () => {
    expect((await createTestPhone(50)).counter).toBe('0/50');
  });

  test('does not count a song at 29 s', async () => {
    const phone = await createPlayingPhone();

    await phone.settle(29_000);

    expect(phone.counter).toBe('0/50');
  });

  test('counts a song at 30 s, which keeps playing', async () => {
    const phone = await createPlayingPhone();

    await phone.settle(30_000);

    expect(phone.counter).toBe('1/50');
    expect(phone.playbackState).toMatchObject({ libraryId: phone.baseOrder[0], status: 'playing' });
  });

  test('counts a song once when it is skipped after 30 s', async () => {
    const phone = await createPlayingPhone();
    await phone.settle(31_000);

    await phone.skipSongs(1);

    expect(phone.counter).toBe('1/50');
  });

  test('does not count a seek while paused', async () => {
    const phone = await createPlayingPhone();
    await phone.client.playback.pause();

    await phone.client.playback.seekTo(40_000);

    expect(phone.counter).toBe('0/50');
  });
});

describe('a whole reign', () => {
  test('skipping through 2,000 songs plays each once, and ends the reign', async () => {
    const phone = await createPlayingPhone(2_000);

    await phone.skipSongs(2_000);

    expect(phone.music.player.startedLibraryIds).toEqual(phone.baseOrder);
    expect(new Set(phone.baseOrder).size).toBe(2_000);
    expect(phone.client.reign.store.getState().current.endedAt).not.toBeNull();
  });

  test('does not end while its last song is playing', async () => {
    const phone = await createPlayingPhone(1);

    await phone.settle(31_000);

    expect(phone.client.reign.store.getState().current).toMatchObject({
      position: 1,
      endedAt: null,
    });
  });

  test('ends when its last song ends', async () => {
    const phone = await createPlayingPhone(1);

    phone.music.player.finishCurrentItem();
    await phone.settle();

    expect(phone.client.reign.store.getState().current.endedAt).not.toBeNull();
  });

  test('is followed by the same songs in a new order', async () => {
    const phone = await createTestPhone(50);
    const firstOrder = await phone.skipSongs(50);

    await phone.client.reign.beginNextReign();
    const secondOrder = await phone.skipSongs(50);

    expect(secondOrder).not.toEqual(firstOrder);
    expect(secondOrder.toSorted()).toEqual(firstOrder.toSorted());
  });

  test('loses a withdrawn song from its total', async () => {
    const phone = await createTestPhone(50);
    phone.library.withdrawSong(phone.baseOrder[0]);

    await phone.client.playback.play();

    expect(phone.counter).toBe('0/49');
    expect(phone.playbackState).toMatchObject({ libraryId: phone.baseOrder[1], status: 'playing' });
  });
});

describe('a relaunch', () => {
  test('keeps the counter and the next songs', async () => {
    const phone = await createPlayingPhone();
    await phone.skipSongs(12);

    await phone.relaunch();

    expect(phone.counter).toBe('12/50');
    expect(await phone.skipSongs(2)).toEqual(phone.baseOrder.slice(12, 14));
  });

  test('restores a song that has already counted, paused at its offset', async () => {
    const phone = await createPlayingPhone();
    await phone.settle(42_000);
    await phone.client.playback.pause();

    await phone.relaunch();

    expect(phone.playbackState).toMatchObject({ libraryId: phone.baseOrder[0], status: 'paused' });
    expect(phone.client.playback.progressStore.getState().offsetMs).toBe(42_000);
  });
});

describe('a locked phone', () => {
  test('counts the songs that passed while JavaScript was suspended', async () => {
    const phone = await createPlayingPhone();

    await playWhileLocked(phone, (player) => {
      for (let index = 0; index < 40; index++) player.finishCurrentItem();
    });

    expect(phone.counter).toBe('40/50');
    expect(await phone.client.reign.listRecentLibraryIds()).toEqual(
      phone.baseOrder.slice(0, 40).reverse(),
    );
  });

  test('does not count a song replayed by Previous twice', async () => {
    const phone = await createPlayingPhone();
    await phone.skipSongs(2);

    await playWhileLocked(phone, (player) => player.pressRemotePrevious());
    phone.music.player.finishCurrentItem();
    await phone.settle();

    expect(phone.counter).toBe('2/50');
    expect(phone.playbackState.libraryId).toBe(phone.baseOrder[2]);
  });

  test('continues after a window that ran out', async () => {
    const phone = await createPlayingPhone(150);

    await playWhileLocked(phone, (player) => {
      for (let index = 0; index < 100; index++) player.finishCurrentItem();
    });

    expect(phone.counter).toBe('100/150');
    expect(phone.playbackState.libraryId).toBe(phone.baseOrder[100]);
  });
});

describe('a failure', () => {
  test('stops playback after three in a row, and consumes nothing', async () => {
    const phone = await createTestPhone();
    phone.music.player.getFailureReason = jest.fn(() => 'failed');

    await phone.client.playback.play();
    await phone.settle();

    expect(phone.music.player.getFailureReason).toHaveBeenCalledTimes(3);
    expect(phone.playbackState).toMatchObject({ status: 'paused', notice: 'repeatedFailures' });
    expect(phone.counter).toBe('0/50');
  });

  test('of one song moves on, and leaves it unplayed', async () => {
    const phone = await createTestPhone();
    phone.music.player.getFailureReason = (id) => (id === phone.baseOrder[0] ? 'failed' : null);

    await phone.client.playback.play();
    await phone.settle();

    expect(phone.playbackState).toMatchObject({ libraryId: phone.baseOrder[1], status: 'playing' });
    expect(phone.counter).toBe('0/50');
  });

  test('by the autoplay policy keeps the song, and asks for another press', async () => {
    const phone = await createTestPhone();
    phone.music.player.playErrorCode = 'interaction_required';

    await phone.client.playback.play();

    expect(phone.playbackState).toMatchObject({
      libraryId: phone.baseOrder[0],
      notice: 'interactionRequired',
    });
  });
});

test('offline, only the downloaded songs play', async () => {
  const phone = await createTestPhone(50);
  const downloadedLibraryIds = phone.baseOrder.filter((_, index) => index % 5 === 3);
  phone.library.updateSettings({ downloadedLibraryIds });
  await phone.setOnline(false);

  await phone.client.playback.play();
  for (let index = 0; index < 10; index++) phone.music.player.finishCurrentItem();
  await phone.settle();

  expect(phone.music.player.startedLibraryIds).toEqual(downloadedLibraryIds);
  expect(phone.counter).toBe('10/50');
  expect(phone.playbackState.notice).toBe('noDownloadedSongs');
});

test('a lapsed subscription stops playback with a notice', async () => {
  const phone = await createPlayingPhone();

  phone.library.updateSettings({ canPlay: false });
  await phone.music.refreshSettings();
  await phone.settle();

  expect(phone.playbackState).toMatchObject({ status: 'paused', notice: 'subscriptionRequired' });
});
