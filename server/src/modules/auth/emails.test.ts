import { authRoutes } from '@hanin/contract/auth';
import { EMAIL_CODE_LIMITS, emailRoutes } from '@hanin/contract/emails';
import { memberRoutes } from '@hanin/contract/members';
import { passwordRoutes } from '@hanin/contract/passwords';
import { eq } from 'drizzle-orm';
import { afterAll, describe, expect, test } from 'vitest';
import { printResetLink } from '../../commands/reset-link';
import { confirmEmail, startMailServer } from '../../testing/mail-server';
import { serverForFile } from '../../testing/suite';
import { TEST_PASSWORD } from '../../testing/test-server';
import { users } from '../members/tables';

const mail = await startMailServer({
  onRcptTo: ({ address }, _session, done) => done(address.startsWith('bounces') ? new Error('No such user') : null),
});
afterAll(() => mail.close());
const server = await serverForFile({ environment: mail.settings });

const confirm = (member, code) => member.call(emailRoutes.confirm, { body: { code } });
const change = (member, email, password = TEST_PASSWORD) =>
  member.call(emailRoutes.change, { body: { email, password } });
const signIn = async (email, password = TEST_PASSWORD) =>
  (await server.call(authRoutes.signIn, { body: { email, password } })).user;
const forgot = (email) => server.call(passwordRoutes.forgot, { body: { email } });
const claim = (email) => server.call(emailRoutes.claim, { body: { email } });
const reset = (link) =>
  server.call(passwordRoutes.reset, { body: { token: /#([\w-]+)/.exec(link)[1], newPassword: 'battery staple' } });
const otherThan = (code) => (code === '000000' ? '111111' : '000000');

/** A member who has not typed the code that sign-up mailed. */
async function unconfirmedMember(fields?) {
  const member = await server.member(fields);
  return { ...member, code: await mail.nextCodeTo(member.email) };
}

async function confirmedMember() {
  const member = await server.member();
  await confirmEmail(mail, member);
  return member;
}

test('a stranger who gets the mail learns nothing, cannot use its code, and is sent no reset link', async () => {
  const [member, stranger] = [await unconfirmedMember(), await confirmedMember()];
  await expect(confirm(stranger, member.code)).rejects.toMatchObject({ code: 'code_expired' });
  await expect(server.member({ email: member.email, emailCode: member.code })).rejects.toMatchObject({
    code: 'code_expired',
  });
  await forgot(member.email);
  await forgot(stranger.email);
  await mail.nextTo(stranger.email);
  const received = mail.inbox.filter(({ to }) => to.includes(member.email));
  expect(received).toHaveLength(1);
  expect(received[0].text).not.toMatch(new RegExp(`${member.user.nickname}|http`));
  expect(await member.call(memberRoutes.me)).toMatchObject({ email: member.email, emailConfirmed: false });
});

test('a code ends after five wrong tries, after an hour, and when a newer one is sent', async () => {
  const member = await unconfirmedMember();
  const guesses = await Promise.allSettled(Array.from({ length: 8 }, () => confirm(member, otherThan(member.code))));
  expect(guesses.filter(({ reason }) => reason.code === 'wrong_code')).toHaveLength(EMAIL_CODE_LIMITS.tries);
  await expect(confirm(member, member.code)).rejects.toMatchObject({ code: 'code_expired' });

  const another = () => member.call(emailRoutes.sendCode).then(() => mail.nextCodeTo(member.email));
  const late = await another();
  server.setTime(server.ctx.clock.now().getTime() + EMAIL_CODE_LIMITS.lifetime);
  await expect(confirm(member, late)).rejects.toMatchObject({ code: 'code_expired' });

  const [replaced, latest] = [await another(), await another()];
  await expect(confirm(member, replaced)).rejects.toMatchObject({ code: 'wrong_code' });
  expect(await confirm(member, ` ${latest.slice(0, 3)} ${latest.slice(3)}`)).toEqual({
    email: member.email,
    confirmed: true,
    codeSentTo: null,
  });
  await expect(member.call(emailRoutes.sendCode)).rejects.toMatchObject({ code: 'nothing_to_confirm' });
});

test('a change needs the password and the new mailbox, and ends the links in the old one', async () => {
  const member = await confirmedMember();
  await forgot(member.email);
  const { text: oldLink } = await mail.nextTo(member.email);
  await expect(change(member, 'new@example.com', 'wrong')).rejects.toMatchObject({ code: 'wrong_password' });
  expect(await change(member, ' Ｎew @Example. com')).toEqual({
    email: member.email,
    confirmed: true,
    codeSentTo: 'new@example.com',
  });
  await expect(signIn('new@example.com')).rejects.toMatchObject({ status: 401 });

  await confirm(member, await mail.nextCodeTo('new@example.com'));
  expect(await signIn('new@example.com')).toMatchObject({ id: member.id, emailConfirmed: true });
  await expect(signIn(member.email)).rejects.toMatchObject({ status: 401 });
  await expect(reset(oldLink)).rejects.toMatchObject({ code: 'reset_expired' });
});

test('naming the present address calls a change off', async () => {
  const member = await confirmedMember();
  await change(member, 'second-thoughts@example.com');
  expect(await change(member, member.email)).toEqual({ email: member.email, confirmed: true, codeSentTo: null });
});

test('a mail that cannot be sent is reported, and does not stop a sign-up', async () => {
  const member = await server.member({ email: 'bounces@example.com' });
  await expect(member.call(emailRoutes.sendCode)).rejects.toMatchObject({ code: 'mail_failed' });
  expect((await member.call(emailRoutes.status)).codeSentTo).toBeNull();
  expect(server.logs.join()).not.toContain('bounces');
});

test('the true owner signs up with the address, and the other account keeps all but the address', async () => {
  const member = await unconfirmedMember();
  const { email } = member;
  await expect(server.member({ email })).rejects.toMatchObject({
    code: 'email_taken',
    fields: { emailCode: expect.any(String) },
  });
  await claim(email);
  const fields = { email, emailCode: await mail.nextCodeTo(email), password: 'the true owner' };
  await expect(server.member({ ...fields, emailCode: otherThan(fields.emailCode) })).rejects.toMatchObject({
    code: 'wrong_code',
  });
  await expect(server.member({ ...fields, birthDate: '2015-01-01' })).rejects.toMatchObject({ code: 'underage' });
  expect((await member.call(memberRoutes.me)).email).toBe(email);

  const owner = await server.member(fields);
  expect(owner.id).not.toBe(member.id);
  expect(await signIn(email, 'the true owner')).toMatchObject({ id: owner.id, email, emailConfirmed: true });
  await forgot(email);
  expect((await reset((await mail.nextTo(email)).text)).user.id).toBe(owner.id);
  expect(await signIn(email)).toMatchObject({ id: member.id, email: null, hasPassword: true });
  await expect(confirm(member, member.code)).rejects.toMatchObject({ code: 'code_expired' });
  expect(await printResetLink(server.ctx, member.user.nickname)).toContain('/reset-password#');

  await change(member, 'corrected@example.com');
  await confirm(member, await mail.nextCodeTo('corrected@example.com'));
  expect((await signIn('corrected@example.com')).id).toBe(member.id);
  await expect(signIn(email)).rejects.toMatchObject({ status: 401 });
});

test('nobody loses an account by claiming its address with the same password', async () => {
  const { id, email } = await unconfirmedMember();
  const refusal = { code: 'email_taken', fields: { email: expect.stringContaining('그 계정으로 로그인') } };
  await claim(email);
  await expect(server.member({ email, emailCode: await mail.nextCodeTo(email) })).rejects.toMatchObject(refusal);
  await expect(change(await confirmedMember(), email)).rejects.toMatchObject(refusal);
  expect(await signIn(email)).toMatchObject({ id, email });
});

test('of two members who prove one address at once, one gets it', async () => {
  const [holder, claimant] = [await unconfirmedMember({ password: 'not the same' }), await confirmedMember()];
  await change(claimant, holder.email);
  const code = await mail.nextCodeTo(holder.email);
  const tries = await Promise.allSettled([confirm(claimant, code), confirm(holder, holder.code)]);
  expect(tries.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
  expect(await server.ctx.db.select().from(users).where(eq(users.email, holder.email))).toMatchObject([
    { emailConfirmed: true },
  ]);
});

test("a confirmed address cannot be taken, and neither can a banned member's", async () => {
  const [confirmed, banned, other] = [await confirmedMember(), await unconfirmedMember(), await unconfirmedMember()];
  await claim(banned.email);
  const emailCode = await mail.nextCodeTo(banned.email);
  await server.ctx.db.update(users).set({ accountState: 'banned' }).where(eq(users.id, banned.id));
  await expect(server.member({ email: banned.email, emailCode })).rejects.toMatchObject({ code: 'email_taken' });
  for (const { email } of [confirmed, banned]) {
    await expect(server.member({ email })).rejects.not.toHaveProperty('fields.emailCode');
    await expect(claim(email)).rejects.toMatchObject({ code: 'email_taken' });
    await expect(change(other, email)).rejects.toMatchObject({ code: 'email_taken' });
  }
});

test('PATCH /me refuses a new address, and still takes a profile sent back with the present one', async () => {
  const member = await server.member();
  const update = (email) => member.call(memberRoutes.update, { body: { email, bio: '안녕하세요' } });
  await expect(update('another@example.com')).rejects.toMatchObject({ status: 422, code: 'email_needs_password' });
  expect(await update(member.email)).toMatchObject({ email: member.email, bio: '안녕하세요' });
});

describe('with no mail server', async () => {
  const silent = await serverForFile();

  test('the password alone changes an address, and nobody can take one', async () => {
    const [member, other] = [await silent.member(), await silent.member()];
    await expect(change(member, other.email)).rejects.toMatchObject({ code: 'email_taken' });
    await expect(silent.call(emailRoutes.claim, { body: { email: other.email } })).rejects.toMatchObject({
      code: 'mail_unavailable',
    });
    expect(await change(member, 'fixed@example.com')).toEqual({
      email: 'fixed@example.com',
      confirmed: false,
      codeSentTo: null,
    });
  });
});
