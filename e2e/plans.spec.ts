import { audienceRoutes } from '@hanin/contract/audiences';
import { chatRoutes } from '@hanin/contract/chat';
import { meetupRoutes } from '@hanin/contract/meetups';
import { memberRoutes } from '@hanin/contract/members';
import { guideRoutes } from '@hanin/contract/questions';
import type { Page } from '@playwright/test';
import { postListing } from '../server/src/testing/community';
import { hostMeetup } from '../server/src/testing/meetups';
import { inboxTexts } from '../server/src/testing/notifications';
import { changeProfile, seekCompany } from '../server/src/testing/plans';
import { answerQuestion, askQuestion, markHelpful } from '../server/src/testing/questions';
import type { TestServer } from '../server/src/testing/test-server';
import { button, choice, expect, field, snap, tab, test, text } from './support/fixtures';
import { fillMeetup, inSheet } from './support/meetups';
import { pickRegion } from './support/onboarding';

const IN_SEOUL = { timezoneId: 'Asia/Seoul' };
const link = (page: Page, name: string | RegExp) => page.getByRole('link', { name });

async function reopenAt(server: TestServer, page: Page, time: string) {
  server.setTime(time);
  await server.advance(0);
  await page.context().clock.setSystemTime(server.ctx.clock.now());
  await page.goto('/');
}

test('a traveller with three cities finds a companion and a guest seat, and comes home', async ({ server, open }) => {
  test.slow();
  const paris = { regionId: 'fr-paris', lat: 48.86, lng: 2.35 };
  const host = await server.member({ homeRegionId: paris.regionId, nickname: '도윤' });
  const club = await hostMeetup(host, {
    ...paris,
    type: 'recurring',
    category: 'culture',
    title: '토요일 미술관 산책',
  });
  await hostMeetup(host, { ...paris, category: 'food', title: '크루아상 맛집 투어', startLocal: '2027-01-17T09:00' });
  await hostMeetup(host, { ...paris, title: '떠난 뒤의 김장 모임', startLocal: '2027-01-30T11:00' });
  const sua = await server.member({ nickname: '수아', birthDate: '2000-03-01' });
  await changeProfile(sua, { gender: 'female' });
  const days = { regionId: paris.regionId, from: '2027-01-16', to: '2027-01-16' };
  const post = await seekCompany(sua, { ...days, activity: 'meal', showsGender: true, showsAgeBand: true });
  await seekCompany(sua, { regionId: paris.regionId, text: '2월에 오시는 분' });

  const traveller = await server.member({ homeRegionId: 'kr-seoul', nickname: '하늘' });
  const page = await open(traveller, '/profile', IN_SEOUL);
  await button(page, '내 계획').click();
  for (const [city, from, to] of [
    ['파리', '2027-01-15', '2027-01-17'],
    ['프라하', '2027-01-17', '2027-01-20'],
    ['베를린', '2027-01-20', '2027-01-22'],
  ]) {
    await button(page, '여행 추가').click();
    await pickRegion(page, '여행하는 도시', city);
    await page.getByLabel('도착하는 날').fill(from);
    await page.getByLabel('떠나는 날').fill(to);
    await snap(page, 'trip-form');
    await button(page, '저장').click();
    await expect(button(page, `${city} 여행 메뉴`)).toBeVisible();
  }
  await snap(page, 'my-plans');

  await page.goto('/');
  await button(page, /^파리 1\.15/).click();
  await expect(text(page, /^출발까지 9일 · 현지/)).toBeVisible();
  await expect(link(page, /수아.*여성 · 20대.*1일 겹침/)).toBeVisible();
  await expect(text(page, /2월에 오시는 분|떠난 뒤의/)).toHaveCount(0);
  await snap(page, 'home-itinerary');
  await link(page, post.text).click();
  await expect(button(page, '메시지 보내기')).toBeVisible();
  await snap(page, 'companion');
  await button(page, '메시지 보내기').click();
  await page.getByRole('textbox').fill('저도 그날 파리에 있어요');
  await page.keyboard.press('Enter');
  await expect.poll(async () => JSON.stringify(await sua.call(chatRoutes.rooms, { query: {} }))).toContain(post.id);

  await page.goto('/');
  await button(page, '머무는 동안 열리는 모임 더 보기').click();
  await expect(page).toHaveURL(/from=2027-01-15/);
  await expect(link(page, '크루아상 맛집 투어')).toBeVisible();
  await expect(text(page, '떠난 뒤의 김장 모임')).toHaveCount(0);
  await link(page, club.title).click();
  await button(page, '1월 16일 신청').click();
  await inSheet(page, '이날만 게스트로 참가').click();
  await expect
    .poll(async () => (await traveller.call(meetupRoutes.detail, { params: club })).viewer.role)
    .toBe('guest');

  await reopenAt(server, page, '2027-01-17T12:00Z');
  await expect(text(page, '프라하 여행이 시작됐어요')).toBeVisible();
  await snap(page, 'home-trip-begun');
  await button(page, '프라하 보기').click();
  await expect(text(page, /^여행 중/)).toBeVisible();
  await expect.poll(async () => (await traveller.call(memberRoutes.me)).currentRegionId).toBe('cz-prague');
  await reopenAt(server, page, '2027-01-23T12:00Z');
  await button(page, '서울 홈으로 돌아가기').click();
  await expect(button(page, '도시 바꾸기: 서울')).toBeVisible();
  await tab(page, '프로필').click();
  await expect(text(page, /^거주민$/)).toBeVisible();
});

