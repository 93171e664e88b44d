import { authRoutes } from '@hanin/contract/auth';
import { chatEvents } from '@hanin/contract/chat';
import { meetupRoutes } from '@hanin/contract/meetups';
import { expect, test, vi } from 'vitest';
import { serverForFile } from '../../testing/suite';
import { toRefusal } from '../refusal';
import { secrets } from '../tables';
import { READS_AT_ONCE } from './routes';

const server = await serverForFile({ environment: { RATE_LIMIT_SCALE: '1' } });

test.each([
  ['broken JSON', '{"email":', 422],
  ['a list', '[]', 422],
  ['deep nesting', '['.repeat(50_000) + ']'.repeat(50_000), 422],
  ['an oversized body', JSON.stringify({ email: 'a'.repeat(300_000) }), 413],
])('%s gets a clear refusal', async (_name, payload, status) => {
  const response = await server.http.inject({
    method: 'POST',
    url: '/api/auth/login',
    headers: { 'content-type': 'application/json' },
    payload,
  });
  expect(response.statusCode).toBe(status);
  expect(response.json().error.message).toMatch(/요\.$/);
});

test('bad socket input is refused and the socket lives on', async () => {
  const socket = await (await server.member()).connect();
  for (const payload of [null, 7, [], { roomId: 'x', clientId: 'y', text: '가'.repeat(100_000) }]) {
    expect(await socket.emit(chatEvents.send, payload)).toMatchObject({ error: { code: 'invalid' } });
  }
  expect(socket.raw.connected).toBe(true);
});

test('50 people on one network sign up, while guessing at one account is slowed', async () => {
  const [target] = await Promise.all(Array.from({ length: 50 }, () => server.member()));
  const guess = () => server.call(authRoutes.signIn, { body: { email: target.email, password: 'guess' } });
  for (let attempt = 0; attempt < 10; attempt += 1) await expect(guess()).rejects.toMatchObject({ status: 401 });
  await expect(guess()).rejects.toMatchObject({ status: 429, message: expect.stringContaining('10분 후에') });
});

test('the OpenAPI document lists every route', async () => {
  const { paths } = (await server.http.inject('/api/openapi.json')).json();
  for (const { route } of server.ctx.modules.flatMap((module) => module.routes ?? [])) {
    expect(paths[`/api${route.path.replace(/:(\w+)/g, '{$1}')}`]).toHaveProperty(route.method.toLowerCase());
  }
});

test("a failed query's values stay out of the log", async () => {
  const row = { name: '비밀 장소', value: '비밀 내용' };
  toRefusal(
    await server.ctx.db
      .insert(secrets)
      .values([row, row])
      .catch((error) => error),
    server.ctx.log,
  );
  expect(server.logs.at(-1)).toContain('23505');
  expect(server.logs.join('')).not.toContain('비밀');
});

test("a member's burst of reads takes turns, and another member's read does not wait behind it", async () => {
  const [flooder, other] = [await server.member(), await server.member()];
  const handler = server.ctx.modules
    .flatMap(({ routes = [] }) => routes)
    .find(({ route }) => route === meetupRoutes.list);
  const started = [];
  let finish;
  const answer = new Promise((resolve) => (finish = resolve));
  vi.spyOn(handler, 'run').mockImplementation(({ viewer }) => started.push(viewer.id) && answer);
  const list = (member) => member.call(meetupRoutes.list, { query: {} });

  const calls = Array.from({ length: 20 }, () => list(flooder));
  await expect.poll(() => started.length).toBeGreaterThanOrEqual(READS_AT_ONCE);
  calls.push(list(other));
  await expect.poll(() => started).toContain(other.id);
  const startedBefore = started.length;
  finish({ items: [], nextCursor: null });
  await Promise.all(calls);
  expect([startedBefore, started.length]).toEqual([READS_AT_ONCE + 1, 21]);
});
