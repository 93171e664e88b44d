import { attendanceRoutes } from '@hanin/contract/attendances';
import type { MeetupDetail } from '@hanin/contract/meetups';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Column, Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useAction } from '@/lib/queries';
import { push } from '@/navigation/navigate';
import { JoinButtons } from './JoinButtons';
import { confirmLeaving } from './leaving';
import { isRunning } from './state';
import { meetupStrings } from './strings';

const strings = defineStrings({
  openChat: ['채팅 열기', 'Open chat'],
  pending: ['승인을 기다리고 있어요', 'Waiting for approval'],
  pendingHint: ['승인되면 바로 알려 드릴게요', 'We will tell you as soon as you are in'],
  waitlisted: ['대기 순서 {position}번이에요', 'You are number {position} in line'],
  waitlistedHint: ['자리가 나면 바로 알려 드릴게요', 'We will tell you when a seat opens'],
  withdraw: ['신청 취소', 'Withdraw'],
  turnedAway: ['이 모임에는 참가할 수 없어요', 'You cannot join this meetup'],
  turnedAwayHint: ['호스트가 다시 허용하면 신청할 수 있어요', 'You can ask again if the host allows it'],
  requests: ['신청 {count}건 보기', '{count} requests', '1 request'],
});

function Status({ title, hint }: { title: string; hint: string }): ReactElement {
  return (
    <Column fill>
      <Text as="label">{title}</Text>
      <Text as="detail" tone="muted">
        {hint}
      </Text>
    </Column>
  );
}

/** The one next step for the viewer's state in a meetup. */
export function JoinBar({ meetup }: { meetup: MeetupDetail }): ReactElement {
  const t = useStrings(strings);
  const tMeetup = useStrings(meetupStrings);
  const { id, chatId, viewer } = meetup;
  const leaving = useAction(attendanceRoutes.leave, { refresh: ['meetups', 'rooms', 'home'] });
  const leave = (): void => leaving.mutate({ params: { id: viewer.attendanceId ?? '' } });

  if (chatId) {
    const manageLabel = viewer.pendingCount > 0 ? t('requests', { count: viewer.pendingCount }) : tMeetup('manage');
    return (
      <Row>
        {viewer.isHost ? (
          <Button fill kind="outline" label={manageLabel} onPress={() => push('AttendeeManager', { id })} />
        ) : (
          isRunning(meetup) && (
            <Button
              kind="outline"
              needsServer
              label={tMeetup('leave')}
              busy={leaving.isPending}
              onPress={() => void confirmLeaving(meetup).then((yes) => yes && leave())}
            />
          )
        )}
        <Button fill label={t('openChat')} onPress={() => push('ChatRoom', { id: chatId })} />
      </Row>
    );
  }
  if (viewer.attendance === 'pending' || viewer.attendance === 'waitlisted') {
    return (
      <Row>
        <Status
          title={t(viewer.attendance, { position: viewer.waitlistPosition ?? 0 })}
          hint={t(`${viewer.attendance}Hint`)}
        />
        <Button kind="outline" needsServer label={t('withdraw')} busy={leaving.isPending} onPress={leave} />
      </Row>
    );
  }
  if (isRunning(meetup) && (viewer.attendance === 'declined' || viewer.attendance === 'removed')) {
    return (
      <Row>
        <Status title={t('turnedAway')} hint={t('turnedAwayHint')} />
      </Row>
    );
  }
  return <JoinButtons meetup={meetup} />;
}
