import { meetupRoutes } from '@hanin/contract/meetups';
import type { ReactElement } from 'react';
import { shownData } from '@/components/state/Loaded';
import { RoomBar } from './RoomBar';
import { useStrings } from '@/i18n/strings';
import { useApi } from '@/lib/queries';
import { push } from '@/navigation/navigate';
import { meetupStrings } from '@/features/meetups/strings';
import { useStartOf } from '@/features/meetups/when';

/** When and where, above a meetup's chat. It is there while loading too, so that the messages stay put. */
export function MeetingPoint({ meetupId }: { meetupId: string }): ReactElement {
  const t = useStrings(meetupStrings);
  const startOf = useStartOf();
  const meetup = shownData(useApi(meetupRoutes.detail, { params: { id: meetupId } }));
  const facts = !meetup
    ? [t('details')]
    : [
        startOf(meetup),
        meetup.state === 'ended' || meetup.state === 'cancelled' ? t(meetup.state) : meetup.place?.name,
      ];
  return (
    <RoomBar
      role="link"
      icon="calendar-outline"
      text={facts.filter(Boolean).join(' · ')}
      onPress={() => push('MeetupPage', { id: meetupId })}
    />
  );
}
