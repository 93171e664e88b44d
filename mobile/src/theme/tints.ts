import type { Tone } from './palette';

/** Text and fill that keep their contrast in both schemes. */
export const TINTS = {
  green: ['accentStrong', 'accentSoft'],
  blue: ['sky', 'skySoft'],
  amber: ['amber', 'amberSoft'],
  red: ['danger', 'dangerSoft'],
  grey: ['muted', 'sunken'],
} satisfies Record<string, [Tone, Tone]>;

export type Tint = keyof typeof TINTS;
