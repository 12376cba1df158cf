/** Starts its own server, and runs the seeds that the parent process sends, one at a time. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { SERVER_DIRECTORY } from '@regnal/dev/stack/settings';

import { formatError } from './log-format';
import { runSchedule } from './schedule';
import { World } from './world';

export interface ScheduleRequest {
  seed: number;
  isVerbose: boolean;
}

export interface ScheduleResult {
  violations: string[];
  log: string[];
  requestCount: number;
}

const [pythonPath = ''] = process.argv.slice(2);
const server = spawn(pythonPath, ['-m', 'dev.simulation'], {
  cwd: SERVER_DIRECTORY,
  // No schedule restarts PostgreSQL, so a commit need not wait for the disk.
  env: { ...process.env, PGOPTIONS: '-c synchronous_commit=off' },
  stdio: ['pipe', 'pipe', 'inherit'],
});
const apiUrl = once(createInterface({ input: server.stdout }), 'line').then(([url]) => String(url));
server.on('exit', (exitCode) => process.exit(exitCode ?? 1));
process.on('disconnect', () => server.stdin.end());

let world: World | null = null;
process.on('unhandledRejection', (error) => {
  if (!world) throw error;
  world.checkInvariant(false, `Unhandled rejection: ${formatError(error)}`);
});

/** Core yields to the UI with `setTimeout`, and takes its jitter from `Math.random`. */
function replaceGlobals({ scheduler, random }: World): void {
  Object.assign(globalThis, {
    setTimeout: (callback: () => void, delayMs = 0) => scheduler.startTimer(delayMs, callback),
  });
  Math.random = () => random.getFraction();
}

async function handleRequest({ seed, isVerbose }: ScheduleRequest): Promise<ScheduleResult> {
  world = new World(seed, await apiUrl);
  replaceGlobals(world);
  await runSchedule(world);
  const { violations, api } = world;
  const log = isVerbose || violations.length > 0 ? world.formatLog() : [];
  return { violations, log, requestCount: api.requestCount };
}

process.on('message', async (request: ScheduleRequest) => {
  process.send?.(await handleRequest(request));
});
