import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { corner, TOUCH_TARGET } from '@/theme/metrics';
import type { Tone } from '@/theme/palette';
import { themedStyles } from '@/theme/styles';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

/** True inside a bar that lies over a picture, where an icon needs a disc behind it to be seen. */
export const OverPictureContext = createContext(false);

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
  const styles = useStyles();
  const hasDisc = use(OverPictureContext);
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      feedback={hasDisc ? 'dim' : 'wash'}
      style={styles.target}
    >
      {hasDisc && <View style={styles.disc} />}
      <Icon name={icon} size={hasDisc ? 20 : size} tone={tone} />
      {children}
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  target: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.round,
  },
  disc: {
    position: 'absolute',
    width: 38,
    height: 38,
    borderRadius: corner.round,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
}));
