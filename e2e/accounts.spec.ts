import { readFile } from 'node:fs/promises';
import { authRoutes } from '@hanin/contract/auth';
import { meetupRoutes } from '@hanin/contract/meetups';
import { memberRoutes } from '@hanin/contract/members';
import type { Page } from '@playwright/test';
import { confirmEmail, startMailServer, type MailServer } from '../server/src/testing/mail-server';
import { hostMeetup, joinMeetup, PLACE } from '../server/src/testing/meetups';
import { TEST_PASSWORD } from '../server/src/testing/test-server';
import { button, choice, expect, field, snap, tab, test, text } from './support/fixtures';
import { untilSaved } from './support/offline';
import { signUpAsResident } from './support/onboarding';

const welcome = (page: Page) => button(page, '이메일로 시작하기');
const stored = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));

async function signIn(page: Page, email: string, password = TEST_PASSWORD) {
  await button(page, '로그인').click();
  await field(page, '이메일').fill(email);
  await field(page, '비밀번호').fill(password);
  await field(page, '비밀번호').press('Enter');
}

test('a shared link survives sign-up', async ({ server, open }) => {
  const meetup = await hostMeetup(await server.member());
  const page = await open(null, `/meetups/${meetup.id}`);
  await expect(welcome(page)).toBeVisible();
  await signUpAsResident(page, 'seoa@example.com', '서아');
  await expect(button(page, '참가하기')).toBeVisible();
  await expect(page).toHaveURL(({ pathname }) => pathname === `/meetups/${meetup.id}`);
  await button(page, '뒤로').click();
  await expect(tab(page, '모임')).toBeVisible();
});

test('sign-up links to the privacy page', async ({ open }) => {
  const page = await open(null, '/sign-up');
  const popup = page.context().waitForEvent('page');
  await page.getByRole('link', { name: '개인정보 처리방침' }).click();
  await snap(page, 'sign-up');
  await expect((await popup).getByRole('heading', { level: 1 })).toHaveText('개인정보 처리방침');
});

test('an ended token signs out, and the next member finds nothing of the first', async ({ server, open }) => {
  const [first, second] = [await server.member(), await server.member()];
  const meetup = await hostMeetup(first);
  const page = await open(first, `/meetups/${meetup.id}`);
  await untilSaved(page, PLACE.placeName);
  await page.goto('/meetups/new');
  await field(page, '제목').fill('아직 쓰는 중인 모임');
  await expect.poll(() => stored(page)).toContain('아직 쓰는 중인 모임');

  // With no socket to bring the news, only the 401 can.
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await page.goto('/meetups');
  await first.call(authRoutes.signOutEverywhere);
  await page.reload();
  await expect(welcome(page)).toBeVisible();
  expect(await stored(page)).toContain('아직 쓰는 중인 모임');

  await signIn(page, second.email);
  await untilSaved(page, second.email);
  expect(await stored(page)).not.toMatch(new RegExp(`아직 쓰는 중인 모임|${PLACE.placeName}|${first.email}`));
});

test('signing out everywhere reaches another device, and a second tab follows', async ({ server, open }) => {
  const member = await server.member();
  const other = await open(null);
  await signIn(other, member.email);
  await expect(tab(other, '모임')).toBeVisible();
  const page = await open(member, '/settings');
  await button(page, '로그아웃').click();
  await button(page, '모든 기기에서 로그아웃').click();
  await expect(welcome(page)).toBeVisible();
  await expect(welcome(other)).toBeVisible();

  const secondTab = await page.context().newPage();
  await secondTab.goto('/');
  await expect(welcome(secondTab)).toBeVisible();
  await signIn(page, member.email);
  await expect(tab(secondTab, '모임')).toBeVisible();
});

test('signing out asks first when a draft would go', async ({ server, open }) => {
  const page = await open(await server.member(), '/quick-posts/new');
  await field(page, '내용').fill('쓰다 만 소식');
  await page.goto('/settings');
  for (const answer of ['취소', '로그아웃']) {
    await button(page, '로그아웃').click();
    await button(page, '이 기기에서 로그아웃').click();
    await expect(text(page, '아직 보내지 않은 내용이 있어요')).toBeVisible();
    await snap(page, 'sign-out-unsent');
    await button(page.getByRole('dialog'), answer).click();
    await expect(page.getByRole('dialog')).toBeHidden();
  }
  await expect(welcome(page)).toBeVisible();
});

