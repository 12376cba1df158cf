import { AppError } from '@regnal/core';
import { buildLibrarySong } from '@regnal/core/testing';
import { act, screen } from '@testing-library/react-native';

import { createFakeClient } from '../../testing/fake-client';
import { pressButton } from '../../testing/press-button';
import { renderScreen } from '../../testing/render-screen';
import { buildSentence } from '../../testing/sentence-factory';
import { RecentlyPlayedScreen } from '.';

const harbor = buildLibrarySong({ libraryId: 'i.harbor', title: 'Harbor' });
const gull = buildLibrarySong({ libraryId: 'i.gull', title: 'Gull' });

function createClient(recentLibraryIds, options) {
  const client = createFakeClient(options);
  client.reign.listRecentLibraryIds.mockResolvedValue(recentLibraryIds);
  client.library.getSongs.mockResolvedValue([harbor, gull]);
  return client;
}

it('lists each song once, newest first', async () => {
  const client = createClient(['i.gull', 'i.harbor', 'i.gull']);

  await renderScreen(<RecentlyPlayedScreen />, { client });

  const titles = await screen.findAllByText(/^(Harbor|Gull)$/);
  expect(titles.map((title) => title.props.children)).toEqual(['Gull', 'Harbor']);
});

it('adds a song when the reign advances', async () => {
  const client = createClient(['i.harbor']);
  await renderScreen(<RecentlyPlayedScreen />, { client });

  client.reign.listRecentLibraryIds.mockResolvedValue(['i.gull', 'i.harbor']);
  await act(() =>
    client.reign.store.setState(({ current }) => ({ current: { ...current, position: 13 } })),
  );

  expect(await screen.findByText('Gull')).toBeOnTheScreen();
});

it('pardons a song from its row', async () => {
  const client = createClient(['i.harbor']);
  await renderScreen(<RecentlyPlayedScreen />, { client });

  await pressButton('Pardon Harbor');

  expect(client.sentences.createPardon).toHaveBeenCalledWith(harbor);
});

it('creates a sentence from its row after confirmation', async () => {
  const client = createClient(['i.harbor']);
  await renderScreen(<RecentlyPlayedScreen />, { client });

  await pressButton('Banish Harbor');
  await pressButton('Banish');

  expect(client.sentences.createSentence).toHaveBeenCalledWith(harbor);
});

it('offers no action for a banished song', async () => {
  const sentences = { banishedLibraryIds: new Set(['i.harbor']) };

  await renderScreen(<RecentlyPlayedScreen />, {
    client: createClient(['i.harbor'], { sentences }),
  });

  expect(await screen.findByText('Banished')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Harbor/ })).toBeNull();
});

it('counts the songs whose details are unavailable', async () => {
  await renderScreen(<RecentlyPlayedScreen />, { client: createClient(['i.deleted']) });

  expect(await screen.findByText('The details of 1 song aren’t available.')).toBeOnTheScreen();
});

it('lists the songs that the device knows while Apple Music cannot answer', async () => {
  const client = createClient(['i.deleted', 'i.harbor']);
  client.library.getSongs.mockRejectedValue(new AppError('music_request_failed', 'Offline.'));
  client.library.getKnownSongs.mockResolvedValue([harbor]);

  await renderScreen(<RecentlyPlayedScreen />, { client });

  expect(await screen.findByText('Harbor')).toBeOnTheScreen();
  expect(screen.getByText('The details of 1 song aren’t available.')).toBeOnTheScreen();
});

it('names a struck song although it has left the library', async () => {
  const sentences = { sentences: [buildSentence('Tide', { state: 'struck' })] };

  await renderScreen(<RecentlyPlayedScreen />, { client: createClient(['i.Tide'], { sentences }) });

  expect(await screen.findByText('Tide')).toBeOnTheScreen();
});

it('shows the empty state before the first song', async () => {
  await renderScreen(<RecentlyPlayedScreen />, { client: createClient([]) });

  expect(await screen.findByText('Nothing has played yet')).toBeOnTheScreen();
});

it('loads again after a failure', async () => {
  const client = createClient(['i.harbor']);
  client.library.getSongs.mockRejectedValueOnce(new AppError('music_request_failed', 'Timeout.'));
  await renderScreen(<RecentlyPlayedScreen />, { client });

  await pressButton('Try again');

  expect(await screen.findByText('Harbor')).toBeOnTheScreen();
});
