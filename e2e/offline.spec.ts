import { PLAYLIST_NAMES } from '@regnal/core';

import { URLS } from './support/environment';
import { expect, test } from './support/fixtures';
import { devApi } from './support/test-account';

test.use({ libraryOptions: { songCount: 8 } });

// Airplane mode can close the update socket while it is still connecting.
test.beforeEach(({ consoleMonitor }) =>
  consoleMonitor.allowMessage(/WebSocket is closed before the connection is established/),
);

async function downloadSongs(library, count) {
  const libraryIds = (await library.listSongs({ limit: count })).map((song) => song.libraryId);
  await library.updateSettings({ downloadedLibraryIds: libraryIds });
  return libraryIds;
}

test('a banishment, a pardon and a warrant made offline survive a force-quit and arrive once', async ({
  phone,
  library,
  account,
}) => {
  await downloadSongs(library, 8);
  await phone.setAirplaneMode(true);
  const banishedId = (await phone.createSentence()).libraryId;
  const pardonedId = (await phone.createPardon()).libraryId;
  await phone.openSentenceList();
  await phone.submitFirstWarrant();

  await phone.relaunch();
  await expect(phone.page.getByText('You’re offline · 3 changes will sync later')).toBeVisible();
  expect((await account.readState()).sentences).toEqual([]);
  await phone.setAirplaneMode(false);

  await expect
    .poll(() => account.readState())
    .toMatchObject({
      sentences: [{ libraryId: banishedId, state: 'awaiting' }],
      pardons: [{ libraryId: pardonedId }],
      warrants: [{ status: 'pending', sentenceIds: { length: 1 } }],
    });
  await expect.poll(() => library.getRatings()).toEqual({ [banishedId]: -1, [pardonedId]: 1 });
  await expect.poll(() => library.readPlaylists(PLAYLIST_NAMES.banished)).toEqual([[banishedId]]);
  await expect.poll(() => library.readPlaylists(PLAYLIST_NAMES.pardoned)).toEqual([[pardonedId]]);
});

test('offline, only the downloaded songs play and the others stay unplayed', async ({
  phone,
  library,
}) => {
  const downloadedIds = await downloadSongs(library, 3);
  await phone.setAirplaneMode(true);
  await phone.relaunch();
  await phone.play();

  await phone.advancePlayback(24 * 3_600_000);

  await expect(phone.page.getByText('No downloaded song is left to play.')).toBeVisible();
  await expect(phone.counter).toHaveText('3 / 8');
  expect((await phone.listStartedLibraryIds()).toSorted()).toEqual(downloadedIds.toSorted());
});

test('offline, Recently played lists its songs although one has left the library', async ({
  phone,
  library,
}) => {
  const [deletedSong, keptSong] = await phone.skipSongs(2);
  await library.deleteSong(deletedSong.libraryId);
  await phone.openTab('Settings');
  await phone.getButton(/^Re-scan library/).click();
  await expect(phone.page.getByText('0 added, 1 removed.')).toBeVisible();
  await phone.setAirplaneMode(true);
  await phone.relaunch();

  await phone.getButton('Recently played').click();

  await expect(phone.getButton(`Banish ${keptSong.title}`)).toBeVisible();
});

test('a banishment whose response is lost is stored once', async ({
  phone,
  account,
  consoleMonitor,
}) => {
  consoleMonitor.allowMessage(/ERR_CONNECTION_RESET.*\/sentences/);
  await phone.page.route(
    `${URLS.apiUrl}/sentences`,
    async (route) => {
      await route.fetch();
      await route.abort('connectionreset');
    },
    { times: 1 },
  );

  const song = await phone.createSentence();

  await phone.openSentenceList();
  await expect(phone.getSentenceRow(song, 'Awaiting, Today')).toBeVisible();
  expect((await account.readState()).sentences).toHaveLength(1);
});

test('an unsent banishment outlives an expired session', async ({
  phone,
  account,
  library,
  consoleMonitor,
}) => {
  consoleMonitor.allowMessage(/status of 401/);
  await downloadSongs(library, 8);
  await phone.setAirplaneMode(true);
  const song = await phone.createSentence();
  await devApi.expireSessions(account.email);
  await phone.setAirplaneMode(false);
  await expect(phone.page.getByText('Your session ended.')).toBeVisible();

  await account.renewSession();
  await phone.signIn(account);

  await expect
    .poll(async () => (await account.readState()).sentences)
    .toMatchObject([{ libraryId: song.libraryId }]);
});
