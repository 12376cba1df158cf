import { seedWarrant } from './companion-driver';
import { expect, test } from './support/fixtures';

const SMALLEST_PHONE = { width: 320, height: 568 };

test.use({ libraryOptions: { songCount: 12 } });

function countEndlessAnimations(page) {
  return page.evaluate(
    () => document.getAnimations().filter(({ effect }) => effect.getTiming().iterations > 1).length,
  );
}

for (const [reducedMotion, expectedCount] of [
  ['no-preference', 1],
  ['reduce', 0],
] as const) {
  test.describe(`with reduced motion set to ${reducedMotion}`, () => {
    test.use({ contextOptions: { reducedMotion }, libraryOptions: { songCount: 1 } });

    test(`Reign Complete has ${expectedCount} endless animations`, async ({ phone }) => {
      await phone.skipSongs(1);

      await phone.getButton('Begin next reign').hover();

      expect(await countEndlessAnimations(phone.page)).toBe(expectedCount);
    });
  });
}

test.describe('with 200% text on the smallest phone', () => {
  test.beforeEach(async ({ phone }) => {
    const session = await phone.page.context().newCDPSession(phone.page);
    await session.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
    await phone.page.setViewportSize(SMALLEST_PHONE);
    await phone.relaunch();
  });

  test('body text is twice its size', async ({ phone }) => {
    await expect(phone.page.getByTestId('song-artist')).toHaveCSS('font-size', '32px');
  });

  test('a song can be banished and spared', async ({ phone }) => {
    const song = await phone.createSentence();
    await phone.openSentenceList();

    await phone.revokeSentence(song);

    await expect(phone.page.getByRole('tab', { name: 'Spared 1' })).toBeVisible();
  });
});

test('a snackbar appears between the counter and the song title', async ({ phone }) => {
  await phone.createSentence();

  const [counter, snackbar, title] = await Promise.all(
    [phone.counter, phone.page.getByRole('alert'), phone.songTitle].map((locator) =>
      locator.boundingBox(),
    ),
  );

  expect(snackbar.y).toBeGreaterThan(counter.y + counter.height);
  expect(snackbar.y + snackbar.height / 2).toBeLessThan(title.y);
});

test('the search field keeps the focus while the list returns to its top', async ({
  phone,
  account,
  library,
}) => {
  await seedWarrant(account, await library.listSongs({}));
  await phone.openSentenceList();
  await phone
    .getButton(/, Awaiting/)
    .last()
    .scrollIntoViewIfNeeded();
  await phone.getButton('Search').click();

  await phone.page.keyboard.type('e');

  await expect(phone.getButton('Pair a Mac')).toBeInViewport();
  await expect(phone.page.getByRole('textbox')).toBeFocused();
});
