import type { MusicPortContext } from '@regnal/core/ports';
import { jwtDecode } from 'jwt-decode';

import type { MusicKitEnvironment } from './musickit-environment';

/** A token is replaced this long before it expires, so that it outlasts a song. */
const RENEWAL_MARGIN_MS = 15 * 60_000;

interface DeveloperToken {
  value: string;
  expiresAt: number;
}

export class DeveloperTokenCache {
  private token: DeveloperToken | null = null;
  private pendingRequest: Promise<DeveloperToken> | null = null;

  constructor(
    private readonly context: MusicPortContext,
    private readonly environment: Pick<MusicKitEnvironment, 'clock' | 'logError'>,
  ) {}

  async getToken(): Promise<string> {
    const { token } = this;
    const now = this.environment.clock.now();
    if (token && now < token.expiresAt - RENEWAL_MARGIN_MS) return token.value;
    try {
      return await this.renewToken();
    } catch (error) {
      if (!token || now >= token.expiresAt) throw error;
      // The music continues through an outage of the Regnal server.
      this.environment.logError(error);
      return token.value;
    }
  }

  async renewToken(): Promise<string> {
    this.pendingRequest ??= this.requestToken().finally(() => {
      this.pendingRequest = null;
    });
    this.token = await this.pendingRequest;
    return this.token.value;
  }

  private async requestToken(): Promise<DeveloperToken> {
    const value = await this.context.getDeveloperToken();
    return { value, expiresAt: jwtDecode<{ exp: number }>(value).exp * 1_000 };
  }
}
