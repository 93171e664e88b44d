import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, spacing } from '@/theme/metrics';
import { usePalette } from '@/theme/styles';
import { TINTS, type Tint } from '@/theme/tints';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  icon?: IconName;
  tint?: Tint;
  /** For a tag on a fill of its own tint, where it would otherwise not stand out. */
  onTint?: boolean;
}

export function Tag({ label, icon, tint = 'grey', onTint }: Props): ReactElement {
  const [tone, fill] = TINTS[tint];
  return (
    <View style={[styles.tag, { backgroundColor: usePalette()[onTint ? 'card' : fill] }]}>
      {icon && <Icon name={icon} size={12} tone={tone} />}
      <Text as="caption" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: spacing.sm,
    paddingVertical: 1,
    borderRadius: corner.round,
  },
  label: { flexShrink: 1 },
});
