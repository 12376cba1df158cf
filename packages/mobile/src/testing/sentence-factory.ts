import type { Pardon, SentenceRow } from '@regnal/core';

import { TEST_NOW } from './fake-client';

/** An awaiting, unsent sentence of today. Its IDs are derived from `title`. */
export function buildSentence(title: string, overrides: Partial<SentenceRow> = {}): SentenceRow {
  const now = new Date(TEST_NOW).toISOString();
  return {
    id: `sentence-${title}`,
    libraryId: `i.${title}`,
    title,
    artist: 'The Night Ferries',
    album: 'Low Tide',
    durationMs: 200_000,
    trackNumber: 1,
    discNumber: 1,
    artworkUrl: null,
    state: 'awaiting',
    sentencedAt: now,
    stateChangedAt: now,
    sentInWarrantAt: null,
    reignNumber: 1,
    revokedInReignNumber: null,
    hasDuplicate: false,
    claimedAt: null,
    isPlaylistUpdated: true,
    isPending: false,
    isRevocationPending: false,
    ...overrides,
  };
}

export function buildPardons(titles: readonly string[], reignNumber = 1): Map<string, Pardon> {
  const pardonedAt = new Date(TEST_NOW).toISOString();
  return new Map(
    titles.map((title) => {
      const libraryId = `i.${title}`;
      return [
        libraryId,
        { libraryId, title, artist: '', pardonedAt, reignNumber, isDeleted: false },
      ];
    }),
  );
}
