import { AppError } from '@regnal/core';
import { act, screen } from '@testing-library/react-native';

import { openUnlockSheet } from '../../stores/unlock-store';
import { createFakeClient } from '../../testing/fake-client';
import { pressButton } from '../../testing/press-button';
import { renderScreen } from '../../testing/render-screen';
import { UnlockSheet } from '.';

function createLockedClient(options) {
  return createFakeClient({ account: { isUnlocked: false }, ...options });
}

function unlockAccount(client) {
  client.account.store.setState(({ account }) => ({ account: { ...account, isUnlocked: true } }));
  return 'unlocked';
}

/** Returns the interrupted action. */
async function openSheet(client) {
  const onUnlocked = jest.fn();
  await renderScreen(<UnlockSheet />, { client });
  await act(() => openUnlockSheet({ feature: 'sentence', onUnlocked }));
  return onUnlocked;
}

it.each([
  ['buy', 'Unlock for $4.99'],
  ['restore', 'Restore purchases'],
])('continues the interrupted action once after %s', async (method, buttonName) => {
  const client = createLockedClient();
  client.purchases[method].mockImplementation(async () => unlockAccount(client));
  const onUnlocked = await openSheet(client);

  await pressButton(buttonName);

  expect(onUnlocked).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Take the crown')).toBeNull();
});

it.each([
  ['cancelled', /You weren’t charged/],
  ['pending', /waiting for approval/],
  ['unverified', /Your purchase is safe/],
])('explains a purchase that is %s, and does not continue', async (outcome, expectedText) => {
  const client = createLockedClient();
  client.purchases.buy.mockResolvedValue(outcome);
  const onUnlocked = await openSheet(client);

  await pressButton('Unlock for $4.99');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(onUnlocked).not.toHaveBeenCalled();
});

it('continues when a pending purchase is approved', async () => {
  const client = createLockedClient();
  client.purchases.buy.mockResolvedValue('pending');
  const onUnlocked = await openSheet(client);
  await pressButton('Unlock for $4.99');

  await act(() => unlockAccount(client));

  expect(onUnlocked).toHaveBeenCalledTimes(1);
});

it('drops the interrupted action when it is dismissed', async () => {
  const client = createLockedClient();
  const onUnlocked = await openSheet(client);

  await pressButton('Not now');
  await act(() => unlockAccount(client));

  expect(onUnlocked).not.toHaveBeenCalled();
});

it('shows a failed purchase', async () => {
  const client = createLockedClient();
  client.purchases.buy.mockRejectedValue(new AppError('purchase_failed', 'Store error.'));
  await openSheet(client);

  await pressButton('Unlock for $4.99');

  expect(screen.getByText(/couldn’t complete the purchase/)).toBeOnTheScreen();
});

it('says when there is nothing to restore', async () => {
  const client = createLockedClient();
  client.purchases.restore.mockResolvedValue('notFound');
  await openSheet(client);

  await pressButton('Restore purchases');

  expect(screen.getByText(/no Regnal purchase to restore/)).toBeOnTheScreen();
});

it('requests the price again after a failure', async () => {
  const client = createLockedClient();
  client.purchases.getPrice.mockRejectedValueOnce(new AppError('purchase_failed', 'Store error.'));
  await openSheet(client);

  await pressButton('Try again');

  expect(await screen.findByText('Unlock for $4.99')).toBeOnTheScreen();
});

it('points to the iPhone app where there is no purchase', async () => {
  await openSheet(createLockedClient({ clientType: 'web' }));

  expect(screen.getByText(/sold in Regnal for iPhone/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Restore purchases' })).toBeNull();
});
