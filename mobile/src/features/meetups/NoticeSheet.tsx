import { chatRoutes } from '@hanin/contract/chat';
import { MEETUP_LIMITS, meetupRoutes, type MeetupDetail } from '@hanin/contract/meetups';
import type { ReactElement } from 'react';
import { TextSheet } from '@/components/form/TextSheet';
import { commonStrings } from '@/i18n/common';
import { defineStrings, useStrings } from '@/i18n/strings';
import { api } from '@/services/api';
import { meetupStrings } from './strings';

const strings = defineStrings({
  label: ['공지 내용', 'Notice'],
  hint: [
    '나중에 들어온 사람에게도 보여요. 비우고 저장하면 공지가 내려가요.',
    'Those who join later see it too. Save it empty to take it down.',
  ],
});

/** Asks the server, since saving over an old copy would undo a later change. */
export async function currentNotice({ chatId }: MeetupDetail): Promise<string> {
  return (await api(chatRoutes.room, { params: { id: chatId ?? '' } })).notice ?? '';
}

interface Props {
  meetup: MeetupDetail;
  notice: string;
  onClose: () => void;
}

/** Edits the notice that the host pins in the chat. */
export function NoticeSheet({ meetup, notice, onClose }: Props): ReactElement {
  const t = useStrings(strings);
  const title = useStrings(meetupStrings)('notice');
  const save = useStrings(commonStrings)('save');
  const submit = (text: string): Promise<unknown> =>
    api(meetupRoutes.pinNotice, { params: { id: meetup.id }, body: { text } });
  return (
    <TextSheet
      title={title}
      label={t('label')}
      hint={t('hint')}
      limit={MEETUP_LIMITS.notice}
      initial={notice}
      draftKey={`notice/${meetup.id}`}
      submitLabel={save}
      submit={submit}
      onClose={onClose}
    />
  );
}
