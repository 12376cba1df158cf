import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';

import { SERVER_DIRECTORY } from '@regnal/dev/stack/settings';
import { waitUntilResponding } from '@regnal/dev/stack/wait-until-responding';

import { findServerPython } from '../support/server-python';

/** The development server as a child process. */
export class ServerProcess {
  readonly apiUrl: string;
  /** The standard error of every run. */
  output = '';
  private readonly pythonPath = findServerPython();
  private child: ChildProcess | null = null;

  constructor(
    private readonly port: number,
    private readonly databaseUrl: string,
  ) {
    this.apiUrl = `http://127.0.0.1:${port}`;
  }

  async start(): Promise<void> {
    this.child = spawn(this.pythonPath, ['-m', 'dev'], {
      cwd: SERVER_DIRECTORY,
      env: {
        ...process.env,
        DATABASE_URL: this.databaseUrl,
        API_HOST: '127.0.0.1',
        API_PORT: String(this.port),
        SMTP_PORT: '0',
      },
      stdio: ['ignore', 'ignore', 'pipe'],
    });
    this.child.stderr?.on('data', (chunk) => (this.output += chunk));
    await this.waitUntilHealthy();
  }

  waitUntilHealthy(): Promise<void> {
    return waitUntilResponding(`${this.apiUrl}/health`);
  }

  async kill(): Promise<void> {
    if (this.child?.kill('SIGKILL')) await once(this.child, 'exit');
  }
}
