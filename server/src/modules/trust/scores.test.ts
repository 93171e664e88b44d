import { randomUUID } from 'node:crypto';
import { memberRoutes } from '@hanin/contract/members';
import { HOUR } from '@hanin/contract/time';
import { trustRoutes } from '@hanin/contract/trust';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { serverForFile } from '../../testing/suite';
import { endSession } from '../../testing/trust';
import { setHelpfulAnswer } from './records';

const server = await serverForFile();

const who = fc.nat(2);
/** Counted back from the latest session. */
const session = fc.nat(2);
const action = fc.oneof(
  fc.record({ type: fc.constant('end' as const), host: who, guests: fc.uniqueArray(who, { minLength: 1 }) }),
  fc.record({ type: fc.constant('rate' as const), session, who, stars: fc.constantFrom(1, 2, 3, 4, 5, 5, 5, 5) }),
  fc.record({ type: fc.constant('mark' as const), session, who, noShow: fc.boolean() }),
  fc.record({ type: fc.constant('helpful' as const), question: fc.nat(14), who: fc.option(who) }),
  fc.record({ type: fc.constant('wait' as const), hours: fc.constantFrom(0, 0, 1, 13, 100) }),
);

interface Held {
  id: string;
  hour: number;
  host: number;
  noShow: Map<number, boolean>;
  stars: Map<number, number>;
}

/** The specification's formulas, written apart from the server's. */
function expected(member: number, history: Held[], helpfulMarks: (number | null)[]) {
  const attended = history.filter(({ noShow }) => noShow.get(member) === false).length;
  const missed = history.filter(({ noShow }) => noShow.get(member) === true).length;
  const helpful = helpfulMarks.filter((mark) => mark === member).length;
  const hosted = history.filter(({ host, noShow }) => host === member && noShow.size > 0);
  const stars = hosted.flatMap((held) => [...held.stars.values()]);
  const ratingAvg = stars.length > 0 ? stars.reduce((sum, each) => sum + each) / stars.length : 0;
  return {
    participationScore: 10 * attended + 2 * helpful - 5 * missed,
    hostingScore: Math.max(0, Math.round(15 * hosted.length + 5 * (ratingAvg - 3) * stars.length)),
    ratingAvg,
    ratingCount: stars.length,
    badges: [
      attended >= 1 && 'firstMeetup',
      attended >= 10 && 'regular',
      hosted.length >= 5 && ratingAvg >= 4.5 && 'trustedHost',
      helpful >= 10 && 'localGuide',
    ].filter(Boolean),
  };
}

const succeeds = (call: Promise<unknown>) =>
  call.then(
    () => true,
    (error) => (error.status < 500 ? false : Promise.reject(error)),
  );

test('after every step of any history, stored scores equal the formulas', async () => {
  const property = fc.asyncProperty(fc.array(action, { minLength: 20, maxLength: 60, size: 'max' }), async (steps) => {
    server.setTime('2027-01-06T09:00Z');
    const members = await Promise.all([0, 1, 2].map(() => server.member()));
    const questions = Array.from({ length: 15 }, () => randomUUID());
    const helpfulMarks: (number | null)[] = [];
    const history: Held[] = [];
    let hour = 0;

    for (const step of steps) {
      const held = 'session' in step ? history.at(-1 - step.session) : undefined;
      if (step.type === 'wait' && hour < 300) {
        hour += step.hours;
        await server.advance(step.hours * HOUR);
      } else if (step.type === 'end') {
        const guests = step.guests.filter((guest) => guest !== step.host);
        const id = await endSession(
          server,
          members[step.host]!,
          guests.map((guest) => members[guest]!),
        );
        history.push({
          id,
          hour,
          host: step.host,
          noShow: new Map(guests.map((each) => [each, false])),
          stars: new Map(),
        });
      } else if (step.type === 'helpful') {
        await setHelpfulAnswer(server.ctx, questions[step.question]!, step.who === null ? null : members[step.who]!.id);
        helpfulMarks[step.question] = step.who;
      } else if (step.type === 'rate' && held) {
        const allowed = held.noShow.has(step.who) && !held.stars.has(step.who) && hour - held.hour < 7 * 24;
        const body = { sessionId: held.id, stars: step.stars };
        expect(await succeeds(members[step.who]!.call(trustRoutes.rate, { body }))).toBe(allowed);
        if (allowed) held.stars.set(step.who, step.stars);
      } else if (step.type === 'mark' && held) {
        const allowed = held.noShow.has(step.who) && hour - held.hour < 24;
        const input = { params: { id: held.id, userId: members[step.who]!.id }, body: { noShow: step.noShow } };
        expect(await succeeds(members[held.host]!.call(trustRoutes.markNoShow, input))).toBe(allowed);
        if (allowed) held.noShow.set(step.who, step.noShow);
      }
      for (const [index, member] of members.entries())
        expect(await member.call(memberRoutes.me)).toMatchObject(expected(index, history, helpfulMarks));
    }
  });
  await fc.assert(property, { seed: 20270106, numRuns: 15 });
});
