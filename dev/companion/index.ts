// For tests. The browser imports ./start-companion.
export * from './companion-harness';
export * from './direct-bridge';
export * from './fake-mac-library';
export * from './fake-warrant-server';
export * from './memory-value-store';
export * from './record-factories';
