import { randomUUID } from 'node:crypto';
import { accountRoutes } from '@hanin/contract/account';
import { audienceRoutes } from '@hanin/contract/audiences';
import { chatEvents } from '@hanin/contract/chat';
import { requestFor } from '@hanin/contract/client';
import { mediaRoutes } from '@hanin/contract/media';
import { meetupRoutes } from '@hanin/contract/meetups';
import { memberRoutes } from '@hanin/contract/members';
import { and, eq } from 'drizzle-orm';
import fc from 'fast-check';
import { describe, expect, test, vi } from 'vitest';
import { closeAccount } from './modules/account/closure';
import { roomMembers } from './modules/chat/tables';
import { meetups } from './modules/meetups/tables';
import { decide } from './modules/moderation/decisions';
import { banByCase, deleteAccount, reportMember } from './testing/accounts';
import { postListing, quickPost } from './testing/community';
import { countWaiting } from './testing/locks';
import { plausibleInput, wellFormed } from './testing/malformed-input';
import { hostMeetup, joinMeetup } from './testing/meetups';
import { uploadPhoto } from './testing/photos';
import { askQuestion } from './testing/questions';
import { serverForFile } from './testing/suite';
import { POSTGRES_URL } from './testing/test-database';
import { placesWith } from './testing/traces';

// Each write that waits for a lock holds a connection.
const server = await serverForFile({ environment: { DATABASE_POOL_SIZE: '20' } });
const { ctx } = server;
const moderator = await server.member({ role: 'moderator' });
const TRAVELLER = { status: 'traveller', homeRegionId: 'kr-seoul', currentRegionId: 'de-berlin' };

const writes = ctx.modules
  .flatMap((module) => module.routes ?? [])
  .filter(({ route }) => route.method !== 'GET' && route.access !== 'public')
  // An upload has no JSON body, and deleting twice is harmless. The second group of tests races both.
  .filter(({ route }) => route !== mediaRoutes.upload && route !== accountRoutes.close);
const failuresLogged = () =>
  server.logs
    .splice(0)
    .map((line) => JSON.parse(line).msg)
    .filter((message) => /deadlock|failed/.test(message));
const nameOf = ({ method, path }) => `${method} ${path}`;

/** Every write that the ending forbids, in groups that fit in the connection pool. */
function groupsOfWrites(ending) {
  const memberLevels = ending === 'ban' ? ['read', 'write'] : ['account', 'read', 'write'];
  return Object.entries({ member: memberLevels, editor: ['editor'], moderator: ['moderator'] }).flatMap(
    ([role, levels]) => {
      const rest = writes.filter(({ route }) => levels.includes(route.access));
      return Array.from({ length: Math.ceil(rest.length / 15) }, () => ({ role, handlers: rest.splice(0, 15) }));
    },
  );
}

/** An input that the route's schemas accept, so that the request reaches the database. */
function inputFor(route) {
  const parts = ['params', 'query', 'body'].filter((part) => route[part]);
  const samplesOf = (schema) => fc.sample(plausibleInput(schema, wellFormed), { seed: 14, numRuns: 60 });
  return Object.fromEntries(
    parts.map((part) => [part, samplesOf(route[part]).find((value) => route[part].safeParse(value).success)]),
  );
}

describe.skipIf(!POSTGRES_URL).each(['deletion', 'ban'])('writes that race a %s', (ending) => {
  test.each(groupsOfWrites(ending))(
    'every write that starts during it is refused: $role, group %#',
    async ({ role, handlers }) => {
      const member = await server.member({ role });
      const caseId = await reportMember(server, member);
      const isHeld = ({ opensOwnTransaction }) => !opensOwnTransaction;

      let uncommitted;
      await new Promise((isUnderWay) => {
        uncommitted = ctx.transaction(async () => {
          if (ending === 'ban') await decide(ctx, moderator.id, caseId, { action: 'ban', reason: 'spam' });
          else await closeAccount(ctx, member.id, { eraseText: true });
          isUnderWay();
          // Each request finds the sign-in valid, and then waits at the account's lock.
          await vi.waitUntil(async () => (await countWaiting(ctx)) >= handlers.filter(isHeld).length, 30_000);
        });
      });
      const outcomes = handlers.map(async ({ route }) => {
        const { path, ...options } = requestFor(route, inputFor(route), member);
        return [nameOf(route), (await (await fetch(server.url + path, options)).json()).error?.code];
      });
      await uncommitted;

      const refusal = ending === 'ban' ? 'banned' : 'unauthenticated';
      // A route that does slow work before its transaction may find another reason to refuse first.
      expect(await Promise.all(outcomes)).toEqual(
        handlers.map((handler) => [nameOf(handler.route), isHeld(handler) ? refusal : expect.any(String)]),
      );
    },
  );

  test.each([0, 1, 3, 6, 9])(
    'nothing survives when it starts after %i of them have been answered',
    async (answered) => {
      const marker = `흔적${randomUUID().slice(0, 8)}`;
      const [member, host] = [await server.member(TRAVELLER), await server.member()];
      const [caseId, socket, joinable] = [
        // A deletion keeps some things on purpose while a case waits, so only the ban has one.
        ending === 'ban' && (await reportMember(server, member)),
        await member.connect(),
        await hostMeetup(host),
      ];
      const send = (address) => socket.emit(chatEvents.send, { ...address, clientId: randomUUID(), text: marker });
      const own = await hostMeetup(member);
      let settled = 0;
      const racing = [
        member.call(memberRoutes.update, { body: { nickname: marker, bio: marker } }),
        member.call(audienceRoutes.enterLounge, { body: { regionId: 'de-berlin' } }),
        hostMeetup(member, { description: marker }),
        joinMeetup(member, joinable),
        postListing(member, { title: marker }),
        quickPost(member, { text: marker, urgent: true }),
        askQuestion(member, { title: marker }),
        uploadPhoto(server, member),
        send({ toUserId: host.id }),
        send({ roomId: own.chatId }),
      ].map((write) => write.catch(() => undefined).finally(() => (settled += 1)));
      await vi.waitUntil(() => settled >= answered, { interval: 1, timeout: 30_000 });

      if (ending === 'ban') await banByCase(moderator, caseId);
      else await Promise.all([1, 2].map(() => closeAccount(ctx, member.id, { eraseText: true })));
      expect((await Promise.all(racing)).filter(Boolean).length).toBeGreaterThanOrEqual(answered);

      expect(await ctx.db.$count(meetups, and(eq(meetups.hostId, member.id), eq(meetups.phase, 'active')))).toBe(0);
      expect((await host.call(meetupRoutes.detail, { params: joinable })).spotsLeft).toBe(joinable.spotsLeft);
      const rooms = await ctx.db.select().from(roomMembers).where(eq(roomMembers.userId, member.id));
      expect(rooms.filter(({ peerId }) => ending === 'deletion' || !peerId)).toEqual([]);
      if (ending === 'deletion') expect(await placesWith(server, marker)).toEqual([]);
      expect(failuresLogged()).toEqual([]);
    },
  );
});

test.skipIf(!POSTGRES_URL)("members who are in one another's meetups can all leave at once", async () => {
  const members = await Promise.all([1, 2, 3, 4].map(() => server.member()));
  for (const host of members) {
    const meetup = await hostMeetup(host, { description: '함께떠나는모임' });
    for (const guest of members) if (guest !== host) await joinMeetup(guest, meetup);
  }
  await Promise.all(members.map((member) => deleteAccount(member)));
  await server.advance(0);
  expect(await placesWith(server, '함께떠나는모임')).toEqual([]);
  expect(failuresLogged()).toEqual([]);
});
