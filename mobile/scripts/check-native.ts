// Builds the iOS and Android bundles, which catches what only the web accepts. It needs no vendor SDK.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { EXPO_ENV } from '../../scripts/build.mjs';

const PLATFORMS = ['ios', 'android'];
const output = mkdtempSync(join(tmpdir(), 'hanin-native-'));
// Hermes ships its compiler for x86-64 Linux only.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

try {
  execFileSync(
    'npx',
    ['expo', 'export', ...PLATFORMS.flatMap((name) => ['-p', name]), '--output-dir', output, ...bytecode],
    { env: EXPO_ENV, stdio: ['ignore', 'ignore', 'inherit'] },
  );
  for (const platform of PLATFORMS)
    console.log(`${platform}: ${readdirSync(join(output, '_expo/static/js', platform)).join(', ')}`);
} finally {
  rmSync(output, { recursive: true, force: true });
}
