import { attendanceRoutes } from '@hanin/contract/attendances';
import { meetupRoutes } from '@hanin/contract/meetups';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { hostMeetup, joinMeetup } from '../../testing/meetups';
import { serverForFile } from '../../testing/suite';
import { roomMembers } from '../chat/tables';
import { attendances } from './tables';

const server = await serverForFile();
const host = await server.member();
const crowd = await Promise.all(Array.from({ length: 50 }, () => server.member()));

const outcomes = async (calls) =>
  (await Promise.allSettled(calls))
    .map((result) => (result.status === 'fulfilled' ? 'ok' : result.reason.status))
    .sort();
const rowsOf = (meetup) => server.ctx.db.select().from(attendances).where(eq(attendances.meetupId, meetup.id));

test('of 50 joins at once for 4 seats, exactly 4 get in', async () => {
  const meetup = await hostMeetup(host, { capacity: 5 });
  expect(await outcomes(crowd.map((member) => joinMeetup(member, meetup)))).toEqual([
    ...Array(46).fill(409),
    ...Array(4).fill('ok'),
  ]);
  expect(await rowsOf(meetup)).toHaveLength(4);
  expect(await host.call(meetupRoutes.detail, { params: { id: meetup.id } })).toMatchObject({
    state: 'full',
    spotsLeft: 0,
  });
});

test('of two approvals at once for one seat, one wins', async () => {
  const meetup = await hostMeetup(host, { capacity: 2, autoAccept: false });
  const requests = [await joinMeetup(crowd[0], meetup), await joinMeetup(crowd[1], meetup)];
  expect(await outcomes(requests.map(({ id }) => host.call(attendanceRoutes.approve, { params: { id } })))).toEqual([
    409,
    'ok',
  ]);
});

test('a double tap takes one seat', async () => {
  const meetup = await hostMeetup(host);
  const [first, second] = await Promise.all([joinMeetup(crowd[0], meetup), joinMeetup(crowd[0], meetup)]);
  expect(second.id).toBe(first.id);
  expect((await host.call(meetupRoutes.detail, { params: { id: meetup.id } })).spotsLeft).toBe(2);
});

test('someone removed stays out until the host lets them back', async () => {
  const meetup = await hostMeetup(host);
  const seat = { params: { id: (await joinMeetup(crowd[0], meetup)).id } };
  await expect(crowd[1].call(attendanceRoutes.remove, seat)).rejects.toMatchObject({ status: 403 });
  await host.call(attendanceRoutes.remove, seat);
  await expect(crowd[0].call(attendanceRoutes.leave, seat)).rejects.toMatchObject({ status: 409 });
  await expect(joinMeetup(crowd[0], meetup)).rejects.toMatchObject({ code: 'not_welcome' });
  await host.call(attendanceRoutes.readmit, seat);
  expect((await joinMeetup(crowd[0], meetup)).state).toBe('approved');
});

test('through any steps, seats stay within capacity and the chat holds exactly those seated', async () => {
  const step = fc.tuple(
    fc.constantFrom('join', 'join', 'approve', 'approve', 'decline', 'leave', 'remove', 'readmit'),
    fc.nat(3),
  );
  const rounds = fc.array(fc.array(step, { minLength: 1, maxLength: 3 }), { minLength: 10, maxLength: 16 });
  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 2, max: 4 }), fc.boolean(), rounds, async (capacity, autoAccept, script) => {
      const meetup = await hostMeetup(host, { capacity, autoAccept });
      for (const round of script) {
        const before = await rowsOf(meetup);
        const results = await outcomes(
          round.map(([action, index]) => {
            const member = crowd[index];
            const id = before.find(({ userId }) => userId === member.id)?.id;
            if (action === 'join' || !id) return joinMeetup(member, meetup);
            return (action === 'leave' ? member : host).call(attendanceRoutes[action], { params: { id } });
          }),
        );
        expect(results).not.toContain(500);

        const seated = [
          host.id,
          ...(await rowsOf(meetup)).filter(({ state }) => state === 'approved').map(({ userId }) => userId),
        ];
        const inChat = await server.ctx.db.select().from(roomMembers).where(eq(roomMembers.roomId, meetup.chatId));
        expect(seated.length).toBeLessThanOrEqual(capacity);
        expect(inChat.map(({ userId }) => userId).sort()).toEqual(seated.sort());
        expect((await host.call(meetupRoutes.detail, { params: { id: meetup.id } })).spotsLeft).toBe(
          capacity - seated.length,
        );
      }
    }),
    { seed: 3, numRuns: 12 },
  );
});
