import type { ReactElement } from 'react';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { spacing, TOUCH_TARGET } from '@/theme/metrics';
import { themedStyles } from '@/theme/styles';

interface Props {
  icon: IconName;
  /** A word in front, which also tints the bar. */
  label?: string;
  text: string;
  role?: 'link';
  onPress: () => void;
}

/** A line that stays above a room's messages, and leads to more. */
export function RoomBar({ icon, label, text, role, onPress }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable role={role} onPress={onPress} style={[styles.bar, !!label && styles.tinted]}>
      <Icon name={icon} size={16} tone="accentStrong" />
      {!!label && (
        <Text as="kicker" tone="accentStrong">
          {label}
        </Text>
      )}
      <Text as="detail" numberOfLines={2} fill>
        {text}
      </Text>
      <Icon name="chevron-forward" size={16} tone="muted" />
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderBottomWidth: 1,
    borderColor: palette.hairline,
  },
  tinted: { backgroundColor: palette.accentFill },
}));
