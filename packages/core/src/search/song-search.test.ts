import { searchSongs } from './song-search';

function createSong(title, artist = '', album = '') {
  return { title, artist, album };
}

describe('searchSongs', () => {
  it.each([
    ['NORTHERN', 'Northern Lights'],
    ['deja', 'Déjà Vu'],
    ['déjà', 'Deja Vu'],
    ['d\u00e9j\u00e0', 'De\u0301ja\u0300 Vu'],
    ['strasse', 'Straße'],
    ['oya', 'Øya'],
    ['istanbul', 'İstanbul'],
    ['don’t', "Don't Go"],
    ['οδοσ', 'ΟΔΌΣ'],
    ['abc', 'ＡＢＣ'],
    ['שלום', 'שָׁלוֹם'],
    ['港', '港の朝'],
    ['(live', 'Harbor (Live)'],
  ])('finds %p in %p', (query, title) => {
    const song = createSong(title);

    expect(searchSongs([createSong('Other'), song], query)).toEqual([song]);
  });

  it('matches words in any order across title, artist and album', () => {
    const song = createSong('Harbor', 'The Pilots', 'Low Tide');
    const otherSong = createSong('Harbor', 'The Divers', 'Low Tide');

    expect(searchSongs([song, otherSong], '  tide pilots   harbor ')).toEqual([song]);
  });

  it('treats pattern characters as text', () => {
    expect(searchSongs([createSong('Harbor')], '.*')).toEqual([]);
  });

  it('returns every song for a blank query', () => {
    const songs = [createSong('Harbor')];

    expect(searchSongs(songs, '  ')).toBe(songs);
  });
});
