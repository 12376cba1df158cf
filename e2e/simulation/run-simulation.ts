import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import { findServerPython } from '../support/server-python';
import type { ScheduleRequest, ScheduleResult } from './worker';

const MAX_DEFAULT_WORKER_COUNT = 4;

const optionsSchema = z.object({
  count: z.coerce.number().int().positive().default(60),
  seed: z.coerce.number().int().nonnegative().default(1),
  workers: z.coerce
    .number()
    .int()
    .positive()
    .default(Math.min(availableParallelism(), MAX_DEFAULT_WORKER_COUNT)),
  verbose: z.boolean().default(false),
});

async function runWorker(
  pythonPath: string,
  seeds: number[],
  isVerbose: boolean,
): Promise<ScheduleResult[]> {
  const worker = fork(join(__dirname, 'worker.ts'), [pythonPath]);
  const exit = once(worker, 'exit');
  const results: ScheduleResult[] = [];
  for (let seed = seeds.shift(); seed !== undefined; seed = seeds.shift()) {
    worker.send({ seed, isVerbose } satisfies ScheduleRequest);
    const [result] = await Promise.race([once(worker, 'message'), exit.then(() => [])]);
    if (!result) throw new Error(`The worker exited during seed ${seed}.`);
    printResult(seed, result as ScheduleResult);
    results.push(result as ScheduleResult);
  }
  worker.disconnect();
  await exit;
  return results;
}

function printResult(seed: number, { violations, log }: ScheduleResult): void {
  if (log.length > 0) console.log([`Seed ${seed}:`, ...log].join('\n'));
  if (violations.length === 0) return;
  console.log(`FAILED seed ${seed}: ${violations[0]}`);
  console.log(`Replay: npm run test:simulation -- --seed ${seed} --count 1\n`);
}

async function runSimulation(): Promise<void> {
  const { values } = parseArgs({
    options: {
      count: { type: 'string' },
      seed: { type: 'string' },
      workers: { type: 'string' },
      verbose: { type: 'boolean' },
    },
  });
  const { count, seed, workers, verbose } = optionsSchema.parse(values);
  const seeds = Array.from({ length: count }, (_, index) => seed + index);
  const pythonPath = findServerPython();
  const runs = Array.from({ length: Math.min(workers, count) }, () =>
    runWorker(pythonPath, seeds, verbose),
  );
  const results = (await Promise.all(runs)).flat();

  const failedCount = results.filter(({ violations }) => violations.length > 0).length;
  const requestCount = results.reduce((total, result) => total + result.requestCount, 0);
  console.log(`Seeds ${seed} to ${seed + count - 1} sent ${requestCount} requests.`);
  console.log(`${count - failedCount} passed, ${failedCount} failed`);
  process.exitCode = failedCount > 0 ? 1 : 0;
}

void runSimulation();
