import path from 'node:path';

import { readSettings } from './settings';

it('needs no variable', () => {
  expect(readSettings({})).toMatchObject({
    databaseUrl: 'postgresql://localhost/regnal_dev',
    libraryFile: null,
  });
});

it('resolves DEV_LIBRARY_FILE against the directory where npm was run', () => {
  const settings = readSettings({ INIT_CWD: __dirname, DEV_LIBRARY_FILE: '../package.json' });

  expect(settings.libraryFile).toBe(path.resolve(__dirname, '../package.json'));
});

it('accepts an empty library', () => {
  expect(readSettings({ DEV_LIBRARY_SIZE: '0' }).librarySize).toBe(0);
});

it.each([
  ['DEV_PORT', 'abc'],
  ['DEV_PORT', '70000'],
  ['DEV_HOST', '192.0.2.1'],
  ['DEV_LIBRARY_SIZE', '-1'],
  ['DEV_LIBRARY_SIZE', '1.5'],
  ['DEV_LIBRARY_FILE', 'missing.json'],
])('names %s when its value is %s', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(`Set ${name} to`);
});
