import { questionRoutes, type QuestionCard } from '@hanin/contract/questions';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/IconButton';
import { confirm, openMenu } from '@/components/overlays/store';
import { useMe } from '@/features/members/me';
import { safetyItems } from '@/features/safety/report';
import { commonStrings } from '@/i18n/common';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useAction } from '@/lib/queries';
import { goBack } from '@/navigation/go-back';

const strings = defineStrings({
  title: ['질문을 삭제할까요?', 'Delete your question?'],
  effect: ['달린 답변도 함께 사라져요.', 'Its answers go with it.'],
});

export function QuestionMenu({ question: { id, author } }: { question: QuestionCard }): ReactElement {
  const t = useStrings(strings);
  const tCommon = useStrings(commonStrings);
  const remove = useAction(questionRoutes.remove, { refresh: ['home'], onDone: goBack });
  const isMine = author.id === useMe().id;

  async function confirmDelete(): Promise<void> {
    if (await confirm({ title: t('title'), message: t('effect'), confirmLabel: tCommon('delete'), danger: true }))
      remove.mutate({ params: { id } });
  }

  const showMenu = (): void =>
    openMenu([
      isMine && { label: tCommon('edit'), icon: 'create-outline', onPress: () => router.push(`/questions/${id}/edit`) },
      isMine && { label: tCommon('delete'), icon: 'trash-outline', danger: true, onPress: () => void confirmDelete() },
      ...safetyItems({ targetType: 'question', targetId: id, author }),
    ]);
  return <IconButton icon="ellipsis-horizontal" label={tCommon('menu')} onPress={showMenu} />;
}
