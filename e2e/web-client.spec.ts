import AxeBuilder from '@axe-core/playwright';
import { PLAYLIST_NAMES } from '@regnal/core';

import { expect, test } from './support/fixtures';

const MAX_TAB_PRESS_COUNT = 40;

async function focusByTab(page, target) {
  await expect(target).toBeVisible();
  for (let pressCount = 0; pressCount < MAX_TAB_PRESS_COUNT; pressCount++) {
    if (await target.evaluate((element) => element === document.activeElement)) break;
    await page.keyboard.press('Tab');
  }
  await expect(target).toBeFocused();
}

async function activateByKeyboard(page, target) {
  await focusByTab(page, target);
  await page.keyboard.press('Enter');
}

async function expectNoAxeViolation(page, screenName) {
  // Contrast is measured as drawn, so a screen that is still fading in is checked again.
  await expect(async () => {
    const { violations } = await new AxeBuilder({ page }).analyze();
    const summaries = violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html}`),
    );
    expect(summaries, screenName).toEqual([]);
  }).toPass({ timeout: 20_000 });
}

test("check 12: the browser shows the phone's reign at 20 / 50", async ({
  phone,
  openWebClient,
}) => {
  await phone.skipSongs(20);
  await expect(phone.counter).toHaveText('20 / 50');

  const web = await openWebClient();

  await expect(web.getHeading('Reign 1')).toBeVisible();
  await expect(web.counter).toHaveText('20 / 50');
  await expect(web.songTitle).toHaveText((await phone.getCurrentSong()).title);
});

test('the phone follows when the browser advances and banishes', async ({
  phone,
  openWebClient,
  library,
}) => {
  const web = await openWebClient();

  await web.skipSongs(2);
  const song = await web.createSentence();

  await expect(phone.counter).toHaveText('3 / 50');
  await expect(phone.songTitle).toHaveText((await web.getCurrentSong()).title);
  await phone.openSentenceList();
  await expect(phone.getSentenceRow(song, 'Awaiting, Today')).toBeVisible();
  await expect.poll(() => library.getRatings()).toEqual({ [song.libraryId]: -1 });
  await expect
    .poll(() => library.readPlaylists(PLAYLIST_NAMES.banished))
    .toEqual([[song.libraryId]]);
});

test('playing in the browser pauses the phone, with a notice', async ({ phone, openWebClient }) => {
  const web = await openWebClient();
  await phone.play();
  await expect(web.page.getByText('Playing on your phone')).toBeVisible();

  await web.play();

  await expect(phone.page.getByText('Playing in a browser')).toBeVisible();
  await expect(phone.getButton('Play')).toBeVisible();
  await expect(web.page.getByText('Playing on your phone')).toBeHidden();
});

test('an account with no reign is told to begin on the phone, and then follows it', async ({
  openApp,
  account,
}) => {
  const web = await openApp('web');
  await web.signIn(account);
  await expect(web.page.getByText('Your reign begins on your phone')).toBeVisible();

  const phone = await openApp('phone');
  await phone.signIn(account);
  await phone.allowMusicAccess();

  await web.allowMusicAccess();
  await expect(web.counter).toHaveText('0 / 50');
});

test.describe('with a reign', () => {
  test.beforeEach(({ phone }) => phone.waitUntilReady());

  test('a reload stays on the page', async ({ openWebClient }) => {
    const web = await openWebClient();
    await web.openTab('Stats');
    await expect(web.page).toHaveURL('/stats');

    await web.page.reload();

    await expect(web.getHeading('Stats')).toBeVisible();
  });

  test('Back returns through the visited pages, even after a reload', async ({ openWebClient }) => {
    const web = await openWebClient();
    await web.openTab('Register');
    await web.openTab('Stats');
    await expect(web.page).toHaveURL('/stats');
    await web.page.reload();
    await expect(web.getHeading('Stats')).toBeVisible();

    await web.page.goBack();
    await expect(web.page).toHaveURL('/register');
    await expect(web.getHeading('Register')).toBeVisible();
    await web.page.goBack();

    await expect(web.getHeading('Reign 1')).toBeVisible();
  });

  test('Back returns to Recently played from a tab', async ({ openWebClient }) => {
    const web = await openWebClient();
    await web.getButton('Recently played').click();
    await web.openTab('Stats');

    await web.page.goBack();

    await expect(web.getHeading('Recently played')).toBeVisible();
    await expect(web.page).toHaveURL('/recent');
  });

  test('a page that was opened by its URL leads back to Playing', async ({ openWebClient }) => {
    const web = await openWebClient();
    await web.waitUntilReady();
    await web.page.goto('/recent');

    await web.getButton('Back').click();

    await expect(web.getHeading('Reign 1')).toBeVisible();
  });

  test('a share card is redacted again on each visit', async ({ openWebClient }) => {
    const web = await openWebClient();
    await web.openTab('Stats');
    await web.getButton('Share Reign 1').click();
    await web.page.getByRole('switch').check();
    await web.openTab('Register');

    await web.getButton('Share register').click();

    await expect(web.page.getByRole('tab', { name: 'Register', selected: true })).toBeVisible();
    await expect(web.page.getByRole('switch')).not.toBeChecked();
  });

  test('shortcut keys are ordinary text in the search field', async ({ openWebClient }) => {
    const web = await openWebClient();
    await web.waitUntilReady();
    await web.openTab('Register');
    await web.getButton('Search').click();

    await web.page.keyboard.type('blue bell');

    await expect(web.page.getByRole('textbox')).toHaveValue('blue bell');
    await expect(web.getButton('Play')).toBeVisible();
  });

  test('Space pauses after a click on Skip, and does not skip again', async ({ openWebClient }) => {
    const web = await openWebClient();
    await web.play();
    await web.skipSongs(1);

    await web.page.keyboard.press('Space');

    await expect(web.getButton('Play')).toBeVisible();
    await expect(web.counter).toHaveText('1 / 50');
  });

  test('Space plays', async ({ openWebClient }) => {
    const web = await openWebClient();
    await web.waitUntilReady();

    await web.page.keyboard.press('Space');

    await expect(web.getButton('Pause')).toBeVisible();
  });

  test('L pardons the song that the right arrow then skips', async ({ openWebClient, library }) => {
    const web = await openWebClient();
    const song = await web.getCurrentSong();
    await web.play();

    await web.page.keyboard.press('l');
    await web.page.keyboard.press('ArrowRight');

    await expect(web.songTitle).not.toHaveText(song.title);
    await expect.poll(() => library.getRatings()).toEqual({ [song.libraryId]: 1 });
  });

  test('B banishes after a confirmation by keyboard', async ({ openWebClient, library }) => {
    const web = await openWebClient();
    const song = await web.getCurrentSong();

    await web.page.keyboard.press('b');
    await activateByKeyboard(web.page, web.getButton('Banish', web.dialog));

    await expect.poll(() => library.getRatings()).toEqual({ [song.libraryId]: -1 });
  });

  test('Tab and Enter reach the Register and show mercy', async ({ openWebClient }) => {
    const web = await openWebClient();
    const { page } = web;
    const song = await web.createSentence();

    await activateByKeyboard(page, page.getByRole('link', { name: 'Register' }));
    await activateByKeyboard(page, web.getButton(`Show mercy to ${song.title}`));
    await activateByKeyboard(page, page.getByRole('tab', { name: 'Spared 1' }));

    await expect(web.getSentenceRow(song, 'Spared, Today')).toBeVisible();
  });

  test('a second tab takes over without losing progress', async ({ openWebClient }) => {
    const web = await openWebClient();
    await web.skipSongs(2);
    const secondTab = await web.page.context().newPage();
    await secondTab.goto('/');

    await web.getButton('Use this tab', secondTab).click();

    await expect(secondTab.getByTestId('reign-counter')).toHaveText('2 / 50');
    await expect(web.page.getByText('Regnal is open in another tab')).toBeVisible();
  });

  for (const width of [800, 1280, 1920]) {
    test(`no page has an axe violation at ${width} px`, async ({ openApp, account }) => {
      test.slow();
      const web = await openApp('web');
      const { page } = web;
      await page.setViewportSize({ width, height: 900 });
      await expect(web.getButton('Email me a sign-in link')).toBeVisible();
      await expectNoAxeViolation(page, 'Welcome');

      await web.signIn(account);
      await web.allowMusicAccess();
      await web.createSentence();
      await expectNoAxeViolation(page, 'Now Playing');

      await web.requestSentence();
      await expectNoAxeViolation(page, 'the confirmation');
      await page.keyboard.press('Escape');

      await web.getButton('Recently played').click();
      await expect(web.getHeading('Recently played')).toBeVisible();
      await expectNoAxeViolation(page, 'Recently played');

      for (const name of ['Register', 'Stats'] as const) {
        await web.openTab(name);
        await expect(web.getHeading(name)).toBeVisible();
        await expectNoAxeViolation(page, name);
      }
    });
  }
});
