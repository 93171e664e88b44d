export type Scheme = 'light' | 'dark';

/** The seven families of colour that backdrops and avatars take. */
export const HUES = ['green', 'peach', 'lilac', 'blue', 'rose', 'straw', 'teal'] as const;
export type Hue = (typeof HUES)[number];

/** A hue's shades, from the back of a scene to its front. By night they stay dim enough for a dark page. */
type Shades = [sky: string, far: string, middle: string, near: string];

const SHADES: Record<Scheme, Record<Hue, Shades>> = {
  light: {
    green: ['#DDEBDC', '#A9C7AB', '#5C8F6A', '#28533A'],
    peach: ['#FBE6D4', '#EBC39F', '#D08F5B', '#8A4A22'],
    lilac: ['#E9E2F1', '#CBBEDD', '#9C8BB8', '#5B4B7D'],
    blue: ['#E0EBF3', '#B7CFDF', '#7BA3BF', '#1F5573'],
    rose: ['#FBE3E1', '#E7B3AB', '#C9847B', '#8F3F38'],
    straw: ['#F8EFCF', '#EBD592', '#C9A653', '#735716'],
    teal: ['#DCEFEE', '#A9D3D1', '#6FB1B2', '#246A70'],
  },
  dark: {
    green: ['#1F3229', '#314D3C', '#4A7558', '#2A5A3E'],
    peach: ['#3A2A20', '#5A402C', '#8C5F3C', '#70411F'],
    lilac: ['#2B2639', '#443B5A', '#6D5F8C', '#54467A'],
    blue: ['#1C2C39', '#2E475A', '#4D728D', '#2B5C7A'],
    rose: ['#3A2527', '#5A3838', '#8A5752', '#753A36'],
    straw: ['#332E1C', '#51472A', '#84703A', '#66521F'],
    teal: ['#193133', '#294C4E', '#3F787B', '#22595E'],
  },
};

const OBJECT_INKS = {
  light: {
    paper: '#FFFDF8',
    cream: '#F3EADB',
    gold: '#F2C879',
    red: '#C8553D',
    brick: '#A9462F',
    clay: '#C8703D',
    wood: '#7A4E12',
    pot: '#3B2A22',
    slate: '#3F3554',
    sprout: '#8DB592',
    leaf: '#5C8F6A',
    pine: '#3A6D4B',
    navy: '#1F5573',
    skin: '#F1C9A5',
    hair: '#2B2420',
    line: '#28362E',
  },
  dark: {
    paper: '#E2DDD0',
    cream: '#C8BFAD',
    gold: '#E0B96E',
    red: '#C9644D',
    brick: '#A9503B',
    clay: '#BC7044',
    wood: '#B08A52',
    pot: '#14100D',
    slate: '#8B7FAA',
    sprout: '#9BC2A0',
    leaf: '#6FA37D',
    pine: '#528A65',
    navy: '#5A93B5',
    skin: '#DDB691',
    hair: '#120F0D',
    line: '#BFC7BE',
  },
} satisfies Record<Scheme, Record<string, string>>;

export type Inks = typeof OBJECT_INKS.light & Record<'sky' | 'far' | 'middle' | 'near', string>;

/** The shapes of a drawing as SVG text, in the given inks. */
export type Shapes = (inks: Inks) => string;

export function inksFor(hue: Hue, scheme: Scheme): Inks {
  const [sky, far, middle, near] = SHADES[scheme][hue];
  return { ...OBJECT_INKS[scheme], sky, far, middle, near };
}

/** A number that follows from a text alone, so that every device and the server choose alike. */
export function variationOf(seed: string): number {
  // Hangul syllables that end alike lie a multiple of 28 apart, so a small multiplier gives most names the same hue.
  return [...seed].reduce((sum, character) => ((sum + character.charCodeAt(0)) * 48_271) % 2_147_483_647, 0);
}

export function hueOf(seed: string): Hue {
  return HUES[variationOf(seed) % HUES.length] ?? 'green';
}
