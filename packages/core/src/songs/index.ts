export * from './song';
export * from './song-identity';
