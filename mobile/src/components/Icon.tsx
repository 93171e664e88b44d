import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { ICON_FONT } from '@/theme/metrics';
import type { Tone } from '@/theme/palette';
import { useTextColours } from '@/theme/styles';
import glyphs from '../../assets/fonts/cut/icons.json';

/** The Ionicons in use. To add one, write its name where it is needed and run `npm run fonts`. */
export type IconName = keyof typeof glyphs;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** In place of a tone, for another company's colour. */
  color?: string;
}

/** Decoration only: the control around it carries the label. It has its size before the font arrives. */
export function Icon({ name, size = 20, tone = 'text', color }: Props): ReactElement {
  const box = { fontSize: size, width: size, lineHeight: Math.round(size * 1.1) };
  return (
    <Text aria-hidden allowFontScaling={false} style={[styles.icon, useTextColours()[tone], box, !!color && { color }]}>
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
}

const styles = StyleSheet.create({
  icon: { fontFamily: ICON_FONT, fontWeight: 'normal', flexShrink: 0, userSelect: 'none' },
});
