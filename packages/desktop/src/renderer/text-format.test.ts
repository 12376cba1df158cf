import { truncateText } from './text-format';

test.each([
  ['abc', 'abc'],
  ['abcd', 'abc…'],
  ['ab👩‍👩‍👧d', 'ab👩‍👩‍👧…'],
])('truncateText limits %j to three graphemes', (text, expectedText) => {
  expect(truncateText(text, 3)).toBe(expectedText);
});
