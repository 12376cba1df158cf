import { AppError } from '@regnal/core/errors';
import type {
  AppleMusicRequest,
  AppleMusicResponse,
  MusicSubscription,
  QueueItem,
  RejectedItem,
} from '@regnal/core/ports';
import { z } from 'zod';

import { findRejectedItems, parseBody } from '../apple-music-lookup';
import type { DeveloperTokenCache } from './developer-token-cache';
import type { MusicKitEnvironment } from './musickit-environment';
import type { MusicKitSession } from './musickit-session';

const API_URL = 'https://api.music.apple.com';
const REQUEST_TIMEOUT_MS = 20_000;
/** MusicKit JS has no public subscription property. It reads this resource itself. */
const ACCOUNT_REQUEST: AppleMusicRequest = {
  method: 'GET',
  path: '/v1/me/account?meta=subscription',
};

const accountSchema = z.object({
  meta: z.object({ subscription: z.object({ active: z.boolean() }) }),
});

/**
 * Calls the Apple Music API with MusicKit's tokens. It uses `fetch`, because MusicKit's own
 * `api.music` does not report the status of every response.
 */
export class MusicKitApi {
  constructor(
    private readonly environment: MusicKitEnvironment,
    private readonly developerTokens: DeveloperTokenCache,
    private readonly session: MusicKitSession,
  ) {}

  async sendRequest(request: AppleMusicRequest): Promise<AppleMusicResponse> {
    // Apple would refuse the request, and count it against the quota that all listeners share.
    if ((await this.session.getAuthorization()) !== 'authorized') {
      return { status: 403, body: null };
    }

    let response = await this.fetchResponse(request, await this.developerTokens.getToken());
    if (response.status === 401) {
      response = await this.fetchResponse(request, await this.developerTokens.renewToken());
    }
    if (response.status === 403) {
      // A 403 can concern one resource. For the account, it means that the user token is revoked,
      // and MusicKit asks the listener again only after that token is deleted.
      if (request === ACCOUNT_REQUEST) await this.session.deleteUserToken();
      else await this.sendRequest(ACCOUNT_REQUEST);
    }
    return response;
  }

  async getSubscription(): Promise<MusicSubscription> {
    const { meta } = parseBody(accountSchema, await this.sendRequest(ACCOUNT_REQUEST));
    // The API serves the cloud library or an error, never a device's partial copy.
    return { canPlay: meta.subscription.active, isSyncLibraryEnabled: true };
  }

  findRejectedItems(items: readonly QueueItem[]): Promise<RejectedItem[]> {
    return findRejectedItems(items, (request) => this.sendRequest(request));
  }

  private async fetchResponse(
    { method, path, body }: AppleMusicRequest,
    developerToken: string,
  ): Promise<AppleMusicResponse> {
    const music = await this.session.getInstance();
    const timeout = new AbortController();
    const cancelTimer = this.environment.clock.startTimer(REQUEST_TIMEOUT_MS, () =>
      timeout.abort(),
    );
    try {
      const response = await this.environment.fetch(API_URL + path, {
        method,
        headers: {
          Authorization: `Bearer ${developerToken}`,
          'Music-User-Token': music.musicUserToken ?? '',
          'Content-Type': 'application/json',
        },
        body: JSON.stringify(body),
        signal: timeout.signal,
      });
      const text = await response.text();
      const isJson = text !== '' && response.headers.get('Content-Type')?.includes('json');
      return { status: response.status, body: isJson ? JSON.parse(text) : null };
    } catch (error) {
      throw new AppError('network_unavailable', `A ${method} request to Apple Music failed`, {
        cause: error,
      });
    } finally {
      cancelTimer();
    }
  }
}
