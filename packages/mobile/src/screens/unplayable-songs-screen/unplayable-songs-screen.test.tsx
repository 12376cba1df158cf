import { buildLibrarySong } from '@regnal/core/testing';
import { screen } from '@testing-library/react-native';

import { createFakeClient } from '../../testing/fake-client';
import { renderScreen } from '../../testing/render-screen';
import { UnplayableSongsScreen } from '.';

it('lists the songs that cannot play', async () => {
  const client = createFakeClient();
  client.library.listUnplayableSongs.mockResolvedValue([buildLibrarySong({ title: 'Harbor' })]);

  await renderScreen(<UnplayableSongsScreen />, { client });

  expect(await screen.findByText('Harbor')).toBeOnTheScreen();
});

it('says so when every song can play', async () => {
  await renderScreen(<UnplayableSongsScreen />);

  expect(await screen.findByText('Every song can play')).toBeOnTheScreen();
});
