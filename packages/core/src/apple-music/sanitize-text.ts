import { MAX_TEXT_LENGTH } from '../songs';

/** With the `u` flag, the range matches only surrogates that are not part of a pair. */
const UNSTORABLE_CHARACTERS = /[\0\ud800-\udfff]/gu;

/** Returns `text` as the server accepts it: within the length limit, and valid UTF-8 with no NUL. */
export function sanitizeText(text: string): string {
  // Slicing comes first because it can leave half of a surrogate pair.
  return text.slice(0, MAX_TEXT_LENGTH).replace(UNSTORABLE_CHARACTERS, '');
}
