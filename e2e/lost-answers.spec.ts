import { meetupRoutes } from '@hanin/contract/meetups';
import { postRoutes } from '@hanin/contract/posts';
import { answerRoutes, questionRoutes } from '@hanin/contract/questions';
import type { Page } from '@playwright/test';
import { button, choice, expect, field, test, text } from './support/fixtures';
import { fillMeetup } from './support/meetups';

/** The next request to the path reaches the server, but its answer does not come back. */
const loseNextAnswer = (page: Page, path: string) =>
  page.route(`**/api${path}`, (route) => route.fetch().then(() => route.abort()), { times: 1 });

const FORMS = [
  { list: meetupRoutes.list, name: '제목', submit: '모임 열기' },
  { list: questionRoutes.list, name: '제목', submit: '질문 올리기' },
  { list: postRoutes.list, name: '내용', submit: '올리기' },
];

for (const { list, name, submit } of FORMS) {
  test(`a draft changed after a lost answer is stored once, as changed: ${list.path}`, async ({ server, open }) => {
    const member = await server.member();
    const page = await open(member, `${list.path}/new`);
    if (list === meetupRoutes.list) await fillMeetup(page, '');
    await field(page, name).fill('처음에 쓴 내용이에요');
    await loseNextAnswer(page, list.path);
    await button(page, submit).click();
    await expect.poll(async () => (await member.call(list, { query: {} })).items).toHaveLength(1);

    await page.reload();
    await field(page, name).fill('고쳐서 쓴 내용이에요');
    await button(page, submit).click();
    await expect(field(page, name)).toBeHidden();
    // Home, in the tab behind, shows a quick post too.
    await expect(text(page, '고쳐서 쓴 내용이에요').last()).toBeVisible();
    const { items } = await member.call(list, { query: {} });
    expect(items.map((item) => item.title ?? item.text)).toEqual(['고쳐서 쓴 내용이에요']);
  });
}

test('an answer sent again from its kept draft is stored once', async ({ server, open }) => {
  const member = await server.member();
  const body = { regionId: 'de-berlin', audience: 'residents', title: '일요일에 여는 마트가 있나요?' };
  const { id } = await (await server.member()).call(questionRoutes.create, { body });
  const answers = async () => (await member.call(answerRoutes.list, { query: { questionId: id } })).items;
  const page = await open(member, `/questions/${id}`);
  await button(page, '답변하기').click();
  await field(page, '내 답변').fill('중앙역 마트는 열어요');
  await loseNextAnswer(page, '/answers');
  await button(page, '답변 올리기').click();
  await expect(text(page, '서버에 연결할 수 없어요')).toBeVisible();
  await button(page, '닫기').click();

  await button(page, '답변하기').click();
  await button(page, '답변 올리기').click();
  await expect(field(page, '내 답변')).toBeHidden();
  expect(await answers()).toMatchObject([{ body: '중앙역 마트는 열어요', editedAt: null }]);
});

test("the day's second urgent post can be corrected after a lost answer", async ({ server, open }) => {
  const member = await server.member();
  await member.call(postRoutes.create, { body: { text: '도로 통제', urgent: true } });
  const page = await open(member, '/quick-posts/new');
  await field(page, '내용').fill('지하철 파엄');
  await choice(page, '긴급 소식이에요').click();
  await loseNextAnswer(page, '/quick-posts');
  await button(page, '올리기').click();
  await expect(text(page, '서버에 연결할 수 없어요')).toBeVisible();

  await field(page, '내용').fill('지하철 파업');
  await button(page, '올리기').click();
  await expect(field(page, '내용')).toBeHidden();
  const { items } = await member.call(postRoutes.list, { query: {} });
  expect(items.map((post) => post.urgent && post.text).sort()).toEqual(['도로 통제', '지하철 파업']);
});
