import type { MeetupDetail } from '@hanin/contract/meetups';
import { STANDINGS } from '@hanin/contract/members';
import { wallClock } from '@hanin/contract/time';
import type { ReactElement } from 'react';
import { HairlineRow } from '@/components/HairlineRow';
import { Column, Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { IconTile } from '@/components/Tiles';
import { Faces } from '@/features/members/Avatar';
import { memberStrings, useNameOf } from '@/features/members/strings';
import { useRegion } from '@/features/regions/regions';
import { DEVICE_ZONE, useDates } from '@/i18n/dates';
import { defineStrings, useStrings } from '@/i18n/strings';
import { dotted, meetupStrings } from '../strings';
import { useRhythm } from '../when';

const strings = defineStrings({
  oneOff: ['{taken} / {capacity}명', '{taken} / {capacity} people'],
  recurring: ['회원 {taken} / {capacity}명', '{taken} / {capacity} members'],
  runBy: ['{names} 운영', 'Run by {names}'],
  yourTime: ['내 시간으로 {time}', '{time} your time'],
});

/** What the meetup is, and who is in it. */
export function MeetupSummary({ meetup }: { meetup: MeetupDetail }): ReactElement {
  const t = useStrings(strings);
  const tMeetup = useStrings(meetupStrings);
  const tMember = useStrings(memberStrings);
  const rhythm = useRhythm(meetup);
  const nameOf = useNameOf();
  const region = useRegion(meetup.regionId);
  const { host, attendees, capacity, audiences } = meetup;
  const names = [host, ...attendees.filter(({ isCohost }) => isCohost)].map(nameOf).join(', ');
  return (
    <Column gap="xs">
      <Column>
        <Text as="kicker" tone="accent">
          {dotted(
            rhythm,
            tMeetup(meetup.category),
            region?.name,
            meetup.womenOnly && tMeetup('womenOnly'),
            meetup.unlisted && tMeetup('unlisted'),
            audiences.length < STANDINGS.length &&
              tMeetup('meantFor', { audiences: audiences.map((each) => tMember(each)).join(', ') }),
          )}
        </Text>
        <Text as="headline" role="heading">
          {meetup.title}
        </Text>
      </Column>
      <Row>
        <Faces members={[host, ...attendees]} size={26} max={4} />
        <Text as="detail" tone="muted" fill>
          {dotted(
            t(meetup.type, { taken: capacity - meetup.spotsLeft, capacity }),
            t('runBy', { names }),
            host.ratingCount > 0 && `★\u00a0${host.ratingAvg.toFixed(1)}\u00a0(${host.ratingCount})`,
          )}
        </Text>
      </Row>
    </Column>
  );
}

type Times = Pick<MeetupDetail, 'startAt' | 'durationMin' | 'timeZone'>;

/** "베를린 시간 · 내 시간으로 오전 3:00", or nothing if the device is on the region's time. */
export function useZoneNote({ startAt, timeZone }: Times, regionId: string): string | undefined {
  const t = useStrings(strings);
  const tMeetup = useStrings(meetupStrings);
  const dates = useDates();
  const region = useRegion(regionId);
  const [there, here] = [wallClock(startAt, timeZone), wallClock(startAt, DEVICE_ZONE)];
  if (here === there || !region) return undefined;
  const time = here.slice(0, 10) === there.slice(0, 10) ? dates.time(here) : dates.dayTime(here);
  return dotted(tMeetup('zone', { city: region.name }), t('yourTime', { time }));
}

export function WhenRow({ times, regionId }: { times: Times; regionId: string }): ReactElement {
  const dates = useDates();
  return (
    <HairlineRow
      unlined
      start={<IconTile name="calendar-outline" />}
      title={dotted(dates.dayTime(wallClock(times.startAt, times.timeZone)), dates.duration(times.durationMin))}
      detail={useZoneNote(times, regionId)}
    />
  );
}
