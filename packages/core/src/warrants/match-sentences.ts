import type { Sentence } from '../api/generated';
import {
  DURATION_TOLERANCE_MS,
  getIdentityKey,
  hasSameIdentity,
  MAX_TEXT_LENGTH,
  type SongIdentity,
} from '../songs';
import type { MacTrack } from './mac-library-port';
import type { AmbiguityReason, TrackMatch } from './types';

/** Well below `MAX_TEXT_LENGTH`, so that a truncated title has the key of the full title. */
const TITLE_KEY_LENGTH = 200;

function getTitleKey(song: SongIdentity): string {
  return song.title.normalize('NFC').trim().slice(0, TITLE_KEY_LENGTH).toLowerCase();
}

/** Truncation that keeps a surrogate pair whole leaves one character less than the limit. */
function mayBeTruncated({ title, artist, album }: SongIdentity): boolean {
  return [title, artist, album].some((text) => text.length >= MAX_TEXT_LENGTH - 1);
}

/** True if `track` can be the song of `sentence` after an edit, a truncation or a re-match. */
function isSimilar(sentence: Sentence, track: MacTrack): boolean {
  if (Math.abs(sentence.durationMs - track.durationMs) > DURATION_TOLERANCE_MS) {
    return getIdentityKey(sentence) === getIdentityKey(track);
  }
  const isRenamed =
    sentence.trackNumber > 0 && hasSameIdentity(sentence, { ...track, title: sentence.title });
  return isRenamed || getTitleKey(sentence) === getTitleKey(track);
}

/**
 * Reads `tracks` once, and returns a function that lists the tracks similar to one of `sentences`.
 * Every similar track has that sentence's title key or its album.
 */
function indexTracks(
  sentences: readonly Sentence[],
  tracks: readonly MacTrack[],
): (sentence: Sentence) => MacTrack[] {
  const tracksByTitleKey = new Map<string, MacTrack[]>();
  const tracksByAlbum = new Map<string, MacTrack[]>();
  for (const sentence of sentences) {
    tracksByTitleKey.set(getTitleKey(sentence), []);
    if (sentence.album !== '') tracksByAlbum.set(sentence.album, []);
  }
  for (const track of tracks) {
    tracksByTitleKey.get(getTitleKey(track))?.push(track);
    tracksByAlbum.get(track.album)?.push(track);
  }
  return (sentence) => {
    const relatedTracks = new Set([
      ...(tracksByTitleKey.get(getTitleKey(sentence)) ?? []),
      ...(tracksByAlbum.get(sentence.album) ?? []),
    ]);
    return [...relatedTracks].filter((track) => isSimilar(sentence, track));
  };
}

/** Returns why the only equal track may not be the banished song, or null if it must be. */
function findAmbiguityReason(sentence: Sentence, track: MacTrack): AmbiguityReason | null {
  if (sentence.hasDuplicate === null) return 'duplicate_unchecked';
  if (sentence.hasDuplicate) return 'duplicate_on_phone';
  if (track.source === 'local') return 'local_only';
  const isAddedEarlier =
    track.addedAt !== null && Date.parse(track.addedAt) <= Date.parse(sentence.sentencedAt);
  return isAddedEarlier ? null : 'added_later';
}

function matchSentence(sentence: Sentence, similarTracks: MacTrack[]): TrackMatch {
  if (similarTracks.length === 0) return { type: 'absent' };
  const equalTracks = similarTracks.filter((track) => hasSameIdentity(sentence, track));
  const [track] = equalTracks;
  if (!track || mayBeTruncated(sentence)) {
    return { type: 'ambiguous', reason: 'similar_only', candidates: similarTracks };
  }
  const reason = equalTracks.length > 1 ? 'multiple_matches' : findAmbiguityReason(sentence, track);
  return reason
    ? { type: 'ambiguous', reason, candidates: equalTracks }
    : { type: 'certain', track };
}

function listMatchedTracks(match: TrackMatch): MacTrack[] {
  if (match.type === 'absent') return [];
  return match.type === 'certain' ? [match.track] : match.candidates;
}

/** Returns a function that withdraws a match which the other `matches` put in doubt. */
function createMatchReviewer(matches: readonly TrackMatch[]): (match: TrackMatch) => TrackMatch {
  const sentenceCounts = new Map<MacTrack, number>();
  for (const track of matches.flatMap(listMatchedTracks)) {
    sentenceCounts.set(track, (sentenceCounts.get(track) ?? 0) + 1);
  }
  const absentCount = matches.filter((match) => match.type === 'absent').length;
  const isMostlyAbsent = absentCount > 1 && absentCount > matches.length / 2;

  return (match) => {
    if (match.type === 'certain' && sentenceCounts.get(match.track) !== 1) {
      return { type: 'ambiguous', reason: 'shared_match', candidates: [match.track] };
    }
    if (match.type === 'absent' && isMostlyAbsent) {
      return { type: 'ambiguous', reason: 'mostly_absent', candidates: [] };
    }
    return match;
  };
}

/** Adds to each of `rows` the match of its sentence, in time linear in the number of `tracks`. */
export function matchSentences<Row extends { sentence: Sentence }>(
  rows: readonly Row[],
  tracks: readonly MacTrack[],
): (Row & { match: TrackMatch })[] {
  const sentences = rows.map((row) => row.sentence);
  const listSimilarTracks = indexTracks(sentences, tracks);
  const matchedRows = rows.map((row) => ({
    ...row,
    match: matchSentence(row.sentence, listSimilarTracks(row.sentence)),
  }));
  const reviewMatch = createMatchReviewer(matchedRows.map((row) => row.match));
  return matchedRows.map((row) => ({ ...row, match: reviewMatch(row.match) }));
}
