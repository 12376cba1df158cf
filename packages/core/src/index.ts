export * from './account/features';
export type * from './account/types';
export type {
  Account,
  ClientType,
  PairedDevice,
  PairingCode,
  Pardon,
  ReignSummary,
  Sentence,
  SentenceState,
} from './api/generated';
export type * from './client/types';
export * from './errors';
export type * from './library/types';
export type * from './playback/types';
export * from './playlists/types';
export * from './ports';
export type * from './reign/types';
export type * from './sentences/types';
export { createRegnalApp } from './session/regnal-app';
export { shuffleItems } from './shuffle';
export * from './songs';
