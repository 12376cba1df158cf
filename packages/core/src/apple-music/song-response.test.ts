import { convertToLibrarySong, songResponseSchema } from './song-response';

function parseSong(resource) {
  return convertToLibrarySong(songResponseSchema.parse({ data: [resource] }).data[0]);
}

test('a song with no attributes has empty details and cannot play', () => {
  expect(parseSong({ id: 'i.a' })).toEqual({
    libraryId: 'i.a',
    catalogId: null,
    title: '',
    artist: '',
    album: '',
    durationMs: 0,
    trackNumber: 0,
    discNumber: 0,
    artworkUrl: null,
    isPlayable: false,
  });
});

test('an upload has no catalog ID and can play', () => {
  const song = parseSong({ id: 'i.a', attributes: { playParams: { id: 'i.a' } } });

  expect(song).toMatchObject({ catalogId: null, isPlayable: true });
});

test.each([`https://example.com/${'a'.repeat(1_000)}`, 'musicKit://artwork/1', 'https://a.b/\0'])(
  'an artwork URL that the server would refuse is dropped (%#)',
  (url) => {
    expect(parseSong({ id: 'i.a', attributes: { artwork: { url } } }).artworkUrl).toBeNull();
  },
);

test('numbers become integers in the range that the server accepts', () => {
  const attributes = { durationInMillis: 1_000.6, trackNumber: -1, discNumber: 2 ** 40 };

  expect(parseSong({ id: 'i.a', attributes })).toMatchObject({
    durationMs: 1_001,
    trackNumber: 0,
    discNumber: 0,
  });
});

test('a song whose ID the server would refuse cannot play', () => {
  expect(parseSong({ id: 'i.a#1', attributes: { playParams: {} } }).isPlayable).toBe(false);
});
