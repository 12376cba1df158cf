import { z, type ZodType } from 'zod';

import { AppError } from '../errors';
import type { UserStorage } from '../ports';
import { parseRecord } from './parse-record';
import { RecordWriter } from './record-writer';

const VALUE_COLLECTION = 'values';
const FORMAT_VERSION = 1;

/** One JSON record, cached in memory. `set` stages it for the next commit. */
export interface StoredValue<T> {
  get(): T;
  set(value: T): void;
}

/** One account's storage, with the writer that all of its services share. */
export class UserDatabase {
  readonly writer: RecordWriter;

  private constructor(readonly storage: UserStorage) {
    this.writer = new RecordWriter(storage.records);
  }

  static async open(storage: UserStorage): Promise<UserDatabase> {
    const database = new UserDatabase(storage);
    const version = await database.readValue('formatVersion', z.number().nullable(), null);
    if (version.get() === null) {
      version.set(FORMAT_VERSION);
    } else if (version.get() !== FORMAT_VERSION) {
      const message = `Stored formatVersion is ${version.get()}; expected ${FORMAT_VERSION}.`;
      throw new AppError('storage_corrupt', message);
    }
    return database;
  }

  async readValue<T>(key: string, schema: ZodType<T>, initialValue: T): Promise<StoredValue<T>> {
    let text = await this.storage.records.readRecord(VALUE_COLLECTION, key);
    let value = text === null ? initialValue : parseRecord(schema, text, key);
    return {
      get: () => value,
      set: (newValue) => {
        const newText = JSON.stringify(newValue);
        if (newText === text) return;
        value = newValue;
        text = newText;
        this.writer.put(VALUE_COLLECTION, key, newText);
      },
    };
  }
}
