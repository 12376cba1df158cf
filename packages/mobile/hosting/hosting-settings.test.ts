import { readHostingSettings } from './hosting-settings';

const CONFIG = {
  extra: { apiUrl: 'https://api.regnal.test' },
  ios: { bundleIdentifier: 'app.regnal' },
  android: { package: 'app.regnal' },
};
const ENVIRONMENT = {
  APPLE_TEAM_ID: 'ABCDE12345',
  COMPANION_DOWNLOAD_URL: 'https://downloads.regnal.test/Regnal-1.0.0.dmg',
};

const readSettings = (overrides) => readHostingSettings(CONFIG, { ...ENVIRONMENT, ...overrides });

it('has no Android app when the certificate fingerprint is blank', () => {
  expect(readSettings({ ANDROID_CERTIFICATE_SHA256: '' }).android).toBeNull();
});

it('accepts a certificate fingerprint in lower case', () => {
  const fingerprint = Array(32).fill('ab').join(':');

  const { android } = readSettings({ ANDROID_CERTIFICATE_SHA256: ` ${fingerprint} ` });

  expect(android.certificateFingerprint).toBe(fingerprint.toUpperCase());
});

it.each([
  ['APPLE_TEAM_ID', undefined],
  ['APPLE_TEAM_ID', 'short'],
  ['COMPANION_DOWNLOAD_URL', undefined],
  ['COMPANION_DOWNLOAD_URL', 'http://downloads.regnal.test/Regnal.dmg'],
  ['COMPANION_DOWNLOAD_URL', 'https://downloads.regnal.test/Regnal%20Companion.dmg'],
  ['ANDROID_CERTIFICATE_SHA256', 'AB:CD'],
])('names %s when it is %s', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(name);
});
