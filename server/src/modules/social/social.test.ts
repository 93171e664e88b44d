import { randomUUID } from 'node:crypto';
import { accountRoutes } from '@hanin/contract/account';
import { socialRoutes } from '@hanin/contract/social';
import { HOUR } from '@hanin/contract/time';
import { eq } from 'drizzle-orm';
import { jwtVerify } from 'jose';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { callerFor } from '../../api-client';
import { grantRole } from '../../commands/grant';
import { printResetLink } from '../../commands/reset-link';
import { reportMember } from '../../testing/accounts';
import { deskOf } from '../../testing/moderation';
import { startMockProvider } from '../../testing/sign-in-provider';
import { follow, socialSteps } from '../../testing/social';
import { serverForFile } from '../../testing/suite';
import { startTestServer } from '../../testing/test-server';
import { users } from '../members/tables';
import { socialCodes, socialAttempts } from './tables';

const provider = await startMockProvider();
afterAll(() => provider.mock.stop());
const server = await serverForFile({ environment: provider.settingsAs('KAKAO', 'NAVER', 'GOOGLE', 'APPLE') });

const { openProviderPage, proofFor, signUp, signIn } = socialSteps(server, provider);
const nextTokenRequest = () =>
  new Promise<Record<string, string>>((resolve) =>
    provider.mock.service.once('beforeResponse', (_response, request) => resolve(request.body)),
  );

test('only configured providers are offered or can be started', async () => {
  expect((await server.call(accountRoutes.config)).providers).toEqual(['kakao', 'naver', 'google', 'apple']);
  const fewer = await startTestServer({ environment: provider.settingsAs('KAKAO') });
  onTestFinished(() => fewer.close());
  expect((await fewer.call(accountRoutes.config)).providers).toEqual(['kakao']);
  await expect(
    fewer.call(socialRoutes.start, { body: { provider: 'google', returnTo: 'web', challenge: '0'.repeat(64) } }),
  ).rejects.toMatchObject({ status: 409, code: 'provider_unavailable' });
});

test('a half-configured provider stops the start with a clear message', async () => {
  await expect(startTestServer({ environment: { KAKAO_CLIENT_ID: 'id' } })).rejects.toThrow('KAKAO_CLIENT_SECRET');
});

test('no account exists until the age check passes, and the next attempt signs in', async () => {
  const before = await server.ctx.db.$count(users);
  const proof = await proofFor({ sub: 'first' });
  expect(await signIn(proof)).toBeNull();
  await expect(signUp(proof, { birthDate: '2009-12-31' })).rejects.toMatchObject({ code: 'underage' });
  expect(await server.ctx.db.$count(users)).toBe(before);

  const { user } = await signUp(proof);
  expect(user).toMatchObject({ email: null, hasPassword: false });
  expect((await signIn(await proofFor({ sub: 'first' })))?.user.id).toBe(user.id);
});

test('a code needs its verifier, works once and expires', async () => {
  await signUp(await proofFor({ sub: 'once' }));
  const proof = await proofFor({ sub: 'once' });
  await expect(signIn({ ...proof, verifier: randomUUID() })).rejects.toMatchObject({ code: 'social_expired' });
  const tries = await Promise.allSettled([signIn(proof), signIn(proof), signIn(proof)]);
  expect(tries.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);

  const late = await proofFor({ sub: 'once' });
  await openProviderPage();
  server.setTime(server.ctx.clock.now().getTime() + HOUR);
  await expect(signIn(late)).rejects.toMatchObject({ code: 'social_expired' });
  await server.advance(0);
  expect([await server.ctx.db.$count(socialCodes), await server.ctx.db.$count(socialAttempts)]).toEqual([0, 0]);
});

test('two sign-ups at once for one identity make one account', async () => {
  const proofs = [await proofFor({ sub: 'twin' }), await proofFor({ sub: 'twin' })];
  const before = await server.ctx.db.$count(users);
  await Promise.allSettled(proofs.map((proof) => signUp(proof)));
  expect(await server.ctx.db.$count(users)).toBe(before + 1);
});

test('accounts are keyed on provider and subject, never on email', async () => {
  const { email } = await server.member();
  await signUp(await proofFor({ sub: '42' }));
  expect(await signIn(await proofFor({ sub: '43', email }))).toBeNull();
  expect(await signIn(await proofFor({ sub: '42' }, 'naver'))).toBeNull();
});

test('the browser returns only to our own app, with a code and nothing else', async () => {
  provider.vouchFor({ sub: 'returning' });
  const [web, phone] = [await openProviderPage(), await openProviderPage('kakao', 'phone')];
  expect(web.page.searchParams.get('code_challenge_method')).toBe('S256');
  expect((await follow(web.callback)).href).toMatch(new RegExp(`^${server.url}/social\\?code=[\\w-]{43}$`));
  expect((await follow(phone.callback)).href).toMatch(/^hanin:\/\/social\?code=[\w-]{43}$/);
  await expect(openProviderPage('kakao', 'https://example.org' as never)).rejects.toMatchObject({ status: 422 });
});

