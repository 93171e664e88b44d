import { byDistance, searchRegions } from '@hanin/contract/regions';
import { wallClock } from '@hanin/contract/time';
import { expect, test } from 'vitest';
import { REGIONS } from './catalogue';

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
])('%s finds %s first', (query, id) => {
  expect(searchRegions(REGIONS, query)[0]?.id).toBe(id);
});

test('the nearest region to Potsdam is Berlin', () => {
  expect(byDistance(REGIONS, { lat: 52.39, lng: 13.06 })[0]?.id).toBe('de-berlin');
});
