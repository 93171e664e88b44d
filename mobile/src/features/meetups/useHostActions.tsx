import { MEETUP_LIMITS, meetupRoutes, type MeetupDetail } from '@hanin/contract/meetups';
import { sessionRoutes, type Session } from '@hanin/contract/sessions';
import { useState, type ReactNode } from 'react';
import { TextSheet } from '@/components/form/TextSheet';
import { confirm, toast, type MenuItem } from '@/components/overlays/store';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useAction } from '@/lib/queries';
import { useNow } from '@/lib/useNow';
import { push } from '@/navigation/navigate';
import { hasStarted, isOrganiser, isRunning, MEETUP_RESOURCES } from './state';
import { meetupStrings } from './strings';
import { useDayOf } from './when';

const strings = defineStrings({
  editOneOff: ['시간·장소·안내 수정', 'Edit time, place and note'],
  cancelSession: ['회차 취소', 'Cancel this session'],
  cancelSessionTitle: ['{day} 회차를 취소할까요?', 'Cancel the session on {day}?'],
  reason: ['취소하는 이유 (선택)', 'Reason (optional)'],
  canRestore: [
    '회원과 게스트에게 알려요. 시작 전에는 되돌릴 수 있어요.',
    'Members and guests are told. You can undo this until the start.',
  ],
  started: [
    '이미 시작한 회차예요. 취소하면 점수와 불참 표시는 없고, 참석자는 평가를 남길 수 있어요.',
    'It has started. Cancelling means no points and no no-shows, and its attendees can still rate it.',
  ],
  restore: ['취소 되돌리기', 'Restore this session'],
  restored: ['회차를 다시 열고 회원에게 알렸어요.', 'The session is on again, and the members have been told.'],
  cancelAll: ['모임 취소', 'Cancel the meetup'],
  cancelAllTitle: ['모임을 완전히 취소할까요?', 'Cancel this meetup for good?'],
  cancelAllMessage: [
    '참가자 모두에게 알림이 가고, 되돌릴 수 없어요.',
    'Every attendee is told, and this cannot be undone.',
  ],
  cancelled: ['취소하고 참가자에게 알렸어요.', 'Cancelled. The attendees have been told.'],
});

interface HostActions {
  /** Edit, cancel or restore the session, as far as the viewer may. */
  sessionItems: MenuItem[];
  cancelMeetupItem: MenuItem | false;
  /** Render this beside the menu's button. */
  sheet: ReactNode;
}

/** The menu items with which hosts change a session or end a meetup. */
export function useHostActions(meetup: MeetupDetail, session: Session | undefined): HostActions {
  const t = useStrings(strings);
  const tMeetup = useStrings(meetupStrings);
  const dayOf = useDayOf();
  const now = useNow();
  // The sheet keeps its own session, because the screen moves on to the next one as soon as this one is cancelled.
  const [cancelling, setCancelling] = useState<Session>();
  const options = { refresh: MEETUP_RESOURCES, onDone: () => toast(t('cancelled')) };
  const cancelAll = useAction(meetupRoutes.cancel, options);
  const cancelOne = useAction(meetupRoutes.cancelSession, options);
  const restore = useAction(sessionRoutes.restore, { ...options, onDone: () => toast(t('restored')) });

  function itemsFor(chosen: Session): MenuItem[] {
    const { id, state } = chosen;
    const edit = { icon: 'time-outline', onPress: () => push('EditSession', { id }) } as const;
    const dated = (label: string): string => `${dayOf(chosen)} ${label}`;
    if (state === 'cancelled' && !hasStarted(chosen, now))
      return [{ label: t('restore'), icon: 'refresh-outline', onPress: () => restore.mutate({ params: { id } }) }];
    if (state !== 'scheduled') return [];
    if (meetup.type === 'oneOff') return [{ ...edit, label: t('editOneOff') }];
    return [
      { ...edit, label: dated(tMeetup('editSession')) },
      {
        label: dated(t('cancelSession')),
        icon: 'calendar-clear-outline',
        danger: true,
        onPress: () => setCancelling(chosen),
      },
    ];
  }

  async function cancelMeetup(): Promise<void> {
    const question = { title: t('cancelAllTitle'), message: t('cancelAllMessage'), confirmLabel: t('cancelAll') };
    if (await confirm({ ...question, cancelLabel: tMeetup('keep'), danger: true }))
      cancelAll.mutate({ params: { id: meetup.id } });
  }

  return {
    sessionItems: session && isOrganiser(meetup) && isRunning(meetup) && !meetup.paused ? itemsFor(session) : [],
    cancelMeetupItem: meetup.viewer.isHost &&
      isRunning(meetup) && {
        label: t('cancelAll'),
        icon: 'close-circle-outline',
        danger: true,
        onPress: () => void cancelMeetup(),
      },
    sheet: cancelling && (
      <TextSheet
        title={t('cancelSessionTitle', { day: dayOf(cancelling) })}
        label={t('reason')}
        hint={t(hasStarted(cancelling, now) ? 'started' : 'canRestore')}
        limit={MEETUP_LIMITS.cancelReason}
        draftKey={`cancel/${cancelling.id}`}
        submitLabel={t('cancelSession')}
        submit={(reason) => cancelOne.mutateAsync({ params: { id: cancelling.id }, body: { reason } })}
        onClose={() => setCancelling(undefined)}
      />
    ),
  };
}
