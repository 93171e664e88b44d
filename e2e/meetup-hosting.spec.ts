import { attendanceRoutes } from '@hanin/contract/attendances';
import { DAY } from '@hanin/contract/time';
import { hostMeetup, joinMeetup, PLACE } from '../server/src/testing/meetups';
import { inboxOf } from '../server/src/testing/notifications';
import { button, choice, expect, field, snap, test, text } from './support/fixtures';
import { fillMeetup, fromMenu, inSheet, placeMap } from './support/meetups';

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
  await expect(hostPage.getByRole('heading', { name: '대기 1' })).toBeVisible();

  await seated.call(attendanceRoutes.leave, seat);
  await expect(text(page, '승인을 기다리고 있어요')).toBeVisible();
  await expect(text(page, PLACE.placeName)).toBeHidden();
  await expect(text(hostPage, '대기하다 차례가 됐어요')).toBeVisible();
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
  await expect(text(guestPage, '장갑을 꼭 챙겨 오세요').first()).toBeVisible();

  await button(hostPage, '참가자 관리').click();
  await button(hostPage, '민지 관리').click();
  await inSheet(hostPage, '호스트 넘기기').click();
  await expect(text(hostPage, '민지 님에게 호스트를 부탁할까요?')).toBeVisible();
  await inSheet(hostPage, '호스트 넘기기').click();
  await button(hostPage, '뒤로').click();
  await button(guestPage, '뒤로').click();
  await expect(text(guestPage, '서아 님이 호스트를 맡아 달라고 해요')).toBeVisible();
  await snap(guestPage, 'hand-over');
  await button(guestPage, '호스트 맡기').click();
  for (const page of [hostPage, guestPage]) await expect(text(page, /민지 운영/)).toBeVisible();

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

test('a meetup for tonight takes a title, a pin and the name of the place', async ({ server, open }) => {
  const page = await open(await server.member(), '/meetups/new');
  await fillMeetup(page, '퇴근하고 국밥 한 그릇');
  await expect(choice(page, '오늘 저녁 7시')).toBeChecked();
  await snap(page, 'tonight');
  await button(page, '모임 열기').click();
  await expect(text(page, /^1월 6일 \(수\) 오후 7:00/)).toBeVisible();
});

test('"Host again" fills the form from a past meetup, and tells those who came', async ({ server, open }) => {
  const [host, guest] = [await server.member(), await server.member()];
  const past = await hostMeetup(host, { areaName: '프렌츠라우어베르크', feeText: '5유로' });
  await joinMeetup(guest, past);
  await server.advance(4 * DAY);
  const page = await open(host, `/meetups/${past.id}`);
  await button(page, '다시 열기').click();
  await expect(field(page, '장소 이름')).toHaveValue(PLACE.placeName);
  await button(page, '모임 열기').click();
  await expect(text(page, /^1월 16일 \(토\) 오후 7:00/)).toBeVisible();

  const { pathname } = new URL(page.url());
  expect(await inboxOf(guest)).toContainEqual(expect.objectContaining({ link: pathname }));
  await expect(text(await open(guest, pathname), '프렌츠라우어베르크 · 참가비 5유로')).toBeVisible();
});

test('a double tap on Join or on a confirmation is one action', async ({ server, open }) => {
  const [meetup, member] = [await hostMeetup(await server.member()), await server.member()];
  const page = await open(member, `/meetups/${meetup.id}`);
  await button(page, '참가하기').dblclick();
  await expect(field(page, '메시지 보내기')).toBeVisible();
  await button(page, '뒤로').click();
  await expect(button(page, '채팅 열기')).toBeVisible();

  await fromMenu(page, '나가기');
  await inSheet(page, '나가기').dblclick({ delay: 40 });
  await expect(button(page, '참가하기')).toBeVisible();
  await expect(page).toHaveURL(`/meetups/${meetup.id}`);
  expect((await member.call(attendanceRoutes.list, { query: { meetupId: meetup.id } })).counts).toEqual({ left: 1 });
});

test('a pin far outside the region asks first', async ({ server, open }) => {
  const host = await server.member();
  const inHamburg = await hostMeetup(host, { lat: 53.55, lng: 9.99 });
  const page = await open(host, `/meetups/${inHamburg.id}/edit`);
  await placeMap(page).click({ position: { x: 140, y: 110 } });
  await button(page, '저장').click();
  await expect(text(page, /^베를린에서 2\d\d km 떨어진 곳이 맞나요/)).toBeVisible();
  await inSheet(page, '이 위치가 맞아요').click();
  await expect(field(page, '제목')).toBeHidden();
});

test('a host whom nobody has joined is led to invite people, until someone does', async ({ server, open }) => {
  const host = await server.member();
  const meetup = await hostMeetup(host);
  const page = await open(host, `/meetups/${meetup.id}`);
  const prompt = button(page, /^첫 참가자를 초대해 보세요/);
  await prompt.click();
  await expect(button(page, '초대 링크 만들기')).toBeVisible();
  await button(page, '뒤로').click();
  await expect(prompt).toBeVisible();
  await joinMeetup(await server.member(), meetup);
  await expect(prompt).toBeHidden();
});
