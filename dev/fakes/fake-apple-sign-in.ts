import type { AppleCredential, AppleSignInPort, ClientType } from '@regnal/core';

import type { DevApiClient } from './dev-api-client';

/** A nonce is single-use, and Apple receives only its SHA-256 hex digest. */
type NonceGenerator = () => Promise<{ nonce: string; hashedNonce: string }>;

export interface FakeAppleSignInOptions {
  devApi: Pick<DevApiClient, 'createAppleCredential'>;
  clientType: ClientType;
  generateNonce: NonceGenerator;
}

/** Returns credentials that the development server signs and the real verifier checks. */
export class FakeAppleSignIn implements AppleSignInPort {
  /** The Apple Account that signs in. While null, the listener cancels the prompt. */
  appleAccount: { subject: string; email?: string } | null = {
    subject: 'dev-apple-account',
    email: 'apple@example.com',
  };

  constructor(private readonly options: FakeAppleSignInOptions) {}

  async requestCredential(): Promise<AppleCredential | null> {
    if (!this.appleAccount) return null;
    const { devApi, clientType, generateNonce } = this.options;
    const { nonce, hashedNonce } = await generateNonce();
    const tokens = await devApi.createAppleCredential({
      ...this.appleAccount,
      hashedNonce,
      clientType,
    });
    return { ...tokens, nonce };
  }
}
