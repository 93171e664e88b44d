import type { Coordinates } from '@hanin/contract/regions';
import { pointOf, ZOOM, type Camera, type Point, type Size } from './geometry';

export const LABEL_SIZE = 11;
const LABEL_HEIGHT = 26;
/** The strip along the bottom that holds the scale and the credit. */
const FOOTER_HEIGHT = 20;
const ENOUGH_FOR_BEARINGS = 4;

export type NamedPlace = Coordinates & { name: string; isCentre?: boolean };
type Box = Point & Size;

/** An estimate, since drawn text cannot be measured first. Hangul is about twice as wide as Latin letters. */
function widthOf(name: string): number {
  return [...name].reduce((width, letter) => width + LABEL_SIZE * (letter > '\u2E80' ? 1 : 0.56), 14);
}

const overlap = (a: Box, b: Box): boolean =>
  Math.abs(a.x - b.x) * 2 < a.width + b.width && Math.abs(a.y - b.y) * 2 < a.height + b.height;

/** The names that fit in the frame without covering each other or the pin. Earlier places win. */
export function placeLabels(
  places: NamedPlace[],
  camera: Camera,
  frame: Size,
  pin?: Coordinates,
): (NamedPlace & Point)[] {
  const tip = pin && pointOf(camera, pin);
  const pinBox = tip && { x: tip.x, y: tip.y - 16, width: 10, height: 18 };
  const placed: (NamedPlace & Box)[] = [];
  for (const place of places) {
    const box = { ...place, ...pointOf(camera, place), width: widthOf(place.name), height: LABEL_HEIGHT };
    const isInside =
      Math.abs(box.x) * 2 + box.width <= frame.width &&
      Math.abs(box.y + FOOTER_HEIGHT / 2) * 2 + box.height <= frame.height - FOOTER_HEIGHT;
    const isUnderPin = pinBox && !place.isCentre && overlap(box, pinBox);
    if (isInside && !isUnderPin && !placed.some((other) => overlap(box, other))) placed.push(box);
  }
  return placed;
}

/** The closest zoom that still shows enough names to tell where a place is. */
export function zoomWithBearings(places: NamedPlace[], centre: Coordinates, frame: Size, closest: number): number {
  let zoom = closest;
  while (zoom > ZOOM.min && placeLabels(places, { centre, zoom }, frame).length < ENOUGH_FOR_BEARINGS) zoom -= 0.5;
  return zoom;
}
