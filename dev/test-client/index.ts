export * from './scripted-server';
export * from './test-phone';
