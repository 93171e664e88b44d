import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '@/theme/metrics';
import type { Tone } from '@/theme/palette';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: Tone;
  size?: number;
  disabled?: boolean;
  /** Drawn over the icon, such as a count. */
  children?: ReactNode;
}

export function IconButton({ icon, label, onPress, tone, size = 24, disabled, children }: Props): ReactElement {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} disabled={disabled} style={styles.target}>
      <Icon name={icon} size={size} tone={tone} />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
});
