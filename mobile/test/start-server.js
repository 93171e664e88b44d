// Jest's global setup: the native tests talk to the real server, started with its sample content.
const { spawn } = require('node:child_process');

module.exports = async () => {
  const server = spawn(process.execPath, ['--import', 'tsx', 'server/src/cli.ts', 'demo'], {
    cwd: '..',
    env: {
      ...process.env,
      NODE_ENV: undefined,
      PORT: '0',
      HOST: '127.0.0.1',
      RATE_LIMIT_SCALE: '1000',
      LOG_LEVEL: 'error',
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  globalThis.demoServer = server;
  process.on('exit', () => server.kill());
  let output = '';
  await new Promise((resolve, reject) => {
    server.stdout.on('data', (chunk) => (output += chunk).includes('└') && resolve());
    server.on('exit', () => reject(new Error(`The demo server did not start:\n${output}`)));
  });
  process.env.EXPO_PUBLIC_SERVER_URL = /http:\/\/\S+/.exec(output)[0];
  process.env.DEMO_PASSWORD = /@sample\.example'\s*│ '(\w+)'/.exec(output)[1];
};
