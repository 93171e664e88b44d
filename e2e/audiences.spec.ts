import { guideRoutes } from '@hanin/contract/questions';
import { DAY } from '@hanin/contract/time';
import { postListing, quickPost } from '../server/src/testing/community';
import { hostMeetup } from '../server/src/testing/meetups';
import { answerQuestion, askQuestion, markHelpful } from '../server/src/testing/questions';
import { button, choice, expect, field, snap, tab, test, text } from './support/fixtures';
import { pickRegion, signUpAsResident, startAsVisitor } from './support/onboarding';

const FROM_SEOUL = { homeRegionId: 'kr-seoul', currentRegionId: 'de-berlin' };
const IN_SEOUL = { timezoneId: 'Asia/Seoul' };

test('a planner asks, a resident answers, it is marked helpful, they talk, and the planner arrives', async ({
  server,
  open,
}) => {
  const local = await server.member({ nickname: '서아' });
  await local.call(guideRoutes.save, { body: { topics: ['visa', 'housing'] } });
  await hostMeetup(local);
  await quickPost(local, { urgent: true, text: '오늘 S반 파업, 공항은 버스로 가세요' });
  await postListing(local, { board: 'realEstate', dealType: 'rent', title: '미테 원룸 3월 입주', price: 900 });
  const earlier = await server.member({ ...FROM_SEOUL, status: 'planning', nickname: '태오' });
  await markHelpful(earlier, await answerQuestion(local, await askQuestion(earlier)));

  const planner = await open(null, '/', IN_SEOUL);
  await startAsVisitor(planner, '이주 준비', 'minji@example.com', '민지');
  await choice(planner, '언제쯤 이주하나요? 아직 몰라요').click();
  await planner.getByRole('radio', { name: '2027년 3월' }).click();
  await button(planner, /^지금 사는 도시/).click();
  await field(planner, '도시 검색').fill('베를린');
  await expect(planner.getByRole('radio', { name: /베를린/ })).toBeDisabled();
  await field(planner, '도시 검색').fill('서울');
  await planner.getByRole('radio').first().click();
  await snap(planner, 'onboarding-planner');
  await button(planner, '가입하기').click();
  await expect(text(planner, /^3월 이주 예정 · 현지 오전 10:0/)).toBeVisible();
  await expect(text(planner, '아침 8시에 취소 자리가 풀려요.')).toBeVisible();
  await expect(text(planner, /서울 시간으로 1월 10일.*오전 3:00/)).toBeVisible();
  await expect(text(planner, '오늘 S반 파업')).toBeVisible();
  await expect(text(planner, '미테 원룸 3월 입주')).toBeVisible();
  await snap(planner, 'home-planner');

  await tab(planner, '커뮤니티').click();
  await button(planner, '질문하기').click();
  await field(planner, '제목').fill('안멜둥 서류는 뭐가 필요해요?');
  await expect(text(planner, '비슷한 질문이 있어요')).toBeVisible();
  await choice(planner, '비자').click();
  await snap(planner, 'ask');
  await button(planner, '질문 올리기').click();
  await expect(text(planner, '아직 답변이 없어요')).toBeVisible();

  const resident = await open(local);
  await text(resident, '안멜둥 서류는 뭐가 필요해요?').click();
  await button(resident, '답변하기').click();
  await field(resident, '내 답변').fill('여권과 집주인 확인서가 필요해요.');
  await button(resident, '답변 올리기').click();

  await button(planner, '도움이 됐어요').click();
  await expect(text(resident, '도움이 된 답변')).toBeVisible();
  await snap(planner, 'question');
  await button(planner, '메시지').click();
  await planner.getByRole('textbox').fill('확인서는 사본도 되나요?');
  await planner.keyboard.press('Enter');
  await resident.goto('/chats');
  await expect(text(resident, '확인서는 사본도 되나요?')).toBeVisible();

  await planner.goto('/');
  await button(planner, /^도착했어요/).click();
  await button(planner.getByRole('dialog'), '도착했어요').click();
  await expect(planner).toHaveURL(/meetups/);
  await tab(planner, '홈').click();
  await expect(text(planner, /^새 이웃/)).toBeVisible();
});

test('a traveller sees meetups during the stay, talks in the lounge, and goes home', async ({ server, open }) => {
  const host = await server.member({ nickname: '도윤' });
  await hostMeetup(host, { title: '머무는 동안의 박물관 산책', category: 'culture' });
  await hostMeetup(host, { title: '떠난 뒤의 김장 모임', startLocal: '2027-01-20T11:00' });
  const other = await server.member({ ...FROM_SEOUL, status: 'traveller', nickname: '지훈' });
  await askQuestion(other, { audience: 'travellers', topic: 'food', title: '일요일에 여는 마트가 있을까요?' });

  const page = await open(null);
  await startAsVisitor(page, '여행자', 'haneul@example.com', '하늘');
  await choice(page, '여행 날짜가 정해졌어요').click();
  await page.getByLabel('떠나는 날').fill('2027-01-05');
  await pickRegion(page, '지금 사는 도시', '서울');
  await button(page, '가입하기').click();
  await expect(text(page, '떠나는 날이 도착하는 날보다 빨라요.')).toBeVisible();
  await snap(page, 'onboarding-traveller');
  await page.getByLabel('떠나는 날').fill('2027-01-10');
  await button(page, '가입하기').click();
  await expect(text(page, '머무는 동안의 박물관 산책')).toBeVisible();
  await expect(text(page, '일요일에 여는 마트가 있을까요?')).toBeVisible();
  await expect(text(page, '떠난 뒤의 김장 모임')).toHaveCount(0);
  await snap(page, 'home-traveller');

  const neighbour = await open(other);
  for (const each of [neighbour, page]) {
    await button(each, /^베를린 여행자 라운지/).click();
    await expect(each).toHaveURL(/rooms/);
  }
  await page.getByRole('textbox').fill('오늘 저녁 같이 드실 분?');
  await page.keyboard.press('Enter');
  await expect(text(neighbour, '오늘 저녁 같이 드실 분?')).toBeVisible();

  await server.advance(6 * DAY);
  await page.context().clock.setSystemTime(server.ctx.clock.now());
  await page.goto('/');
  await button(page, '서울 홈으로 돌아가기').click();
  await expect(button(page, '도시 바꾸기: 서울')).toBeVisible();
  await button(page, /^알림/).click();
  await expect(text(page, '베를린 여행이 끝나서 여행자 라운지에서 나왔어요.')).toBeVisible();
});

