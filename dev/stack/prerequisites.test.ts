import { once } from 'node:events';
import { createServer } from 'node:net';

import { assertPortsAvailable } from './prerequisites';

it('names a busy port and the setting that avoids it', async () => {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();

  await expect(assertPortsAvailable('127.0.0.1', port)).rejects.toThrow(
    `Port ${port} is in use: stop the program that uses it, or set DEV_PORT=${port + 10}.`,
  );

  server.close();
});
