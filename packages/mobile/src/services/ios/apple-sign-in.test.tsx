import { createHash } from 'node:crypto';

import { signInAsync } from 'expo-apple-authentication';

import { createNativeError } from '../testing/fake-event-emitter';
import { appleSignIn } from './apple-sign-in';

jest.mock('expo-apple-authentication', () => ({
  AppleAuthenticationScope: { EMAIL: 1 },
  signInAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    randomUUID: crypto.randomUUID,
    digestStringAsync: async (name, text) => crypto.createHash(name).update(text).digest('hex'),
  };
});

it('gives Apple the digest of the nonce that it returns', async () => {
  signInAsync.mockResolvedValue({ identityToken: 'token', authorizationCode: 'code' });

  const { nonce } = await appleSignIn.requestCredential();

  const expectedDigest = createHash('sha256').update(nonce).digest('hex');
  expect(signInAsync.mock.lastCall[0].nonce).toBe(expectedDigest);
});

it('resolves to null if the listener cancels', async () => {
  signInAsync.mockRejectedValue(createNativeError('ERR_REQUEST_CANCELED'));

  expect(await appleSignIn.requestCredential()).toBeNull();
});

it('rejects a credential that has no identity token', async () => {
  signInAsync.mockResolvedValue({ identityToken: null, authorizationCode: 'code' });

  await expect(appleSignIn.requestCredential()).rejects.toMatchObject({
    code: 'apple_token_invalid',
  });
});
