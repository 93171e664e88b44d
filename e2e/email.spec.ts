import { authRoutes } from '@hanin/contract/auth';
import { users } from '../server/src/modules/members/tables';
import { TEST_PASSWORD } from '../server/src/testing/test-server';
import { button, expect, field, snap, tab, test, text } from './support/fixtures';
import { withMail } from './support/mail';
import { fillAccountStep, pickRegion, signIn, signUpAsResident } from './support/onboarding';

const [MEANT, TYPED] = ['minji92@example.com', 'minji29@example.com'];

withMail("a mistyped address gives that mailbox's owner nothing but the address", async ({ mail, open }) => {
  test.slow();
  const member = await open(null);
  await signUpAsResident(member, TYPED, '민지');
  await expect(button(member, /^이메일을 인증해 주세요/)).toContainText(TYPED);
  await snap(member, 'email-prompt');
  const strayCode = await mail.nextCodeTo(TYPED);

  const owner = await open(null, '/forgot-password');
  await field(owner, '이메일').fill(TYPED);
  await button(owner, '링크 받기').click();
  await expect(text(owner, '인증된 이메일이라면')).toBeVisible();

  await owner.goto('/');
  await signUpAsResident(owner, TYPED, '메일주인');
  await button(owner, '인증번호 받기').click();
  await field(owner, '비밀번호').fill('another password');
  await field(owner, '인증번호').fill(strayCode);
  await button(owner, '다음').click();
  await button(owner, '가입하기').click();
  await expect(text(owner, '인증번호가 맞지 않아요').first()).toBeVisible();
  await snap(owner, 'email-claim');
  await field(owner, '인증번호').fill(await mail.nextCodeTo(TYPED));
  await button(owner, '다음').click();
  await button(owner, '가입하기').click();
  await tab(owner, '프로필').click();
  await expect(text(owner, '메일주인')).toBeVisible();
  await expect(button(member, /^새 이메일을 등록해 주세요/)).toBeVisible();

  const device = await open(null);
  await signIn(device, TYPED);
  await button(device, /^새 이메일을 등록해 주세요/).click();
  await snap(device, 'email-lost');
  await button(device, '이메일 변경').click();
  await field(device, '새 이메일').fill(MEANT);
  await field(device, '비밀번호').fill(TEST_PASSWORD);
  await snap(device, 'email-change');
  await button(device, '인증번호 받기').click();
  await field(device, '인증번호').fill(await mail.nextCodeTo(MEANT));
  await snap(device, 'email-code');
  await button(device, '인증하기').click();
  await expect(text(device, '인증됨')).toBeVisible();
  await expect(text(device, MEANT)).toBeVisible();
  await expect(button(member, /이메일을 .*해 주세요/)).toBeHidden();
  expect(mail.inbox.filter((each) => each.text.includes('reset-password'))).toEqual([]);
});

test('with no mail server, sign-up shows the address back before it is saved', async ({ server, open }) => {
  const page = await open(null);
  await fillAccountStep(page, 'ＭinJi29 @example. com');
  await expect(text(page, TYPED)).toBeVisible();
  await snap(page, 'email-read-back');
  expect(await server.ctx.db.$count(users)).toBe(0);

  await button(page, '주소 고치기').click();
  await field(page, '이메일').fill(MEANT);
  await button(page, '다음').click();
  await pickRegion(page, '사는 도시', '베를린');
  await field(page, '닉네임').fill('민지');
  await button(page, '가입하기').click();
  await expect(tab(page, '모임')).toBeVisible();

  await page.goto('/settings');
  await button(page, new RegExp(`^이메일.*${MEANT}`)).click();
  await button(page, '이메일 변경').click();
  await field(page, '새 이메일').fill('later@example.com');
  await field(page, '비밀번호').fill(TEST_PASSWORD);
  await button(page, '저장').click();
  await expect(text(page, '이제 later@example.com 주소로 로그인해요.')).toBeVisible();
  const body = { email: 'later@example.com', password: TEST_PASSWORD };
  expect((await server.call(authRoutes.signIn, { body })).user.nickname).toBe('민지');
});
