import type { Category } from '../meetups';
import { HUES, inksFor, variationOf, type Hue, type Inks, type Scheme, type Shapes } from './inks';
import { SECOND_SCENES } from './second-scenes';
import { box, dotted, moved, oval, shape, sparkle, stroke, svg } from './svg';

const MIRROR = 'matrix(-1 0 0 1 400 0)';

const mug = (ink: Inks, colour: string): string =>
  moved(
    'rotate(12 160 150)',
    stroke(colour, 9, 'M128 128h-10a18 18 0 0 0 0 40h10') +
      shape(colour, 'M126 108h66v66q0 18-18 18h-30q-18 0-18-18z') +
      box(ink.paper, 126, 122, 66, 9),
  );

/** Two mugs that touch, around the point (200, 140). */
export const clinkingMugs: Shapes = (ink) =>
  mug(ink, ink.red) + moved(MIRROR, mug(ink, ink.pine)) + stroke(ink.red, 5, 'M200 96V74m-16 26-12-17m44 17 12-17');

/** Each is 400 by 240, with its subject in the middle square, which is all that a thumbnail shows. */
const COVERS: Record<Category, { hue: Hue; shapes: Shapes }> = {
  culture: {
    hue: 'lilac',
    shapes: (ink) =>
      oval(ink.paper, 256, 62, 28) +
      shape(ink.far, 'M0 170q60-60 120-10t150-8 130 6v82H0z') +
      box(ink.paper, 132, 130, 136, 74) +
      shape(ink.brick, 'M128 130h10v74h-10zm45 0h10v74h-10zm44 0h10v74h-10zm45 0h10v74h-10z') +
      shape(ink.gold, 'M144 146h23v42h-23zm45 0h22v58h-22zm44 0h23v42h-23z') +
      box(ink.pine, 116, 126, 168, 10) +
      shape(ink.slate, 'M84 104q50 10 68-26h96q18 36 68 26-10 22-40 24H124q-30-2-40-24z') +
      shape(ink.slate, 'M144 68q56 12 112 0l-6 14H150z') +
      box(ink.middle, 108, 202, 184, 12) +
      box(ink.near, 0, 214, 400, 26),
  },
  sports: {
    hue: 'green',
    shapes: (ink) =>
      oval(ink.gold, 262, 76, 30) +
      shape(ink.far, 'M0 190 70 110l50 46 60-20 90 10 60-52 70 76v70H0z') +
      shape(ink.middle, 'M60 240 186 72l64 84 34-34 116 118z') +
      shape(ink.paper, 'm186 72-26 35 16-5 11 12 10-13 15 5z') +
      shape(ink.near, 'M0 240v-44q80-26 170 6t230-10v48z') +
      dotted(ink.cream, 4, 'M150 232q70-22 44-48t-4-56') +
      stroke(ink.line, 2.5, 'M186 72V47') +
      shape(ink.red, 'm187 46 22 7-22 8z'),
  },
  food: {
    hue: 'peach',
    shapes: (ink) =>
      box(ink.far, 0, 178, 400, 62) +
      stroke(ink.paper, 7, 'M170 88q-12-14 0-26t0-26m30 48q-12-14 0-26t0-26m30 56q-12-14 0-26t0-26') +
      shape(ink.pot, 'M126 122h148q0 58-48 72v10h-52v-10q-48-14-48-72z') +
      oval('#654434', 200, 122, 74, 18) +
      oval('#D6552F', 200, 122, 65, 13) +
      oval(ink.paper, 204, 120, 18, 7) +
      oval('#F2B632', 204, 119, 8, 4) +
      stroke(ink.leaf, 5, 'm160 120 10 4m66-2 12-3') +
      shape(ink.paper, 'M30 176h70q-4 26-35 26t-35-26zm274 0h66q-4 26-33 26t-33-26z') +
      shape(ink.red, 'M40 176q25-24 50 0z') +
      shape(ink.leaf, 'M313 176q24-22 48 0z') +
      stroke(ink.wood, 5, 'm244 206 56-8m-54 16 56-5'),
  },
  selfDev: {
    hue: 'straw',
    shapes: (ink) =>
      `<g opacity=".6">${oval(ink.far, 200, 116, 82)}</g>` +
      shape(ink.far, 'M0 240v-22h70v-14h260v14h70v22z') +
      stroke(ink.pine, 6, 'M200 160V84') +
      shape(ink.leaf, 'M200 134q-50 4-58-40 48-6 58 40z') +
      shape(ink.pine, 'M200 112q4-48 58-44-4 46-58 44z') +
      shape(ink.sprout, 'M200 88q-28-18-12-48 28 16 12 48z') +
      shape(ink.clay, 'M168 160h64l-9 46h-46z') +
      box(ink.brick, 162, 152, 76, 14),
  },
  social: {
    hue: 'rose',
    shapes: (ink) =>
      stroke(ink.middle, 2, 'M0 22q100 46 200 8 100 38 200-8') +
      [50, 110, 168, 232, 290, 350].map((x, index) => oval(ink.gold, x, index % 3 === 1 ? 53 : 47, 7)).join('') +
      box(ink.far, 0, 204, 400, 36) +
      clinkingMugs(ink),
  },
  study: {
    hue: 'blue',
    shapes: (ink) =>
      box(ink.far, 0, 192, 400, 48) +
      shape(ink.near, 'M108 108h184v94h-76q-16 10-32 0h-76z') +
      shape(ink.paper, 'M116 94q48-14 84 10v92q-36-18-84-6z') +
      shape(ink.cream, 'M284 94q-48-14-84 10v92q36-18 84-6z') +
      stroke(ink.middle, 4, 'M132 118q28-4 52 8m-52 12q28-4 52 8m-52 12q16-2 32 2m104-42q-28-4-52 8m52 12q-28-4-52 8') +
      shape(ink.red, 'm248 90 14-1v36l-7-7-7 8z') +
      box(ink.pine, 22, 176, 68, 16) +
      box(ink.gold, 30, 160, 56, 16) +
      shape(ink.paper, 'M322 156h40v24q0 12-12 12h-16q-12 0-12-12z') +
      sparkle(ink.gold, 200, 60, 20),
  },
  travel: {
    hue: 'teal',
    shapes: (ink) =>
      oval(ink.gold, 146, 146, 34) +
      shape(ink.paper, 'M28 78a16 16 0 0 1 24-16a22 22 0 0 1 42 4q14 0 14 12z') +
      shape(ink.paper, 'M310 108a14 14 0 0 1 20-14a19 19 0 0 1 36 4q12 0 12 10z') +
      shape(ink.leaf, 'M216 170q40-62 84-26 40-24 100 26z') +
      box(ink.middle, 0, 166, 400, 74) +
      shape(ink.near, 'M0 206q25-14 50 0t50 0 50 0 50 0 50 0 50 0 50 0 50 0v34H0z') +
      dotted(ink.middle, 3, 'M96 118q60-2 104-28') +
      shape(ink.paper, 'm196 66 78-24-30 66-16-26z') +
      shape(ink.red, 'm228 82 46-40-52 30 2 26z'),
  },
};

