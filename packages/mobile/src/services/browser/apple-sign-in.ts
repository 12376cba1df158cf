import type { AppleCredential, AppleSignInPort } from '@regnal/core';
import { AppError } from '@regnal/core/errors';

import { loadScript } from './load-script';

const SCRIPT_URL =
  'https://appleid.cdn-apple.com/appleauth/static/jsapi/appleid/1/en_US/appleid.auth.js';
const CANCELLATION_REASONS: unknown[] = [
  'popup_closed_by_user',
  'user_cancelled_authorize',
  'user_trigger_new_signin_flow',
];

/** The part of Sign in with Apple JS that this adapter uses. */
declare const AppleID: {
  auth: {
    init(configuration: {
      clientId: string;
      redirectURI: string;
      scope: string;
      state: string;
      nonce: string;
      usePopup: boolean;
    }): void;
    /** Rejects with `{ error: string }`. */
    signIn(): Promise<{ authorization: { code: string; id_token: string; state: string } }>;
  };
};

export interface AppleSignInOptions {
  servicesId: string;
  /** A return URL of the Services ID. The popup posts its result to this URL's origin. */
  returnUrl: string;
  logError(error: unknown): void;
}

async function getSha256Hex(text: string): Promise<string> {
  const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(text));
  return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join('');
}

export function createAppleSignIn(options: AppleSignInOptions): AppleSignInPort {
  // Safari blocks a popup that opens long after the click, so the script loads ahead of it.
  loadScript(SCRIPT_URL).catch(options.logError);

  return {
    async requestCredential(): Promise<AppleCredential | null> {
      await loadScript(SCRIPT_URL);
      const state = crypto.randomUUID();
      const nonce = crypto.randomUUID();
      AppleID.auth.init({
        clientId: options.servicesId,
        redirectURI: options.returnUrl,
        scope: 'email',
        state,
        nonce: await getSha256Hex(nonce),
        usePopup: true,
      });
      try {
        const { authorization } = await AppleID.auth.signIn();
        if (authorization.state !== state) throw new Error('The response has a different state');
        return {
          identityToken: authorization.id_token,
          authorizationCode: authorization.code,
          nonce,
        };
      } catch (error) {
        const reason = (error as { error?: unknown } | null)?.error;
        if (CANCELLATION_REASONS.includes(reason)) return null;
        const code =
          reason === 'popup_blocked_by_browser' ? 'popup_blocked' : 'apple_token_invalid';
        throw new AppError(code, 'Sign in with Apple failed', { cause: error });
      }
    },
  };
}
