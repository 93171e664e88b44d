import { COVER_VARIANTS, coverPngPath, coverSvg, coverVariant } from '@hanin/contract/drawings/covers';
import { CATEGORIES } from '@hanin/contract/meetups';
import fc from 'fast-check';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { serverForFile } from '../../testing/suite';

const server = await serverForFile();
const ids = fc.sample(fc.noBias(fc.uuid()), { seed: 1, numRuns: 200 });

test.each(CATEGORIES)('anyone can fetch the %s cover as a PNG for a link preview', async (category) => {
  const response = await fetch(server.url + coverPngPath(category, ids[0]));
  expect(response.headers.get('content-type')).toBe('image/png');
  const picture = sharp(await response.arrayBuffer());
  expect(await picture.metadata()).toMatchObject({ format: 'png', width: 1200, height: 630 });
  expect((await picture.stats()).isOpaque).toBe(true);
});

test.each(CATEGORIES)('ids spread over every variant of the %s cover, and each looks different', (category) => {
  const drawings = ids.map((id) => coverSvg(category, coverVariant(category, id)));
  expect(new Set(drawings).size).toBe(COVER_VARIANTS);
});

test.each(['music/0', `food/${COVER_VARIANTS}`, 'food/-1', 'food/one'])('there is no cover %s', async (name) => {
  expect((await fetch(`${server.url}/covers/${name}.png`)).status).toBe(404);
});
