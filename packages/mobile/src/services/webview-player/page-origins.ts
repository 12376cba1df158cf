function getOrigin(url: string): string | undefined {
  // A URL with credentials or a backslash in its authority has no match.
  return /^https?:\/\/[a-z0-9.-]+(:\d+)?(?=[/?#]|$)/i.exec(url)?.[0].toLowerCase();
}

export function hasSameOrigin(url: string, pageUrl: string): boolean {
  const origin = getOrigin(url);
  return origin !== undefined && origin === getOrigin(pageUrl);
}

/** The WebView may show the player page's origin, and Apple's sign-in pages. */
export function isNavigationAllowed(url: string, pageUrl: string): boolean {
  return (
    hasSameOrigin(url, pageUrl) ||
    /^https:\/\/([a-z0-9-]+\.)*apple\.com$/.test(getOrigin(url) ?? '')
  );
}
