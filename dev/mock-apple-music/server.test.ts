import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createControlClient, createHttpTransport } from './client';
import { readLibraryFile, startMockServer } from './server';

const LIST_SONGS = { method: 'GET', path: '/v1/me/library/songs' };

let server;
let directory;

beforeAll(async () => {
  server = await startMockServer();
  directory = await mkdtemp(path.join(tmpdir(), 'regnal-library-'));
});

afterAll(async () => {
  await server.close();
  await rm(directory, { recursive: true });
});

async function connect(userToken, options) {
  const connection = { baseUrl: server.url, userToken };
  const control = createControlClient(connection);
  await control.resetLibrary(options);
  return { control, transport: createHttpTransport(connection) };
}

test('each user token has its own library', async () => {
  const first = await connect('first', { songCount: 3 });
  const second = await connect('second', { songCount: 3 });

  await first.control.addSong();

  expect((await first.transport(LIST_SONGS)).body.meta.total).toBe(4);
  expect((await second.transport(LIST_SONGS)).body.meta.total).toBe(3);
});

test('an unknown user token gets 403', async () => {
  const transport = createHttpTransport({ baseUrl: server.url, userToken: 'unknown' });

  expect((await transport(LIST_SONGS)).status).toBe(403);
});

test('a request with no developer token gets 401', async () => {
  expect((await fetch(server.url + LIST_SONGS.path)).status).toBe(401);
});

test('a dropped connection rejects with network_unavailable', async () => {
  const { control, transport } = await connect('dropped');
  await control.injectFault({ effect: { type: 'disconnect' } });

  await expect(transport(LIST_SONGS)).rejects.toMatchObject({ code: 'network_unavailable' });
});

test('an artwork URL serves an image of the requested size', async () => {
  const { transport } = await connect('artwork');
  const { url } = (await transport(LIST_SONGS)).body.data[0].attributes.artwork;

  const response = await fetch(url.replace('{w}x{h}', '96x96'));

  expect(response.headers.get('Content-Type')).toBe('image/svg+xml');
  expect(await response.text()).toContain('width="96"');
});

test('an invalid setting is refused by name', async () => {
  const { control } = await connect('invalid');

  await expect(control.updateSettings({ latencyMs: -1 })).rejects.toMatchObject({
    code: 'invalidRequest',
    message: expect.stringContaining('latencyMs'),
  });
});

test('a library file is read with its IDs', async () => {
  const songs = [{ libraryId: 'i.a', title: 'Été', durationMs: 1_000 }];
  const filePath = path.join(directory, 'valid.json');
  await writeFile(filePath, JSON.stringify(songs));

  expect(await readLibraryFile(filePath)).toEqual(songs);
});

test('an invalid library file is refused with the field at fault', async () => {
  const filePath = path.join(directory, 'invalid.json');
  await writeFile(filePath, '[{"title": "No duration"}]');

  await expect(readLibraryFile(filePath)).rejects.toThrow('[0].durationMs');
});