/** A scene comes in every hue, facing either way. */
const VARIANTS_OF_A_SCENE = HUES.length * 2;
export const COVER_VARIANTS = VARIANTS_OF_A_SCENE * 2;

/** The variant that a meetup shows. Without an id, it is the one that stands for the category itself. */
export function coverVariant(category: Category, meetupId?: string): number {
  return meetupId ? variationOf(meetupId) % COVER_VARIANTS : HUES.indexOf(COVERS[category].hue);
}

export function coverSvg(category: Category, variant: number, scheme: Scheme = 'light'): string {
  const { hue, shapes } = COVERS[category];
  const ink = inksFor(HUES[variant % HUES.length] ?? hue, scheme);
  const scene = variant < VARIANTS_OF_A_SCENE ? shapes(ink) : SECOND_SCENES[category](ink);
  const isMirrored = variant % VARIANTS_OF_A_SCENE >= HUES.length;
  return svg(400, 240, box(ink.sky, 0, 0, 400, 240) + (isMirrored ? moved(MIRROR, scene) : scene));
}

/** Where the server gives a meetup's drawing as a PNG, for link previews. The address names no meetup. */
export function coverPngPath(category: Category, meetupId: string): string {
  return `/covers/${category}/${coverVariant(category, meetupId)}.png`;
}
