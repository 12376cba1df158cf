import type { MockSong } from './types';

export type SongOrder = 'title' | 'newestFirst';

function compareText(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** The songs of one library, with cached sort orders so that a page costs the same at any size. */
export class SongCollection {
  private readonly songsById = new Map<string, MockSong>();
  private readonly sortedSongs = new Map<SongOrder, MockSong[]>();

  get size(): number {
    return this.songsById.size;
  }

  getSong(libraryId: string): MockSong | undefined {
    return this.songsById.get(libraryId);
  }

  addSong(song: MockSong): void {
    this.songsById.set(song.libraryId, song);
    this.sortedSongs.clear();
  }

  deleteSong(song: MockSong): void {
    this.songsById.delete(song.libraryId);
    for (const songs of this.sortedSongs.values()) songs.splice(songs.indexOf(song), 1);
  }

  listSongs(order: SongOrder): readonly MockSong[] {
    const songs = this.sortedSongs.get(order) ?? this.sortSongs(order);
    this.sortedSongs.set(order, songs);
    return songs;
  }

  private sortSongs(order: SongOrder): MockSong[] {
    const songs = [...this.songsById.values()];
    return order === 'title'
      ? songs.sort((first, second) => compareText(first.title, second.title))
      : songs.sort((first, second) => compareText(first.dateAdded, second.dateAdded)).reverse();
  }
}
