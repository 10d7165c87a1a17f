import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';

import type { NativeProject } from './nativeProject';

type Expectation = [name: string, actual: unknown, expected: unknown];

const ANDROID_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  // expo-screen-capture registers a callback at start-up that throws without this on Android 14.
  'DETECT_SCREEN_CAPTURE',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
  'WAKE_LOCK',
];
/** Declared inside notifee's prebuilt AAR, which `libraryPermissions` does not cover. */
const NOTIFEE_PERMISSIONS = [
  'ACCESS_NOTIFICATION_POLICY',
  'BROADCAST_CLOSE_SYSTEM_DIALOGS',
  'FOREGROUND_SERVICE',
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
  'WAKE_LOCK',
];
const ANDROID_RESOURCES = [
  'drawable/notification_icon.png',
  'drawable-xxxhdpi/splashscreen_logo.png',
  'drawable-night-xxxhdpi/splashscreen_logo.png',
  'mipmap-xxxhdpi/ic_launcher_foreground.webp',
  'mipmap-xxxhdpi/ic_launcher_monochrome.webp',
];

function describeMismatches(expectations: Expectation[]): string[] {
  return expectations
    .filter(([, actual, expected]) => !isDeepStrictEqual(actual, expected))
    .map(
      ([name, actual, expected]) =>
        `${name}: expected ${JSON.stringify(expected)}, received ${JSON.stringify(actual)}`,
    );
}

function getPermissionExpectations({ manifest, libraryPermissions }: NativeProject): Expectation[] {
  const removePrefix = (name: string) => name.replace('android.permission.', '');
  const merged = new Set([...NOTIFEE_PERMISSIONS, ...libraryPermissions.map(removePrefix)]);
  for (const { $: attributes } of manifest['uses-permission'] ?? []) {
    const name = removePrefix(attributes['android:name']);
    if (attributes['tools:node'] === 'remove') merged.delete(name);
    else merged.add(name);
  }
  return [
    ['Unused permissions', [...merged].filter((name) => !ANDROID_PERMISSIONS.includes(name)), []],
    ['Missing permissions', ANDROID_PERMISSIONS.filter((name) => !merged.has(name)), []],
  ];
}

function hasNotifeeRepository(androidDirectory: string): boolean {
  const properties = readFileSync(path.join(androidDirectory, 'gradle.properties'), 'utf8');
  const repositories: { url: string }[] = JSON.parse(
    properties.match(/^android\.extraMavenRepos=(.+)$/m)?.[1] ?? '[]',
  );
  // Gradle resolves a relative repository URL against the app module.
  return repositories.some(({ url }) =>
    existsSync(path.resolve(androidDirectory, 'app', url, 'app/notifee/core')),
  );
}

export function findAndroidViolations(project: NativeProject): string[] {
  const androidDirectory = path.join(project.directory, 'android');
  const attributes = project.manifest.application?.[0]?.$;
  return describeMismatches([
    ['android:allowBackup', attributes?.['android:allowBackup'], 'false'],
    ['android:usesCleartextTraffic', attributes?.['android:usesCleartextTraffic'], 'false'],
    ["Notifee's Maven repository resolves", hasNotifeeRepository(androidDirectory), true],
    ...getPermissionExpectations(project),
    ...ANDROID_RESOURCES.map((resource): Expectation => {
      const resourcePath = path.join(androidDirectory, 'app/src/main/res', resource);
      return [`${resource} exists`, existsSync(resourcePath), true];
    }),
  ]);
}

export function findIosViolations({ directory, infoPlist }: NativeProject): string[] {
  const appDelegate = readFileSync(path.join(directory, 'ios/Tillsight/AppDelegate.swift'), 'utf8');
  const usageKeys = Object.keys(infoPlist)
    .filter((key) => key.endsWith('UsageDescription'))
    .sort();
  const defaultTextKeys = usageKeys.filter((key) =>
    String(infoPlist[key]).includes('PRODUCT_NAME'),
  );
  const expectedEntries = {
    BGTaskSchedulerPermittedIdentifiers: ['com.expo.modules.backgroundtask.processing'],
    NSAppTransportSecurity: { NSAllowsArbitraryLoads: false },
    // Prebuild always applies expo-task-manager's plugin, which adds `fetch`.
    UIBackgroundModes: ['fetch', 'processing'],
    UIUserInterfaceStyle: 'Automatic',
  };
  return describeMismatches([
    ['Usage descriptions', usageKeys, ['NSCameraUsageDescription', 'NSFaceIDUsageDescription']],
    ["Usage descriptions with a library's default text", defaultTextKeys, []],
    ['AppDelegate sets isExcludedFromBackup', appDelegate.includes('isExcludedFromBackup'), true],
    ...Object.entries(expectedEntries).map(([key, expected]): Expectation => [
      key,
      infoPlist[key],
      expected,
    ]),
  ]);
}