test('a planner compares two cities, saves answers, browses a third and arrives', async ({ server, open }) => {
  test.slow();
  const regionId = 'ca-vancouver';
  const local = await server.member({ homeRegionId: regionId, nickname: '윤슬' });
  await local.call(guideRoutes.save, { body: { topics: ['school', 'housing'] } });
  const club = await hostMeetup(local, {
    regionId,
    lat: 49.26,
    lng: -123.1,
    type: 'recurring',
    title: '밴쿠버 토요 산악회',
  });
  for (const price of [1800, 2450])
    await postListing(local, {
      regionId,
      board: 'realEstate',
      dealType: 'rent',
      title: `버나비 아파트 ${price}`,
      price,
    });
  const asker = await server.member();
  for (const [topic, title, body] of [
    [
      'school',
      '코퀴틀람과 버나비, 아이 키우기엔 어디가 나을까요?',
      '출퇴근을 먼저 보세요. 저희는 두 곳 다 살아 봤어요.',
    ],
    ['housing', '신용 기록 없이 집을 구할 수 있나요?', '잔고 증명으로 계약했어요.'],
  ] as const)
    await markHelpful(asker, await answerQuestion(local, await askQuestion(asker, { regionId, topic, title }), body));

  const planner = await server.member({
    homeRegionId: 'kr-seoul',
    currentRegionId: regionId,
    status: 'planning',
    moveMonth: '2027-09',
  });
  const page = await open(planner, '/', IN_SEOUL);
  await button(page, '이주할 도시 추가').click();
  await pickRegion(page, '이주할 도시:', '토론토');
  await button(page, '저장').click();
  await expect(button(page, '토론토 거주민 0명')).toBeVisible();
  await button(page, '도시 비교').click();
  await expect(page.getByRole('group', { name: /^밴쿠버, .*1,800.*2,450.*매물 2건/ })).toBeVisible();
  await expect(page.getByRole('group', { name: /^토론토.*매물 없음/ })).toBeVisible();
  await snap(page, 'compare');
  await button(page, '뒤로').click();

  await button(page, '집 구하기 답변 1').click();
  await expect(link(page, '버나비 아파트 1800')).toBeVisible();
  await choice(page, '준비를 마쳤어요').click();
  await button(page, '저장해 두기').click();
  await snap(page, 'checklist-item');
  await button(page, '뒤로').click();
  await expect(text(page, '준비할 일 1 / 6')).toBeVisible();
  await snap(page, 'home-destinations');
  await button(page, '저장해 두기').click();
  await expect(text(page, '저장한 글 2')).toBeVisible();

  await pickRegion(page, '도시 바꾸기', '시드니');
  await expect(text(page, /^둘러보는 중/)).toBeVisible();
  await snap(page, 'home-looking');
  await expect.poll(async () => (await planner.call(memberRoutes.me)).currentRegionId).toBe('au-sydney');
  expect(await local.call(memberRoutes.profile, { params: planner })).toMatchObject({
    currentRegionId: regionId,
    standing: 'planning',
  });

  await button(page, /^밴쿠버/).click();
  await button(page, /^도착했어요/).click();
  await inSheet(page, '도착했어요').click();
  await expect(choice(page, '정기 모임')).toBeChecked();
  await expect(link(page, club.title)).toBeVisible();
  await button(page, '저장한 글').click();
  await expect(link(page, /잔고 증명|출퇴근을 먼저/)).toHaveCount(2);
  await snap(page, 'saved');
  await page.goto('/');
  await expect(text(page, /^새 이웃/)).toBeVisible();
  await snap(page, 'home-arrived');
});

