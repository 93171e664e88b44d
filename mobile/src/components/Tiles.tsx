import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDates } from '@/i18n/dates';
import { corner, spacing } from '@/theme/metrics';
import { themedStyles } from '@/theme/styles';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** A month over its day, like a calendar's leaf. `local` is a wall-clock date, and `muted` marks a day that is off. */
export function DateTile({ local, muted }: { local: string; muted?: boolean }): ReactElement {
  const dates = useDates();
  const tone = muted ? 'muted' : 'text';
  return (
    <View accessible role="img" aria-label={dates.longDay(local)} style={useStyles().tile}>
      <Text as="caption" tone={tone}>
        {dates.shortMonth(local)}
      </Text>
      <Text as="heading" tone={tone}>
        {Number(local.slice(8, 10))}
      </Text>
    </View>
  );
}

/** An icon on a warm square, at the start of a row that states a fact. */
export function IconTile({ name }: { name: IconName }): ReactElement {
  return (
    <View style={useStyles().tile}>
      <Icon name={name} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  tile: {
    minWidth: 44,
    minHeight: 44,
    paddingHorizontal: spacing.xs,
    paddingVertical: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.small,
    backgroundColor: palette.warm,
  },
}));
