export * from './entry';
export * from './local-reign';
export * from './reign-builder';
export * from './reign-merge';
export * from './reign-records';
export * from './reign-upload';
