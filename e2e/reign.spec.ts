import { expect, test } from './support/fixtures';

test('check 2: skipping through the reign plays 50 distinct songs, then completes it', async ({
  phone,
}) => {
  await phone.play();

  const songs = await phone.skipSongs(50);

  await expect(phone.getHeading(/Reign 1\s+is complete/)).toBeVisible();
  const libraryIds = songs.map((song) => song.libraryId);
  expect(new Set(libraryIds).size).toBe(50);
  expect(await phone.listStartedLibraryIds()).toEqual(libraryIds);
});

test('check 3: a force-quit at 12 / 50 keeps the counter and the next song', async ({
  phone,
  account,
}) => {
  await expect.poll(async () => (await account.readState()).reign).not.toBeNull();
  const order = (await account.readState()).reign.baseOrder;
  await phone.skipSongs(12);
  await expect(phone.counter).toHaveText('12 / 50');

  await phone.relaunch();

  await expect(phone.counter).toHaveText('12 / 50');
  await phone.play();
  await phone.skipSongs(1);
  await expect.poll(() => phone.listStartedLibraryIds()).toEqual(order.slice(12, 14));
});

test('a song counts after 30 seconds and keeps playing', async ({ phone }) => {
  const song = await phone.getCurrentSong();
  await phone.play();

  await phone.advancePlayback(30_000);

  await expect(phone.counter).toHaveText('1 / 50');
  await expect(phone.songTitle).toHaveText(song.title);
});

test('songs that end while the phone is locked count when it is unlocked', async ({ phone }) => {
  await phone.play();
  await phone.setLocked(true);

  for (let songCount = 0; songCount < 3; songCount++) await phone.finishCurrentSong();
  await phone.setLocked(false);

  await expect(phone.counter).toHaveText('3 / 50');
  expect((await phone.getCurrentSong()).libraryId).toBe((await phone.listStartedLibraryIds())[3]);
});

test('playback stops with a notice and counts nothing if every play fails', async ({
  phone,
  library,
}) => {
  await library.updateSettings({ playerFault: 'failed' });
  await phone.page.evaluate(() => window.simulator.music.refreshSettings());

  await phone.getButton('Play').click();

  await expect(phone.page.getByText('these songs wouldn’t play')).toBeVisible();
  await expect(phone.counter).toHaveText('0 / 50');
});

test('a lapsed subscription stops playback and leaves the Register usable', async ({
  phone,
  library,
}) => {
  const song = await phone.createSentence();
  await phone.play();

  await library.updateSettings({ canPlay: false });

  await expect(phone.page.getByText(/Apple Music subscription/)).toBeVisible();
  await expect(phone.getButton('Pause')).toBeHidden();
  await phone.openSentenceList();
  await expect(phone.getSentenceRow(song, 'Awaiting, Today')).toBeVisible();
});

test('a second phone continues the reign', async ({ phone, account, openApp }) => {
  await phone.skipSongs(3);
  const song = await phone.getCurrentSong();
  await phone.setLocked(true);

  const secondPhone = await openApp('phone');
  await secondPhone.signIn(account);
  await secondPhone.allowMusicAccess();

  await expect(secondPhone.counter).toHaveText('3 / 50');
  await expect(secondPhone.songTitle).toHaveText(song.title);
});
