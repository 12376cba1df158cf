import type { SessionStore } from '@regnal/core';

export class MemorySessionStore implements SessionStore {
  /** While false, `readSession` rejects, as a locked keychain does. */
  isReadable = true;
  /** While false, `writeSession` and `deleteSession` reject. */
  isWritable = true;

  constructor(public value: string | null = null) {}

  async readSession(): Promise<string | null> {
    if (!this.isReadable) throw new Error('The session store is unreadable');
    return this.value;
  }

  async writeSession(value: string): Promise<void> {
    this.setValue(value);
  }

  async deleteSession(): Promise<void> {
    this.setValue(null);
  }

  private setValue(value: string | null): void {
    if (!this.isWritable) throw new Error('The session store is not writable');
    this.value = value;
  }
}
