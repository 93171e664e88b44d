import { attendanceRoutes, type Attendee } from '@hanin/contract/attendances';
import { meetupRoutes, type MeetupDetail } from '@hanin/contract/meetups';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/layout/Stack';
import { LinkedText } from '@/components/LinkedText';
import { confirm, toast } from '@/components/overlays/store';
import { Text } from '@/components/Text';
import { MemberLine } from '@/features/members/MemberLine';
import { memberStrings, useNameOf } from '@/features/members/strings';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useAction } from '@/lib/queries';
import { goBack } from '@/navigation/navigate';
import { isRunning } from './state';

const strings = defineStrings({
  approve: ['승인', 'Approve'],
  decline: ['거절', 'Decline'],
  remove: ['내보내기', 'Remove'],
  readmit: ['다시 신청 허용', 'Let them back'],
  approveDone: [
    '{name} 님을 승인했어요. {count}자리 남았어요.',
    'You approved {name}. {count} spots left.',
    'You approved {name}. 1 spot left.',
  ],
  filled: ['{name} 님을 승인했어요. 이제 정원이 찼어요.', 'You approved {name}. The meetup is now full.'],
  declineDone: ['{name} 님의 신청을 거절했어요.', 'You declined {name}.'],
  removeDone: ['{name} 님을 내보냈어요.', 'You removed {name}.'],
  readmitDone: ['{name} 님이 다시 신청할 수 있어요.', '{name} can ask to join again.'],
  noShows: ['최근 불참 {count}회', '{count} recent no-shows', '1 recent no-show'],
  handOver: ['호스트 넘기기', 'Make host'],
  handOverTitle: ['{name} 님에게 모임을 넘길까요?', 'Hand the meetup to {name}?'],
  handOverMessage: [
    '넘긴 뒤에는 참가자로 남고, 모임을 관리할 수 없어요.',
    'You stay as an attendee and can no longer manage it.',
  ],
  removeTitle: ['{name} 님을 내보낼까요?', 'Remove {name}?'],
  removeMessage: [
    '채팅방에서 바로 나가게 되고, 다시 허용하기 전에는 참가할 수 없어요.',
    'They leave the chat at once, and cannot rejoin unless you let them back.',
  ],
});

type Step = 'approve' | 'decline' | 'remove' | 'readmit';

const STEPS: Record<Attendee['state'], Step[]> = {
  pending: ['decline', 'approve'],
  approved: ['remove'],
  declined: ['readmit'],
  removed: ['readmit'],
  waitlisted: ['decline'],
  left: [],
  closed: [],
};

interface Props {
  attendee: Attendee;
  meetup: MeetupDetail;
}

function StepButton({ step, attendee, meetup }: Props & { step: Step }): ReactElement {
  const t = useStrings(strings);
  const name = useNameOf()(attendee.member);
  const action = useAction(attendanceRoutes[step], { refresh: ['meetups'] });

  async function take(): Promise<void> {
    const question = {
      title: t('removeTitle', { name }),
      message: t('removeMessage'),
      confirmLabel: t('remove'),
      danger: true,
    };
    if (step === 'remove' && !(await confirm(question))) return;
    // Worded now, since the seats on screen may refresh before the answer comes. A failure has its own toast.
    const done = t(step === 'approve' && meetup.spotsLeft === 1 ? 'filled' : `${step}Done`, {
      name,
      count: meetup.spotsLeft - 1,
    });
    await action.mutateAsync({ params: { id: attendee.id } }).then(
      () => toast(done),
      () => undefined,
    );
  }

  return (
    <Button
      fill
      needsServer
      kind={step === 'approve' ? 'primary' : 'outline'}
      label={t(step)}
      busy={action.isPending}
      onPress={() => void take()}
    />
  );
}

function HandOverButton({ attendee: { meetupId, userId, member } }: { attendee: Attendee }): ReactElement {
  const t = useStrings(strings);
  const name = useNameOf()(member);
  const action = useAction(meetupRoutes.handOver, { onDone: goBack });

  async function handOver(): Promise<void> {
    if (
      await confirm({ title: t('handOverTitle', { name }), message: t('handOverMessage'), confirmLabel: t('handOver') })
    )
      action.mutate({ params: { id: meetupId }, body: { userId } });
  }

  return (
    <Button
      fill
      needsServer
      kind="outline"
      label={t('handOver')}
      busy={action.isPending}
      onPress={() => void handOver()}
    />
  );
}

export function AttendeeTile({ attendee, meetup }: Props): ReactElement {
  const score = useStrings(memberStrings)('participation', { score: attendee.member.participationScore });
  const noShows = useStrings(strings)('noShows', { count: attendee.recentNoShows });
  return (
    <Card>
      <MemberLine member={attendee.member} detail={`${score} · ${noShows}`} />
      {!!attendee.note && (
        <Column>
          {!!meetup.joinQuestion && (
            <Text as="detail" tone="muted" numberOfLines={2}>
              {meetup.joinQuestion}
            </Text>
          )}
          <LinkedText text={attendee.note} />
        </Column>
      )}
      <Row>
        {attendee.state === 'approved' && isRunning(meetup) && <HandOverButton attendee={attendee} />}
        {STEPS[attendee.state].map((step) => (
          <StepButton key={`${attendee.id} ${step}`} step={step} attendee={attendee} meetup={meetup} />
        ))}
      </Row>
    </Card>
  );
}
