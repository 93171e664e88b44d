import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { corner } from '@/theme/metrics';
import { themedStyles } from '@/theme/styles';
import { Text } from './Text';

interface Props {
  count: number;
  prefix?: string;
  style?: StyleProp<ViewStyle>;
}

export function CountBadge({ count, prefix, style }: Props): ReactElement | null {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View style={[styles.badge, style]}>
      <Text as="kicker" tone="page" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {prefix}
        {count > 999 ? '999+' : count}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  badge: {
    minWidth: 18,
    paddingHorizontal: 5,
    alignItems: 'center',
    borderRadius: corner.round,
    backgroundColor: palette.danger,
  },
}));
