import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, spacing } from '@/theme/metrics';
import { usePalette } from '@/theme/styles';
import { TINTS, type Tint } from '@/theme/tints';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** A tinted line of warning or advice. */
export function Callout({
  text,
  icon = 'information-circle-outline',
  tint = 'grey',
}: {
  text: string;
  icon?: IconName;
  tint?: Tint;
}): ReactElement {
  const [tone, fill] = TINTS[tint];
  return (
    <View style={[styles.callout, { backgroundColor: usePalette()[fill] }]}>
      <Icon name={icon} size={16} tone={tone} />
      <Text as="detail" tone={tone} fill>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  callout: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: corner.small,
  },
});
