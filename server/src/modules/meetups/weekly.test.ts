import { chatRoutes } from '@hanin/contract/chat';
import { meetupRoutes } from '@hanin/contract/meetups';
import { memberRoutes } from '@hanin/contract/members';
import { addDays, DAY, HOUR } from '@hanin/contract/time';
import fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';
import { handOver, hostMeetup, joinMeetup } from '../../testing/meetups';
import { inboxTexts } from '../../testing/notifications';
import { serverForFile } from '../../testing/suite';

const server = await serverForFile();
let host;
async function startAt(now) {
  server.setTime(now);
  host = await server.member();
}
beforeEach(() => startAt('2027-01-06T09:00Z'));

const weekly = (fields) => hostMeetup(host, { type: 'recurring', ...fields });
const detail = (meetup, member = host) => member.call(meetupRoutes.detail, { params: { id: meetup.id } });
const schedule = async (meetup) =>
  (await detail(meetup)).sessions.map(({ startAt, state }) => `${startAt.slice(5, 16)} ${state}`);

test('a weekly group keeps its wall-clock time through daylight saving', async () => {
  await startAt('2027-03-08T12:00Z');
  const meetup = await weekly({ regionId: 'us-new-york', startLocal: '2027-03-08T19:00', weekday: 2 });
  await server.advance(3 * DAY);
  expect(await schedule(meetup)).toEqual(['03-10T00:00 done', '03-16T23:00 scheduled']);
});

test('a missing hour gives one session an hour later, and the rule stays', async () => {
  await startAt('2027-03-06T12:00Z');
  const meetup = await weekly({ regionId: 'us-new-york', startLocal: '2027-03-07T02:30' });
  await server.advance(3 * DAY);
  await server.advance(7 * DAY);
  expect(await schedule(meetup)).toEqual(['03-07T07:30 done', '03-14T07:30 done', '03-21T06:30 scheduled']);
});

test("the weekday is the region's, also in the date filter for later weeks", async () => {
  const regionId = 'us-los-angeles';
  expect((await weekly({ regionId, startLocal: '2027-02-05T19:00' })).weekday).toBe(5);
  const on = async (date) =>
    (await host.call(meetupRoutes.list, { query: { regionId, date } })).items.map(({ startAt }) => startAt);
  expect(await on('2027-02-19')).toEqual(['2027-02-20T03:00:00.000Z']);
  expect([await on('2027-02-20'), await on('2027-01-29')]).toEqual([[], []]);
});

test('of the weeks that pass in downtime only the first counts, and a read needs no sweep', async () => {
  const meetup = await weekly({ regionId: 'de-leipzig' });
  server.setTime('2027-01-25T09:00Z');
  expect((await host.call(meetupRoutes.list, { query: { regionId: 'de-leipzig' } })).items[0].startAt).toBe(
    '2027-01-30T18:00:00.000Z',
  );
  await Promise.all([server.advance(0), server.advance(0)]);
  expect(await schedule(meetup)).toEqual(['01-09T18:00 done', '01-30T18:00 scheduled']);
});

test('a skip costs nothing, lasts one week and shows only to the group', async () => {
  const [meetup, guest, stranger] = [await weekly(), await server.member(), await server.member()];
  await joinMeetup(guest, meetup);
  await guest.call(meetupRoutes.skipSession, { params: { id: meetup.sessions[0].id }, body: { skipping: true } });
  expect([
    (await detail(meetup)).attendees[0].skipping,
    (await detail(meetup, stranger)).attendees[0].skipping,
  ]).toEqual([true, false]);
  await server.advance(7 * DAY);
  expect((await guest.call(memberRoutes.me)).participationScore).toBe(0);
  await server.advance(7 * DAY);
  expect((await guest.call(memberRoutes.me)).participationScore).toBe(10);
});

