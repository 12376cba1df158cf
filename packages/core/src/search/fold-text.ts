const NON_ASCII_CHARACTER = /[^ -~]/;

/** Latin, Greek and Cyrillic accents, Hebrew points and Arabic vowel marks. */
const COMBINING_MARKS = /[\u0300-\u036f\u0591-\u05c7\u064b-\u065f]/g;

/** Characters that Unicode does not decompose into the ones that people type for them. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '–': '-',
  '—': '-',
};
const REPLACED_CHARACTERS = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

/** Removes the differences of case, accents and typographic punctuation from `text`. */
export function foldText(text: string): string {
  // Hermes calls into the platform for `normalize`, so ASCII text skips it.
  if (!NON_ASCII_CHARACTER.test(text)) {
    return text.toLowerCase();
  }
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARKS, '')
    .replace(REPLACED_CHARACTERS, (character) => REPLACEMENTS[character] ?? character);
}
