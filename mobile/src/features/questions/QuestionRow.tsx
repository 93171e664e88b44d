import type { QuestionCard } from '@hanin/contract/questions';
import type { ReactElement } from 'react';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { Photo } from '@/features/media/Photo';
import { StandingTag } from '@/features/members/StandingTag';
import { useNameOf } from '@/features/members/strings';
import { useRegion } from '@/features/regions/regions';
import { useDates } from '@/i18n/dates';
import { useStrings } from '@/i18n/strings';
import { useNow } from '@/lib/useNow';
import { push } from '@/navigation/navigate';
import { corner, spacing } from '@/theme/metrics';
import { themedStyles } from '@/theme/styles';
import { questionStrings } from './strings';

export function QuestionRow({ question }: { question: QuestionCard }): ReactElement {
  const t = useStrings(questionStrings);
  const styles = useStyles();
  const nameOf = useNameOf();
  const age = useDates().ago(question.createdAt, useNow());
  const country = useRegion(question.regionId)?.countryName ?? '';
  const { author, helpful, photoUrl } = question;
  return (
    <Touchable role="link" feedback="row" onPress={() => push('QuestionPage', { id: question.id })} style={styles.row}>
      <Row gap="md">
        <Column fill>
          <Text as="kicker" tone="accent">
            {t(question.audience)} · {t(question.topic)}
            {question.countryWide && ` · ${t('wholeCountry', { country })}`}
          </Text>
          <Text as="label" numberOfLines={2}>
            {question.title}
          </Text>
        </Column>
        {!!photoUrl && <Photo url={photoUrl} thumbnail style={styles.photo} />}
      </Row>
      <Row wrap>
        {author.nickname !== null && <StandingTag standing={author.standing} />}
        <Text as="detail" tone="muted">
          {nameOf(author)} · {age} · {t('answers', { count: question.answerCount })}
        </Text>
      </Row>
      {helpful && (
        <Column gap="xs" style={styles.helpful}>
          <Row gap="xs" wrap>
            <Icon name="checkmark-circle" size={15} tone="accent" />
            <Text as="kicker" tone="accent">
              {t('helpful')}
            </Text>
            <StandingTag standing={helpful.standing} />
          </Row>
          <Text as="detail" numberOfLines={2}>
            {helpful.excerpt}
          </Text>
        </Column>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { paddingVertical: spacing.md, gap: spacing.xs, borderBottomWidth: 1, borderColor: palette.hairline },
  photo: { width: 48, height: 48, borderRadius: corner.small },
  helpful: { marginTop: spacing.xs, padding: spacing.md, borderRadius: corner.small, backgroundColor: palette.sunken },
}));