test('a repeated, unknown, declined or mismatched answer gives no code', async () => {
  const { callback } = await openProviderPage();
  await follow(callback);
  expect((await follow(callback)).search).toBe('?error=failed');
  callback.searchParams.set('state', '\0');
  expect((await follow(callback)).search).toBe('?error=failed');

  const declined = (await openProviderPage()).callback;
  declined.searchParams.set('error', 'access_denied');
  expect((await follow(declined)).search).toBe('?error=declined');

  for (const claim of ['nonce', 'aud', 'iss']) {
    provider.vouchFor({ sub: 'someone', [claim]: 'another' });
    expect((await follow((await openProviderPage()).callback)).search).toBe('?error=failed');
  }
  expect(server.logs.join()).not.toContain('eyJ');
});

test('Naver, which drops a trailing A from the nonce, signs everyone in', async () => {
  const dropA = ({ payload }) => void (payload.nonce &&= payload.nonce.replace(/A$/, ''));
  provider.mock.service.on('beforeTokenSigning', dropA);
  onTestFinished(() => void provider.mock.service.off('beforeTokenSigning', dropA));
  provider.vouchFor({ sub: 'naver-person' });
  const { page, callback } = await openProviderPage('naver');
  expect(page.searchParams.get('nonce')).toMatch(/^[0-9a-f]{64}$/);
  const request = nextTokenRequest();
  expect((await follow(callback)).searchParams.has('code')).toBe(true);
  expect((await request).state).toBe(page.searchParams.get('state'));
});

test('Google alone may name itself without its scheme', async () => {
  const iss = new URL(provider.mock.issuer.url!).host;
  const { user } = await signUp(await proofFor({ sub: 'either' }, 'google'));
  expect((await signIn(await proofFor({ sub: 'either', iss }, 'google')))?.user.id).toBe(user.id);
  expect((await proofFor({ sub: 'either', iss: 'example.org' }, 'google')).code).toBe('');
  expect((await proofFor({ sub: 'either', iss }, 'kakao')).code).toBe('');
});

test('the operator names a member who has no address by their nickname', async () => {
  await signUp(await proofFor({ sub: 'staff' }), { nickname: '김민수 Kim' });
  await grantRole(server.ctx, '김민수 kim'.normalize('NFD'), 'editor');
  expect((await signIn(await proofFor({ sub: 'staff' })))?.user.role).toBe('editor');
  await expect(printResetLink(server.ctx, '김민수 Kim')).rejects.toThrow('no password');

  await server.member({ nickname: 'boss@example.com' });
  await expect(grantRole(server.ctx, 'boss@example.com', 'moderator')).rejects.toThrow('No member has the address');
});

test('Apple answers by form post, takes a signed secret and is told of a deletion', async () => {
  provider.vouchFor({ sub: 'apple-person' });
  const { verifier, page, callback } = await openProviderPage('apple');
  expect(page.searchParams.get('response_mode')).toBe('form_post');
  const request = nextTokenRequest();
  const landing = await follow(server.url + callback.pathname, { method: 'POST', body: callback.searchParams });
  const secret = await jwtVerify((await request).client_secret, provider.appleClientKey, {
    currentDate: server.ctx.clock.now(),
  });
  expect(secret.payload).toMatchObject({ iss: 'TEAM', sub: 'APPLE-client', aud: 'https://appleid.apple.com' });

  const { token } = await signUp({ verifier, code: landing.searchParams.get('code')! });
  let revocations = 0;
  provider.mock.service.on('beforeRevoke', () => (revocations += 1));
  await callerFor(server.url, token)(accountRoutes.close, { body: {} });
  await server.advance(0);
  await expect.poll(() => revocations).toBe(1);
  expect(await signIn(await proofFor({ sub: 'apple-person' }, 'apple'))).toBeNull();
});

test('a suspension follows the identity into a new account, and a ban decided after a deletion bars it', async () => {
  const { decide } = deskOf(await server.member({ role: 'moderator' }));
  const signUpAs = async (sub) => signUp(await proofFor({ sub }));
  const close = ({ token }) => callerFor(server.url, token)(accountRoutes.close, { body: {} });

  const suspended = await signUpAs('suspended');
  await decide({ id: await reportMember(server, suspended.user) }, 'suspend');
  await close(suspended);
  expect((await signUpAs('suspended')).user.accountState).toBe('suspended');
  expect((await signUp(await proofFor({ sub: 'suspended' }, 'google'))).user.accountState).toBe('active');

  const fugitive = await signUpAs('fugitive');
  const id = await reportMember(server, fugitive.user);
  await close(fugitive);
  await decide({ id }, 'ban');
  await expect(signUpAs('fugitive')).rejects.toMatchObject({ code: 'identity_barred' });
  await decide({ id }, 'reverse');
  expect((await signUpAs('fugitive')).user.accountState).toBe('active');
});

test('a banned identity cannot sign up again after deleting the account', async () => {
  const { token, user } = await signUp(await proofFor({ sub: 'banned' }));
  await server.ctx.db.update(users).set({ accountState: 'banned' }).where(eq(users.id, user.id));
  await callerFor(server.url, token)(accountRoutes.close, { body: {} });
  const proof = await proofFor({ sub: 'banned' });
  await expect(signIn(proof)).rejects.toMatchObject({ code: 'identity_barred' });
  await expect(signUp(proof)).rejects.toMatchObject({ code: 'identity_barred' });
});
