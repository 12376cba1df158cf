import { AppError } from '@regnal/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { pressButton } from '../../testing/press-button';
import { renderScreen } from '../../testing/render-screen';
import { WelcomeScreen } from '.';

const renderWelcome = (options?) =>
  renderScreen(<WelcomeScreen isSessionExpired={false} />, options);

async function requestLink(email) {
  await fireEvent.changeText(screen.getByLabelText('Email address'), email);
  await pressButton('Email me a sign-in link');
}

beforeEach(() => jest.useFakeTimers());

test('requesting a link says where it was sent', async () => {
  const { app } = await renderWelcome();

  await requestLink('ada@example.com');

  expect(app.requestSignInLink).toHaveBeenCalledWith('ada@example.com');
  expect(screen.getByText(/sign-in link to ada@example.com/)).toBeOnTheScreen();
});

test('a refused address shows its error and keeps the text', async () => {
  const { app } = await renderWelcome();
  app.requestSignInLink.mockRejectedValue(new AppError('invalid_email', 'Malformed.'));

  await requestLink('ada@');

  expect(screen.getByText('Enter an address like name@example.com.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Email address')).toHaveDisplayValue('ada@');
});

test('the link can be sent again', async () => {
  const { app } = await renderWelcome();
  await requestLink('ada@example.com');

  await pressButton('Send it again');

  expect(app.requestSignInLink).toHaveBeenCalledTimes(2);
  expect(screen.getByText('A new link is on its way.')).toBeOnTheScreen();
});

test('going back to the form keeps the address for correction', async () => {
  await renderWelcome();
  await requestLink('ada@exmaple.com');

  await pressButton('Use another address');

  expect(screen.getByLabelText('Email address')).toHaveDisplayValue('ada@exmaple.com');
});

test('the platform’s Apple button starts Sign in with Apple', async () => {
  const AppleSignInButton = ({ onPress }) => <Text onPress={onPress}>System button</Text>;
  const { app } = await renderWelcome({ services: { AppleSignInButton } });

  await fireEvent.press(screen.getByText('System button'));

  expect(app.signInWithApple).toHaveBeenCalledTimes(1);
});

test('Sign in with Apple is absent where the platform lacks it', async () => {
  await renderWelcome({ services: { appleSignIn: null } });

  expect(screen.queryByText('Sign in with Apple')).not.toBeOnTheScreen();
});

test('an expired session is explained', async () => {
  await renderScreen(<WelcomeScreen isSessionExpired />);

  expect(screen.getByText(/Your session ended/)).toBeOnTheScreen();
});
