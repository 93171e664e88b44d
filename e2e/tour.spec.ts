import { createRequire } from 'node:module';
// Every screen in every state. SCREENSHOT_DIR saves a picture of each in both languages, both schemes and three
// sizes. TOUR_SCREENS and TOUR_LOOKS narrow that by regular expression, as in `^settings` and `dark-320`.
import { commonErrors } from '@hanin/contract/errors';
import type { Language } from '@hanin/contract/language';
import type { Locator, Page } from '@playwright/test';
import type { TestServer } from '../server/src/testing/test-server';
import { button, expect, test, text } from './support/fixtures';
import { stopsFor, type Stop } from './support/tour';
import { enlargeText, inspect, wear, type Look } from './support/tour/inspect';
import { longestScene } from './support/tour/longest';
import { emptyScene, sampleScene, type Scene } from './support/tour/scenes';

// The app's package is not an ES module, so Playwright can load its files only through `require`.
const { SCREENS } = createRequire(import.meta.url)('../mobile/src/navigation/screens.ts');

const { SCREENSHOT_DIR, TOUR_SCREENS = '' } = process.env;

const READERS = {
  ko: { locale: 'ko-KR', look: { scheme: 'light', size: '390' }, letters: '가나다라마바사아자차' },
  en: { locale: 'en-US', look: { scheme: 'dark', size: '320' }, letters: 'Wm' },
} satisfies Record<Language, { locale: string; look: Look; letters: string }>;

/** What a screen asks the server for, as opposed to what the whole app needs in order to start. */
const SCREEN_DATA = /\/api\/(?!(me|regions|health)(\?|$))/;

const skeletons = (page: Page): Locator => page.getByRole('progressbar');
const retries = (page: Page): Locator => button(page, /^(다시 시도|Try again)$/);

type Visit = (page: Page, stop: Stop, check: (state: string) => Promise<void>) => Promise<void>;

async function arrive(page: Page, href: string): Promise<void> {
  await page.goto(href);
  await expect(page.getByRole('button').or(page.getByRole('heading')).first()).toBeVisible();
}

async function settle(page: Page): Promise<void> {
  await expect(skeletons(page)).toHaveCount(0);
  await expect(retries(page)).toHaveCount(0);
}

function showing(state: string): Visit {
  return async (page, { href }, check) => {
    await arrive(page, href);
    await settle(page);
    await check(state);
  };
}

/** The server is slow, then fails, then answers, and then the network goes. */
const throughFaults: Visit = async (page, { href, loads }, check) => {
  if (loads) {
    let fail = (): void => undefined;
    const failure = new Promise<void>((resolve) => (fail = resolve));
    await page.route(SCREEN_DATA, async (route) => {
      await failure;
      const { code, status, ko, en } = commonErrors.internal;
      const message = route.request().headers()['accept-language'] === 'ko' ? ko : en;
      await route.fulfill({ status, json: { error: { code, message } } });
    });
    await arrive(page, href);
    await expect(skeletons(page).first()).toBeVisible();
    await check('loading');

    fail();
    await expect(retries(page).first()).toBeVisible();
    await expect(skeletons(page)).toHaveCount(0);
    await check('error');

    await page.unrouteAll({ behavior: 'wait' });
    await expect(async () => {
      if (await retries(page).count()) await retries(page).first().click({ timeout: 2000 });
      expect(await retries(page).or(skeletons(page)).count()).toBe(0);
    }).toPass({ intervals: [150], timeout: 15_000 });
  } else await arrive(page, href);
  await settle(page);
  await check('sample');

  await page.context().setOffline(true);
  await expect(text(page, /오프라인이에요|You are offline/)).toBeVisible();
  await check('offline');
  await page.context().setOffline(false);
};

const atLargeText: Visit = async (page, { href }, check) => {
  await arrive(page, href);
  await settle(page);
  await enlargeText(page, 2);
  await check('large-text');
};

interface Tour {
  title: string;
  scene: (server: TestServer, letters: string) => Promise<Scene>;
  visit: Visit;
  /** The languages that run when no pictures are asked for. */
  always: Language[];
  /** The screens are dealt out to this many tests, which run side by side. Each sets the scene up again. */
  parts: number;
}

const TOURS: Tour[] = [
  {
    title: 'loads, fails, retries and goes offline',
    scene: sampleScene,
    visit: throughFaults,
    always: ['ko'],
    parts: 3,
  },
  { title: 'shows an empty city', scene: emptyScene, visit: showing('empty'), always: ['en'], parts: 2 },
  { title: 'holds the longest texts', scene: longestScene, visit: showing('longest'), always: ['en'], parts: 2 },
  { title: 'holds text at twice its size', scene: sampleScene, visit: atLargeText, always: [], parts: 2 },
];

const RUNS = TOURS.flatMap((tour) => {
  const parts = TOUR_SCREENS ? 1 : tour.parts;
  const languages: Language[] = SCREENSHOT_DIR ? ['ko', 'en'] : tour.always;
  return languages.flatMap((language) =>
    Array.from({ length: parts }, (_, part) => ({ ...tour, language, part, parts })),
  );
});

for (const { title, scene: setUp, visit, language, part, parts } of RUNS) {
  test(`every screen ${title}: ${language}, part ${part + 1} of ${parts}`, async ({ server, open }) => {
    test.setTimeout(SCREENSHOT_DIR ? 0 : 1_200_000);
    const { locale, look, letters } = READERS[language];
    const scene = await setUp(server, letters);
    const stops = stopsFor(SCREENS, scene).filter(
      ({ name }, index) => index % parts === part && new RegExp(TOUR_SCREENS).test(name),
    );

    for (const as of new Set(stops.map((stop) => stop.as))) {
      const page = await open(as && scene.cast[as], 'about:blank', { locale });
      // A saved copy would stand in for the loading and failed states.
      await page.addInitScript(() => location.host && localStorage.removeItem('queries'));
      await wear(page, look);
      for (const stop of stops.filter((each) => each.as === as)) {
        await test.step(stop.name, () =>
          visit(page, stop, (state) => inspect(page, look, `${state}/${language}`, stop.name)),
        );
      }
      await page.close();
    }
  });
}

const BESIDE_A_LIST = /^(meetups|chats|moderation|(meetups|rooms|moderation)\/\W?id\W?)$/;

test('the screens that share a wide window pass axe and fit', async ({ server, open }) => {
  const look: Look = { scheme: 'light', size: 'desktop' };
  const scene = await sampleScene(server);
  const stops = stopsFor(SCREENS, scene).filter(({ name }) => BESIDE_A_LIST.test(name));
  expect(stops).toHaveLength(6);
  for (const { as, href, name } of stops) {
    const page = await open(as && scene.cast[as], 'about:blank');
    await wear(page, look);
    await arrive(page, href);
    await settle(page);
    await inspect(page, look, 'wide/ko', name);
    await page.close();
  }
});
