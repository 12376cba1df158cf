import { AppError } from '@regnal/core/errors';
import type {
  AppleMusicResponse,
  AppleMusicTransport,
  QueueItem,
  RejectedItem,
} from '@regnal/core/ports';
import { z } from 'zod';

const songListSchema = z.object({
  data: z.array(
    z.object({
      id: z.string(),
      attributes: z.object({ playParams: z.object({}).optional() }).optional(),
    }),
  ),
});

export function parseBody<T>(schema: z.ZodType<T>, { status, body }: AppleMusicResponse): T {
  const result = schema.safeParse(body);
  if (result.success) return result.data;
  const code = status === 403 ? 'music_unauthorized' : 'music_request_failed';
  throw new AppError(code, `Unexpected Apple Music response with status ${status}`, {
    cause: result.error,
  });
}

/**
 * Looks up at most 100 `items`. An absent song is `unresolved`, not `unavailable`: every song is
 * absent if the listener authorized another Apple Account, and that must not empty the reign.
 */
export async function findRejectedItems(
  items: readonly QueueItem[],
  sendRequest: AppleMusicTransport,
): Promise<RejectedItem[]> {
  if (items.length === 0) return [];
  const ids = items.map((item) => encodeURIComponent(item.libraryId)).join(',');
  const path = `/v1/me/library/songs?ids=${ids}`;
  const { data } = parseBody(songListSchema, await sendRequest({ method: 'GET', path }));
  const songsById = new Map(data.map((song) => [song.id, song]));
  return items.flatMap(({ entryId, libraryId }): RejectedItem[] => {
    const attributes = songsById.get(libraryId)?.attributes;
    if (!attributes) return [{ entryId, reason: 'unresolved' }];
    return attributes.playParams ? [] : [{ entryId, reason: 'unavailable' }];
  });
}
