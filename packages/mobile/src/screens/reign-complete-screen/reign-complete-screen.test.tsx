import { act, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';

import { completeUnlockRequest } from '../../stores/unlock-store';
import { pressButton } from '../../testing/press-button';
import { renderScreen } from '../../testing/render-screen';
import { ReignCompleteScreen } from '.';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));

function renderEntrance(options?) {
  const current = {
    number: 3,
    startedAt: '2026-07-01T00:00:00.000Z',
    endedAt: '2026-07-11T06:00:00.000Z',
    position: 4812,
    totalEntryCount: 4812,
  };
  return renderScreen(<ReignCompleteScreen />, { reign: { current }, ...options });
}

async function renderComplete(options?) {
  const result = await renderEntrance(options);
  await act(() => jest.advanceTimersByTime(2_000));
  return result;
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
});

test('the summary gives the number, size and duration of the reign', async () => {
  await renderComplete();

  expect(screen.getByText('Reign 3 is complete')).toBeOnTheScreen();
  expect(screen.getByText('4,812 songs in 10 days')).toBeOnTheScreen();
});

test('the numbers count up to the counts of this reign alone', async () => {
  const sentences = [3, 3, 3, 3, 2].map((reignNumber) => ({ state: 'awaiting', reignNumber }));
  await renderComplete({
    sentences: { sentences, pardons: new Map([['i.1', { reignNumber: 3 }]]) },
  });

  expect(screen.getByLabelText('Banished: 4')).toBeOnTheScreen();
  expect(screen.getByLabelText('Pardoned: 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Ruthless: 80%')).toBeOnTheScreen();
});

test('the success haptic plays once', async () => {
  await renderComplete();

  expect(notificationAsync).toHaveBeenCalledTimes(1);
});

test('a tap during the entrance does not begin the next reign', async () => {
  const { client } = await renderEntrance();

  await pressButton('Begin next reign');

  expect(client.reign.beginNextReign).not.toHaveBeenCalled();
});

test('a free listener begins the next reign only after unlocking', async () => {
  const { client } = await renderComplete({ account: { isUnlocked: false } });

  await pressButton('Begin next reign');
  expect(client.reign.beginNextReign).not.toHaveBeenCalled();
  await act(completeUnlockRequest);

  expect(client.reign.beginNextReign).toHaveBeenCalledTimes(1);
});

test('a next reign without eligible songs is explained', async () => {
  const { client } = await renderComplete();
  client.reign.beginNextReign.mockResolvedValue(false);

  await pressButton('Begin next reign');

  expect(screen.getByText(/No song is left to play/)).toBeOnTheScreen();
});

test('Share opens the card of this reign', async () => {
  const { navigation } = await renderComplete();

  await pressButton('Share');

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'ShareCard',
    params: { reignNumber: 3 },
  });
});
