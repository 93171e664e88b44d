import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import type { Browser } from '@playwright/test';
import { hostMeetup } from '../server/src/testing/meetups';
import type { TestMember, TestServer } from '../server/src/testing/test-server';
import { button, expect, snap, tab, test, text } from './support/fixtures';

const SECRET = '우리끼리만 아는 이야기';

const withSentry = test.extend<{ receiver: { dsn: string; bodies: string[] } }>({
  receiver: async ({}, use) => {
    const bodies: string[] = [];
    const http = createServer(async (request, response) => {
      bodies.push(await readText(request));
      response.writeHead(200, { 'access-control-allow-origin': '*' }).end('{}');
    });
    await new Promise<void>((resolve) => http.listen(0, '127.0.0.1', resolve));
    await use({ dsn: `http://key@127.0.0.1:${(http.address() as AddressInfo).port}/1`, bodies });
    http.close();
  },
  environment: ({ receiver }, use) => use({ SENTRY_DSN: receiver.dsn }),
});

/** Not through `open`, which fails a test on any error in the page. */
async function openToCrash(browser: Browser, server: TestServer, member: TestMember) {
  const origins = [{ origin: server.url, localStorage: [{ name: 'token', value: member.token }] }];
  const context = await browser.newContext({ baseURL: server.url, storageState: { cookies: [], origins } });
  await context.clock.setSystemTime(server.ctx.clock.now());
  const page = await context.newPage();
  const { id } = await hostMeetup(member);
  // An answer that the meetup page cannot draw.
  await page.route(`**/api/meetups/${id}`, (route) => route.fulfill({ json: {} }));
  return { page, brokenPath: `/meetups/${id}` };
}

test('a screen that throws offers a way back, and Sentry stays unloaded', async ({ browser, server }) => {
  const { page, brokenPath } = await openToCrash(browser, server, await server.member());
  const requests: string[] = [];
  page.context().on('request', (request) => requests.push(request.url()));
  await page.goto(brokenPath);
  await expect(text(page, '화면을 보여 드리지 못했어요')).toBeVisible();
  await snap(page, 'crashed');
  await button(page, '처음으로').click();
  await expect(tab(page, '모임')).toBeVisible();
  expect(requests.filter((url) => !url.startsWith(server.url) || /sentry/i.test(url))).toEqual([]);
  await page.context().close();
});

withSentry("reports carry the member's id and none of their words", async ({ browser, server, receiver }) => {
  const member = await server.member();
  const { page, brokenPath } = await openToCrash(browser, server, member);
  const reports = () => receiver.bodies.filter((body) => body.includes('"exception"'));
  await page.goto(`${brokenPath}?q=${SECRET}`);
  await expect.poll(reports).toHaveLength(1);

  await page.evaluate(async (words) => {
    console.log(words);
    await fetch(`/api/regions?q=${words}`);
    for (const thrown of [new RangeError(words), { text: words }]) {
      setTimeout(() => {
        throw thrown;
      });
    }
  }, SECRET);
  await expect.poll(reports).toHaveLength(3);

  const events = reports().map((body) => JSON.parse(body.trim().split('\n').at(-1)!));
  expect(events.map(({ user }) => user)).toEqual(Array(3).fill({ id: member.id }));
  expect(events[0].exception.values[0].stacktrace.frames.length).toBeGreaterThan(0);
  for (const words of [SECRET, encodeURI(SECRET), member.email, member.user.nickname!, member.token, 'breadcrumbs"'])
    expect(receiver.bodies.join()).not.toContain(words);
  await page.context().close();
});

withSentry(
  'a crash is reported before the server has answered, from the second start on',
  async ({ browser, server, receiver }) => {
    const { page, brokenPath } = await openToCrash(browser, server, await server.member());
    await page.goto('/');
    await expect.poll(() => page.evaluate(() => localStorage.getItem('sentry-dsn'))).toBe(receiver.dsn);
    await page.route('**/api/config', () => undefined);
    await page.goto(brokenPath);
    await expect.poll(() => receiver.bodies.join()).toContain('"exception"');
    await page.context().close();
  },
);
