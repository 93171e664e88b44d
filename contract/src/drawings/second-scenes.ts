import type { Category } from '../meetups';
import type { Inks, Shapes } from './inks';
import { box, oval, shape, sparkle, stroke } from './svg';

const gimbap = (ink: Inks, x: number, y: number): string =>
  oval(ink.pot, x, y, 31) +
  oval(ink.paper, x, y, 26) +
  oval(ink.gold, x - 7, y - 6, 7) +
  oval(ink.red, x + 7, y - 5, 7) +
  oval(ink.leaf, x, y + 7, 7);

const balloon = (ink: Inks, colour: string, x: number, y: number): string =>
  stroke(ink.line, 2, `M${x} ${y + 32}Q${x} ${y + 62} 200 190`) +
  oval(colour, x, y, 27, 33) +
  stroke(ink.paper, 4, `M${x - 15} ${y - 6}q1-10 8-15`);

/** Another subject for each category's cover, in the same frame, so that a list of one category varies too. */
export const SECOND_SCENES: Record<Category, Shapes> = {
  // A painting in a gallery
  culture: (ink) =>
    box(ink.far, 0, 190, 400, 50) +
    shape(ink.middle, 'M20 76h52v68H20zm308 0h52v68h-52z') +
    box(ink.wood, 132, 52, 136, 106, 3) +
    box(ink.paper, 141, 61, 118, 88) +
    oval(ink.red, 230, 86, 12) +
    shape(ink.sprout, 'm184 149 44-40 31 26v14z') +
    shape(ink.pine, 'M141 149v-18l36-44 50 62z') +
    stroke(ink.brick, 5, 'M120 170q80 40 160 0') +
    stroke(ink.gold, 7, 'M120 166v46m-10 0h20m150-46v46m-10 0h20'),
  // A running shoe on a track
  sports: (ink) =>
    oval(ink.gold, 270, 74, 26) +
    box(ink.middle, 0, 178, 400, 62) +
    stroke(ink.paper, 3, 'M0 200h400M0 224h400') +
    stroke(ink.far, 6, 'M50 112h54m-74 22h70m-40 22h42') +
    shape(ink.red, 'M120 164q-2-40 8-70 26 22 48-12 22 40 76 52 34 8 34 30z') +
    stroke(ink.paper, 5, 'm188 103-12 12m28 1-12 12m30-3-10 12m-74 6q24 8 46 4') +
    box(ink.paper, 114, 160, 178, 20, 10),
  // A board of gimbap
  food: (ink) =>
    box(ink.far, 0, 178, 400, 62) +
    stroke(ink.wood, 5, 'm236 78 92-38m-88 50 94-30') +
    [138, 200, 262].map((x) => gimbap(ink, x, 150)).join('') +
    [169, 231].map((x) => gimbap(ink, x, 96)).join('') +
    box(ink.clay, 96, 180, 208, 14, 7) +
    shape(ink.brick, 'M122 194h18v10h-18zm138 0h18v10h-18z'),
  // A light bulb over rising steps
  selfDev: (ink) =>
    shape(ink.far, 'M0 240v-18h120v-20h160v-30h60v-30h60v98z') +
    shape(ink.gold, 'M180 162q0-16-14-30a46 46 0 1 1 68 0q-14 14-14 30z') +
    stroke(ink.paper, 5, 'M200 160v-38l-14-14m14 14 14-14') +
    box(ink.slate, 178, 162, 44, 22, 6) +
    box(ink.slate, 189, 182, 22, 11, 5) +
    stroke(ink.middle, 6, 'M134 102h-16m148 0h16m-134-44-11-11m115 11 11-11'),
  // Balloons on a present
  social: (ink) =>
    box(ink.far, 0, 204, 400, 36) +
    sparkle(ink.middle, 104, 160, 12) +
    sparkle(ink.middle, 300, 64, 12) +
    sparkle(ink.gold, 44, 76, 14) +
    sparkle(ink.gold, 354, 150, 14) +
    balloon(ink, ink.pine, 154, 98) +
    balloon(ink, ink.gold, 246, 98) +
    balloon(ink, ink.red, 200, 74) +
    box(ink.paper, 176, 178, 48, 34, 4) +
    box(ink.red, 195, 178, 10, 34),
  // A laptop on a desk
  study: (ink) =>
    box(ink.far, 0, 186, 400, 54) +
    box(ink.near, 128, 72, 144, 106, 8) +
    box(ink.paper, 137, 81, 126, 88, 2) +
    box(ink.pine, 148, 92, 66, 26, 9) +
    box(ink.gold, 186, 128, 66, 26, 9) +
    stroke(ink.paper, 4, 'M160 105h42m-4 36h42') +
    box(ink.middle, 108, 176, 184, 13, 6) +
    stroke(ink.red, 6, 'm338 156-6-30') +
    stroke(ink.gold, 6, 'm350 156 6-34') +
    box(ink.paper, 328, 150, 32, 38, 4) +
    box(ink.brick, 22, 172, 56, 16),
  // A hot-air balloon over hills
  travel: (ink) =>
    shape(ink.paper, 'M52 92a16 16 0 0 1 24-16a22 22 0 0 1 42 4q14 0 14 12z') +
    oval(ink.gold, 296, 70, 18) +
    shape(ink.far, 'M0 190q70-60 160 4 130-70 240-14v60H0z') +
    shape(ink.near, 'M0 216q110-26 210-4t190-8v36H0z') +
    stroke(ink.line, 2, 'm184 146 6 22m26-22-6 22') +
    shape(ink.red, 'M182 148q-34-28-34-60a52 52 0 0 1 104 0q0 32-34 60z') +
    shape(ink.paper, 'M194 148q-32-76 6-112 38 36 6 112z') +
    box(ink.wood, 186, 164, 28, 20, 4),
};
