import { PLAYLIST_NAMES } from '@regnal/core';

import { expect, test } from './support/fixtures';

test.use({ libraryOptions: { songCount: 8 } });

test('check 4: a banished song is skipped, disliked, listed and absent from the next reign', async ({
  phone,
  library,
  account,
}) => {
  await phone.play();

  const song = await phone.createSentence();

  await expect(phone.counter).toHaveText('1 / 8');
  await expect.poll(() => library.getRatings()).toEqual({ [song.libraryId]: -1 });
  await expect
    .poll(() => library.readPlaylists(PLAYLIST_NAMES.banished))
    .toEqual([[song.libraryId]]);
  await phone.openSentenceList();
  await expect(phone.getSentenceRow(song, 'Awaiting, Today')).toBeVisible();

  await phone.openTab('Playing');
  await phone.skipSongs(7);
  await phone.getButton('Begin next reign').click();

  await expect(phone.getHeading('Reign 2')).toBeVisible();
  await expect(phone.counter).toHaveText('0 / 7');
  await expect.poll(async () => (await account.readState()).reign?.number).toBe(2);
  expect((await account.readState()).reign.baseOrder).not.toContain(song.libraryId);
});

test('check 5: a spared song leaves the playlist and plays later in the reign', async ({
  phone,
  library,
}) => {
  const song = await phone.createSentence();
  await expect
    .poll(() => library.readPlaylists(PLAYLIST_NAMES.banished))
    .toEqual([[song.libraryId]]);

  await phone.openSentenceList();
  await phone.revokeSentence(song);

  await phone.openSentenceList('Spared');
  await expect(phone.getSentenceRow(song, 'Spared, Today')).toBeVisible();
  await expect.poll(() => library.readPlaylists(PLAYLIST_NAMES.banished)).toEqual([[]]);
  await expect.poll(() => library.getRatings()).toEqual({});
  await phone.openTab('Playing');
  await expect(phone.counter).toHaveText('1 / 9');
  expect(await phone.skipSongs(8)).toContainEqual(song);
});

test('check 6: a pardoned song is loved, joins the playlist and is counted', async ({
  phone,
  library,
}) => {
  await phone.play();

  const song = await phone.createPardon();

  await expect.poll(() => library.getRatings()).toEqual({ [song.libraryId]: 1 });
  await expect
    .poll(() => library.readPlaylists(PLAYLIST_NAMES.pardoned))
    .toEqual([[song.libraryId]]);
  await phone.openTab('Stats');
  await expect(phone.page.getByRole('group', { name: 'Pardoned: 1' })).toBeVisible();
});

test('a second press of the heart removes the rating and the playlist entry', async ({
  phone,
  library,
}) => {
  const song = await phone.createPardon();
  await expect
    .poll(() => library.readPlaylists(PLAYLIST_NAMES.pardoned))
    .toEqual([[song.libraryId]]);

  await phone.getButton('Remove pardon').click();

  await expect.poll(() => library.getRatings()).toEqual({});
  await expect.poll(() => library.readPlaylists(PLAYLIST_NAMES.pardoned)).toEqual([[]]);
});

test('check 7: an awaiting song deleted in Music is struck on foreground', async ({
  phone,
  library,
}) => {
  const song = await phone.createSentence();
  await phone.openSentenceList();
  await expect(phone.getSentenceRow(song, 'Awaiting, Today')).toBeVisible();

  await phone.setLocked(true);
  await library.deleteSong(song.libraryId);
  await phone.setLocked(false);

  await phone.openSentenceList('Struck');
  await expect(phone.getSentenceRow(song, 'Struck, Today')).toBeVisible();
});

test('check 8: Send warrant creates a pending warrant of 3 rows and becomes disabled', async ({
  phone,
  account,
}) => {
  await phone.createSentences(3);

  await phone.openSentenceList();
  await phone.submitFirstWarrant();

  await expect(phone.getButton('Send warrant')).toBeDisabled();
  await expect
    .poll(async () => (await account.readState()).warrants)
    .toMatchObject([{ status: 'pending', sentenceIds: { length: 3 } }]);
});

test('check 11: 4 banished and 1 pardoned show as 80%', async ({ phone }) => {
  await phone.createSentences(4);
  await phone.createPardon();

  await phone.openTab('Stats');

  await expect(phone.page.getByLabel('Ruthlessness: 80%')).toBeVisible();
});

test('the long press opens the confirmation at 0.8 seconds and not before', async ({ phone }) => {
  await phone.page.clock.install();
  await phone.relaunch();
  await phone.waitUntilReady();
  await phone.page.getByRole('img', { name: /^Artwork for/ }).hover();
  await phone.page.clock.pauseAt(Date.now() + 60_000);

  await phone.page.mouse.down();
  await phone.page.clock.runFor(790);
  await expect(phone.dialog).toBeHidden();
  await phone.page.clock.runFor(20);

  await expect(phone.dialog).toBeAttached();
});

test('the confirmation banishes the pressed song even after that song ends', async ({
  phone,
  library,
}) => {
  const song = await phone.getCurrentSong();
  await phone.play();
  await phone.requestSentence();
  await phone.finishCurrentSong();
  await expect(phone.songTitle).not.toHaveText(song.title);

  await phone.getButton('Banish', phone.dialog).click();

  await expect.poll(() => library.getRatings()).toEqual({ [song.libraryId]: -1 });
  await expect(phone.getButton('Pause')).toBeVisible();
  expect(await phone.listStartedLibraryIds()).toHaveLength(2);
});

test('a recently played song can be banished without changing the current one', async ({
  phone,
  library,
}) => {
  const [playedSong] = await phone.skipSongs(2);
  const currentSong = await phone.getCurrentSong();

  await phone.getButton('Recently played').click();
  await phone.getButton(`Banish ${playedSong.title}`).click();
  await phone.getButton('Banish', phone.dialog).click();
  await phone.getButton('Back').click();

  await expect.poll(() => library.getRatings()).toEqual({ [playedSong.libraryId]: -1 });
  await expect(phone.songTitle).toHaveText(currentSong.title);
});
