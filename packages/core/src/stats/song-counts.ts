import type { Pardon, Sentence } from '../api/generated';

export interface SongCounts {
  banishedCount: number;
  pardonedCount: number;
}

/** The part of the sentence store that counts are derived from. */
export interface SongRecords {
  sentences: readonly Sentence[];
  pardons: ReadonlyMap<string, Pardon>;
}

/** Lists the awaiting and struck sentences of reign `reignNumber`, or of every reign. */
export function listUnrevokedSentences(
  sentences: readonly Sentence[],
  reignNumber?: number,
): Sentence[] {
  return sentences.filter(
    (sentence) => sentence.state !== 'spared' && isInReign(sentence, reignNumber),
  );
}

/** Counts the banished and pardoned songs of reign `reignNumber`, or of every reign. */
export function countSongs({ sentences, pardons }: SongRecords, reignNumber?: number): SongCounts {
  return {
    banishedCount: listUnrevokedSentences(sentences, reignNumber).length,
    pardonedCount: [...pardons.values()].filter((pardon) => isInReign(pardon, reignNumber)).length,
  };
}

/** Returns a whole percentage, or null when both counts are 0. */
export function getBanishedPercent({ banishedCount, pardonedCount }: SongCounts): number | null {
  const totalCount = banishedCount + pardonedCount;
  return totalCount === 0 ? null : Math.round((100 * banishedCount) / totalCount);
}

function isInReign(record: { reignNumber: number }, reignNumber: number | undefined): boolean {
  return reignNumber === undefined || record.reignNumber === reignNumber;
}
