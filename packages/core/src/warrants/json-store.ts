import type { z } from 'zod';

import { AppError } from '../errors';
import { parseRecord } from '../storage';
import type { ValueStore } from './types';

/** A JSON value in a `ValueStore`. Methods reject with `storage_unavailable` or `storage_corrupt`. */
export class JsonStore<Value> {
  constructor(
    private readonly name: string,
    private readonly store: ValueStore,
    private readonly schema: z.ZodType<Value>,
  ) {}

  async read(): Promise<Value | null> {
    const json = await this.accessStore('read', () => this.store.read());
    return json === null ? null : parseRecord(this.schema, json, this.name);
  }

  write(value: Value): Promise<void> {
    return this.accessStore('write', () => this.store.write(JSON.stringify(value)));
  }

  delete(): Promise<void> {
    return this.accessStore('delete', () => this.store.delete());
  }

  private async accessStore<Result>(verb: string, access: () => Promise<Result>): Promise<Result> {
    try {
      return await access();
    } catch (cause) {
      throw new AppError('storage_unavailable', `Could not ${verb} the ${this.name}.`, { cause });
    }
  }
}
