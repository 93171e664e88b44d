import { answerRoutes, questionRoutes, type QuestionCard, type Reply } from '@hanin/contract/questions';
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
import { useRegion } from '@/features/regions/regions';
import { safetyItems } from '@/features/safety/report';
import { SaveButton } from '@/features/saved/SaveButton';
import { commonStrings } from '@/i18n/common';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useAction } from '@/lib/queries';
import { spacing } from '@/theme/metrics';
import { themedStyles } from '@/theme/styles';
import { answerStrings } from './AnswerSheet';
import { questionStrings } from './strings';
import { useWrittenWhen } from './written-when';

const strings = defineStrings({
  menu: ['답변 메뉴', 'Answer menu'],
  livesIn: ['{city} 거주', 'Lives in {city}'],
  deleteTitle: ['답변을 삭제할까요?', 'Delete your answer?'],
  deleteEffect: ['달린 답글도 함께 사라져요.', 'Its replies go with it.'],
  mark: ['도움이 됐어요', 'This helped'],
  unmark: ['선택 취소', 'Unmark'],
});

interface Props {
  /** An answer or a reply. */
  answer: Reply;
  replies?: Reply[];
  question: QuestionCard;
  onWrite: (what: { answer: Reply } | { parentId: string }) => void;
}

export function AnswerRow({ answer, replies = [], question, onWrite }: Props): ReactElement {
  const t = useStrings(strings);
  const tQuestion = useStrings(questionStrings);
  const tCommon = useStrings(commonStrings);
  const tAnswer = useStrings(answerStrings);
  const styles = useStyles();
  const me = useMe();
  const mark = useAction(questionRoutes.markHelpful, { refresh: ['answers', 'home'] });
  const remove = useAction(answerRoutes.remove, { refresh: ['questions', 'home'] });
  const { id, author, helpful, parentId } = answer;
  const city = useRegion(answer.homeRegionId ?? undefined)?.name;
  const facts = [!answer.isResident && city && t('livesIn', { city }), useWrittenWhen(answer)];
  const canSave = !parentId && !!answer.body && !!question.title && !question.underReview;
  const isMine = author.id === me.id;

  const menu = [
    isMine && editItem(() => onWrite({ answer })),
    isMine &&
      deleteItem(
        () => remove.mutate({ params: { id } }),
        replies.length > 0 ? { title: t('deleteTitle'), message: t('deleteEffect') } : undefined,
      ),
    ...safetyItems({ targetType: 'answer', targetId: id, author }),
  ];

  return (
    <Column gap="sm" style={parentId ? styles.reply : styles.row}>
      {helpful && (
        <Row>
          <Tag label={tQuestion('helpful')} icon="checkmark-circle" tint="green" />
        </Row>
      )}
      <MemberLine
        member={author}
        detail={facts.filter(Boolean).join(' · ')}
        // Someone who answers a country's question from their own city is no traveller.
        untagged={question.countryWide && author.standing === 'traveller'}
        end={<MenuButton quiet label={t('menu')} items={menu} />}
      />
      <LinkedText selectable tone={answer.body ? 'text' : 'muted'} text={answer.body || tQuestion('erased')} />
      <Row wrap gap="xs" style={styles.actions}>
        {!isMine && !parentId && question.author.id === me.id && (
          <Button
            small
            kind="quiet"
            needsServer
            icon={helpful ? 'close-circle-outline' : 'checkmark-circle-outline'}
            label={t(helpful ? 'unmark' : 'mark')}
            busy={mark.isPending}
            onPress={() => mark.mutate({ params: { id: question.id }, body: { answerId: helpful ? null : id } })}
          />
        )}
        <Button
          small
          kind="quiet"
          needsServer
          icon="return-down-forward-outline"
          label={tAnswer('reply')}
          onPress={() => onWrite({ parentId: id })}
        />
        {!isMine && author.nickname !== null && answer.acceptsChat && (
          <Button
            small
            kind="quiet"
            icon="chatbubble-outline"
            label={tCommon('message')}
            onPress={() => openDirectChat(author.id, { type: 'answer', id })}
          />
        )}
        {canSave && <SaveButton quiet type="answer" id={id} />}
      </Row>
      {replies.map((reply) => (
        <AnswerRow key={reply.id} answer={reply} question={question} onWrite={onWrite} />
      ))}
    </Column>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { paddingVertical: spacing.md, borderBottomWidth: 1, borderColor: palette.hairline },
  reply: { marginTop: spacing.sm, paddingLeft: spacing.md, borderLeftWidth: 2, borderColor: palette.hairline },
  actions: { marginLeft: -spacing.sm, marginVertical: -spacing.sm },
}));
