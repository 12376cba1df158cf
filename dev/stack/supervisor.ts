import { type ChildProcess, spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import { setTimeout as delay } from 'node:timers/promises';

import { SetupError } from './setup-error';

const SHUTDOWN_TIMEOUT_MS = 5_000;
const PARENT_POLL_INTERVAL_MS = 500;

export interface ProcessOptions {
  command: string;
  args: string[];
  workingDirectory: string;
  environment: Record<string, string>;
  /** Receives each line of standard output and standard error. */
  onLine(line: string): void;
}

/** npm forwards SIGTERM to the shell that runs its script, and dash exits without passing it on. */
function onParentExit(listener: () => void): void {
  const parentPid = process.ppid;
  setInterval(() => {
    if (process.ppid !== parentPid) listener();
  }, PARENT_POLL_INTERVAL_MS).unref();
}

/** Ends every child process on a signal, or when one service or the parent process exits. */
export class Supervisor {
  private readonly children = new Set<ChildProcess>();
  private isStopping = false;

  constructor() {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => this.stop(0));
    onParentExit(() => this.stop(0));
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
