import type { MeetupDetail } from '@hanin/contract/meetups';
import { wallClock } from '@hanin/contract/time';
import type { ReactElement } from 'react';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/layout/Stack';
import { PlaceMap } from '@/components/map/PlaceMap';
import { Text } from '@/components/Text';
import { Avatar } from '@/features/members/Avatar';
import { StandingTag } from '@/features/members/StandingTag';
import { useRegion } from '@/features/regions/regions';
import { DEVICE_ZONE, useDates } from '@/i18n/dates';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useKindOf } from './kind';
import { isRunning } from './state';
import { meetupStrings } from './strings';

const strings = defineStrings({
  yourTime: ['내 시간으로 {time}', '{time} your time'],
  seats: ['{taken} / {capacity}명', '{taken} / {capacity} people'],
  area: ['대략적인 위치', 'Approximate area'],
  place: ['정확한 위치', 'Exact place'],
  locked: ['정확한 장소와 채팅은 참가가 확정되면 열려요', 'The exact place and the chat open once you are in'],
});

/** What, when, how many and where. */
export function MeetupSummary({ meetup }: { meetup: MeetupDetail }): ReactElement {
  const t = useStrings(strings);
  const tMeetup = useStrings(meetupStrings);
  const dates = useDates();
  const region = useRegion(meetup.regionId);
  const { place, capacity } = meetup;
  const isLocked = !meetup.chatId && isRunning(meetup);
  const there = wallClock(meetup.startAt, meetup.timeZone);
  const here = wallClock(meetup.startAt, DEVICE_ZONE);
  const ownTime = here.slice(0, 10) === there.slice(0, 10) ? dates.time(here) : dates.dayTime(here);

  return (
    <Column gap="md">
      <Column>
        <Text as="kicker" tone="accent">
          {useKindOf(meetup)}
        </Text>
        <Text as="headline" role="heading">
          {meetup.title}
        </Text>
      </Column>
      <Row wrap gap="xs">
        {meetup.audiences.map((standing) => (
          <StandingTag key={standing} standing={standing} />
        ))}
      </Row>
      <Row gap="md">
        <Icon name="time-outline" tone="muted" />
        <Column fill>
          <Text>
            {dates.dayTime(there)} · {dates.duration(meetup.durationMin)}
          </Text>
          {here !== there && region && (
            <Text as="detail" tone="muted">
              {tMeetup('zone', { city: region.name })} · {t('yourTime', { time: ownTime })}
            </Text>
          )}
        </Column>
      </Row>
      <Row gap="md">
        <Icon name="people-outline" tone="muted" />
        <Text fill>{t('seats', { taken: capacity - meetup.spotsLeft, capacity })}</Text>
        <Row gap="xs">
          {[meetup.host, ...meetup.attendees].slice(0, 5).map((member) => (
            <Avatar key={member.id} member={member} size={24} />
          ))}
        </Row>
      </Row>
      {region && (
        <PlaceMap label={t(place ? 'place' : 'area')} city={region} area={meetup.area} pin={place ?? undefined} />
      )}
      {(place || isLocked) && (
        <Row>
          <Icon name={place ? 'location' : 'lock-closed-outline'} size={16} tone={place ? 'accent' : 'muted'} />
          <Text fill selectable as={place ? 'label' : 'detail'} tone={place ? 'text' : 'muted'}>
            {place?.name ?? t('locked')}
          </Text>
        </Row>
      )}
    </Column>
  );
}
