import { MAX_TEXT_LENGTH } from '../songs';
import { sanitizeText } from './sanitize-text';

test.each(['  Padded  ', 'Family 👩‍👩‍👧‍👦', 'שיר של בוקר', '<b>{{count}}</b>', 'Cre\u0300me'])(
  'keeps %s unchanged',
  (text) => {
    expect(sanitizeText(text)).toBe(text);
  },
);

test('truncates text to the limit', () => {
  expect(sanitizeText('a'.repeat(5_000))).toBe('a'.repeat(MAX_TEXT_LENGTH));
});

test('drops a surrogate pair that the limit would split', () => {
  const prefix = 'a'.repeat(MAX_TEXT_LENGTH - 1);

  expect(sanitizeText(`${prefix}🎶`)).toBe(prefix);
});

test('removes NUL and lone surrogates', () => {
  expect(sanitizeText('a\0b\ud83cc\udfb6')).toBe('abc');
});
