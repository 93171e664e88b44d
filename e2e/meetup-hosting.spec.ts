import { attendanceRoutes } from '@hanin/contract/attendances';
import { memberRoutes } from '@hanin/contract/members';
import { hostMeetup, joinMeetup, PLACE } from '../server/src/testing/meetups';
import { button, choice, expect, field, snap, tab, test, text } from './support/fixtures';
import { fillMeetup, fromMenu, inSheet } from './support/meetups';

test('a weekly group runs for three weeks, with a skip, a cancelled session and a no-show', async ({
  server,
  open,
}) => {
  const [host, minji, taeo] = await Promise.all(
    ['서아', '민지', '태오'].map((nickname) => server.member({ nickname })),
  );
  const hostPage = await open(host, '/meetups/new');
  await choice(hostPage, '정기 모임').click();
  await choice(hostPage, '토요일').click();
  await snap(hostPage, 'weekly-form');
  await fillMeetup(hostPage, '초보 환영 실내 클라이밍');
  await choice(hostPage, '신청하면 바로 참가').click();
  await snap(hostPage, 'weekly-form-2');
  await button(hostPage, '모임 열기').click();
  await expect(text(hostPage, /매주 토요일/)).toBeVisible();
  const path = new URL(hostPage.url()).pathname;
  await joinMeetup(taeo, { id: path.split('/')[2] });
  const guestPage = await open(minji, path);
  await button(guestPage, '참가하기').click();
  await expect(field(guestPage, '메시지 보내기')).toBeVisible();
  await button(guestPage, '뒤로').click();

  async function moveTo(moment: string) {
    await server.advance(Date.parse(moment) - server.ctx.clock.now().getTime());
    for (const page of [hostPage, guestPage]) await page.clock.setSystemTime(server.ctx.clock.now());
  }

  await test.step('week one: 민지 skips', async () => {
    await expect(text(hostPage, '3명 참석 예정')).toBeVisible();
    await button(guestPage, '이번 주 쉬기').click();
    await expect(text(hostPage, '2명 참석 예정')).toBeVisible();
    await text(hostPage, '이번 주 쉬어요').scrollIntoViewIfNeeded();
    await snap(hostPage, 'weekly-skip');
    await moveTo('2027-01-11T09:00Z');
    await expect(text(guestPage, '1월 16일 (토) 오후 7:00 · 2시간')).toBeVisible();
    await expect(button(guestPage, '이번 주 쉬기')).toBeVisible();
  });

  await test.step('week two: the host cancels the session', async () => {
    await button(hostPage, '메뉴').click();
    await snap(hostPage, 'host-menu');
    await inSheet(hostPage, '이번 회차 취소').click();
    await expect(text(hostPage, '1월 16일 (토) 회차를 취소할까요?')).toBeVisible();
    await inSheet(hostPage, '이번 회차 취소').click();
    await expect(text(guestPage, '1월 23일 (토) 오후 7:00 · 2시간')).toBeVisible();
    await text(guestPage, '취소됨').scrollIntoViewIfNeeded();
    await snap(guestPage, 'weekly-schedule');
    await button(guestPage, '채팅 열기').click();
    await expect(text(guestPage, /^1월 16일 19:00 회차가 취소됐어요/)).toBeVisible();
  });

  await test.step('week three: 태오 does not come', async () => {
    await moveTo('2027-01-23T20:30Z');
    await expect(text(hostPage, '1월 30일 (토) 오후 7:00 · 2시간')).toBeVisible();
    await button(hostPage, '불참 표시하기').click();
    await choice(hostPage, '태오 불참').click();
    await expect(choice(hostPage, '태오 불참')).toBeChecked();
  });

  await expect.poll(() => taeo.call(memberRoutes.me)).toMatchObject({ participationScore: 10 - 5 });
  expect(await minji.call(memberRoutes.me)).toMatchObject({ participationScore: 10 });
  expect(await host.call(memberRoutes.me)).toMatchObject({ hostingScore: 2 * 15 });
});

