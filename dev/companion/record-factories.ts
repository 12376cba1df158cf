import type { Sentence, SongIdentity } from '@regnal/core';
import type { MacTrack } from '@regnal/core/warrants';

const IDENTITY: SongIdentity = {
  title: 'Harbor Lights',
  artist: 'The Lanterns',
  album: 'Low Tide',
  durationMs: 180_000,
  trackNumber: 1,
  discNumber: 1,
};

/** By default, a sentence that the default of `buildMacTrack` matches with certainty. */
export function buildSentence(overrides: Partial<Sentence> = {}): Sentence {
  return {
    ...IDENTITY,
    id: 'sentence-1',
    libraryId: 'i.song',
    artworkUrl: null,
    state: 'awaiting',
    sentencedAt: '2026-06-01T12:00:00.000Z',
    stateChangedAt: '2026-06-01T12:00:00.000Z',
    sentInWarrantAt: '2026-06-02T12:00:00.000Z',
    reignNumber: 1,
    revokedInReignNumber: null,
    hasDuplicate: false,
    claimedAt: null,
    isPlaylistUpdated: true,
    ...overrides,
  };
}

export function buildMacTrack(overrides: Partial<MacTrack> = {}): MacTrack {
  return {
    ...IDENTITY,
    persistentId: '00000000000000A1',
    addedAt: '2020-01-01T12:00:00.000Z',
    source: 'catalog',
    ...overrides,
  };
}
