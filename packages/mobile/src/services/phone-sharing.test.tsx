import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { phoneSharing } from './phone-sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function readSharedFile() {
  const file = new File(shareAsync.mock.lastCall[0]);
  return { name: file.name, text: await file.text() };
}

it('shares JSON as a file with the given name', async () => {
  await phoneSharing.shareJson('{"a":1}', 'export.json');

  expect(await readSharedFile()).toEqual({ name: 'export.json', text: '{"a":1}' });
});

it('shares a captured image from its path, replacing the previous one', async () => {
  const capture = new File(Paths.cache, 'capture.png');
  await new File(Paths.cache, 'card.png').write('old');
  await capture.write('new');

  await phoneSharing.shareImage(capture.uri.replace('file://', ''), 'card.png');

  expect(await readSharedFile()).toEqual({ name: 'card.png', text: 'new' });
});
