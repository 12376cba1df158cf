import type { ReignStoreState } from '../reign/types';
import type { SongCounts, SongRecords } from './song-counts';
import { countSongs, listUnrevokedSentences } from './song-counts';

export const SHARE_CARD_ROW_COUNT = 4;

export type ShareCardSource =
  | { type: 'sentenceList' }
  | { type: 'finishedReign'; number: number; songCount: number }
  | { type: 'runningReign'; number: number; position: number; songCount: number };

export type ShareCardRow =
  { isRedacted: true } | { isRedacted: false; title: string; artist: string };

/** Everything that reaches the image. A redacted card holds no song name or ID. */
export interface ShareCard extends SongCounts {
  source: ShareCardSource;
  /** The most recently changed banished songs. */
  rows: ShareCardRow[];
  /** The number of banished songs beyond `rows`. */
  omittedCount: number;
  fileName: string;
}

/** Describes reign `reignNumber`, or returns null if the account has no such reign. */
export function findReignSource(
  { current, pastReigns }: ReignStoreState,
  reignNumber: number,
): ShareCardSource | null {
  if (current?.number === reignNumber) {
    const { number, position, totalEntryCount: songCount } = current;
    return current.endedAt === null
      ? { type: 'runningReign', number, position, songCount }
      : { type: 'finishedReign', number, songCount };
  }
  const pastReign = pastReigns.find((reign) => reign.number === reignNumber);
  return pastReign
    ? { type: 'finishedReign', number: pastReign.number, songCount: pastReign.songCount }
    : null;
}

export function createShareCard(
  source: ShareCardSource,
  records: SongRecords,
  { isRedacted }: { isRedacted: boolean },
): ShareCard {
  const reignNumber = source.type === 'sentenceList' ? undefined : source.number;
  const counts = countSongs(records, reignNumber);
  const rows = listUnrevokedSentences(records.sentences, reignNumber)
    .slice(0, SHARE_CARD_ROW_COUNT)
    .map(({ title, artist }): ShareCardRow =>
      isRedacted ? { isRedacted } : { isRedacted, title, artist },
    );
  return {
    source,
    ...counts,
    rows,
    omittedCount: counts.banishedCount - rows.length,
    fileName: reignNumber === undefined ? 'regnal-register.png' : `regnal-reign-${reignNumber}.png`,
  };
}
