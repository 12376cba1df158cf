import { getErrorText } from './error-text';
import { formatArtist, formatDate, formatRelativeTime } from './format';

const NOW = new Date(2027, 0, 10, 0, 30).getTime();

test.each([
  [new Date(2027, 0, 10, 0, 1), 'Today'],
  [new Date(2027, 0, 9, 23, 59), 'Yesterday'],
  [new Date(2027, 0, 3), 'Jan 3'],
  [new Date(2026, 11, 29), 'Dec 29, 2026'],
])('the local date %s reads %s', (date, expected) => {
  expect(formatDate(date.getTime(), NOW)).toBe(expected);
});

test.each([
  [20_000, 'just now'],
  [240_000, '4 min ago'],
  [3_600_000, '1 hour ago'],
  [172_800_000, '2 days ago'],
])('%i ms in the past reads %s', (elapsedMs, expected) => {
  expect(formatRelativeTime(NOW - elapsedMs, NOW)).toBe(expected);
});

test('a blank artist gets a fallback label', () => {
  expect(formatArtist({ artist: ' ' })).toBe('Unknown artist');
});

test('an unknown error code gets the general text', () => {
  expect(getErrorText('added_later')).toBe(getErrorText('unexpected'));
});
