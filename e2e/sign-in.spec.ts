import { expect, test } from './support/fixtures';
import { devApi, generateEmail, receiveSignInLink, TestAccount } from './support/test-account';

const REFUSED_VERIFICATION = /status of 4\d\d.*\/auth\/verify/;

test('check 1: a new account signs in by email link and begins Reign 1 at 0 / 50', async ({
  openApp,
}) => {
  const email = generateEmail();
  const phone = await openApp('phone');

  await phone.page.getByLabel('Email address').fill(` ${email.toUpperCase()} `);
  const link = await receiveSignInLink(email, () =>
    phone.getButton('Email me a sign-in link').click(),
  );
  await expect(phone.page.getByText('Check your email')).toBeVisible();
  await phone.openSignInLink(link);
  await phone.allowMusicAccess();

  await expect(phone.getHeading('Reign 1')).toBeVisible();
  await expect(phone.counter).toHaveText('0 / 50');
  expect(phone.page.url()).not.toContain('token');
});

test('a link older than 15 minutes is refused', async ({ openApp, account, consoleMonitor }) => {
  consoleMonitor.allowMessage(REFUSED_VERIFICATION);
  const phone = await openApp('phone');
  const link = await account.requestSignInLink('phone');
  await devApi.ageUser(account.email, 16 * 60);

  await phone.openSignInLink(link);

  await expect(phone.page.getByText('This link has expired')).toBeVisible();
});

test('a link works only once', async ({ openApp, account, consoleMonitor }) => {
  consoleMonitor.allowMessage(REFUSED_VERIFICATION);
  const link = await account.requestSignInLink('phone');
  const firstPhone = await openApp('phone');
  await firstPhone.openSignInLink(link);
  await expect(firstPhone.getButton('Connect Apple Music')).toBeVisible();

  const secondPhone = await openApp('phone');
  await secondPhone.openSignInLink(link);

  await expect(secondPhone.page.getByText('This link no longer works')).toBeVisible();
});

test('Sign in with Apple creates an account', async ({ openApp }) => {
  const email = generateEmail();
  const phone = await openApp('phone');
  await expect(phone.getButton('Sign in with Apple')).toBeVisible();
  await phone.page.evaluate((email) => {
    window.simulator.appleSignIn.appleAccount = { subject: email, email };
  }, email);

  await phone.getButton('Sign in with Apple').click();
  await phone.allowMusicAccess();

  await expect(phone.counter).toHaveText('0 / 50');
});

test("a second user of the phone sees none of the first one's data", async ({ phone }) => {
  await phone.createSentence();
  await phone.createPardon();
  await phone.signOut();

  await phone.signIn(await TestAccount.create(true));

  await expect(phone.counter).toHaveText('0 / 50');
  await phone.openSentenceList();
  await expect(phone.page.getByText('No one awaits the axe.')).toBeVisible();
  await phone.openTab('Stats');
  await expect(phone.page.getByRole('group', { name: 'Pardoned: 0' })).toBeVisible();
});

test('deleting the account leads to Welcome and ends its other sessions', async ({
  phone,
  account,
}) => {
  await phone.openTab('Settings');

  await phone.getButton('Delete account').click();
  await phone.getButton('Delete for good').click();

  await expect(phone.getButton('Email me a sign-in link')).toBeVisible();
  await expect(account.readState()).rejects.toThrow('401');
});
