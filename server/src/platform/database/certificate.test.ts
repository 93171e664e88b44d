import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { TLSSocket } from 'node:tls';
import { pino } from 'pino';
import { expect, onTestFinished, test } from 'vitest';
import { openPostgres } from './postgres';

test('a database certificate that cannot be verified gets a message that names the fix', async () => {
  const selfSigned = 'req -x509 -newkey rsa:2048 -nodes -subj /CN=localhost -keyout - -out -';
  const pem = execFileSync('openssl', selfSigned.split(' '), { stdio: 'pipe' });
  // Like PostgreSQL, it answers the client's first packet with "S" and then speaks TLS.
  const database = createServer((socket) =>
    socket.once('data', () =>
      socket.write('S', () =>
        new TLSSocket(socket, { isServer: true, key: pem, cert: pem }).on('error', () => undefined),
      ),
    ),
  ).listen(0, '127.0.0.1');
  onTestFinished(() => void database.close());
  await once(database, 'listening');

  const url = `postgres://hanin@127.0.0.1:${database.address().port}/hanin?sslmode=verify-full`;
  await expect(openPostgres(url, 2, pino({ level: 'silent' }))).rejects.toThrow('sslrootcert=');
});
