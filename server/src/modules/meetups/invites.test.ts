import { attendanceRoutes } from '@hanin/contract/attendances';
import { blockRoutes } from '@hanin/contract/blocks';
import { hostingRoutes } from '@hanin/contract/hosting';
import { inviteRoutes } from '@hanin/contract/invites';
import { meetupRoutes } from '@hanin/contract/meetups';
import { profileRoutes } from '@hanin/contract/profiles';
import { DAY } from '@hanin/contract/time';
import { eq, inArray } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { clubServer, pageOf } from '../../testing/club';
import { hostMeetup, joinMeetup, PLACE } from '../../testing/meetups';
import { inboxOf } from '../../testing/notifications';
import { uploadPhoto } from '../../testing/photos';
import { users } from '../members/tables';
import { sharePage } from './share-page';
import { meetups } from './tables';

const server = await clubServer();
const { ctx } = server;

const invite = (member, params) => member.call(inviteRoutes.create, { params, body: { approves: true } });
const accept = (member, meetup, { token }) => joinMeetup(member, meetup, { inviteToken: token });
const listed = async (member, query = {}) =>
  (await member.call(meetupRoutes.list, { query })).items.map(({ id }) => id);
const htmlOf = async ({ id }, token) => Object.values(await sharePage(ctx, id, token, 'ko')).join('');

test("a host's invitation approves, a member's does not, and neither passes a block, a removal or capacity", async () => {
  const [host, friend, acquaintance, blocked, second, third] = await server.people(6);
  const meetup = await hostMeetup(host, { autoAccept: false, unlisted: true, capacity: 3 });
  const hosts = await invite(host, meetup);
  expect(hosts.url).toBe(`${ctx.publicUrl}/meetups/${meetup.id}?invite=${hosts.token}`);
  expect([await listed(friend), await listed(friend, { q: '달려요', date: '2027-01-09' })]).toEqual([[], []]);
  await expect(invite(friend, meetup)).rejects.toMatchObject({ status: 403 });

  const seat = await accept(friend, meetup, hosts);
  expect([seat.state, (await accept(acquaintance, meetup, await invite(friend, meetup))).state]).toEqual([
    'approved',
    'pending',
  ]);
  await host.call(blockRoutes.block, { body: { userId: blocked.id } });
  await expect(accept(blocked, meetup, hosts)).rejects.toMatchObject({ code: 'not_found' });
  await accept(second, meetup, hosts);
  await expect(accept(third, meetup, hosts)).rejects.toMatchObject({ code: 'meetup_full' });
  await host.call(attendanceRoutes.remove, { params: seat });
  await expect(accept(friend, meetup, hosts)).rejects.toMatchObject({ code: 'not_welcome' });
  await expect(accept(third, await hostMeetup(host), hosts)).rejects.toMatchObject({ code: 'invite_ended' });
  await host.call(inviteRoutes.revoke, { params: hosts });
  await expect(accept(third, meetup, hosts)).rejects.toMatchObject({ code: 'invite_ended' });
});

test("a former co-host's invitation no longer approves", async () => {
  const [host, cohost, friend] = await server.people(3);
  const meetup = await hostMeetup(host, { autoAccept: false });
  await accept(cohost, meetup, await invite(host, meetup));
  const role = { params: { id: meetup.id, userId: cohost.id } };
  await host.call(hostingRoutes.addCohost, role);
  const theirs = await invite(cohost, meetup);
  await host.call(hostingRoutes.removeCohost, role);
  expect([theirs.approves, (await accept(friend, meetup, theirs)).state]).toEqual([true, 'pending']);
});

test('the signed-out page shows the meetup as text, and never its place or attendees', async () => {
  const [host, member, inviter] = await server.people(3);
  const photoUrl = await uploadPhoto(server, host);
  const meetup = await hostMeetup(host, {
    type: 'recurring',
    title: '"><script>번개',
    description: '천천히 뛰어요',
    photoUrls: [photoUrl],
  });
  for (const each of [member, inviter]) await joinMeetup(each, meetup);
  const { token } = await invite(inviter, meetup);
  const html = await htmlOf(meetup, token);
  for (const text of [
    '&quot;&gt;&lt;script&gt;번개',
    '천천히 뛰어요',
    photoUrl,
    '매주 토요일',
    '베를린',
    '1자리 남음',
    inviter.user.nickname,
  ])
    expect(html).toContain(text);
  const json = JSON.stringify(await server.call(inviteRoutes.preview, { params: meetup, query: { invite: token } }));
  for (const secret of [...Object.values(PLACE), host.user.nickname, member.user.nickname])
    expect(html + json).not.toContain(String(secret));
  expect(html).not.toContain('<script');

  await ctx.db.update(meetups).set({ hasPublicPage: false }).where(eq(meetups.id, meetup.id));
  expect(await htmlOf(meetup)).not.toMatch(new RegExp(`천천히|${photoUrl}`));
  await host.call(meetupRoutes.update, { params: meetup, body: { capacity: 5 } });
  expect(await htmlOf(meetup)).toContain('천천히');
  await host.call(meetupRoutes.cancel, { params: meetup });
  expect(await htmlOf(meetup, token)).toContain('지금은 볼 수 없는 모임이에요');
  expect(await htmlOf(meetup, token)).not.toMatch(/번개|베를린/);
});

test('a women-only meetup is made by, listed for and open to women, always by approval', async () => {
  const [host, woman, other] = await server.people(3);
  await ctx.db
    .update(users)
    .set({ gender: 'female' })
    .where(inArray(users.id, [host.id, woman.id]));
  await expect(hostMeetup(other, { womenOnly: true })).rejects.toMatchObject({ code: 'women_only' });
  const meetup = await hostMeetup(host, { womenOnly: true });
  const link = await invite(host, meetup);
  expect([await listed(woman), await listed(other)]).toEqual([[meetup.id], []]);
  await expect(pageOf(other, meetup)).rejects.toMatchObject({ code: 'women_only' });
  await expect(accept(other, meetup, link)).rejects.toMatchObject({ code: 'women_only' });
  expect(await htmlOf(meetup, link.token)).not.toMatch(new RegExp(`달려요|베를린|${host.user.nickname}`));

  const request = await accept(woman, meetup, link);
  expect(request.state).toBe('pending');
  await host.call(attendanceRoutes.approve, { params: request });
  await expect(host.call(meetupRoutes.update, { params: meetup, body: { womenOnly: false } })).rejects.toMatchObject({
    code: 'women_only_fixed',
  });
  await server.advance(4 * DAY);
  const history = async (viewer, params, kind) =>
    (await viewer.call(profileRoutes.activity, { params, query: { kind } })).items.length;
  expect([
    await history(host, woman, 'joined'),
    await history(woman, host, 'hosted'),
    await history(woman, woman, 'joined'),
  ]).toEqual([0, 0, 1]);
});

test("hosting again tells the earlier meetup's attendees once, and only its host can", async () => {
  const [host, member] = await server.people(2);
  const past = await hostMeetup(host);
  await joinMeetup(member, past);
  const next = await hostMeetup(host, { startLocal: '2027-01-16T19:00' });
  const announce = (by, params) =>
    by.call(hostingRoutes.tellPastAttendees, { params, body: { pastMeetupId: past.id } });
  await announce(host, next);
  await announce(host, next);
  expect(await inboxOf(member)).toMatchObject([{ link: `/meetups/${next.id}` }]);
  await expect(announce(member, await hostMeetup(member))).rejects.toMatchObject({ status: 403 });
});
