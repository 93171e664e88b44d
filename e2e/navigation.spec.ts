import { hostMeetup } from '../server/src/testing/meetups';
import { TEST_PASSWORD } from '../server/src/testing/test-server';
import { button, expect, field, tab, test, text } from './support/fixtures';

test('a shared link survives reloading Welcome, and opens once, over Home', async ({ server, open }) => {
  const meetup = await hostMeetup(await server.member());
  const { email } = await server.member();
  const page = await open(null, `/meetups/${meetup.id}?from=kakao`);
  await expect(button(page, '가입하고 참가하기')).toBeVisible();
  await button(page, '뒤로').click();
  await expect(page).toHaveURL('/welcome');
  await page.reload();
  await button(page, '로그인').click();
  await field(page, '이메일').fill(email);
  await field(page, '비밀번호').fill(TEST_PASSWORD);
  await field(page, '비밀번호').press('Enter');
  await expect(page.getByRole('heading', { name: meetup.title })).toBeVisible();
  await expect(page).toHaveURL(`/meetups/${meetup.id}?from=kakao`);

  await page.goBack();
  await expect(page).toHaveURL('/');
  await page.reload();
  await expect(tab(page, '홈')).toHaveAttribute('aria-selected', 'true');
  await expect(page).toHaveURL('/');
});

test("the browser's back, forward and reload follow the screens", async ({ server, open }) => {
  const meetup = await hostMeetup(await server.member());
  const page = await open(await server.member());
  await tab(page, '모임').click();
  await expect(page).toHaveURL('/meetups');
  await text(page, meetup.title).click();
  await expect(page).toHaveURL(`/meetups/${meetup.id}`);
  await page.goBack();
  await expect(tab(page, '모임')).toHaveAttribute('aria-selected', 'true');
  await page.goForward();
  await expect(button(page, '참가하기')).toBeVisible();

  await page.reload();
  await expect(button(page, '참가하기')).toBeVisible();
  await button(page, '뒤로').click();
  await expect(page).toHaveURL('/');
});

test('an unknown address says so, and a member who opens sign-in gets Home', async ({ server, open }) => {
  const page = await open(await server.member(), '/no/such/page');
  await expect(text(page, '없는 페이지예요')).toBeVisible();
  await page.goto('/sign-in');
  await expect(page).toHaveURL('/');
});
