import { getRetryDelayMs, splitIntoChunks } from '../async';
import { AppError, getErrorCode } from '../errors';
import type {
  AppleMusicRequest,
  AppleMusicResponse,
  AppleMusicTransport,
  ClockPort,
} from '../ports';
import type { LibrarySong } from '../songs';
import { type RequestPriority, RequestScheduler } from './request-scheduler';
import { convertToLibrarySong, songResponseSchema } from './song-response';

const SONGS_PATH = '/v1/me/library/songs';
const PAGE_SIZE = 100;
const DEFAULT_REQUESTS_PER_SECOND = 4;
/** Pages overlap so that the rate limit, not their latency, sets the speed of a scan. */
const MAX_PENDING_PAGE_COUNT = 32;

type FailureKind = 'network' | 'rateLimit' | 'transient' | 'permanent';

const MAX_ATTEMPT_COUNTS: Record<RequestPriority, Record<FailureKind, number>> = {
  interactive: { network: 1, rateLimit: 3, transient: 3, permanent: 1 },
  background: { network: 3, rateLimit: 8, transient: 5, permanent: 1 },
};

/** Changes whenever a song is added or deleted. */
export interface ChangeMarker {
  totalCount: number;
  newestLibraryId: string | null;
}

interface SongQuery {
  parameters: string;
  priority: RequestPriority;
  /** Set for a listing, whose length is then checked against `meta.total`. */
  range?: { offset: number; limit: number };
  signal?: AbortSignal;
}

interface SongPage {
  songs: LibrarySong[];
  totalCount: number;
}

export interface AppleMusicApiClientOptions {
  transport: AppleMusicTransport;
  clock: ClockPort;
  requestsPerSecond?: number;
}

class ResponseError extends AppError {
  constructor(
    readonly status: number,
    description: string,
    options?: ErrorOptions,
  ) {
    const code = status === 403 ? 'music_unauthorized' : 'music_request_failed';
    super(code, `Apple Music answered ${description} with status ${status}.`, options);
  }
}

/** A 404 in a listing is a known transient fault, and so is a 200 with an incomplete body. */
function getFailureKind(error: unknown): FailureKind {
  if (getErrorCode(error) === 'network_unavailable') return 'network';
  if (!(error instanceof ResponseError)) return 'permanent';
  if (error.status === 429) return 'rateLimit';
  return [200, 404].includes(error.status) || error.status >= 500 ? 'transient' : 'permanent';
}

function parseSongPage({ status, body }: AppleMusicResponse, { range }: SongQuery): SongPage {
  if (status !== 200) throw new ResponseError(status, 'a song request');
  const { data: response, error: cause } = songResponseSchema.safeParse(body);
  if (!response) throw new ResponseError(status, 'with an invalid song list', { cause });

  const songs = response.data.map(convertToLibrarySong);
  const totalCount = response.meta?.total ?? 0;
  if (range && songs.length !== Math.min(range.limit, Math.max(0, totalCount - range.offset))) {
    const description = `with ${songs.length} of ${totalCount} songs at offset ${range.offset}`;
    throw new ResponseError(status, description);
  }
  return { songs, totalCount };
}

/**
 * The Apple Music API, with paging, retries and a rate limit. Methods reject with
 * `network_unavailable`, `music_unauthorized` or `music_request_failed`.
 */
export class AppleMusicApiClient {
  private readonly scheduler: RequestScheduler;

  constructor({ transport, clock, requestsPerSecond }: AppleMusicApiClientOptions) {
    const rate = requestsPerSecond ?? DEFAULT_REQUESTS_PER_SECOND;
    this.scheduler = new RequestScheduler(transport, clock, rate);
  }

  /** Costs one request. */
  async getChangeMarker(priority: RequestPriority): Promise<ChangeMarker> {
    const { songs, totalCount } = await this.fetchNewestSongs(1, priority);
    return { totalCount, newestLibraryId: songs[0]?.libraryId ?? null };
  }

  /** Returns the 100 songs that were added last, newest first. */
  async listNewestSongs(): Promise<LibrarySong[]> {
    return (await this.fetchNewestSongs(PAGE_SIZE, 'background')).songs;
  }

