import { answerRoutes, questionRoutes, type Answer, type QuestionCard } from '@hanin/contract/questions';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Column, Row } from '@/components/layout/Stack';
import { LinkedText } from '@/components/LinkedText';
import { deleteItem, editItem } from '@/components/overlays/menu-items';
import { MenuButton } from '@/components/overlays/MenuButton';
import { Tag } from '@/components/Tag';
import { openDirectChat } from '@/features/members/open-direct';
import { useMe } from '@/features/members/me';
import { MemberLine } from '@/features/members/MemberLine';
import { safetyItems } from '@/features/safety/report';
import { commonStrings } from '@/i18n/common';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useAction } from '@/lib/queries';
import { spacing } from '@/theme/metrics';
import { themedStyles } from '@/theme/styles';
import { questionStrings } from './strings';
import { useWrittenWhen } from './written-when';

const strings = defineStrings({
  menu: ['답변 메뉴', 'Answer menu'],
  mark: ['도움이 됐어요', 'This helped'],
  unmark: ['선택 취소', 'Unmark'],
});

interface Props {
  answer: Answer;
  question: QuestionCard;
  onEdit: () => void;
}

export function AnswerRow({ answer, question, onEdit }: Props): ReactElement {
  const t = useStrings(strings);
  const tQuestion = useStrings(questionStrings);
  const tCommon = useStrings(commonStrings);
  const styles = useStyles();
  const me = useMe();
  const mark = useAction(questionRoutes.markHelpful, { refresh: ['answers', 'home'] });
  const remove = useAction(answerRoutes.remove, { refresh: ['questions', 'home'] });
  const { id, author, helpful } = answer;
  const isMine = author.id === me.id;

  const menu = [
    isMine && editItem(onEdit),
    isMine && deleteItem(() => remove.mutate({ params: { id } })),
    ...safetyItems({ targetType: 'answer', targetId: id, author }),
  ];

  return (
    <Column gap="sm" style={styles.row}>
      {helpful && (
        <Row>
          <Tag label={tQuestion('helpful')} icon="checkmark-circle" tint="green" />
        </Row>
      )}
      <MemberLine
        member={author}
        detail={useWrittenWhen(answer)}
        end={<MenuButton quiet label={t('menu')} items={menu} />}
      />
      <LinkedText selectable tone={answer.body ? 'text' : 'muted'} text={answer.body || tQuestion('erased')} />
      {!isMine && (
        <Row wrap style={styles.actions}>
          {question.author.id === me.id && (
            <Button
              kind="quiet"
              needsServer
              icon={helpful ? 'close-circle-outline' : 'checkmark-circle-outline'}
              label={t(helpful ? 'unmark' : 'mark')}
              busy={mark.isPending}
              onPress={() => mark.mutate({ params: { id: question.id }, body: { answerId: helpful ? null : id } })}
            />
          )}
          {author.nickname !== null && (
            <Button
              kind="quiet"
              icon="chatbubble-outline"
              label={tCommon('message')}
              onPress={() => openDirectChat(author.id, { type: 'answer', id })}
            />
          )}
        </Row>
      )}
    </Column>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { paddingVertical: spacing.md, borderBottomWidth: 1, borderColor: palette.hairline },
  actions: { marginLeft: -spacing.sm, marginVertical: -spacing.sm },
}));
