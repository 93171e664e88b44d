import type { Activity } from '@hanin/contract/profiles';
import { wallClock } from '@hanin/contract/time';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
import { Column } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useRegion } from '@/features/regions/regions';
import { DEVICE_ZONE, useDates } from '@/i18n/dates';
import { openLink } from '@/navigation/navigate';
import { spacing } from '@/theme/metrics';
import { themedStyles } from '@/theme/styles';

const ICONS: Record<Activity['type'], IconName> = {
  meetup: 'people-outline',
  question: 'help-circle-outline',
  post: 'chatbox-outline',
  listing: 'pricetag-outline',
};

export function ActivityRow({ activity: { type, title, regionId, at, link } }: { activity: Activity }): ReactElement {
  const { row } = useStyles();
  const region = useRegion(regionId);
  const month = useDates().month(wallClock(at, region?.timeZone ?? DEVICE_ZONE));
  const content = (
    <>
      <Icon name={ICONS[type]} tone="muted" />
      <Column fill>
        <Text numberOfLines={2}>{title}</Text>
        <Text as="detail" tone="muted">
          {region ? `${region.name} · ${month}` : month}
        </Text>
      </Column>
    </>
  );
  if (!link) return <View style={row}>{content}</View>;
  return (
    <Touchable role="link" style={row} onPress={() => openLink(link)}>
      {content}
      <Icon name="chevron-forward" size={18} tone="muted" />
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderColor: palette.hairline,
  },
}));
