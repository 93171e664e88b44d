import type { Inks } from './inks';
import { box, dotted, moved, oval, shape, stroke } from './svg';

/** A standing person, 76 high, with their feet at (x, y). */
export function person(ink: Inks, coat: string, x: number, y: number, hair: 'short' | 'long' = 'short'): string {
  return moved(
    `translate(${x} ${y})`,
    (hair === 'long' ? box(ink.hair, -13, -76, 26, 32, 12) : oval(ink.hair, 0, -65, 11.5)) +
      stroke(ink.slate, 7, 'M-6-20v17M6-20v17') +
      shape(coat, 'M-15-16v-20q0-15 15-15t15 15v20z') +
      oval(ink.skin, 0, -61, 10) +
      shape(ink.hair, 'M-11-62q0-13 11-13t11 13q-8-1-13-6-3 5-9 6z') +
      oval(ink.hair, -3.5, -60, 1.1) +
      oval(ink.hair, 3.5, -60, 1.1) +
      stroke(ink.brick, 1.2, 'M-2.5-56q2.5 2.5 5 0'),
  );
}

/** A suitcase, 44 high with its handle, standing at (x, y). */
export function suitcase(ink: Inks, x: number, y: number): string {
  return moved(
    `translate(${x} ${y})`,
    stroke(ink.line, 2, 'M-5-30v-12H5v12M-6-3v2M6-3v2') +
      box(ink.red, -11, -31, 22, 28, 4) +
      stroke(ink.brick, 2, 'M-4-25v16M4-25v16'),
  );
}

/** A folded map with a route and a pin, 90 wide, around (x, y). */
export function foldedMap(ink: Inks, x: number, y: number, scale: number): string {
  return moved(
    `translate(${x} ${y}) scale(${scale})`,
    shape(ink.paper, 'm-45-22 30-8 30 8 30-8v54l-30 8-30-8-30 8z') +
      shape(ink.gold, 'm-15-30 30 8v54l-30-8z') +
      dotted(ink.pine, 3, 'M-35 16q16-22 32-8t30-8') +
      shape(ink.red, 'M28-4q-13-16-13-26a13 13 0 0 1 26 0q0 10-13 26z') +
      oval(ink.paper, 28, -30, 5),
  );
}

/** A house, 76 high, standing at (x, y). */
export function house(ink: Inks, x: number, y: number, scale = 1): string {
  return moved(
    `translate(${x} ${y}) scale(${scale})`,
    box(ink.brick, 14, -72, 9, 22) +
      box(ink.paper, -30, -44, 60, 44) +
      shape(ink.red, 'M-39-42 0-76l39 34z') +
      shape(ink.pine, 'M-20 0v-22a8 8 0 0 1 16 0V0z') +
      box(ink.gold, 5, -30, 16, 16, 2),
  );
}