test('the first member of an empty city hosts a meetup, and a second is told of it', async ({ server, open }) => {
  test.slow();
  const annArbor = { homeRegionId: 'us-ann-arbor', hearsOfFirstMeetups: true };
  const [first, second, other] = [await server.member(annArbor), await server.member(annArbor), await server.member()];
  await hostMeetup(other, { regionId: 'us-detroit', category: 'study', title: '토요일 영어 회화' });
  await askQuestion(other, {
    regionId: 'us-chicago',
    countryWide: true,
    topic: 'work',
    title: '첫 직장은 어떻게 구하셨어요?',
  });

  const local = { timezoneId: 'America/Detroit' };
  const page = await open(first, '/', { ...local, permissions: ['clipboard-write'] });
  await expect(text(page, '앤아버의 첫 모임을 열어 볼까요?')).toBeVisible();
  await expect(link(page, /디트로이트 · 57 km.*토요일 영어 회화/)).toBeVisible();
  await expect(link(page, /취업 · 시카고.*첫 직장/)).toBeVisible();
  await snap(page, 'home-quiet');
  await button(page, '친구 초대').click();
  await expect(text(page, '링크를 복사했어요.')).toBeVisible();
  await button(page, '주말 산책').click();
  await expect(field(page, '제목')).toHaveValue('주말에 같이 산책해요');
  await fillMeetup(page, '주말에 같이 산책해요');
  await button(page, '모임 열기').click();
  await expect(page).toHaveURL(/meetups\/[\da-f-]{36}/);

  const theirs = await open(second, '/', local);
  await button(theirs, /^알림, 읽지 않음/).click();
  await link(theirs, '앤아버에 새 모임이 열렸어요: 주말에 같이 산책해요').click();
  await expect(theirs).toHaveURL(page.url());
  await theirs.goto('/meetups');
  await choice(theirs, '맛집').click();
  const followed = theirs.waitForResponse((response) => response.request().method() === 'PUT');
  await choice(theirs, '앤아버의 새 맛집 모임 알림 받기').click();
  await followed;
  await snap(theirs, 'follow-category');
  await hostMeetup(first, { regionId: 'us-ann-arbor', category: 'food', title: '순두부 먹으러 가요' });
  expect((await inboxTexts(second))[0]).toContain('순두부 먹으러 가요');
});

test('a woman gives her gender, posts for women only, and turns the post into a meetup', async ({ server, open }) => {
  test.slow();
  const member = await server.member({ homeRegionId: 'kr-seoul', currentRegionId: 'de-berlin', status: 'traveller' });
  const page = await open(member);
  await button(page, /^동행 구하기/).click();
  await expect(text(page, /도시와 날짜는 다른 회원에게 공개돼요/)).toBeVisible();
  await field(page, '한마디').fill('박물관 섬 같이 걸어요');
  await button(page, /^성별 밝히기/).click();
  await page.getByRole('radio', { name: '여성' }).click();
  await inSheet(page, '저장').click();
  await expect(page.getByRole('radio', { name: '남성' })).toBeDisabled();
  await snap(page, 'gender');
  await button(page, '뒤로').click();
  await choice(page, '여성만').click();
  await snap(page, 'companion-form');
  await button(page, '올리기').click();
  await button(page, '번개로 만들기').click();
  await expect(field(page, '제목')).toHaveValue('박물관 섬 같이 걸어요');
  await fillMeetup(page, '박물관 섬 같이 걸어요');
  await button(page, '모임 열기').click();
  await expect(page).toHaveURL(/meetups\/[\da-f-]{36}/);
  await button(page, '뒤로').click();
  await expect(button(page, '번개 보러 가기')).toBeVisible();
  expect((await member.call(meetupRoutes.list, { query: {} })).items).toMatchObject([{ womenOnly: true }]);

  await page.goto('/');
  await button(page, /^베를린 여행자 라운지/).click();
  await button(page, '뒤로').click();
  await expect(button(page, /여행자 라운지 1명/)).toBeVisible();
  await (
    await server.member({ homeRegionId: 'kr-seoul' })
  ).call(audienceRoutes.enterLounge, { body: { regionId: 'de-berlin' } });
  await expect(button(page, /여행자 라운지 2명/)).toBeVisible();
});

test('a question to the country is found, followed, answered from another city and replied to', async ({
  server,
  open,
}) => {
  test.slow();
  const [asker, follower] = [await server.member(), await server.member()];
  const page = await open(asker, '/questions/new');
  await field(page, '제목').fill('연말정산은 언제까지 하나요?');
  await expect(choice(page, '은행·세금')).toBeChecked();
  await choice(page, '독일 전체에 묻기').click();
  await button(page, '질문 올리기').click();
  await expect(text(page, '거주민 1명에게 알렸어요.')).toBeVisible();

  const theirs = await open(follower);
  await button(theirs, '검색').click();
  await field(theirs, '검색').fill('연말정산을');
  await expect(link(theirs, /^질문 연말정산/)).toBeVisible();
  await snap(theirs, 'search');
  await link(theirs, /^질문 연말정산/).click();
  const followed = theirs.waitForResponse((response) => response.request().method() === 'PUT');
  await choice(theirs, '새 답변 알림 받기').click();
  await followed;

  const elsewhere = await server.member({ homeRegionId: 'de-hamburg', nickname: '서아' });
  await elsewhere.call(chatRoutes.saveSettings, { body: { acceptFrom: 'nobody' } });
  await answerQuestion(elsewhere, { id: page.url().split('/').at(-1) }, '저는 7월에 냈어요.');
  await expect(text(theirs, /^함부르크 거주/)).toBeVisible();
  await expect(button(theirs, '메시지')).toHaveCount(0);
  await button(theirs, '답글').click();
  await field(theirs, '내 답글').fill('온라인으로도 되나요?');
  await button(theirs, '답글 올리기').click();
  await expect(text(page, '온라인으로도 되나요?')).toBeVisible();
  await snap(page, 'question-replies');
});
