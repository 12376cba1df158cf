/** On a phone, a screen keeps its layout while another one covers it. */
export function useHasLayout(): boolean {
  return true;
}
