import { addEventListener, getLinkingURL } from 'expo-linking';
import { useEffect, useState } from 'react';

import { parseSignInToken } from './sign-in-url';

export interface SignInLink {
  /** Null unless the app was opened by a sign-in link. */
  token: string | null;
  dismiss(): void;
}

export function useSignInLink(): SignInLink {
  const [token, setToken] = useState(() => parseSignInToken(getLinkingURL() ?? ''));

  useEffect(() => {
    const subscription = addEventListener('url', ({ url }) => setToken(parseSignInToken(url)));
    return () => subscription.remove();
  }, []);

  return { token, dismiss: () => setToken(null) };
}
