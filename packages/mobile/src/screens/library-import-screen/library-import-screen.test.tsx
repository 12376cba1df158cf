import { buildLibrarySong } from '@regnal/core/testing';
import { screen } from '@testing-library/react-native';

import { createFakeClient } from '../../testing/fake-client';
import { pressButton } from '../../testing/press-button';
import { renderScreen } from '../../testing/render-screen';
import { LibraryImportScreen } from '.';

const renderImport = (options) => renderScreen(<LibraryImportScreen />, options);

test('a running import shows its count and progress', async () => {
  await renderImport({
    library: { scan: { type: 'scanning', readCount: 3100, totalCount: 6200 } },
  });

  expect(screen.getByText('3,100')).toBeOnTheScreen();
  expect(screen.getByText('of 6,200 songs')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 50 });
});

test('an empty library can be refreshed', async () => {
  const { client } = await renderImport({ library: { lastScan: { songCount: 0 } } });

  await pressButton('Refresh');

  expect(screen.getByText(/^Your library is empty/)).toBeOnTheScreen();
  expect(client.library.scanLibrary).toHaveBeenCalledTimes(1);
});

test('a library of unplayable songs is not called empty', async () => {
  const client = createFakeClient({ library: { lastScan: { songCount: 0 } } });
  client.library.listUnplayableSongs.mockResolvedValue([buildLibrarySong()]);

  await renderImport({ client });

  expect(await screen.findByText(/^None of the songs in your library can play/)).toBeOnTheScreen();
});

test('a failed import gives its reason and can be retried', async () => {
  const { client } = await renderImport({
    library: { scan: { type: 'failed', errorCode: 'music_request_failed' } },
  });

  await pressButton('Try again');

  expect(screen.getByText(/Apple Music didn’t answer/)).toBeOnTheScreen();
  expect(client.library.scanLibrary).toHaveBeenCalledTimes(1);
});

test('an import that waits for the server can retry the connection', async () => {
  const { client } = await renderImport({ sync: { hasServerState: false, status: 'unreachable' } });

  await pressButton('Try again');

  expect(client.sync.syncNow).toHaveBeenCalledTimes(1);
});
