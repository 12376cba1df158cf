import { z } from 'zod';

export const MAX_SONG_COUNT = 300_000;

const count = z.int().nonnegative();

/** One element of a library file, or the argument of `addSong`. */
export const songInputSchema = z.object({
  libraryId: z.string().min(1).optional(),
  title: z.string(),
  artist: z.string().optional(),
  album: z.string().optional(),
  durationMs: count,
  isPlayable: z.boolean().optional(),
  trackNumber: count.optional(),
  discNumber: count.optional(),
  dateAdded: z.iso.datetime().optional(),
  cloudStatus: z.enum(['subscription', 'purchased', 'matched', 'uploaded']).optional(),
  hasArtwork: z.boolean().optional(),
});
export type SongInput = z.infer<typeof songInputSchema>;

export const settingsSchema = z.strictObject({
  /** The Web API answers 403 while this is `denied` or `restricted`. */
  authorization: z.enum(['notDetermined', 'denied', 'restricted', 'authorized']),
  canPlay: z.boolean(),
  /** When false, the Web API silently serves only the oldest 1% of the songs. */
  isSyncLibraryEnabled: z.boolean(),
  downloadedLibraryIds: z.array(z.string()),
  latencyMs: count,
  /** Requests above this rate get 429, after a burst of three seconds' worth. Null: no limit. */
  requestsPerSecond: z.number().positive().nullable(),
  /** For this long after its creation, a playlist cannot be found or edited. */
  playlistVisibilityDelayMs: count,
  /** Read by the fake player: every play fails, or preparation never returns. */
  playerFault: z.enum(['none', 'failed', 'hang']),
  /** Applied by `listTracks`, `getTrack` and `deleteTrack`. */
  musicAppFault: z.enum(['none', 'automationDenied', 'unavailable', 'reverted', 'unsynchronized']),
});
export type LibrarySettings = z.infer<typeof settingsSchema>;

export const libraryOptionsSchema = z.strictObject({
  /** The size of the generated library. Ignored if `songs` is given. Default: 50. */
  songCount: count.max(MAX_SONG_COUNT).optional(),
  seed: count.optional(),
  songs: z.array(songInputSchema).max(MAX_SONG_COUNT).optional(),
  settings: settingsSchema.partial().optional(),
});
export type LibraryOptions = z.infer<typeof libraryOptionsSchema>;

const OPERATIONS = [
  'getChangeMarker',
  'listSongs',
  'lookupSongs',
  'setRating',
  'listPlaylists',
  'createPlaylist',
  'addPlaylistSongs',
  'replacePlaylistEntries',
] as const;
export type Operation = (typeof OPERATIONS)[number];

const faultEffectSchema = z.discriminatedUnion('type', [
  z.strictObject({ type: z.literal('status'), status: z.int().min(400).max(599) }),
  /** Only on Web API requests. */
  z.strictObject({ type: z.literal('delay'), delayMs: count }),
  /** The request has no effect and gets no response. */
  z.strictObject({ type: z.literal('disconnect') }),
  /** The request takes effect and gets no response. */
  z.strictObject({ type: z.literal('lostResponse') }),
  /** Song requests are answered as for an empty library. */
  z.strictObject({ type: z.literal('emptyResponse') }),
  /** The next two edit the library just before the request is served, which shifts offsets. */
  z.strictObject({ type: z.literal('deleteSong'), libraryId: z.string() }),
  z.strictObject({ type: z.literal('addSong'), song: songInputSchema }),
]);
export type FaultEffect = z.infer<typeof faultEffectSchema>;

export const faultSchema = z.strictObject({
  /** Default: every operation. */
  operation: z.enum(OPERATIONS).optional(),
  /** Restricts the fault to the `listSongs` page at this offset. */
  offset: count.optional(),
  /** The number of requests to affect. Default: all, until `clearFaults`. */
  count: z.int().positive().optional(),
  effect: faultEffectSchema,
});
export type Fault = z.infer<typeof faultSchema>;
