import { SeededRandom } from '@regnal/dev/fakes';
import { MockAppleMusic, type MockLibrary } from '@regnal/dev/mock-apple-music';

import { ApiConnection } from './api-connection';
import { Scheduler } from './scheduler';

/** Some songs end before they reach 30 s. All are short, so that reigns end within a schedule. */
const SONG_DURATIONS_MS = [12_000, 25_000, 40_000, 55_000, 70_000];

/** What all devices of one schedule share: time, randomness, Apple Music and the server. */
export class World {
  readonly scheduler = new Scheduler();
  readonly appleMusic = new MockAppleMusic(this.scheduler);
  readonly random: SeededRandom;
  readonly api: ApiConnection;
  readonly library: MockLibrary;
  readonly email: string;
  readonly violations: string[] = [];
  private readonly logEntries: { timeMs: number; getText(): string }[] = [];
  private songCount = 0;

  constructor(seed: number, apiUrl: string) {
    this.random = new SeededRandom(seed);
    this.api = new ApiConnection(apiUrl, this.scheduler);
    this.email = `seed-${seed}@example.com`;
    this.library = this.appleMusic.createLibrary({ seed, songs: [] });
  }

  /** Returns undefined if `items` is empty. */
  pickItem<T>(items: readonly T[]): T | undefined {
    return this.random.pickItem(items);
  }

  /** With `original`, the new song has the same details. Returns the library ID. */
  addSong(original?: { title: string; durationMs: number }): string {
    this.songCount += 1;
    return this.library.addSong({
      libraryId: `s${this.songCount}`,
      title: original?.title ?? `Song ${this.songCount}`,
      durationMs: original?.durationMs ?? this.random.pickItem(SONG_DURATIONS_MS),
    }).libraryId;
  }

  isPlayable(libraryId: string): boolean {
    return this.library.getSongs([libraryId])[0]?.isPlayable ?? false;
  }

  logAction(text: string): void {
    this.logEntries.push({ timeMs: this.scheduler.elapsedMs, getText: () => text });
  }

  /** `getText` runs only if the log is printed. */
  logDetail(getText: () => string): void {
    this.logEntries.push({ timeMs: this.scheduler.elapsedMs, getText: () => `    ${getText()}` });
  }

  formatLog(): string[] {
    return this.logEntries.map(
      ({ timeMs, getText }) => `${(timeMs / 1_000).toFixed(3).padStart(11)} ${getText()}`,
    );
  }

  /** Records `violation` unless `condition` holds. Throwing would let the client catch it. */
  checkInvariant(condition: boolean, violation: string): void {
    if (condition) return;
    this.violations.push(violation);
    this.logAction(`VIOLATION ${violation}`);
  }

  checkEqual(actual: unknown, expected: unknown, subject: string): void {
    const [actualJson, expectedJson] = [JSON.stringify(actual), JSON.stringify(expected)];
    this.checkInvariant(
      actualJson === expectedJson,
      `${subject}: ${actualJson}; expected ${expectedJson}`,
    );
  }
}
