import { AppError } from '@regnal/core';
import { act, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { pressButton } from '../../testing/press-button';
import { renderScreen } from '../../testing/render-screen';
import { SignInLinkScreen } from '.';

jest.mock('expo-linking');

async function renderLink({ token = 'abc', isSignedIn = false, clientType = 'phone' } = {}) {
  const onDismiss = jest.fn();
  const { app } = await renderScreen(
    <SignInLinkScreen token={token} activateTab={async () => {}} onDismiss={onDismiss} />,
    { clientType },
  );
  if (!isSignedIn) await act(() => app.store.setState({ phase: 'signedOut' }, true));
  return { app, onDismiss };
}

test('opening the link does not consume the token', async () => {
  const { app } = await renderLink();

  expect(app.verifySignInLink).not.toHaveBeenCalled();
});

test('the button verifies the token and dismisses the screen', async () => {
  const { app, onDismiss } = await renderLink();

  await pressButton('Sign in');

  expect(app.verifySignInLink).toHaveBeenCalledWith('abc');
  expect(onDismiss).toHaveBeenCalled();
});

test('an expired link offers a new one', async () => {
  const { app } = await renderLink();
  app.verifySignInLink.mockRejectedValue(new AppError('link_expired', 'Expired.'));

  await pressButton('Sign in');

  expect(screen.getByText('This link has expired')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Get a new link' })).toBeOnTheScreen();
});

test('a network failure leaves the link usable', async () => {
  const { app } = await renderLink();
  app.verifySignInLink.mockRejectedValue(new AppError('network_unavailable', 'Offline.'));

  await pressButton('Sign in');

  expect(screen.getByText(/can’t reach its server/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeEnabled();
});

test('a link without a token is reported as broken', async () => {
  await renderLink({ token: '' });

  expect(screen.getByText('This link no longer works')).toBeOnTheScreen();
});

test('a signed-in listener is told that the link may switch accounts', async () => {
  await renderLink({ isSignedIn: true });

  expect(screen.getByText(/switches to that address’s account/)).toBeOnTheScreen();
});

test('the web client can pass the link to the phone app', async () => {
  await renderLink({ clientType: 'web' });

  await pressButton('Open in the Regnal app');

  expect(openURL).toHaveBeenCalledWith('regnal://sign-in#token=abc');
});