test('a resident opens up to questions, is found by a visitor, and is a traveller elsewhere', async ({
  server,
  open,
}) => {
  const visitor = await server.member({ ...FROM_SEOUL, status: 'planning', nickname: '민지' });
  await hostMeetup(await server.member({ nickname: '하늘' }), {
    title: '퇴근하고 순두부 한 그릇',
    category: 'food',
    startLocal: '2027-01-06T19:00',
  });
  const page = await open(null);
  await signUpAsResident(page, 'seoa@example.com', '서아');
  await expect(text(page, '오늘의 번개')).toBeVisible();
  await button(page, /^질문 받기/).click();
  await choice(page, '비자').click();
  await snap(page, 'guide-settings');
  await button(page, '저장').click();
  await expect(text(page, '오늘의 번개')).toBeVisible();
  await askQuestion(visitor);
  await expect(text(page, '답변을 기다려요')).toBeVisible();
  await snap(page, 'home-resident');

  const theirs = await open(visitor, '/community');
  await expect(text(theirs, /^안멜둥 예약/)).toBeVisible();
  await snap(theirs, 'community');
  await button(theirs, '질문을 받는 거주민').click();
  await expect(text(theirs, '서아')).toBeVisible();
  await snap(theirs, 'guides');

  await pickRegion(page, '도시 바꾸기', '파리');
  await expect(text(page, /^여행자$/)).toBeVisible();
  await expect(text(page, '파리의 첫 모임을 열어 볼까요?')).toBeVisible();
  await snap(page, 'home-empty');
  await button(page, /^도시 바꾸기/).click();
  await expect(page.getByRole('radio').first()).toHaveText(/베를린/);
  await page.getByRole('radio').first().click();
  await expect(text(page, '오늘의 번개')).toBeVisible();
});

test('authors edit and delete their own questions and answers', async ({ server, open }) => {
  const member = await server.member();
  const question = await askQuestion(member);
  await answerQuestion(member, question);
  const page = await open(member, '/community');
  await text(page, question.title).click();
  await button(page, '메뉴').click();
  await button(page, '수정').click();
  await field(page, '제목').fill('고친 제목이에요');
  await button(page, '저장').click();
  await expect(page.getByRole('heading', { name: '고친 제목이에요' })).toBeVisible();
  await button(page, '답변 메뉴').click();
  await button(page, '수정').click();
  await field(page, '내 답변').fill('고친 답변이에요');
  await button(page, '저장').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(text(page, '고친 답변이에요')).toBeVisible();
  await button(page, '메뉴').click();
  await button(page, '삭제').click();
  await expect(text(page, '달린 답변도 함께 사라져요.')).toBeVisible();
  await button(page, '삭제').click();
  await expect(text(page, '아직 질문이 없어요')).toBeVisible();
});

test('a planner browses helpful answers by topic, then filters and searches', async ({ server, open }) => {
  const [planner, local] = [await server.member({ ...FROM_SEOUL, status: 'planning' }), await server.member()];
  const flat = await askQuestion(planner, { topic: 'housing', title: '슈파 없이 집을 구할 수 있나요?' });
  await markHelpful(planner, await answerQuestion(local, flat));
  const visa = await askQuestion(planner);
  const page = await open(planner);
  await button(page, /^집 구하기/).click();
  await button(page, '도움이 된 답변 더 보기').click();
  await expect(choice(page, '집 구하기')).toBeChecked();
  const listed = (title: string) => page.getByRole('link', { name: title });
  await expect(listed(flat.title)).toBeVisible();
  await expect(listed(visa.title)).toHaveCount(0);
  await choice(page, '집 구하기').click();
  await choice(page, '도움이 된 답변').click();
  await button(page, '검색').click();
  await field(page, '검색').fill('안멜둥');
  await expect(listed(flat.title)).toHaveCount(0);
  await expect(listed(visa.title)).toBeVisible();
});

test('a resident who looks at another city adds trip dates from Home, and changes them', async ({ server, open }) => {
  const page = await open(await server.member({ currentRegionId: 'fr-paris' }));
  await button(page, '여행 날짜 적기').click();
  await button(page, '저장').click();
  await expect(button(page, '파리 1.6 – 1.9')).toBeVisible();
  await expect(text(page, '머무는 동안 열리는 모임이 아직 없어요')).toBeVisible();
  await button(page, '일정 고치기').click();
  await page.getByRole('link', { name: '파리' }).click();
  await page.getByLabel('떠나는 날').fill('2027-01-12');
  await button(page, '저장').click();
  await expect(page.getByRole('link', { name: '파리 1.6 – 1.12' })).toBeVisible();
});
