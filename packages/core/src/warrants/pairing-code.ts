export const PAIRING_CODE_LENGTH = 5;

/** Returns the letters and digits of `text` in upper case. */
export function normalizePairingCode(text: string): string {
  return text.toUpperCase().replace(/[^A-Z0-9]/g, '');
}
