import { splitIntoChunks } from '../async';
import { AppError } from '../errors';
import type { UserDatabase } from './user-database';

const SEPARATOR = ' ';
const MAX_ITEMS_PER_RECORD = 5_000;
/** A log with more records than this is rewritten when it loads, never while songs advance. */
const COMPACTION_RECORD_COUNT = 500;

/**
 * A growing list of strings that contain no space. Each append writes only the new items, in a
 * record whose key is the index of its first item.
 */
export class AppendLog {
  private loadedItems: string[] = [];

  constructor(
    private readonly database: UserDatabase,
    private readonly collection: string,
  ) {}

  get items(): readonly string[] {
    return this.loadedItems;
  }

  async load(): Promise<void> {
    const records = await this.database.storage.records.readCollection(this.collection);
    const items: string[] = [];
    for (const { key, value } of records.sort((a, b) => Number(a.key) - Number(b.key))) {
      if (Number(key) !== items.length) {
        const message = `Log "${this.collection}" has key ${key}; expected ${items.length}.`;
        throw new AppError('storage_corrupt', message);
      }
      items.push(...value.split(SEPARATOR));
    }
    this.loadedItems = items;
    if (records.length > COMPACTION_RECORD_COUNT) this.replace(items);
  }

  append(items: readonly string[]): void {
    for (const chunk of splitIntoChunks(items, MAX_ITEMS_PER_RECORD)) {
      const key = String(this.loadedItems.length);
      this.database.writer.put(this.collection, key, chunk.join(SEPARATOR));
      this.loadedItems.push(...chunk);
    }
  }

  replace(items: readonly string[]): void {
    this.database.writer.clear(this.collection);
    this.loadedItems = [];
    this.append(items);
  }
}
