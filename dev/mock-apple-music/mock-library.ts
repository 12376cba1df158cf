import type { ClockPort } from '@regnal/core/ports';

import {
  type Fault,
  type FaultEffect,
  faultSchema,
  type LibraryOptions,
  libraryOptionsSchema,
  type LibrarySettings,
  type Operation,
  settingsSchema,
  type SongInput,
  songInputSchema,
} from './schemas';
import { SongCollection } from './song-collection';
import { SongFactory } from './song-factory';
import {
  MockError,
  type MockPlaylist,
  type MockSong,
  type MockTrack,
  type RatingValue,
} from './types';

const DEFAULT_SETTINGS: LibrarySettings = {
  authorization: 'authorized',
  canPlay: true,
  isSyncLibraryEnabled: true,
  downloadedLibraryIds: [],
  latencyMs: 0,
  requestsPerSecond: null,
  playlistVisibilityDelayMs: 0,
  playerFault: 'none',
  musicAppFault: 'none',
};
const DAY_MS = 86_400_000;
const IMPORT_INTERVAL_MS = 600_000;
const BURST_MS = 3_000;

export interface RequestCounts extends Partial<Record<Operation, number>> {
  total: number;
  /** The requests that exceeded `requestsPerSecond`. */
  rateLimited: number;
}

export interface SongFilter {
  /** Matches the title, artist or album, in any case. */
  query?: string;
  libraryIds?: string[];
  limit?: number;
}

function containsText(song: MockSong, lowercaseText: string): boolean {
  return `${song.title}\n${song.artist}\n${song.album}`.toLowerCase().includes(lowercaseText);
}

function convertToTrack(song: MockSong): MockTrack {
  const { libraryId, catalogId, isPlayable, artworkSeed, ...track } = song;
  return track;
}

/** One Apple Music account: its songs, ratings and playlists, and the faults injected into it. */
export class MockLibrary {
  readonly songs = new SongCollection();
  private readonly factory: SongFactory;
  private readonly ratings = new Map<string, RatingValue>();
  private readonly playlists = new Map<string, MockPlaylist>();
  private createdPlaylistCount = 0;
  private settings: LibrarySettings;
  private faults: Fault[] = [];
  private requestCounts: RequestCounts = { total: 0, rateLimited: 0 };
  private quotaUsedUntil = 0;

  constructor(
    private readonly clock: ClockPort,
    options: LibraryOptions,
  ) {
    const { songCount = 50, seed = 1, songs, settings } = libraryOptionsSchema.parse(options);
    this.settings = { ...DEFAULT_SETTINGS, ...settings };
    this.factory = new SongFactory(seed);
    const inputs = songs ?? Array.from({ length: songCount }, () => this.factory.generateInput());
    for (const [index, input] of inputs.entries()) {
      const dateAdded = clock.now() - DAY_MS - (inputs.length - index) * IMPORT_INTERVAL_MS;
      this.insertSong(input, dateAdded);
    }
    // Sorting now keeps its cost out of the first request.
    this.songs.listSongs('title');
    this.songs.listSongs('newestFirst');
  }

  getSettings(): LibrarySettings {
    return this.settings;
  }

  updateSettings(changes: Partial<LibrarySettings>): void {
    this.settings = settingsSchema.parse({ ...this.settings, ...changes });
  }

  // Songs and ratings

  getSongCount(): number {
    return this.songs.size;
  }

  /** Lists songs by title, or in the order of `libraryIds`. */
  listSongs({ query = '', libraryIds, limit }: SongFilter = {}): MockSong[] {
    const text = query.trim().toLowerCase();
    const songs = libraryIds ? this.getSongs(libraryIds) : this.songs.listSongs('title');
    return (text === '' ? songs : songs.filter((song) => containsText(song, text))).slice(0, limit);
  }

  /** Omits unknown IDs. */
  getSongs(libraryIds: readonly string[]): MockSong[] {
    return libraryIds.flatMap((libraryId) => this.songs.getSong(libraryId) ?? []);
  }