test('a full meetup has a waitlist, and a freed seat still needs approval', async ({ server, open }) => {
  const [host, seated] = [await server.member({ nickname: '서아' }), await server.member()];
  const joinQuestion = '달리기는 얼마나 해 보셨어요?';
  const meetup = await hostMeetup(host, { capacity: 2, autoAccept: false, joinQuestion });
  const seat = { params: { id: (await joinMeetup(seated, meetup)).id } };
  await host.call(attendanceRoutes.approve, seat);
  const hostPage = await open(host, `/meetups/${meetup.id}/attendees`);
  const page = await open(await server.member({ nickname: '민지' }), `/meetups/${meetup.id}`);

  await expect(button(page, '마감')).toBeDisabled();
  await snap(page, 'full');
  await button(page, '대기 신청').click();
  await field(page, joinQuestion).fill('반년쯤 됐어요. 5km는 뛰어요!');
  await snap(page, 'join-question');
  await button(page, '답하고 신청하기').click();
  await expect(text(page, '대기 순서 1번이에요')).toBeVisible();
  await expect(tab(hostPage, '대기 1')).toBeVisible();

  await seated.call(attendanceRoutes.leave, seat);
  await expect(text(page, '승인을 기다리고 있어요')).toBeVisible();
  await expect(text(page, PLACE.placeName)).toBeHidden();
  await tab(hostPage, '신청 1').click();
  await expect(text(hostPage, '반년쯤 됐어요. 5km는 뛰어요!')).toBeVisible();
  await expect(text(hostPage, /최근 불참 0회/)).toBeVisible();
  await snap(hostPage, 'request');
  await button(hostPage, '승인').click();
  await expect(text(hostPage, '민지 님을 승인했어요. 이제 정원이 찼어요.')).toBeVisible();
  await expect(text(page, PLACE.placeName)).toBeVisible();
});

test('a host moves the time, pins a notice and hands over, and the new host cancels', async ({ server, open }) => {
  const [host, guest] = [await server.member({ nickname: '서아' }), await server.member({ nickname: '민지' })];
  const meetup = await hostMeetup(host);
  await joinMeetup(guest, meetup);
  const hostPage = await open(host, `/meetups/${meetup.id}`);
  const guestPage = await open(guest, `/meetups/${meetup.id}`);
  await button(guestPage, '채팅 열기').click();

  await fromMenu(hostPage, '수정');
  await hostPage.locator('input[type=time]').fill('20:30');
  await button(hostPage, '저장').click();
  await expect(text(guestPage, /^시간이 바뀌었어요: 1월 9일 20:30/)).toBeVisible();

  await fromMenu(hostPage, '채팅방 공지');
  await field(hostPage, '공지 내용').fill('장갑을 꼭 챙겨 오세요');
  await inSheet(hostPage, '저장').click();
  await expect(text(guestPage, '장갑을 꼭 챙겨 오세요')).toBeVisible();

  await button(hostPage, '참가자 관리').click();
  await button(hostPage, '호스트 넘기기').click();
  await snap(hostPage, 'hand-over');
  await inSheet(hostPage, '호스트 넘기기').click();
  await expect(button(hostPage, '나가기')).toBeVisible();
  await expect(text(guestPage, /^이제 민지 님이 호스트예요/)).toBeVisible();

  await button(guestPage, '뒤로').click();
  await fromMenu(guestPage, '모임 취소');
  await inSheet(guestPage, '모임 취소').click();
  await expect(text(hostPage, '취소된 모임이에요.')).toBeVisible();
  await snap(hostPage, 'cancelled');
  await button(guestPage, '채팅 열기').click();
  await fromMenu(guestPage, '채팅방 숨기기');
  await expect(text(guestPage, '아직 대화가 없어요')).toBeVisible();
  for (const screen of ['attendees', 'edit']) {
    await hostPage.goto(`/meetups/${meetup.id}/${screen}`);
    await expect(text(hostPage, '호스트만 할 수 있어요.')).toBeVisible();
  }
});

test('blocking an attendee offers their removal, and a blocker is warned before joining', async ({ server, open }) => {
  const [host, pest] = [await server.member(), await server.member({ nickname: '현우' })];
  const [own, other] = [await hostMeetup(host), await hostMeetup(await server.member())];
  await joinMeetup(pest, own);
  await joinMeetup(pest, other);
  const page = await open(host, `/users/${pest.id}`);
  await button(page, '메뉴').click();
  await page.getByRole('dialog').getByRole('button', { name: /차단/ }).click();
  await inSheet(page, '차단하기').click();
  await inSheet(page, '내보내기').click();
  await expect
    .poll(async () => (await pest.call(attendanceRoutes.list, { query: { meetupId: own.id } })).counts)
    .toEqual({ removed: 1 });

  await page.goto(`/meetups/${other.id}`);
  await button(page, '참가하기').click();
  await expect(text(page, '차단한 회원이 참가하는 모임이에요')).toBeVisible();
  await inSheet(page, '그래도 신청').click();
  await expect(field(page, '메시지 보내기')).toBeVisible();
});
