import { screen } from '@testing-library/react-native';

import { pressButton } from '../../testing/press-button';
import { renderScreen } from '../../testing/render-screen';
import { buildPardons, buildSentence } from '../../testing/sentence-factory';
import { StatsScreen } from '.';

const startedAt = new Date(2027, 0, 1, 12).toISOString();
const secondReign = {
  current: { number: 2, startedAt, endedAt: null, position: 90, totalEntryCount: 300 },
  pastReigns: [
    {
      number: 1,
      startedAt: new Date(2026, 11, 2).toISOString(),
      endedAt: startedAt,
      songCount: 1200,
    },
  ],
};

it('shows 80% for 4 banished songs and 1 pardoned', async () => {
  const sentences = ['A', 'B', 'C', 'D'].map((title) => buildSentence(title));

  await renderScreen(<StatsScreen />, { sentences: { sentences, pardons: buildPardons(['E']) } });

  expect(screen.getByLabelText('Ruthlessness: 80%')).toBeOnTheScreen();
});

it('shows a dash when both counts are 0', async () => {
  await renderScreen(<StatsScreen />);

  expect(screen.getByLabelText('Ruthlessness: —')).toBeOnTheScreen();
});

it('counts days from the local reign until the server has a start date', async () => {
  await renderScreen(<StatsScreen />, { account: { firstReignStartedAt: null } });

  expect(screen.getByLabelText('Days in power: 9')).toBeOnTheScreen();
});

it("shows the expected end at the listener's pace", async () => {
  await renderScreen(<StatsScreen />, { reign: secondReign });

  expect(screen.getByText('Ends around Jan 31')).toBeOnTheScreen();
});

it('hides the expected end until there is enough data', async () => {
  await renderScreen(<StatsScreen />);

  expect(screen.getByText('38 songs to go')).toBeOnTheScreen();
  expect(screen.queryByText(/^Ends/)).toBeNull();
});

it('summarizes a past reign with its own counts', async () => {
  const sentences = [buildSentence('A'), buildSentence('B', { reignNumber: 2 })];

  await renderScreen(<StatsScreen />, { reign: secondReign, sentences: { sentences } });

  expect(screen.getByText('30 days · 1,200 songs')).toBeOnTheScreen();
  expect(screen.getByText('1 banished · 0 pardoned')).toBeOnTheScreen();
});

it.each([1, 2])('opens the share card of reign %i', async (reignNumber) => {
  const { navigation } = await renderScreen(<StatsScreen />, { reign: secondReign });

  await pressButton(`Share Reign ${reignNumber}`);

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'ShareCard',
    params: { reignNumber },
  });
});
