import { attendanceRoutes, DECLINE_MESSAGE_LIMIT, type Attendee } from '@hanin/contract/attendances';
import { hostingRoutes } from '@hanin/contract/hosting';
import type { MeetupDetail } from '@hanin/contract/meetups';
import { PAGE_SIZE } from '@hanin/contract/route';
import type { Session } from '@hanin/contract/sessions';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { TextSheet } from '@/components/form/TextSheet';
import { Section } from '@/components/layout/Section';
import { Column, Row } from '@/components/layout/Stack';
import { LinkedText } from '@/components/LinkedText';
import { confirm, toast } from '@/components/overlays/store';
import { Waiting } from '@/components/state/Loaded';
import { Text } from '@/components/Text';
import { memberStrings, useNameOf } from '@/features/members/strings';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useAction } from '@/lib/queries';
import { PersonRow } from '../PersonRow';
import { MEETUP_RESOURCES } from '../state';
import { dotted, meetupStrings } from '../strings';
import { useDayOf } from '../when';
import { useAttendances } from './useAttendances';

const strings = defineStrings({
  pending: ['신청', 'Requests'],
  waitlisted: ['대기', 'Waitlist'],
  approve: ['승인', 'Approve'],
  decline: ['거절', 'Decline'],
  approved: [
    '{name} 님을 승인했어요. {count}자리 남았어요.',
    'You approved {name}. {count} spots left.',
    'You approved {name}. 1 spot left.',
  ],
  filled: ['{name} 님을 승인했어요. 이제 정원이 찼어요.', 'You approved {name}. It is now full.'],
  declineTitle: ['{name} 님의 신청을 거절할까요?', 'Decline {name}?'],
  message: ['전할 말 (선택)', 'A short message (optional)'],
  messageHint: ['다시 허용하기 전에는 이 모임에 신청할 수 없어요.', 'They cannot ask again unless you let them back.'],
  declined: ['{name} 님의 신청을 거절했어요.', 'You declined {name}.'],
  approveAll: ['모두 승인', 'Approve all'],
  approveAllTitle: ['신청 {count}건을 모두 승인할까요?', 'Approve all {count} requests?'],
  approveAllMessage: ['자리가 남는 동안 신청한 순서대로 승인해요.', 'They are approved in order, while seats remain.'],
  approvedAll: ['{approved}명을 승인했어요.', 'You approved {approved}.'],
  approvedSome: [
    '{approved}명을 승인했어요. {notApproved}명은 자리가 없거나 승인할 수 없어요.',
    'You approved {approved}. {notApproved} had no seat or could not be approved.',
  ],
  promoted: ['대기하다 차례가 됐어요', 'Moved up from the waitlist'],
  once: ['{day}만 참가', '{day} only'],
  from: ['{day}부터', 'From {day}'],
  noShows: ['최근 불참 {count}회', '{count} recent no-shows', '1 recent no-show'],
});

interface Props {
  meetup: MeetupDetail;
  sessions: Session[];
}

function Request({ meetup, sessions, request }: Props & { request: Attendee }): ReactElement {
  const t = useStrings(strings);
  const tMeetup = useStrings(meetupStrings);
  const tMember = useStrings(memberStrings);
  const dayOf = useDayOf();
  const { member, note, promoted } = request;
  const name = useNameOf()(member);
  const params = { id: request.id };
  const [isDeclining, setDeclining] = useState(false);
  const approval = useAction(attendanceRoutes.approve, { refresh: MEETUP_RESOURCES });
  const refusal = useAction(attendanceRoutes.decline, {
    refresh: MEETUP_RESOURCES,
    onDone: () => toast(t('declined', { name })),
  });
  const [visit, start] = [request.sessionId, request.fromSessionId].map((id) =>
    sessions.find((each) => each.id === id),
  );
  const { spotsLeft } = visit ?? meetup;
  const isCard = !!note || promoted;

  function approve(): void {
    // It is worded now, since the seats on screen may refresh before the answer comes. A failure has its own toast.
    const done = t(spotsLeft === 1 ? 'filled' : 'approved', { name, count: spotsLeft - 1 });
    approval.mutateAsync({ params }).then(
      () => toast(done),
      () => undefined,
    );
  }

  const detail = dotted(
    visit && t('once', { day: dayOf(visit) }),
    start && t('from', { day: dayOf(start) }),
    tMember('participation', { score: member.participationScore }),
    // A row has no room to say that there were none.
    (isCard || request.recentNoShows > 0) && t('noShows', { count: request.recentNoShows }),
  );
  const size = { needsServer: true, small: !isCard, fill: isCard };
  const buttons = (
    <>
      <Button {...size} kind="outline" label={t('decline')} onPress={() => setDeclining(true)} />
      {request.state === 'pending' && (
        <Button
          {...size}
          label={spotsLeft > 0 ? t('approve') : tMeetup('full')}
          disabled={spotsLeft === 0 || meetup.paused || meetup.underReview}
          busy={approval.isPending}
          onPress={approve}
        />
      )}
      {isDeclining && (
        <TextSheet
          title={t('declineTitle', { name })}
          label={t('message')}
          hint={t('messageHint')}
          limit={DECLINE_MESSAGE_LIMIT}
          draftKey={`decline/${request.id}`}
          submitLabel={t('decline')}
          submit={(message) => refusal.mutateAsync({ params, body: { message } })}
          onClose={() => setDeclining(false)}
        />
      )}
    </>
  );
  if (!isCard) return <PersonRow member={member} detail={detail} end={buttons} />;
  return (
    <Card>
      {promoted && (
        <Text as="kicker" tone="accent">
          {t('promoted')}
        </Text>
      )}
      <PersonRow unlined member={member} detail={detail} />
      {!!note && (
        <Column>
          {!!request.question && (
            <Text as="detail" tone="muted">
              {request.question}
            </Text>
          )}
          <LinkedText text={note} />
        </Column>
      )}
      <Row>{buttons}</Row>
    </Card>
  );
}

/** The requests that wait for approval, or the waitlist. It draws nothing if there are none. */
export function Requests({
  state,
  search,
  ...props
}: Props & { state: 'pending' | 'waitlisted'; search: string | undefined }): ReactElement | null {
  const t = useStrings(strings);
  const { id, viewer } = props.meetup;
  const { items, query } = useAttendances(id, state, search);
  const approval = useAction(hostingRoutes.approveAll, {
    refresh: MEETUP_RESOURCES,
    onDone: (result) => toast(t(result.notApproved > 0 ? 'approvedSome' : 'approvedAll', result)),
  });
  if (!items)
    return state === 'pending' && viewer.pendingCount > 0 ? <Waiting bare query={query} skeleton="avatarRows" /> : null;
  if (items.length === 0) return null;

  // Naming them keeps a request that arrives meanwhile from being approved unseen.
  const ids = items.slice(0, PAGE_SIZE.max).map((request) => request.id);
  async function approveAll(): Promise<void> {
    const question = { title: t('approveAllTitle', { count: ids.length }), message: t('approveAllMessage') };
    if (await confirm({ ...question, confirmLabel: t('approveAll') }))
      approval.mutate({ params: { id }, body: { ids } });
  }
  const action =
    state === 'pending' && ids.length > 1 ? { label: t('approveAll'), onPress: () => void approveAll() } : undefined;
  return (
    <Section title={t(state)} count={items.length} action={action}>
      {items.map((request) => (
        <Request key={request.id} {...props} request={request} />
      ))}
    </Section>
  );
}
