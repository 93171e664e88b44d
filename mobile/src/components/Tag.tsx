import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '@/theme/metrics';
import type { Tone } from '@/theme/palette';
import { usePalette } from '@/theme/styles';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** Text and fill that keep their contrast in both schemes. */
const TINTS = {
  green: ['accentStrong', 'accentSoft'],
  blue: ['sky', 'skySoft'],
  amber: ['amber', 'amberSoft'],
  red: ['danger', 'dangerSoft'],
  grey: ['muted', 'sunken'],
} satisfies Record<string, [Tone, Tone]>;

export type Tint = keyof typeof TINTS;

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
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.control,
  },
});
