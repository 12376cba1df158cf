/** Keeps right-to-left `text` from reordering its neighbors, or setting the line's direction. */
export function isolateText(text: string): string {
  return `\u200e\u2068${text}\u2069`;
}

export function joinDetails(details: readonly (string | false)[]): string {
  return details.filter(Boolean).join(' · ');
}

/** Counts `maxLength` in graphemes, so that an emoji or an accented letter stays whole. */
export function truncateText(text: string, maxLength: number): string {
  const graphemes = Array.from(new Intl.Segmenter().segment(text), ({ segment }) => segment);
  return graphemes.length > maxLength ? `${graphemes.slice(0, maxLength).join('')}…` : text;
}
