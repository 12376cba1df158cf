import { AppError } from '@regnal/core';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../../testing/press-button';
import { renderScreen } from '../../testing/render-screen';
import { LinkEmailScreen } from '.';

const appleAccount = { account: { email: null, hasAppleSignIn: true } };

async function submitEmail(email) {
  await fireEvent.changeText(screen.getByLabelText('Email address'), email);
  await pressButton('Email me a link');
}

it('requests a link for the typed address', async () => {
  const { client } = await renderScreen(<LinkEmailScreen />, appleAccount);

  await submitEmail('ada@example.com');

  expect(client.account.linkEmail).toHaveBeenCalledWith('ada@example.com');
  expect(screen.getByText('Check your email')).toBeOnTheScreen();
});

it('keeps a refused address beside its error', async () => {
  const { client } = await renderScreen(<LinkEmailScreen />, appleAccount);
  client.account.linkEmail.mockRejectedValue(new AppError('invalid_email', 'Malformed address.'));

  await submitEmail('ada@');

  expect(screen.getByText('Enter an address like name@example.com.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('ada@')).toBeOnTheScreen();
});

it('confirms when the account gains the address', async () => {
  const { client } = await renderScreen(<LinkEmailScreen />, appleAccount);

  await act(() =>
    client.account.store.setState(({ account }) => ({
      account: { ...account, email: 'ada@example.com' },
    })),
  );

  expect(screen.getByText('You can now sign in with ada@example.com.')).toBeOnTheScreen();
});
