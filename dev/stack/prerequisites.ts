import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

import { getPort, SERVICE_NAMES } from '../addresses';
import { SERVER_DIRECTORY } from './settings';
import { SetupError } from './setup-error';

export function assertServerPackagesInstalled(): void {
  const { error, status } = spawnSync(
    'poetry',
    ['run', 'python', '-c', 'import aiosmtpd, fastapi, regnal_server'],
    { cwd: SERVER_DIRECTORY },
  );
  if (error) {
    throw new SetupError(
      'Poetry was not found: install it (https://python-poetry.org), then run `poetry -C server install`.',
    );
  }
  if (status !== 0) {
    throw new SetupError("The server's packages are missing: run `poetry -C server install`.");
  }
}

export async function assertPortsAvailable(host: string, basePort: number): Promise<void> {
  for (const serviceName of SERVICE_NAMES) {
    const port = getPort(basePort, serviceName);
    const server = createServer().listen(port, host);
    try {
      await once(server, 'listening');
    } catch (cause) {
      const isPortInUse = (cause as NodeJS.ErrnoException).code === 'EADDRINUSE';
      throw new SetupError(
        isPortInUse
          ? `Port ${port} is in use: stop the program that uses it, or set DEV_PORT=${basePort + 10}.`
          : `Cannot listen on ${host}:${port}: set DEV_PORT to another port.`,
        { cause },
      );
    }
    await once(server.close(), 'close');
  }
}
