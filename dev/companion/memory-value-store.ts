import type { ValueStore } from '@regnal/core/warrants';

export class MemoryValueStore implements ValueStore {
  value: string | null = null;

  async read(): Promise<string | null> {
    return this.value;
  }

  async write(value: string): Promise<void> {
    this.value = value;
  }

  async delete(): Promise<void> {
    this.value = null;
  }
}
