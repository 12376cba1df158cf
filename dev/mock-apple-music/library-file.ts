import { readFile } from 'node:fs/promises';

import { z } from 'zod';

import { type SongInput, songInputSchema } from './schemas';

/** Reads a JSON array of songs in the form of `songInputSchema`. */
export async function readLibraryFile(filePath: string): Promise<SongInput[]> {
  const result = z.array(songInputSchema).safeParse(JSON.parse(await readFile(filePath, 'utf8')));
  if (result.success) return result.data;
  const firstIssue = z.prettifyError({ issues: result.error.issues.slice(0, 1) });
  throw new Error(`${filePath} is not a library file: ${firstIssue}`);
}
