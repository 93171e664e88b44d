import { authRoutes, TOKEN_LIFETIME } from '@hanin/contract/auth';
import { memberRoutes } from '@hanin/contract/members';
import { DAY } from '@hanin/contract/time';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { callerFor } from '../../api-client';
import { serverForFile } from '../../testing/suite';
import { signUpFields, TEST_PASSWORD } from '../../testing/test-server';
import { users } from '../members/tables';

const server = await serverForFile();

test('18 is reached on the birthday, and a refusal stores nothing', async () => {
  await server.member({ birthDate: '2009-01-06' });
  for (const birthDate of ['2009-01-07', '2009-12-31']) {
    const body = signUpFields({ birthDate });
    await expect(server.call(authRoutes.signUp, { body })).rejects.toMatchObject({ status: 422, code: 'underage' });
    expect(await server.ctx.db.select().from(users).where(eq(users.email, body.email))).toEqual([]);
  }
});

test("age is taken on the home region's date", async () => {
  // At 09:00 UTC it is still 5 January in Honolulu.
  await expect(server.member({ birthDate: '2009-01-06', homeRegionId: 'us-honolulu' })).rejects.toMatchObject({
    code: 'underage',
  });
});

test('a nickname is taken whatever its form', async () => {
  await server.member({ nickname: '김민수' });
  await server.member({ nickname: 'Minsu' });
  for (const nickname of ['김민수'.normalize('NFD'), '김민수\u3164', '김 민수', 'ＭＩＮＳＵ']) {
    await expect(server.member({ nickname })).rejects.toMatchObject({ status: 409, code: 'nickname_taken' });
  }
});

test('an email as typed reaches the same account', async () => {
  const { id } = await server.member({ email: 'minsu@example.com' });
  const email = ' Minsu@Example.com ';
  expect((await server.call(authRoutes.signIn, { body: { email, password: TEST_PASSWORD } })).user.id).toBe(id);
  await expect(server.call(authRoutes.signIn, { body: { email, password: 'wrong' } })).rejects.toMatchObject({
    status: 401,
  });
  await expect(server.member({ email })).rejects.toMatchObject({ code: 'email_taken' });
});

test("messages follow the caller's language", async () => {
  const body = signUpFields({ nickname: '가' });
  await expect(callerFor(server.url, undefined, 'en-GB,en;q=0.9')(authRoutes.signUp, { body })).rejects.toMatchObject({
    fields: { nickname: 'Use at least 2 characters.' },
  });
  await expect(server.call(authRoutes.signUp, { body })).rejects.toMatchObject({
    fields: { nickname: '2자 이상 써 주세요.' },
  });
});

test('others get neither email nor birth date', async () => {
  const [owner, other] = [await server.member(), await server.member()];
  const profile = JSON.stringify(await other.call(memberRoutes.profile, { params: { id: owner.id } }));
  expect(profile).toContain(owner.user.nickname);
  expect(profile).not.toMatch(/@example|1990/);
});

test('signing out ends the token and its socket at once', async () => {
  const member = await server.member();
  const socket = await member.connect();
  const params = { id: member.id };
  await member.call(memberRoutes.profile, { params });
  await member.call(authRoutes.signOut);
  await expect(member.call(memberRoutes.profile, { params })).rejects.toMatchObject({ status: 401 });
  await expect.poll(() => socket.raw.connected).toBe(false);
  await expect(member.connect()).rejects.toThrow('unauthenticated');
});

test('a renewed token outlives the first', async () => {
  const member = await server.member();
  await server.advance(TOKEN_LIFETIME - DAY);
  const { token } = await member.call(authRoutes.renew);
  await server.advance(2 * DAY);
  await expect(member.call(memberRoutes.me)).rejects.toMatchObject({ status: 401 });
  expect((await callerFor(server.url, token)(memberRoutes.me)).id).toBe(member.id);
});

test("signing out everywhere ends the member's other devices and nobody else's", async () => {
  const [member, other] = [await server.member(), await server.member()];
  const socket = await member.connect();
  const { token } = await server.call(authRoutes.signIn, { body: { email: member.email, password: TEST_PASSWORD } });
  await callerFor(server.url, token)(authRoutes.signOutEverywhere);
  await expect(member.call(memberRoutes.me)).rejects.toMatchObject({ status: 401 });
  await expect.poll(() => socket.raw.connected).toBe(false);
  expect((await other.call(memberRoutes.me)).id).toBe(other.id);
});
