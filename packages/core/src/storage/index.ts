export * from './append-log';
export * from './guarded-storage';
export * from './parse-record';
export * from './record-writer';
export * from './user-database';
