import { readFileSync } from 'node:fs';
import { brotliDecompressSync } from 'node:zlib';
import { mapRoutes } from '@hanin/contract/maps';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { mapTiles } from '../../platform/map-tiles';
import { WATER_FILE } from '../../platform/paths';
import { serverForFile } from '../../testing/suite';
import { REGIONS } from '../regions/catalogue';

const server = await serverForFile();
const member = await server.member();
const mapOf = (regionId) => member.call(mapRoutes.region, { query: { regionId } });

async function isSea(water, x, y) {
  const svg = `<svg width="1" height="1" viewBox="${x} ${y} 1 1"><path fill-rule="evenodd" d="${water}"/></svg>`;
  return (await sharp(Buffer.from(svg)).stats()).isOpaque;
}

test('an inland city has its neighbourhoods, no sea, and by default no tile server', async () => {
  const map = await mapOf('de-munich');
  expect(map).toMatchObject({ water: '', tiles: null });
  const names = map.labels.map(({ name }) => name);
  expect(names).toContain('Dachau');
  expect(names).not.toContain('Munich');
});

test('Los Angeles has Koreatown, and the sea to its west', async () => {
  const { labels, water } = await mapOf('us-los-angeles');
  expect(labels.map(({ name }) => name)).toContain('Koreatown');
  expect([await isSea(water, 0, 0), await isSea(water, -1200, 600)]).toEqual([false, true]);
});

test('the file of coasts covers every region', () => {
  const water = JSON.parse(brotliDecompressSync(readFileSync(WATER_FILE)));
  expect(Object.keys(water).sort()).toEqual(REGIONS.map(({ id }) => id).sort());
});

test('an unknown region is refused', async () => {
  await expect(mapOf('atlantis')).rejects.toMatchObject({ code: 'unknown_region' });
});

test.each(['https://tiles.example.org/', 'https://{s}.example.org/{z}/{x}/{y}.png', 'tiles/{z}/{x}/{y}.png'])(
  'the tile address %s is refused, naming the setting',
  (MAP_TILE_URL) => expect(() => mapTiles({ MAP_TILE_URL })).toThrow('MAP_TILE_URL'),
);
