import { attendanceRoutes } from '@hanin/contract/attendances';
import { blockRoutes } from '@hanin/contract/blocks';
import { meetupRoutes } from '@hanin/contract/meetups';
import { sessionRoutes } from '@hanin/contract/sessions';
import { addDays, DAY, HOUR, localDay, MINUTE } from '@hanin/contract/time';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { clubServer, pageOf } from '../../testing/club';
import { answerSession, hostMeetup, joinMeetup, sessionsOf } from '../../testing/meetups';
import { inboxTexts } from '../../testing/notifications';
import { roomMembers } from '../chat/tables';
import { attendances, sessionSeats } from './tables';

const server = await clubServer();
const { ctx } = server;

const PEOPLE = 5;
const nextDay = ({ startAt }) => `${addDays(localDay(startAt, 'Europe/Berlin'), 1)}T10:00`;
const step =
  (name, state) =>
  ({ host, person, rows }) => {
    const params = rows.find((row) => row.state === state && row.userId === person.id);
    return params && (name === 'leave' ? person : host).call(attendanceRoutes[name], { params, body: {} });
  };

/** Each with how often it is drawn. Every place gets a name of its own, so that a leak can be traced. */
const ACTIONS = {
  join: [5, ({ person, group }) => joinMeetup(person, group, { waitlist: true })],
  joinLater: [1, ({ person, group, week }) => joinMeetup(person, group, { fromSessionId: week.id })],
  visit: [6, ({ person, group, week }) => joinMeetup(person, group, { sessionId: week.id })],
  approve: [
    4,
    ({ host, rows }) => rows.some(isPending) && host.call(attendanceRoutes.approve, { params: rows.find(isPending) }),
  ],
  go: [3, ({ person, week }) => answerSession(person, week, true)],
  skip: [4, ({ person, week }) => answerSession(person, week, false)],
  leave: [2, step('leave', 'approved')],
  remove: [2, step('remove', 'approved')],
  block: [1, ({ host, person }) => host.call(blockRoutes.block, { body: { userId: person.id } })],
  relocate: [
    3,
    ({ host, week, turn }) =>
      host.call(sessionRoutes.update, { params: week, body: { placeName: `비밀${turn}`, note: `비밀${turn}` } }),
  ],
  move: [1, ({ host, week }) => host.call(sessionRoutes.update, { params: week, body: { startLocal: nextDay(week) } })],
  moveGroup: [
    1,
    ({ host, group, week, turn }) =>
      host.call(meetupRoutes.update, { params: group, body: { startLocal: nextDay(week), placeName: `비밀${turn}` } }),
  ],
  resize: [
    1,
    ({ host, group, turn }) => host.call(meetupRoutes.update, { params: group, body: { capacity: 2 + (turn % 3) } }),
  ],
  cancel: [1, ({ host, week }) => host.call(meetupRoutes.cancelSession, { params: week, body: {} })],
  restore: [1, ({ host, week }) => host.call(sessionRoutes.restore, { params: week })],
  waitForStart: [
    1,
    ({ weeks }) =>
      server.advance(Math.max(0, Date.parse(weeks[0].startAt) - ctx.clock.now()) + 20 * MINUTE).then(() => true),
  ],
  wait: [2, () => server.advance(50 * HOUR).then(() => true)],
};
const isPending = ({ state }) => state === 'pending';

const action = fc.record({
  name: fc.constantFrom(...Object.entries(ACTIONS).flatMap(([name, [weight]]) => Array(weight).fill(name))),
  who: fc.nat(PEOPLE - 1),
  when: fc.nat(2),
});
const settings = fc.record({
  capacity: fc.integer({ min: 2, max: 4 }),
  autoAccept: fc.boolean(),
  rsvp: fc.constantFrom('optOut', 'optIn'),
});
const unlessRefused = (call) =>
  Promise.resolve(call).catch((error) => (error.status < 500 ? undefined : Promise.reject(error)));

async function stateOf(host, group) {
  const weeks = await sessionsOf(host, group);
  const rows = await ctx.db
    .select()
    .from(attendances)
    .where(eq(attendances.meetupId, group.id))
    .orderBy(attendances.joinedAt);
  const seats = (await ctx.db.select().from(sessionSeats)).filter(
    ({ going, sessionId }) => going && weeks.some(({ id }) => id === sessionId),
  );
  return { weeks, rows, seats, approved: rows.filter(({ state }) => state === 'approved') };
}

