import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { readLibraryFile } from './library-file';

let directory;

beforeAll(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'regnal-library-'));
});

afterAll(() => rm(directory, { recursive: true }));

test('a library file is read with its IDs', async () => {
  const songs = [{ libraryId: 'i.a', title: 'Été', durationMs: 1_000 }];
  const filePath = path.join(directory, 'valid.json');
  await writeFile(filePath, JSON.stringify(songs));

  expect(await readLibraryFile(filePath)).toEqual(songs);
});

test('an invalid library file is refused with the field at fault', async () => {
  const filePath = path.join(directory, 'invalid.json');
  await writeFile(filePath, '[{"title": "No duration"}]');

  await expect(readLibraryFile(filePath)).rejects.toThrow('[0].durationMs');
});
