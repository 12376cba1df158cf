const SIGN_IN_URL = /\/sign-in\/?(?:\?[^#]*)?(?:#(.*))?$/;

/** Returns the token of a sign-in link, '' if the link has none, and null for any other `url`. */
export function parseSignInToken(url: string): string | null {
  const match = SIGN_IN_URL.exec(url);
  return match && (new URLSearchParams(match[1]).get('token') ?? '');
}

export function buildAppSignInUrl(token: string): string {
  return `regnal://sign-in#token=${encodeURIComponent(token)}`;
}
