// Checks the native projects that `expo prebuild` writes, then builds the iOS and Android bundles,
// which catches what only the web accepts. Neither step needs a vendor SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { EXPO_ENV } from '../../scripts/build.mjs';

const PLATFORMS = ['ios', 'android'];
const IOS_REASONS = [
  'NSCalendarsFullAccessUsageDescription',
  'NSCalendarsUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
// The two storage permissions are the photo picker's, and apply up to Android 12.
const ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'INTERNET',
  'READ_EXTERNAL_STORAGE',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
];
const SETTINGS = {
  APP_ID: 'org.example.checked',
  APP_SCHEME: 'checked',
  APP_GOOGLE_MAPS_KEY: 'sample-key',
  EXPO_PUBLIC_SERVER_URL: 'https://checked.example',
};

// Prebuild rewrites package.json, so it runs on a copy, placed where it finds the same node_modules.
const copy = mkdtempSync(join(import.meta.dirname, '../.native-check-'));

function expo(args: string[], cwd: string, settings = {}): void {
  execFileSync('npx', ['expo', ...args], {
    cwd,
    env: { ...EXPO_ENV, ...settings, CI: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function read(suffix: string): string {
  const name = readdirSync(copy, { recursive: true, encoding: 'utf8' }).find((file) => file.endsWith(suffix));
  assert.ok(name, `prebuild wrote no ${suffix}`);
  return readFileSync(join(copy, name), 'utf8');
}

const matches = (text: string, pattern: RegExp): string[] =>
  [...text.matchAll(pattern)].map((match) => match[1] ?? '').sort();

function checkProjects(): void {
  for (const name of ['app.config.ts', 'package.json', 'assets']) cpSync(name, join(copy, name), { recursive: true });
  expo(['prebuild', '--no-install'], copy, SETTINGS);

  const plist = read('/Info.plist');
  assert.deepEqual(matches(plist, /<key>(NS\w+UsageDescription)</g), IOS_REASONS);
  assert.match(plist, /<string>checked<\/string>/);
  assert.match(read('.entitlements'), /applinks:checked\.example/);
  assert.deepEqual(
    matches(read('ko.lproj/InfoPlist.strings'), /(NS\w+UsageDescription)"? = "[^"]*[가-힣]/g),
    IOS_REASONS,
  );

  const manifest = read('main/AndroidManifest.xml');
  assert.deepEqual(
    matches(manifest, /<uses-permission android:name="android\.permission\.(\w+)"(?![^>]*"remove")/g),
    ANDROID_PERMISSIONS,
  );
  for (const expected of ['android:scheme="checked"', 'android:host="checked.example"', 'sample-key'])
    assert.ok(manifest.includes(expected), expected);
  assert.match(read('app/build.gradle'), /applicationId 'org\.example\.checked'/);
  console.log('Native projects: identifiers, links and permissions are as expected.');
}

function checkBundles(): void {
  const output = join(copy, 'dist');
  // On Linux, Hermes ships its compiler for x86-64 only.
  const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  expo(['export', ...PLATFORMS.flatMap((name) => ['-p', name]), '--output-dir', output, ...bytecode], '.');
  for (const platform of PLATFORMS)
    console.log(`${platform}: ${readdirSync(join(output, '_expo/static/js', platform)).join(', ')}`);
}

try {
  checkProjects();
  checkBundles();
} finally {
  rmSync(copy, { recursive: true, force: true });
}
