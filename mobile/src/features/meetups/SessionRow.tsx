import type { Session } from '@hanin/contract/sessions';
import { wallClock } from '@hanin/contract/time';
import type { ReactElement, ReactNode } from 'react';
import { HairlineRow } from '@/components/HairlineRow';
import { DateTile } from '@/components/Tiles';
import { useDates } from '@/i18n/dates';
import { defineStrings, useStrings } from '@/i18n/strings';
import { push } from '@/navigation/navigate';
import { SessionAnswer } from './SessionAnswer';
import { dotted, meetupStrings } from './strings';

const strings = defineStrings({
  off: ['쉬어 가요', 'No session'],
  noReason: ['취소된 회차예요', 'This week is cancelled'],
});

interface Props {
  session: Session;
  /** Names the group, for a list that mixes groups. */
  withTitle?: boolean;
  /** In place of the member's answer. */
  end?: ReactNode;
}

export function SessionRow({ session, withTitle, end }: Props): ReactElement {
  const t = useStrings(strings);
  const tMeetup = useStrings(meetupStrings);
  const dates = useDates();
  const { id, place, spotsLeft } = session;
  const local = wallClock(session.startAt, session.timeZone);
  const time = `${dates.shortWeekday(local)} ${dates.time(local)}`;
  const going = tMeetup('goingCount', { count: session.goingCount });
  const isCancelled = session.state === 'cancelled';

  function words(): { title: string; detail: string } {
    if (isCancelled) return { title: t('off'), detail: session.cancelReason ?? t('noReason') };
    if (withTitle) return { title: session.title, detail: dotted(time, place?.name) };
    if (place) return { title: place.name, detail: dotted(time, going) };
    return { title: time, detail: dotted(going, tMeetup(spotsLeft > 0 ? 'spotsLeft' : 'full', { count: spotsLeft })) };
  }
  return (
    <HairlineRow
      start={<DateTile local={local} muted={isCancelled} />}
      {...words()}
      end={end ?? <SessionAnswer session={session} />}
      onPress={() => push('SessionPage', { id })}
    />
  );
}
