import type { Subject } from '@hanin/contract/chat';
import type { ReactElement } from 'react';
import { Button, type ButtonProps } from '@/components/Button';
import { Text } from '@/components/Text';
import { defineStrings, useStrings } from '@/i18n/strings';
import { openDirectChat } from './open-direct';

const strings = defineStrings({
  closed: ['지금은 새 대화를 받지 않는 회원이에요.', 'This member is not taking new chats.'],
});

interface Props extends Omit<ButtonProps, 'onPress'> {
  item: { author: { id: string }; acceptsChat: boolean };
  about: Subject;
}

/** A page's button for writing to an item's author, or the reason why there is none. */
export function MessageButton({ item, about, ...button }: Props): ReactElement {
  const t = useStrings(strings);
  return item.acceptsChat ? (
    <Button icon="chatbubble-outline" {...button} onPress={() => openDirectChat(item.author.id, about)} />
  ) : (
    <Text as="detail" tone="muted" center>
      {t('closed')}
    </Text>
  );
}
