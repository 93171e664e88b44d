import { Platform, type TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, block: 32 } as const;
export const corner = { small: 10, large: 16, round: 999 } as const;
export const TOUCH_TARGET = 44;
export const READING_WIDTH = 520;
/** The side of the square picture at the start of a row. */
export const THUMBNAIL = 92;

export const ICON_FONT = 'Icons';
export const TITLE_FONT = 'Hahmlet';
const fontFamily = Platform.select({ web: `${TITLE_FONT}, system-ui, sans-serif`, default: TITLE_FONT });

/** Has a browser size text as a phone does: never wider than its box, and not squeezed by its neighbours. */
export const PHONE_TEXT_LAYOUT = Platform.select<TextStyle>({
  web: { flexShrink: 0, minWidth: 0, maxWidth: '100%' },
  default: {},
});

export const textRoles = {
  page: { fontFamily, fontSize: 27, lineHeight: 38, letterSpacing: -0.6 },
  headline: { fontFamily, fontSize: 23, lineHeight: 33, letterSpacing: -0.5 },
  title: { fontFamily, fontSize: 18, lineHeight: 27, letterSpacing: -0.3 },
  rowTitle: { fontFamily, fontSize: 16, lineHeight: 24, letterSpacing: -0.3 },
  heading: { fontSize: 17, lineHeight: 25, fontWeight: '700' },
  label: { fontSize: 15, lineHeight: 23, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 23 },
  detail: { fontSize: 13, lineHeight: 19 },
  kicker: { fontSize: 12, lineHeight: 18, fontWeight: '700' },
  caption: { fontSize: 12, lineHeight: 18 },
} satisfies Record<string, TextStyle>;

export type TextRole = keyof typeof textRoles;
