import { chatRoutes } from '@hanin/contract/chat';
import { MEETUP_LIMITS, meetupRoutes, type MeetupDetail } from '@hanin/contract/meetups';
import type { ReactElement } from 'react';
import { TextSheet } from '@/components/form/TextSheet';
import { commonStrings } from '@/i18n/common';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useApi } from '@/lib/queries';
import { api } from '@/services/api';
import { meetupStrings } from './strings';

const strings = defineStrings({
  label: ['공지 내용', 'Notice'],
  hint: [
    '나중에 들어온 사람에게도 보여요. 비우고 저장하면 공지가 내려가요.',
    'Those who join later see it too. Save it empty to take it down.',
  ],
});

/** Edits the notice that the host pins in the chat. */
export function NoticeSheet({ meetup, onClose }: { meetup: MeetupDetail; onClose: () => void }): ReactElement | null {
  const t = useStrings(strings);
  const title = useStrings(meetupStrings)('notice');
  const save = useStrings(commonStrings)('save');
  const room = useApi(chatRoutes.room, { params: { id: meetup.chatId ?? '' } }).data;
  if (!room) return null;
  const submit = (text: string): Promise<unknown> =>
    api(meetupRoutes.pinNotice, { params: { id: meetup.id }, body: { text } });
  return (
    <TextSheet
      title={title}
      label={t('label')}
      hint={t('hint')}
      limit={MEETUP_LIMITS.notice}
      initial={room.notice ?? ''}
      draftKey={`notice/${meetup.id}`}
      submitLabel={save}
      submit={submit}
      onClose={onClose}
    />
  );
}
