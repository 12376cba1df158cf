import { screen } from '@testing-library/react-native';

import { renderScreen } from '../../testing/render-screen';
import { StoredDataScreen } from '.';

it.each([
  'Your account',
  'Your reigns',
  'Banished and pardoned songs',
  'Paired Macs',
  'Your purchase',
])('discloses that the server stores %p', async (title) => {
  await renderScreen(<StoredDataScreen />);

  expect(screen.getByText(title)).toBeOnTheScreen();
});
