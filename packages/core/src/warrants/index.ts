export { createCompanion, INITIAL_COMPANION_STATE } from './companion';
export * from './mac-library-port';
export { matchSentences } from './match-sentences';
export * from './pairing-code';
export { getReservedTrackIds, listSelections } from './queue-rows';
export type * from './types';
