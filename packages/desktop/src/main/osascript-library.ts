import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import {
  MacLibraryError,
  type MacLibraryPort,
  type MacTrack,
  type TrackSource,
} from '@regnal/core/warrants';
import { z } from 'zod';

const OSASCRIPT_PATH = '/usr/bin/osascript';

const AUTOMATION_DENIED_ERROR_NUMBER = -1743;
/** Long enough for Music to launch, and for the listener to answer the Automation prompt. */
const TIMEOUT_MS = 180_000;
/** A track is about 250 bytes of JSON, and a library has at most 250,000. */
const MAX_OUTPUT_BYTES = 256 * 1024 * 1024;

/** Every other `cloud status` means that the track is not in the cloud library. */
const SOURCES_BY_CLOUD_STATUS = new Map<string | null, TrackSource>([
  ['subscription', 'catalog'],
  ['purchased', 'catalog'],
  ['matched', 'catalog'],
  ['prerelease', 'catalog'],
  ['no longer available', 'catalog'],
  ['uploaded', 'upload'],
]);

/** Music's `missing value` arrives as null. */
const trackSchema = z
  .object({
    persistentID: z.string(),
    name: z.string().nullable(),
    artist: z.string().nullable(),
    album: z.string().nullable(),
    duration: z.number().nullable(),
    trackNumber: z.number().nullable(),
    discNumber: z.number().nullable(),
    dateAdded: z.string().nullable(),
    cloudStatus: z.string().nullable(),
  })
  .transform((track): MacTrack => ({
    persistentId: track.persistentID,
    title: track.name ?? '',
    artist: track.artist ?? '',
    album: track.album ?? '',
    durationMs: Math.round((track.duration ?? 0) * 1_000),
    trackNumber: track.trackNumber ?? 0,
    discNumber: track.discNumber ?? 0,
    addedAt: track.dateAdded,
    source: SOURCES_BY_CLOUD_STATUS.get(track.cloudStatus) ?? 'local',
  }));

const outputSchema = z.union([
  z.object({ error: z.object({ number: z.number().optional(), message: z.string() }) }),
  z.object({ result: z.unknown() }),
]);

/** Runs `file` with `args`, and resolves to its standard output. */
export type RunProgram = (file: string, args: string[]) => Promise<string>;

/** `execFile` starts no shell, so an argument is never interpreted. */
export const runProgram: RunProgram = async (file, args) => {
  const options = { timeout: TIMEOUT_MS, maxBuffer: MAX_OUTPUT_BYTES };
  const { stdout } = await promisify(execFile)(file, args, options);
  return stdout;
};

/** The library of Music.app, through the script at `scriptPath`. */
export function createOsascriptLibrary(scriptPath: string, run: RunProgram): MacLibraryPort {
  async function runScript<Result>(
    request: { command: keyof MacLibraryPort; persistentId?: string },
    resultSchema: z.ZodType<Result>,
  ): Promise<Result> {
    const args = ['-l', 'JavaScript', scriptPath, JSON.stringify(request)];
    const stdout = await run(OSASCRIPT_PATH, args).catch((cause: unknown) => {
      const message = `osascript failed during ${request.command}.`;
      throw new MacLibraryError('music_unavailable', message, { cause });
    });
    const output = outputSchema.parse(JSON.parse(stdout));
    if ('result' in output) return resultSchema.parse(output.result);

    const { number, message } = output.error;
    throw new MacLibraryError(
      number === AUTOMATION_DENIED_ERROR_NUMBER ? 'automation_denied' : 'music_unavailable',
      `${request.command} failed with error number ${number}: ${message}`,
    );
  }

  return {
    listTracks: () => runScript({ command: 'listTracks' }, z.array(trackSchema)),
    readTrack: (persistentId) =>
      runScript({ command: 'readTrack', persistentId }, trackSchema.nullable()),
    async deleteTrack(persistentId) {
      await runScript({ command: 'deleteTrack', persistentId }, z.null());
    },
  };
}
