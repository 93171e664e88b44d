import { questionRoutes, type QuestionCard } from '@hanin/contract/questions';
import type { ReactElement } from 'react';
import { deleteItem, editItem } from '@/components/overlays/menu-items';
import { MenuButton } from '@/components/overlays/MenuButton';
import { useMe } from '@/features/members/me';
import { safetyItems } from '@/features/safety/report';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useAction } from '@/lib/queries';
import { goBack, push } from '@/navigation/navigate';

const strings = defineStrings({
  title: ['질문을 삭제할까요?', 'Delete your question?'],
  effect: ['달린 답변도 함께 사라져요.', 'Its answers go with it.'],
});

export function QuestionMenu({ question: { id, author } }: { question: QuestionCard }): ReactElement {
  const t = useStrings(strings);
  const remove = useAction(questionRoutes.remove, { refresh: ['home'], onDone: goBack });
  const isMine = author.id === useMe().id;
  return (
    <MenuButton
      items={[
        isMine && editItem(() => push('EditQuestion', { id })),
        isMine && deleteItem(() => remove.mutate({ params: { id } }), { title: t('title'), message: t('effect') }),
        ...safetyItems({ targetType: 'question', targetId: id, author }),
      ]}
    />
  );
}
