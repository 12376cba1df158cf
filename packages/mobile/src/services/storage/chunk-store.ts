import type { ChunkStore } from '@regnal/core';

/** The part of AsyncStorage that storage uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

function getNamespace(userId: string): string {
  return `chunks/v1/${userId}/`;
}

async function deleteKeys(
  storage: KeyValueStorage,
  shouldDelete: (key: string) => boolean,
): Promise<void> {
  const keys = (await storage.getAllKeys()).filter(shouldDelete);
  if (keys.length > 0) await storage.multiRemove(keys);
}

/** AsyncStorage's `multi` methods reject an empty list, hence the length checks. */
export function createChunkStore(storage: KeyValueStorage, userId: string): ChunkStore {
  const namespace = getNamespace(userId);
  return {
    async readChunks(keys) {
      if (keys.length === 0) return [];
      const values = new Map(await storage.multiGet(keys.map((key) => namespace + key)));
      return keys.map((key) => values.get(namespace + key) ?? null);
    },
    async writeChunks(chunks) {
      if (chunks.length === 0) return;
      await storage.multiSet(chunks.map(({ key, value }) => [namespace + key, value]));
    },
    deleteChunksExcept: (keyPrefix) =>
      deleteKeys(
        storage,
        (key) => key.startsWith(namespace) && !key.startsWith(namespace + keyPrefix),
      ),
  };
}

export function deleteUserChunks(storage: KeyValueStorage, userId: string): Promise<void> {
  return deleteKeys(storage, (key) => key.startsWith(getNamespace(userId)));
}
