import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { corner, spacing } from '@/theme/metrics';
import { themedStyles } from '@/theme/styles';
import { Touchable } from './Touchable';

export function Card({ onPress, children }: { onPress?: () => void; children: ReactNode }): ReactElement {
  const { card } = useStyles();
  return onPress ? (
    <Touchable role="link" onPress={onPress} style={card}>
      {children}
    </Touchable>
  ) : (
    <View style={card}>{children}</View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    padding: spacing.lg,
    gap: spacing.sm,
    borderRadius: corner.large,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
}));
