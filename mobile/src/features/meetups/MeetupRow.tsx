import type { MeetupCard } from '@hanin/contract/meetups';
import { STANDINGS } from '@hanin/contract/members';
import { localDay, wallClock } from '@hanin/contract/time';
import type { ReactElement } from 'react';
import { HairlineRow } from '@/components/HairlineRow';
import { Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { Cover } from '@/features/media/Cover';
import { Faces } from '@/features/members/Avatar';
import { memberStrings } from '@/features/members/strings';
import { useDates } from '@/i18n/dates';
import { defineStrings, useStrings } from '@/i18n/strings';
import { push } from '@/navigation/navigate';
import { dotted, meetupStrings } from './strings';
import { useDayOf, useRhythm, useStartOf } from './when';

const strings = defineStrings({
  guestsOnly: ['이번만 참가 가능', 'Guest seats only'],
  weekFull: ['이번 회차 마감', 'This week is full'],
  opens: ['{day}부터 신청', 'Booking opens {day}'],
  newHost: ['새 호스트', 'New host'],
});

/** Opens a meetup at the week that its card stands for, so that joining is for that week. */
export function openMeetupCard({ id, type, sessionId, bookingOpensAt, timeZone }: MeetupCard): void {
  const session = type === 'recurring' && sessionId ? sessionId : undefined;
  push('MeetupPage', { id, session, opens: bookingOpensAt ? localDay(bookingOpensAt, timeZone) : undefined });
}

export function useSeatsOf(meetup: MeetupCard): string {
  const t = useStrings(strings);
  const tMeetup = useStrings(meetupStrings);
  const dayOf = useDayOf();
  const { state, spotsLeft, sessionSpotsLeft = spotsLeft, bookingOpensAt, timeZone } = meetup;
  if (state === 'ended' || state === 'cancelled') return tMeetup(state);
  if (meetup.paused) return tMeetup('paused');
  if (bookingOpensAt) return t('opens', { day: dayOf({ startAt: bookingOpensAt, timeZone }) });
  if (state === 'full') return meetup.allowGuests && sessionSpotsLeft > 0 ? t('guestsOnly') : tMeetup('full');
  return sessionSpotsLeft > 0 ? tMeetup('spotsLeft', { count: Math.min(spotsLeft, sessionSpotsLeft) }) : t('weekFull');
}

interface Props {
  meetup: MeetupCard;
  /** Leaves the date out, for a list that is grouped by day. */
  underDay?: boolean;
  /** In place of the meetup's type and category. */
  kicker?: string;
  /** A further line under the time. */
  note?: string;
}

export function MeetupRow({ meetup, underDay, kicker, note }: Props): ReactElement {
  const t = useStrings(strings);
  const tMeetup = useStrings(meetupStrings);
  const tMember = useStrings(memberStrings);
  const dates = useDates();
  const startOf = useStartOf();
  const rhythm = useRhythm(meetup);
  const seats = useSeatsOf(meetup);
  // A card that version 1.0.0 cached has no faces.
  const { host, audiences, faces = [] } = meetup;
  const isNewHost = host.hostingScore === 0 && host.ratingCount === 0;
  const meantFor =
    audiences.length < STANDINGS.length &&
    tMeetup('meantFor', { audiences: audiences.map((each) => tMember(each)).join(', ') });
  return (
    <HairlineRow
      serif
      start={<Cover meetup={meetup} />}
      kicker={kicker ?? dotted(rhythm, tMeetup(meetup.category), meetup.womenOnly && tMeetup('womenOnly'), meantFor)}
      title={meetup.title}
      detail={dotted(
        underDay ? dates.time(wallClock(meetup.startAt, meetup.timeZone)) : startOf(meetup),
        meetup.areaName,
      )}
      onPress={() => openMeetupCard(meetup)}
    >
      {!!note && (
        <Text as="caption" tone="muted">
          {note}
        </Text>
      )}
      <Row gap="xs">
        <Faces members={[host, ...faces]} />
        <Text as="detail" tone="muted" fill>
          {dotted(seats, isNewHost ? t('newHost') : tMember('hosting', { score: host.hostingScore }))}
        </Text>
      </Row>
    </HairlineRow>
  );
}
