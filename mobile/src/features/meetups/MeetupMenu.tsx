import { meetupRoutes, type MeetupDetail } from '@hanin/contract/meetups';
import { wallClock } from '@hanin/contract/time';
import { useState, type ReactElement } from 'react';
import { IconButton } from '@/components/IconButton';
import { editItem } from '@/components/overlays/menu-items';
import { confirm, openMenu, toast } from '@/components/overlays/store';
import { openDirectChat } from '@/features/members/open-direct';
import { safetyItems } from '@/features/safety/report';
import { commonStrings } from '@/i18n/common';
import { useDates } from '@/i18n/dates';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useAction } from '@/lib/queries';
import { push } from '@/navigation/navigate';
import { messageOf } from '@/services/api';
import { addToCalendar } from '@/services/calendar';
import { shareLink } from '@/services/share';
import { linkTo } from './link';
import { currentNotice, NoticeSheet, type PinnedText } from './NoticeSheet';
import { meetupStrings } from './strings';

const strings = defineStrings({
  calendar: ['캘린더에 추가', 'Add to calendar'],
  noCalendar: [
    '캘린더를 열 수 없어요. 설정에서 캘린더 접근을 확인해 주세요.',
    'The calendar could not be opened. Check its access in Settings.',
  ],
  askHost: ['호스트에게 메시지', 'Message the host'],
  cancelSession: ['이번 회차 취소', 'Cancel this session'],
  cancelSessionTitle: ['{day} 회차를 취소할까요?', 'Cancel the session on {day}?'],
  cancelAll: ['모임 취소', 'Cancel the meetup'],
  cancelAllTitle: ['모임을 완전히 취소할까요?', 'Cancel this meetup for good?'],
  cancelMessage: [
    '참가자 모두에게 알림이 가고, 되돌릴 수 없어요.',
    'Every attendee is told, and this cannot be undone.',
  ],
  keep: ['그대로 두기', 'Keep it'],
  cancelled: ['취소하고 참가자에게 알렸어요.', 'Cancelled. The attendees have been told.'],
});

/** The header buttons of a meetup's screens. */
export function MeetupMenu({ meetup }: { meetup: MeetupDetail }): ReactElement {
  const t = useStrings(strings);
  const tCommon = useStrings(commonStrings);
  const tMeetup = useStrings(meetupStrings);
  const dates = useDates();
  const [editedNotice, setEditedNotice] = useState<PinnedText>();
  const options = { refresh: ['meetups', 'home'] as const, onDone: () => toast(t('cancelled')) };
  const cancelAll = useAction(meetupRoutes.cancel, options);
  const cancelSession = useAction(meetupRoutes.cancelSession, options);
  const { id, host, viewer } = meetup;
  const url = linkTo(meetup);
  const coming = meetup.state === 'ended' ? undefined : meetup.sessions.find(({ state }) => state === 'scheduled');
  const ifSure = (title: string, confirmLabel: string, act: () => void): void =>
    void confirm({ title, message: t('cancelMessage'), confirmLabel, cancelLabel: t('keep'), danger: true }).then(
      (yes) => yes && act(),
    );

  function open(): void {
    const hosting = viewer.isHost && coming;
    const day = dates.day(wallClock(meetup.startAt, meetup.timeZone));
    openMenu([
      coming && {
        label: t('calendar'),
        icon: 'calendar-outline',
        onPress: () =>
          void addToCalendar({
            ...meetup,
            weekly: meetup.type === 'recurring',
            location: meetup.place?.name,
            url,
          }).catch(() => toast(t('noCalendar'))),
      },
      hosting && editItem(() => push('EditMeetup', { id })),
      hosting && {
        label: tMeetup('notice'),
        icon: 'megaphone-outline',
        onPress: () => void currentNotice(meetup).then(setEditedNotice, (error: unknown) => toast(messageOf(error))),
      },
      hosting &&
        meetup.type === 'recurring' && {
          label: t('cancelSession'),
          icon: 'calendar-clear-outline',
          danger: true,
          onPress: () =>
            ifSure(t('cancelSessionTitle', { day }), t('cancelSession'), () =>
              cancelSession.mutate({ params: { id: hosting.id }, body: {} }),
            ),
        },
      hosting && {
        label: t('cancelAll'),
        icon: 'close-circle-outline',
        danger: true,
        onPress: () => ifSure(t('cancelAllTitle'), t('cancelAll'), () => cancelAll.mutate({ params: { id } })),
      },
      !viewer.isHost &&
        host.nickname !== null && {
          label: t('askHost'),
          icon: 'chatbubble-outline',
          onPress: () => openDirectChat(host.id, { type: 'meetup', id }),
        },
      ...safetyItems({ targetType: 'meetup', targetId: id, author: host }),
    ]);
  }

  return (
    <>
      <IconButton icon="share-outline" label={tMeetup('share')} onPress={() => void shareLink(meetup.title, url)} />
      {(coming || !viewer.isHost) && <IconButton icon="ellipsis-horizontal" label={tCommon('menu')} onPress={open} />}
      {editedNotice !== undefined && (
        <NoticeSheet meetup={meetup} notice={editedNotice} onClose={() => setEditedNotice(undefined)} />
      )}
    </>
  );
}
