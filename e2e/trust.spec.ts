import { attendanceRoutes } from '@hanin/contract/attendances';
import { DAY } from '@hanin/contract/time';
import { trustRoutes } from '@hanin/contract/trust';
import type { Page } from '@playwright/test';
import { hostMeetup, joinMeetup } from '../server/src/testing/meetups';
import { inboxOf } from '../server/src/testing/notifications';
import type { TestServer } from '../server/src/testing/test-server';
import { button, choice, expect, field, snap, test, text } from './support/fixtures';

const figure = (page: Page, name: string) => button(page, name);

/** A meetup that ended two hours ago. */
async function afterMeetup(server: TestServer) {
  const [host, guest] = [await server.member({ nickname: '서아' }), await server.member({ nickname: '민지' })];
  const meetup = await hostMeetup(host);
  await joinMeetup(guest, meetup);
  server.setTime('2027-01-09T21:01Z');
  // One sweep ends the session, and the next prompts for it.
  await server.advance(0);
  await server.advance(0);
  return { host, guest, meetup };
}

test('check 11: a rating updates the host’s average and score, and a second one is refused', async ({
  server,
  open,
}) => {
  const { host, guest } = await afterMeetup(server);
  const hostPage = await open(host, '/profile');
  await expect(figure(hostPage, '호스트 점수 15')).toBeVisible();

  const page = await open(guest, '/profile');
  await button(page, /^알림, 읽지 않음/).click();
  await snap(page, 'inbox');
  await text(page, /호스트를 평가해 주세요/).click();
  await button(page, '평가 보내기').click();
  await expect(text(page, '별을 1개에서 5개 사이로 골라 주세요.')).toBeVisible();
  await page.getByRole('radio', { name: '별 5개' }).click();
  await field(page, '후기 (선택)').fill('처음이었는데 속도를 맞춰 주셔서 편했어요.');
  await snap(page, 'rate');
  await button(page, '평가 보내기').click();
  await expect(text(page, '평가를 보냈어요. 고마워요!')).toBeVisible();

  await expect(figure(hostPage, '호스트 점수 25')).toBeVisible();
  await expect(figure(hostPage, '평가 1개 ★ 5.0')).toBeVisible();
  await snap(hostPage, 'own-profile');

  await text(page, /호스트를 평가해 주세요/).click();
  await expect(text(page, '이미 평가한 모임이에요.')).toBeVisible();
  const sessionId = page.url().split('/').at(-2)!;
  await expect(guest.call(trustRoutes.rate, { body: { sessionId, stars: 1 } })).rejects.toMatchObject({ status: 409 });

  await page.goto(`/users/${host.id}`);
  await expect(text(page, '처음이었는데 속도를 맞춰 주셔서 편했어요.')).toBeVisible();
  await expect(text(page, '티어가르텐 5km 가볍게 달려요')).toBeVisible();
  await snap(page, 'profile');
  await figure(page, '호스트 점수 25').click();
  await expect(page.getByRole('dialog')).toContainText('참가자와 모임을 마칠 때마다+15');
  await expect(page.getByRole('dialog')).not.toContainText('내 기록');
  await figure(hostPage, '호스트 점수 25').click();
  await expect(hostPage.getByRole('dialog')).toContainText('내 기록 1회');
});

test('a rating whose answer was lost stays as it was sent, and the form says so', async ({ server, open }) => {
  const { guest, meetup } = await afterMeetup(server);
  const page = await open(guest, `/sessions/${meetup.sessionId}/rate`);
  await page.getByRole('radio', { name: '별 1개' }).click();
  await page.route('**/api/ratings', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, '평가 보내기').click();
  await expect(text(page, '서버에 연결할 수 없어요')).toBeVisible();
  await page.getByRole('radio', { name: '별 4개' }).click();
  await button(page, '평가 보내기').click();
  await expect(text(page, '이미 평가한 모임이에요.')).toBeVisible();
  await expect(text(page, '저장된 평가: 별 1개')).toBeVisible();
});

test('a host marks and unmarks a no-show, and the member sees it at once', async ({ server, open }) => {
  const { host, guest, meetup } = await afterMeetup(server);
  const guestPage = await open(guest, '/profile');
  await expect(figure(guestPage, '참여 점수 10')).toBeVisible();
  const page = await open(host, `/meetups/${meetup.id}`);
  await button(page, '불참 표시하기').click();
  await choice(page, '민지 불참').click();
  await expect(figure(guestPage, '참여 점수 -5')).toBeVisible();
  expect((await inboxOf(guest))[0]?.text).toContain('불참으로 표시됐어요');
  await snap(page, 'no-shows');
  await choice(page, '민지 불참').click();
  await expect(figure(guestPage, '참여 점수 10')).toBeVisible();

  await server.advance(DAY);
  await page.reload();
  await expect(choice(page, '민지 불참')).toBeDisabled();
});

test('the bell counts live, a tap opens the screen, and a kind can be switched off', async ({ server, open }) => {
  const [host, guest] = [await server.member(), await server.member()];
  const [first, second] = [
    await hostMeetup(host, { autoAccept: false }),
    await hostMeetup(host, { autoAccept: false }),
  ];
  const [request, laterRequest] = [await joinMeetup(guest, first), await joinMeetup(guest, second)];
  const page = await open(guest, '/profile');
  await expect(button(page, '알림')).toBeVisible();
  await host.call(attendanceRoutes.approve, { params: { id: request.id } });
  await button(page, '알림, 읽지 않음 1개').click();
  await page.getByRole('link', { name: /읽지 않음/ }).click();
  await expect(page).not.toHaveURL(/notifications/);
  await button(page, '뒤로').click();
  await expect(page.getByRole('link', { name: /읽지 않음/ })).toHaveCount(0);

  await button(page, '알림 설정').click();
  await Promise.all([
    page.waitForResponse((response) => response.request().method() === 'PATCH'),
    choice(page, '모임 소식').click(),
  ]);
  await snap(page, 'notification-settings');
  await host.call(attendanceRoutes.approve, { params: { id: laterRequest.id } });
  expect(await inboxOf(guest)).toHaveLength(1);
});

test('a member edits their profile, and a taken nickname loses nothing', async ({ server, open }) => {
  await server.member({ nickname: '하늘' });
  const page = await open(await server.member({ nickname: '도윤' }), '/profile');
  await button(page, '프로필 수정').click();
  await field(page, '소개').fill('베를린에서 빵을 구워요.');
  await field(page, '닉네임').fill('하늘');
  await button(page, '저장').click();
  await expect(text(page, '이미 사용 중인 닉네임이에요.').first()).toBeVisible();
  await snap(page, 'edit-profile');
  await field(page, '닉네임').fill('빵굽는도윤');
  await button(page, '저장').click();
  await expect(page.getByRole('heading', { name: '빵굽는도윤' })).toBeVisible();
  await expect(text(page, '베를린에서 빵을 구워요.')).toBeVisible();
});

test('Home asks for a rating, and a skipped prompt stays on the meetup’s page', async ({ server, open }) => {
  const { guest, meetup } = await afterMeetup(server);
  const page = await open(guest);
  await expect(button(page, '호스트 평가하기')).toBeVisible();
  await snap(page, 'home-prompt');
  await button(page, '건너뛰기').click();
  await expect(button(page, '호스트 평가하기')).toBeHidden();
  await page.goto(`/meetups/${meetup.id}`);
  await expect(button(page, '호스트 평가하기')).toBeVisible();
  await snap(page, 'meetup-prompt');
});
