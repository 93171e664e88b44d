import { chatRoutes } from '@hanin/contract/chat';
import { MEETUP_LIMITS, meetupRoutes, type MeetupDetail } from '@hanin/contract/meetups';
import type { ReactElement } from 'react';
import { EditTextSheet } from '@/components/form/TextSheet';
import { defineStrings, useStrings } from '@/i18n/strings';
import { api } from '@/services/api';
import { meetupStrings } from '../strings';

const strings = defineStrings({
  label: ['공지 내용', 'Notice'],
  hint: [
    '나중에 들어온 사람에게도 보여요. 비우고 저장하면 공지가 내려가요.',
    'Those who join later see it too. Save it empty to take it down.',
  ],
});

export interface PinnedText {
  text: string;
  /** The meetup's version, which a change to the notice raises too. */
  version: number;
}

/** Reads the version before the text, so that a change between the two requests is caught on saving. */
export async function currentNotice({ id }: MeetupDetail): Promise<PinnedText> {
  const { chatId, version } = await api(meetupRoutes.detail, { params: { id } });
  const { notice } = await api(chatRoutes.room, { params: { id: chatId ?? '' } });
  return { text: notice ?? '', version };
}

interface Props {
  meetup: MeetupDetail;
  notice: PinnedText;
  onClose: () => void;
}

/** Edits the notice that the host pins in the chat. */
export function NoticeSheet({ meetup, notice, onClose }: Props): ReactElement {
  const t = useStrings(strings);
  const title = useStrings(meetupStrings)('notice');
  async function write(text: string, version: number): Promise<PinnedText> {
    await api(meetupRoutes.pinNotice, { params: { id: meetup.id }, body: { text, version } });
    return { text, version: version + 1 };
  }
  return (
    <EditTextSheet
      title={title}
      label={t('label')}
      hint={t('hint')}
      limit={MEETUP_LIMITS.notice}
      item={notice}
      textOf={({ text }) => text}
      draftKey={`notice/${meetup.id}`}
      read={() => currentNotice(meetup)}
      write={write}
      onClose={onClose}
    />
  );
}
