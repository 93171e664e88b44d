import { attendanceRoutes, type Attendee } from '@hanin/contract/attendances';
import type { MeetupDetail, MeetupRole } from '@hanin/contract/meetups';
import type { Session } from '@hanin/contract/sessions';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Section } from '@/components/layout/Section';
import { toast } from '@/components/overlays/store';
import { Waiting } from '@/components/state/Loaded';
import { memberStrings, useNameOf } from '@/features/members/strings';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useAction } from '@/lib/queries';
import { PersonRow } from '../PersonRow';
import { dotted } from '../strings';
import { useDayOf } from '../when';
import { AttendeeMenu } from './AttendeeMenu';
import { useAttendances } from './useAttendances';

const strings = defineStrings({
  approved: ['참가자', 'Attendees'],
  declined: ['거절한 신청', 'Declined'],
  removed: ['내보낸 회원', 'Removed'],
  offered: ['호스트를 맡을지 답을 기다려요', 'Asked to take over'],
  readmit: ['다시 신청 허용', 'Let them back'],
  readmitted: ['{name} 님이 다시 신청할 수 있어요.', '{name} can ask to join again.'],
});

function ReadmitButton({ attendee: { id, member } }: { attendee: Attendee }): ReactElement {
  const t = useStrings(strings);
  const name = useNameOf()(member);
  const action = useAction(attendanceRoutes.readmit, { onDone: () => toast(t('readmitted', { name })) });
  return (
    <Button
      small
      needsServer
      kind="outline"
      label={t('readmit')}
      busy={action.isPending}
      onPress={() => action.mutate({ params: { id } })}
    />
  );
}

interface Props {
  meetup: MeetupDetail;
  search: string | undefined;
}

function TurnedAway({ meetup, search, state }: Props & { state: 'declined' | 'removed' }): ReactElement | null {
  const t = useStrings(strings);
  const { items } = useAttendances(meetup.id, state, search);
  if (!items?.length) return null;
  return (
    <Section flush title={t(state)} count={items.length}>
      {items.map((attendee) => (
        <PersonRow key={attendee.id} member={attendee.member} end={<ReadmitButton attendee={attendee} />} />
      ))}
    </Section>
  );
}

/** Everyone who is in the meetup, whatever the week, and those who were turned away. */
export function AllMembers({ meetup, sessions, search }: Props & { sessions: Session[] }): ReactElement {
  const t = useStrings(strings);
  const tMember = useStrings(memberStrings);
  const dayOf = useDayOf();
  const { items, query } = useAttendances(meetup.id, 'approved', search);
  if (!items) return <Waiting bare query={query} skeleton="avatarRows" />;

  function roleOf({ userId, sessionId }: Attendee): MeetupRole {
    if (sessionId) return 'guest';
    return meetup.attendees.some(({ id, isCohost }) => id === userId && isCohost) ? 'cohost' : 'member';
  }
  return (
    <>
      <Section flush title={t('approved')} count={items.length}>
        {items.map((attendee) => {
          const { id, member } = attendee;
          const visit = sessions.find((session) => session.id === attendee.sessionId);
          return (
            <PersonRow
              key={id}
              member={member}
              part={roleOf(attendee)}
              detail={dotted(
                visit && dayOf(visit),
                tMember('participation', { score: member.participationScore }),
                meetup.handoverTo === member.id && t('offered'),
              )}
              end={<AttendeeMenu meetup={meetup} attendee={{ member, role: roleOf(attendee), attendanceId: id }} />}
            />
          );
        })}
      </Section>
      <TurnedAway meetup={meetup} search={search} state="declined" />
      <TurnedAway meetup={meetup} search={search} state="removed" />
    </>
  );
}
