import { authRoutes } from '@hanin/contract/auth';
import { memberRoutes } from '@hanin/contract/members';
import { passwordRoutes, RESET_LIFETIME } from '@hanin/contract/passwords';
import { afterAll, describe, expect, test } from 'vitest';
import { callerFor } from '../../api-client';
import { printResetLink } from '../../commands/reset-link';
import { confirmEmail, startMailServer } from '../../testing/mail-server';
import { serverForFile } from '../../testing/suite';
import { TEST_PASSWORD } from '../../testing/test-server';
import { users } from '../members/tables';

const mail = await startMailServer();
afterAll(() => mail.close());
const server = await serverForFile({ environment: mail.settings });

const newPassword = '새로운 비밀번호입니다';
const tokenIn = (text: string) => /\/reset-password#([\w-]+)/.exec(text)![1]!;
const reset = (token: string) => server.call(passwordRoutes.reset, { body: { token, newPassword } });
const signIn = (email: string, password: string) => server.call(authRoutes.signIn, { body: { email, password } });

test('a change needs the old password, and ends every token, socket and reset link', async () => {
  const member = await server.member();
  const socket = await member.connect();
  const link = await printResetLink(server.ctx, member.email);
  await expect(member.call(passwordRoutes.change, { body: { password: 'wrong', newPassword } })).rejects.toMatchObject({
    status: 403,
    fields: { password: '비밀번호가 맞지 않아요.' },
  });

  const { token } = await member.call(passwordRoutes.change, { body: { password: TEST_PASSWORD, newPassword } });
  await expect(member.call(memberRoutes.me)).rejects.toMatchObject({ status: 401 });
  await expect.poll(() => socket.raw.connected).toBe(false);
  await expect(reset(tokenIn(link))).rejects.toMatchObject({ code: 'reset_expired' });
  await expect(signIn(member.email, TEST_PASSWORD)).rejects.toMatchObject({ status: 401 });
  expect((await callerFor(server.url, token)(memberRoutes.me)).id).toBe(member.id);
  expect((await signIn(member.email, newPassword.normalize('NFD'))).user.id).toBe(member.id);
});

test('a mailed link works once, and the reply is the same for an unknown address', async () => {
  const member = await server.member();
  await confirmEmail(mail, member);
  const ask = (email: string) => server.call(passwordRoutes.forgot, { body: { email } });
  expect(await ask('nobody@example.com')).toEqual(await ask(` ${member.email.toUpperCase()} `));
  const { subject, text } = await mail.nextTo(member.email);
  expect(subject).toBe('비밀번호 재설정 링크예요');
  expect(mail.inbox.flatMap(({ to }) => to)).not.toContain('nobody@example.com');

  const token = tokenIn(text);
  expect(text).toContain(`${server.url}/reset-password#`);
  const tries = await Promise.allSettled([reset(token), reset(token)]);
  expect(tries.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  await expect(member.call(memberRoutes.me)).rejects.toMatchObject({ status: 401 });
  expect((await signIn(member.email, newPassword)).user.id).toBe(member.id);
  expect(server.logs.join()).not.toContain(token);
});

test('a password that is too short does not use up the link, and time does', async () => {
  const { email, id } = await server.member();
  const token = tokenIn(await printResetLink(server.ctx, email));
  await expect(server.call(passwordRoutes.reset, { body: { token, newPassword: 'short' } })).rejects.toMatchObject({
    code: 'invalid',
  });
  expect((await reset(token)).user.id).toBe(id);

  const late = tokenIn(await printResetLink(server.ctx, email));
  server.setTime(server.ctx.clock.now().getTime() + RESET_LIFETIME);
  await expect(reset(late)).rejects.toMatchObject({ code: 'reset_expired' });
  await expect(printResetLink(server.ctx, 'nobody@example.com')).rejects.toThrow('No member');
});

describe('with a mail server that offers no TLS', async () => {
  const SMTP_URL = mail.settings.SMTP_URL.replace('?requireTLS=false', '');
  const strict = await serverForFile({ environment: { ...mail.settings, SMTP_URL, RATE_LIMIT_SCALE: '1' } });

  test('nothing is sent, and neither the reply nor the log gives the member away', async () => {
    const { email } = await strict.member();
    await strict.ctx.db.update(users).set({ emailConfirmed: true });
    expect(await strict.call(passwordRoutes.forgot, { body: { email } })).toEqual({ ok: true });
    // One failure for the confirmation code, and one for the link.
    await expect.poll(() => strict.logs.filter((line) => line.includes('mail not sent'))).toHaveLength(2);
    expect(strict.logs.join()).not.toContain(email);
    expect(mail.inbox.flatMap(({ to }) => to)).not.toContain(email);
  });

  test('a fourth request for one address has to wait, account or not', async () => {
    const ask = () => strict.call(passwordRoutes.forgot, { body: { email: 'nobody@example.com' } });
    await Promise.all([ask(), ask(), ask()]);
    await expect(ask()).rejects.toMatchObject({ status: 429 });
  });
});
