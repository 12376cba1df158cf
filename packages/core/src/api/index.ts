export * from './api-client';
export * from './generated';
