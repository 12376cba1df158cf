import { URLS } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { devApi, generateEmail, receiveSignInLink } from '../support/test-account';
import { capturePhone } from './capture';

test.beforeEach(({ consoleMonitor }) => consoleMonitor.allowMessage(/Failed to load resource/));

test('sign-in', async ({ openApp, account }) => {
  const phone = await openApp('phone');
  const { page } = phone;
  await expect(phone.getButton('Email me a sign-in link')).toBeVisible();
  await capturePhone(page, 'welcome');

  await page.getByLabel('Email address').fill('listener@');
  await phone.getButton('Email me a sign-in link').click();
  await capturePhone(page, 'welcome-invalid-email');

  await page.getByLabel('Email address').fill(account.email);
  const link = await receiveSignInLink(account.email, () =>
    phone.getButton('Email me a sign-in link').click(),
  );
  await expect(phone.getHeading('Check your email')).toBeVisible();
  await capturePhone(page, 'welcome-link-sent');

  await page.goto(link);
  await expect(phone.getButton('Sign in')).toBeVisible();
  await capturePhone(page, 'sign-in-link');

  await devApi.ageUser(account.email, 16 * 60);
  await phone.getButton('Sign in').click();
  await expect(phone.getHeading('This link has expired')).toBeVisible();
  await capturePhone(page, 'sign-in-link-expired');
});

test('music access', async ({ openApp, account, library }) => {
  const phone = await openApp('phone');
  await phone.signIn(account);
  await expect(phone.getButton('Connect Apple Music')).toBeVisible();
  await capturePhone(phone.page, 'music-access');

  await library.updateSettings({ authorization: 'denied' });
  await phone.allowMusicAccess();
  await expect(phone.getButton('Open Settings')).toBeVisible();
  await capturePhone(phone.page, 'music-access-denied');

  for (const [name, settings, heading] of [
    ['restricted', { authorization: 'restricted' }, /is restricted/],
    ['no-subscription', { authorization: 'authorized', canPlay: false }, /subscription/],
    ['sync-library-off', { canPlay: true, isSyncLibraryEnabled: false }, /Sync Library/],
  ] as const) {
    await library.updateSettings(settings);
    await phone.returnToForeground();
    await expect(phone.getHeading(heading)).toBeVisible();
    await capturePhone(phone.page, `music-access-${name}`);
  }
});

test('library import', async ({ openApp, account, library }) => {
  await library.resetLibrary({ songCount: 0 });
  const phone = await openApp('phone');
  const { page } = phone;
  await page.route(`${URLS.apiUrl}/state*`, (route) => route.abort());
  await phone.signIn(account);
  await phone.allowMusicAccess();
  await expect(phone.getHeading('Waiting for a connection')).toBeVisible();
  await capturePhone(page, 'import-offline');

  await page.unrouteAll();
  await phone.returnToForeground();
  await expect(phone.getButton('Refresh')).toBeVisible();
  await capturePhone(page, 'import-empty');

  await library.resetLibrary({ songCount: 1_240 });
  await library.injectFault({ operation: 'listSongs', effect: { type: 'status', status: 400 } });
  await phone.getButton('Refresh').click();
  await expect(phone.getHeading('The import stopped')).toBeVisible();
  await capturePhone(page, 'import-failed');

  await library.clearFaults();
  await library.injectFault({ offset: 700, effect: { type: 'delay', delayMs: 20_000 } });
  await phone.getButton('Try again').click();
  await expect(page.getByText('of 1,240 songs')).toBeVisible();
  await expect(page.getByText(/^([7-9]00|1,\d+)$/)).toBeVisible();
  await capturePhone(page, 'import');
});

test('linking an email', async ({ openApp }) => {
  const phone = await openApp('phone');
  const { page } = phone;
  const email = generateEmail();
  await expect(phone.getButton('Sign in with Apple')).toBeVisible();
  await page.evaluate((subject) => {
    window.simulator.appleSignIn.appleAccount = { subject, email: subject };
  }, generateEmail());
  await phone.getButton('Sign in with Apple').click();
  await phone.getButton('Settings').click();
  await phone.getButton('Link an email').click();
  await capturePhone(page, 'link-email');

  await page.getByLabel('Email address').fill(email);
  const link = await receiveSignInLink(email, () => phone.getButton('Email me a link').click());
  await expect(phone.getHeading('Check your email')).toBeVisible();
  await capturePhone(page, 'link-email-sent');

  await page.goto(link);
  await expect(phone.getButton('Continue')).toBeVisible();
  await capturePhone(page, 'link-email-confirmation');

  await phone.getButton('Continue').click();
  await phone.getButton('Settings').click();
  await expect(page.getByText(`Signed in as ${email}`)).toBeVisible();
});
