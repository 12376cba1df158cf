import { createStore, type StoreApi } from 'zustand/vanilla';

import type { UserStorage } from '../ports';
import type { LibrarySong, SongDetails } from '../songs';
import { findDuplicatedIds } from './duplicates';
import { LibraryCopy } from './library-copy';
import { LibraryScanner, type ScanOptions } from './library-scanner';
import { SongCache } from './song-cache';
import type { LibraryApi, LibraryState } from './types';

export interface LibraryServiceOptions extends ScanOptions {
  storage: UserStorage;
  /** The songs that the reign has set aside as missing or withdrawn. */
  listUnavailableLibraryIds: () => Promise<string[]>;
}

/**
 * The listener's Apple Music library. The phone scans it into a local copy. The web client has no
 * copy: there, lookups go to Apple and scans do nothing.
 */
export class LibraryService implements LibraryApi {
  readonly store: StoreApi<LibraryState> = createStore<LibraryState>(() => ({
    scan: { type: 'idle' },
    lastScan: null,
  }));
  private readonly copy: LibraryCopy | null;
  private readonly scanner: LibraryScanner | null;
  private readonly cache = new SongCache();

  constructor(private readonly options: LibraryServiceOptions) {
    const { library, records } = options.storage;
    this.copy = library && new LibraryCopy(library, records);
    this.scanner = this.copy && new LibraryScanner(options, this.copy, this.store);
  }

  /** Reads one small record, whatever the size of the library. Call it before any scan. */
  async load(): Promise<void> {
    await this.copy?.load();
    this.store.setState({ lastScan: this.copy?.record.appliedScan?.summary ?? null });
  }

  /**
   * Runs the first import, or resumes an interrupted scan. Otherwise scans at most every 15
   * minutes, and only if the library changed or the last scan is a week old.
   */
  async scanIfDue(): Promise<void> {
    await this.scanner?.scanIfDue();
  }

  async scanLibrary(): Promise<void> {
    await this.scanner?.scanNow();
  }

  async resolveScanConfirmation(isAccepted: boolean): Promise<void> {
    await this.scanner?.resolveConfirmation(isAccepted);
  }

  async getKnownSongs(libraryIds: readonly string[]): Promise<LibrarySong[]> {
    const distinctIds = [...new Set(libraryIds)];
    const storedSongs = (await this.copy?.songs.readSongs(distinctIds)) ?? [];
    const knownSongs = [...this.cache.getSongs(distinctIds), ...storedSongs];
    const songsById = new Map(knownSongs.map((song) => [song.libraryId, song]));
    return distinctIds.flatMap((libraryId) => songsById.get(libraryId) ?? []);
  }

  /** Keeps the order of `libraryIds`. Rejects if a song needs Apple and Apple cannot answer. */
  async getSongs(libraryIds: readonly string[]): Promise<LibrarySong[]> {
    const distinctIds = [...new Set(libraryIds)];
    const knownSongs = await this.getKnownSongs(distinctIds);
    const songsById = new Map(knownSongs.map((song) => [song.libraryId, song]));

    const missingIds = distinctIds.filter((libraryId) => !songsById.has(libraryId));
    const fetchedSongs = await this.options.appleMusic.getSongs(missingIds);
    this.cache.addSongs(fetchedSongs);
    for (const song of fetchedSongs) songsById.set(song.libraryId, song);
    return distinctIds.flatMap((libraryId) => songsById.get(libraryId) ?? []);
  }

  async listUnplayableSongs(): Promise<LibrarySong[]> {
    const unavailableIds = await this.options.listUnavailableLibraryIds();
    const { copy } = this;
    if (!copy?.record.appliedScan) return this.getSongs(unavailableIds);

    // A song that was withdrawn before the reign began is known only to the copy.
    const seenIds = await copy.listSeenIds();
    const unseenIds = await copy.listUnseenIds();
    return copy.songs.readSongs([
      ...new Set([...unavailableIds, ...seenIds.unplayableIds, ...unseenIds.unplayableIds]),
    ]);
  }

  /** Whether the copy has every song that was added to the library. Costs one request. */
  async isCopyCurrent(): Promise<boolean> {
    const { newestLibraryId } = await this.options.appleMusic.getChangeMarker('interactive');
    if (!this.copy || newestLibraryId === null) return false;
    return (await this.copy.songs.readSongs([newestLibraryId])).length > 0;
  }

  /** Returns those `songs` whose details another song has. Null without a complete local copy. */
  async findDuplicatedIds(songs: readonly SongDetails[]): Promise<Set<string> | null> {
    const { copy } = this;
    if (!copy?.record.appliedScan || copy.record.checkpoint) return null;
    return findDuplicatedIds(copy.songs, songs);
  }

  /** Waits for the storage write in progress. A running scan resumes at the next launch. */
  async stop(): Promise<void> {
    this.scanner?.stop();
    await this.copy?.close();
  }
}
