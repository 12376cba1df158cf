import { artworkPalettes } from './tokens';

/** Returns the index of the drawn cover for `seed`. A seed always gets the same one. */
export function getArtworkIndex(seed: string): number {
  return [...seed].reduce((hash, character) => (hash * 31 + character.charCodeAt(0)) % 9973, 0);
}

export function getArtworkPalette(artworkIndex: number): (typeof artworkPalettes)[number] {
  return artworkPalettes[artworkIndex % artworkPalettes.length] ?? artworkPalettes[0];
}
