import { once } from 'node:events';
import { createServer } from 'node:net';

import { assertPortsAvailable } from './prerequisites';

const server = createServer();

afterAll(() => server.close());

it('names a busy port and the setting that avoids it', async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address();

  await expect(assertPortsAvailable('127.0.0.1', port)).rejects.toThrow(
    `Port ${port} is in use: stop the program that uses it, or set DEV_PORT=${port + 10}.`,
  );
});
