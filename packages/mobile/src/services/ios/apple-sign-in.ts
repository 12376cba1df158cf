import type { AppleSignInPort } from '@regnal/core';
import { AppError } from '@regnal/core/errors';
import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

import { getNativeErrorCode } from './native-error';

export const appleSignIn: AppleSignInPort = {
  async requestCredential() {
    const nonce = randomUUID();
    try {
      const { identityToken, authorizationCode } = await signInAsync({
        requestedScopes: [AppleAuthenticationScope.EMAIL],
        nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
      });
      if (!identityToken || !authorizationCode) {
        throw new Error('The credential lacks identityToken or authorizationCode');
      }
      return { identityToken, authorizationCode, nonce };
    } catch (error) {
      if (getNativeErrorCode(error) === 'ERR_REQUEST_CANCELED') return null;
      throw new AppError('apple_token_invalid', 'Sign in with Apple failed', { cause: error });
    }
  },
};
