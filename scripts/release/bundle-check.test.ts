import { findDevSources } from './bundle-check';

it.each([
  '/dev/fakes/fake-clock.ts',
  '/node_modules/@regnal/dev/fakes/index.ts',
  '/packages/core/src/testing/index.ts',
  '/packages/mobile/src/app.test.tsx',
])('counts %s as dev code', (source) => {
  expect(findDevSources([source])).toEqual([source]);
});

it.each(['/packages/mobile/src/services/device-port.ts', '/node_modules/expo/src/dev/index.ts'])(
  'does not count %s as dev code',
  (source) => {
    expect(findDevSources([source])).toEqual([]);
  },
);
