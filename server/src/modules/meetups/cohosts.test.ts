import { attendanceRoutes } from '@hanin/contract/attendances';
import { blockRoutes } from '@hanin/contract/blocks';
import { chatRoutes } from '@hanin/contract/chat';
import { hostingRoutes } from '@hanin/contract/hosting';
import { inviteRoutes } from '@hanin/contract/invites';
import { meetupRoutes } from '@hanin/contract/meetups';
import { profileRoutes } from '@hanin/contract/profiles';
import { sessionRoutes } from '@hanin/contract/sessions';
import { DAY } from '@hanin/contract/time';
import { trustRoutes } from '@hanin/contract/trust';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { banMember, deleteAccount } from '../../testing/accounts';
import { clubServer, pageOf } from '../../testing/club';
import { handOver, hostMeetup, joinMeetup, scoresOf, sessionsOf } from '../../testing/meetups';
import { inboxTexts } from '../../testing/notifications';
import { uploadPhoto } from '../../testing/photos';
import { users } from '../members/tables';

const server = await clubServer();

const appoint = (host, { id }, member) => host.call(hostingRoutes.addCohost, { params: { id, userId: member.id } });
const requests = async (host, { id }) =>
  (await host.call(attendanceRoutes.list, { query: { meetupId: id, state: 'pending' } })).items;
const setAccount = ({ id }, values) => server.ctx.db.update(users).set(values).where(eq(users.id, id));
const FORBIDDEN = { status: 403 };

test('up to five co-hosts run the group, but only the host ends it or changes them', async () => {
  const [host, cohost, second, ...others] = await server.people(7);
  const group = await hostMeetup(host, { type: 'recurring', capacity: 10, autoAccept: false });
  await host.call(attendanceRoutes.approve, { params: await joinMeetup(cohost, group) });
  await appoint(host, group, cohost);
  const seats = await Promise.all([second, ...others].map((member) => joinMeetup(member, group)));
  expect(await cohost.call(hostingRoutes.approveAll, { params: group, body: {} })).toEqual({
    approved: 5,
    notApproved: 0,
  });
  for (const member of [second, ...others.slice(1)]) await appoint(host, group, member);
  await expect(appoint(host, group, others[0])).rejects.toMatchObject({ code: 'too_many_cohosts' });

  await cohost.call(sessionRoutes.update, { params: { id: group.sessionId }, body: { note: '물 챙기세요' } });
  await cohost.call(meetupRoutes.pinNotice, { params: group, body: { text: '공지예요' } });
  await expect(appoint(cohost, group, others[0])).rejects.toMatchObject(FORBIDDEN);
  await expect(cohost.call(attendanceRoutes.remove, { params: seats[0] })).rejects.toMatchObject(FORBIDDEN);
  await expect(cohost.call(meetupRoutes.cancel, { params: group })).rejects.toMatchObject(FORBIDDEN);

  await server.advance(4 * DAY);
  const mark = (by, { id }) =>
    by.call(trustRoutes.markNoShow, { params: { id: group.sessionId, userId: id }, body: { noShow: true } });
  await mark(cohost, others[0]);
  await host.call(hostingRoutes.removeCohost, { params: { id: group.id, userId: cohost.id } });
  await expect(mark(cohost, second)).rejects.toMatchObject(FORBIDDEN);
  expect(await Promise.all([host, cohost, others[0]].map(scoresOf))).toEqual([
    [0, 15],
    [10, 0],
    [-5, 0],
  ]);
});

test("a handover needs the member's consent, and the offer ends when they leave", async () => {
  const [host, member] = await server.people(2);
  const group = await hostMeetup(host, { type: 'recurring' });
  const seat = await joinMeetup(member, group);
  await host.call(meetupRoutes.handOver, { params: group, body: { userId: member.id } });
  expect(await pageOf(member, group)).toMatchObject({ host: { id: host.id }, handoverTo: member.id });
  await member.call(attendanceRoutes.leave, { params: seat });
  await joinMeetup(member, group);
  await expect(member.call(hostingRoutes.acceptHandover, { params: group })).rejects.toMatchObject({
    code: 'no_handover',
  });
});

test('the request that moved up is marked and first, and returns to the head of the line if the seat goes', async () => {
  const [host, seated, first, second, newcomer] = await server.people(5);
  const meetup = await hostMeetup(host, { capacity: 2, autoAccept: false, joinQuestion: '처음이세요?' });
  const seat = await host.call(attendanceRoutes.approve, { params: await joinMeetup(seated, meetup) });
  for (const member of [first, second]) {
    await joinMeetup(member, meetup, { waitlist: true, note: '네' });
    await server.advance(1);
  }
  await seated.call(attendanceRoutes.leave, { params: seat });
  await host.call(meetupRoutes.update, { params: meetup, body: { joinQuestion: '차가 있나요?' } });
  const late = await joinMeetup(newcomer, meetup, { note: '없어요' });
  expect(await requests(host, meetup)).toMatchObject([
    { userId: first.id, promoted: true, question: '처음이세요?' },
    { userId: newcomer.id, promoted: false, question: '차가 있나요?' },
  ]);
  await host.call(attendanceRoutes.approve, { params: late });
  expect((await pageOf(first, meetup)).viewer).toMatchObject({ attendance: 'waitlisted', waitlistPosition: 1 });
});

