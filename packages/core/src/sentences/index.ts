export * from './outbox';
export * from './outbox-sender';
export * from './rating-writer';
export * from './sentence-repository';
export * from './sentence-schemas';
export * from './sentence-service';
export { ROW_BATCH_SIZE } from './server-sentences';
