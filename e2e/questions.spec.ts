import { answerQuestion, askQuestion } from '../server/src/testing/questions';
import { button, expect, field, snap, tab, test, text } from './support/fixtures';

test('the first question of a city is asked from the empty list, answered, edited and deleted', async ({
  server,
  open,
}) => {
  const asker = await open(await server.member(), '/community');
  await expect(text(asker, '아직 질문이 없어요')).toBeVisible();
  await button(asker, '질문하기').click();
  await field(asker, '제목').fill('김장 배추는 어디서 사나요?');
  await button(asker, '질문 올리기').click();
  await expect(text(asker, '아직 답변이 없어요')).toBeVisible();

  const neighbour = await open(await server.member(), new URL(asker.url()).pathname);
  await button(neighbour, '답변하기').click();
  await expect(field(neighbour, '내 답변')).toBeFocused();
  await neighbour.keyboard.insertText('한인 마트에 있어요');
  await snap(neighbour, 'answer-sheet');
  await button(neighbour, '답변 올리기').click();
  await button(neighbour, '답변 메뉴').click();
  await button(neighbour, '수정').click();
  await field(neighbour, '내 답변').fill('11월에 한인 마트에 들어와요');
  await button(neighbour, '저장').click();
  await expect(text(asker, '11월에 한인 마트에 들어와요')).toBeVisible();

  await button(asker, '메뉴').click();
  await button(asker, '삭제').click();
  await expect(text(asker, '달린 답변도 함께 사라져요.')).toBeVisible();
  await snap(asker, 'delete-question');
  await button(asker, '삭제').click();
  await expect(text(asker, '아직 질문이 없어요')).toBeVisible();
});

test('a question stays readable when its answers fail to load', async ({ server, open }) => {
  const question = await askQuestion(await server.member());
  const answer = await answerQuestion(await server.member(), question);
  const page = await open(await server.member(), '/profile');
  await page.route('**/api/answers?*', (route) =>
    route.fulfill({ status: 500, json: { error: { code: 'internal', message: '문제가 생겼어요.' } } }),
  );
  await page.goto(`/questions/${question.id}`);
  await expect(button(page, '다시 시도')).toBeVisible();
  await expect(page.getByRole('heading', { name: question.title })).toBeVisible();
  await page.unrouteAll();
  await button(page, '다시 시도').click();
  await expect(text(page, answer.body)).toBeVisible();
});

test('the search in the header narrows the questions, and ends with its box', async ({ server, open }) => {
  const member = await server.member();
  for (const title of ['소아과 추천해 주세요', '치과 보험이 되나요?']) await askQuestion(member, { title });
  const page = await open(member, '/community');
  await button(page, '검색').click();
  await field(page, '검색').fill('치과');
  await expect(text(page, '소아과 추천해 주세요')).toBeHidden();
  await expect(text(page, '치과 보험이 되나요?')).toBeVisible();
  await snap(page, 'question-search');
  await tab(page, '매거진').click();
  await expect(field(page, '검색')).toBeHidden();
  await tab(page, '질문').click();
  await expect(text(page, '소아과 추천해 주세요')).toBeVisible();
});
