import { attendanceRoutes } from '@hanin/contract/attendances';
import type { MeetupDetail } from '@hanin/contract/meetups';
import type { Session } from '@hanin/contract/sessions';
import { useState, type ReactElement } from 'react';
import { IconButton } from '@/components/IconButton';
import { editItem } from '@/components/overlays/menu-items';
import { MenuButton } from '@/components/overlays/MenuButton';
import { toast, type MenuItem } from '@/components/overlays/store';
import { openDirectChat } from '@/features/members/open-direct';
import { openReport, safetyItems } from '@/features/safety/report';
import { SaveButton } from '@/features/saved/SaveButton';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useAction } from '@/lib/queries';
import { push } from '@/navigation/navigate';
import { messageOf, NetworkError } from '@/services/api';
import { shareLink } from '@/services/share';
import { currentSignIn } from '@/services/sign-in';
import { addSessionsToCalendar } from '../calendar';
import { confirmLeaving } from '../leaving';
import { linkTo } from '../link';
import { isOrganiser, isRunning, MEETUP_RESOURCES } from '../state';
import { meetupStrings } from '../strings';
import { useHostActions } from '../useHostActions';
import { currentNotice, NoticeSheet, type PinnedText } from './NoticeSheet';

const strings = defineStrings({
  calendar: ['캘린더에 추가', 'Add to calendar'],
  noCalendar: [
    '캘린더를 열 수 없어요. 설정에서 캘린더 접근을 확인해 주세요.',
    'The calendar could not be opened. Check its access in Settings.',
  ],
  askHost: ['호스트에게 메시지', 'Message the host'],
  reportNotes: ['{name} 님이 쓴 안내 신고', 'Report what {name} wrote'],
});

interface Props {
  meetup: MeetupDetail;
  sessions: Session[];
  /** The session that the page shows. */
  session: Session | undefined;
}

/** The header buttons of a meetup's page. */
export function MeetupMenu({ meetup, sessions, session }: Props): ReactElement {
  const t = useStrings(strings);
  const tMeetup = useStrings(meetupStrings);
  const [editedNotice, setEditedNotice] = useState<PinnedText>();
  const { sessionItems, cancelMeetupItem, sheet } = useHostActions(meetup, session);
  const leaving = useAction(attendanceRoutes.leave, { refresh: MEETUP_RESOURCES });
  const { id, host, viewer } = meetup;
  const isManaging = isOrganiser(meetup) && isRunning(meetup) && !meetup.paused;

  // A report of the meetup is about its host, so a co-host's notes have a report of their own.
  const noteAuthorIds = sessions.flatMap(({ noteBy, cancelReasonBy }) => [noteBy, cancelReasonBy]);
  const noteAuthors = meetup.attendees.filter(
    (member) => noteAuthorIds.includes(member.id) && member.id !== currentSignIn()?.userId,
  );

  function addToCalendar(): void {
    addSessionsToCalendar(id).catch((error: unknown) =>
      toast(error instanceof NetworkError ? messageOf(error) : t('noCalendar')),
    );
  }

  function editNotice(): void {
    currentNotice(meetup).then(setEditedNotice, (error: unknown) => toast(messageOf(error)));
  }

  async function leave(): Promise<void> {
    if (viewer.attendanceId && (await confirmLeaving(meetup))) leaving.mutate({ params: { id: viewer.attendanceId } });
  }

  const items: (MenuItem | false)[] = [
    sessions.some((each) => each.viewer.going) && {
      label: t('calendar'),
      icon: 'calendar-outline',
      onPress: addToCalendar,
    },
    isManaging && {
      label: tMeetup('invite'),
      icon: 'person-add-outline',
      onPress: () => push('MeetupInvites', { id }),
    },
    isManaging && viewer.isHost && editItem(() => push('EditMeetup', { id })),
    isManaging && { label: tMeetup('notice'), icon: 'megaphone-outline', onPress: editNotice },
    isOrganiser(meetup) &&
      !isManaging && {
        label: tMeetup('manage'),
        icon: 'people-outline',
        onPress: () => push('AttendeeManager', { id }),
      },
    !viewer.isHost &&
      host.nickname !== null && {
        label: t('askHost'),
        icon: 'chatbubble-outline',
        onPress: () => openDirectChat(host.id, { type: 'meetup', id }),
      },
    ...sessionItems,
    cancelMeetupItem,
    ...safetyItems({ targetType: 'meetup', targetId: id, author: host }),
    ...noteAuthors.map((author): MenuItem => ({
      label: t('reportNotes', { name: author.nickname ?? '' }),
      icon: 'flag-outline',
      danger: true,
      onPress: () => openReport({ targetType: 'user', targetId: author.id, roomId: meetup.chatId ?? undefined }),
    })),
    !!meetup.chatId &&
      !viewer.isHost && { label: tMeetup('leave'), icon: 'exit-outline', danger: true, onPress: () => void leave() },
  ];
  return (
    <>
      {!meetup.underReview && host.nickname !== null && <SaveButton type="meetup" id={id} />}
      <IconButton
        icon="share-outline"
        label={tMeetup('share')}
        onPress={() => void shareLink(meetup.title, linkTo(meetup))}
      />
      <MenuButton items={items} />
      {sheet}
      {editedNotice && <NoticeSheet meetup={meetup} notice={editedNotice} onClose={() => setEditedNotice(undefined)} />}
    </>
  );
}
