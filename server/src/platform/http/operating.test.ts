import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { connect } from 'node:net';
import { gunzipSync } from 'node:zlib';
import { chatEvents } from '@hanin/contract/chat';
import { healthRoutes } from '@hanin/contract/health';
import { memberRoutes } from '@hanin/contract/members';
import { expect, onTestFinished, test } from 'vitest';
import { freePort } from '../../testing/free-port';
import { startMockProvider } from '../../testing/sign-in-provider';
import { serverForFile } from '../../testing/suite';
import { startTestServer } from '../../testing/test-server';
import { READ_RATE } from '../rate-limit';
import { readEnvironment, Settings } from '../settings';

const METRICS_PORT = String(await freePort());
const server = await serverForFile({ environment: { METRICS_PORT, RATE_LIMIT_SCALE: '0.02' } });

test('the server says that it is ready', async () => {
  expect(await server.call(healthRoutes.ready)).toEqual({ ok: true });
});

test('metrics count routes and events by pattern, and only their own port serves them', async () => {
  const member = await server.member();
  const socket = await member.connect();
  await socket.emit(chatEvents.markRead, { roomId: member.id, seq: 1 });
  await fetch(`${server.url}/api/rooms/${member.id}`);
  const text = await (await fetch(`http://127.0.0.1:${METRICS_PORT}/metrics`)).text();
  expect(text).toContain('http_request_duration_seconds_count{method="GET",route="/api/rooms/:id",status="401"} 1');
  expect(text).toContain('socket_event_duration_seconds_count{event="read",outcome="not_in_room"} 1');
  expect(text).toContain('sockets_connected 1');
  expect(text).not.toContain(member.id);
  for (const path of ['/metrics', '/api/metrics'])
    expect(await (await fetch(server.url + path)).text()).not.toContain('sockets_connected');
});

test("reads have a rate limit, which is each member's own", async () => {
  const [greedy, other] = await Promise.all([server.member(), server.member()]);
  for (let read = 0; read < READ_RATE.points * 0.02; read += 1) await greedy.call(memberRoutes.me);
  await expect(greedy.call(memberRoutes.me)).rejects.toMatchObject({ status: 429 });
  expect((await other.call(memberRoutes.me)).id).toBe(other.id);
});

test.each([
  ["a meetup's share page", 'GET', `/meetups/${randomUUID()}`],
  ["a sign-in provider's redirect", 'GET', '/api/social/kakao/callback?state=unknown'],
  ["a sign-in provider's form post", 'POST', '/api/social/kakao/callback'],
] as const)('%s has a rate limit for each address', async (_name, method, url) => {
  const provider = await startMockProvider();
  onTestFinished(() => provider.mock.stop());
  const strict = await startTestServer({
    environment: { RATE_LIMIT_SCALE: '0.0001', ...provider.settingsAs('KAKAO') },
  });
  onTestFinished(() => strict.close());
  const from = (remoteAddress: string) => strict.http.inject({ method, url, remoteAddress });

  const { statusCode } = await from('127.0.0.2');
  expect(statusCode).not.toBe(429);
  expect(await from('127.0.0.2')).toMatchObject({ statusCode: 429, headers: { 'retry-after': expect.anything() } });
  expect(await from('127.0.0.3')).toMatchObject({ statusCode });
});

test('a large answer is compressed, and a small one is not', async () => {
  const get = (url) => server.http.inject({ url, headers: { 'accept-encoding': 'gzip, br' } });
  const regions = await get('/api/regions');
  expect(regions.headers['content-encoding']).toBe('gzip');
  expect(JSON.parse(gunzipSync(regions.rawPayload).toString()).items.length).toBeGreaterThan(100);
  expect((await get('/api/health')).headers['content-encoding']).toBeUndefined();
});

test.each([
  ['ignored by default', undefined, 429],
  ['ignored from a sender that is not the proxy', '10.0.0.0/8', 429],
  ['believed from the proxy', '10.0.0.0/8, loopback', 200],
])('a forwarded address is %s', async (_name, TRUST_PROXY, status) => {
  const proxied = await startTestServer({ environment: { TRUST_PROXY, RATE_LIMIT_SCALE: '0.0001' } });
  onTestFinished(() => proxied.close());
  const from = (address) =>
    proxied.http.inject({ url: '/api/regions?q=seoul', headers: { 'x-forwarded-for': address } });
  await from('192.0.2.1');
  expect((await from('192.0.2.2')).statusCode).toBe(status);
  expect((await from('192.0.2.9, 192.0.2.1')).statusCode).toBe(429);
});

test('trusting every sender is not a setting', () => {
  expect(() => readEnvironment(Settings, { TRUST_PROXY: 'true' })).toThrow('TRUST_PROXY');
});

test('closing answers what is under way, tells apps to reconnect, and waits for no one forever', async () => {
  const closing = await startTestServer();
  const [sender, receiver] = await Promise.all([closing.member(), closing.member()]);
  const socket = await sender.connect();
  const stuck = connect(Number(new URL(closing.url).port), '127.0.0.1').on('error', () => undefined);
  stuck.write(
    'POST /api/auth/login HTTP/1.1\r\nhost: a\r\ncontent-type: application/json\r\ncontent-length: 9\r\n\r\n{',
  );
  await once(stuck, 'connect');
  const ack = socket.emit(chatEvents.send, { toUserId: receiver.id, clientId: randomUUID(), text: '마지막' });
  await socket.raw.emitWithAck('flush');
  const disconnected = new Promise((resolve) => socket.raw.once('disconnect', resolve));
  await closing.close();
  expect(await ack).toMatchObject({ message: { text: '마지막' } });
  expect(await disconnected).toBe('transport close');
});