test('cancelling one session tells the group, once, and the next week follows', async () => {
  const [meetup, guest] = [await weekly(), await server.member()];
  await joinMeetup(guest, meetup);
  const cancel = () => host.call(meetupRoutes.cancelSession, { params: { id: meetup.sessions[0].id } });
  await cancel();
  await expect(cancel()).rejects.toMatchObject({ status: 409 });
  expect(await schedule(meetup)).toEqual(['01-09T18:00 cancelled', '01-16T18:00 scheduled']);
  expect(await inboxTexts(guest)).toEqual([expect.stringContaining('1월 9일 19:00 회차가 취소')]);
  const { items } = await guest.call(chatRoutes.messages, { params: { id: meetup.chatId }, query: {} });
  expect(items.at(-1).system.en).toContain('cancelled');
});

test("a same-day reminder comes once and gives the region's time", async () => {
  await startAt('2027-01-06T23:00Z');
  await hostMeetup(host, { regionId: 'us-los-angeles', startLocal: '2027-01-06T18:00' });
  await server.advance(HOUR + 1000);
  await server.advance(1000);
  expect(await inboxTexts(host)).toEqual([expect.stringContaining('18:00')]);
});

test('a change of time or place is announced without the place, and other edits are not', async () => {
  const [meetup, guest] = [await hostMeetup(host), await server.member()];
  await joinMeetup(guest, meetup);
  const edit = (body) => host.call(meetupRoutes.update, { params: { id: meetup.id }, body });
  await edit({ description: '새 소개', startLocal: '2027-01-09T19:00', durationMin: 60 });
  expect(await inboxTexts(guest)).toEqual([]);
  await edit({ startLocal: '2027-01-10T11:00', placeName: '비밀 장소' });
  const inbox = (await inboxTexts(guest)).join('\n');
  expect(inbox).toContain('1월 10일 11:00');
  expect(inbox).toContain('장소가 바뀌었어요');
  expect(inbox).not.toContain('비밀');
});

test('handing over keeps both in their seats', async () => {
  const [meetup, guest] = [await weekly(), await server.member()];
  await joinMeetup(guest, meetup);
  await handOver(host, meetup, guest);
  expect(await detail(meetup)).toMatchObject({
    host: { id: guest.id },
    spotsLeft: 2,
    chatId: meetup.chatId,
    viewer: { isHost: false, attendance: 'approved' },
  });
  await expect(host.call(meetupRoutes.cancel, { params: { id: meetup.id } })).rejects.toMatchObject({ status: 403 });
});

test('any range of days pages through weekly groups and one-offs in order of time', async () => {
  const regionId = 'us-new-york';
  const at = (day, time) => ({ regionId, startLocal: `${addDays('2027-01-06', day)}T${time}` });
  const all = [];
  for (const [place, time] of ['19:00', '07:30', '19:00'].entries()) {
    for (let day = place; day < 9; day += 1) all.push(await weekly(at(day, time)));
    for (let day = place; day < 24; day += 4) all.push(await hostMeetup(host, at(day, time)));
  }
  const numbers = [fc.nat(18), fc.option(fc.nat(9), { nil: undefined }), fc.integer({ min: 1, max: 7 })] as const;

  await fc.assert(
    fc.asyncProperty(...numbers, fc.boolean(), async (offset, more, limit, searching) => {
      const from = addDays('2027-01-06', offset);
      const to = more === undefined ? undefined : addDays(from, more);
      const start = Date.parse(`${from}T00:00-05:00`);
      const expected = all.flatMap(({ id, type, startAt }) => {
        let time = Date.parse(startAt);
        while (type === 'recurring' && time < start) time += 7 * DAY;
        const isInRange = time >= start && (more === undefined || time < start + (more + 1) * DAY);
        return isInRange ? `${new Date(time).toISOString()} ${id}` : [];
      });

      const found = [];
      let cursor;
      do {
        const query = { regionId, from, to, limit, cursor, q: searching ? '달려요' : undefined };
        const page = await host.call(meetupRoutes.list, { query });
        found.push(...page.items.filter((item) => item.host.id === host.id));
        cursor = page.nextCursor ?? undefined;
      } while (cursor);
      expect(found.map(({ startAt, id }) => `${startAt} ${id}`)).toEqual(expected.sort());
    }),
    { seed: 7, numRuns: 25 },
  );
});
