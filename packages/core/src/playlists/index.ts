export * from './playlist-reconciler';
export * from './types';
