import { expect, test } from './support/fixtures';

test('a swiped row is closed after a visit to another tab', async ({ phone }) => {
  const [sparedSong, awaitingSong] = await phone.createSentences(2);
  await phone.openSentenceList();
  await phone.revokeSentence(sparedSong);
  await expect(phone.page.getByRole('tab', { name: 'Spared 1' })).toBeVisible();
  await phone.swipeSentenceRow(awaitingSong);
  await expect(phone.getButton('Show mercy')).toBeVisible();

  await phone.openSentenceList('Spared');
  await phone.openSentenceList('Awaiting');

  await expect(phone.getSentenceRow(awaitingSong, 'Awaiting, Today')).toBeEnabled();
  await expect(phone.getButton('Show mercy')).toBeHidden();
});
