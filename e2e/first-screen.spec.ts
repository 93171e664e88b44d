import type { Page } from '@playwright/test';
import { hostMeetup } from '../server/src/testing/meetups';
import { button, expect, test, text } from './support/fixtures';

/** Holds the matching requests. `asked` resolves when the first has been made, and `release` lets them through. */
async function hold(page: Page, url: RegExp) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(url, (route) => released.then(() => route.continue()));
  return { asked: page.waitForRequest(url, { timeout: 60_000 }), release };
}

test("a member can read a shared meetup all through the app's start", async ({ server, open }) => {
  const meetup = await hostMeetup(await server.member(), { description: '호숫가를 한 바퀴 걸어요.' });
  const page = await open(await server.member(), 'about:blank');
  const steps = [];
  for (const url of [/\/index-\w+\.js/, /\/api\/me$/, /\/deferred-\w+\.js/, new RegExp(`/api/meetups/${meetup.id}$`)])
    steps.push(await hold(page, url));

  await page.goto(`/meetups/${meetup.id}`, { waitUntil: 'commit' });
  for (const { asked, release } of steps) {
    await asked;
    await expect(text(page, '호숫가를 한 바퀴 걸어요.')).toBeVisible();
    await expect(text(page, '앱을 여는 중이에요…')).toBeVisible();
    await expect(text(page, '가입하고 참가하기')).toBeHidden();
    release();
  }
  await expect(button(page, /^참가/).first()).toBeVisible();
  await expect(text(page, '앱을 여는 중이에요…')).toBeHidden();
});

test('Home is asked for together with the account, and is drawn without the second download', async ({
  server,
  open,
}) => {
  await hostMeetup(await server.member(), { title: '똠얌꿍 먹을 사람' });
  const page = await open(await server.member(), 'about:blank');
  const [account, code] = [await hold(page, /\/api\/me$/), await hold(page, /\/deferred-\w+\.js/)];
  await Promise.all([page.waitForResponse(/\/api\/home/), page.goto('/', { waitUntil: 'commit' })]);

  // The title has a rare syllable, whose piece of the font is fetched only now.
  const piece = page.waitForResponse(/\/title-\w+-\w+\.\w+\.woff2/);
  account.release();
  await expect(text(page, '똠얌꿍 먹을 사람').first()).toBeVisible();
  expect((await piece).status()).toBe(200);
  await code.asked;
  code.release();
});
