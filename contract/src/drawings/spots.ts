import { foldedMap, house, person, suitcase } from './figures';
import { inksFor, type Hue, type Scheme, type Shapes } from './inks';
import { box, dotted, moved, oval, shape, sparkle, star, stroke, svg } from './svg';

/** Small scenes of 160 by 120 on a soft backdrop, for the three audiences and for empty states. */
const SPOTS = {
  resident: [
    'green',
    (ink) => stroke(ink.wood, 4, 'M124 102V80') + oval(ink.leaf, 124, 68, 15, 19) + house(ink, 70, 104),
  ],
  traveller: [
    'blue',
    (ink) =>
      dotted(ink.middle, 2.5, 'M30 58q10-26 66-26') +
      shape(ink.navy, 'm102 22 40-12-15 34-8-13z') +
      shape(ink.paper, 'm119 31 23-21-27 16 1 13z') +
      moved('translate(78 105) scale(1.55)', suitcase(ink, 0, 0)),
  ],
  planning: ['straw', (ink) => foldedMap(ink, 80, 66, 1.05)],
  people: [
    'green',
    (ink) => person(ink, ink.red, 60, 105, 'long') + person(ink, ink.pine, 100, 105) + sparkle(ink.gold, 80, 24, 9),
  ],
  chat: [
    'teal',
    (ink) =>
      box(ink.paper, 28, 26, 72, 40, 14) +
      shape(ink.paper, 'M40 62v16l18-14z') +
      stroke(ink.middle, 4, 'M44 40h40M44 52h22') +
      box(ink.pine, 74, 56, 60, 34, 14) +
      shape(ink.pine, 'M122 86v14l-16-12z') +
      [91, 104, 117].map((x) => oval(ink.paper, x, 73, 3.5)).join(''),
  ],
  question: [
    'straw',
    (ink) =>
      box(ink.pine, 44, 22, 72, 62, 20) +
      shape(ink.pine, 'M60 80v20l22-18z') +
      stroke(ink.paper, 6, 'M70 45q1-10 11-10t10 9q0 6-6 9t-5 8') +
      oval(ink.paper, 80, 72, 3.5) +
      sparkle(ink.gold, 128, 32, 10),
  ],
  search: [
    'blue',
    (ink) =>
      stroke(ink.wood, 10, 'm96 76 20 21') +
      oval(ink.navy, 74, 54, 32) +
      oval(ink.paper, 74, 54, 24) +
      stroke(ink.middle, 4, 'M59 52q2-12 14-13'),
  ],
  bell: [
    'straw',
    (ink) =>
      oval(ink.brick, 80, 90, 9) +
      oval(ink.brick, 80, 25, 5) +
      shape(ink.clay, 'M46 88q10-12 10-34 0-27 24-27t24 27q0 22 10 34z') +
      box(ink.gold, 44, 80, 72, 9, 4.5) +
      stroke(ink.middle, 3, 'M42 52q0-14 8-22m68 22q0-14-8-22'),
  ],
  megaphone: [
    'rose',
    (ink) =>
      stroke(ink.wood, 9, 'm56 72 6 24') +
      shape(ink.paper, 'm58 48 48-22v68L58 72z') +
      box(ink.red, 36, 46, 26, 28, 8) +
      box(ink.red, 102, 23, 9, 74, 4.5) +
      stroke(ink.middle, 3.5, 'm121 44 9-6m-8 22h12m-13 16 9 6'),
  ],
  market: [
    'peach',
    (ink) =>
      stroke(ink.wood, 4, 'M64 64V40') +
      shape(ink.gold, 'M54 20h20l7 24H47z') +
      shape(ink.leaf, 'M96 64q-16-18-4-36 14 16 4 36zm2 0q2-24 22-24 0 22-22 24z') +
      box(ink.clay, 44, 62, 72, 42, 3) +
      shape(ink.brick, 'M44 60h72l9 15H35z') +
      box(ink.paper, 68, 83, 24, 12, 2),
  ],
  briefcase: [
    'blue',
    (ink) =>
      stroke(ink.wood, 5, 'M66 46V34h28v12') +
      box(ink.clay, 40, 46, 80, 58, 8) +
      shape(ink.brick, 'M40 72V54q0-8 8-8h64q8 0 8 8v18q-40 12-80 0z') +
      box(ink.gold, 73, 70, 14, 14, 3),
  ],
  magazine: [
    'lilac',
    (ink) =>
      moved('rotate(-8 80 60)', box(ink.middle, 42, 22, 66, 80, 5)) +
      box(ink.paper, 50, 22, 66, 82, 5) +
      box(ink.gold, 58, 30, 50, 34, 2) +
      shape(ink.pine, 'm58 64 17-22 12 14 8-8 13 16z') +
      stroke(ink.middle, 3.5, 'M60 75h46M60 84h46M60 93h26'),
  ],
  shield: [
    'green',
    (ink) =>
      shape(ink.pine, 'm80 18 34 12v28q0 30-34 44-34-14-34-44V30z') +
      shape(ink.leaf, 'M80 18v84q-34-14-34-44V30z') +
      stroke(ink.paper, 6, 'm66 59 10 11 19-22'),
  ],
  stars: ['lilac', (ink) => star(ink.middle, 38, 74, 14) + star(ink.middle, 122, 74, 14) + star(ink.gold, 80, 58, 34)],
  calendar: [
    'peach',
    (ink) =>
      box(ink.paper, 42, 28, 76, 76, 8) +
      shape(ink.red, 'M42 48V36q0-8 8-8h60q8 0 8 8v12z') +
      stroke(ink.line, 4, 'M60 22v12m40-12v12') +
      dotted(ink.middle, 7, 'M59 62h44M59 76h44M59 90h16') +
      oval(ink.pine, 87, 76, 7),
  ],
  bookmark: [
    'blue',
    (ink) =>
      box(ink.paper, 48, 22, 64, 82, 6) +
      shape(ink.red, 'M82 18h20v42l-10-9-10 9z') +
      stroke(ink.middle, 3.5, 'M59 40h13M59 52h13M59 76h42M59 88h28'),
  ],
  cloud: [
    'blue',
    (ink) =>
      oval(ink.gold, 106, 40, 17) +
      shape(ink.paper, 'M48 78a16 16 0 0 1 2-32a25 25 0 0 1 48-2a17 17 0 0 1 12 34z') +
      stroke(ink.middle, 3.5, 'm62 86-3 8m23-8-3 8m23-8-3 8'),
  ],
  /** Its board is left empty, for an icon. */
  signpost: [
    'green',
    (ink) =>
      stroke(ink.wood, 6, 'M80 24v78') +
      shape(ink.pine, 'M52 32h56l14 22-14 22H52q-6 0-6-6V38q0-6 6-6z') +
      shape(ink.leaf, 'M96 104q-4-12 2-18 4 8-2 18zm2 0q2-12 14-12-2 10-14 12z'),
  ],
} satisfies Record<string, [Hue, Shapes]>;

export type SpotName = keyof typeof SPOTS;

export function spotSvg(name: SpotName, scheme: Scheme): string {
  const [hue, shapes] = SPOTS[name];
  const ink = inksFor(hue, scheme);
  const backdrop =
    shape(ink.sky, 'M16 104Q0 66 24 34 48 2 92 8q48 6 58 48 6 26-6 48z') + box(ink.far, 8, 102, 144, 6, 3);
  return svg(160, 120, backdrop + shapes(ink));
}

/** The same scene on a full square, to stand in for a missing photo. */
export function spotSquareSvg(name: SpotName, scheme: Scheme): string {
  const [hue, shapes] = SPOTS[name];
  const ink = inksFor(hue, scheme);
  return svg(
    160,
    160,
    box(ink.sky, 0, 0, 160, 160) + box(ink.far, 0, 120, 160, 40) + moved('translate(0 22)', shapes(ink)),
  );
}
