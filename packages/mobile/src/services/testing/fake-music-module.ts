import type {
  AppleMusicRequest,
  AppleMusicTransport,
  ClockPort,
  MusicAuthorization,
  PlaylistPort,
} from '@regnal/core';

import type { MusicEvents, MusicModule, ResolvedSong } from '../../../modules/regnal-music';
import { createNativeError, FakeEventEmitter } from './fake-event-emitter';
import { FakeNativeQueue } from './fake-native-queue';

export interface FakeMusicBackend {
  clock: ClockPort;
  getSongs(libraryIds: string[]): (ResolvedSong & { isPlayable: boolean })[];
  sendRequest: AppleMusicTransport;
  playlists: PlaylistPort;
}

/** Replaces the Swift module in tests. Its public fields inject MusicKit's reported failures. */
export class FakeMusicModule extends FakeEventEmitter<MusicEvents> implements MusicModule {
  readonly queue: FakeNativeQueue;
  authorization: MusicAuthorization = 'notDetermined';
  canPlay = true;
  isSyncLibraryEnabled = true;
  isOnline = true;
  /** `setQueue` never returns. */
  isPreparationStalled = false;
  /** Entries have their catalog titles, which differ from the library's. */
  hasCatalogTitles = false;
  /** Songs that iCloud has and the device's library lacks. */
  readonly cloudOnlyLibraryIds = new Set<string>();
  /** Songs that resolve, but that the player leaves out of its queue. */
  readonly omittedLibraryIds = new Set<string>();

  private readonly resolvedSongs = new Map<string, ResolvedSong>();

  constructor(private readonly backend: FakeMusicBackend) {
    super();
    this.queue = new FakeNativeQueue(backend.clock);
  }

  async getAuthorization() {
    return this.authorization;
  }

  async requestAuthorization() {
    this.authorization = 'authorized';
    return this.authorization;
  }

  async getSubscription() {
    this.assertOnline();
    return { canPlay: this.canPlay, isSyncLibraryEnabled: this.isSyncLibraryEnabled };
  }

  async sendRequest(method: string, path: string, body: string | null) {
    this.assertOnline();
    const request = { method, path, body: body === null ? undefined : JSON.parse(body) };
    const response = await this.backend.sendRequest(request as AppleMusicRequest);
    return { status: response.status, body: response.body ? JSON.stringify(response.body) : '' };
  }

  async listDownloadedLibraryIds() {
    return [];
  }

  async saveArtwork() {
    return null;
  }

  async resolveDeviceSongs(libraryIds: string[]) {
    return this.resolveSongs(libraryIds.filter((id) => !this.cloudOnlyLibraryIds.has(id)));
  }

  async resolveCloudSongs(libraryIds: string[]) {
    this.assertOnline();
    return this.canPlay && this.isSyncLibraryEnabled ? this.resolveSongs(libraryIds) : [];
  }

  async setQueue(libraryIds: string[]) {
    if (this.isPreparationStalled) await new Promise(() => undefined);
    this.queue.replaceSongs(this.createEntries(libraryIds));
    this.emit('onPlayerChange');
  }

  async appendSongs(libraryIds: string[]) {
    if (this.queue.libraryIds.length === 0) throw createNativeError('ERR_PLAYBACK_FAILED');
    this.queue.appendSongs(this.createEntries(libraryIds));
    this.emit('onPlayerChange');
  }

  async removeEntries(indices: number[], currentIndex: number) {
    if (this.queue.getSnapshot().currentIndex !== currentIndex) return false;
    this.queue.removeEntries(indices);
    this.emit('onPlayerChange');
    return true;
  }

  async clearQueue() {
    this.queue.replaceSongs([]);
    this.emit('onPlayerChange');
  }

  async play() {
    if (!this.canPlay) throw createNativeError('ERR_SUBSCRIPTION_REQUIRED');
    this.queue.setIsPlaying(true);
    this.emit('onPlayerChange');
  }

  async pause() {
    this.queue.setIsPlaying(false);
    this.emit('onPlayerChange');
  }

  async skipToNext() {
    this.queue.skipBy(1);
    this.emit('onPlayerChange');
  }

  async seekTo(offsetMs: number) {
    this.queue.seekTo(offsetMs);
  }

  async getPlayerSnapshot() {
    return this.queue.getSnapshot();
  }

  findPlaylistIds(name: string) {
    return this.backend.playlists.findPlaylistIds(name);
  }

  createPlaylist(name: string, description: string) {
    return this.backend.playlists.createPlaylist(name, description);
  }

  addPlaylistSongs(playlistId: string, libraryIds: string[]) {
    return this.backend.playlists.addSongs(playlistId, libraryIds);
  }

  removePlaylistSongs(playlistId: string, libraryIds: string[]) {
    return this.backend.playlists.removeSongs(playlistId, libraryIds);
  }

  /** Returns the songs in another order than `libraryIds`, as the Swift dictionary does. */
  private resolveSongs(libraryIds: string[]): ResolvedSong[] {
    const songs = this.backend
      .getSongs(libraryIds)
      .filter((song) => song.isPlayable)
      .map(({ libraryId, title, durationMs }) => ({ libraryId, title, durationMs }));
    for (const song of songs) this.resolvedSongs.set(song.libraryId, song);
    return songs.reverse();
  }

  private createEntries(libraryIds: string[]): ResolvedSong[] {
    return libraryIds
      .filter((libraryId) => !this.omittedLibraryIds.has(libraryId))
      .map((libraryId) => {
        const song = this.resolvedSongs.get(libraryId);
        if (!song) throw createNativeError('ERR_PLAYBACK_FAILED');
        return this.hasCatalogTitles ? { ...song, title: `${song.title} (Remastered)` } : song;
      });
  }

  private assertOnline(): void {
    if (!this.isOnline) throw createNativeError('ERR_NETWORK_UNAVAILABLE');
  }
}
