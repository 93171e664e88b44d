import type { Tone } from './palette';

/** Text and fill that keep their contrast in both schemes. */
export const TINTS = {
  green: ['accentStrong', 'accentFill'],
  blue: ['sky', 'skyFill'],
  amber: ['amber', 'amberFill'],
  red: ['danger', 'dangerFill'],
  grey: ['muted', 'sunken'],
} satisfies Record<string, [Tone, Tone]>;

export type Tint = keyof typeof TINTS;
