import { AxeBuilder } from '@axe-core/playwright';
import { authRoutes } from '@hanin/contract/auth';
import { callerFor } from '../server/src/api-client';
import { addSampleContent } from '../server/src/demo/sample-content';
import { expect, snap, test } from './support/fixtures';
import { tourOf } from './support/tour';

const LOOKS = {
  'ko-light-390': {},
  'en-dark-320': { locale: 'en-US', colorScheme: 'dark', viewport: { width: 320, height: 640 } },
  // Only for pictures: axe would find the same as above.
  ...(process.env.SCREENSHOT_DIR && { 'ko-desktop': { viewport: { width: 1280, height: 800 } } }),
} as const;

for (const [look, options] of Object.entries(LOOKS)) {
  test(`every screen loads, fits and passes axe: ${look}`, async ({ server, open }) => {
    test.setTimeout(600_000);
    const present = server.ctx.clock.now().getTime();
    const rewind = (milliseconds: number) => (server.setTime(present - milliseconds), server.advance(0));
    const [{ password }] = await addSampleContent({ ...server, rewind });
    const signIn = (name: string) =>
      server.call(authRoutes.signIn, { body: { email: `${name}@sample.example`, password } });
    const stops = await tourOf('mobile/app', async (name) => callerFor(server.url, (await signIn(name)).token));

    for (const as of new Set(stops.map((stop) => stop.as))) {
      const page = await open(as ? await signIn(as) : null, '/', options);
      for (const { name, href } of stops.filter((stop) => stop.as === as)) {
        await page.goto(href);
        await expect(page.locator('[dir=auto]').filter({ visible: true }).first(), name).toBeVisible();
        await expect(page.getByRole('progressbar'), name).toHaveCount(0);
        await snap(page, `${look}/${name.replace(/\W+/g, '-')}`);
        const { violations } = await new AxeBuilder({ page })
          .setLegacyMode()
          .options({ resultTypes: ['violations'] })
          .analyze();
        const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
        expect
          .soft(
            serious.map(({ id, nodes }) => `${id}: ${nodes[0].html.replace(/ class="[^"]*"/g, '').slice(0, 160)}`),
            name,
          )
          .toEqual([]);
        expect.soft(await page.evaluate('document.documentElement.scrollWidth <= innerWidth'), name).toBe(true);
      }
    }
  });
}
