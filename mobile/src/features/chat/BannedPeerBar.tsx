import type { Room } from '@hanin/contract/chat';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { BottomBar } from '@/components/layout/Screen';
import { safetyStrings } from '@/features/safety/strings';
import { useDates } from '@/i18n/dates';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useNow } from '@/lib/useNow';
import { push } from '@/navigation/navigate';

const strings = defineStrings({
  closed: ['이 회원은 이용이 영구 정지되어 대화가 닫혔어요.', 'This member was banned, so this chat is closed.'],
  savable: [
    '주고받은 대화는 {when}까지 읽고 저장할 수 있어요.',
    'You can read and save the conversation until {when}.',
  ],
});

/** Stands in for the composer of a direct room whose other member was banned. */
export function BannedPeerBar({ room: { id, savableUntil } }: { room: Room }): ReactElement {
  const t = useStrings(strings);
  const tSafety = useStrings(safetyStrings);
  const dates = useDates();
  const now = useNow();
  const isSavable = !!savableUntil && Date.parse(savableUntil) > now;
  const text = isSavable ? `${t('closed')} ${t('savable', { when: dates.moment(savableUntil) })}` : t('closed');
  return (
    <BottomBar>
      <Callout tint="red" icon="ban-outline" text={text} />
      {isSavable && <Button label={tSafety('saveConversation')} onPress={() => push('SavedConversation', { id })} />}
    </BottomBar>
  );
}
