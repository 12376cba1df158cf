import { expect, test } from './support/fixtures';

test('denied access shows the steps, and a retry imports once it is allowed', async ({
  openApp,
  account,
  library,
}) => {
  await library.updateSettings({ authorization: 'denied' });
  const phone = await openApp('phone');
  await phone.signIn(account);
  await phone.allowMusicAccess();
  await expect(phone.page.getByText('Turn on Media & Apple Music')).toBeVisible();

  await library.updateSettings({ authorization: 'authorized' });
  await phone.getButton('Try again').click();

  await expect(phone.counter).toHaveText('0 / 50');
});

test('an empty library creates no reign until a song is added', async ({
  openApp,
  account,
  library,
}) => {
  await library.resetLibrary({ songCount: 0 });
  const phone = await openApp('phone');
  await phone.signIn(account);
  await phone.allowMusicAccess();
  await expect(
    phone.page.getByText('Your library is empty — add songs in Music, then refresh.'),
  ).toBeVisible();
  expect((await account.readState()).reign).toBeNull();

  await library.addSong();
  await phone.getButton('Refresh').click();

  await expect(phone.counter).toHaveText('0 / 1');
});

test('an import counts every song although a middle page fails', async ({
  openApp,
  account,
  library,
  consoleMonitor,
}) => {
  consoleMonitor.allowMessage(/status of (404|429).*\/v1\/me\/library\/songs/);
  await library.resetLibrary({ songCount: 450 });
  await library.injectFault({ offset: 100, count: 1, effect: { type: 'status', status: 429 } });
  await library.injectFault({ offset: 200, count: 1, effect: { type: 'status', status: 404 } });
  const phone = await openApp('phone');

  await phone.signIn(account);
  await phone.allowMusicAccess();

  await expect(phone.counter).toHaveText('0 / 450');
  expect(await library.listFaults()).toEqual([]);
});

test('a song added in Music joins the reign after a re-scan', async ({ phone, library }) => {
  await library.addSong();

  await phone.openTab('Settings');
  await phone.getButton(/^Re-scan library/).click();

  await expect(phone.page.getByText('1 added, 0 removed.')).toBeVisible();
  await phone.openTab('Playing');
  await expect(phone.counter).toHaveText('0 / 51');
});
