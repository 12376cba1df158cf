import { type ChildProcess, spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import { setTimeout as delay } from 'node:timers/promises';

import { SetupError } from './setup-error';

const SHUTDOWN_TIMEOUT_MS = 5_000;
const STARTUP_TIMEOUT_MS = 180_000;
const POLL_INTERVAL_MS = 200;

export interface ProcessOptions {
  command: string;
  args: string[];
  workingDirectory: string;
  environment: Record<string, string>;
  /** Receives each line of standard output and standard error. */
  onLine(line: string): void;
}

/** Ends every child process when one service exits or this process is told to stop. */
export class Supervisor {
  private readonly children = new Set<ChildProcess>();
  private isStopping = false;

  constructor() {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => this.stop(0));
    process.on('exit', () => this.children.forEach((child) => child.kill('SIGKILL')));
  }

  /** Starts a process that runs for as long as the stack does. */
  startService(options: ProcessOptions): void {
    this.spawnProcess(options).on('close', (exitCode) => this.stop(exitCode === 0 ? 0 : 1));
  }

  /** Resolves when the process has succeeded. If it fails, the stack stops. */
  runTask(options: ProcessOptions): Promise<void> {
    return new Promise((resolve) => {
      this.spawnProcess(options).on('close', (exitCode) =>
        exitCode === 0 ? resolve() : this.stop(1),
      );
    });
  }

  stop(exitCode: number): void {
    if (this.isStopping) return;
    this.isStopping = true;
    const exits = [...this.children].map(
      (child) => new Promise((resolve) => child.on('exit', resolve).kill('SIGTERM')),
    );
    void Promise.race([Promise.all(exits), delay(SHUTDOWN_TIMEOUT_MS)]).then(() =>
      process.exit(exitCode),
    );
  }

  private spawnProcess(options: ProcessOptions): ChildProcess {
    const child = spawn(options.command, options.args, {
      cwd: options.workingDirectory,
      env: { ...process.env, ...options.environment },
      stdio: ['ignore', 'pipe', 'pipe'],
    });
    this.children.add(child);
    child.on('exit', () => this.children.delete(child));
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', options.onLine);
    }
    return child;
  }
}

/** Runs `startStack`, and prints a `SetupError` as its one line. */
export function runSupervised(startStack: (supervisor: Supervisor) => Promise<void>): void {
  const supervisor = new Supervisor();
  startStack(supervisor).catch((error: unknown) => {
    console.error(error instanceof SetupError ? error.message : error);
    supervisor.stop(1);
  });
}

export async function waitUntilResponding(url: string): Promise<void> {
  const signal = AbortSignal.timeout(STARTUP_TIMEOUT_MS);
  while (!signal.aborted) {
    const [request] = await Promise.allSettled([fetch(url, { signal })]);
    if (request.status === 'fulfilled' && request.value.ok) return;
    await delay(POLL_INTERVAL_MS);
  }
  throw new SetupError(`${url} did not respond within ${STARTUP_TIMEOUT_MS / 1_000} s.`);
}