  /** Fields that `input` omits get a generated title and duration, or stay unset. */
  addSong(input?: Partial<SongInput>): MockSong {
    const generated = this.factory.generateInput();
    const { title, durationMs } = generated;
    const song = input ? songInputSchema.parse({ title, durationMs, ...input }) : generated;
    return this.insertSong(song, this.clock.now());
  }

  /** Also removes the song's rating and playlist entries, as Music does. */
  deleteSong(libraryId: string): void {
    this.songs.deleteSong(this.requireSong(libraryId));
    this.ratings.delete(libraryId);
    for (const playlist of this.playlists.values()) {
      playlist.libraryIds = playlist.libraryIds.filter((entry) => entry !== libraryId);
    }
  }

  /** The song stays in the library and can no longer play. */
  withdrawSong(libraryId: string): void {
    this.requireSong(libraryId).isPlayable = false;
  }

  getRatings(): Record<string, RatingValue> {
    return Object.fromEntries(this.ratings);
  }

  /** Throws `notFound` for an unknown song, and for the removal of a rating that is not set. */
  setRating(libraryId: string, value: RatingValue | null): void {
    this.requireSong(libraryId);
    if (value !== null) this.ratings.set(libraryId, value);
    else if (!this.ratings.delete(libraryId)) {
      throw new MockError('notFound', `Song ${libraryId} has no rating.`);
    }
  }

  // Playlists

  /** Includes the playlists that are not visible yet. */
  listPlaylists(): MockPlaylist[] {
    return [...this.playlists.values()];
  }

  deletePlaylist(playlistId: string): void {
    this.playlists.delete(playlistId);
  }

  // MusicKit on iOS. The edits return false if the playlist is deleted or not visible yet.

  findPlaylistIds(name: string): string[] {
    return this.runNativeOperation('listPlaylists', () =>
      this.listVisiblePlaylists()
        .filter((playlist) => playlist.name === name)
        .map((playlist) => playlist.id),
    );
  }

  /** Names are not unique: a second call makes a second playlist. */
  createPlaylist(name: string, description: string): string {
    return this.runNativeOperation('createPlaylist', () => {
      this.createdPlaylistCount += 1;
      const id = `p.${String(this.createdPlaylistCount).padStart(14, '0')}`;
      const createdAt = this.clock.now();
      this.playlists.set(id, { id, name, description, createdAt, libraryIds: [] });
      return id;
    });
  }

  /** Skips the songs that the playlist already has. */
  addPlaylistSongs(playlistId: string, libraryIds: readonly string[]): boolean {
    return this.editPlaylist('addPlaylistSongs', playlistId, (entries) => [
      ...new Set([...entries, ...libraryIds]),
    ]);
  }

  removePlaylistSongs(playlistId: string, libraryIds: readonly string[]): boolean {
    return this.editPlaylist('replacePlaylistEntries', playlistId, (entries) =>
      entries.filter((entry) => !libraryIds.includes(entry)),
    );
  }

  replacePlaylistEntries(playlistId: string, libraryIds: readonly string[]): boolean {
    return this.editPlaylist('replacePlaylistEntries', playlistId, () => libraryIds);
  }

  // Music.app

  listTracks(): MockTrack[] {
    return this.listMusicAppSongs().map(convertToTrack);
  }

  getTrack(persistentId: string): MockTrack | null {
    const song = this.findMusicAppSong(persistentId);
    return song ? convertToTrack(song) : null;
  }

  /** Returns whether the track was found. Under the `reverted` fault, it stays in the library. */
  deleteTrack(persistentId: string): boolean {
    const song = this.findMusicAppSong(persistentId);
    if (song && this.settings.musicAppFault !== 'reverted') this.deleteSong(song.libraryId);
    return song !== undefined;
  }

  // Faults and request counts

