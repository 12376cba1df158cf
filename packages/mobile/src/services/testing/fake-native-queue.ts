import type { ClockPort } from '@regnal/core';

import type { PlayerSnapshot, ResolvedSong } from '../../../modules/regnal-music';

/**
 * `ApplicationMusicPlayer` as developers report it. It follows the clock without timers, so it
 * plays on while a test runs no JavaScript, and sends no event for a transition of its own.
 */
export class FakeNativeQueue {
  /** How the player looks after its last entry. All three have been reported. */
  endBehavior: 'noCurrentEntry' | 'pausedOnFirst' | 'pausedOnLast' = 'pausedOnFirst';
  /** Songs that the player passes over, without an error, when their turn comes. */
  readonly failingLibraryIds = new Set<string>();
  /** Every song that began to play, in order. */
  readonly startedLibraryIds: string[] = [];

  private songs: ResolvedSong[] = [];
  private currentIndex = -1;
  private offsetMs = 0;
  private isPlaying = false;
  private updatedAt = 0;

  constructor(private readonly clock: ClockPort) {}

  get libraryIds(): string[] {
    return this.songs.map((song) => song.libraryId);
  }

  getSnapshot(): PlayerSnapshot {
    this.advanceToNow();
    const { isPlaying, currentIndex, offsetMs } = this;
    return { isPlaying, currentIndex, offsetMs, entryTitles: this.songs.map(({ title }) => title) };
  }

  replaceSongs(songs: ResolvedSong[]): void {
    this.songs = songs;
    this.currentIndex = songs.length > 0 ? 0 : -1;
    this.offsetMs = 0;
    this.isPlaying = false;
  }

  appendSongs(songs: ResolvedSong[]): void {
    this.advanceToNow();
    this.songs.push(...songs);
  }

  removeEntries(indices: readonly number[]): void {
    this.advanceToNow();
    this.songs = this.songs.filter((_, index) => !indices.includes(index));
    this.currentIndex -= indices.filter((index) => index < this.currentIndex).length;
  }

  setIsPlaying(isPlaying: boolean): void {
    this.advanceToNow();
    const isStarting = isPlaying && !this.isPlaying && this.offsetMs === 0;
    this.isPlaying = isPlaying;
    if (isStarting) this.moveTo(this.currentIndex);
  }

  seekTo(offsetMs: number): void {
    this.advanceToNow();
    this.offsetMs = offsetMs;
  }

  /** 1 is Next, and -1 is Previous. */
  skipBy(step: 1 | -1): void {
    this.advanceToNow();
    this.moveTo(Math.max(this.currentIndex + step, 0));
  }

  private advanceToNow(): void {
    let elapsedMs = this.clock.now() - this.updatedAt;
    this.updatedAt = this.clock.now();
    while (this.isPlaying) {
      const remainingMs = (this.songs[this.currentIndex]?.durationMs ?? 0) - this.offsetMs;
      if (elapsedMs < remainingMs) {
        this.offsetMs += elapsedMs;
        return;
      }
      elapsedMs -= remainingMs;
      this.moveTo(this.currentIndex + 1);
    }
  }

  private moveTo(index: number): void {
    const song = this.songs[index];
    this.offsetMs = 0;
    if (!song) {
      const lastIndex = this.songs.length - 1;
      const indices = { noCurrentEntry: -1, pausedOnFirst: 0, pausedOnLast: lastIndex };
      this.currentIndex = indices[this.endBehavior];
      this.isPlaying = false;
    } else if (this.failingLibraryIds.has(song.libraryId)) {
      this.moveTo(index + 1);
    } else {
      this.currentIndex = index;
      if (this.isPlaying) this.startedLibraryIds.push(song.libraryId);
    }
  }
}