async function expectNoLeak(person, group, { approved }, known) {
  const isAllowed = ({ id }) =>
    approved.some(({ userId, sessionId }) => userId === person.id && (sessionId ?? id) === id);
  const allowed = [...known.values()].filter(isAllowed).flatMap(({ place, note }) => [place.name, note]);
  const reads = [
    pageOf(person, group),
    sessionsOf(person, group),
    person.call(sessionRoutes.calendar, { params: group }),
  ];
  const seen = JSON.stringify(await Promise.all(reads.map(unlessRefused))).match(/비밀\d+/g) ?? [];
  expect(seen.filter((secret) => !allowed.includes(secret))).toEqual([]);
}

test(
  'no session is over capacity, no held seat is lost, the chat is exact, and no place leaks',
  { timeout: 900_000 },
  async () => {
    const succeeded = new Set();
    const property = fc.asyncProperty(
      settings,
      fc.array(action, { minLength: 40, maxLength: 40 }),
      async (fields, script) => {
        const [host, ...people] = await server.people(PEOPLE + 1);
        const group = await hostMeetup(host, { type: 'recurring', placeName: '비밀999', ...fields });
        /** Every session as the host last saw it, past ones included. */
        const known = new Map();
        let before = await stateOf(host, group);

        for (const [turn, { name, who, when }] of script.entries()) {
          const [person, week] = [people[who], before.weeks[when]];
          for (const each of before.weeks) known.set(each.id, each);
          server.setTime(Number(ctx.clock.now()) + 1);
          if (await unlessRefused(ACTIONS[name][1]({ ...before, host, person, group, week, turn })))
            succeeded.add(name);
          const after = await stateOf(host, group);
          for (const each of after.weeks) known.set(each.id, each);

          const { capacity, spotsLeft } = await pageOf(host, group);
          expect(after.approved.filter(({ sessionId }) => !sessionId).length + 1).toBe(capacity - spotsLeft);
          for (const { id, goingCount } of after.weeks.filter(({ state }) => state === 'scheduled')) {
            expect(goingCount).toBe(after.seats.filter(({ sessionId }) => sessionId === id).length + 1);
            expect(goingCount).toBeLessThanOrEqual(capacity);
          }
          const isEntitled = (seat) =>
            after.approved.some(
              (row) => row.userId === seat.userId && (row.sessionId ?? seat.sessionId) === seat.sessionId,
            );
          expect(after.seats.filter((seat) => !isEntitled(seat))).toEqual([]);

          const gaveUp = (seat) =>
            seat.userId === person.id &&
            (['leave', 'remove'].includes(name) || (name === 'skip' && seat.sessionId === week.id));
          const isToCome = ({ sessionId }) =>
            after.weeks.some(
              ({ id, state, startAt }) =>
                id === sessionId && (state === 'scheduled' || Date.parse(startAt) > ctx.clock.now()),
            );
          const isKept = (seat) =>
            after.seats.some(({ userId, sessionId }) => userId === seat.userId && sessionId === seat.sessionId);
          expect(before.seats.filter((seat) => isToCome(seat) && !gaveUp(seat) && !isKept(seat))).toEqual([]);

          const stays = ({ sessionId }) =>
            !sessionId || Date.parse(known.get(sessionId).startAt) + HOUR + DAY > ctx.clock.now();
          expect(after.approved.filter((row) => !stays(row))).toEqual([]);
          const stillIn = before.approved.filter((row) => stays(row) && !gaveUp(row));
          const inChat = await ctx.db.select().from(roomMembers).where(eq(roomMembers.roomId, group.chatId));
          expect(new Set(inChat.map(({ userId }) => userId))).toEqual(
            new Set([host.id, ...[...after.approved, ...stillIn].map(({ userId }) => userId)]),
          );

          const isLast = turn === script.length - 1;
          for (const each of isLast ? people : [person]) await expectNoLeak(each, group, after, known);
          if (after.weeks.length === 0) break;
          before = after;
        }
        const elsewhere = people.flatMap((each) => [inboxTexts(each), each.call(meetupRoutes.list, { query: {} })]);
        expect(JSON.stringify(await Promise.all(elsewhere))).not.toContain('비밀');
      },
    );
    await fc.assert(property, { seed: 17, numRuns: 10, endOnFailure: true, unbiased: true });
    expect([...succeeded].sort()).toEqual(Object.keys(ACTIONS).sort());
  },
);
