import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { accountRoutes } from '@hanin/contract/account';
import { DAY, HOUR, MINUTE } from '@hanin/contract/time';
import { afterAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { callerFor } from '../../api-client';
import { createApp } from '../../app';
import { startMockProvider } from '../../testing/sign-in-provider';
import { socialSteps } from '../../testing/social';
import { serverForFile } from '../../testing/suite';
import { createPostgresDatabase, POSTGRES_URL } from '../../testing/test-database';
import { socialUnlinks } from './tables';

const provider = await startMockProvider();
afterAll(() => provider.mock.stop());
const environment = provider.settingsAs('KAKAO', 'NAVER', 'GOOGLE');
const server = await serverForFile({ environment });
const requests = provider.unlinkRequests;
const waiting = ({ ctx } = server) => ctx.db.$count(socialUnlinks);
const failures = () => server.logs.filter((line) => line.includes('sign-in provider failed')).length;

beforeEach(async () => {
  requests.length = server.logs.length = 0;
  provider.answerUnlinksWith({ status: 200 });
  await server.ctx.db.delete(socialUnlinks);
});

async function signUpAndDelete(name, sub, on = server) {
  const { signUp, proofFor } = socialSteps(on, provider);
  const { token } = await signUp(await proofFor({ sub }, name));
  await callerFor(on.url, token)(accountRoutes.close, { body: {} });
  await on.advance(0);
}

test('Kakao is unlinked with the admin key, Naver by revoking its refresh token, and Google not at all', async () => {
  await signUpAndDelete('google', 'g');
  await signUpAndDelete('kakao', '9223372036854775807');
  await expect.poll(waiting).toBe(0);
  provider.mock.service.once('beforeResponse', ({ body }) => (body.refresh_token = 'naver-refresh'));
  await signUpAndDelete('naver', 'n');
  await expect.poll(waiting).toBe(0);
  expect(requests).toEqual([
    {
      path: '/v1/user/unlink',
      authorization: 'KakaoAK admin-key',
      form: { target_id_type: 'user_id', target_id: '9223372036854775807' },
    },
    {
      path: '/oauth2.0/revoke',
      form: {
        client_id: 'NAVER-client',
        client_secret: 'NAVER-secret',
        token: 'naver-refresh',
        token_type_hint: 'refresh_token',
      },
    },
  ]);
});

test.each(['kakao', 'naver'])('when %s is down, the account is deleted and the unlink is tried again', async (name) => {
  provider.answerUnlinksWith({ status: 503 });
  await signUpAndDelete(name, 'while-down');
  await expect.poll(failures).toBe(1);
  await server.advance(0);
  expect(await server.ctx.db.select().from(socialUnlinks)).toMatchObject([{ tries: 1 }]);

  provider.answerUnlinksWith({ status: 200 });
  await server.advance(MINUTE);
  await expect.poll(waiting).toBe(0);
  expect(requests).toHaveLength(2);
  expect(server.logs.join()).not.toMatch(/while-down|admin-key|secret/);
});

test('a provider that hangs holds up neither the sweep nor the database', async () => {
  provider.answerUnlinksWith('hang');
  await signUpAndDelete('kakao', 'hanging');
  await expect.poll(() => requests).toHaveLength(1);
  await server.member();
  await server.advance(0);
  expect([failures(), await waiting()]).toEqual([0, 1]);
  provider.answerUnlinksWith({ status: 200 });
  await expect.poll(waiting).toBe(0);
});

test('someone who already unlinked at Kakao is done with', async () => {
  provider.answerUnlinksWith({ status: 400, body: { code: -101 } });
  await signUpAndDelete('kakao', 'already');
  await expect.poll(waiting).toBe(0);
  expect([requests.length, failures()]).toEqual([1, 0]);
});

test('signing up again calls off the unlink, and one that never succeeds is forgotten after 30 days', async () => {
  provider.answerUnlinksWith({ status: 503 });
  await signUpAndDelete('kakao', 'returns');
  await signUpAndDelete('kakao', 'stays-away');
  const { signUp, proofFor } = socialSteps(server, provider);
  await signUp(await proofFor({ sub: 'returns' }));
  expect(await server.ctx.db.select().from(socialUnlinks)).toMatchObject([{ subject: 'stays-away' }]);
  await server.advance(30 * DAY);
  await expect.poll(waiting).toBe(0);
});

test('an unlink waits through a restart, here for the admin key to be set', async () => {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'hanin-test-'));
  const DATABASE_URL = POSTGRES_URL && (await createPostgresDatabase());
  const start = (KAKAO_ADMIN_KEY, now) =>
    createApp({
      environment: { ...environment, PORT: '0', LOG_LEVEL: 'silent', DATA_DIR, DATABASE_URL, KAKAO_ADMIN_KEY },
      clock: { now: () => new Date(now) },
    });
  const first = await start(undefined, Date.now());
  const url = await first.listen();
  await signUpAndDelete('kakao', 'restarted', { url, call: callerFor(url), advance: first.sweep });
  await first.close();
  expect(requests).toEqual([]);

  const second = await start('admin-key', Date.now() + HOUR);
  onTestFinished(() => second.close().then(() => rmSync(DATA_DIR, { recursive: true })));
  await second.listen();
  await expect.poll(() => waiting(second)).toBe(0);
  expect(requests).toMatchObject([{ form: { target_id: 'restarted' } }]);
});
