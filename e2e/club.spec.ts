import { attendanceRoutes } from '@hanin/contract/attendances';
import { sessionRoutes } from '@hanin/contract/sessions';
import { trustRoutes } from '@hanin/contract/trust';
import type { Page } from '@playwright/test';
import { answerSession, joinMeetup, scoresOf, sessionsOf } from '../server/src/testing/meetups';
import { button, choice, expect, field, snap, test, text } from './support/fixtures';
import { fillMeetup, fromMenu, inSheet } from './support/meetups';
import { signUpAsResident } from './support/onboarding';

const TITLE = '베를린 토요 산악회';
const SECOND_TRAIL = '뮈겔 호수 선착장';
const NICKNAMES = [...'서민지현예수'].flatMap((first) => [...'아준우원빈'].map((second) => first + second));

const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });

test('a club of thirty runs for four weeks', async ({ server, open }) => {
  test.setTimeout(600_000);
  const [host, ...members] = await Promise.all(NICKNAMES.map((nickname) => server.member({ nickname })));
  const [cohost, walker, absentee] = members;
  const regulars = members.slice(0, 14);
  const traveller = await server.member({
    nickname: '태오',
    status: 'traveller',
    homeRegionId: 'kr-seoul',
    currentRegionId: 'de-berlin',
  });

  const hostPage = await open(host, '/meetups/new', { permissions: ['clipboard-read', 'clipboard-write'] });
  await choice(hostPage, '정기 모임').click();
  await choice(hostPage, '토요일').click();
  await choice(hostPage, '운동').click();
  await fillMeetup(hostPage, TITLE);
  await field(hostPage, '정원').fill('40');
  await choice(hostPage, '참석할 때만 알리기').click();
  await snap(hostPage, 'club-form');
  await button(hostPage, '모임 열기').click();
  await expect(text(hostPage, /매주 토요일/)).toBeVisible();
  const path = new URL(hostPage.url()).pathname;
  const club = { id: path.split('/')[2] };
  const weeks = await sessionsOf(host, club);

  async function moveTo(moment: string, ...pages: Page[]) {
    await server.advance(Date.parse(moment) - server.ctx.clock.now().getTime());
    for (const page of [hostPage, ...pages]) await page.clock.setSystemTime(server.ctx.clock.now());
  }

  await test.step('the host approves everyone, and names a co-host', async () => {
    for (const member of members) await joinMeetup(member, club);
    await button(hostPage, '신청 29건 보기').click();
    await expect(heading(hostPage, '신청 29')).toBeVisible();
    await button(hostPage, /모두 승인$/).click();
    await inSheet(hostPage, '모두 승인').click();
    await expect(text(hostPage, '29명을 승인했어요.')).toBeVisible();
    await button(hostPage, '검색').click();
    await field(hostPage, '검색').fill('서준');
    await expect(button(hostPage, '서우 관리')).toBeHidden();
    await button(hostPage, '서준 관리').click();
    await inSheet(hostPage, '운영진으로 지정').click();
    await expect(text(hostPage, '서준 님을 운영진으로 지정할까요?')).toBeVisible();
    await inSheet(hostPage, '운영진으로 지정').click();
    await expect(text(hostPage, '서준 님이 운영진이 되었어요.')).toBeVisible();
    await button(hostPage, '닫기').click();
  });

  await test.step('week one: half of them go', async () => {
    for (const member of members) await answerSession(member, weeks[0], regulars.includes(member));
    await expect(heading(hostPage, '참석 15')).toBeVisible();
    await moveTo('2027-01-11T09:00Z');
  });

  const [cohostPage, guestPage] = [await open(cohost, path), await open(traveller, '/meetups')];
  await test.step('week two: another trail, a reminder and a guest', async () => {
    await button(cohostPage, '1월 16일 회차 관리').click();
    await inSheet(cohostPage, '1월 16일 회차 수정').click();
    await field(cohostPage, '장소 이름').fill(SECOND_TRAIL);
    await field(cohostPage, '안내 (선택)').fill('아이젠을 챙겨 오세요');
    await snap(cohostPage, 'club-edit-session');
    await button(cohostPage, '저장').click();
    await button(cohostPage, '1월 16일 참석').click();
    for (const member of regulars.slice(2)) await answerSession(member, weeks[1], true);

    await expect(heading(hostPage, '아직 답이 없어요 16')).toBeVisible();
    await button(hostPage, /알림 보내기$/).click();
    await expect(text(hostPage, /^16명에게 알림을 보냈어요/)).toBeVisible();
    const walkerPage = await open(walker, '/notifications');
    await expect(button(walkerPage, '1월 16일 참석')).toBeVisible();
    await snap(walkerPage, 'club-reminder');
    await button(walkerPage, '1월 16일 참석').click();
    await expect(heading(hostPage, '참석 15')).toBeVisible();
    await walkerPage.close();

    await guestPage.getByRole('link', { name: TITLE }).click();
    await expect(button(guestPage, '한 번만 참가')).toBeVisible();
    await snap(guestPage, 'club-outside');
    await button(guestPage, '1월 16일 신청').click();
    await inSheet(guestPage, '이날만 게스트로 참가').click();
    await expect(text(guestPage, '승인을 기다리고 있어요')).toBeVisible();
    await expect(text(guestPage, SECOND_TRAIL)).toHaveCount(0);
    await button(cohostPage, '신청 1건 보기').click();
    await expect(text(cohostPage, /^1월 16일만 참가/)).toBeVisible();
    await snap(cohostPage, 'club-manager');
    await button(cohostPage, '승인').click();
    await expect(text(guestPage, SECOND_TRAIL).first()).toBeVisible();
    await expect(text(guestPage, '전승기념탑 앞')).toHaveCount(0);
  });

  await test.step('on the day: arrivals are ticked off, and the one who stayed away is marked', async () => {
    await moveTo('2027-01-16T17:50Z', cohostPage, guestPage);
    await guestPage.reload();
    await button(guestPage, '채팅 열기').click();
    await expect(guestPage.getByRole('link', { name: `오늘 오후 7:00 · ${SECOND_TRAIL}` })).toBeVisible();
    await expect(button(guestPage, '늦어요')).toBeVisible();
    await snap(guestPage, 'club-chat');
    await button(guestPage, '늦어요').click();
    await expect(text(cohostPage, '늦어요')).toBeVisible();
    await button(guestPage, '도착했어요').click();
    await cohostPage.reload();
    await expect(choice(cohostPage, '태오 도착')).toBeChecked();
    await choice(cohostPage, '서우 도착').click();
    for (const { id: userId } of [cohost, ...regulars.slice(3)])
      await host.call(sessionRoutes.checkIn, { params: { id: weeks[1].id, userId }, body: { arrived: true } });

    await moveTo('2027-01-16T21:00Z', cohostPage, guestPage);
    await cohostPage.goto(path);
    await button(cohostPage, '불참 표시하기').click();
    await button(cohostPage, '1명 불참으로 표시').click();
    await expect(choice(cohostPage, '서원 불참')).toBeChecked();
    await traveller.call(trustRoutes.rate, { body: { sessionId: weeks[1].id, stars: 5 } });
    await button(guestPage, '뒤로').click();
    await expect(button(guestPage, '회원 되기')).toBeVisible();
    await Promise.all([guestPage.close(), cohostPage.close()]);
  });

  await test.step('week three is rained off', async () => {
    await moveTo('2027-01-22T09:00Z');
    for (const member of regulars) await answerSession(member, weeks[2], true);
    await button(hostPage, '뒤로').click();
    await button(hostPage, '1월 23일 회차 관리').click();
    await inSheet(hostPage, '1월 23일 회차 취소').click();
    await field(hostPage, '취소하는 이유 (선택)').fill('폭우 예보로 쉬어요');
    await inSheet(hostPage, '회차 취소').click();
    const walkerPage = await open(walker, path);
    await expect(text(walkerPage, '폭우 예보로 쉬어요')).toBeVisible();
    await snap(walkerPage, 'club-page');

    await moveTo('2027-01-25T09:00Z', walkerPage);
    await walkerPage.goto('/');
    await button(walkerPage, '1월 30일 참석').click();
    await expect(text(hostPage, /오후 7:00 · 2명 참석/)).toBeVisible();
    await snap(walkerPage, 'club-home');
    await walkerPage.close();
  });

  await test.step('week four: an invitation is opened signed out', async () => {
    await fromMenu(hostPage, '친구 초대');
    await hostPage.getByRole('checkbox', { name: '승인 없이 바로 참가' }).click();
    await button(hostPage, '초대 링크 만들기').click();
    await button(hostPage, '링크 보내기').click();
    await expect(text(hostPage, '링크를 복사했어요.')).toBeVisible();
    await snap(hostPage, 'club-invite');
    const link: string = await hostPage.evaluate('navigator.clipboard.readText()');

    const html = await (await fetch(link, { headers: { 'accept-language': 'ko' } })).text();
    expect(html.slice(html.indexOf('<body'))).toMatch(new RegExp(`서아.*${TITLE}.*1월 30일`, 's'));
    expect(html).not.toMatch(/전승기념탑|서준|서우/);

    const page = await open(null, link);
    await expect(button(page, '가입하고 참가하기')).toBeVisible();
    await snap(page, 'club-invitation');
    await signUpAsResident(page, 'new@example.com', '새내기');
    await button(page, '참가하기').click();
    await expect(field(page, '메시지 보내기')).toBeVisible();
    await page.close();
    await moveTo('2027-01-31T09:00Z');
  });

  const { items } = await host.call(attendanceRoutes.list, {
    query: { meetupId: club.id, state: 'approved', limit: 50 },
  });
  expect(items).toHaveLength(30);
  expect(await Promise.all([host, cohost, walker, absentee, members[20], traveller].map(scoresOf))).toEqual([
    [0, 3 * 15 + 5 * (5 - 3)],
    [2 * 10, 0],
    [3 * 10, 0],
    [10 - 5, 0],
    [0, 0],
    [10, 0],
  ]);
});
