// Release 1.0.0 is built from the git history and used. Then today's build takes over its address and its data.
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { chatRoutes, type RoomPage } from '@hanin/contract/chat';
import { meetupRoutes } from '@hanin/contract/meetups';
import { postRoutes } from '@hanin/contract/posts';
import { test as base, chromium, type Page } from '@playwright/test';
import { buildReference, SERVER_PROGRAM } from '../../bench/reference';
import { OWN_PATHS, photoHashes, readWithItems, type Readings } from '../../server/src/testing/readings';
import { composer } from '../support/chat';
import { button, expect, field, text } from '../support/fixtures';
import { DATABASES, Installation, startWithCommunity, type Community } from './installation';
import { leaveWorkUnfinished, UNFINISHED } from './unfinished-work';

interface Fixtures {
  folder: string;
  install(database: (typeof DATABASES)[number]): Promise<Installation>;
  /** Quits the browser if it is running, and starts it on the same profile. */
  restartBrowser(baseURL: string): Promise<Page>;
}

const test = base.extend<Fixtures>({
  folder: async ({ browserName }, use) => {
    const folder = mkdtempSync(join(tmpdir(), `hanin-upgrade-${browserName}-`));
    await use(folder);
    rmSync(folder, { recursive: true });
  },
  install: async ({ folder }, use) => {
    const sites: Installation[] = [];
    await use(async (database) => {
      const site = await Installation.create(join(folder, `data-${sites.length}`), database);
      sites.push(site);
      return site;
    });
    for (const site of sites) await site.stop();
  },
  restartBrowser: async ({ folder }, use) => {
    const errors: Error[] = [];
    let page: Page | undefined;
    await use(async (baseURL) => {
      await page?.context().close();
      const context = await chromium.launchPersistentContext(join(folder, 'profile'), {
        baseURL,
        serviceWorkers: 'allow',
      });
      page = await context.newPage();
      return page.on('pageerror', (error) => errors.push(error));
    });
    await page?.context().close();
    expect(errors).toEqual([]);
  },
});

let firstRelease: string;
test.beforeAll(() => {
  test.setTimeout(1_800_000);
  firstRelease = buildReference('all');
});

async function readEverything(url: string, { members }: Community): Promise<Record<string, Readings>> {
  const readings: Record<string, Readings> = {};
  for (const [name, { token }] of Object.entries(members))
    readings[name] = await readWithItems(url, token, name === 'moderator' ? ['/moderation/cases'] : OWN_PATHS);
  return readings;
}

/**
 * What today's server should give in place of these answers. A traveller's card in a direct chat now stands for their
 * home, as the changelog says, and the signature of a photo's address changes each day.
 */
function asOfToday(readings: Readings): Readings {
  const rewrite = (value: unknown, change: (key: string, each: unknown) => unknown) =>
    JSON.parse(JSON.stringify(value), change);
  const atHome = (value: unknown) =>
    rewrite(value, (key, each) => (key === 'standing' && each === 'traveller' ? 'resident' : each));
  const today = structuredClone(readings);
  for (const room of (today['/rooms'] as RoomPage | undefined)?.items.filter(({ kind }) => kind === 'direct') ?? []) {
    Object.assign(room, atHome(room));
    for (const path of [`/rooms/${room.id}/messages`, `/rooms/${room.id}/members`]) today[path] = atHome(today[path]);
  }
  return rewrite(today, (_key, each) =>
    typeof each === 'string' && each.startsWith('/media/') ? expect.stringContaining(each.split('?')[0]) : each,
  );
}

/** Returns a check that a server gives each member every answer and photo that this one gives now. */
async function remember({ url }: Installation, community: Community): Promise<(later: Installation) => Promise<void>> {
  const readings = await readEverything(url, community);
  const photos = await photoHashes(url, readings);
  expect(Object.keys(photos)).toHaveLength(4);
  return async (later) => {
    for (const [name, now] of Object.entries(await readEverything(later.url, community)))
      expect(now, name).toMatchObject(asOfToday(readings[name]));
    expect(await photoHashes(later.url, readings)).toEqual(photos);
  };
}

async function signIn(page: Page, { members }: Community): Promise<void> {
  await page.goto('/api/health');
  await page.evaluate((token) => localStorage.setItem('token', token), members.resident.token);
}

async function expectDelivered(site: Installation, { members, roomId }: Community, page: Page): Promise<void> {
  const history = async () =>
    (await members.traveller.call(chatRoutes.messages, { params: { id: roomId }, query: {} })).items.filter(
      ({ system }) => !system,
    );
  await expect
    .poll(async () => (await history()).map((message) => message.text ?? message.photoUrls.length), { timeout: 60_000 })
    .toEqual([1, '어디서 만나요?', UNFINISHED.message, 1]);
  const photos = (await history()).flatMap(({ photoUrls }) => photoUrls);
  expect(Object.keys(await photoHashes(site.url, photos))).toHaveLength(2);
  await expect(composer(page)).toHaveValue(UNFINISHED.chatDraft);
  await expect(text(page, '보내는 중')).toHaveCount(0);
}

