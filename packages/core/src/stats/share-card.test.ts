import { createShareCard, findReignSource } from './share-card';

function createRecords(sentenceOverrides) {
  const sentences = sentenceOverrides.map((overrides, index) => ({
    libraryId: `i.private${index}`,
    title: `Private title ${index}`,
    artist: 'Private artist',
    state: 'awaiting',
    reignNumber: 1,
    ...overrides,
  }));
  return { sentences, pardons: new Map() };
}

describe('createShareCard', () => {
  const sentenceList = { type: 'sentenceList' };

  it('keeps song names and IDs out of a redacted card', () => {
    const card = createShareCard(sentenceList, createRecords([{}, {}]), { isRedacted: true });

    expect(card.rows).toHaveLength(2);
    expect(JSON.stringify(card)).not.toMatch(/private/i);
  });

  it("lists only the source reign's banished songs", () => {
    const records = createRecords([{}, { reignNumber: 2, state: 'spared' }, { reignNumber: 2 }]);
    const source = { type: 'finishedReign', number: 2, songCount: 50 };

    const card = createShareCard(source, records, { isRedacted: false });

    expect(card.rows).toEqual([
      { isRedacted: false, title: 'Private title 2', artist: 'Private artist' },
    ]);
  });

  it('counts the songs beyond the first four as omitted', () => {
    const records = createRecords(Array(7).fill({}));

    const card = createShareCard(sentenceList, records, { isRedacted: true });

    expect(card).toMatchObject({ banishedCount: 7, omittedCount: 3 });
  });

  it('names the file after its source alone', () => {
    const source = { type: 'finishedReign', number: 1, songCount: 50 };

    const card = createShareCard(source, createRecords([{}]), { isRedacted: false });

    expect(card.fileName).toBe('regnal-reign-1.png');
  });
});

describe('findReignSource', () => {
  const current = { number: 2, endedAt: null, position: 12, totalEntryCount: 50 };
  const reigns = { current, pastReigns: [{ number: 1, songCount: 48 }] };

  it('describes the running reign with its position', () => {
    expect(findReignSource(reigns, 2)).toEqual({
      type: 'runningReign',
      number: 2,
      position: 12,
      songCount: 50,
    });
  });

  it('describes the current reign as finished once it has ended', () => {
    const endedReigns = { ...reigns, current: { ...current, endedAt: '2026-03-01T12:00:00Z' } };

    expect(findReignSource(endedReigns, 2).type).toBe('finishedReign');
  });

  it('describes a past reign', () => {
    expect(findReignSource(reigns, 1)).toEqual({ type: 'finishedReign', number: 1, songCount: 48 });
  });

  it('finds nothing for an unknown number', () => {
    expect(findReignSource(reigns, 9)).toBeNull();
  });
});
