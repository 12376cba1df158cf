import type { Account, ClientType } from '@regnal/core';

export interface DevSession {
  token: string;
  account: Account;
}

export interface ReceivedMail {
  to: string;
  subject: string;
  link: string;
  html: string;
  receivedAt: string;
}

export interface AppleCredentialRequest {
  subject: string;
  email?: string;
  hashedNonce: string;
  clientType: ClientType;
}

/** Calls the `/dev` routes, which only the development server has. */
export class DevApiClient {
  constructor(readonly apiUrl: string) {}

  /** Returns the messages sent to `email`, newest first. */
  listMail(email: string): Promise<ReceivedMail[]> {
    return this.sendRequest(`/dev/mail?email=${encodeURIComponent(email)}`);
  }

  /** Creates or updates the user, and returns a new session. */
  createUser(email: string, isUnlocked: boolean, clientType: ClientType): Promise<DevSession> {
    return this.sendRequest('/dev/users', { email, isUnlocked, clientType });
  }

  expireSessions(email: string): Promise<void> {
    return this.sendRequest('/dev/users/expire-sessions', { email });
  }

  /** Moves the user's sign-in links, pairing codes, claims and sentence times into the past. */
  ageUser(email: string, seconds: number): Promise<void> {
    return this.sendRequest('/dev/users/age', { email, seconds });
  }

  createAppleCredential(
    request: AppleCredentialRequest,
  ): Promise<{ identityToken: string; authorizationCode: string }> {
    return this.sendRequest('/dev/apple/credential', request);
  }

  async signTransaction(transactionId: string, appAccountToken: string): Promise<string> {
    const { signedTransaction } = await this.sendRequest<{ signedTransaction: string }>(
      '/dev/store/transaction',
      { transactionId, appAccountToken },
    );
    return signedTransaction;
  }

  refundTransaction(transactionId: string): Promise<void> {
    return this.sendRequest('/dev/store/refund', { transactionId });
  }

  private async sendRequest<T>(path: string, body?: object): Promise<T> {
    const response = await fetch(
      this.apiUrl + path,
      body && {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(body),
      },
    );
    const text = await response.text();
    if (!response.ok) throw new Error(`${path} returned ${response.status}: ${text}`);
    return text ? JSON.parse(text) : (undefined as T);
  }
}