  /**
   * Reads the alphabetical listing from `startOffset` up to `endOffset`, and passes the pages to
   * `handlePage` in order, one at a time. A failure of either ends the reading.
   */
  async readSongPages(
    startOffset: number,
    endOffset: number,
    handlePage: (songs: LibrarySong[], nextOffset: number) => Promise<void>,
  ): Promise<void> {
    const controller = new AbortController();
    const pendingPages: Promise<SongPage>[] = [];
    let requestedOffset = startOffset;
    try {
      for (let offset = startOffset; offset < endOffset; offset += PAGE_SIZE) {
        while (requestedOffset < endOffset && pendingPages.length < MAX_PENDING_PAGE_COUNT) {
          const page = this.fetchPage(requestedOffset, controller.signal);
          // Marks a rejection as handled until the loop reaches this page and throws it.
          void Promise.allSettled([page]);
          pendingPages.push(page);
          requestedOffset += PAGE_SIZE;
        }
        const { songs } = await (pendingPages.shift() as Promise<SongPage>);
        await handlePage(songs, Math.min(offset + PAGE_SIZE, endOffset));
      }
    } finally {
      controller.abort();
    }
  }

  /** Omits the songs that are not in the library. Costs one request per 100 IDs. */
  async getSongs(libraryIds: readonly string[]): Promise<LibrarySong[]> {
    const songs: LibrarySong[] = [];
    for (const batch of splitIntoChunks(libraryIds, PAGE_SIZE)) {
      const parameters = `ids=${batch.map(encodeURIComponent).join(',')}`;
      songs.push(...(await this.fetchSongs({ parameters, priority: 'interactive' })).songs);
    }
    return songs;
  }

  /**
   * Loves (1) or dislikes (-1) a song, or removes its rating (null). Makes one attempt, because
   * the caller's durable queue retries. Resolves if the song no longer exists.
   */
  async setRating(libraryId: string, value: 1 | -1 | null): Promise<void> {
    const path = `/v1/me/ratings/library-songs/${encodeURIComponent(libraryId)}`;
    const request: AppleMusicRequest =
      value === null
        ? { method: 'DELETE', path }
        : { method: 'PUT', path, body: { type: 'rating', attributes: { value } } };
    const { status } = await this.scheduler.sendRequest(request, 'interactive');
    if (status < 300 || (status === 404 && value === null)) return;

    // A 404 can be transient, so only a lookup shows that the song is gone.
    if ([400, 404].includes(status) && (await this.getSongs([libraryId])).length === 0) return;
    throw new ResponseError(status, `the rating of ${libraryId}`);
  }

  /** Abandons every request and wait. Later calls reject. */
  stop(): void {
    this.scheduler.stop();
  }

  private fetchNewestSongs(limit: number, priority: RequestPriority): Promise<SongPage> {
    const parameters = `limit=${limit}&sort=-dateAdded`;
    return this.fetchSongs({ parameters, priority, range: { offset: 0, limit } });
  }

  private fetchPage(offset: number, signal: AbortSignal): Promise<SongPage> {
    const parameters = `limit=${PAGE_SIZE}&offset=${offset}`;
    const range = { offset, limit: PAGE_SIZE };
    return this.fetchSongs({ parameters, priority: 'background', range, signal });
  }

  private async fetchSongs(query: SongQuery): Promise<SongPage> {
    const { parameters, priority, signal } = query;
    const request: AppleMusicRequest = { method: 'GET', path: `${SONGS_PATH}?${parameters}` };
    for (let attemptCount = 1; ; attemptCount += 1) {
      try {
        return parseSongPage(await this.scheduler.sendRequest(request, priority, signal), query);
      } catch (error) {
        const maxAttemptCount = MAX_ATTEMPT_COUNTS[priority][getFailureKind(error)];
        if (attemptCount >= maxAttemptCount || signal?.aborted) throw error;
        await this.scheduler.wait(getRetryDelayMs(attemptCount));
      }
    }
  }
}
