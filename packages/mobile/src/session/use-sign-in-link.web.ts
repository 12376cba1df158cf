import { useEffect, useState } from 'react';

import { parseSignInToken } from './sign-in-url';
import type { SignInLink } from './use-sign-in-link';

export function useSignInLink(): SignInLink {
  const [token, setToken] = useState(() => parseSignInToken(location.href));

  // A second link differs from the first only in its fragment, so the page does not reload.
  useEffect(() => {
    const readToken = () => setToken(parseSignInToken(location.href));
    window.addEventListener('hashchange', readToken);
    return () => window.removeEventListener('hashchange', readToken);
  }, []);

  return {
    token,
    dismiss() {
      history.replaceState(null, '', '/');
      setToken(null);
    },
  };
}
