import type { AppleMusicRequest, AppleMusicResponse } from '@regnal/core/ports';
import { z } from 'zod';

import type { MockLibrary } from './mock-library';
import type { Operation } from './schemas';
import type { SongOrder } from './song-collection';
import type { MockSong } from './types';

const SONGS_PATH = '/v1/me/library/songs';
const MAX_PAGE_SIZE = 100;

const pageSchema = z.object({
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(25),
  offset: z.coerce.number().int().min(0).default(0),
});
const lookupSchema = z.array(z.string()).max(MAX_PAGE_SIZE);
const ratingSchema = z.object({
  type: z.literal('rating'),
  attributes: z.object({ value: z.literal([1, -1]) }),
});

export interface RouteContext {
  library: MockLibrary;
  url: URL;
  body: unknown;
}

export interface Route {
  operation: Operation;
  /** Throws a `ZodError` for a bad request, and `notFound` for an unknown resource. */
  respond(context: RouteContext): AppleMusicResponse;
}

export function createErrorResponse(status: number, detail: string): AppleMusicResponse {
  return { status, body: { errors: [{ status: String(status), code: `${status}00`, detail }] } };
}

function serializeSong(song: MockSong, url: URL): object {
  const playParams = {
    id: song.libraryId,
    kind: 'song',
    isLibrary: true,
    ...(song.catalogId !== null && { catalogId: song.catalogId }),
  };
  const artworkUrl = `${url.origin}/artwork/${song.artworkSeed}/{w}x{h}.svg`;
  return {
    id: song.libraryId,
    type: 'library-songs',
    href: `${SONGS_PATH}/${song.libraryId}`,
    attributes: {
      name: song.title,
      durationInMillis: song.durationMs,
      trackNumber: song.trackNumber,
      discNumber: song.discNumber,
      ...(song.artist !== '' && { artistName: song.artist }),
      ...(song.album !== '' && { albumName: song.album }),
      ...(song.artworkSeed !== null && { artwork: { width: 1200, height: 1200, url: artworkUrl } }),
      ...(song.isPlayable && { playParams }),
      ...(url.searchParams.get('extend') === 'dateAdded' && { dateAdded: song.dateAdded }),
    },
  };
}

function createPageResponse(songs: readonly MockSong[], url: URL): AppleMusicResponse {
  const { limit, offset } = pageSchema.parse(Object.fromEntries(url.searchParams));
  const nextOffset = offset + limit;
  const body = {
    data: songs.slice(offset, nextOffset).map((song) => serializeSong(song, url)),
    meta: { total: songs.length },
    ...(nextOffset < songs.length && { next: `${url.pathname}?offset=${nextOffset}` }),
  };
  return { status: 200, body };
}

/** With Sync Library off, only the oldest 1% of the songs remain, and no error says so. */
function filterSyncedSongs(library: MockLibrary, songs: readonly MockSong[]): readonly MockSong[] {
  if (library.getSettings().isSyncLibraryEnabled) return songs;
  const newestFirst = library.songs.listSongs('newestFirst');
  const remainingSongs = new Set(newestFirst.slice(Math.ceil(newestFirst.length * 0.99)));
  return songs.filter((song) => remainingSongs.has(song));
}

function listSongs({ library, url }: RouteContext): AppleMusicResponse {
  const order: SongOrder = url.searchParams.get('sort') === '-dateAdded' ? 'newestFirst' : 'title';
  const songs = filterSyncedSongs(library, library.songs.listSongs(order));
  return createPageResponse(songs, url);
}

function lookupSongs({ library, url }: RouteContext): AppleMusicResponse {
  const libraryIds = lookupSchema.parse(url.searchParams.get('ids')?.split(','));
  const songs = filterSyncedSongs(library, library.getSongs(libraryIds));
  return { status: 200, body: { data: songs.map((song) => serializeSong(song, url)) } };
}

function putRating({ library, body }: RouteContext, libraryId: string): AppleMusicResponse {
  const { attributes } = ratingSchema.parse(body);
  library.setRating(libraryId, attributes.value);
  return { status: 200, body: { data: [{ id: libraryId, type: 'ratings', attributes }] } };
}

function deleteRating({ library }: RouteContext, libraryId: string): AppleMusicResponse {
  library.setRating(libraryId, null);
  return { status: 204, body: null };
}

type Responder = (context: RouteContext, libraryId: string) => AppleMusicResponse;

/** Each pattern is matched against `METHOD /path?query`. The first match wins. */
const ROUTES: [RegExp, Operation, Responder][] = [
  [/^GET \/v1\/me\/library\/songs\?(?:.*&)?ids=/, 'lookupSongs', lookupSongs],
  [/^GET \/v1\/me\/library\/songs\?(?:.*&)?sort=-dateAdded/, 'getChangeMarker', listSongs],
  [/^GET \/v1\/me\/library\/songs(?:\?|$)/, 'listSongs', listSongs],
  [/^PUT \/v1\/me\/ratings\/library-songs\/([^/?]+)$/, 'setRating', putRating],
  [/^DELETE \/v1\/me\/ratings\/library-songs\/([^/?]+)$/, 'setRating', deleteRating],
];

export function findRoute({ method, path }: AppleMusicRequest): Route | undefined {
  for (const [pattern, operation, respond] of ROUTES) {
    const match = pattern.exec(`${method} ${path}`);
    if (match) return { operation, respond: (context) => respond(context, match[1] ?? '') };
  }
  return undefined;
}
