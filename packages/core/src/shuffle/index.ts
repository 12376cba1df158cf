export * from './random-index';
export * from './shuffle-items';
