import type { MeetupDetail } from '@hanin/contract/meetups';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/ListRow';
import { defineStrings, useStrings } from '@/i18n/strings';
import { push } from '@/navigation/navigate';
import { isRunning } from '../state';

const strings = defineStrings({
  title: ['첫 참가자를 초대해 보세요', 'Invite the first people'],
  hint: ['카카오톡 등으로 초대 링크를 보낼 수 있어요', 'Send a link by KakaoTalk or any messenger'],
});

/** The next step for a host whom nobody has joined yet. For anyone else it draws nothing. */
export function FirstInvitation({ meetup }: { meetup: MeetupDetail }): ReactElement | null {
  const t = useStrings(strings);
  const { id, viewer } = meetup;
  const isAlone = viewer.isHost && meetup.attendees.length === 0 && viewer.pendingCount === 0;
  if (!isAlone || !isRunning(meetup) || meetup.paused || meetup.underReview) return null;
  return (
    <ListRow
      disc
      icon="person-add-outline"
      label={t('title')}
      detail={t('hint')}
      onPress={() => push('MeetupInvites', { id })}
    />
  );
}
