import type { QuestionCard } from '@hanin/contract/questions';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { HairlineRow } from '@/components/HairlineRow';
import { Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { Avatar } from '@/features/members/Avatar';
import { StandingTag } from '@/features/members/StandingTag';
import { useRegion } from '@/features/regions/regions';
import { SaveButton } from '@/features/saved/SaveButton';
import { useStrings } from '@/i18n/strings';
import { push } from '@/navigation/navigate';
import { spacing } from '@/theme/metrics';
import { questionStrings } from './strings';

/** A question with the start of its helpful answer, which can be saved from here. */
export function HelpfulAnswerRow({ question }: { question: QuestionCard }): ReactElement {
  const t = useStrings(questionStrings);
  const country = useRegion(question.regionId)?.countryName ?? '';
  const { id, title, countryWide, helpful, helpfulAuthor, helpfulAnswerId } = question;
  return (
    <HairlineRow
      kicker={countryWide ? t('wholeCountry', { country }) : undefined}
      title={title}
      end={!!helpfulAnswerId && <SaveButton quiet type="answer" id={helpfulAnswerId} />}
      onPress={() => push('QuestionPage', { id })}
    >
      <Row wrap style={styles.answer}>
        <Avatar member={helpfulAuthor} size={26} />
        {helpful && !countryWide && <StandingTag standing={helpful.standing} />}
        <Text as="detail" numberOfLines={2} style={styles.excerpt}>
          {helpful?.excerpt}
        </Text>
      </Row>
    </HairlineRow>
  );
}

const styles = StyleSheet.create({
  answer: { marginTop: spacing.xs },
  excerpt: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
});
