import type { Profile } from '@hanin/contract/members';
import type { TrustRecord } from '@hanin/contract/trust';
import { useState, type ReactElement } from 'react';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { defineStrings, useStrings } from '@/i18n/strings';
import { corner, spacing } from '@/theme/metrics';
import { themedStyles } from '@/theme/styles';
import { SCORES, ScoreSheet, type Score } from './ScoreSheet';

const strings = defineStrings({
  participation: ['참여 점수', 'Participation'],
  hosting: ['호스트 점수', 'Hosting'],
  ratings: ['평가 {count}개', '{count} ratings', '1 rating'],
  unrated: ['평가 없음', 'No ratings'],
});

/** Both scores and the average rating. A tap on one explains it. `record` is the member's own. */
export function ScoreBoard({ profile, record }: { profile: Profile; record?: TrustRecord }): ReactElement {
  const styles = useStyles();
  const t = useStrings(strings);
  const [explained, setExplained] = useState<Score>();
  const { ratingAvg, ratingCount: count } = profile;
  const figures = {
    participation: { label: t('participation'), value: profile.participationScore },
    hosting: { label: t('hosting'), value: profile.hostingScore },
    rating:
      count > 0
        ? { label: t('ratings', { count }), value: `★ ${ratingAvg.toFixed(1)}` }
        : { label: t('unrated'), value: '–' },
  };
  return (
    <Row wrap gap="xs" style={styles.board}>
      {SCORES.map((score) => {
        const { label, value } = figures[score];
        return (
          <Touchable
            key={score}
            aria-label={`${label} ${value}`}
            feedback="wash"
            style={styles.figure}
            onPress={() => setExplained(score)}
          >
            <Text as="headline" tone="accentStrong">
              {value}
            </Text>
            <Row gap="xs">
              <Text as="caption" tone="accentStrong">
                {label}
              </Text>
              <Icon name="information-circle-outline" size={13} tone="accentStrong" />
            </Row>
          </Touchable>
        );
      })}
      {explained && (
        <ScoreSheet
          score={explained}
          title={figures[explained].label}
          record={record}
          onClose={() => setExplained(undefined)}
        />
      )}
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  board: { borderRadius: corner.large, backgroundColor: palette.accentFill },
  figure: {
    flexGrow: 1,
    minWidth: 84,
    alignItems: 'center',
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
    borderRadius: corner.large,
  },
}));
