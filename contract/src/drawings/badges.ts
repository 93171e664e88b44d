import type { Badge } from '../trust';
import { clinkingMugs } from './covers';
import { foldedMap, house } from './figures';
import { inksFor, type Hue, type Scheme, type Shapes } from './inks';
import { moved, oval, shape, star, stroke, svg } from './svg';

const MEDALS: Record<Badge, [Hue, Shapes]> = {
  firstMeetup: [
    'green',
    (ink) =>
      stroke(ink.pine, 3.5, 'M48 64V44') +
      shape(ink.leaf, 'M48 52q-20 1-22-17 19-2 22 17z') +
      shape(ink.pine, 'M48 46q1-22 23-21-1 21-23 21z') +
      shape(ink.clay, 'M33 69q15-13 30 0z'),
  ],
  regular: ['rose', (ink) => moved('translate(-14 1) scale(.31)', clinkingMugs(ink))],
  trustedHost: ['straw', (ink) => house(ink, 48, 64, 0.6) + oval(ink.pine, 65, 59, 11) + star(ink.gold, 65, 59, 8)],
  localGuide: ['blue', (ink) => foldedMap(ink, 48, 47, 0.54)],
};

/** A badge as a medal on two ribbons, 96 by 96. */
export function badgeSvg(badge: Badge, scheme: Scheme): string {
  const [hue, shapes] = MEDALS[badge];
  const ink = inksFor(hue, scheme);
  const ribbons = shape(ink.near, 'm24 68-8 22 12-2 7 8 9-20zm48 0 8 22-12-2-7 8-9-20z');
  return svg(96, 96, ribbons + oval(ink.middle, 48, 44, 41) + oval(ink.sky, 48, 44, 36) + shapes(ink));
}
