import { attendanceRoutes, JOIN_NOTE_LIMIT, type JoinRequest } from '@hanin/contract/attendances';
import { inviteRoutes, type MeetupPreview } from '@hanin/contract/invites';
import { meetupRoutes, type MeetupDetail } from '@hanin/contract/meetups';
import type { Session } from '@hanin/contract/sessions';
import { useState, type ReactNode } from 'react';
import { v4 as uuid } from 'uuid';
import type * as z from 'zod';
import { TextSheet } from '@/components/form/TextSheet';
import { confirm, toast } from '@/components/overlays/store';
import { defineStrings, stringsNow, useStrings } from '@/i18n/strings';
import { useAction, useApi } from '@/lib/queries';
import { push } from '@/navigation/navigate';
import { api } from '@/services/api';
import { isScheduled } from '../sessions';
import { isRunning, MEETUP_RESOURCES } from '../state';

const strings = defineStrings({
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

/** The invitation behind a token. It is undefined without a token and while loading, and null if it has ended. */
export function useInvite(meetupId: string, token: string | undefined): MeetupPreview['invite'] | undefined {
  const input = { params: { id: meetupId }, query: { invite: token } };
  const { data } = useApi(inviteRoutes.preview, input, { enabled: !!token, meta: { persist: false } });
  return token ? data?.invite : undefined;
}

export interface Joining {
  needsApproval: boolean;
  /** The viewer could ask for membership now, or for a place in line. */
  canBecomeMember: boolean;
  canVisit(session: Session): boolean;
  /** With a session, the membership starts in that week. */
  becomeMember(from?: Session): void;
  visit(session: Session): void;
  /** Sends the invitation for a request that already awaits approval. */
  acceptInvite(): void;
  isBusy: boolean;
  /** Render this once on the screen. */
  sheet: ReactNode;
}

/** Every way into a meetup, with the warning about a blocked attendee and the host's question before it. */
export function useJoining(meetup: MeetupDetail, token?: string): Joining {
  const t = useStrings(strings);
  const { id: meetupId, viewer, joinQuestion } = meetup;
  const invite = useInvite(meetupId, token);
  const [unanswered, setUnanswered] = useState<z.input<typeof JoinRequest>>();
  const action = useAction(attendanceRoutes.join, {
    refresh: MEETUP_RESOURCES,
    onDone: (attendance) => attendance.state === 'approved' && void enterChat(meetupId),
  });

  async function begin(
    choice: Pick<z.input<typeof JoinRequest>, 'sessionId' | 'fromSessionId' | 'waitlist'>,
  ): Promise<void> {
    const warning = { title: t('blockedTitle'), message: t('blockedMessage'), confirmLabel: t('anyway') };
    if (viewer.blockedAttendee && !(await confirm(warning))) return;
    const body = { ...choice, id: uuid(), meetupId, inviteToken: invite === null ? undefined : token };
    if (joinQuestion) setUnanswered(body);
    else action.mutate({ body });
  }

  const needsApproval = viewer.needsApproval && !invite?.approves;
  const isOpen =
    isRunning(meetup) &&
    !meetup.paused &&
    !meetup.underReview &&
    !(needsApproval && viewer.requestsPaused) &&
    (!meetup.chatId || viewer.role === 'guest') &&
    ![viewer.attendance, viewer.membership?.state].some((state) => state === 'declined' || state === 'removed');
  return {
    needsApproval,
    canBecomeMember: isOpen && viewer.membership?.state !== 'pending' && viewer.membership?.state !== 'waitlisted',
    canVisit: (session) =>
      isOpen &&
      meetup.allowGuests &&
      isScheduled(session) &&
      session.spotsLeft > 0 &&
      !session.viewer.going &&
      session.viewer.guest?.state !== 'pending',
    becomeMember: (from) => void begin({ fromSessionId: from?.id, waitlist: meetup.state === 'full' }),
    visit: (session) => void begin({ sessionId: session.id }),
    acceptInvite: () => action.mutate({ body: { id: uuid(), meetupId, inviteToken: token } }),
    isBusy: action.isPending,
    sheet: unanswered && !!joinQuestion && (
      <TextSheet
        title={t('question')}
        label={joinQuestion}
        limit={{ ...JOIN_NOTE_LIMIT, min: 1 }}
        draftKey={`join/${meetupId}`}
        submitLabel={t('send')}
        submit={(note) => action.mutateAsync({ body: { ...unanswered, note } })}
        onClose={() => setUnanswered(undefined)}
      />
    ),
  };
}
