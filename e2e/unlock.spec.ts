import { URLS } from './support/environment';
import { expect, test } from './support/fixtures';

const BUY_LABEL = /^Unlock for /;

test.use({ isUnlocked: false, libraryOptions: { songCount: 3 } });

/** Presses Pardon, which a free account cannot use, and buys from the dialog that opens. */
async function buyUnlockForPardon(phone, outcome) {
  await phone.page.evaluate(
    (purchaseOutcome) => void window.simulator.store.setState({ purchaseOutcome }),
    outcome,
  );
  await phone.getButton('Pardon').click();
  await phone.getButton(BUY_LABEL, phone.dialog).click();
}

test('a locked action completes after the purchase', async ({ phone, library, account }) => {
  const song = await phone.getCurrentSong();

  await buyUnlockForPardon(phone, 'success');

  await expect(phone.getButton('Remove pardon')).toBeVisible();
  await expect.poll(() => library.getRatings()).toEqual({ [song.libraryId]: 1 });
  expect((await account.readState()).account.isUnlocked).toBe(true);
});

test('a cancelled purchase changes nothing', async ({ phone, account }) => {
  await buyUnlockForPardon(phone, 'cancelled');

  await expect(phone.page.getByText('Purchase cancelled.')).toBeVisible();
  expect(await account.readState()).toMatchObject({ account: { isUnlocked: false }, pardons: [] });
});

test('a pending purchase unlocks when it is approved', async ({ phone, account }) => {
  await buyUnlockForPardon(phone, 'pending');
  await expect(phone.page.getByText('Your purchase is waiting for approval.')).toBeVisible();

  await phone.page.evaluate(() => window.simulator.billing.approvePendingPurchase());

  await expect(phone.dialog).toBeHidden();
  expect((await account.readState()).account.isUnlocked).toBe(true);
});

test('a paid purchase that the server missed unlocks after a force-quit', async ({
  phone,
  account,
  consoleMonitor,
}) => {
  consoleMonitor.allowMessage(/ERR_FAILED.*\/purchases/);
  await phone.page.route(`${URLS.apiUrl}/purchases`, (route) => route.abort());
  await buyUnlockForPardon(phone, 'success');
  await expect(phone.page.getByText('Your purchase is safe')).toBeVisible();

  await phone.relaunch();
  await phone.page.unrouteAll();

  await expect.poll(async () => (await account.readState()).account.isUnlocked).toBe(true);
});

test('a refund removes the unlock and no data', async ({ phone, account }) => {
  await buyUnlockForPardon(phone, 'success');
  await expect.poll(async () => (await account.readState()).pardons).toHaveLength(1);
  await phone.openTab('Settings');
  await expect(phone.page.getByText('The crown is yours')).toBeVisible();

  await phone.page.evaluate(() => window.simulator.refundPurchase());

  await expect(phone.page.getByText('The crown is yours')).toBeHidden();
  expect(await account.readState()).toMatchObject({
    account: { isUnlocked: false },
    pardons: [{ isDeleted: false }],
  });
});

test('a free listener completes Reign 1, and the purchase begins Reign 2', async ({ phone }) => {
  await phone.skipSongs(3);

  await phone.getButton('Begin next reign').click();
  await phone.getButton(BUY_LABEL, phone.dialog).click();

  await expect(phone.getHeading('Reign 2')).toBeVisible();
});

test('the web client is read-only until the phone buys the unlock', async ({
  phone,
  openApp,
  account,
}) => {
  const web = await openApp('web');
  await web.signIn(account);
  await expect(web.page.getByText('Read-only.')).toBeVisible();

  await buyUnlockForPardon(phone, 'success');

  await expect(web.page.getByText('Read-only.')).toBeHidden();
});
