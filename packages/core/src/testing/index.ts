export * from './billing-contract';
export * from './library-song-factory';
export * from './music-contract';
export * from './player-contract';
export * from './storage-contract';
