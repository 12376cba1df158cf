import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createEncryptedStore, createFileStore, loadInstallationId } from './file-stores';

const reversingCipher = {
  encryptStringAsync: async (text) => Buffer.from(text).reverse(),
  decryptStringAsync: async (bytes) => ({ result: bytes.reverse().toString() }),
};

let directory;
let filePath;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'regnal-companion-'));
  filePath = path.join(directory, 'value');
});

afterEach(() => rmSync(directory, { recursive: true }));

describe.each([
  ['a file store', () => createFileStore(filePath)],
  ['an encrypted store', () => createEncryptedStore(createFileStore(filePath), reversingCipher)],
])('%s', (_, openStore) => {
  test('reads null before the first write', async () => {
    expect(await openStore().read()).toBeNull();
  });

  test('keeps its last value across launches', async () => {
    await openStore().write('first');
    await openStore().write('夜 second');

    expect(await openStore().read()).toBe('夜 second');
  });

  test('reads null after a deletion', async () => {
    await openStore().write('value');

    await openStore().delete();

    expect(await openStore().read()).toBeNull();
  });
});

test('only the owner can read a stored file', async () => {
  await createFileStore(filePath).write('value');

  expect(statSync(filePath).mode & 0o777).toBe(0o600);
});

test('an unreadable file is an error, not an absent value', async () => {
  await expect(createFileStore(directory).read()).rejects.toMatchObject({ code: 'EISDIR' });
});

test('an encrypted store writes only the ciphertext', async () => {
  await createEncryptedStore(createFileStore(filePath), reversingCipher).write('token');

  expect(atob(readFileSync(filePath, 'utf8'))).toBe('nekot');
});

test('the installation ID is constant', async () => {
  const installationId = await loadInstallationId(createFileStore(filePath));

  expect(await loadInstallationId(createFileStore(filePath))).toBe(installationId);
});
