import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '@/theme/metrics';
import { usePalette } from '@/theme/styles';
import { TINTS, type Tint } from '@/theme/tints';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export function Tag({ label, icon, tint = 'grey' }: { label: string; icon?: IconName; tint?: Tint }): ReactElement {
  const [ink, fill] = TINTS[tint];
  return (
    <View style={[styles.tag, { backgroundColor: usePalette()[fill] }]}>
      {icon && <Icon name={icon} size={12} tone={ink} />}
      <Text as="caption" tone={ink} style={styles.label}>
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
    paddingHorizontal: space.sm,
    paddingVertical: 1,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
