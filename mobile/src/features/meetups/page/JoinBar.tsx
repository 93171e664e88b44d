import { attendanceRoutes } from '@hanin/contract/attendances';
import { hostingRoutes } from '@hanin/contract/hosting';
import type { MeetupDetail } from '@hanin/contract/meetups';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { Button, type ButtonProps } from '@/components/Button';
import { Column, Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { useDates } from '@/i18n/dates';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useAction } from '@/lib/queries';
import { push } from '@/navigation/navigate';
import { isOrganiser, isRunning, MEETUP_RESOURCES } from '../state';
import { meetupStrings } from '../strings';
import { JoinButtons } from './JoinButtons';
import type { Joining } from './useJoining';

const strings = defineStrings({
  openChat: ['채팅 열기', 'Open chat'],
  requests: ['신청 {count}건 보기', '{count} requests', '1 request'],
  resume: ['다시 시작', 'Resume'],
  becomeMember: ['회원 되기', 'Become a member'],
  pending: ['승인을 기다리고 있어요', 'Waiting for approval'],
  pendingHint: ['승인되면 바로 알려 드릴게요', 'We will tell you as soon as you are in'],
  waitlisted: ['대기 순서 {position}번이에요', 'You are number {position} in line'],
  waitlistedHint: ['자리가 나면 바로 알려 드릴게요', 'We will tell you when a seat opens'],
  withdraw: ['신청 취소', 'Withdraw'],
  turnedAway: ['이 모임에는 참가할 수 없어요', 'You cannot join this meetup'],
  turnedAwayHint: ['호스트가 다시 허용하면 신청할 수 있어요', 'You can ask again if the host allows it'],
  closed: ['지금은 신청을 받지 않아요', 'Not taking requests for now'],
  closedHint: ['며칠 뒤에 다시 확인해 주세요', 'Please look again in a few days'],
  opens: ['그 회차는 {day}부터 신청할 수 있어요', 'Booking for that week opens on {day}'],
  opensHint: ['더 이른 회차는 일정에서 고를 수 있어요', 'You can pick an earlier week from the schedule'],
});

function Status({ title, hint, children }: { title: string; hint: string; children?: ReactNode }): ReactElement {
  return (
    <Row>
      <Column fill>
        <Text as="label">{title}</Text>
        <Text as="detail" tone="muted">
          {hint}
        </Text>
      </Column>
      {children}
    </Row>
  );
}

function InsideBar({
  meetup,
  chatId,
  joining,
}: {
  meetup: MeetupDetail;
  chatId: string;
  joining: Joining;
}): ReactElement {
  const t = useStrings(strings);
  const tMeetup = useStrings(meetupStrings);
  const { id, viewer } = meetup;
  const resume = useAction(hostingRoutes.resume, { refresh: MEETUP_RESOURCES });

  function secondAction(): ButtonProps | false {
    if (!isRunning(meetup))
      return viewer.isHost && { label: tMeetup('hostAgain'), onPress: () => push('CreateMeetup', { again: id }) };
    if (meetup.paused) {
      const onPress = (): void => resume.mutate({ params: { id } });
      return isOrganiser(meetup) && { label: t('resume'), needsServer: true, busy: resume.isPending, onPress };
    }
    if (viewer.role === 'guest') {
      const onPress = (): void => joining.becomeMember();
      return (
        viewer.wasGuest &&
        joining.canBecomeMember && { label: t('becomeMember'), needsServer: true, busy: joining.isBusy, onPress }
      );
    }
    if (!isOrganiser(meetup))
      return !meetup.underReview && { label: tMeetup('invite'), onPress: () => push('MeetupInvites', { id }) };
    const label = viewer.pendingCount > 0 ? t('requests', { count: viewer.pendingCount }) : tMeetup('manage');
    return { label, onPress: () => push('AttendeeManager', { id }) };
  }

  const second = secondAction();
  return (
    <Row>
      {second && <Button fill={2} kind="outline" {...second} />}
      <Button fill={3} label={t('openChat')} onPress={() => push('ChatRoom', { id: chatId })} />
    </Row>
  );
}

interface Props extends ComponentProps<typeof JoinButtons> {
  /** The day on which booking opens, if the viewer came for a week that cannot be booked yet. */
  opensOn: string | undefined;
}

/** The one next step for the viewer's state in a meetup. */
export function JoinBar({ opensOn, ...props }: Props): ReactElement {
  const t = useStrings(strings);
  const tMeetup = useStrings(meetupStrings);
  const dates = useDates();
  const { meetup, joining } = props;
  const { attendance, attendanceId, waitlistPosition } = meetup.viewer;
  const withdrawal = useAction(attendanceRoutes.leave, { refresh: MEETUP_RESOURCES });

  if (meetup.chatId) return <InsideBar meetup={meetup} chatId={meetup.chatId} joining={joining} />;
  if (!isRunning(meetup)) return <Button kind="outline" label={tMeetup('browse')} onPress={() => push('Meetups')} />;
  if (attendanceId && (attendance === 'pending' || attendance === 'waitlisted')) {
    const withdraw = (): void => withdrawal.mutate({ params: { id: attendanceId } });
    return (
      <Status title={t(attendance, { position: waitlistPosition ?? 0 })} hint={t(`${attendance}Hint`)}>
        <Button kind="outline" needsServer label={t('withdraw')} busy={withdrawal.isPending} onPress={withdraw} />
      </Status>
    );
  }
  if (attendance === 'declined' || attendance === 'removed')
    return <Status title={t('turnedAway')} hint={t('turnedAwayHint')} />;
  if (!joining.canBecomeMember) return <Status title={t('closed')} hint={t('closedHint')} />;
  if (opensOn) return <Status title={t('opens', { day: dates.shortDay(opensOn) })} hint={t('opensHint')} />;
  return <JoinButtons {...props} />;
}
