import { users } from '../server/src/modules/members/tables';
import { button, expect, field, snap, tab, test, text } from './support/fixtures';
import { fillAccountStep, signUpAsResident } from './support/onboarding';

test('check 1: a 17-year-old is refused and no account is made', async ({ server, open }) => {
  const page = await open(null);
  await snap(page, 'welcome');
  await fillAccountStep(page, 'young@example.com', '2009년 12월 31일');
  await expect(text(page, '만 18세 이상만 가입할 수 있어요.')).toBeVisible();
  await snap(page, 'sign-up');
  expect(await server.ctx.db.select().from(users)).toEqual([]);
});

test('an adult signs up and stays signed in after a restart', async ({ open }) => {
  const page = await open(null);
  await signUpAsResident(page, ' Seoa@Example.com ', '서아');
  await expect(tab(page, '모임')).toBeVisible();
  await page.reload();
  await tab(page, '프로필').click();
  await expect(text(page, '서아')).toBeVisible();
});

test('"use my location" picks the nearest region, and a denial falls back to the list', async ({ open }) => {
  const allowed = await open(null, '/', {
    permissions: ['geolocation'],
    geolocation: { latitude: 33.87, longitude: -117.92 },
  });
  const denied = await open(null, '/', { permissions: [] });
  for (const page of [allowed, denied]) {
    await fillAccountStep(page, 'near@example.com');
    await button(page, /^사는 도시/).click();
    await button(page, '내 위치로 찾기').click();
  }
  await expect(button(allowed, /^사는 도시.*로스앤젤레스/)).toBeVisible();
  await expect(text(denied, '목록에서 직접 골라 주세요')).toBeVisible();
  await snap(denied, 'regions');
});

test('a password can be shown while it is typed, and sign-in leads on to sign-up', async ({ open }) => {
  const page = await open(null, '/sign-in');
  await button(page, '처음이라면 가입하기').click();
  await expect(field(page, '생년월일')).toBeVisible();
  await field(page, '비밀번호').fill('correct horse');
  await expect(field(page, '비밀번호')).toHaveJSProperty('type', 'password');
  await button(page, '입력한 글자 보기').click();
  await expect(field(page, '비밀번호')).toHaveJSProperty('type', 'text');
  await expect(field(page, '비밀번호')).toHaveValue('correct horse');
});

test('going back from the second step of sign-up keeps what was typed in the first', async ({ open }) => {
  const page = await open(null);
  await fillAccountStep(page, 'minsu@example.com');
  await expect(field(page, '닉네임')).toBeVisible();
  await page.goBack();
  await expect(field(page, '이메일')).toHaveValue('minsu@example.com');
});

test('"LA" gives Los Angeles first, also before the server has answered', async ({ open }) => {
  const page = await open(null);
  await fillAccountStep(page, 'la@example.com');
  await page.route(/\/api\/regions\?q=/, () => undefined);
  await button(page, /^사는 도시/).click();
  await field(page, '도시 검색').fill('LA');
  await expect(page.getByRole('radio', { name: /^뉴욕/ })).toBeHidden();
  await expect(page.getByRole('radio', { name: /^라스베이거스/ })).toBeVisible();
  await expect(page.getByRole('radio').first()).toContainText('로스앤젤레스');
});
