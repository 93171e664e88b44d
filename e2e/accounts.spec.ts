import { readFile } from 'node:fs/promises';
import { authRoutes } from '@hanin/contract/auth';
import { meetupRoutes } from '@hanin/contract/meetups';
import { memberRoutes } from '@hanin/contract/members';
import type { Page } from '@playwright/test';
import { unzipSync } from 'fflate';
import { confirmEmail } from '../server/src/testing/mail-server';
import { hostMeetup, joinMeetup, PLACE } from '../server/src/testing/meetups';
import { uploadPhoto } from '../server/src/testing/photos';
import { TEST_PASSWORD } from '../server/src/testing/test-server';
import { button, choice, expect, field, snap, tab, test, text } from './support/fixtures';
import { withMail } from './support/mail';
import { untilSaved, WITH_SERVICE_WORKER } from './support/offline';
import { signIn, signUpAsResident } from './support/onboarding';

const welcome = (page: Page) => button(page, '이메일로 시작하기');
const stored = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));

test('a shared link survives sign-up', async ({ server, open }) => {
  const meetup = await hostMeetup(await server.member());
  const page = await open(null, `/meetups/${meetup.id}`);
  await expect(button(page, '가입하고 참가하기')).toBeVisible();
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
  const page = await open(first, `/meetups/${meetup.id}`, WITH_SERVICE_WORKER);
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
  await field(page, '현재 비밀번호').fill(TEST_PASSWORD);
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

test('the photos can be downloaded before the account is deleted', async ({ server, open }) => {
  const member = await server.member();
  const photoUrl = await uploadPhoto(server, member);
  const page = await open(member, '/settings/delete-account');
  const download = page.waitForEvent('download');
  await button(page, /^사진과 함께 내려받기/).click();
  const files = unzipSync(await readFile(await (await download).path()));
  expect(Object.keys(files)).toEqual(['my-data.json', photoUrl.replace('/media', 'photos')]);
});

test('a member who loses the reply to a password change is told to try the new one', async ({ server, open }) => {
  const member = await server.member();
  const page = await open(member, '/settings/password/edit');
  await page.route('**/api/passwords/change', (route) => route.fetch().then(() => route.abort()));
  await field(page, '현재 비밀번호').fill(TEST_PASSWORD);
  await field(page, '새 비밀번호').fill('battery staple');
  await button(page, '저장').click();
  await expect(welcome(page)).toBeVisible();
  await expect(text(page, '새 비밀번호부터 써 보세요')).toBeVisible();
  await expect(text(page, '새 비밀번호부터 써 보세요')).toBeHidden();

  await button(page, '로그인').click();
  await expect(text(page, '새 비밀번호부터 써 보세요')).toBeVisible();
  await snap(page, 'sign-in-after-lost-reply');
  await button(page, '뒤로').click();
  await signIn(page, member.email, 'battery staple');
  await expect(tab(page, '모임')).toBeVisible();
});

test('without mail, a forgotten password reaches the staff through a form', async ({ server, open }) => {
  const staff = await open(await server.member({ role: 'moderator' }), '/settings');
  await button(staff, '받은 문의').click();
  await expect(text(staff, '답변할 문의가 없어요')).toBeVisible();

  const page = await open(null, '/sign-in');
  await snap(page, 'sign-in');
  await button(page, '비밀번호를 잊었어요').click();
  await expect(text(page, '운영팀에 재설정 링크를 요청해 주세요')).toBeVisible();
  await button(page, '운영팀에 문의하기').click();
  await field(page, '답장 받을 연락처').fill('카카오톡 minji92');
  await field(page, '계정의 이메일이나 닉네임 (선택)').fill('민지');
  await field(page, '문의 내용').fill('비밀번호를 잊었어요. 지난주 순두부 번개에 갔던 사람이에요.');
  await snap(page, 'contact-staff');
  await button(page, '보내기').click();
  await expect(text(page, '문의를 접수했어요')).toBeVisible();

  await expect(text(staff, '카카오톡 minji92')).toBeVisible();
  await snap(staff, 'support-requests');
  await button(staff, '처리 완료').click();
  await button(staff.getByRole('dialog'), '처리 완료').click();
  await expect(text(staff, '답변할 문의가 없어요')).toBeVisible();
});

test('the support page leads to the same form', async ({ open }) => {
  const page = await open(null, '/policies/support');
  await page.getByRole('link', { name: '운영팀에 문의하기' }).click();
  await field(page, '답장 받을 연락처').fill('minji@example.com');
  await field(page, '문의 내용').fill('가입이 안 돼요.');
  await button(page, '보내기').click();
  await expect(welcome(page)).toBeVisible();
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
