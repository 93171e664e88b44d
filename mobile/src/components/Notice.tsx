import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '@/theme/metrics';
import { usePalette } from '@/theme/styles';
import { TINTS, type Tint } from '@/theme/tints';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** A tinted line of warning or advice. */
export function Notice({
  text,
  icon = 'information-circle-outline',
  tint = 'grey',
}: {
  text: string;
  icon?: IconName;
  tint?: Tint;
}): ReactElement {
  const [ink, fill] = TINTS[tint];
  return (
    <View style={[styles.notice, { backgroundColor: usePalette()[fill] }]}>
      <Icon name={icon} size={16} tone={ink} />
      <Text as="detail" tone={ink} fill>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.control,
  },
});
