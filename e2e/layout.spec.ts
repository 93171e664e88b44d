import type { Page } from '@playwright/test';
import { hostMeetup } from '../server/src/testing/meetups';
import { button, choice, expect, field, snap, tab, test, text } from './support/fixtures';

const WIDE = { viewport: { width: 1280, height: 800 } };
const row = (page: Page, title: string) => page.getByRole('link', { name: title }).first();

test('a wide window keeps the list beside what it opens, and does not pile screens up', async ({ server, open }) => {
  const host = await server.member();
  await hostMeetup(host, { title: '토요일 아침 달리기' });
  const second = await hostMeetup(host, { title: '일요일 저녁 국밥', startLocal: '2027-01-10T19:00' });
  const page = await open(host, '/meetups', WIDE);
  await row(page, '토요일 아침 달리기').click();
  await expect(page.getByRole('heading', { name: '토요일 아침 달리기' })).toBeVisible();
  await row(page, '일요일 저녁 국밥').click();
  await expect(page).toHaveURL(`/meetups/${second.id}`);
  await page.goBack();
  await expect(text(page, '모임을 골라 주세요')).toBeVisible();

  await tab(page, '채팅').click();
  await row(page, '토요일 아침 달리기').click();
  await expect(page).toHaveURL(/rooms/);
  await page.reload();
  await expect(tab(page, '채팅')).toHaveAttribute('aria-selected', 'true');
  await expect(row(page, '토요일 아침 달리기')).toHaveAttribute('aria-current', 'true');
  await expect(row(page, '일요일 저녁 국밥')).toBeVisible();
  await snap(page, 'wide-chats');
});

test('a form keeps its text through a resize, and asks before the side rail closes it', async ({ server, open }) => {
  const page = await open(await server.member(), '/questions/new');
  await field(page, '제목').fill('비자 연장은 어디서 하나요?');
  await page.setViewportSize(WIDE.viewport);
  await tab(page, '채팅').click();
  await button(page.getByRole('dialog'), '닫기').click();
  await expect(field(page, '제목')).toHaveValue('비자 연장은 어디서 하나요?');
});

test('a sheet slides back after a short drag, and closes after a long one', async ({ server, open }) => {
  const page = await open(await server.member(), '/profile', { reducedMotion: 'reduce' });
  await button(page, '참여 점수 0').click();
  const title = page.getByRole('dialog').getByRole('heading');
  const top = async () => (await title.boundingBox()).y;
  async function dragDown(distance: number) {
    await title.hover({ position: { x: 20, y: 10 } });
    const start = await top();
    await page.mouse.down();
    await page.mouse.move(40, start + 10 + distance, { steps: 4 });
    await expect.poll(top).toBeGreaterThan(start + distance - 2);
    await page.mouse.up();
    return start;
  }
  const start = await dragDown(40);
  await expect.poll(top).toBe(start);
  await dragDown(140);
  await expect(title).toBeHidden();
});

test('the web app has what a browser needs to install it', async ({ open }) => {
  const page = await open(null, '/welcome');
  const devtools = await page.context().newCDPSession(page);
  const { errors, data } = await devtools.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  const { display, icons } = JSON.parse(data);
  expect(display).toBe('standalone');
  expect(icons.map(({ sizes }) => sizes)).toEqual(expect.arrayContaining(['192x192', '512x512']));
  for (const { src } of icons) expect((await page.request.get(src)).headers()['content-type']).toBe('image/png');
});

test('four meetups on four days, and every filter, fit the first screen of a phone', async ({ server, open }) => {
  const host = await server.member();
  for (const day of [7, 8, 9]) await hostMeetup(host, { startLocal: `2027-01-0${day}T19:00` });
  await hostMeetup(host, {
    title: '네 번째 모임',
    startLocal: '2027-01-10T19:00',
    audiences: ['traveller', 'planning'],
  });
  const page = await open(await server.member(), '/meetups');
  await expect(row(page, '네 번째 모임')).toBeInViewport({ ratio: 1 });
  for (const filter of ['문화', '여행', '번개', '정기 모임', '날짜', '자리 있음', '내게 맞는'])
    await expect(choice(page, filter)).toBeInViewport({ ratio: 1 });
});
