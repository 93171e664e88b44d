import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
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
  /** A screen has one full-size `primary`. `danger` is for the last step of a question that a menu opened. */
  kind?: keyof typeof TONES;
  /** For the end of a row. It looks smaller, and is as easy to hit. */
  small?: boolean;
  /** What a screen reader says, where several buttons share one label. It should contain the label. */
  spokenLabel?: string;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** Disabled while offline. */
  needsServer?: boolean;
  /** Share a row with its neighbours: equally, or by this weight. */
  fill?: boolean | number;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  small,
  spokenLabel = label,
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
      singleTap
      aria-label={spokenLabel}
      onPress={() => onPress()}
      disabled={disabled || busy || (needsServer && !isOnline)}
      feedback={kind === 'quiet' ? 'wash' : 'dim'}
      style={[styles.target, !!fill && { flex: Number(fill), alignSelf: 'stretch' }]}
    >
      <View style={[styles.face, small ? styles.small : styles.large, styles[kind]]}>
        {busy ? (
          <ActivityIndicator size="small" color={palette[TONES[kind]]} aria-hidden />
        ) : (
          icon && <Icon name={icon} size={small ? 15 : 18} tone={TONES[kind]} />
        )}
        <Text as={small ? 'detail' : 'label'} tone={TONES[kind]} center style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center', borderRadius: corner.small },
  face: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', borderRadius: corner.small },
  large: { flexGrow: 1, minHeight: 46, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm, gap: spacing.sm },
  small: { minHeight: 34, paddingHorizontal: spacing.md, paddingVertical: spacing.xs, gap: spacing.xs },
  primary: { backgroundColor: palette.accent },
  outline: { borderWidth: 1, borderColor: palette.outline, backgroundColor: palette.card },
  danger: { backgroundColor: palette.dangerFill },
  quiet: { paddingHorizontal: spacing.sm },
  label: { flexShrink: 1, fontWeight: '600' },
}));
