import { randomBytes, randomUUID } from 'node:crypto';
import { authRoutes } from '@hanin/contract/auth';
import { chatEvents } from '@hanin/contract/chat';
import { staleEvent } from '@hanin/contract/events';
import { memberRoutes } from '@hanin/contract/members';
import pg from 'pg';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { callerFor } from '../../api-client';
import { hostMeetup, joinMeetup } from '../../testing/meetups';
import { createPostgresDatabase, POSTGRES_URL } from '../../testing/test-database';
import { startTestServer } from '../../testing/test-server';
import { connectSocket } from '../../testing/test-socket';
import { PRESENT_LINKS } from './link';

const eventually = (check) => vi.waitFor(check, { timeout: 15_000 });

async function sharedDatabase(environment = {}) {
  const DATABASE_URL = await createPostgresDatabase();
  const sql = new pg.Client(DATABASE_URL);
  await sql.connect();
  onTestFinished(() => sql.end());
  async function start() {
    const server = await startTestServer({ environment: { DATABASE_URL, ...environment } });
    let closing;
    const close = () => (closing ??= server.close());
    onTestFinished(close);
    return { ...server, close };
  }
  return { sql, start };
}

describe.skipIf(!POSTGRES_URL)('several servers on one PostgreSQL', () => {
  test('simultaneous starts migrate once, share their keys and find each other', async () => {
    const { sql, start } = await sharedDatabase();
    const servers = await Promise.all([start(), start(), start()]);
    expect(servers.map(({ ctx }) => ctx.cluster.peerCount())).toEqual([2, 2, 2]);
    const { rows } = await sql.query('select hash from drizzle.__drizzle_migrations');
    expect(new Set(rows.map(({ hash }) => hash)).size).toBe(rows.length);
    const member = await servers[0].member();
    for (const { url } of servers) expect((await callerFor(url, member.token)(memberRoutes.me)).id).toBe(member.id);
  });

  test('a process that is alone publishes nothing, and a newcomer misses nothing', async () => {
    const { sql, start } = await sharedDatabase();
    const first = await start();
    const member = await first.member();
    const notified = vi.fn();
    await sql.on('notification', notified).query('listen "socket.io#/"');
    first.ctx.live.refresh([member.id], ['before']);
    await member.call(memberRoutes.me);
    await sql.query('select');
    expect(notified.mock.calls.filter(([{ payload }]) => payload.includes('relay'))).toEqual([]);

    const second = await start();
    const socket = await connectSocket(second.url, member.token);
    // The large one is past what a notification holds, and must not be overtaken.
    const sent = [['small'], [randomBytes(30_000).toString('hex')], ['last']];
    for (const topics of sent) await Promise.resolve(first.ctx.live.refresh([member.id], topics));
    await eventually(async () => expect(await socket.received(staleEvent)).toEqual(sent.map((topics) => ({ topics }))));
  });

  test('messages sent through both at once reach everyone once and in order', async () => {
    const { start } = await sharedDatabase();
    const servers = [await start(), await start()];
    const [host, guest] = await Promise.all([servers[0].member(), servers[1].member()]);
    const meetup = await hostMeetup(host);
    await joinMeetup(guest, meetup);
    const sockets = await Promise.all([host.connect(), guest.connect()]);
    await Promise.all(
      sockets.map(async (socket) => {
        for (let sent = 0; sent < 50; sent += 1)
          await socket.emit(chatEvents.send, { roomId: meetup.chatId, clientId: randomUUID(), text: '안녕' });
      }),
    );
    for (const socket of sockets) {
      const seqs = async () =>
        (await socket.received(chatEvents.arrived)).filter(({ text }) => text).map(({ seq }) => seq);
      await eventually(async () => expect(await seqs()).toHaveLength(100));
      const arrived = await seqs();
      expect(arrived).toEqual(arrived.map((_, index) => arrived[0] + index));
    }
  });

  test('a sign-out on one ends the token and its socket on the other', async () => {
    const { start } = await sharedDatabase();
    const [first, second] = [await start(), await start()];
    const member = await first.member();
    const socket = await connectSocket(second.url, member.token);
    await member.call(authRoutes.signOut);
    await eventually(() => expect(socket.raw.connected).toBe(false));
    await expect(callerFor(second.url, member.token)(memberRoutes.me)).rejects.toMatchObject({ status: 401 });
  });

  test('rate limits count what was used on the other', async () => {
    const { start } = await sharedDatabase({ RATE_LIMIT_SCALE: '1' });
    const limiters = [await start(), await start()].map(({ ctx }) => ctx.limiter);
    const rare = { name: 'rare', points: 10, seconds: 600 };
    const outcomes = await Promise.allSettled(Array.from({ length: 30 }, (_, n) => limiters[n % 2].consume(rare, 'a')));
    expect(outcomes.filter(({ status }) => status === 'fulfilled')).toHaveLength(10);

    const hot = { name: 'hot', points: 1000, seconds: 60 };
    for (let use = 0; use < hot.points; use += 1) await limiters[0].consume(hot, 'a');
    await eventually(() => expect(limiters[1].consume(hot, 'a')).rejects.toThrow('rate_limited'));
  });

  test('a goodbye disturbs no one, while a lost link empties caches and makes apps catch up', async () => {
    const { sql, start } = await sharedDatabase();
    const [first, second, third] = [await start(), await start(), await start()];
    const heard = [];
    first.ctx.live.onSignal('words', (key) => heard.push(key));
    const socket = await (await first.member()).connect();
    third.ctx.live.signal('words', 'changed');
    await third.close();
    await eventually(() => expect(first.ctx.cluster.peerCount()).toBe(1));
    expect([heard, socket.raw.connected, first.ctx.cluster.peerCount()]).toEqual([['changed'], true, 1]);

    await sql.query(`select pg_terminate_backend(pid) from (${PRESENT_LINKS}) links`);
    await eventually(() => expect([heard[1], socket.raw.connected]).toEqual([null, false]));
    await eventually(() => expect([first, second].map(({ ctx }) => ctx.cluster.peerCount())).toEqual([1, 1]));
    second.ctx.live.signal('words', 'again');
    await eventually(() => expect(heard).toContain('again'));
  });
});
