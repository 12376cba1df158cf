import type { AppleMusicRequest, MusicPort, MusicPortContext } from '@regnal/core/ports';
import { CONTRACT_SONGS, type MusicHarness } from '@regnal/core/testing';
import type { MusicKitEnvironment } from '@regnal/mobile/src/services/musickit-js';

import { FakeClock } from '../fakes/fake-clock';
import { DEFAULT_USER_TOKEN, MockAppleMusic } from '../mock-apple-music';
import { ACCOUNT_PATH, createAccountResponse } from './account-resource';
import { MockMusicKit } from './mock-musickit';

export const DEVELOPER_TOKEN_LIFETIME_MS = 60 * 60_000;

/** A page with MusicKit JS, Apple's servers and the Regnal server's token route, all in process. */
export class MusicKitHarness {
  readonly clock = new FakeClock();
  readonly appleMusic = new MockAppleMusic(this.clock);
  readonly library = this.appleMusic.createLibrary({ songs: [...CONTRACT_SONGS] });
  readonly loggedErrors: unknown[] = [];
  /** Apple accepts these until they expire. */
  readonly developerTokenExpiries = new Map<string, number>();
  /** What happens when MusicKit asks the listener to sign in. */
  popupOutcome: 'accepted' | 'cancelled' | 'blocked' | 'unanswered' = 'accepted';
  userToken = DEFAULT_USER_TOKEN;
  isUserTokenRevoked = false;
  isOnline = true;

  private readonly storedValues = new Map<string, string>();
  private reportBlockedPopup = (): void => {};

  readonly musicKit = new MockMusicKit({
    clock: this.clock,
    fetch: (url, init) => this.serveRequest(url, init),
    storage: {
      getItem: (key) => this.storedValues.get(key) ?? null,
      setItem: (key, value) => this.storedValues.set(key, value),
      removeItem: (key) => this.storedValues.delete(key),
    },
    requestUserToken: () =>
      new Promise((resolve) => {
        if (this.popupOutcome === 'accepted') resolve(this.userToken);
        if (this.popupOutcome === 'cancelled') resolve(undefined);
        if (this.popupOutcome === 'blocked') this.reportBlockedPopup();
      }),
  });

  readonly environment: MusicKitEnvironment = {
    loadMusicKit: async () => this.musicKit,
    fetch: (url, init) => this.serveRequest(url, init),
    subscribeToBlockedPopup: (listener) => {
      this.reportBlockedPopup = listener;
      return () => (this.reportBlockedPopup = () => {});
    },
    clock: this.clock,
    logError: (error) => this.loggedErrors.push(error),
  };

  readonly context: MusicPortContext = {
    getDeveloperToken: async () => {
      const expiresAt = this.clock.now() + DEVELOPER_TOKEN_LIFETIME_MS;
      const claims = { exp: expiresAt / 1_000, jti: crypto.randomUUID() };
      const token = `e30.${Buffer.from(JSON.stringify(claims)).toString('base64url')}.`;
      this.developerTokenExpiries.set(token, expiresAt);
      return token;
    },
  };

  createContractHarness(music: MusicPort): MusicHarness {
    return {
      music,
      advanceTime: (durationMs) => this.clock.advance(durationMs),
      failSong: (libraryId) => this.musicKit.songFaults.set(libraryId, 'MEDIA_KEY'),
      endSubscription: () => this.library.updateSettings({ canPlay: false }),
      disconnectNetwork: () => (this.isOnline = false),
    };
  }

  private async serveRequest(url: string, init: RequestInit): Promise<Response> {
    if (!this.isOnline) throw new TypeError('Failed to fetch');
    const headers = new Headers(init.headers);
    const developerToken = headers.get('Authorization')?.replace('Bearer ', '') ?? '';
    const userToken = headers.get('Music-User-Token') ?? '';
    if ((this.developerTokenExpiries.get(developerToken) ?? 0) <= this.clock.now()) {
      return new Response(null, { status: 401 });
    }
    if (userToken === '' || this.isUserTokenRevoked) return new Response(null, { status: 403 });

    const { origin, pathname, search } = new URL(url);
    const request = {
      method: init.method,
      path: pathname + search,
      body: init.body ? JSON.parse(String(init.body)) : undefined,
    } as AppleMusicRequest;
    const response =
      request.path === ACCOUNT_PATH
        ? createAccountResponse(this.library.getSettings().canPlay)
        : await this.appleMusic.handleRequest(userToken, request, origin);
    if (!response) throw new TypeError('Failed to fetch');
    const { status, body } = response;
    return body === null ? new Response(null, { status }) : Response.json(body, { status });
  }
}
