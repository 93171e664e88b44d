import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { healthRoutes } from '@hanin/contract/health';
import { memberRoutes } from '@hanin/contract/members';
import { expect, test, vi } from 'vitest';
import { callerFor } from '../src/api-client';
import { freePort } from '../src/testing/free-port';
import { uploadPhoto } from '../src/testing/photos';
import { scratchFolder, signUp } from './support/installation';

const NAME = 'korean-expat-community';
/** A user's shell has none of what npm and vitest set for this run. */
const env = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) =>
      !/^(npm_(package|lifecycle|command|config_(local_prefix|prefix))|NODE_ENV$|VITEST|DATA_DIR|DATABASE_URL|S3_)/.test(
        name,
      ),
  ),
);
const run = async (cwd, command, args, settings) =>
  (await promisify(execFile)(command, args, { cwd, env: { ...env, ...settings }, maxBuffer: 1 << 26 })).stdout;
const filesIn = (folder) => readdirSync(folder, { recursive: true }).sort();

test('the lockfile names no registry', () => {
  expect(readFileSync('package-lock.json', 'utf8')).not.toMatch(/"resolved": "\w+:/);
});

// PACKAGE_FROM=git installs the last commit from its git address instead, which builds it from nothing.
test('the package, installed in an empty folder, serves the whole product', async ({ onTestFinished }) => {
  const [packed, home] = [scratchFolder(onTestFinished), scratchFolder(onTestFinished)];
  let source = `git+${pathToFileURL(process.cwd())}`;
  if (process.env.PACKAGE_FROM !== 'git') {
    await run('.', 'npm', ['pack', '--pack-destination', packed]);
    source = join(packed, readdirSync(packed)[0]);
  }
  writeFileSync(join(home, 'package.json'), '{}');
  await run(home, 'npm', ['install', '--no-audit', source]);
  for (const tool of ['expo', 'react-native', 'typescript', 'esbuild'])
    expect(existsSync(join(home, 'node_modules', tool)), tool).toBe(false);
  const installed = join(home, 'node_modules', NAME);
  const shipped = filesIn(installed);

  const PORT = String(await freePort());
  const url = `http://127.0.0.1:${PORT}`;
  // npx runs the server under a shell, so the whole group is stopped.
  const server = spawn('npx', ['--no', NAME], {
    cwd: home,
    env: { ...env, PORT },
    stdio: ['ignore', 'pipe', 'inherit'],
    detached: true,
  });
  const closed = once(server.stdout.resume(), 'close');
  onTestFinished(async () => void (process.kill(-server.pid), await closed));
  await vi.waitFor(() => callerFor(url)(healthRoutes.ready), { timeout: 90_000, interval: 250 });

  const page = await (await fetch(`${url}/meetups`)).text();
  const scripts = [...page.matchAll(/<script src="([^"]+)"/g)].map(([, path]) => path);
  const code = filesIn(join(installed, 'mobile/dist')).filter((file) => file.endsWith('.js'));
  const assets = code.flatMap((file) =>
    [...readFileSync(join(installed, 'mobile/dist', file), 'utf8').matchAll(/"(\/assets\/[^"]+\.\w+)"/g)].map(
      ([, path]) => path,
    ),
  );
  expect(Math.min(scripts.length, assets.length)).toBeGreaterThan(0);
  for (const path of [...scripts, ...assets])
    expect((await fetch(url + path, { method: 'HEAD' })).status, path).toBe(200);

  const member = await signUp({ url });
  expect((await fetch(url + (await uploadPhoto({ url }, member)))).status).toBe(200);
  const admin = (args, settings) => run(home, 'npx', ['--no', NAME, 'admin', ...args], settings);
  await admin(['grant', (await member.call(memberRoutes.me)).email, 'moderator']);
  expect((await member.call(memberRoutes.me)).role).toBe('moderator');
  await admin(['backup', 'saved']);
  expect(await admin(['restore', 'saved'], { DATA_DIR: 'copy' })).toContain('2 photo files');

  expect(readdirSync(join(home, 'data'))).toEqual(expect.arrayContaining(['database', 'photos']));
  expect(filesIn(installed)).toEqual(shipped);
});
