import type { MeetupDetail } from '@hanin/contract/meetups';
import { useState, type ReactElement } from 'react';
import { Section } from '@/components/layout/Section';
import { useTrustSummary } from '@/features/members/MemberLine';
import { defineStrings, useStrings } from '@/i18n/strings';
import { PersonRow } from '../PersonRow';

const strings = defineStrings({
  oneOff: ['함께하는 사람', 'Who is coming'],
  recurring: ['회원', 'Members'],
  all: ['모두 보기', 'Show all'],
});

const SHOWN_AT_FIRST = 5;

/** The host with their scores, then the co-hosts and members. It does not say who goes in which week. */
export function MeetupPeople({ meetup }: { meetup: MeetupDetail }): ReactElement {
  const t = useStrings(strings);
  const summaryOf = useTrustSummary();
  const [showsAll, setShowsAll] = useState(false);
  const members = [...meetup.attendees].sort((a, b) => Number(!a.isCohost) - Number(!b.isCohost));
  const shown = showsAll ? members : members.slice(0, SHOWN_AT_FIRST);
  const more = shown.length < members.length ? { label: t('all'), onPress: () => setShowsAll(true) } : undefined;
  return (
    <Section flush title={t(meetup.type)} action={more}>
      <PersonRow member={meetup.host} part="host" detail={summaryOf(meetup.host)} />
      {shown.map((member) => (
        <PersonRow key={member.id} member={member} part={member.isCohost ? 'cohost' : 'member'} />
      ))}
    </Section>
  );
}
