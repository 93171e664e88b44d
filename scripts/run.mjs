// The entry of `npm start` and its siblings. It is plain JavaScript because it runs before the install.
import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { buildServer, buildWeb, EXPO_ENV, install } from './build.mjs';

const [command, ...rest] = process.argv.slice(2);

/**
 * Runs the server's command line in this process, so that signals reach it directly.
 *
 * @param {string[]} args
 * @returns {Promise<void>}
 */
async function runServer(args) {
  process.argv.splice(2, Infinity, ...args);
  await import(new URL('../server/dist/bin/cli.js', import.meta.url).href);
}

/** @returns {Promise<void>} */
async function runForPhone() {
  const address = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
  if (!address) throw new Error('This computer is on no network that a phone could reach.');
  process.env.HOST ??= '0.0.0.0';
  process.env.PUBLIC_URL ??= `http://${address}:${process.env.PORT ?? 3000}`;
  await runServer(['start']);
  const env = { ...EXPO_ENV, EXPO_PUBLIC_SERVER_URL: process.env.PUBLIC_URL, PORT: undefined };
  spawn('npx expo start --lan', { cwd: 'mobile', env, stdio: 'inherit', shell: true }).on('exit', () =>
    process.kill(process.pid, 'SIGTERM'),
  );
}

// npm runs `prepare` to pack, to install from a git address, and after an install in a clone. The last needs no build.
const { npm_command: npmCommand = '', npm_config_local_prefix: project } = process.env;
if (command === 'prepare' && npmCommand !== 'pack' && npmCommand !== 'publish' && project === process.cwd())
  process.exit();

await install();
if (command !== 'install') await buildServer();
if (['start', 'demo', 'prepare'].includes(command ?? '') || (command === 'build' && rest[0] !== 'server'))
  await buildWeb();
if (command === 'start' || command === 'demo' || command === 'admin') await runServer([command, ...rest]);
if (command === 'phone') await runForPhone();
