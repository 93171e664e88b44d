import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { answerSession, hostMeetup, joinMeetup, PLACE, sessionsOf } from '../server/src/testing/meetups';
import { uploadPhoto } from '../server/src/testing/photos';
import { button, choice, expect, field, snap, tab, test, text } from './support/fixtures';
import { fromMenu, placeMap } from './support/meetups';
import { signUpAsResident } from './support/onboarding';

async function calendarLines(page: Page) {
  const [download] = await Promise.all([page.waitForEvent('download'), fromMenu(page, '캘린더에 추가')]);
  return (await readFile(await download.path(), 'utf8')).split('\r\n');
}

test('search, "has spots" and "for me" narrow the list', async ({ server, open }) => {
  const host = await server.member({ nickname: '도윤' });
  const photoUrls = [await uploadPhoto(server, host)];
  await hostMeetup(host, { title: '그루네발트 겨울 등산', startLocal: '2027-01-06T18:30', photoUrls });
  await hostMeetup(host, { title: '여행자끼리 맛집 탐방', category: 'food', audiences: ['traveller'] });
  await joinMeetup(
    await server.member(),
    await hostMeetup(host, { title: '배드민턴 복식', type: 'recurring', capacity: 2 }),
  );
  const page = await open(await server.member(), '/meetups');
  const cards = page.getByRole('link', { name: /새 호스트/ });
  await expect(cards).toHaveCount(3);
  await expect(text(page, /여행자 대상/)).toBeVisible();
  await snap(page, 'list');

  await button(page, '검색').click();
  await field(page, '검색').fill('등산');
  await expect(cards).toHaveText([/겨울 등산/]);
  await snap(page, 'search');
  await button(page, '닫기').click();
  await choice(page, '자리 있음').click();
  await expect(cards).toHaveText([/겨울 등산/, /맛집 탐방/]);
  await choice(page, '내게 맞는').click();
  await expect(cards).toHaveText([/겨울 등산/]);
  await choice(page, '문화').click();
  await snap(page, 'no-match');
  await button(page, '필터 지우기').click();
  await expect(cards).toHaveCount(3);

  await tab(page, '홈').click();
  await hostMeetup(host, { title: '방금 열린 보드게임' });
  await tab(page, '모임').click();
  await expect(cards).toHaveCount(4);
});

test('a shared link has a preview without the place or people, and survives sign-up', async ({ server, open }) => {
  const [host, guest] = [await server.member({ nickname: '서아' }), await server.member({ nickname: '민지' })];
  const title = '"한강" <b>러닝</b> & $& 치맥';
  const meetup = await hostMeetup(host, { title });
  await joinMeetup(guest, meetup);
  const sharer = await open(guest, `/meetups/${meetup.id}`, { permissions: ['clipboard-read', 'clipboard-write'] });
  await button(sharer, '공유').click();
  await expect(text(sharer, '링크를 복사했어요.')).toBeVisible();
  const link: string = await sharer.evaluate('navigator.clipboard.readText()');
  expect(link).toBe(`${server.url}/meetups/${meetup.id}`);

  const html = await (await fetch(link)).text();
  for (const secret of [PLACE.placeName, PLACE.lat, '서아', '민지']) expect(html).not.toContain(String(secret));
  const page = await open(null, link);
  const tag = (name: string) => page.locator(`meta[property="og:${name}"]`).getAttribute('content');
  expect(await tag('title')).toBe(title);
  expect((await fetch(await tag('image'))).headers.get('content-type')).toBe('image/png');

  await signUpAsResident(page, 'new@example.com', '새내기');
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
  await expect(button(page, '참가하기')).toBeVisible();
  await expect(page).toHaveURL(link);
});

test('the calendar file keeps the title as text, and has the place', async ({ server, open }) => {
  const meetup = await hostMeetup(await server.member(), { title: '러닝; 그리고 커피, 빵', durationMin: 90 });
  const page = await open(await server.member(), `/meetups/${meetup.id}`);

  await button(page, '참가하기').click();
  await expect(field(page, '메시지 보내기')).toBeVisible();
  await button(page, '뒤로').click();
  await expect(button(page, '채팅 열기')).toBeVisible();
  expect(await calendarLines(page)).toEqual(
    expect.arrayContaining([
      'SUMMARY:러닝\\; 그리고 커피\\, 빵',
      'DTSTART:20270109T180000Z',
      `LOCATION:${PLACE.placeName}`,
    ]),
  );
});

test("a weekly group's calendar file has the weeks that one is going to, on its region's clock", async ({
  server,
  open,
}) => {
  const [meetup, member] = [
    await hostMeetup(await server.member(), { type: 'recurring', startLocal: '2027-01-10T19:00' }),
    await server.member(),
  ];
  await joinMeetup(member, meetup);
  await answerSession(member, (await sessionsOf(member, meetup))[1], false);
  const page = await open(member, `/meetups/${meetup.id}`, { timezoneId: 'Asia/Seoul' });
  await expect(button(page, '1월 17일 불참, 바꾸기')).toBeVisible();
  const starts = (await calendarLines(page)).filter((line) => line.startsWith('DTSTART'));
  expect(starts).toHaveLength(11);
  // Summer time begins on the last of these days.
  expect([starts[0], starts[1], starts[10]]).toEqual([
    'DTSTART:20270110T180000Z',
    'DTSTART:20270124T180000Z',
    'DTSTART:20270328T170000Z',
  ]);
});

test('a tap on a map that is partly off screen drops the pin under the finger', async ({ server, open }) => {
  const page = await open(await server.member(), '/meetups/new', { viewport: { width: 390, height: 520 } });
  const map = placeMap(page);
  await map.evaluate((element) => {
    element.scrollIntoView({ block: 'end' });
    let scroller = element.parentElement;
    while (scroller.scrollTop === 0) scroller = scroller.parentElement;
    scroller.scrollTop -= 140;
  });
  const before = await map.boundingBox();
  const tap = { x: before.x + 250, y: before.y + 50 };
  await page.mouse.click(tap.x, tap.y, { delay: 100 });

  const pin = await map.getByTestId('map-pin').boundingBox();
  expect(await map.boundingBox()).toEqual(before);
  expect(Math.hypot(pin.x + pin.width / 2 - tap.x, pin.y + pin.height - tap.y)).toBeLessThan(3);
});

test('on a desktop every category shows without scrolling sideways', async ({ server, open }) => {
  const page = await open(await server.member(), '/meetups', { viewport: { width: 1280, height: 800 } });
  await expect(choice(page, '여행')).toBeInViewport({ ratio: 1 });
});
