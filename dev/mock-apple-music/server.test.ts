import { createControlClient, createHttpTransport } from './client';
import { startMockServer } from './server';

const LIST_SONGS = { method: 'GET', path: '/v1/me/library/songs' };

let server;

beforeAll(async () => {
  server = await startMockServer();
});

afterAll(() => server.close());

async function openLibrary(userToken, options) {
  const connection = { baseUrl: server.url, userToken };
  const control = createControlClient(connection);
  await control.resetLibrary(options);
  return { control, transport: createHttpTransport(connection) };
}

test('each user token has its own library', async () => {
  const first = await openLibrary('first', { songCount: 3 });
  const second = await openLibrary('second', { songCount: 3 });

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
  const { control, transport } = await openLibrary('dropped');
  await control.injectFault({ effect: { type: 'disconnect' } });

  await expect(transport(LIST_SONGS)).rejects.toMatchObject({ code: 'network_unavailable' });
});

test('an artwork URL serves an image of the requested size', async () => {
  const { transport } = await openLibrary('artwork');
  const { url } = (await transport(LIST_SONGS)).body.data[0].attributes.artwork;

  const response = await fetch(url.replace('{w}x{h}', '96x96'));

  expect(response.headers.get('Content-Type')).toBe('image/svg+xml');
  expect(await response.text()).toContain('width="96"');
});

test('an invalid setting is refused by name', async () => {
  const { control } = await openLibrary('invalid');

  await expect(control.updateSettings({ latencyMs: -1 })).rejects.toMatchObject({
    code: 'invalidRequest',
    message: expect.stringContaining('latencyMs'),
  });
});

test('a control request without an array of parameters gets 400', async () => {
  const response = await fetch(`${server.url}/control/default/getSongCount`, { method: 'POST' });

  expect(response.status).toBe(400);
});

test('the root serves the control page', async () => {
  expect(await (await fetch(server.url)).text()).toContain('<title>Mock Apple Music</title>');
});
