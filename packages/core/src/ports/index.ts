export * from './billing-port';
export * from './clock-port';
export * from './music-port';
export * from './platform-ports';
export * from './storage-port';
