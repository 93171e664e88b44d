import type { ReactElement } from 'react';
import { View } from 'react-native';
import { commonStrings } from '@/i18n/common';
import { useStrings } from '@/i18n/strings';
import { corner, spacing } from '@/theme/metrics';
import { themedStyles } from '@/theme/styles';

/** `bare` is for a place that already keeps the gutter. */
export function Skeleton({ cards = 3, bare }: { cards?: number; bare?: boolean }): ReactElement {
  const styles = useStyles();
  const t = useStrings(commonStrings);
  return (
    <View role="progressbar" aria-label={t('loading')} style={[styles.list, !bare && styles.padded]}>
      {Array.from({ length: cards }, (_, index) => (
        <View key={index} style={styles.card}>
          {(['30%', '80%', '55%'] as const).map((width) => (
            <View key={width} style={[styles.line, { width }]} />
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  list: { paddingTop: spacing.sm, gap: spacing.md },
  padded: { paddingTop: spacing.gutter, paddingHorizontal: spacing.gutter },
  card: {
    padding: spacing.lg,
    gap: spacing.md,
    borderRadius: corner.large,
    borderWidth: 1,
    borderColor: palette.hairline,
  },
  line: { height: 14, borderRadius: corner.round, backgroundColor: palette.sunken },
}));
