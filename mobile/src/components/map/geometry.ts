import { TILE_SIZE } from '@hanin/contract/maps';
import type { Coordinates } from '@hanin/contract/regions';

const RADIANS = Math.PI / 180;
const EQUATOR_M = 40_075_017;
const FURTHEST_LATITUDE = 85;

export const ZOOM = { min: 9, max: 17 };

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** What a map shows. Points are measured in pixels from the middle of its frame. */
export interface Camera {
  centre: Coordinates;
  zoom: number;
}

const worldPixels = (zoom: number): number => TILE_SIZE * 2 ** zoom;
const northing = (lat: number): number => Math.asinh(Math.tan(lat * RADIANS)) / (2 * Math.PI);
/** Brings a longitude, or a difference between two, into the range from -180 to 180. */
const wrapped = (degrees: number): number => degrees - 360 * Math.round(degrees / 360);
const clamp = (value: number, min: number, max: number): number => Math.min(max, Math.max(min, value));

export function pointOf({ centre, zoom }: Camera, { lat, lng }: Coordinates): Point {
  const world = worldPixels(zoom);
  return { x: (wrapped(lng - centre.lng) / 360) * world, y: (northing(centre.lat) - northing(lat)) * world };
}

export function placeAt({ centre, zoom }: Camera, { x, y }: Point): Coordinates {
  const world = worldPixels(zoom);
  const lat = Math.atan(Math.sinh((northing(centre.lat) - y / world) * 2 * Math.PI)) / RADIANS;
  return { lat: clamp(lat, -FURTHEST_LATITUDE, FURTHEST_LATITUDE), lng: wrapped(centre.lng + (x / world) * 360) };
}

/** The camera once it has centred on a point and zoomed in by some levels. */
export function movedCamera(camera: Camera, to: Point, levels: number): Camera {
  return { centre: placeAt(camera, to), zoom: clamp(camera.zoom + levels, ZOOM.min, ZOOM.max) };
}

export function metresPerPixel({ centre, zoom }: Camera): number {
  return (EQUATOR_M * Math.cos(centre.lat * RADIANS)) / worldPixels(zoom);
}

/** The longest round distance that fits in 80 pixels. */
export function scaleBar(camera: Camera): { label: string; width: number } {
  const longest = 80 * metresPerPixel(camera);
  const unit = 10 ** Math.floor(Math.log10(longest));
  const metres = unit * ([5, 2].find((step) => step * unit <= longest) ?? 1);
  return { label: metres < 1000 ? `${metres} m` : `${metres / 1000} km`, width: metres / metresPerPixel(camera) };
}

/** The tiles that cover the frame, placed from its top left corner. */
export function tilesInView(
  template: string,
  { centre, zoom }: Camera,
  { width, height }: Size,
): (Size & { uri: string; left: number; top: number })[] {
  const level = Math.round(zoom);
  const count = 2 ** level;
  const side = worldPixels(zoom) / count;
  const left = (0.5 + centre.lng / 360) * worldPixels(zoom) - width / 2;
  const top = (0.5 - northing(centre.lat)) * worldPixels(zoom) - height / 2;
  const tiles = [];
  for (let x = Math.floor(left / side); x * side < left + width; x += 1) {
    for (let y = Math.floor(top / side); y * side < top + height; y += 1) {
      const uri = template
        .replace('{z}', `${level}`)
        .replace('{x}', `${(x + count) % count}`)
        .replace('{y}', `${y}`);
      tiles.push({ uri, left: x * side - left, top: y * side - top, width: side, height: side });
    }
  }
  return tiles;
}