async function expectTodaysBuild(page: Page): Promise<void> {
  const [, script] = /<script[^>]* src="([^"]+)"/.exec(readFileSync('mobile/dist/index.html', 'utf8')) ?? [];
  await expect(page.locator(`script[src="${script}"]`)).toBeAttached();
}

for (const database of DATABASES) {
  test(`an upgrade on the ${database} database keeps the server's data, and the drafts and unsent messages of a closed browser`, async ({
    install,
    restartBrowser,
  }) => {
    const site = await install(database);
    const community = await startWithCommunity(site, firstRelease);
    const { members, meetupId, roomId } = community;
    let page = await restartBrowser(site.url);
    await signIn(page, community);
    let expectNothingLost;
    await leaveWorkUnfinished(page, community, async () => {
      await page.context().setOffline(true);
      expectNothingLost = await remember(site, community);
      await site.stop();
    });
    const oldCaches = await page.evaluate(() => caches.keys());

    page = await restartBrowser(site.url);
    await site.start(SERVER_PROGRAM);
    await expectNothingLost(site);
    await page.goto(`/rooms/${roomId}`);
    await expectTodaysBuild(page);
    await expectDelivered(site, community, page);

    await test.step("today's build starts with the server down", async () => {
      const isInstalled = (old: string[]) =>
        Promise.all([caches.keys(), navigator.serviceWorker.ready]).then(
          ([names, { installing }]) => !installing && names.some((name) => !old.includes(name)),
        );
      await expect.poll(() => page.evaluate(isInstalled, oldCaches), { timeout: 60_000 }).toBe(true);
      page = await restartBrowser(site.url);
      await site.stop();
      await page.goto(`/rooms/${roomId}`);
      await expectTodaysBuild(page);
      await expect(text(page, UNFINISHED.message)).toBeVisible();
      await expect(composer(page)).toHaveValue(UNFINISHED.chatDraft);
      expect(await page.evaluate(() => caches.keys())).not.toContain(oldCaches[0]);
      await site.start(SERVER_PROGRAM);
    });

    await test.step('each draft can be sent as it was left', async () => {
      const { call } = members.resident;
      const hosted = async () =>
        (await call(meetupRoutes.mine, { query: { role: 'hosting' } })).items.map(({ title }) => title);
      await page.goto('/meetups/new');
      await expect(field(page, '제목')).toHaveValue(UNFINISHED.meetup);
      await button(page, '모임 열기').click();
      await expect.poll(hosted).toContain(UNFINISHED.meetup);

      await page.goto(`/meetups/${meetupId}/edit`);
      await expect(field(page, '제목')).toHaveValue(UNFINISHED.edit);
      await button(page, '저장').click();
      // Version 1.0.0 did not note what an edit started from, so the form asks which title to keep.
      await button(page, '내 내용 쓰기').click();
      await button(page, '저장').click();
      await expect.poll(hosted).toContain(UNFINISHED.edit);

      await page.goto('/quick-posts/new');
      await expect(field(page, '내용')).toHaveValue(UNFINISHED.post);
      await button(page, '올리기').click();
      await expect
        .poll(async () => (await call(postRoutes.list, { query: {} })).items)
        .toContainEqual(expect.objectContaining({ text: UNFINISHED.post, photoUrl: expect.any(String) }));
    });
  });

  test(`a backup of the ${database} database restores into either database`, async ({ install, folder }) => {
    const site = await install(database);
    const expectNothingLost = await remember(site, await startWithCommunity(site, firstRelease));
    const backup = join(folder, 'backup');
    await site.run([firstRelease, 'admin', 'backup', backup]);
    await site.stop();
    for (const target of DATABASES) {
      const copy = await install(target);
      await copy.run([SERVER_PROGRAM, 'admin', 'restore', backup]);
      await copy.start(SERVER_PROGRAM);
      await expectNothingLost(copy);
    }
  });
}

test("a page that stays open through the upgrade sends its messages to today's server", async ({
  install,
  restartBrowser,
}) => {
  const site = await install('PostgreSQL');
  const community = await startWithCommunity(site, firstRelease);
  const page = await restartBrowser(site.url);
  await signIn(page, community);
  await leaveWorkUnfinished(page, community, () => site.stop());
  await site.start(SERVER_PROGRAM);
  await expectDelivered(site, community, page);
});
