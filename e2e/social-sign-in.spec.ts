import type { Page } from '@playwright/test';
import { users } from '../server/src/modules/members/tables';
import { hostMeetup } from '../server/src/testing/meetups';
import { startMockProvider, type MockProvider } from '../server/src/testing/sign-in-provider';
import { test as base, button, choice, expect, field, snap, tab, text } from './support/fixtures';
import { pickRegion } from './support/onboarding';

const test = base.extend<{ provider: MockProvider }>({
  provider: async ({}, use) => {
    const provider = await startMockProvider();
    await use(provider);
    await provider.mock.stop();
  },
  environment: ({ provider }, use) => use(provider.settingsAs('KAKAO', 'NAVER', 'GOOGLE', 'APPLE')),
});

test('Kakao leads through the age check to a shared meetup, then signs in', async ({ server, provider, open }) => {
  provider.vouchFor({ sub: '1234567890' });
  const meetup = await hostMeetup(await server.member());
  const page = await open(null, `/meetups/${meetup.id}`);
  const addresses: string[] = [];
  page.on('request', (request) => addresses.push(request.url()));
  await expect(button(page, /. 로그인$/)).toHaveText([/카카오/, /네이버/, /Google/, /Apple/, /이미 회원/]);
  await expect(button(page, '카카오 로그인')).toHaveCSS('background-color', 'rgb(254, 229, 0)');
  await expect(button(page, 'Apple로 로그인')).toHaveCSS('background-color', 'rgb(0, 0, 0)');
  await snap(page, 'welcome-social');

  await button(page, '카카오 로그인').click();
  await field(page, '생년월일').fill('20091231');
  await choice(page, '이용약관과 개인정보 처리방침에 동의해요').click();
  await pickRegion(page, '사는 도시', '베를린');
  await field(page, '닉네임').fill('도윤');
  await button(page, '가입하기').click();
  await expect(text(page, '만 18세 이상만 가입할 수 있어요.').first()).toBeVisible();
  await snap(page, 'social-sign-up');
  expect(await server.ctx.db.$count(users)).toBe(1);

  await field(page, '생년월일').fill('19940301');
  await button(page, '가입하기').click();
  await expect(button(page, '참가하기')).toBeVisible();
  await expect(page).toHaveURL(({ pathname }) => pathname === `/meetups/${meetup.id}`);
  expect(addresses.filter((address) => address.includes('eyJ'))).toEqual([]);

  const again = await open(null);
  await button(again, '카카오 로그인').click();
  await tab(again, '프로필').click();
  await expect(text(again, '도윤')).toBeVisible();
  expect(await server.ctx.db.$count(users)).toBe(2);
});

test('declining returns to the start, and a code from another device is refused', async ({ provider, open }) => {
  provider.mock.service.once('beforeAuthorizeRedirect', ({ url }) => url.searchParams.set('error', 'access_denied'));
  const page = await open(null);
  const returned = page.waitForRequest('**/social?error=declined');
  await button(page, 'Google로 로그인').click();
  await returned;
  await page.waitForURL('/welcome');

  await button(page, 'Google로 로그인').click();
  await expect(field(page, '생년월일')).toBeVisible();
  const other = await open(null, page.url());
  await expect(text(other, '로그인을 마치지 못했어요')).toBeVisible();
  await button(other, '처음으로').click();
  await expect(button(other, '이메일로 시작하기')).toBeVisible();
});

test("inside KakaoTalk, Google's sign-in and downloads are handed to the browser", async ({ server, open }) => {
  const userAgent =
    'Mozilla/5.0 (Linux; Android 15; wv) AppleWebKit/537.36 Chrome/140.0 Mobile KAKAOTALK/25.9.0 (INAPP)';
  async function addressHandedOver(page: Page, name: string) {
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Page.enable');
    const requested = new Promise<{ url: string }>((resolve) =>
      devTools.once('Page.frameRequestedNavigation', resolve),
    );
    await button(page, name).click();
    const [handler, address] = (await requested).url.split('?url=');
    expect(handler).toBe('kakaotalk://web/openExternal');
    return decodeURIComponent(address);
  }

  const member = await server.member();
  const meetup = await hostMeetup(member);
  const visitor = await open(null, `/meetups/${meetup.id}`, { userAgent, colorScheme: 'dark' });
  await expect(button(visitor, 'Google로 로그인')).toBeVisible();
  await snap(visitor, 'welcome-social-dark');
  await button(visitor, 'Google로 로그인').click();
  expect(await addressHandedOver(visitor, '브라우저로 열기')).toBe(`${server.url}/meetups/${meetup.id}`);

  const file = await addressHandedOver(await open(member, '/settings', { userAgent }), '내 데이터 내려받기');
  expect(await (await fetch(file)).json()).toHaveProperty('profile.id', member.id);
});
