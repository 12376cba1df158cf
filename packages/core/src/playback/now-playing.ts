import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { PlaybackUpdate } from '../api/generated';
import type { LibraryApi } from '../library/types';
import { getLibraryId } from '../reign';
import type { StoredValue, UserDatabase } from '../storage';
import type { PlaybackProgress, PlaybackState } from './types';

/** While a song plays, its offset is stored this often, for a relaunch after a crash. */
const OFFSET_SAVE_INTERVAL_MS = 10_000;

const pointerSchema = z.tuple([z.string(), z.number()]).nullable();
type StoredPointer = StoredValue<[entryId: string, offsetMs: number] | null>;

export function readPlaybackPointer(database: UserDatabase): Promise<StoredPointer> {
  return database.readValue('playback', pointerSchema, null);
}

export interface PlaybackUpload {
  update: PlaybackUpdate;
  markSent(): void;
}

interface NowPlayingOptions {
  pointer: StoredPointer;
  getSongs: LibraryApi['getSongs'];
  /** Called for each change that other clients should see. Starts and pauses are urgent. */
  onChange(options: { isUrgent: boolean }): void;
  logError(error: unknown): void;
}

/** The current entry, its offset and its status: as shown, as stored, and as sent to the server. */
export class NowPlaying {
  readonly store = createStore<PlaybackState>(() => ({
    libraryId: null,
    song: null,
    status: 'paused',
    notice: null,
    remoteClientType: null,
  }));
  readonly progressStore = createStore<PlaybackProgress>(() => ({ offsetMs: 0 }));
  private unsentChange: { isStart: boolean } | null = null;

  constructor(private readonly options: NowPlayingOptions) {
    const [entryId, offsetMs] = options.pointer.get() ?? [null, 0];
    this.setEntry(entryId, offsetMs);
  }

  get entryId(): string | null {
    return this.options.pointer.get()?.[0] ?? null;
  }

  get offsetMs(): number {
    return this.progressStore.getState().offsetMs;
  }

  get isActive(): boolean {
    return this.store.getState().status !== 'paused';
  }

  /** Whether the listener started playback here, and the server does not know yet. */
  get hasUnsentStart(): boolean {
    return this.unsentChange?.isStart ?? false;
  }

  setEntry(entryId: string | null, offsetMs = 0): void {
    this.options.pointer.set(entryId === null ? null : [entryId, Math.round(offsetMs)]);
    this.progressStore.setState({ offsetMs });
    const libraryId = entryId === null ? null : getLibraryId(entryId);
    if (libraryId === this.store.getState().libraryId) return;
    this.store.setState({ libraryId, song: null });
    void this.loadSong();
  }

  setOffset(offsetMs: number): void {
    const savedOffsetMs = this.options.pointer.get()?.[1] ?? 0;
    const shouldSave =
      !this.isActive || Math.abs(offsetMs - savedOffsetMs) >= OFFSET_SAVE_INTERVAL_MS;
    if (shouldSave) this.setEntry(this.entryId, offsetMs);
    else this.progressStore.setState({ offsetMs });
  }

  saveOffset(): void {
    this.setEntry(this.entryId, this.offsetMs);
  }

  setStatus(status: PlaybackState['status']): void {
    if (status === this.store.getState().status) return;
    const wasActive = this.isActive;
    this.store.setState({ status });
    if (this.isActive === wasActive) return;
    if (this.isActive) this.store.setState({ notice: null, remoteClientType: null });
    this.saveOffset();
    this.unsentChange = { isStart: this.isActive };
    this.options.onChange({ isUrgent: true });
  }

  /** Marks the entry and offset as the listener's latest, for other clients to continue from. */
  markChanged(): void {
    this.unsentChange = { isStart: this.hasUnsentStart };
    this.options.onChange({ isUrgent: false });
  }

  discardUnsentChange(): void {
    this.unsentChange = null;
  }

  prepareUpload(): PlaybackUpload | null {
    const { entryId, unsentChange } = this;
    if (entryId === null || unsentChange === null) return null;
    return {
      update: { entryId, offsetMs: Math.round(this.offsetMs), isPlaying: this.isActive },
      markSent: () => {
        if (this.unsentChange === unsentChange) this.unsentChange = null;
      },
    };
  }

  /** Reads the current song's details if they are missing. Never rejects. */
  async loadSong(): Promise<void> {
    const { libraryId, song } = this.store.getState();
    if (libraryId === null || song !== null) return;
    try {
      const [loadedSong] = await this.options.getSongs([libraryId]);
      if (loadedSong && this.store.getState().libraryId === libraryId) {
        this.store.setState({ song: loadedSong });
      }
    } catch (error) {
      this.options.logError(error);
    }
  }
}
