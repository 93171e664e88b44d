import { meetupRoutes } from '@hanin/contract/meetups';
import { memberRoutes } from '@hanin/contract/members';
import { moderationRoutes } from '@hanin/contract/moderation';
import { safetyRoutes } from '@hanin/contract/safety';
import { DAY, HOUR } from '@hanin/contract/time';
import { afterAll, expect, test } from 'vitest';
import { callerFor } from '../../src/api-client';
import { hostMeetup, joinMeetup } from '../../src/testing/meetups';
import { inboxOf } from '../../src/testing/notifications';
import { createPostgresDatabase } from '../../src/testing/test-database';
import { startTestServer } from '../../src/testing/test-server';
import { connectSocket } from '../../src/testing/test-socket';
import { eventually } from '../support/room';

const GROUPS = 8;

const environment = { DATABASE_URL: await createPostgresDatabase() };
const servers = await Promise.all([0, 1, 2].map(() => startTestServer({ environment })));
afterAll(() => Promise.all(servers.map((server) => server.close())));
const [first, second] = servers;

test('a ban on one server ends the reading and the socket on another', async () => {
  const [scammer, reporter, moderator] = await Promise.all(
    [undefined, undefined, 'moderator'].map((role) => first.member({ role })),
  );
  const read = () => callerFor(second.url, scammer.token)(meetupRoutes.list, { query: {} });
  const socket = await connectSocket(second.url, scammer.token);
  await read();

  await reporter.call(safetyRoutes.report, { body: { targetType: 'user', targetId: scammer.id, reason: 'scam' } });
  const [params] = (await moderator.call(moderationRoutes.queue, { query: {} })).items;
  await moderator.call(moderationRoutes.decide, { params, body: { action: 'ban', reason: 'scam' } });
  await eventually(() => expect(socket.raw.connected).toBe(false));
  await expect(read()).rejects.toMatchObject({ code: 'banned' });
});

test('servers that sweep at the same moment remind, end, score and prompt once', async () => {
  const host = await first.member();
  const groups = [];
  // Each group has its own guest, because only one of a member's overlapping sessions counts.
  while (groups.length < GROUPS)
    groups.push({ ...(await hostMeetup(host, { type: 'recurring' })), guest: await second.member() });
  for (const group of groups) await joinMeetup(group.guest, group);

  for (const fromStart of [-DAY + HOUR, -HOUR, 4 * HOUR]) {
    for (const server of servers) server.setTime(Date.parse(groups[0].startAt) + fromStart);
    await Promise.all(servers.map((server) => server.advance(0)));
  }

  for (const { id, guest } of groups) {
    const inbox = await inboxOf(guest);
    expect(inbox.filter(({ kind }) => kind === 'reminder')).toHaveLength(2);
    expect(inbox.filter(({ link }) => link.endsWith('/rate'))).toHaveLength(1);
    expect((await guest.call(memberRoutes.me)).participationScore).toBe(10);
    const { sessions } = await guest.call(meetupRoutes.detail, { params: { id } });
    expect(sessions.map(({ state }) => state)).toEqual(['done', 'scheduled']);
  }
  expect(servers.flatMap(({ logs }) => logs).filter((line) => line.includes('sweep failed'))).toEqual([]);
});
