import { z } from 'zod';

/**
 * The path of the player page on the web client's origin. Installed apps outlive deployments, so
 * an incompatible change to this file needs a new page beside the old one.
 */
export const PLAYER_PAGE_PATH = '/player/v1.html';

/** The page's first message after each load. Every other message is an RPC envelope. */
export const READY_MESSAGE = 'ready';

const noValue = z.void();
const offsetMs = z.number().nonnegative();
const queueItems = z
  .array(z.object({ entryId: z.string(), libraryId: z.string() }))
  .max(100)
  .readonly();
const rejectedItems = z.array(
  z.object({ entryId: z.string(), reason: z.enum(['unavailable', 'unresolved']) }),
);
const authorization = z.enum(['notDetermined', 'denied', 'restricted', 'authorized']);
const playerState = z.object({
  status: z.enum(['idle', 'loading', 'playing', 'paused', 'ended']),
  entryId: z.string().nullable(),
  offsetMs,
});
const playerEvent = z.discriminatedUnion('type', [
  z.object({ type: z.literal('state'), state: playerState }),
  z.object({
    type: z.literal('failure'),
    entryId: z.string(),
    reason: z.enum(['unavailable', 'failed', 'subscription']),
  }),
]);

/** What the app calls on the page. */
export const pageMethods = {
  getAuthorization: { input: noValue, output: authorization },
  requestAuthorization: { input: noValue, output: authorization },
  getSubscription: {
    input: noValue,
    output: z.object({ canPlay: z.boolean(), isSyncLibraryEnabled: z.boolean() }),
  },
  sendRequest: {
    input: z.object({
      method: z.enum(['GET', 'POST', 'PUT', 'DELETE']),
      path: z.string().startsWith('/v1/'),
      body: z.unknown().optional(),
    }),
    output: z.object({ status: z.number(), body: z.unknown() }),
  },
  loadQueue: { input: z.object({ items: queueItems, offsetMs }), output: rejectedItems },
  setUpcomingItems: { input: queueItems, output: rejectedItems },
  play: { input: noValue, output: noValue },
  pause: { input: noValue, output: noValue },
  skipToNext: { input: noValue, output: noValue },
  seekTo: { input: offsetMs, output: noValue },
  stop: { input: noValue, output: noValue },
  dispose: { input: z.object({ isSigningOut: z.boolean() }), output: noValue },
};

/** What the page calls on the app. The Regnal session token never crosses the bridge. */
export const hostMethods = {
  getDeveloperToken: { input: noValue, output: z.string() },
  reportPlayerEvent: { input: playerEvent, output: noValue },
};

export type PageMethods = typeof pageMethods;
export type HostMethods = typeof hostMethods;
