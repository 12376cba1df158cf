// Nothing here imports Node, so the dev app can bundle it. The HTTP server is in ./server.
export * from './client';
export type { LibraryControl } from './control';
export { MockAppleMusic } from './mock-apple-music';
export type { MockLibrary } from './mock-library';
export type { Fault, LibraryOptions, LibrarySettings, SongInput } from './schemas';
export * from './types';
