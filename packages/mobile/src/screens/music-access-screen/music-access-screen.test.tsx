import { AppError } from '@regnal/core';
import { screen } from '@testing-library/react-native';

import { pressButton } from '../../testing/press-button';
import { renderScreen } from '../../testing/render-screen';
import { MusicAccessScreen } from '.';

const renderStatus = (musicAccessStatus, options?) =>
  renderScreen(<MusicAccessScreen hasReign={false} />, { musicAccessStatus, ...options });

test.each([
  ['checking', 'Checking Apple Music'],
  ['denied', 'Turn on Media & Apple Music'],
  ['restricted', 'Tap Content & Privacy Restrictions'],
  ['noSubscription', 'Start or renew your subscription'],
  ['syncLibraryOff', 'Tap Apps, then Music'],
  ['unreachable', 'Check Wi-Fi or mobile data'],
])('the status %s shows "%s"', async (status, expected) => {
  await renderStatus(status);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('access is requested by the button', async () => {
  const { client } = await renderStatus('notDetermined');

  await pressButton('Connect Apple Music');

  expect(client.musicAccess.requestAccess).toHaveBeenCalledTimes(1);
});

test('denied access leads to the system settings', async () => {
  const { services } = await renderStatus('denied');

  await pressButton('Open Settings');

  expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
});

test('a retry that changes nothing says so', async () => {
  await renderStatus('denied');

  await pressButton('Try again');

  expect(screen.getByText('Nothing has changed yet.')).toBeOnTheScreen();
});

test('a browser asks again after a denial, and explains a blocked popup', async () => {
  const { client } = await renderStatus('denied', { services: { openSystemSettings: null } });
  client.musicAccess.requestAccess.mockRejectedValue(new AppError('popup_blocked', 'Blocked.'));

  await pressButton('Connect Apple Music');

  expect(screen.getByText(/Allow pop-ups/)).toBeOnTheScreen();
});
