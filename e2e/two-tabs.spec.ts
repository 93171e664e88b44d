import { postRoutes } from '@hanin/contract/posts';
import type { Page } from '@playwright/test';
import { button, expect, field, test } from './support/fixtures';

async function secondTab(page: Page) {
  const tab = await page.context().newPage();
  await tab.goto(page.url());
  return tab;
}

test('a message sent from one tab leaves the box in both', async ({ server, open }) => {
  const first = await open(await server.member(), `/rooms/with/${(await server.member()).id}`);
  await field(first, '메시지 보내기').fill('안녕하세요');
  const second = await secondTab(first);
  await expect(field(second, '메시지 보내기')).toHaveValue('안녕하세요');
  await button(second, '전송').click();
  for (const tab of [first, second]) await expect(field(tab, '메시지 보내기')).toHaveValue('');
});

test('a draft posted from one tab leaves the other, whose next post is a new one', async ({ server, open }) => {
  const member = await server.member();
  const first = await open(member, '/quick-posts/new');
  await field(first, '내용').fill('첫 소식');
  const second = await secondTab(first);
  await field(second, '내용').fill('첫 소식이에요');
  await expect(field(first, '내용')).toHaveValue('첫 소식이에요');
  await button(second, '올리기').click();
  await expect(field(first, '내용')).toHaveValue('');

  await field(first, '내용').fill('둘째 소식이에요');
  await button(first, '올리기').click();
  await expect(field(first, '내용')).toBeHidden();
  const { items } = await member.call(postRoutes.list, { query: {} });
  expect(items.map(({ text }) => text).sort()).toEqual(['둘째 소식이에요', '첫 소식이에요']);
});
