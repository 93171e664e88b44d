import { WORD_KINDS, WORD_LIST_LIMIT, wordFilterRoutes, type WordKind } from '@hanin/contract/word-filter';
import { useState, type ReactElement } from 'react';
import { Chip, ChipGroup } from '@/components/Chip';
import { TextSheet } from '@/components/form/TextSheet';
import { Body, Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { TitleBar } from '@/components/layout/TitleBar';
import { confirm } from '@/components/overlays/store';
import { Loaded } from '@/components/state/Loaded';
import { Text } from '@/components/Text';
import { moderationStrings } from '@/features/moderation/strings';
import { TrySentence } from '@/features/moderation/TrySentence';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useAction, useApi } from '@/lib/queries';

const strings = defineStrings({
  refused: ['막는 표현', 'Refused'],
  refusedHint: [
    '공개되는 글에 들어 있으면 저장되지 않아요. 채팅에는 적용되지 않아요.',
    'Public text that contains one is refused. Chat is not filtered.',
  ],
  spared: ['예외 표현', 'Spared'],
  sparedHint: ['막는 표현이 들어 있어도 문제없는 낱말이에요.', 'Innocent words that contain a refused one.'],
  add: ['추가', 'Add'],
  word: ['표현', 'Word'],
  wordHint: ['여러 개는 쉼표나 줄바꿈으로 나눠 주세요.', 'Separate several words with commas or new lines.'],
  remove: ['빼기', 'Remove'],
  removeTitle: ['"{word}" 표현을 목록에서 뺄까요?', 'Take "{word}" off the list?'],
});

export function WordFilter(): ReactElement {
  const t = useStrings(strings);
  const [adding, setAdding] = useState<WordKind>();
  const words = useApi(wordFilterRoutes.list, {});
  const add = useAction(wordFilterRoutes.add);
  const remove = useAction(wordFilterRoutes.remove);
  const askToRemove = (id: string, word: string): void =>
    void confirm({ title: t('removeTitle', { word }), confirmLabel: t('remove') }).then(
      (yes) => yes && remove.mutate({ params: { id } }),
    );

  return (
    <Screen header={<TitleBar title={useStrings(moderationStrings)('words')} />}>
      <Loaded query={words}>
        {({ items }) => (
          <Body>
            <TrySentence />
            {WORD_KINDS.map((kind) => (
              <Section key={kind} title={t(kind)} action={{ label: t('add'), onPress: () => setAdding(kind) }}>
                <Text as="detail" tone="muted">
                  {t(`${kind}Hint`)}
                </Text>
                <ChipGroup>
                  {items
                    .filter((item) => item.kind === kind)
                    .map(({ id, word }) => (
                      <Chip key={id} icon="close" label={word} onPress={() => askToRemove(id, word)} />
                    ))}
                </ChipGroup>
              </Section>
            ))}
          </Body>
        )}
      </Loaded>
      {adding && (
        <TextSheet
          title={t(adding)}
          label={t('word')}
          hint={t('wordHint')}
          limit={WORD_LIST_LIMIT}
          draftKey="word"
          submitLabel={t('add')}
          submit={(word) => add.mutateAsync({ body: { word, kind: adding } })}
          onClose={() => setAdding(undefined)}
        />
      )}
    </Screen>
  );
}
