import { use, type ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from '@/theme/metrics';
import { themedStyles } from '@/theme/styles';
import { isSecondTap, noteTap } from './double-tap';
import { keyPressFor } from './key-press';
import { OpenRowContext } from './layout/pane';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /**
   * How it answers a press or a mouse. `dim` suits anything with a fill or a picture. `wash` tints a control that
   * has no fill, and `row` does the same a little way into the gutter.
   */
  feedback?: 'dim' | 'wash' | 'row';
  /** A double tap counts as one tap: its second half reaches neither this control nor whatever has taken its place. */
  singleTap?: boolean;
}

/** The base of everything that can be tapped: a button to assistive tools, with pressed, hover and disabled states. */
export function Touchable({
  style,
  role = 'button',
  feedback = 'dim',
  singleTap,
  onPress,
  ...rest
}: Props): ReactElement {
  const styles = useStyles();
  const isOpen = feedback === 'row' && use(OpenRowContext);
  return (
    <Pressable
      role={role}
      aria-current={isOpen || undefined}
      {...keyPressFor(role)}
      onPress={(event) => {
        if (isSecondTap(event)) return;
        if (singleTap) noteTap(event);
        onPress?.(event);
      }}
      style={({ pressed, hovered }: { pressed: boolean; hovered?: boolean }) => [
        style,
        hovered && styles[`${feedback}Hovered`],
        pressed && styles[`${feedback}Pressed`],
        isOpen && styles.open,
        rest.disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}

/** Shadows widen the tint without moving anything. */
const rowTint = (color: string, reach: number = spacing.sm): ViewStyle => ({
  backgroundColor: color,
  boxShadow: `-${reach}px 0 0 ${color}, ${reach}px 0 0 ${color}`,
});

const useStyles = themedStyles((palette) => ({
  dimHovered: { filter: 'brightness(0.95)' },
  dimPressed: { opacity: 0.6 },
  washHovered: { backgroundColor: palette.hovered },
  washPressed: { backgroundColor: palette.pressed },
  rowHovered: rowTint(palette.hovered),
  rowPressed: rowTint(palette.pressed),
  open: rowTint(palette.accentFill, spacing.gutter),
  disabled: { opacity: 0.45 },
}));
