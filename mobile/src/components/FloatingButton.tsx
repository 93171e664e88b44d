import type { ReactElement } from 'react';
import { useIsOnline } from '@/services/connectivity';
import { corner, spacing } from '@/theme/metrics';
import { themedStyles } from '@/theme/styles';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** The round create button at the lower right. Disabled while offline. */
export function FloatingButton({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} disabled={!useIsOnline()} style={useStyles().button}>
      <Icon name="add" size={28} tone="onAccent" />
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  button: {
    position: 'absolute',
    right: spacing.gutter,
    bottom: spacing.lg,
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.round,
    backgroundColor: palette.accentStrong,
    boxShadow: '0 6px 14px rgba(0, 0, 0, 0.2)',
  },
}));
