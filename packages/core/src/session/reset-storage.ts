import type { PlatformPorts, StoredRecord } from '../ports';
import { OUTBOX_COLLECTION, outboxItemSchema, RATING_COLLECTION } from '../sentences';
import { parseRecord } from '../storage';

type ResetPorts = Pick<PlatformPorts, 'storage' | 'logError'>;

/** Empties one account's storage, except for the unsent decisions that can still be read. */
export async function resetUserStorage(ports: ResetPorts, userId: string): Promise<void> {
  const outboxRecords = await readIntactRecords(ports, userId, OUTBOX_COLLECTION);
  const ratingRecords = await readIntactRecords(ports, userId, RATING_COLLECTION);
  await ports.storage.deleteUserStorage(userId);

  const storage = await ports.storage.openUserStorage(userId);
  try {
    await storage.records.commit(
      [...outboxRecords.filter(isValidOutboxRecord), ...ratingRecords].map((record) => ({
        type: 'put',
        ...record,
      })),
    );
  } finally {
    await storage.close();
  }
}

async function readIntactRecords(
  ports: ResetPorts,
  userId: string,
  collection: string,
): Promise<(StoredRecord & { collection: string })[]> {
  try {
    const storage = await ports.storage.openUserStorage(userId);
    const records = await storage.records.readCollection(collection).finally(() => storage.close());
    return records.map((record) => ({ ...record, collection }));
  } catch (error) {
    ports.logError(error);
    return [];
  }
}

function isValidOutboxRecord({ key, value }: StoredRecord): boolean {
  try {
    parseRecord(outboxItemSchema, value, key);
    return true;
  } catch {
    return false;
  }
}
