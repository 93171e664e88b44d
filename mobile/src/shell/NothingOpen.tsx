import type { ReactElement } from 'react';
import { Blank } from '@/components/state/Blank';
import { defineStrings, useStrings } from '@/i18n/strings';
import type { ListName } from '@/navigation/lists';

const strings = defineStrings({
  Chats: ['대화를 골라 주세요', 'Choose a chat'],
  Meetups: ['모임을 골라 주세요', 'Choose a meetup'],
  ModerationQueue: ['살펴볼 신고를 골라 주세요', 'Choose a case'],
  hint: ['왼쪽 목록에서 고르면 여기에 열려요.', 'What you pick from the list opens here.'],
});

const ICONS = { Chats: 'chatbubbles-outline', Meetups: 'calendar-outline', ModerationQueue: 'search-outline' } as const;

/** Fills the space beside a list until one of its rows is opened. */
export function NothingOpen({ list }: { list: ListName }): ReactElement {
  const t = useStrings(strings);
  return <Blank icon={ICONS[list]} title={t(list)} hint={t('hint')} />;
}
