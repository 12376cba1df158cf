export interface HostingSettings {
  apiUrl: string;
  companionDownloadUrl: string;
  /** `<Team ID>.<bundle ID>`. */
  appleAppId: string;
  /** Null if there is no Android release. */
  android: { packageName: string; certificateFingerprint: string } | null;
}

const SIGN_IN_PATH = '/sign-in';

/** Apple does not document the hosts that MusicKit JS uses. */
const APPLE_MEDIA_SOURCES = ['https://*.apple.com', 'https://*.mzstatic.com'];

function buildContentSecurityPolicy(apiUrl: string): string {
  const apiOrigin = new URL(apiUrl).origin;
  const sourcesByDirective = {
    'default-src': ["'self'"],
    'script-src': ["'self'", 'https://js-cdn.music.apple.com', 'https://appleid.cdn-apple.com'],
    // React Native for Web creates its style sheets at run time.
    'style-src': ["'self'", "'unsafe-inline'"],
    'img-src': ["'self'", 'data:', 'blob:', ...APPLE_MEDIA_SOURCES],
    'media-src': ['blob:', ...APPLE_MEDIA_SOURCES],
    'connect-src': ["'self'", apiOrigin, apiOrigin.replace(/^http/, 'ws'), ...APPLE_MEDIA_SOURCES],
    'worker-src': ['blob:'],
    'object-src': ["'none'"],
    // html2canvas sets a base URI in the copy of the page from which it draws a share card.
    'base-uri': ["'self'"],
    'form-action': ["'none'"],
    'frame-ancestors': ["'none'"],
  };
  return Object.entries(sourcesByDirective)
    .map(([directive, sources]) => [directive, ...sources].join(' '))
    .join('; ');
}

function buildHeaderRule(source: string, headers: Record<string, string>): object {
  return { source, headers: Object.entries(headers).map(([key, value]) => ({ key, value })) };
}

/** The configuration of `serve`. Where two rules set one header, the later one wins. */
function buildServeConfig({ apiUrl, companionDownloadUrl }: HostingSettings): object {
  return {
    cleanUrls: false,
    directoryListing: false,
    redirects: [{ source: '/mac', destination: companionDownloadUrl, type: 302 }],
    // The app routes every path that has no dot. A missing file stays a 404.
    rewrites: ['/', '/:route([^.]+)'].map((source) => ({ source, destination: '/index.html' })),
    headers: [
      buildHeaderRule('**', {
        'Content-Security-Policy': buildContentSecurityPolicy(apiUrl),
        // Apple's popups answer through `window.opener`, and MusicKit's checks the referrer.
        'Cross-Origin-Opener-Policy': 'same-origin-allow-popups',
        'Referrer-Policy': 'strict-origin-when-cross-origin',
        'Permissions-Policy': 'camera=(), geolocation=(), microphone=()',
        'Strict-Transport-Security': 'max-age=31536000',
        'X-Content-Type-Options': 'nosniff',
        'Cache-Control': 'no-cache',
      }),
      buildHeaderRule('{_expo/static,assets}/**', {
        'Cache-Control': 'public, max-age=31536000, immutable',
      }),
      buildHeaderRule('.well-known/*', { 'Content-Type': 'application/json' }),
    ],
  };
}

/** Returns the JSON files that a host needs beside the bundles, by their path in the build. */
export function buildHostingFiles(settings: HostingSettings): Record<string, object> {
  const { appleAppId, android } = settings;
  return {
    'serve.json': buildServeConfig(settings),
    '.well-known/apple-app-site-association': {
      applinks: { details: [{ appIDs: [appleAppId], components: [{ '/': SIGN_IN_PATH }] }] },
    },
    ...(android && {
      '.well-known/assetlinks.json': [
        {
          relation: ['delegate_permission/common.handle_all_urls'],
          target: {
            namespace: 'android_app',
            package_name: android.packageName,
            sha256_cert_fingerprints: [android.certificateFingerprint],
          },
        },
      ],
    }),
  };
}
