// Checks the native projects that `expo prebuild` writes, then builds the iOS and Android bundles,
// which catches what only the web accepts. Neither step needs a vendor SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { EXPO_ENV } from '../../scripts/build.mjs';
import { checkAndroidProject, checkIosProject, SETTINGS } from './native-requirements';

const PLATFORMS = ['ios', 'android'];
const COPIED = [
  'app.config.ts',
  'assets',
  'babel.config.js',
  'index.ts',
  'metro.config.js',
  'package.json',
  'src',
  'tsconfig.json',
];

// The work is done on a copy with a .env of its own, placed where it finds the same node_modules.
const copy = join(import.meta.dirname, '../.native-check-copy');

/** Runs Expo as Xcode and Android Studio do: with none of our settings in its environment. */
function expo(...args: string[]): void {
  const env = Object.entries({ ...EXPO_ENV, CI: '1' }).filter(([name]) => !(name in SETTINGS));
  execFileSync('npx', ['expo', ...args], { cwd: copy, env: Object.fromEntries(env), encoding: 'utf8', stdio: 'pipe' });
}

function writeSettings(settings: Record<string, string>): void {
  const lines = Object.entries(settings).map(([name, value]) => `${name}=${value}\n`);
  writeFileSync(join(copy, '.env'), lines.join(''));
}

function read(pattern: RegExp): string {
  const name = readdirSync(copy, { recursive: true, encoding: 'utf8' }).find((file) => pattern.test(file));
  assert.ok(name, `Expo wrote no file that matches ${pattern}`);
  return readFileSync(join(copy, name), 'utf8');
}

function checkProjects(): void {
  writeSettings(SETTINGS);
  expo('prebuild', '--no-install');
  checkIosProject(read);
  checkAndroidProject(read);
  console.log('Both native projects have what their modules and the stores require.');
}

/** `export:embed` is the command that a release build runs, in Xcode and in Gradle. */
function checkReleaseNeedsHttps(): void {
  for (const [platform, address] of Object.entries({ ios: '', android: 'http://checked.example' })) {
    writeSettings({ EXPO_PUBLIC_SERVER_URL: address });
    assert.throws(
      () =>
        expo(
          'export:embed',
          '--platform',
          platform,
          '--dev',
          'false',
          '--entry-file',
          join(copy, 'index.ts'),
          '--bundle-output',
          'refused.js',
        ),
      /needs an HTTPS server/,
    );
  }
  console.log('A release build without an HTTPS server is refused.');
}

function checkBundles(): void {
  writeSettings(SETTINGS);
  // On Linux, Hermes ships its compiler for x86-64 only.
  const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  expo('export', ...PLATFORMS.flatMap((name) => ['-p', name]), '--source-maps', ...bytecode);
  for (const platform of PLATFORMS) {
    const bundle = read(new RegExp(`^dist/.*/${platform}/index-\\w+\\.(hbc|js)$`));
    assert.ok(bundle.includes(SETTINGS.EXPO_PUBLIC_SERVER_URL), `The ${platform} bundle lacks the address in .env`);
    // Sentry finds the source map of a report through the debug id that the bundle and the map share.
    const map: { debugId: string; sources: string[] } = JSON.parse(
      read(new RegExp(`^dist/.*/${platform}/index-.*\\.map$`)),
    );
    assert.ok(bundle.includes(`sentry-dbid-${map.debugId}`), `The ${platform} bundle lacks its source map's debug id`);
    assert.ok(map.sources.some((source) => source.endsWith('/services/background-check.ts')));
    console.log(`The ${platform} bundle builds, with the server's address and a matching source map.`);
  }
}

rmSync(copy, { recursive: true, force: true });
try {
  for (const name of COPIED) cpSync(name, join(copy, name), { recursive: true });
  checkProjects();
  checkReleaseNeedsHttps();
  checkBundles();
} finally {
  rmSync(copy, { recursive: true, force: true });
}
