import { formatDuration } from './format-duration';

test.each([
  [-500, '0:00'],
  [187_900, '3:07'],
  [3_787_000, '1:03:07'],
])('a duration of %i ms reads %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});