  injectFault(fault: Fault): void {
    this.faults.push(faultSchema.parse(fault));
  }

  listFaults(): Fault[] {
    return this.faults;
  }

  clearFaults(): void {
    this.faults = [];
  }

  /** Counts Web API requests and the playlist calls of MusicKit. */
  getRequestCounts(): RequestCounts {
    return { ...this.requestCounts };
  }

  resetRequestCounts(): void {
    this.requestCounts = { total: 0, rateLimited: 0 };
  }

  /** Counts a request, and returns the effect of the first fault that matches it. */
  recordRequest(operation: Operation, offset?: number): FaultEffect | undefined {
    this.requestCounts.total += 1;
    this.requestCounts[operation] = (this.requestCounts[operation] ?? 0) + 1;
    const fault = this.faults.find(
      (candidate) =>
        (candidate.operation ?? operation) === operation && (candidate.offset ?? offset) === offset,
    );
    if (fault?.count !== undefined) fault.count -= 1;
    this.faults = this.faults.filter(({ count }) => count !== 0);
    return fault?.effect;
  }

  /** Returns false if one more request would exceed `requestsPerSecond`. */
  consumeQuota(): boolean {
    const { requestsPerSecond } = this.settings;
    if (requestsPerSecond === null) return true;
    const now = this.clock.now();
    if (this.quotaUsedUntil - now >= BURST_MS) {
      this.requestCounts.rateLimited += 1;
      return false;
    }
    this.quotaUsedUntil = Math.max(this.quotaUsedUntil, now) + 1_000 / requestsPerSecond;
    return true;
  }

  private insertSong(input: SongInput, defaultDateAdded: number): MockSong {
    const song = this.factory.createSong(input, defaultDateAdded);
    if (this.songs.getSong(song.libraryId)) {
      throw new MockError('invalidRequest', `libraryId ${song.libraryId} is used twice.`);
    }
    this.songs.addSong(song);
    return song;
  }

  private requireSong(libraryId: string): MockSong {
    const song = this.songs.getSong(libraryId);
    if (!song) throw new MockError('notFound', `Song ${libraryId} is not in the library.`);
    return song;
  }

  private listVisiblePlaylists(): MockPlaylist[] {
    const latestCreatedAt = this.clock.now() - this.settings.playlistVisibilityDelayMs;
    return this.listPlaylists().filter((playlist) => playlist.createdAt <= latestCreatedAt);
  }

  /** Drops the entries that are not in the library. */
  private editPlaylist(
    operation: Operation,
    playlistId: string,
    getEntries: (entries: readonly string[]) => readonly string[],
  ): boolean {
    return this.runNativeOperation(operation, () => {
      const playlist = this.listVisiblePlaylists().find(({ id }) => id === playlistId);
      if (!playlist) return false;
      const songs = this.getSongs(getEntries(playlist.libraryIds));
      playlist.libraryIds = songs.map((song) => song.libraryId);
      return true;
    });
  }

  private runNativeOperation<T>(operation: Operation, run: () => T): T {
    const effectType = this.recordRequest(operation)?.type;
    if (effectType === 'lostResponse') run();
    if (effectType === 'lostResponse' || effectType === 'status' || effectType === 'disconnect') {
      throw new MockError('injectedFault', `${operation} failed with the ${effectType} fault.`);
    }
    return run();
  }

  private findMusicAppSong(persistentId: string): MockSong | undefined {
    return this.listMusicAppSongs().find((song) => song.persistentId === persistentId);
  }

  private listMusicAppSongs(): readonly MockSong[] {
    switch (this.settings.musicAppFault) {
      case 'automationDenied':
        throw new MockError('automationDenied', 'Not authorized to send Apple events. (-1743)');
      case 'unavailable':
        throw new MockError('unavailable', "Can't get object. (-1728)");
      case 'unsynchronized':
        return [];
      default:
        return this.songs.listSongs('title');
    }
  }
}
