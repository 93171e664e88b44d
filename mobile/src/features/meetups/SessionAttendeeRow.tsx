import type { SessionAttendee } from '@hanin/contract/sessions';
import type { ReactElement, ReactNode } from 'react';
import { defineStrings, useStrings } from '@/i18n/strings';
import { PersonRow } from './PersonRow';
import { meetupStrings } from './strings';

const strings = defineStrings({
  attended: ['{count}회 참석', 'Came {count} times', 'Came once'],
  first: ['처음 와요', 'First time'],
});

export function SessionAttendeeRow({ attendee, end }: { attendee: SessionAttendee; end?: ReactNode }): ReactElement {
  const t = useStrings(strings);
  const tMeetup = useStrings(meetupStrings);
  const { member, role, arrival, attended: count } = attendee;
  const history = role === 'host' ? undefined : t(count > 0 ? 'attended' : 'first', { count });
  return <PersonRow member={member} part={role} detail={arrival ? tMeetup(arrival) : history} end={end} />;
}
