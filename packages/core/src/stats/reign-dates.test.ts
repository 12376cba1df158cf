import { estimateReignEnd, getDaysSinceFirstReign, getReignDayCount } from './reign-dates';

const startedAt = '2026-03-01T12:00:00Z';

function createReign(position, totalEntryCount = 300) {
  return { number: 1, startedAt, endedAt: null, position, totalEntryCount };
}

describe('getDaysSinceFirstReign', () => {
  it('counts only whole days', () => {
    expect(getDaysSinceFirstReign(startedAt, Date.parse('2026-03-04T11:59:59Z'))).toBe(2);
  });

  it('is 0 before the first reign', () => {
    expect(getDaysSinceFirstReign(null, Date.parse(startedAt))).toBe(0);
  });

  it('is 0 when the device clock is behind the start', () => {
    expect(getDaysSinceFirstReign(startedAt, Date.parse('2026-02-01T00:00:00Z'))).toBe(0);
  });
});

describe('getReignDayCount', () => {
  it('counts the whole days between start and end', () => {
    expect(getReignDayCount({ startedAt, endedAt: '2026-03-11T18:00:00Z' })).toBe(10);
  });
});

describe('estimateReignEnd', () => {
  const tenDaysLater = Date.parse('2026-03-11T12:00:00Z');

  it('extrapolates the average pace', () => {
    expect(estimateReignEnd(createReign(100), tenDaysLater)).toBe(
      Date.parse('2026-03-31T12:00:00Z'),
    );
  });

  it('has no estimate in the first three days', () => {
    expect(estimateReignEnd(createReign(100), Date.parse('2026-03-04T11:00:00Z'))).toBeNull();
  });

  it('has no estimate before 20 songs', () => {
    expect(estimateReignEnd(createReign(19), tenDaysLater)).toBeNull();
  });

  it('has no estimate when no song remains', () => {
    expect(estimateReignEnd(createReign(300), tenDaysLater)).toBeNull();
  });
});
