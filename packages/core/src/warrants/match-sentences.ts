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

function hasSameDuration(first: SongIdentity, second: SongIdentity): boolean {
  return Math.abs(first.durationMs - second.durationMs) <= DURATION_TOLERANCE_MS;
}

/** Truncation that keeps a surrogate pair whole leaves one character less than the limit. */
function mayBeTruncated({ title, artist, album }: SongIdentity): boolean {
  return [title, artist, album].some((text) => text.length >= MAX_TEXT_LENGTH - 1);
}

/** For a `track` with the title key of `sentence`: it has its duration, or all its other details. */
function isSimilarRecording(sentence: Sentence, track: MacTrack): boolean {
  return hasSameDuration(sentence, track) || getIdentityKey(sentence) === getIdentityKey(track);
}

/** `track` has the track number and all other details of `sentence`, except the title. */
function isRenamed(sentence: Sentence, track: MacTrack): boolean {
  return (
    hasSameDuration(sentence, track) &&
    hasSameIdentity(sentence, { ...track, title: sentence.title })
  );
}

/**
 * Reads `tracks` once. The returned function lists, for one of `sentences`, the tracks that can be
 * its song, also after an edit, a truncation or a re-match.
 */
function indexTracks(
  sentences: readonly Sentence[],
  tracks: readonly MacTrack[],
): (sentence: Sentence) => MacTrack[] {
  const tracksByTitleKey = new Map<string, MacTrack[]>();
  const tracksByAlbumAndNumber = new Map<string, Map<number, MacTrack[]>>();
  for (const sentence of sentences) {
    const { album, trackNumber } = sentence;
    tracksByTitleKey.set(getTitleKey(sentence), []);
    if (album === '' || trackNumber === 0) continue;
    const tracksByNumber = tracksByAlbumAndNumber.get(album) ?? new Map<number, MacTrack[]>();
    tracksByAlbumAndNumber.set(album, tracksByNumber.set(trackNumber, []));
  }
  for (const track of tracks) {
    tracksByTitleKey.get(getTitleKey(track))?.push(track);
    tracksByAlbumAndNumber.get(track.album)?.get(track.trackNumber)?.push(track);
  }

  return (sentence) => {
    const titleTracks = tracksByTitleKey.get(getTitleKey(sentence)) ?? [];
    const albumTracks = tracksByAlbumAndNumber.get(sentence.album)?.get(sentence.trackNumber) ?? [];
    return [
      ...titleTracks.filter((track) => isSimilarRecording(sentence, track)),
      ...albumTracks.filter((track) => !titleTracks.includes(track) && isRenamed(sentence, track)),
    ];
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
