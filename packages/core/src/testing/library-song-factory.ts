import type { LibrarySong } from '../songs';

export function buildLibrarySong(overrides: Partial<LibrarySong> = {}): LibrarySong {
  return {
    libraryId: 'i.song',
    catalogId: '1440000001',
    title: 'Harbor Lights',
    artist: 'The Lanterns',
    album: 'Low Tide',
    durationMs: 180_000,
    trackNumber: 1,
    discNumber: 1,
    artworkUrl: 'https://example.com/artwork/{w}x{h}.jpg',
    isPlayable: true,
    ...overrides,
  };
}
