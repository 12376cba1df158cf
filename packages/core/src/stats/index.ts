export * from './reign-dates';
export * from './share-card';
export * from './song-counts';
