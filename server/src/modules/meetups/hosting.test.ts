import { randomUUID } from 'node:crypto';
import { attendanceRoutes } from '@hanin/contract/attendances';
import { chatRoutes } from '@hanin/contract/chat';
import { meetupRoutes } from '@hanin/contract/meetups';
import { eq } from 'drizzle-orm';
import { beforeEach, expect, test } from 'vitest';
import { deleteAccount } from '../../testing/accounts';
import { handOver, hostMeetup, joinMeetup } from '../../testing/meetups';
import { inboxTexts } from '../../testing/notifications';
import { uploadPhoto } from '../../testing/photos';
import { serverForFile } from '../../testing/suite';
import { users } from '../members/tables';
import { attendances } from './tables';

const server = await serverForFile({ now: '2027-01-20T09:00Z' });
const { ctx } = server;
const [host, guest, newcomer] = [await server.member(), await server.member(), await server.member()];
const [leaver, suspended] = [await server.member(), await server.member()];
const traveller = await server.member({ status: 'traveller', homeRegionId: 'kr-seoul', currentRegionId: 'de-berlin' });
beforeEach(() => server.setTime('2027-01-06T09:00Z'));

const view = (member, { id }) => member.call(meetupRoutes.detail, { params: { id } });

test('a create answers with what a read gives, and its chat starts with one line', async () => {
  const photoUrls = [await uploadPhoto(server, host)];
  for (const fields of [{}, { type: 'recurring', weekday: 2, joinQuestion: '처음이세요?', photoUrls }]) {
    const created = await hostMeetup(host, fields);
    expect(created).toEqual(await view(host, created));
    await joinMeetup(guest, created);
    const linesOf = async (member) =>
      (await member.call(chatRoutes.messages, { params: { id: created.chatId }, query: {} })).items.map(
        ({ seq }) => seq,
      );
    expect([await linesOf(host), await linesOf(guest)]).toEqual([[1, 2], [2]]);
  }
});

test("someone else's photo refuses the whole create", async () => {
  const id = randomUUID();
  const photoUrls = [await uploadPhoto(server, guest)];
  await expect(hostMeetup(host, { id, photoUrls })).rejects.toMatchObject({ code: 'unknown_photo' });
  await expect(view(host, { id })).rejects.toMatchObject({ status: 404 });
});

test('a create that is repeated after its start gives the first result', async () => {
  const { id } = await hostMeetup(host, { id: randomUUID() });
  server.setTime('2027-01-09T18:10Z');
  expect((await hostMeetup(host, { id })).id).toBe(id);
});

test('auto-accept does not give a newcomer the seat of someone moved up from the waitlist', async () => {
  const meetup = await hostMeetup(host, { capacity: 2, audiences: ['resident'] });
  const seat = await joinMeetup(guest, meetup);
  const first = await traveller.call(attendanceRoutes.join, { body: { meetupId: meetup.id, waitlist: true } });
  await guest.call(attendanceRoutes.leave, { params: { id: seat.id } });

  expect((await view(newcomer, meetup)).viewer.needsApproval).toBe(true);
  expect((await joinMeetup(newcomer, meetup)).state).toBe('pending');
  expect((await host.call(attendanceRoutes.approve, { params: { id: first.id } })).state).toBe('approved');
});

test('braces in a title stay text in a notification', async () => {
  await joinMeetup(guest, await hostMeetup(newcomer, { title: '{name} {when} 모임' }));
  expect((await inboxTexts(newcomer))[0]).toBe(`‘{name} {when} 모임’ ${guest.user.nickname} 님이 들어왔어요`);
});

test('a suspended attendee cannot be made the host', async () => {
  const meetup = await hostMeetup(host);
  await joinMeetup(suspended, meetup);
  const suspension = { accountState: 'suspended', suspendedUntil: new Date('2027-01-13') };
  await ctx.db.update(users).set(suspension).where(eq(users.id, suspended.id));
  await expect(
    host.call(meetupRoutes.handOver, { params: { id: meetup.id }, body: { userId: suspended.id } }),
  ).rejects.toMatchObject({ code: 'cannot_host' });
});

test("a former host's photos go with their account, and the meetup carries on", async () => {
  const theirs = await uploadPhoto(server, leaver);
  const meetup = await hostMeetup(leaver, { photoUrls: [theirs] });
  const params = { id: meetup.id };
  await joinMeetup(guest, meetup);
  await handOver(leaver, params, guest);
  const kept = await uploadPhoto(server, guest);
  await guest.call(meetupRoutes.update, { params, body: { photoUrls: [theirs, kept] } });

  await deleteAccount(leaver);
  expect(await view(guest, meetup)).toMatchObject({ state: 'open', spotsLeft: 3, photoUrls: [kept] });
});

test('an account can close while its request waits at a meetup that has just ended', async () => {
  const meetup = await hostMeetup(host, { autoAccept: false });
  const leaver = await server.member();
  await joinMeetup(leaver, meetup);
  server.setTime('2027-01-09T19:00Z');
  await deleteAccount(leaver);
  expect(await ctx.db.$count(attendances, eq(attendances.userId, leaver.id))).toBe(0);
});

test('a session under way can be made longer, but not shorter', async () => {
  const params = await hostMeetup(host, { durationMin: 120 });
  server.setTime(Date.parse(params.startAt) + 30 * 60_000);
  const last = (durationMin) => host.call(meetupRoutes.update, { params, body: { durationMin } });
  await expect(last(15)).rejects.toMatchObject({ code: 'session_started' });
  expect((await last(180)).durationMin).toBe(180);
});
