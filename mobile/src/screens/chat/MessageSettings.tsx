import { CHAT_POLICIES, chatRoutes } from '@hanin/contract/chat';
import type { ReactElement } from 'react';
import { Body, Screen } from '@/components/layout/Screen';
import { Column } from '@/components/layout/Stack';
import { TitleBar } from '@/components/layout/TitleBar';
import { ListRow } from '@/components/ListRow';
import { Loaded } from '@/components/state/Loaded';
import { Text } from '@/components/Text';
import { defineStrings, useStrings } from '@/i18n/strings';
import { changeCached, useAction, useApi } from '@/lib/queries';

const strings = defineStrings({
  title: ['메시지 받기', 'Messages'],
  question: ['누가 먼저 말을 걸 수 있나요?', 'Who can start a chat with you?'],
  everyone: ['모든 회원', 'Everyone'],
  meetups: ['모임을 함께한 회원만', 'People from my meetups'],
  nobody: ['받지 않음', 'Nobody'],
  hint: [
    '이미 하고 있는 대화는 그대로 이어져요. 내가 먼저 말을 거는 건 언제든 할 수 있어요.',
    'Chats that you already have go on, and you can always start one yourself.',
  ],
});

export function MessageSettings(): ReactElement {
  const t = useStrings(strings);
  const query = useApi(chatRoutes.settings, {});
  const saving = useAction(chatRoutes.saveSettings, {
    optimistic: ({ body }) => [changeCached(chatRoutes.settings, {}, (saved) => ({ ...saved, ...body }))],
  });
  return (
    <Screen header={<TitleBar title={t('title')} />}>
      <Loaded query={query}>
        {(saved) => (
          <Body>
            <Column role="radiogroup" aria-label={t('question')}>
              <Text as="heading">{t('question')}</Text>
              {CHAT_POLICIES.map((acceptFrom) => (
                <ListRow
                  key={acceptFrom}
                  label={t(acceptFrom)}
                  chosen={acceptFrom === saved.acceptFrom}
                  onPress={() => saving.mutate({ body: { acceptFrom } })}
                />
              ))}
            </Column>
            <Text as="detail" tone="muted">
              {t('hint')}
            </Text>
          </Body>
        )}
      </Loaded>
    </Screen>
  );
}
