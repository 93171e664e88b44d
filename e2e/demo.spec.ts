import { accountRoutes } from '@hanin/contract/account';
import { launch } from '../bench/processes';
import { callerFor } from '../server/src/api-client';
import { button, expect, snap, tab, test, text } from './support/fixtures';

test('only the demo offers one-tap sign-ins, which open the app as a sample member', async ({ server, open }) => {
  expect(await server.call(accountRoutes.config)).not.toHaveProperty('sampleSignIns');

  const demo = await launch(['server/dist/bin/cli.js', 'demo'], { LOG_LEVEL: 'error' });
  try {
    // The browser takes its time from `server`, and the demo runs on the real clock.
    server.setTime(Date.now());
    expect((await callerFor(demo.url)(accountRoutes.config)).sampleSignIns).toHaveLength(7);
    const page = await open(null, `${demo.url}/welcome`);
    await expect(text(page, '예시 회원으로 둘러보기')).toBeVisible();
    await snap(page, 'demo-welcome');
    await button(page, '이주 준비').click();
    await expect(tab(page, '홈')).toBeVisible();
    await expect(text(page, /^준비할 일/)).toBeVisible();
    await page.close();
  } finally {
    await demo.stop();
  }
});
