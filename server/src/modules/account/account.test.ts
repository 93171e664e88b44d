import { accountRoutes } from '@hanin/contract/account';
import { authRoutes } from '@hanin/contract/auth';
import { meetupRoutes } from '@hanin/contract/meetups';
import { memberRoutes } from '@hanin/contract/members';
import { notificationRoutes } from '@hanin/contract/notifications';
import { eq } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { chatter } from '../../testing/chat';
import { hostMeetup, joinMeetup } from '../../testing/meetups';
import { serverForFile } from '../../testing/suite';
import { TEST_PASSWORD, type TestMember } from '../../testing/test-server';
import { users } from '../members/tables';
import { socialModule } from '../social/module';

const server = await serverForFile();
const close = (member: TestMember) => member.call(accountRoutes.close, { body: { password: TEST_PASSWORD } });
const read = (member: TestMember, { id }: { id: string }) => member.call(meetupRoutes.detail, { params: { id } });

test('with no settings, nothing optional is on', async () => {
  expect(await server.call(accountRoutes.config)).toEqual({ providers: [], sendsMail: false, sentryDsn: null });
});

test('deletion needs the password, ends tokens and sockets, and frees the email and nickname', async () => {
  const [member, other] = [await chatter(server), await server.member()];
  for (const body of [{}, { password: 'wrong' }])
    await expect(member.call(accountRoutes.close, { body })).rejects.toMatchObject({ code: 'wrong_password' });

  await close(member);
  await expect(member.call(memberRoutes.me)).rejects.toMatchObject({ status: 401 });
  await expect.poll(() => member.socket.raw.connected).toBe(false);
  await expect(other.call(memberRoutes.profile, { params: { id: member.id } })).rejects.toMatchObject({ status: 404 });
  const body = { email: member.email, password: TEST_PASSWORD };
  await expect(server.call(authRoutes.signIn, { body })).rejects.toMatchObject({ code: 'wrong_credentials' });
  expect((await server.member({ email: member.email, nickname: member.user.nickname! })).id).not.toBe(member.id);
});

test("an attendee's seat reopens, and a host's meetup is cancelled with notice", async () => {
  const [host, leaver, guest] = [await server.member(), await server.member(), await server.member()];
  const meetup = await hostMeetup(host, { capacity: 2 });
  await joinMeetup(leaver, meetup);
  await Promise.allSettled([close(leaver), close(leaver)]);
  expect(await read(host, meetup)).toMatchObject({ state: 'open', spotsLeft: 1 });

  await joinMeetup(guest, meetup);
  await close(host);
  expect(await read(guest, meetup)).toMatchObject({ state: 'cancelled', host: { nickname: null } });
  const { items } = await guest.call(notificationRoutes.list, { query: {} });
  expect(items.filter(({ text }) => text.includes('취소'))).toHaveLength(1);
});

test('messages stay for their readers, from a deleted user', async () => {
  const [writer, reader] = [await chatter(server), await chatter(server)];
  const { roomId } = await writer.say({ toUserId: reader.id }, '안녕하세요');
  await close(writer);
  expect((await reader.history(roomId)).items).toMatchObject([{ text: '안녕하세요', sender: { nickname: null } }]);
});

test('if the closing transaction fails, nothing is deleted', async () => {
  const host = await server.member();
  const meetup = await hostMeetup(host);
  const closing = vi.spyOn(socialModule, 'closing').mockRejectedValue(new Error('failing on purpose'));
  await expect(close(host)).rejects.toMatchObject({ status: 500 });
  closing.mockRestore();
  expect(await read(host, meetup)).toEqual(meetup);
});

test('a banned email cannot sign up again after deletion, and is refused like any taken one', async () => {
  const member = await server.member();
  await server.ctx.db.update(users).set({ accountState: 'banned' }).where(eq(users.id, member.id));
  await close(member);
  await expect(server.member({ email: member.email.toUpperCase() })).rejects.toMatchObject({ code: 'email_taken' });
  expect(await server.ctx.db.$count(users, eq(users.email, member.email))).toBe(0);
});
