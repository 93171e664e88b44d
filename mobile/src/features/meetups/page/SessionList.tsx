import { attendanceRoutes } from '@hanin/contract/attendances';
import type { MeetupDetail } from '@hanin/contract/meetups';
import type { Session } from '@hanin/contract/sessions';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { MenuButton } from '@/components/overlays/MenuButton';
import { openMenu } from '@/components/overlays/store';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useAction } from '@/lib/queries';
import { confirmLeaving } from '../leaving';
import { SessionAnswer } from '../SessionAnswer';
import { SessionRow } from '../SessionRow';
import { isScheduled } from '../sessions';
import { MEETUP_RESOURCES } from '../state';
import { meetupStrings } from '../strings';
import { useHostActions } from '../useHostActions';
import { useDayOf } from '../when';
import type { Joining } from './useJoining';

const strings = defineStrings({
  ask: ['신청', 'Join'],
  asGuest: ['이날만 게스트로 참가', 'Come this once, as a guest'],
  asMember: ['이날부터 회원으로 참가', 'Join as a member from this week'],
  inLine: ['이날부터 회원으로 대기 신청', 'Join the waitlist, from this week'],
  pending: ['승인 대기', 'Pending'],
  giveUp: ['참가 취소', 'Withdraw'],
  manage: ['{day} 회차 관리', 'Manage {day}'],
});

interface Props {
  meetup: MeetupDetail;
  session: Session;
  joining: Joining;
}

function GuestControl({ meetup, session, joining }: Props): ReactElement | null {
  const t = useStrings(strings);
  const tMeetup = useStrings(meetupStrings);
  const day = useDayOf()(session);
  const leave = useAction(attendanceRoutes.leave, { refresh: MEETUP_RESOURCES });
  const { guest } = session.viewer;
  const named = (label: string): { label: string; spokenLabel: string } => ({ label, spokenLabel: `${day} ${label}` });
  if (!isScheduled(session)) return null;

  if (guest?.state === 'approved' || guest?.state === 'pending') {
    const isApproved = guest.state === 'approved';
    const giveUp = async (): Promise<void> => {
      if (!isApproved || (await confirmLeaving(meetup, session))) leave.mutate({ params: { id: guest.id } });
    };
    return (
      <Button
        small
        needsServer
        kind={isApproved ? 'primary' : 'outline'}
        icon={isApproved ? 'checkmark' : undefined}
        {...named(isApproved ? tMeetup('going') : t('pending'))}
        onPress={() =>
          openMenu([{ label: t('giveUp'), icon: 'close', danger: true, onPress: () => void giveUp() }], day)
        }
      />
    );
  }

  const canVisit = joining.canVisit(session);
  if (!canVisit && !joining.canBecomeMember) return null;
  const asGuest = { label: t('asGuest'), icon: 'calendar-outline', onPress: () => joining.visit(session) } as const;
  const asMember = {
    label: t(meetup.state === 'full' ? 'inLine' : 'asMember'),
    icon: 'people-outline',
    onPress: () => joining.becomeMember(session),
  } as const;
  return (
    <Button
      small
      needsServer
      kind="outline"
      {...named(t('ask'))}
      disabled={joining.isBusy}
      onPress={() => openMenu([canVisit && asGuest, joining.canBecomeMember && asMember], day)}
    />
  );
}

/** A member's answer for a week, or an outsider's way to come in that week. */
export function SessionControl(props: Props): ReactElement | null {
  if (props.meetup.viewer.isHost) return null;
  return props.session.viewer.canAnswer ? <SessionAnswer session={props.session} /> : <GuestControl {...props} />;
}

/** Edit, cancel and restore, for the hosts. */
export function SessionMenu({ meetup, session }: Omit<Props, 'joining'>): ReactElement {
  const { sessionItems, sheet } = useHostActions(meetup, session);
  const label = useStrings(strings)('manage', { day: useDayOf()(session) });
  return (
    <>
      {sessionItems.length > 0 && <MenuButton quiet label={label} items={sessionItems} />}
      {sheet}
    </>
  );
}

/** A weekly group's sessions, each with what the viewer can do about it. */
export function SessionList({
  meetup,
  sessions,
  joining,
}: Omit<Props, 'session'> & { sessions: Session[] }): ReactElement[] {
  return sessions.map((session) => (
    <SessionRow
      key={session.id}
      session={session}
      end={
        <>
          <SessionControl meetup={meetup} session={session} joining={joining} />
          <SessionMenu meetup={meetup} session={session} />
        </>
      }
    />
  ));
}
