import { buildMacTrack, buildSentence } from '@regnal/dev/companion';

import { MAX_TEXT_LENGTH } from '../songs';
import { matchSentences } from './match-sentences';

function listMatches(sentences, tracks) {
  const rows = sentences.map((sentence) => ({ sentence }));
  return matchSentences(rows, tracks).map((row) => row.match);
}

function getMatch(sentenceOverrides, ...tracks) {
  return listMatches([buildSentence(sentenceOverrides)], tracks)[0];
}

const track = buildMacTrack();
const twinTrack = buildMacTrack({ persistentId: '00000000000000B2' });

describe('a certain match', () => {
  test('is the only track with equal details', () => {
    const liveTrack = { ...twinTrack, album: 'Live at the Pier', durationMs: 240_000 };

    expect(getMatch({}, liveTrack, track)).toEqual({ type: 'certain', track });
  });

  test('may differ in duration by one second', () => {
    expect(getMatch({ durationMs: track.durationMs + 1_000 }, track).type).toBe('certain');
  });

  test('may differ in Unicode normalization', () => {
    const decomposedTrack = buildMacTrack({ title: 'Cafe\u0301', album: 'E\u0301te\u0301' });

    expect(getMatch({ title: 'Café', album: 'Été' }, decomposedTrack).type).toBe('certain');
  });

  test('needs no artist, album or track number', () => {
    const details = { artist: '', album: '', trackNumber: 0, discNumber: 0 };

    expect(getMatch(details, buildMacTrack(details)).type).toBe('certain');
  });
});

describe('the listener has to pick', () => {
  test('among several equal tracks', () => {
    expect(getMatch({}, track, twinTrack)).toEqual({
      type: 'ambiguous',
      reason: 'multiple_matches',
      candidates: [track, twinTrack],
    });
  });

  test.each([
    ['duplicate_on_phone', { hasDuplicate: true }, {}],
    ['duplicate_unchecked', { hasDuplicate: null }, {}],
    ['added_later', {}, { addedAt: '2026-06-01T12:00:01.000Z' }],
    ['added_later', {}, { addedAt: null }],
    ['local_only', {}, { source: 'local' }],
  ])('with reason %s for sentence %j and track %j', (reason, sentence, trackOverrides) => {
    const candidate = buildMacTrack(trackOverrides);

    expect(getMatch(sentence, candidate)).toEqual({
      type: 'ambiguous',
      reason,
      candidates: [candidate],
    });
  });

  test.each([
    { title: 'harbor lights ' },
    { title: 'Renamed' },
    { artist: 'Lanterns, The' },
    { album: 'Low Tide (Deluxe)' },
    { trackNumber: 2 },
    { discNumber: 2 },
    { durationMs: 181_001 },
  ])('when the closest track differs by %j', (difference) => {
    expect(getMatch({}, buildMacTrack(difference))).toMatchObject({ reason: 'similar_only' });
  });

  test('when the title was truncated, even if another track equals the truncation', () => {
    const title = 'a'.repeat(MAX_TEXT_LENGTH);
    const candidates = [buildMacTrack({ title: `${title}b` }), { ...twinTrack, title }];

    expect(getMatch({ title }, ...candidates)).toEqual({
      type: 'ambiguous',
      reason: 'similar_only',
      candidates,
    });
  });

  test('when two sentences match one track', () => {
    const matches = listMatches([buildSentence(), buildSentence({ id: 'sentence-2' })], [track]);

    expect(matches).toMatchObject([{ reason: 'shared_match' }, { reason: 'shared_match' }]);
  });

  test('when most songs are absent, as in a library that is still syncing', () => {
    const absentSentences = ['One', 'Two'].map((title) => buildSentence({ title, album: title }));

    expect(listMatches([buildSentence(), ...absentSentences], [track])).toMatchObject([
      { type: 'certain' },
      { reason: 'mostly_absent', candidates: [] },
      { reason: 'mostly_absent', candidates: [] },
    ]);
  });
});

describe('a song is absent', () => {
  test.each([
    ['a live version', { album: 'Live at the Pier', durationMs: 240_000 }],
    ['a title that contains its title', { title: 'Harbor Lights II', trackNumber: 2 }],
    ['an album track of equal duration', { title: 'Undertow', trackNumber: 2 }],
  ])('if the library has only %s', (_, difference) => {
    expect(getMatch({}, buildMacTrack(difference))).toEqual({ type: 'absent' });
  });
});
