// The dev app bundles this, so it omits ./server and ./library-file, which import Node.
export * from './client';
export type { LibraryControl } from './control';
export { MockAppleMusic } from './mock-apple-music';
export type { MockLibrary } from './mock-library';
export type { Fault, LibraryOptions, LibrarySettings, SongInput } from './schemas';
export * from './types';
