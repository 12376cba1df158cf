/** Kills the server and crashes its database while real clients write. */
import assert from 'node:assert/strict';
import { setTimeout as delay } from 'node:timers/promises';

import type { RegnalClient } from '@regnal/core';

import { findFreePort } from '../support/free-port';
import { LoadAccount } from './load-account';
import { ScratchCluster } from './scratch-cluster';
import { ServerProcess } from './server-process';

const ACCOUNT_COUNT = 3;
const WRITES_BETWEEN_OUTAGES = 12;
const WAIT_TIMEOUT_MS = 180_000;
const POLL_INTERVAL_MS = 50;

async function waitUntil(description: string, condition: () => boolean): Promise<void> {
  const signal = AbortSignal.timeout(WAIT_TIMEOUT_MS);
  while (!condition()) {
    assert(!signal.aborted, `Timed out waiting until ${description}.`);
    await delay(POLL_INTERVAL_MS);
  }
}

async function waitForNewWrites(accounts: LoadAccount[]): Promise<void> {
  await Promise.all(
    accounts.map(({ acknowledgedWrites }) => {
      const expectedCount = acknowledgedWrites.size + WRITES_BETWEEN_OUTAGES;
      return waitUntil('a phone writes again', () => acknowledgedWrites.size >= expectedCount);
    }),
  );
}

async function checkAcknowledgedWrites(account: LoadAccount): Promise<void> {
  const acknowledgedWrites = [...account.acknowledgedWrites];
  const storedWrites = await account.readStoredWrites();
  const lostWrites = acknowledgedWrites.filter((write) => !storedWrites.has(write));
  assert.deepEqual(lostWrites, []);
}

function countWrites({ reign, sentences }: RegnalClient): number {
  const { banishedLibraryIds, pardons } = sentences.store.getState();
  return (reign.store.getState().current?.position ?? 0) + banishedLibraryIds.size + pardons.size;
}

/** The browser learns of the writes only through `/updates`, so its socket must have recovered. */
async function checkRecovery(account: LoadAccount): Promise<void> {
  const { browser, expectedWrites } = account;
  await waitUntil('the browser has every write', () => countWrites(browser) >= expectedWrites.size);
  assert.deepEqual(await account.readStoredWrites(), expectedWrites);
  assert.deepEqual(account.errors, []);
}

async function runOutages(
  cluster: ScratchCluster,
  server: ServerProcess,
  accounts: LoadAccount[],
): Promise<void> {
  const serverOutage = { begin: () => server.kill(), end: () => server.start() };
  const databaseOutage = {
    begin: () => cluster.crash(),
    end: () => cluster.start().then(() => server.waitUntilHealthy()),
  };
  for (const outage of [databaseOutage, serverOutage, databaseOutage, serverOutage]) {
    await waitForNewWrites(accounts);
    await outage.begin();
    await waitUntil('each phone reports the server as unreachable', () =>
      accounts.every(({ phone }) => phone.sync.store.getState().status === 'unreachable'),
    );
    for (const account of accounts) account.isIsolated = true;
    await outage.end();
    for (const account of accounts) await checkAcknowledgedWrites(account);
    for (const account of accounts) account.isIsolated = false;
  }
  await waitForNewWrites(accounts);
}

async function runOutageTest(): Promise<void> {
  const cluster = new ScratchCluster(await findFreePort());
  const server = new ServerProcess(await findFreePort(), cluster.databaseUrl);
  const accounts = Array.from(
    { length: ACCOUNT_COUNT },
    (_, index) => new LoadAccount(server.apiUrl, `listener-${index}@example.com`),
  );
  const loadController = new AbortController();
  try {
    await cluster.initialize();
    await cluster.start();
    await server.start();
    for (const account of accounts) await account.signIn();
    await Promise.all([
      ...accounts.map((account) => account.generateLoad(loadController.signal)),
      runOutages(cluster, server, accounts).finally(() => loadController.abort()),
    ]);
    for (const account of accounts) await checkRecovery(account);
    const writeCount = accounts.reduce((sum, account) => sum + account.expectedWrites.size, 0);
    console.log(`All ${writeCount} writes are stored.\n1 passed, 0 failed`);
  } catch (error) {
    console.error(server.output, error);
    console.log('0 passed, 1 failed');
    process.exitCode = 1;
  } finally {
    loadController.abort();
    await Promise.all(accounts.map((account) => account.stop()));
    await server.kill();
    await cluster.delete();
  }
}

void runOutageTest();
