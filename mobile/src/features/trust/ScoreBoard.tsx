import type { Profile } from '@hanin/contract/members';
import { POINTS, type TrustRecord } from '@hanin/contract/trust';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column, Divider, Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { defineStrings, useStrings } from '@/i18n/strings';
import { spacing, TOUCH_TARGET } from '@/theme/metrics';

const strings = defineStrings({
  participation: ['참여 점수', 'Participation'],
  hosting: ['호스트 점수', 'Hosting'],
  ratings: ['평가 {count}개', '{count} ratings', '1 rating'],
  unrated: ['평가 없음', 'No ratings'],
  how: ['점수는 어떻게 정해지나요?', 'How are scores worked out?'],
  participationRule: [
    '참여 점수는 모임에 참석하면 {attended}점, 답변이 도움이 되면 {helpful}점 올라요. 말없이 빠지면 {noShow}점 내려가고, 미리 알리고 쉬면 그대로예요.',
    'Participation gains {attended} for each session attended and {helpful} for each helpful answer. A no-show costs {noShow}; skipping with notice costs nothing.',
  ],
  hostingRule: [
    '호스트 점수는 모임을 한 번 마칠 때마다 {hosted}점 올라요. 받은 평가는 별 {neutralStars}개를 기준으로 별 하나에 {perStar}점씩 오르내리고, 0점 아래로는 내려가지 않아요.',
    'Hosting gains {hosted} for each session held. Each star above or below {neutralStars} in a rating adds or takes {perStar}. It never falls below 0.',
  ],
  record: [
    '내 기록: 참석 {attended}회 · 도움이 된 답변 {helpfulAnswers}개 · 불참 {noShows}회 · 주최 {hosted}회',
    'Your record: attended {attended} · helpful answers {helpfulAnswers} · no-shows {noShows} · hosted {hosted}',
  ],
});

function Figure({ value, label }: { value: string | number; label: string }): ReactElement {
  return (
    <Column fill accessible role="group" aria-label={`${label} ${value}`}>
      <Text as="headline" tone="accentStrong" center>
        {value}
      </Text>
      <Text as="detail" tone="muted" center>
        {label}
      </Text>
    </Column>
  );
}

/** Both scores and the average rating. `record` is the member's own. */
export function ScoreBoard({ profile, record }: { profile: Profile; record?: TrustRecord }): ReactElement {
  const t = useStrings(strings);
  const [isExplained, setExplained] = useState(false);
  const { ratingAvg, ratingCount: count } = profile;
  return (
    <Card>
      <Row style={styles.figures}>
        <Figure value={profile.participationScore} label={t('participation')} />
        <Figure value={profile.hostingScore} label={t('hosting')} />
        <Figure
          value={count > 0 ? `★ ${ratingAvg.toFixed(1)}` : '–'}
          label={t(count > 0 ? 'ratings' : 'unrated', { count })}
        />
      </Row>
      <Divider />
      <Touchable aria-expanded={isExplained} style={styles.how} onPress={() => setExplained(!isExplained)}>
        <Text as="detail" tone="muted" fill>
          {t('how')}
        </Text>
        <Icon name={isExplained ? 'chevron-up' : 'chevron-down'} size={16} tone="muted" />
      </Touchable>
      {isExplained && (
        <>
          <Text as="detail">{t('participationRule', POINTS)}</Text>
          <Text as="detail">{t('hostingRule', POINTS)}</Text>
          {record && (
            <Text as="detail" tone="accentStrong">
              {t('record', record)}
            </Text>
          )}
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'flex-start', marginBottom: spacing.xs },
  how: {
    minHeight: TOUCH_TARGET,
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
  },
});
