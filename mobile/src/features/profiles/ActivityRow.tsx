import type { Activity } from '@hanin/contract/profiles';
import { wallClock } from '@hanin/contract/time';
import type { ReactElement } from 'react';
import { HairlineRow } from '@/components/HairlineRow';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/Tiles';
import { useRegion } from '@/features/regions/regions';
import { DEVICE_ZONE, useDates } from '@/i18n/dates';
import { defineStrings, useStrings } from '@/i18n/strings';
import { openLink } from '@/navigation/navigate';

const strings = defineStrings({ untitled: ['모임 (이름 비공개)', 'A meetup (name not shown)'] });

const ICONS: Record<Activity['type'], IconName> = {
  meetup: 'people-outline',
  question: 'help-circle-outline',
  post: 'chatbox-outline',
  listing: 'pricetag-outline',
};

export function ActivityRow({ activity: { type, title, regionId, at, link } }: { activity: Activity }): ReactElement {
  const untitled = useStrings(strings)('untitled');
  const region = useRegion(regionId);
  const month = useDates().month(wallClock(at, region?.timeZone ?? DEVICE_ZONE));
  return (
    <HairlineRow
      start={<IconTile name={ICONS[type]} />}
      title={title || untitled}
      detail={region ? `${region.name} · ${month}` : month}
      onPress={link ? () => openLink(link) : undefined}
    />
  );
}
