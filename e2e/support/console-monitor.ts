import type { BrowserContext } from '@playwright/test';

/** Collects the warnings, errors and uncaught exceptions of every page in a test. */
export class ConsoleMonitor {
  private readonly messages: string[] = [];
  private readonly allowedPatterns: RegExp[] = [];

  watchContext(context: BrowserContext): void {
    context.on('console', (message) => {
      if (message.type() === 'warning' || message.type() === 'error') {
        this.messages.push(`${message.text()} (${message.location().url})`);
      }
    });
    context.on('weberror', (event) =>
      this.messages.push(event.error().stack ?? `${event.error()}`),
    );
  }

  /** Declares a message that the test provokes, such as Chromium's line for a refused request. */
  allowMessage(pattern: RegExp): void {
    this.allowedPatterns.push(pattern);
  }

  listUnexpectedMessages(): string[] {
    return this.messages.filter(
      (text) => !this.allowedPatterns.some((pattern) => pattern.test(text)),
    );
  }
}
