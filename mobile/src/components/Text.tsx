import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { PHONE_TEXT_LAYOUT, textRoles, type TextRole } from '@/theme/metrics';
import type { Tone } from '@/theme/palette';
import { useTextColours } from '@/theme/styles';

interface Props extends TextProps {
  as?: TextRole;
  tone?: Tone;
  center?: boolean;
  /** Take the rest of a row, and wrap inside it. */
  fill?: boolean;
}

export function Text({ as = 'body', tone = 'text', center, fill, style, ...rest }: Props): ReactElement {
  const colour = useTextColours()[tone];
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      style={[styles.base, roles[as], colour, center && styles.center, fill && styles.fill, style]}
      {...rest}
    />
  );
}

const roles = StyleSheet.create(textRoles);
const styles = StyleSheet.create({
  base: PHONE_TEXT_LAYOUT,
  center: { textAlign: 'center' },
  fill: { flex: 1 },
});
