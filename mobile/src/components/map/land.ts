import * as Leaflet from 'leaflet';
import { feature } from 'topojson-client';
import world from 'world-atlas/countries-50m.json';

const topology = world as unknown as Parameters<typeof feature>[0];
const land = feature(topology, topology.objects.land ?? 'land') as GeoJSON.FeatureCollection<GeoJSON.MultiPolygon>;

/** Every coast and lake shore, with longitude as x and latitude as y. */
const SHORES = land.features
  .flatMap(({ geometry }) => geometry.coordinates.flat())
  .map((ring) => ring.map(([lng = 0, lat = 0]) => Leaflet.point(lng, lat)))
  .map((points) => ({ points, box: Leaflet.bounds(points) }));

/** The shores cut down to a view. Handing Leaflet the whole world would cost more than the rest of a page. */
export function landWithin(view: Leaflet.LatLngBounds): Leaflet.LatLngTuple[][] {
  const frame = Leaflet.bounds([view.getWest(), view.getSouth()], [view.getEast(), view.getNorth()]);
  return SHORES.filter(({ box }) => box.intersects(frame))
    .map(({ points }) => Leaflet.PolyUtil.clipPolygon(points, frame).map(({ x, y }): Leaflet.LatLngTuple => [y, x]))
    .filter((ring) => ring.length > 0);
}
