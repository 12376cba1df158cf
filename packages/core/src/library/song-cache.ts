import type { LibrarySong } from '../songs';

const MAX_SONG_COUNT = 2_000;

/** Keeps the songs that were fetched last. */
export class SongCache {
  private readonly songs = new Map<string, LibrarySong>();

  getSongs(libraryIds: readonly string[]): LibrarySong[] {
    return libraryIds.flatMap((libraryId) => this.songs.get(libraryId) ?? []);
  }

  addSongs(songs: readonly LibrarySong[]): void {
    for (const song of songs) this.songs.set(song.libraryId, song);
    // A Map iterates in insertion order, so the oldest songs go first.
    for (const libraryId of this.songs.keys()) {
      if (this.songs.size <= MAX_SONG_COUNT) break;
      this.songs.delete(libraryId);
    }
  }
}
