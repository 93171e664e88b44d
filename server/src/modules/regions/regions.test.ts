import { byDistance, regionRoutes } from '@hanin/contract/regions';
import { wallClock } from '@hanin/contract/time';
import { expect, test } from 'vitest';
import { callerFor } from '../../api-client';
import { serverForFile } from '../../testing/suite';
import { REGIONS } from './catalogue';
import { placeKey } from './place-key';
import { searchRegions } from './search';
import { townsNear, townsStartingWith } from './towns';

const server = await serverForFile();
const find = async (q: string) => (await callerFor(server.url)(regionRoutes.list, { query: { q } })).items;

test('the list is wide, and every entry has a Korean name and a working zone', () => {
  expect(new Set(REGIONS.map(({ id }) => id)).size).toBeGreaterThanOrEqual(600);
  expect(new Set(REGIONS.map(({ country }) => country)).size).toBeGreaterThan(230);
  for (const region of REGIONS) {
    expect(region.cityKo).toMatch(/^[가-힣]/);
    expect(wallClock(0, region.timeZone)).toMatch(/^19(69|70)-/);
  }
});

test.each([
  ['뉴욕', 'us-new-york'],
  ['뉴욕'.normalize('NFD'), 'us-new-york'],
  ['new york', 'us-new-york'],
  ['ㄴㅇ', 'us-new-york'],
  ['LA', 'us-los-angeles'],
  ['엘에이', 'us-los-angeles'],
  ['풀러턴', 'us-los-angeles'],
  ['덜루스', 'us-atlanta'],
  ['sao paulo', 'br-sao-paulo'],
  ['독일', 'de-berlin'],
  ['독일 뮌헨', 'de-munich'],
  ['서울', 'kr-seoul'],
  ['호주 시드니', 'au-sydney'],
  ['호주시드니', 'au-sydney'],
  ['London, Ontario', 'ca-london'],
  ['미국 캘리포니아주 어바인', 'us-los-angeles'],
  ['브리스번', 'au-brisbane'],
  ['보스톤', 'us-boston'],
  ['멜번', 'au-melbourne'],
  ['프랑크프루트', 'de-frankfurt'],
  ['Seatle', 'us-seattle'],
  ['호주 브리스번', 'au-brisbane'],
  ['Ithaca', 'us-ithaca'],
  ['워싱턴', 'us-washington-dc'],
  ['Köln', 'de-cologne'],
  ['MUENCHEN', 'de-munich'],
  ['Wien', 'at-vienna'],
  ['Roma', 'it-rome'],
  ['東京', 'jp-tokyo'],
  ['Москва', 'ru-moscow'],
  ['Deutschland', 'de-berlin'],
  ['뉴욕시', 'us-new-york'],
  ['서울특별시', 'kr-seoul'],
  ['제주도', 'kr-jeju'],
  ['워싱턴주', 'us-seattle'],
  ['온타리오', 'ca-toronto'],
  ['홋카이도', 'jp-sapporo'],
  ['쿠퍼티노', 'us-san-jose'],
  ['쿠파티노', 'us-san-jose'],
  ['베를ㄹ', 'de-berlin'],
  ['ｐａｒｉｓ', 'fr-paris'],
  ['분당', 'kr-seoul'],
  ['일산', 'kr-seoul'],
  ['강남구', 'kr-seoul'],
  ['용인', 'kr-suwon'],
  ['마산', 'kr-changwon'],
  ['성남시 분당구', 'kr-seoul'],
  ['런던 뉴몰든', 'gb-london'],
  ['독일 베를린 미테', 'de-berlin'],
  ['파리 15구', 'fr-paris'],
  ['캐나다 런던 근처', 'ca-london'],
  ['somewhere near San Diego', 'us-san-diego'],
])('%s finds %s first', async (query, id) => {
  expect((await find(query))[0]?.id).toBe(id);
});

test.each([
  ['호주', 'AU', 'au-sydney'],
  ['한국', 'KR', 'kr-seoul'],
  ['USA', 'US', 'us-new-york'],
  ['u.k.', 'GB', 'gb-london'],
])('%s finds all of that country and nothing else, largest first', async (query, country, largest) => {
  const ids = (await find(query)).map(({ id }) => id);
  expect(ids[0]).toBe(largest);
  expect(ids.sort()).toEqual(
    REGIONS.filter((region) => region.country === country)
      .map(({ id }) => id)
      .sort(),
  );
});

test('a state gives its regions, or the nearest if it has none', async () => {
  expect((await find('캘리포니아')).map(({ city }) => city)).toEqual(
    expect.arrayContaining(['Los Angeles', 'San Diego', 'San Francisco']),
  );
  expect((await find('버몬트'))[0].town).toMatchObject({ name: 'Burlington' });
});

test.each([
  ['Ithaca, MI', 43.292, -84.608],
  ['Göttingen', 51.534, 9.932],
])('%s gives the nearest region and its distance', async (query, lat, lng) => {
  const [{ id, town }] = await find(query);
  expect(id).toBe(byDistance(REGIONS, { lat, lng })[0].id);
  expect(query).toContain(town.name);
  expect(town.distanceKm).toBeGreaterThan(20);
});

test('nonsense and marks find nothing', async () => {
  for (const query of ['zzqqxxjj', '|', '@52,13@', '🙂']) expect(await find(query)).toEqual([]);
});

test('every region is found first by its name with its country', async () => {
  for (const { id, city, cityKo, countryName, countryNameKo } of REGIONS) {
    for (const query of [`${countryNameKo} ${cityKo}`, `${city}, ${countryName}`])
      expect.soft((await searchRegions(query))[0]?.id, query).toBe(id);
  }
});

test('the file of towns was written with the present placeKey', async () => {
  for (const { name, nameKo, keys } of await townsStartingWith('', 3000))
    expect(keys).toContain(placeKey(nameKo ?? name));
});

test('the towns near a point come largest first', async () => {
  const names = (await townsNear({ lat: 52.52, lng: 13.4 }, 30)).map(({ name }) => name);
  expect(names[0]).toBe('Berlin');
  expect(names).toContain('Potsdam');
});

test('the nearest region to Potsdam is Berlin', () => {
  expect(byDistance(REGIONS, { lat: 52.39, lng: 13.06 })[0]?.id).toBe('de-berlin');
});
