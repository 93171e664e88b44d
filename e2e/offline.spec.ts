import { articleRoutes } from '@hanin/contract/magazine';
import { postRoutes } from '@hanin/contract/posts';
import { questionRoutes } from '@hanin/contract/questions';
import type { Page } from '@playwright/test';
import { hostMeetup } from '../server/src/testing/meetups';
import { uploadPhoto } from '../server/src/testing/photos';
import { button, expect, snap, tab, test, text } from './support/fixtures';
import { restartOffline, untilSaved, WITH_SERVICE_WORKER } from './support/offline';

test.use(WITH_SERVICE_WORKER);

const banner = (page: Page) => text(page, '오프라인이에요');

test('with no network the app starts, shows the saved feed and recovers', async ({ server, open }) => {
  const meetup = await hostMeetup(await server.member());
  const page = await open(await server.member(), '/meetups');
  await restartOffline(page, meetup.title);

  await expect(text(page, meetup.title)).toBeVisible();
  await expect(banner(page)).toBeVisible();
  await expect(button(page, '모임 만들기').first()).toBeDisabled();
  await snap(page, 'offline-start');

  await page.context().setOffline(false);
  await expect(banner(page)).toHaveCount(0);
  await expect(button(page, '모임 만들기').first()).toBeEnabled();
});

test('Home and the community feeds each open from their saved copy', async ({ server, open }) => {
  const [author, regionId] = [await server.member({ role: 'editor' }), 'de-berlin'];
  const [post, question, article] = ['오늘 S반 파업이에요', '일요일에 여는 마트가 있나요?', '겨울 베를린 산책길'];
  await author.call(postRoutes.create, { body: { text: post, urgent: true } });
  await author.call(questionRoutes.create, { body: { regionId, audience: 'residents', title: question } });
  await author.call(articleRoutes.create, {
    body: { regionId, title: article, bodyMarkdown: '걸어요', state: 'published' },
  });
  const feeds = [
    ['/', '/home', post],
    ['/community?pane=questions', '/questions', question],
    ['/community?pane=posts', '/quick-posts', post],
    ['/community?pane=magazine', '/articles', article],
  ];

  const page = await open(await server.member());
  for (const [path, route] of feeds) {
    await page.goto(path);
    await untilSaved(page, `"${route}"`);
  }
  await page.context().setOffline(true);
  for (const [path, , words] of feeds) {
    await page.goto(path);
    await expect(text(page, words).first()).toBeVisible();
    await expect(banner(page)).toBeVisible();
  }
});

test('with the network up and the server down, a saved meetup shows and cannot be joined', async ({ server, open }) => {
  const meetup = await hostMeetup(await server.member());
  const page = await open(await server.member(), `/meetups/${meetup.id}`);
  await expect(button(page, '참가하기')).toBeEnabled();
  await untilSaved(page, meetup.title);

  const port = Number(new URL(server.url).port);
  server.http.server.close();
  server.http.server.closeAllConnections();
  await page.reload();
  await expect(text(page, meetup.title).first()).toBeVisible();
  await expect(banner(page)).toBeVisible();
  await expect(button(page, '참가하기')).toBeDisabled();

  server.http.server.listen(port, '127.0.0.1');
  await expect(button(page, '참가하기')).toBeEnabled();
});

test('a slow feed shows skeletons, then offers a retry at 15 seconds', async ({ server, open }) => {
  const meetup = await hostMeetup(await server.member());
  const page = await open(await server.member(), '/profile');
  await page.route('**/api/meetups?*', () => undefined);
  await expect(button(page, '설정')).toBeVisible();
  await expect(page.getByRole('progressbar', { name: '불러오는 중' })).toHaveCount(0);
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 5_000));
  await Promise.all([page.waitForRequest('**/api/meetups?*'), tab(page, '모임').click()]);
  const skeleton = page.getByRole('progressbar', { name: '불러오는 중' });
  await expect(skeleton).toBeVisible();
  await page.clock.runFor(14_000);
  await expect(skeleton).toBeVisible();
  await page.clock.runFor(1_500);
  await expect(text(page, '응답이 너무 늦어요')).toBeVisible();
  await page.clock.resume();

  await page.unrouteAll();
  await button(page, '다시 시도').click();
  await expect(text(page, meetup.title)).toBeVisible();
});

test('a server that hangs brings the banner once a request has timed out', async ({ server, open }) => {
  const meetup = await hostMeetup(await server.member());
  const page = await open(await server.member(), '/meetups', { serviceWorkers: 'block' });
  await expect(text(page, meetup.title)).toBeVisible();
  await page.route('**/api/**', () => undefined);
  await text(page, meetup.title).click();
  await expect(banner(page)).toBeVisible({ timeout: 20_000 });

  await page.unrouteAll();
  await expect(button(page, '참가하기')).toBeEnabled({ timeout: 20_000 });
  await expect(banner(page)).toHaveCount(0);
});

test("the browser's copy of the app holds no answer from the API and no photo", async ({ server, open }) => {
  const member = await server.member();
  const photo = await uploadPhoto(server, member);
  const page = await open(member);
  await untilSaved(page);
  const kept = await page.evaluate(async (path) => {
    await Promise.all([fetch(path), fetch('/api/regions')]);
    const [name] = await caches.keys();
    return (await (await caches.open(name)).keys()).map(({ url }) => new URL(url).pathname);
  }, photo);
  expect(kept).toEqual(expect.arrayContaining(['/index.html', expect.stringMatching(/title\.\w+\.woff2/)]));
  expect(kept.filter((path) => /^\/(api|media)\//.test(path))).toEqual([]);
});
