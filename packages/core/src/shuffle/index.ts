export * from './random-index';
export * from './sample-indexes';
export * from './shuffle-items';
