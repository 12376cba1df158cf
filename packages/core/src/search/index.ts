export * from './song-search';
