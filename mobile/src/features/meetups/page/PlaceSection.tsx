import type { MeetupDetail, Place } from '@hanin/contract/meetups';
import type { Session } from '@hanin/contract/sessions';
import { wallClock } from '@hanin/contract/time';
import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { HairlineRow } from '@/components/HairlineRow';
import { Icon } from '@/components/Icon';
import { Section } from '@/components/layout/Section';
import { LinkedText } from '@/components/LinkedText';
import { PlaceMap } from '@/components/map/PlaceMap';
import { toast } from '@/components/overlays/store';
import { useNameOf } from '@/features/members/strings';
import { useRegion } from '@/features/regions/regions';
import { useDates } from '@/i18n/dates';
import { defineStrings, useStrings } from '@/i18n/strings';
import { shareText } from '@/services/share';
import { sharedUrl } from '@/services/shared-url';
import { endOf, isRunning } from '../state';
import { dotted } from '../strings';
import { useDayOf } from '../when';

const strings = defineStrings({
  title: ['만날 곳', 'Where to meet'],
  titleOn: ['{day} 만날 곳', 'Where to meet on {day}'],
  copy: ['주소 복사', 'Copy address'],
  copied: ['주소를 복사했어요.', 'Address copied.'],
  area: ['대략적인 위치', 'Approximate area'],
  place: ['정확한 위치', 'Exact place'],
  locked: ['정확한 장소와 채팅은 참가가 확정되면 열려요', 'The exact place and the chat open once you are in'],
  missing: ['호스트가 장소를 다시 정해야 해요', 'The host has to set the place again'],
  fee: ['참가비 {fee}', 'Fee: {fee}'],
  tellFriend: ['어디 가는지 친구에게 알리기', 'Tell a friend where I am going'],
  plan: [
    '‘{title}’ 모임에 가요.\n장소: {city} {place} ({position})\n시간: {start}부터 {end}까지 ({city} 시간)\n함께: 호스트 {host} 님을 포함해 {count}명\n{url}',
    'I am going to “{title}”.\nWhere: {place}, {city} ({position})\nWhen: {start} until {end} ({city} time)\nWith: {count} people, including the host, {host}\n{url}',
  ],
});

/** Where a session is, as exactly as the viewer may know. Without a session, it shows the meetup's own. */
export function PlaceSection({
  meetup,
  session,
}: {
  meetup: MeetupDetail;
  session: Session | undefined;
}): ReactElement | null {
  const t = useStrings(strings);
  const dates = useDates();
  const dayOf = useDayOf();
  const nameOf = useNameOf();
  const region = useRegion(meetup.regionId);
  const { place, area } = session ?? meetup;
  if (!place && !isRunning(meetup)) return null;
  const isEntitled = !!meetup.chatId && (meetup.viewer.role !== 'guest' || !!session?.viewer.going);

  async function copy({ name }: Place): Promise<void> {
    toast((await setStringAsync(name)) ? t('copied') : name);
  }

  function tellFriend(going: Session, { name, lat, lng }: Place): void {
    const moment = (at: string | number): string => dates.dayTime(wallClock(at, going.timeZone));
    const slots = {
      title: meetup.title,
      city: region?.name ?? '',
      place: name,
      position: `${lat.toFixed(5)}, ${lng.toFixed(5)}`,
      start: moment(going.startAt),
      end: moment(endOf(going)),
      host: nameOf(meetup.host),
      count: going.goingCount,
      url: sharedUrl('users', meetup.host.id),
    };
    void shareText(t('plan', slots));
  }

  return (
    <Section
      title={meetup.type === 'recurring' && session ? t('titleOn', { day: dayOf(session) }) : t('title')}
      action={place ? { label: t('copy'), onPress: () => void copy(place) } : undefined}
    >
      <HairlineRow
        unlined
        start={<Icon name={place ? 'location' : 'lock-closed-outline'} tone={place ? 'accent' : 'muted'} />}
        title={place?.name ?? t(isEntitled ? 'missing' : 'locked')}
        detail={dotted(!session?.isEdited && meetup.areaName, !!meetup.feeText && t('fee', { fee: meetup.feeText }))}
      >
        {!!session?.note && <LinkedText selectable as="detail" text={session.note} />}
      </HairlineRow>
      {region && <PlaceMap label={t(place ? 'place' : 'area')} city={region} area={area} pin={place ?? undefined} />}
      {place && session?.viewer.going && session.state === 'scheduled' && (
        <Button
          kind="quiet"
          icon="shield-checkmark-outline"
          label={t('tellFriend')}
          onPress={() => tellFriend(session, place)}
        />
      )}
    </Section>
  );
}
