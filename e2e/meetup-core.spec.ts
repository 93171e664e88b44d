import { memberRoutes } from '@hanin/contract/members';
import { DAY } from '@hanin/contract/time';
import { hostMeetup, joinMeetup, PLACE } from '../server/src/testing/meetups';
import { button, choice, expect, field, snap, tab, test, text } from './support/fixtures';
import { fromMenu, inSheet, unfoldDetails } from './support/meetups';

test('check 2: a new meetup is listed under its category and has a chat', async ({ server, open }) => {
  const page = await open(await server.member({ nickname: '도윤' }), '/meetups');
  await button(page, '모임 만들기').click();
  await field(page, '제목').fill('티어가르텐 5km 가볍게 달려요');
  await choice(page, '운동').click();
  await snap(page, 'create');
  await page.getByRole('application', { name: '만날 위치' }).click({ position: { x: 140, y: 110 } });
  await field(page, '장소 이름').fill('전승기념탑 앞');
  await unfoldDetails(page);
  await field(page, '정원').fill('4');
  await snap(page, 'create-2');

  // The draft outlives a restart.
  await page.reload();
  await expect(field(page, '장소 이름')).toHaveValue('전승기념탑 앞');
  await button(page, '모임 열기').click();
  await expect(text(page, '1 / 4명')).toBeVisible();

  await button(page, '뒤로').click();
  await tab(page, '모임').click();
  await choice(page, '문화').click();
  await expect(text(page, '조건에 맞는 모임이 없어요')).toBeVisible();
  await choice(page, '운동').click();
  await expect(text(page, '3자리 남음')).toBeVisible();
  await snap(page, 'meetups');
  await tab(page, '채팅').click();
  await expect(page.getByRole('link', { name: /티어가르텐.*도윤 님이 모임을 열었어요/ })).toBeVisible();
});

test('check 3: auto-accept opens the chat and the exact place', async ({ server, open }) => {
  const meetup = await hostMeetup(await server.member());
  const page = await open(await server.member(), `/meetups/${meetup.id}`);
  await expect(page.getByRole('img', { name: '대략적인 위치' })).toBeVisible();
  await expect(text(page, PLACE.placeName)).toBeHidden();
  await button(page, '참가하기').click();
  await expect(field(page, '메시지 보내기')).toBeVisible();
  await expect(page.getByRole('link', { name: `1월 9일 (토) 오후 7:00 · ${PLACE.placeName}` })).toBeVisible();
  await snap(page, 'joined');
  await button(page, '뒤로').click();
  await expect(page.getByText(PLACE.placeName, { exact: true })).toBeVisible();
  await button(page, '뒤로').click();
  await tab(page, '채팅').click();
  await expect(page.getByRole('link', { name: meetup.title })).toBeVisible();
});

test('check 4: a full meetup says so and cannot be joined', async ({ server, open }) => {
  const meetup = await hostMeetup(await server.member(), { capacity: 2 });
  await joinMeetup(await server.member(), meetup);
  const page = await open(await server.member(), `/meetups/${meetup.id}`, { locale: 'en-US' });
  await expect(button(page, 'Full')).toBeDisabled();
});

test('check 5: a request waits, the host approves, and both chat live', async ({ server, open }) => {
  const host = await server.member({ nickname: '서아' });
  const meetup = await hostMeetup(host, { autoAccept: false, description: '처음 오시는 분도 천천히 같이 뛰어요.' });
  const hostPage = await open(host, `/meetups/${meetup.id}`);
  const guest = await server.member({
    nickname: '민지',
    status: 'planning',
    homeRegionId: 'kr-seoul',
    currentRegionId: 'de-berlin',
  });
  const guestPage = await open(guest, `/meetups/${meetup.id}`, { timezoneId: 'Asia/Seoul' });
  await button(hostPage, '참가자 관리').click();

  await button(guestPage, '참가 신청').click();
  await expect(text(guestPage, '승인을 기다리고 있어요')).toBeVisible();
  await expect(text(guestPage, '1월 9일 (토) 오후 7:00')).toBeVisible();
  await snap(guestPage, 'detail');
  await snap(hostPage, 'attendees');
  await button(hostPage, '승인').click();

  await button(guestPage, '채팅 열기').click();
  await field(guestPage, '메시지 보내기').fill('토요일에 봬요!');
  await button(guestPage, '전송').click();
  await button(hostPage, '뒤로').click();
  await button(hostPage, '채팅 열기').click();
  await expect(text(hostPage, '토요일에 봬요!')).toBeVisible();
  await field(hostPage, '메시지 보내기').fill('환영해요');
  await field(hostPage, '메시지 보내기').press('Enter');
  await expect(text(guestPage, '환영해요')).toBeVisible();
  await snap(guestPage, 'room');
});

test('an ended meetup offers only its chat, and leaving that keeps the points', async ({ server, open }) => {
  const [meetup, guest] = [await hostMeetup(await server.member()), await server.member()];
  await joinMeetup(guest, meetup);
  await server.advance(4 * DAY);
  const page = await open(guest, '/meetups/mine');
  await page.getByRole('link', { name: meetup.title }).click();
  await expect(text(page, '끝난 모임이에요.')).toBeVisible();
  await expect(button(page, '나가기')).toHaveCount(0);
  await snap(page, 'ended');
  await button(page, '채팅 열기').click();
  await fromMenu(page, '나가기');
  await expect(text(page, '참석 기록과 점수는 그대로 남아요')).toBeVisible();
  await inSheet(page, '나가기').click();
  await expect(text(page, '아직 대화가 없어요')).toBeVisible();
  expect(await guest.call(memberRoutes.me)).toMatchObject({ participationScore: 10 });
});

test('one Enter in the middle of a syllable sends one whole message', async ({ server, open }) => {
  const host = await server.member();
  const page = await open(host, `/rooms/${(await hostMeetup(host)).chatId}`);
  const input = field(page, '메시지 보내기');
  await input.click();
  const browser = await page.context().newCDPSession(page);
  await browser.send('Input.insertText', { text: '안녕하세' });
  await browser.send('Input.imeSetComposition', { text: '요', selectionStart: 1, selectionEnd: 1 });
  await browser.send('Input.dispatchKeyEvent', {
    type: 'rawKeyDown',
    key: 'Process',
    code: 'Enter',
    windowsVirtualKeyCode: 229,
  });
  await browser.send('Input.insertText', { text: '요' });
  await expect(input).toHaveValue('');
  await expect(text(page, /^안녕하세요$/)).toHaveCount(1);
  await expect(text(page, /^요$/)).toHaveCount(0);
});
