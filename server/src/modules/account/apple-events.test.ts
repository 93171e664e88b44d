import { memberRoutes } from '@hanin/contract/members';
import { MINUTE } from '@hanin/contract/time';
import { afterAll, expect, test } from 'vitest';
import { callerFor } from '../../api-client';
import { startMockProvider } from '../../testing/sign-in-provider';
import { socialSteps } from '../../testing/social';
import { serverForFile } from '../../testing/suite';

const provider = await startMockProvider();
afterAll(() => provider.mock.stop());
const server = await serverForFile({
  environment: { ...provider.settingsAs('APPLE'), APP_ID: 'org.example.hanin' },
});
const { proofFor, signUp, signIn } = socialSteps(server, provider);

const signed = (claims) =>
  provider.mock.issuer.buildToken({
    scopesOrTransform(_header, payload) {
      const iat = Math.floor(server.ctx.clock.now().getTime() / 1000);
      Object.assign(payload, { aud: 'org.example.hanin', iat, nbf: iat, exp: iat + 86_400, ...claims });
    },
  });
const deliver = async (payload) =>
  (await server.http.inject({ method: 'POST', url: '/api/social/apple/notifications', body: { payload } })).statusCode;
const me = ({ token }) => callerFor(server.url, token)(memberRoutes.me);

test('withdrawn consent signs the member out, and a late repeat does not end their next sign-in', async () => {
  const first = await signUp(await proofFor({ sub: 'revoker' }, 'apple'));
  const notification = await signed({ events: JSON.stringify({ type: 'consent-revoked', sub: 'revoker' }) });
  expect(await deliver(notification)).toBe(200);
  await expect(me(first)).rejects.toMatchObject({ status: 401 });

  await server.advance(MINUTE);
  const second = await signIn(await proofFor({ sub: 'revoker' }, 'apple'));
  expect(await deliver(notification)).toBe(200);
  expect((await me(second)).id).toBe(first.user.id);
});

test.each(['account-delete', 'account-deleted'])('%s deletes the account, however often it comes', async (type) => {
  const [{ user }, other] = [await signUp(await proofFor({ sub: type }, 'apple')), await server.member()];
  const notification = await signed({ aud: 'APPLE-client', events: { type, sub: type } });
  expect([await deliver(notification), await deliver(notification)]).toEqual([200, 200]);
  await expect(other.call(memberRoutes.profile, { params: { id: user.id } })).rejects.toMatchObject({ status: 404 });
});

test('news about mail forwarding, and anything that Apple did not sign for us, changes nothing', async () => {
  const member = await signUp(await proofFor({ sub: 'kept' }, 'apple'));
  const harmless = await signed({ events: { type: 'email-disabled', sub: 'kept' } });
  expect(await deliver(harmless)).toBe(200);

  const events = { type: 'account-deleted', sub: 'kept' };
  const wrongSignature = (await signed({ events })).replace(/[^.]+$/, harmless.split('.')[2]);
  expect(await deliver(wrongSignature)).toBe(403);
  for (const claims of [{ aud: 'another.app' }, { iss: 'another' }, { exp: 1 }, { events: '{' }])
    expect(await deliver(await signed({ events, ...claims }))).toBe(403);
  expect([await deliver('not a token'), await deliver(undefined)]).toEqual([403, 422]);
  expect((await me(member)).accountState).toBe('active');
});
