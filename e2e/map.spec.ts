import { meetupRoutes } from '@hanin/contract/meetups';
import { metresBetween } from '@hanin/contract/regions';
import { hostMeetup } from '../server/src/testing/meetups';
import { button, expect, field, snap, test } from './support/fixtures';
import { placeMap } from './support/meetups';

const KOREATOWN = { lat: 34.058, lng: -118.301 };

test('a host finds a neighbourhood by its name, and the meetup is saved there', async ({ server, open }) => {
  const host = await server.member({ homeRegionId: 'us-los-angeles' });
  const page = await open(host, '/meetups/new');
  await field(page, '제목').fill('한인타운에서 저녁 먹어요');
  const map = placeMap(page);
  await expect(map).toContainText(/로스앤젤레스 중심.*할리우드/);
  await button(page, '지도 확대').click();
  await expect(map).toContainText('2 km');

  await map.hover({ position: { x: 60, y: 140 } });
  const frame = await map.boundingBox();
  await page.mouse.down();
  await page.mouse.move(frame.x + 200, frame.y + 160, { steps: 4 });
  await page.mouse.up();
  await expect(map.getByTestId('map-pin')).toHaveCount(0);
  const name = await map.getByText(/^(Koreatown|코리아타운)$/).boundingBox();
  await page.mouse.click(name.x + name.width / 2, name.y);
  await snap(page, 'map-picking');

  await field(page, '장소 이름').fill('순두부집');
  await button(page, '모임 열기').click();
  await page.waitForURL(/meetups\/[0-9a-f-]{36}/);
  const id = new URL(page.url()).pathname.split('/').at(-1);
  const { place } = await host.call(meetupRoutes.detail, { params: { id } });
  expect(metresBetween(place, KOREATOWN)).toBeLessThan(400);
});

test('two fingers zoom the map and pick nothing', async ({ server, open }) => {
  const page = await open(await server.member(), '/meetups/new', { hasTouch: true });
  const map = placeMap(page);
  await expect(map).toContainText('2 km');
  await map.scrollIntoViewIfNeeded();
  const { x, y } = await map.boundingBox();
  const fingers = (gap: number) => [-1, 1].map((side, id) => ({ id, x: x + 150 + side * gap, y: y + 140 }));
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: fingers(25) });
  await devtools.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: fingers(125) });
  await devtools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect(map).toContainText('500 m');
  await expect(map.getByTestId('map-pin')).toHaveCount(0);
  await map.tap();
  await expect(map.getByTestId('map-pin')).toBeVisible();
});

test.describe('with the operator’s tile server', () => {
  test.use({ environment: { MAP_TILE_URL: 'https://tiles.invalid/{z}/{x}/{y}.png', MAP_TILE_CREDIT: '© Our tiles' } });

  test('the map shows its tiles and its credit', async ({ server, open }) => {
    const host = await server.member();
    const meetup = await hostMeetup(host);
    const page = await open(host, 'about:blank');
    await page.route('https://tiles.invalid/**', (route) => route.fulfill({ path: 'mobile/public/icon-192.png' }));
    await page.goto(`/meetups/${meetup.id}`);
    await page.getByText('© Our tiles').scrollIntoViewIfNeeded();
    await expect(page.locator('img[src*="tiles.invalid/15/"]').first()).toHaveJSProperty('naturalWidth', 192);
  });
});