test("an attendee hears privately that someone they blocked has joined, and never gets a blocked host's title", async () => {
  const [host, wary, newcomer] = await server.people(3);
  const meetup = await hostMeetup(host);
  await joinMeetup(wary, meetup);
  for (const { id } of [newcomer, host]) await wary.call(blockRoutes.block, { body: { userId: id } });
  await host.call(meetupRoutes.update, { params: meetup, body: { title: '차단을 풀어 주세요', placeName: '새 장소' } });
  await joinMeetup(newcomer, meetup);
  expect((await inboxTexts(wary)).sort()).toEqual([
    expect.stringMatching(/^장소가 바뀌었어요/),
    expect.stringMatching(/^차단한 회원이/),
  ]);
  expect(await inboxTexts(newcomer)).toEqual([]);
});

test('requests pause while nobody can approve, and a suspended host can still cancel', async () => {
  const [host, cohost, early, late] = await server.people(4);
  const meetup = await hostMeetup(host, { autoAccept: false });
  await host.call(attendanceRoutes.approve, { params: await joinMeetup(cohost, meetup) });
  await appoint(host, meetup, cohost);
  const suspension = { accountState: 'suspended', suspendedUntil: new Date('2027-01-13') };
  await setAccount(host, suspension);
  expect((await joinMeetup(early, meetup)).state).toBe('pending');
  await setAccount(cohost, suspension);
  expect((await pageOf(late, meetup)).viewer.requestsPaused).toBe(true);
  await expect(joinMeetup(late, meetup)).rejects.toMatchObject({ code: 'requests_paused' });
  await host.call(meetupRoutes.cancel, { params: meetup });
  expect((await pageOf(early, meetup)).state).toBe('cancelled');
});

const MARKER = '먼저입금';

/** A group whose former host wrote in every field, and is now a co-host with an offer to take it back. */
async function handedOverGroup() {
  const [writer, heir, member, applicant] = await server.people(4);
  const texts = Object.fromEntries(
    ['title', 'description', 'placeName', 'areaName', 'feeText', 'joinQuestion'].map((field) => [
      field,
      `${MARKER} ${field}`,
    ]),
  );
  const photoUrls = [await uploadPhoto(server, writer)];
  const group = await hostMeetup(writer, { type: 'recurring', capacity: 3, ...texts, photoUrls });
  for (const each of [heir, member]) await joinMeetup(each, group, { note: '네' });
  const request = await joinMeetup(applicant, group, { waitlist: true });
  await server.advance(7 * DAY);
  await handOver(writer, group, heir);
  await appoint(heir, group, writer);
  const weeks = await sessionsOf(writer, group);
  await writer.call(sessionRoutes.update, { params: weeks[0], body: { note: `${MARKER} note` } });
  await writer.call(meetupRoutes.cancelSession, { params: weeks[1], body: { reason: `${MARKER} reason` } });
  await writer.call(attendanceRoutes.decline, { params: request, body: { message: `${MARKER} message` } });
  await writer.call(inviteRoutes.create, { params: group, body: { approves: true } });
  await heir.call(meetupRoutes.handOver, { params: group, body: { userId: writer.id } });

  const readAll = (reader) => [
    pageOf(reader, group),
    sessionsOf(reader, group),
    inboxTexts(reader),
    reader.call(meetupRoutes.list, { query: {} }),
    reader.call(attendanceRoutes.list, { query: { meetupId: group.id } }),
    reader.call(chatRoutes.rooms, { query: {} }),
    reader.call(profileRoutes.activity, { params: reader, query: { kind: 'joined' } }),
  ];
  async function fieldsSeen() {
    const seen = JSON.stringify(await Promise.all([heir, member, applicant].flatMap(readAll)));
    return [...new Set([...seen.matchAll(new RegExp(`${MARKER} (\\w+)`, 'g'))].map((match) => match[1]))].sort();
  }
  expect(await fieldsSeen()).toHaveLength(9);
  return { writer, heir, group, photoUrls, fieldsSeen };
}

test("a ban takes a former host's text and photos out of the group, and lifting it puts them back", async () => {
  const { writer, heir, group, photoUrls, fieldsSeen } = await handedOverGroup();
  await banMember(server, writer);
  expect(await fieldsSeen()).toEqual([]);
  expect(await pageOf(heir, group)).toMatchObject({ state: 'open', photoUrls: [] });

  await heir.call(meetupRoutes.update, { params: group, body: { description: '새 소개' } });
  await setAccount(writer, { accountState: 'active' });
  await server.advance(0);
  expect(await pageOf(heir, group)).toMatchObject({
    title: group.title,
    place: group.place,
    description: '새 소개',
    photoUrls,
  });
});

test("a co-host's notes, invitations and offer go with their account", async () => {
  const { writer, heir, group, fieldsSeen } = await handedOverGroup();
  await deleteAccount(writer, { eraseText: true });
  expect(await fieldsSeen()).toEqual(['placeName', 'title']);
  expect(await pageOf(heir, group)).toMatchObject({ handoverTo: null, attendees: [{ isCohost: false }] });
  expect((await heir.call(inviteRoutes.list, { params: group })).items).toEqual([]);
});