test('settings switch the language, download my data and change the password', async ({ server, open }) => {
  const member = await server.member({ email: 'minji@example.com' });
  const meetup = await hostMeetup(member);
  const page = await open(member, '/settings');
  const download = page.waitForEvent('download');
  await button(page, '내 데이터 내려받기').click();
  const data = await readFile(await (await download).path(), 'utf8');
  expect(JSON.parse(data).profile.email).toBe(member.email);
  expect(data).toContain(meetup.title);
  await snap(page, 'settings');

  await button(page, '비밀번호 변경').click();
  await field(page, '지금 비밀번호').fill(TEST_PASSWORD);
  await field(page, '새 비밀번호').fill('battery staple');
  await snap(page, 'change-password');
  await button(page, '저장').click();
  await expect(text(page, '비밀번호를 바꿨어요.')).toBeVisible();
  await expect(member.call(memberRoutes.me)).rejects.toMatchObject({ status: 401 });

  await button(page, /^언어/).click();
  await page.getByRole('radio', { name: 'English' }).click();
  await snap(page, 'language');
  const body = { email: member.email, password: 'battery staple' };
  await expect.poll(async () => (await server.call(authRoutes.signIn, { body })).user.language).toBe('en');
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Language' })).toBeVisible();
});

test('deleting the account frees the seat and leaves nothing in the browser', async ({ server, open }) => {
  const [host, member] = [await server.member(), await server.member({ nickname: '떠나는사람' })];
  const meetup = await hostMeetup(host, { capacity: 2 });
  await joinMeetup(member, meetup);
  const page = await open(null, '/settings/delete-account');
  await signIn(page, member.email);
  await choice(page, '내 메시지, 질문, 답변의 내용도 지우기').click();
  for (const password of ['wrong', TEST_PASSWORD]) {
    await field(page, '비밀번호').fill(password);
    await snap(page, 'delete-account');
    await button(page, '계정 삭제').click();
    await button(page, '영구 삭제').click();
    await expect(
      text(page, password === 'wrong' ? '비밀번호가 맞지 않아요.' : '계정을 삭제했어요').first(),
    ).toBeVisible();
  }

  await expect(welcome(page)).toBeVisible();
  await expect.poll(() => stored(page)).not.toMatch(new RegExp(`떠나는사람|${member.id}|"token"`));
  expect(await host.call(meetupRoutes.detail, { params: { id: meetup.id } })).toMatchObject({ spotsLeft: 1 });
  await signIn(page, member.email);
  await expect(text(page, '이메일이나 비밀번호가 맞지 않아요.')).toBeVisible();
});

test('without mail, a forgotten password points to the staff', async ({ open }) => {
  const page = await open(null, '/sign-in');
  await snap(page, 'sign-in');
  await button(page, '비밀번호를 잊었어요').click();
  await expect(text(page, '운영진에게 재설정 링크를 요청해 주세요')).toBeVisible();
});

const withMail = test.extend<{ mail: MailServer }>({
  mail: async ({}, use) => {
    const mail = await startMailServer();
    await use(mail);
    await mail.close();
  },
  environment: ({ mail }, use) => use(mail.settings),
});

withMail('a mailed link sets a new password, once', async ({ server, mail, open }) => {
  const member = await server.member();
  const { email } = member;
  await confirmEmail(mail, member);
  const page = await open(null, '/forgot-password');
  await field(page, '이메일').fill(email);
  await button(page, '링크 받기').click();
  await expect(text(page, '곧 링크가 도착해요')).toBeVisible();
  await snap(page, 'forgot-password');
  const resetMail = await mail.nextTo(email);

  for (const outcome of [tab(page, '모임'), text(page, '만료되었거나 이미 쓴 링크예요')]) {
    await page.goto(/http\S+/.exec(resetMail.text)![0]);
    await field(page, '새 비밀번호').fill('battery staple');
    await button(page, '저장').click();
    await expect(outcome).toBeVisible();
  }
  await snap(page, 'reset-expired');
  await button(page, '새 링크 받기').click();
  await expect(button(page, '링크 받기')).toBeVisible();
});
