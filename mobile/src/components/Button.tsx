import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useIsOnline } from '@/services/connectivity';
import { corner, spacing, TOUCH_TARGET } from '@/theme/metrics';
import { themedStyles, usePalette } from '@/theme/styles';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TONES = { primary: 'onAccent', outline: 'text', danger: 'danger', quiet: 'accent' } as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  kind?: keyof typeof TONES;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** Disabled while offline. */
  needsServer?: boolean;
  /** Share a row equally with its neighbours. */
  fill?: boolean;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  busy,
  disabled,
  needsServer,
  fill,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const isOnline = useIsOnline();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled || busy || (needsServer && !isOnline)}
      style={[styles.base, styles[kind], fill && styles.fill]}
    >
      {busy ? (
        <ActivityIndicator size="small" color={palette[TONES[kind]]} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={18} tone={TONES[kind]} />
      )}
      <Text as="label" tone={TONES[kind]} center style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  base: {
    minHeight: TOUCH_TARGET + 2,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: corner.small,
  },
  primary: { backgroundColor: palette.accent },
  outline: { borderWidth: 1, borderColor: palette.outline, backgroundColor: palette.card },
  danger: { backgroundColor: palette.dangerFill },
  quiet: { paddingHorizontal: spacing.sm },
  fill: { flex: 1, alignSelf: 'stretch' },
  label: { flexShrink: 1 },
}));
