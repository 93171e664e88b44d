import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '@/theme/metrics';
import { usePalette } from '@/theme/styles';

interface Props extends ViewProps {
  gap?: keyof typeof spacing;
  /** Take the rest of the parent. */
  fill?: boolean;
  /** Keep the page gutter on both sides. */
  inset?: boolean;
}

export function Column({ gap, fill, inset, style, ...rest }: Props): ReactElement {
  return <View style={[gap && gaps[gap], fill && styles.fill, inset && styles.inset, style]} {...rest} />;
}

export function Row({ gap = 'sm', wrap, style, ...rest }: Props & { wrap?: boolean }): ReactElement {
  return <Column gap={gap} style={[styles.row, wrap && styles.wrap, style]} {...rest} />;
}

export function Divider(): ReactElement {
  return <View style={{ height: 1, backgroundColor: usePalette().hairline }} />;
}

const gaps = StyleSheet.create(Object.fromEntries(Object.entries(spacing).map(([name, gap]) => [name, { gap }])));
const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap', rowGap: spacing.xs },
  fill: { flex: 1, minWidth: 0 },
  inset: { paddingHorizontal: spacing.gutter },
});
