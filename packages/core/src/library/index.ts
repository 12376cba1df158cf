export * from './library-service';
export * from './sentence-checker';
export type * from './types';
