// What the generated projects must contain. Each reason comes from the source of the module that it names,
// so read those modules again when you move to a new Expo SDK.
import assert from 'node:assert/strict';
import { SHARED_SECTIONS } from '@hanin/contract/app-links';

export const SETTINGS = {
  EXPO_PUBLIC_SERVER_URL: 'https://checked.example',
  APP_ID: 'org.example.checked',
  APP_SCHEME: 'checked',
  APP_BUILD_NUMBER: '42',
  APPLE_TEAM_ID: 'ABCDE12345',
  APP_GOOGLE_MAPS_KEY: 'sample-key',
  APP_SENTRY_ORG: 'sample-org',
  APP_SENTRY_PROJECT: 'sample-project',
  APP_SENTRY_URL: 'https://sentry.checked.example',
};

/** The sentences that iOS shows when it asks a member for a permission. Each needs a Korean translation. */
const USAGE_STRINGS = [
  // expo-calendar reports "denied" without these: the first from iOS 17 on, the second before.
  'NSCalendarsFullAccessUsageDescription',
  'NSCalendarsUsageDescription',
  // expo-image-picker checks for this before it asks for the camera.
  'NSCameraUsageDescription',
  // expo-location ends the app if it is asked for its permission without this.
  'NSLocationWhenInUseUsageDescription',
  // The share sheet's Save Image needs this.
  'NSPhotoLibraryAddUsageDescription',
  // We never ask for the library, but expo-image-picker contains the call, and the App Store checks for that.
  'NSPhotoLibraryUsageDescription',
  // We never ask for Reminders either, but expo-calendar contains the calls and looks for these at every launch.
  'NSRemindersFullAccessUsageDescription',
  'NSRemindersUsageDescription',
];

/** In the app's own manifest. The picker's camera asks for storage before Android 10. */
const ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'INTERNET',
  'READ_EXTERNAL_STORAGE',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
];
/** The modules' own manifests add CAMERA, POST_NOTIFICATIONS and RECEIVE_BOOT_COMPLETED, which must not be here. */
const ANDROID_REMOVED = [
  'ACCESS_FINE_LOCATION',
  'READ_CALENDAR',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_CALENDAR',
];

/** Gives the text of the first generated file whose path matches. */
type Read = (path: RegExp) => string;

const matches = (text: string, pattern: RegExp): string[] =>
  [...text.matchAll(pattern)].map((match) => match[1] ?? '').sort();

/** White space does not count. */
function assertContains(text: string, ...parts: string[]): void {
  for (const part of parts) assert.ok(text.replace(/\s/g, '').includes(part.replace(/\s/g, '')), `Missing: ${part}`);
}

export function checkIosProject(read: Read): void {
  const plist = read(/^ios\/\w+\/Info\.plist$/);
  // expo-dev-client adds the local network's string, and removes it again from a release build.
  assert.deepEqual(
    matches(plist, /<key>(NS\w+UsageDescription)</g),
    [...USAGE_STRINGS, 'NSLocalNetworkUsageDescription'].sort(),
  );
  assert.deepEqual(
    matches(read(/ko\.lproj\/InfoPlist\.strings$/), /(NS\w+UsageDescription)"? = "[^"]*[가-힣]/g),
    USAGE_STRINGS,
  );
  assertContains(
    plist,
    `<string>${SETTINGS.APP_SCHEME}</string>`,
    `<key>CFBundleVersion</key> <string>${SETTINGS.APP_BUILD_NUMBER}</string>`,
    // An app built with Xcode 27 does not launch without a scene manifest.
    '<key>UIApplicationSceneManifest</key>',
    '<key>UISceneDelegateClassName</key> <string>$(PRODUCT_MODULE_NAME).SceneDelegate</string>',
    // expo-background-task registers this identifier at every launch, and needs the "processing" background mode.
    '<key>BGTaskSchedulerPermittedIdentifiers</key> <array> <string>com.expo.modules.backgroundtask.processing</string>',
    '<string>processing</string>',
  );
  assertContains(read(/SceneDelegate\.swift$/), 'class SceneDelegate: ExpoAppSceneDelegate');

  // The app uses no remote push, so it must not have the aps-environment entitlement.
  const entitlements = read(/\.entitlements$/);
  assert.deepEqual(matches(entitlements, /<key>(.+)</g), ['com.apple.developer.associated-domains']);
  assertContains(entitlements, 'applinks:checked.example');
  assert.doesNotMatch(plist, /remote-notification/);

  assertContains(read(/project\.pbxproj$/), SETTINGS.APP_ID, SETTINGS.APPLE_TEAM_ID, 'sentry-xcode.sh');
  assertContains(read(/^ios\/sentry\.properties$/), SETTINGS.APP_SENTRY_URL, SETTINGS.APP_SENTRY_PROJECT);
}

export function checkAndroidProject(read: Read): void {
  const manifest = read(/main\/AndroidManifest\.xml$/);
  const permission = '<uses-permission android:name="android\\.permission\\.(\\w+)"';
  assert.deepEqual(matches(manifest, new RegExp(`${permission}(?![^>]*"remove")`, 'g')), ANDROID_PERMISSIONS);
  assert.deepEqual(matches(manifest, new RegExp(`${permission}[^>]*"remove"`, 'g')), ANDROID_REMOVED);
  assertContains(
    manifest,
    `android:scheme="${SETTINGS.APP_SCHEME}"`,
    'android:allowBackup="false"',
    'android:autoVerify="true"',
    ...SHARED_SECTIONS.map((section) => `android:host="checked.example" android:pathPrefix="/${section}/"`),
    SETTINGS.APP_GOOGLE_MAPS_KEY,
  );
  assertContains(
    read(/app\/build\.gradle$/),
    `applicationId '${SETTINGS.APP_ID}'`,
    `versionCode ${SETTINGS.APP_BUILD_NUMBER}`,
    'sentry.gradle',
  );
}
