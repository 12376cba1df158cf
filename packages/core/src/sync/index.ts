export * from './live-updates';
export * from './state-exchange';
export * from './sync-engine';
