import { randomUUID } from 'node:crypto';
import { readFile, rm } from 'node:fs/promises';

import type { ValueStore } from '@regnal/core/warrants';
import type { SafeStorage } from 'electron';
import writeFileAtomic from 'write-file-atomic';

/** A write goes to a temporary file, which is flushed to disk and then renamed to `filePath`. */
export function createFileStore(filePath: string): ValueStore {
  return {
    async read() {
      try {
        return await readFile(filePath, 'utf8');
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
        throw error;
      }
    },
    write: (value) => writeFileAtomic(filePath, value, { mode: 0o600 }),
    delete: () => rm(filePath, { force: true }),
  };
}

/** Encrypts the value of `store` with a key that macOS keeps in the login keychain. */
export function createEncryptedStore(
  store: ValueStore,
  safeStorage: Pick<SafeStorage, 'encryptStringAsync' | 'decryptStringAsync'>,
): ValueStore {
  return {
    async read() {
      const ciphertext = await store.read();
      if (ciphertext === null) return null;
      const { result } = await safeStorage.decryptStringAsync(Buffer.from(ciphertext, 'base64'));
      return result;
    },
    async write(value) {
      const ciphertext = await safeStorage.encryptStringAsync(value);
      await store.write(ciphertext.toString('base64'));
    },
    delete: () => store.delete(),
  };
}

/** Returns the UUID in `store`, which the first call creates. */
export async function loadInstallationId(store: ValueStore): Promise<string> {
  const storedId = await store.read();
  if (storedId !== null) return storedId;
  const installationId = randomUUID();
  await store.write(installationId);
  return installationId;
}
