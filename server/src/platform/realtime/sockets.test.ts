import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { Manager, type Socket } from 'socket.io-client';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createAuthenticator } from '../../modules/auth/authenticator';
import { serverForFile } from '../../testing/suite';
import { startTestServer } from '../../testing/test-server';
import { createSocketServer, registerSockets } from './sockets';

const server = await serverForFile();

const openTransport = (url: string) => new Manager(url, { transports: ['websocket'], reconnection: false });

/** Why the socket ended. The app tries again after `transport close`, and not after a refusal. */
function endOf(socket: Socket): Promise<string> {
  return new Promise((resolve) => socket.once('disconnect', resolve).once('connect_error', () => resolve('refused')));
}

test('sockets that connect while the server closes are told to try again, and do not hold it up', async () => {
  const closing = await startTestServer();
  const auth = { token: (await closing.member()).token };
  const idle = openTransport(closing.url);
  await new Promise<void>((resolve) => idle.once('open', resolve));

  // The first is half admitted when the closing starts, and stays so until the second has been turned away.
  let admit;
  const consume = vi.spyOn(closing.ctx.limiter, 'consume');
  consume.mockImplementationOnce(() => new Promise((resolve) => (admit = resolve)));
  const first = endOf(openTransport(closing.url).socket('/', { auth }));
  await expect.poll(() => admit).toBeDefined();
  const start = performance.now();
  const closed = closing.close();

  expect(await endOf(idle.socket('/', { auth }))).toBe('transport close');
  admit();
  expect(await first).toBe('transport close');
  await closed;
  expect(performance.now() - start).toBeLessThan(5000);
  expect(consume).toHaveBeenCalledOnce();
  expect(closing.logs.filter((line) => JSON.parse(line).level >= 50)).toEqual([]);
});

test.each([
  ['a sign-out', () => null],
  ['a ban', (viewer) => ({ ...viewer, accountState: 'banned' })],
])('%s just after a socket is admitted closes it', async (_name, afterwards) => {
  const { token } = await server.member();
  const real = createAuthenticator(server.ctx);
  const viewerOf = vi
    .fn(async (signInId, fresh) => afterwards(await real.viewerOf(signInId, fresh)))
    .mockImplementationOnce(real.viewerOf);
  const http = createServer();
  const io = createSocketServer(http);
  registerSockets(io, server.ctx, { ...real, viewerOf });
  onTestFinished(() => io.close());
  await once(http.listen(0, '127.0.0.1'), 'listening');

  const transport = openTransport(`http://127.0.0.1:${(http.address() as AddressInfo).port}`);
  let reason;
  void endOf(transport.socket('/', { auth: { token } })).then((why) => (reason = why));
  await expect.poll(() => reason).toBe('io server disconnect');
});
