import type { RecordMutation, RecordStore } from '../ports';

/**
 * Collects mutations for the next commit. Services change their memory and stage the matching
 * mutations in one synchronous step, so a commit always stores a consistent state.
 */
export class RecordWriter {
  private staged: RecordMutation[] = [];
  private lastCommit = Promise.resolve();

  constructor(private readonly records: RecordStore) {}

  put(collection: string, key: string, value: string): void {
    this.staged.push({ type: 'put', collection, key, value });
  }

  delete(collection: string, key: string): void {
    this.staged.push({ type: 'delete', collection, key });
  }

  clear(collection: string): void {
    this.staged.push({ type: 'clear', collection });
  }

  /** Resolves when everything staged before this call is durable. */
  commit(): Promise<void> {
    if (this.staged.length > 0) {
      this.lastCommit = this.records.commit(this.staged);
      this.staged = [];
    }
    return this.lastCommit;
  }
}
