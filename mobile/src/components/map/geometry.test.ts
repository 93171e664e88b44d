import { metresBetween } from '@hanin/contract/regions';
import { expect, test } from '@jest/globals';
import fc from 'fast-check';
import { placeAt, pointOf, scaleBar, tilesInView } from './geometry';
import { placeLabels, zoomWithBearings } from './labels';

const between = (min, max) => fc.double({ min, max, noNaN: true });
const cameras = fc.record({
  centre: fc.record({ lat: between(-70, 70), lng: between(-180, 180) }),
  zoom: between(9, 17),
});
const BERLIN = { lat: 52.52, lng: 13.405 };
const FRAME = { width: 350, height: 200 };

test('a picked place is drawn where it was picked, across the date line too', () => {
  const property = fc.property(cameras, between(-400, 400), between(-200, 200), (camera, x, y) => {
    const place = placeAt(camera, { x, y });
    const point = pointOf(camera, place);
    return Math.abs(place.lng) <= 180 && Math.hypot(point.x - x, point.y - y) < 0.01;
  });
  fc.assert(property, { seed: 1 });
});

test('the scale bar is as long on the ground as it says', () => {
  const property = fc.property(cameras, (camera) => {
    const { label, width } = scaleBar(camera);
    const said = parseFloat(label) * (label.endsWith('km') ? 1000 : 1);
    expect(metresBetween(camera.centre, placeAt(camera, { x: width, y: 0 })) / said).toBeCloseTo(1, 2);
  });
  fc.assert(property, { seed: 1 });
});

test('tiles are numbered as tile servers number them', () => {
  const tiles = tilesInView('/{z}/{x}/{y}', { centre: BERLIN, zoom: 10 }, { width: 1, height: 1 });
  expect(tiles.map(({ uri }) => uri)).toEqual(['/10/550/335']);
});

test('of two names that overlap, the earlier is shown', () => {
  const places = [
    { ...BERLIN, name: '미테' },
    { ...BERLIN, lng: 13.41, name: 'Nikolaiviertel' },
  ];
  expect(placeLabels(places, { centre: BERLIN, zoom: 11 }, FRAME)).toMatchObject([{ name: '미테' }]);
  expect(placeLabels(places, { centre: BERLIN, zoom: 15 }, FRAME)).toHaveLength(2);
});

test('where towns are far apart, the map starts far enough out to show them', () => {
  const places = [-0.3, -0.15, 0.15, 0.3].map((east) => ({ ...BERLIN, lng: BERLIN.lng + east, name: 'Dorf' }));
  const zoom = zoomWithBearings(places, BERLIN, FRAME, 12);
  expect(placeLabels(places, { centre: BERLIN, zoom }, FRAME)).toHaveLength(4);
});
