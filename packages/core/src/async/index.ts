export * from './batches';
export * from './retry-timer';
export * from './task-queue';
