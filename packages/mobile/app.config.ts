import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withGradleProperties } from 'expo/config-plugins';

import { version } from './package.json';

/** The validated settings that the phone's entry point reads from `extra`. */
export interface BuildSettings {
  apiUrl: string;
  webAppUrl: string;
  productId: string;
}

const DEFAULT_APP_ID = 'app.regnal';
const BACKGROUND_COLOR = '#050505';
const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

/**
 * Android caps AsyncStorage at 6 MB by default. A base order of 250,000 library IDs takes 4.5 MB,
 * or 16 MB at the longest ID, and two exist while one reign replaces another.
 */
const ANDROID_ASYNC_STORAGE_SIZE_MB = 128;

/** What the server stores. Each is linked to the account, and none is used for tracking. */
const COLLECTED_DATA_TYPES = [
  'EmailAddress',
  'UserID',
  'PurchaseHistory',
  'ProductInteraction',
  'OtherUserContent',
];

/** The required-reason APIs that React Native and the Expo modules call, with Apple's codes. */
const ACCESSED_API_REASONS = {
  UserDefaults: 'CA92.1',
  FileTimestamp: 'C617.1',
  SystemBootTime: '35F9.1',
  DiskSpace: 'E174.1',
};

function readVariable(name: string): string | undefined {
  return process.env[name]?.trim() || undefined;
}

/** Returns the address in the environment variable `name`, without a trailing slash. */
function readUrl(name: string, options: { isPathAllowed: boolean }): string {
  const value = readVariable(name);
  const fail = (problem: string) =>
    new Error(`${name} ${problem}. Set it in packages/mobile/.env; see docs/release.md.`);
  if (!value) throw fail('is not set');
  if (!URL.canParse(value)) throw fail(`is not a URL: "${value}"`);

  const { protocol, hostname, origin, pathname, href } = new URL(value);
  if (protocol !== 'https:' && !(protocol === 'http:' && LOOPBACK_HOSTNAMES.includes(hostname))) {
    throw fail(`must start with https://, not "${protocol}"`);
  }
  if (href !== origin + pathname) throw fail('must have no credentials, query or fragment');
  if (!options.isPathAllowed && pathname !== '/') throw fail(`must have no path: "${pathname}"`);
  return href.replace(/\/+$/, '');
}

function withAndroidStorageSize(config: ExpoConfig): ExpoConfig {
  return withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(ANDROID_ASYNC_STORAGE_SIZE_MB),
    );
    return gradleConfig;
  });
}

export default function createConfig(): ExpoConfig {
  const bundleIdentifier = readVariable('APPLE_BUNDLE_ID') ?? DEFAULT_APP_ID;
  const buildNumber = readVariable('BUILD_NUMBER') ?? '1';
  if (!/^[1-9]\d*$/.test(buildNumber)) {
    throw new Error(`BUILD_NUMBER must be a positive integer, not "${buildNumber}".`);
  }
  const settings: BuildSettings = {
    apiUrl: readUrl('EXPO_PUBLIC_API_URL', { isPathAllowed: true }),
    webAppUrl: readUrl('EXPO_PUBLIC_WEB_APP_URL', { isPathAllowed: false }),
    productId: readVariable('APPLE_PRODUCT_ID') ?? `${bundleIdentifier}.unlock`,
  };
  const linkHostname = new URL(settings.webAppUrl).hostname;

  return withAndroidStorageSize({
    name: 'Regnal',
    slug: 'regnal',
    version,
    scheme: 'regnal',
    orientation: 'portrait',
    userInterfaceStyle: 'dark',
    backgroundColor: BACKGROUND_COLOR,
    icon: './assets/icon.png',
    extra: settings,
    ios: {
      bundleIdentifier,
      buildNumber,
      appleTeamId: readVariable('APPLE_TEAM_ID'),
      deploymentTarget: '16.4',
      // MusicKit is an App Service of the App ID. An entitlement for it breaks signing.
      usesAppleSignIn: true,
      associatedDomains: [`applinks:${linkHostname}`],
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        NSAppleMusicUsageDescription:
          'Regnal plays your Apple Music library without repeats, and updates ratings and two playlists when you banish or pardon a song.',
        NSPhotoLibraryAddUsageDescription: 'Regnal saves a card to Photos when you choose to.',
        UIBackgroundModes: ['audio'],
      },
      privacyManifests: {
        NSPrivacyTracking: false,
        NSPrivacyTrackingDomains: [],
        NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((type) => ({
          NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
          NSPrivacyCollectedDataTypeLinked: true,
          NSPrivacyCollectedDataTypeTracking: false,
          NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
        })),
        NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([type, reason]) => ({
          NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${type}`,
          NSPrivacyAccessedAPITypeReasons: [reason],
        })),
      },
    },
    android: {
      package: readVariable('ANDROID_PACKAGE') ?? DEFAULT_APP_ID,
      versionCode: Number(buildNumber),
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon.png',
        backgroundColor: BACKGROUND_COLOR,
      },
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
      intentFilters: [
        {
          action: 'VIEW',
          autoVerify: true,
          category: ['BROWSABLE', 'DEFAULT'],
          data: { scheme: 'https', host: linkHostname, path: '/sign-in' },
        },
      ],
    },
    web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png' },
    plugins: [
      'expo-apple-authentication',
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        { image: './assets/splash-icon.png', imageWidth: 128, backgroundColor: BACKGROUND_COLOR },
      ],
    ],
  });
}
