export * from './scripted-server';
export * from './sentence-factory';
export * from './test-phone';
