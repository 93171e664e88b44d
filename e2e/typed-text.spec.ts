import type { Page } from '@playwright/test';
import { postListing, quickPost, writeArticle } from '../server/src/testing/community';
import { hostMeetup } from '../server/src/testing/meetups';
import { askQuestion } from '../server/src/testing/questions';
import { button, choice, expect, field, snap, test, text } from './support/fixtures';

/** Keeps the browser from leaving for another site, and gives a function that lists where it would have gone. */
async function catchOpenedLinks(page: Page) {
  await page.evaluate(() => {
    window.opened = [];
    window.open = (url) => void window.opened.push(url);
  });
  return () => page.evaluate(() => window.opened.map(decodeURI));
}

test('a typed currency switches the form, or makes it ask which dollar', async ({ server, open }) => {
  const page = await open(await server.member(), '/listings/new?board=secondhand');
  await field(page, '제목').fill('전기장판');
  await field(page, '내용').fill('한 철 썼어요.');
  await field(page, '가격').fill('무료');
  await expect(text(page, '이렇게 올라가요: 나눔')).toBeVisible();
  await field(page, '가격').clear();
  await field(page, '가격').pressSequentially('5만원');
  await expect(text(page, '이렇게 올라가요: ₩50,000')).toBeVisible();
  await expect(choice(page, 'KRW')).toBeChecked();

  await field(page, '가격').fill('$100');
  await expect(text(page, '어느 나라 달러인가요?')).toBeVisible();
  await snap(page, 'which-dollar');
  await button(page, '올리기').click();
  await expect(page.getByRole('alert')).toContainText('고른 통화(KRW)가 달라요');
  await choice(page, 'CAD').click();
  await expect(text(page, '이렇게 올라가요: CA$100.00')).toBeVisible();
  await button(page, '올리기').click();
  await expect(text(page, /^CA\$100.00$/)).toBeVisible();
});

test("a member's link shows its host first, and a bank account brings a warning", async ({ server, open }) => {
  const url = 'https://example.com/search?q=한인마트&page=2';
  const body = `${url}에서 보세요. 국민 000000-00-123456 입금 후 카톡으로 연락 주세요`;
  const author = await server.member();
  const pages = [
    `/listings/${(await postListing(author, { body })).id}`,
    `/meetups/${(await hostMeetup(author, { description: body })).id}`,
    `/quick-posts/${(await quickPost(author, { text: body })).id}`,
    `/questions/${(await askQuestion(author, { body })).id}`,
  ];
  const page = await open(await server.member());
  for (const path of pages) {
    await page.goto(path);
    const opened = await catchOpenedLinks(page);
    if (!path.startsWith('/questions')) {
      await expect(text(page, '계좌로 보낸 돈은')).toBeVisible();
      await expect(text(page, '다른 메신저로')).toBeVisible();
    }
    await snap(page, `links-${path.split('/')[1]}`);
    await page.getByRole('link', { name: url, exact: true }).click();
    await expect(page.getByRole('dialog').getByRole('heading')).toHaveText('example.com');
    await snap(page, 'link-host');
    expect(await opened()).toEqual([]);
    await button(page, '열기').click();
    await expect.poll(opened).toEqual([url]);
  }
});

test('an article shows bold, dates and contacts as its editor meant them', async ({ server, open }) => {
  const bodyMarkdown =
    '**주의:**3일 안에 내세요\n\n2027. 3. 1. 개강\n\n[전화](tel:+49-30-000) 또는 help@example.com, www.example.com에서';
  const editor = await server.member({ role: 'editor' });
  const page = await open(editor, `/articles/${(await writeArticle(editor, { bodyMarkdown })).id}`);
  await expect(text(page, /^주의:$/).last()).toHaveCSS('font-weight', '700');
  await expect(text(page, '2027. 3. 1. 개강')).toBeVisible();
  await expect(page.getByRole('link')).toHaveText(['전화', 'help@example.com', 'www.example.com']);
  await snap(page, 'article-contacts');
});

test('the city picker finds a town through the server, and plain names without it', async ({ server, open }) => {
  const page = await open(await server.member());
  await button(page, /^도시 바꾸기/).click();
  await field(page, '도시 검색').fill('보스톤');
  await expect(page.getByRole('radio').first()).toContainText('보스턴');
  await page.context().setOffline(true);
  await field(page, '도시 검색').fill('플러싱');
  await expect(page.getByRole('radio').first()).toContainText('뉴욕');
  await page.context().setOffline(false);
  await field(page, '도시 검색').fill('Göttingen');
  await expect(text(page, '독일 · Göttingen에서 94km')).toBeVisible();
  await snap(page, 'town-search');
  await page.getByRole('radio', { name: /하노버/ }).click();
  await expect(button(page, '도시 바꾸기: 하노버')).toBeVisible();
});
