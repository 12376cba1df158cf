import type { SessionStore } from '@regnal/core';

export class MemorySessionStore implements SessionStore {
  value: string | null = null;

  async readSession(): Promise<string | null> {
    return this.value;
  }

  async writeSession(value: string): Promise<void> {
    this.value = value;
  }

  async deleteSession(): Promise<void> {
    this.value = null;
  }
}
