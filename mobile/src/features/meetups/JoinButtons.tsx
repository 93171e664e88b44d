import { attendanceRoutes, JOIN_NOTE_LIMIT } from '@hanin/contract/attendances';
import { meetupRoutes, type MeetupDetail } from '@hanin/contract/meetups';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { TextSheet } from '@/components/form/TextSheet';
import { Row } from '@/components/layout/Stack';
import { confirm, toast } from '@/components/overlays/store';
import { defineStrings, stringsNow, useStrings } from '@/i18n/strings';
import { useAction } from '@/lib/queries';
import { push } from '@/navigation/navigate';
import { api } from '@/services/api';
import { meetupStrings } from './strings';

const strings = defineStrings({
  join: ['참가하기', 'Join'],
  ask: ['참가 신청', 'Ask to join'],
  wait: ['대기 신청', 'Join the waitlist'],
  joined: ['참가가 확정됐어요. 인사를 나눠 보세요.', 'You are in. Say hello!'],
  question: ['호스트의 질문', 'The host asks'],
  send: ['답하고 신청하기', 'Answer and apply'],
  blockedTitle: ['차단한 회원이 참가하는 모임이에요', 'Someone you blocked attends this meetup'],
  blockedMessage: [
    '채팅에서 서로의 메시지는 보이지 않지만, 모임에서는 마주칠 수 있어요.',
    "You will not see each other's messages, but you may meet in person.",
  ],
  anyway: ['그래도 신청', 'Join anyway'],
});

/** The chat's id comes with the meetup, now that the member is in. Failing that, the page has its own way there. */
async function enterChat(id: string): Promise<void> {
  const meetup = await api(meetupRoutes.detail, { params: { id } }).catch(() => null);
  if (!meetup?.chatId) return;
  push('ChatRoom', { id: meetup.chatId });
  toast(stringsNow(strings)('joined'));
}

/** For someone who has no part in the meetup yet. */
export function JoinButtons({ meetup }: { meetup: MeetupDetail }): ReactElement {
  const t = useStrings(strings);
  const tMeetup = useStrings(meetupStrings);
  const [isAnswering, setAnswering] = useState(false);
  const { id: meetupId, state, viewer, joinQuestion } = meetup;
  const joining = useAction(attendanceRoutes.join, {
    refresh: ['meetups', 'rooms', 'home'],
    onDone: (seat) => seat.state === 'approved' && void enterChat(meetupId),
  });
  const body = { meetupId, waitlist: state === 'full' };

  async function begin(): Promise<void> {
    if (
      viewer.blockedAttendee &&
      !(await confirm({ title: t('blockedTitle'), message: t('blockedMessage'), confirmLabel: t('anyway') }))
    )
      return;
    if (joinQuestion) setAnswering(true);
    else joining.mutate({ body });
  }

  const label = state === 'open' ? t(viewer.needsApproval ? 'ask' : 'join') : tMeetup(state);
  return (
    <Row>
      <Button
        fill
        needsServer
        label={label}
        disabled={state !== 'open'}
        busy={joining.isPending && state === 'open'}
        onPress={() => void begin()}
      />
      {state === 'full' && (
        <Button
          fill
          needsServer
          kind="outline"
          label={t('wait')}
          busy={joining.isPending}
          onPress={() => void begin()}
        />
      )}
      {isAnswering && joinQuestion && (
        <TextSheet
          title={t('question')}
          label={joinQuestion}
          limit={JOIN_NOTE_LIMIT}
          draftKey={`join/${meetupId}`}
          submitLabel={t('send')}
          submit={(note) => joining.mutateAsync({ body: { ...body, note } })}
          onClose={() => setAnswering(false)}
        />
      )}
    </Row>
  );
}
