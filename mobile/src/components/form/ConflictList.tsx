import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { defineStrings, useStrings } from '@/i18n/strings';
import type { Conflict } from '@/lib/useEditForm';
import { Button } from '../Button';
import { Card } from '../Card';
import { Column } from '../layout/Stack';
import { Text } from '../Text';

export const conflictStrings = defineStrings({
  title: ['다른 곳에서 먼저 수정됐어요', 'This was changed elsewhere'],
  advice: [
    '아직 저장하지 않았어요. 남길 내용을 고른 뒤 다시 저장해 주세요.',
    'Your edit is not saved yet. Choose what to keep, then save again.',
  ],
  saved: ['지금 저장된 내용', 'Saved now'],
  mine: ['내가 고친 내용', 'Your edit'],
  savedChoice: ['저장된 내용 쓰기', 'Use the saved one'],
  mineChoice: ['내 내용 쓰기', 'Use mine'],
  empty: ['(비어 있음)', '(empty)'],
});

function Shown({ value }: { value: ReactNode }): ReactNode {
  const t = useStrings(conflictStrings);
  if (value == null || value === '') return <Text tone="muted">{t('empty')}</Text>;
  return typeof value === 'object' ? value : <Text selectable>{value}</Text>;
}

/** Shows both versions of each field that two edits disagree about, and lets the member choose. */
export function ConflictList({ conflicts }: { conflicts: Conflict[] }): ReactElement {
  const t = useStrings(conflictStrings);
  return (
    <ScrollView>
      <Column gap="lg">
        <Text tone="muted" role="alert">
          {t('advice')}
        </Text>
        {conflicts.map((conflict) => (
          <Column key={conflict.key} gap="sm" role="group" aria-label={conflict.label}>
            {!!conflict.label && <Text as="label">{conflict.label}</Text>}
            {(['saved', 'mine'] as const).map((side) => (
              <Card key={side}>
                <Text as="kicker" tone={side === 'mine' ? 'accent' : 'muted'}>
                  {t(side)}
                </Text>
                <Shown value={conflict[side]} />
                <Button kind="outline" label={t(`${side}Choice`)} onPress={() => conflict.choose(side)} />
              </Card>
            ))}
          </Column>
        ))}
      </Column>
    </ScrollView>
  );
}
