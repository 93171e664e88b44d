import { TRIED_SENTENCE_LIMIT, wordFilterRoutes } from '@hanin/contract/word-filter';
import { useState, type ReactElement } from 'react';
import { useDebounce } from 'use-debounce';
import { Input } from '@/components/form/Input';
import { Labelled } from '@/components/form/Labelled';
import { TYPING_PAUSE_MS } from '@/components/form/SearchBox';
import { Callout } from '@/components/Callout';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useApi } from '@/lib/queries';
import { messageOf } from '@/services/api';

const strings = defineStrings({
  label: ['문장 시험해 보기', 'Try a sentence'],
  hint: [
    '막히는 문장인지 {max}자까지 확인해 드려요. 저장되지 않아요.',
    'Type up to {max} characters to see whether they would be refused. Nothing is saved.',
  ],
  passes: ['이 문장은 올릴 수 있어요.', 'This sentence would be saved.'],
  refused: ['이 문장은 막혀요: {words}', 'This sentence would be refused: {words}'],
});

/** The verdict follows the typing, and any change to the lists. */
export function TrySentence(): ReactElement {
  const t = useStrings(strings);
  const [typed, setTyped] = useState('');
  const [text] = useDebounce(typed.trim(), TYPING_PAUSE_MS);
  const { data, error } = useApi(
    wordFilterRoutes.check,
    { body: { text } },
    { enabled: text !== '', gcTime: 0, meta: { persist: false } },
  );
  const words = data?.matches.map(({ word, written }) => (word === written ? word : `${written} (${word})`)).join(', ');
  return (
    <>
      <Labelled
        label={t('label')}
        hint={t('hint', { max: TRIED_SENTENCE_LIMIT.max })}
        error={error ? messageOf(error) : undefined}
      >
        <Input aria-label={t('label')} autoCorrect={false} value={typed} onChangeText={setTyped} />
      </Labelled>
      {words === '' && <Callout tint="green" icon="checkmark-circle-outline" text={t('passes')} />}
      {!!words && <Callout tint="red" icon="close-circle-outline" text={t('refused', { words })} />}
    </>
  );
}
