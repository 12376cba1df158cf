import type { SongDetails } from '../songs';
import { foldText } from './fold-text';

type SearchableSong = Pick<SongDetails, 'title' | 'artist' | 'album'>;

/** Each song is folded once, on the first search that reads it. */
const foldedTexts = new WeakMap<SearchableSong, string>();

/**
 * Returns the songs whose title, artist and album together contain every word of `query`, in their
 * given order. Case and accents are ignored. A blank `query` returns `songs` itself.
 */
export function searchSongs<Song extends SearchableSong>(
  songs: readonly Song[],
  query: string,
): readonly Song[] {
  const words = foldText(query).match(/\S+/g);
  if (words === null) {
    return songs;
  }
  return songs.filter((song) => {
    const text = getFoldedText(song);
    return words.every((word) => text.includes(word));
  });
}

function getFoldedText(song: SearchableSong): string {
  let text = foldedTexts.get(song);
  if (text === undefined) {
    text = foldText(`${song.title} ${song.artist} ${song.album}`);
    foldedTexts.set(song, text);
  }
  return text;
}
