import { countSongs, getBanishedPercent } from './song-counts';

const records = {
  sentences: [
    { state: 'awaiting', reignNumber: 2 },
    { state: 'struck', reignNumber: 1 },
    { state: 'spared', reignNumber: 2 },
  ],
  pardons: new Map([
    ['i.a', { reignNumber: 1 }],
    ['i.b', { reignNumber: 2 }],
    ['i.c', { reignNumber: 2 }],
  ]),
};

describe('countSongs', () => {
  it('counts awaiting and struck songs as banished, and spared songs not at all', () => {
    expect(countSongs(records)).toEqual({ banishedCount: 2, pardonedCount: 3 });
  });

  it('counts only the given reign', () => {
    expect(countSongs(records, 2)).toEqual({ banishedCount: 1, pardonedCount: 2 });
  });
});

describe('getBanishedPercent', () => {
  it.each([
    [4, 1, 80],
    [2, 1, 67],
    [57, 143, 29],
    [0, 3, 0],
    [3, 0, 100],
    [0, 0, null],
  ])('of %i banished and %i pardoned is %p', (banishedCount, pardonedCount, expectedPercent) => {
    expect(getBanishedPercent({ banishedCount, pardonedCount })).toBe(expectedPercent);
  });
});
