import { notificationRoutes } from '@hanin/contract/notifications';
import { postRoutes } from '@hanin/contract/posts';
import { HOUR } from '@hanin/contract/time';
import { quickPost } from '../server/src/testing/community';
import { inboxOf } from '../server/src/testing/notifications';
import { uploadPhoto } from '../server/src/testing/photos';
import { button, choice, expect, field, snap, test, text } from './support/fixtures';
import { restartOffline, WITH_SERVICE_WORKER } from './support/offline';

const FEED = '/community?pane=posts';

test('check 8: a quick post from 49 hours ago is not in the feed, nor in a cached one', async ({ server, open }) => {
  const author = await server.member({ nickname: '하늘' });
  const start = server.ctx.clock.now().getTime();
  await quickPost(author, { text: '그제 올린 소식' });
  server.setTime(start + 2 * HOUR);
  await quickPost(author, { text: '한 시간 남은 소식' });
  server.setTime(start + 49 * HOUR);
  await quickPost(author, { text: '방금 올린 소식', photoUrl: await uploadPhoto(server, author) });

  const page = await open(await server.member(), FEED, WITH_SERVICE_WORKER);
  await expect(text(page, '한 시간 남은 소식')).toBeVisible();
  await expect(text(page, '그제 올린 소식')).toBeHidden();
  await snap(page, 'posts');

  await page.clock.setSystemTime(start + 51 * HOUR);
  await restartOffline(page, '한 시간 남은 소식');
  await expect(text(page, '방금 올린 소식')).toBeVisible();
  await expect(text(page, '한 시간 남은 소식')).toBeHidden();
});

test('check 9: a third urgent post is refused with the limit, and the draft stays', async ({ server, open }) => {
  const neighbour = await server.member();
  const page = await open(await server.member({ nickname: '도윤' }), FEED);
  async function postUrgently(words: string) {
    await button(page, '소식 올리기').click();
    await field(page, '내용').fill(words);
    await choice(page, '긴급 소식이에요').click();
    await button(page, '올리기').click();
  }

  for (const words of ['오늘 S반 파업, 공항은 버스로 가세요', '알렉산더 광장역이 통제됐어요']) {
    await postUrgently(words);
    await expect(field(page, '내용')).toBeHidden();
    await expect(text(page, words)).toBeVisible();
  }
  await postUrgently('세 번째 소식');
  await expect(page.getByRole('alert')).toContainText('긴급 소식은 24시간에 2번까지');
  await expect(field(page, '내용')).toHaveValue('세 번째 소식');
  await snap(page, 'post-form');

  await choice(page, '긴급 소식이에요').click();
  await button(page, '올리기').click();
  await expect(field(page, '내용')).toBeHidden();
  await expect(text(page, '세 번째 소식')).toBeVisible();
  const top = async (words: string) => (await text(page, words).boundingBox()).y;
  await expect.poll(async () => (await top('S반 파업')) < (await top('세 번째 소식'))).toBe(true);
  await snap(page, 'posts-urgent');

  const alerts = await inboxOf(neighbour);
  expect(alerts).toHaveLength(2);
  await expect(text(await open(neighbour, alerts[0].link), '알렉산더 광장역이 통제됐어요')).toBeVisible();

  await button(text(page, '알렉산더 광장역').locator('..'), '메뉴').click();
  await text(page.getByRole('dialog'), '삭제').click();
  await button(page.getByRole('dialog'), '삭제').click();
  await expect(text(page, '알렉산더 광장역')).toBeHidden();
});

for (const path of ['/', '/community?pane=posts']) {
  test(`an urgent post appears on an open screen, also with its alerts off: ${path}`, async ({ server, open }) => {
    const [author, reader] = [await server.member(), await server.member()];
    await reader.call(notificationRoutes.changeSettings, { body: { urgent: false } });
    await author.call(postRoutes.create, { body: { text: '날씨가 좋네요' } });
    const page = await open(reader, path);
    await expect(text(page, '날씨가 좋네요')).toBeVisible();
    await page.waitForLoadState('networkidle');
    await author.call(postRoutes.create, { body: { text: '중앙역이 통제됐어요', urgent: true } });
    await expect(text(page, '중앙역이 통제됐어요')).toBeVisible();
  });
}
