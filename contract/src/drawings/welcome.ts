import { foldedMap, house, person, suitcase } from './figures';
import { inksFor, type Scheme } from './inks';
import { box, dotted, moved, oval, shape, stroke, svg } from './svg';

/** A traveller, a resident and a planner meet before the skyline of a city that could be anywhere. 400 by 240. */
export function welcomeSvg(scheme: Scheme): string {
  const ink = inksFor('green', scheme);
  const sky =
    box(ink.sky, 0, 0, 400, 240) +
    oval(ink.gold, 270, 78, 30) +
    shape(ink.paper, 'M318 62a11 11 0 0 1 16-11a15 15 0 0 1 29 3q10 0 10 8z') +
    dotted(ink.middle, 2.5, 'M84 76q40 2 72-18') +
    shape(ink.paper, 'm158 44 42-13-16 36-9-14z') +
    shape(ink.red, 'm175 53 25-22-28 16 1 14z');
  const skyline =
    shape(ink.far, 'M22 190q26-50 30-126h4q4 76 30 126z') +
    shape(
      ink.far,
      'M0 200v-56h22v30h70v-52h26v-14h20v52h16v-30h30v30h36v-44h26v44h14v-28h34v28h8V104l11-24 11 24v50h14v-22h28v18h14v-34h20v84z',
    );
  const ground =
    shape(ink.middle, 'M0 240v-56q90-22 200-4t200-6v66z') +
    house(ink, 56, 200, 0.8) +
    stroke(ink.wood, 4, 'M350 198v-24') +
    oval(ink.pine, 350, 160, 17, 22) +
    shape(ink.near, 'M0 240v-14q100-14 200 2t200-6v18z');
  const people =
    suitcase(ink, -70, 0) +
    stroke(ink.navy, 7, 'm-54-42-10 2') +
    person(ink, ink.navy, -42, 0, 'long') +
    stroke(ink.paper, 7, 'm11-44 10-12') +
    oval(ink.skin, 23, -60, 4) +
    person(ink, ink.paper, 0, 0) +
    person(ink, ink.clay, 46, 0, 'long') +
    foldedMap(ink, 50, -32, 0.36);
  return svg(400, 240, sky + skyline + ground + moved('translate(204 216) scale(1.35)', people));
}
