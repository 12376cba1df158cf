import assert from 'node:assert/strict';
import { cpSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';

import { CHECK_SETTINGS, MOBILE_DIRECTORY, ROOT_DIRECTORY, runExpoCommand } from './expo-cli';
import { readText } from './files';

const LINK_HOSTNAME = new URL(CHECK_SETTINGS.EXPO_PUBLIC_WEB_APP_URL).hostname;
const GENERATED_DIRECTORIES = ['ios', 'android', 'dist', 'node_modules', '.expo'];

/** Generates both native projects in a copy of the app under `scratchDirectory`, and checks them. */
export function checkPrebuild(scratchDirectory: string): void {
  const appDirectory = path.join(scratchDirectory, 'app');
  cpSync(MOBILE_DIRECTORY, appDirectory, {
    recursive: true,
    filter: (source) => !GENERATED_DIRECTORIES.includes(path.relative(MOBILE_DIRECTORY, source)),
  });
  symlinkSync(path.join(ROOT_DIRECTORY, 'node_modules'), path.join(appDirectory, 'node_modules'));
  runExpoCommand('expo', ['prebuild', '--no-install'], appDirectory);

  checkIosProject(appDirectory);
  checkAutolinking(appDirectory);
  checkAndroidProject(appDirectory);
  console.log('prebuild: plist, entitlements, privacy manifest, autolinking and Android manifest');
}

function checkIosProject(appDirectory: string): void {
  const info = plist.parse(readText(appDirectory, 'ios/Regnal/Info.plist'));
  assert.equal(info.CFBundleDisplayName, 'Regnal');
  assert.match(info.NSAppleMusicUsageDescription, /Apple Music/);
  assert.deepEqual(info.UIBackgroundModes, ['audio']);
  assert(info.CFBundleURLTypes[0].CFBundleURLSchemes.includes('regnal'), 'No regnal URL scheme');
  assert.equal(info.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);

  // The comparison is exact, because an entitlement that the App ID lacks breaks signing.
  assert.deepEqual(
    { ...plist.parse(readText(appDirectory, 'ios/Regnal/Regnal.entitlements')) },
    {
      'com.apple.developer.applesignin': ['Default'],
      'com.apple.developer.associated-domains': [`applinks:${LINK_HOSTNAME}`],
    },
  );

  const privacy = plist.parse(readText(appDirectory, 'ios/Regnal/PrivacyInfo.xcprivacy'));
  assert.equal(privacy.NSPrivacyTracking, false);
  assert(privacy.NSPrivacyCollectedDataTypes.length > 0, 'No collected data is declared');

  const project = readText(appDirectory, 'ios/Regnal.xcodeproj/project.pbxproj');
  assert(project.includes(CHECK_SETTINGS.APPLE_BUNDLE_ID), 'APPLE_BUNDLE_ID is not applied');
  assert(project.includes('IPHONEOS_DEPLOYMENT_TARGET = 16.4;'), 'The target is not iOS 16.4');
}

function checkAutolinking(appDirectory: string): void {
  const args = ['resolve', '--platform', 'apple', '--json'];
  const { modules } = JSON.parse(
    runExpoCommand('expo-modules-autolinking', args, appDirectory),
  ) as { modules: { pods: { podName: string }[]; modules: { class: string }[] }[] };

  for (const podName of ['RegnalMusic', 'RegnalStore']) {
    const linkedModule = modules.find(({ pods }) => pods.some((pod) => pod.podName === podName));
    const classNames = linkedModule?.modules.map((swiftModule) => swiftModule.class);
    assert.deepEqual(classNames, [`${podName}Module`], `${podName} is not autolinked`);
  }
}

function checkAndroidProject(appDirectory: string): void {
  assert.match(
    readText(appDirectory, 'android/gradle.properties'),
    /^AsyncStorage_db_size_in_MB=\d+$/m,
  );
  const manifest = readText(appDirectory, 'android/app/src/main/AndroidManifest.xml');
  assert(manifest.includes(`android:host="${LINK_HOSTNAME}"`), 'No App Link for the sign-in link');
}
