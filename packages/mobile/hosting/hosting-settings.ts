import type { ExpoConfig } from 'expo/config';
import { z } from 'zod';

import type { BuildSettings } from '../app.config';
import type { HostingSettings } from './hosting-files';

const environmentSchema = z.object({
  APPLE_TEAM_ID: z
    .string('Required')
    .trim()
    .regex(/^[A-Z0-9]{10}$/, 'Must be 10 capital letters or digits'),
  COMPANION_DOWNLOAD_URL: z
    .url({ protocol: /^https$/, error: 'Must be the https:// address of the .dmg' })
    // `serve` reads these characters as a pattern, or encodes them a second time.
    .regex(/^https:\/\/[^:?#*+()%]+$/, 'Must have no port, query, or any of * + ( ) %'),
  ANDROID_CERTIFICATE_SHA256: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^(([0-9A-F]{2}:){31}[0-9A-F]{2})?$/, 'Must be 32 hexadecimal bytes joined by colons')
    .optional(),
});

export function readHostingSettings(
  config: ExpoConfig,
  environment: Record<string, string | undefined>,
): HostingSettings {
  const { data, error } = environmentSchema.safeParse(environment);
  if (error) {
    throw new Error(
      `${z.prettifyError(error)}\nSet these in packages/mobile/.env; see docs/web-hosting.md.`,
    );
  }
  const packageName = config.android?.package;
  const certificateFingerprint = data.ANDROID_CERTIFICATE_SHA256;
  return {
    apiUrl: (config.extra as BuildSettings).apiUrl,
    companionDownloadUrl: data.COMPANION_DOWNLOAD_URL,
    appleAppId: `${data.APPLE_TEAM_ID}.${config.ios?.bundleIdentifier}`,
    android: packageName && certificateFingerprint ? { packageName, certificateFingerprint } : null,
  };
}
