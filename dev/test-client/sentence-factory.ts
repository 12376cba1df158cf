import type { Sentence } from '@regnal/core/api';

export function buildSentence(fields: Partial<Sentence> = {}): Sentence {
  const time = '2027-01-01T12:00:00.000Z';
  return {
    id: 'sentence-1',
    libraryId: 'i.song',
    title: 'Title',
    artist: 'Artist',
    album: 'Album',
    durationMs: 200_000,
    trackNumber: 1,
    discNumber: 1,
    artworkUrl: null,
    sentencedAt: time,
    stateChangedAt: time,
    state: 'awaiting',
    reignNumber: 1,
    hasDuplicate: false,
    sentInWarrantAt: null,
    revokedInReignNumber: null,
    claimedAt: null,
    isPlaylistUpdated: true,
    ...fields,
  };
}
