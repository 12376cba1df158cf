import { breakRendering, corruptStorage } from './support/device-faults';
import { expect, test } from './support/fixtures';

test('a restart after a crash continues at the same song', async ({ phone, consoleMonitor }) => {
  consoleMonitor.allowMessage(/format is not a function/);
  await phone.skipSongs(3);
  const song = await phone.getCurrentSong();
  const restoreRendering = await breakRendering(phone.page);
  await phone.openTab('Stats');
  await expect(phone.getHeading('Something went wrong')).toBeVisible();
  await restoreRendering();

  await phone.getButton('Restart Regnal').click();

  await phone.openTab('Playing');
  await expect(phone.counter).toHaveText('3 / 50');
  await expect(phone.songTitle).toHaveText(song.title);
});

for (const storeName of ['records', 'chunks'] as const) {
  test(`corrupt ${storeName} are restored from the account`, async ({
    phone,
    account,
    consoleMonitor,
  }) => {
    consoleMonitor.allowMessage(/Stored .* invalid|does not hold its|WebSocket is closed before/);
    const song = await phone.createSentence();
    await expect
      .poll(async () => (await account.readState()).reign?.consumedEntryIds)
      .toHaveLength(1);
    await corruptStorage(phone.page, (await account.readState()).account.id, storeName);
    await phone.relaunch();

    await phone.getButton('Restore from my account').click();

    await expect(phone.counter).toHaveText('1 / 50');
    await phone.openSentenceList();
    await expect(phone.getSentenceRow(song, 'Awaiting, Today')).toBeVisible();
  });
}
