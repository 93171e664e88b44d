import { BADGE_RULES, BADGES, type Badge, type TrustRecord } from '@hanin/contract/trust';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
import { Section } from '@/components/layout/Section';
import { Column, Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { defineStrings, useStrings } from '@/i18n/strings';
import { corner, spacing } from '@/theme/metrics';
import { themedStyles } from '@/theme/styles';

const strings = defineStrings({
  title: ['배지', 'Badges'],
  firstMeetup: ['첫 모임', 'First Meetup'],
  regular: ['단골', 'Regular'],
  trustedHost: ['믿음직한 호스트', 'Trusted Host'],
  localGuide: ['현지 가이드', 'Local Guide'],
  firstMeetupRule: ['모임 {needs}회 참석', 'Attend {needs} session'],
  regularRule: ['모임 {needs}회 참석', 'Attend {needs} sessions'],
  trustedHostRule: ['{needs}회 주최, 평점 {ratingAvg} 이상', 'Host {needs}, rated {ratingAvg} or more'],
  localGuideRule: ['도움이 된 답변 {needs}개', '{needs} helpful answers'],
  earned: ['받았어요', 'Earned'],
});

const ICONS: Record<Badge, IconName> = {
  firstMeetup: 'footsteps-outline',
  regular: 'cafe-outline',
  trustedHost: 'ribbon-outline',
  localGuide: 'compass-outline',
};

/** The badges earned. With the member's own `record`, also the way to the others. */
export function Badges({ earned, record }: { earned: string[]; record?: TrustRecord }): ReactElement | null {
  const styles = useStyles();
  const t = useStrings(strings);
  const shown = BADGES.filter((badge) => record ?? earned.includes(badge));
  if (shown.length === 0) return null;
  return (
    <Section title={t('title')}>
      {shown.map((badge) => {
        const rule = BADGE_RULES[badge];
        const isEarned = earned.includes(badge);
        return (
          <Row key={badge} gap="md">
            <View style={[styles.disc, isEarned && styles.earned]}>
              <Icon name={ICONS[badge]} tone={isEarned ? 'onAccent' : 'muted'} />
            </View>
            <Column fill>
              <Text as="label" tone={isEarned ? 'text' : 'muted'}>
                {t(badge)}
              </Text>
              <Text as="detail" tone="muted">
                {t(`${badge}Rule`, rule)}
              </Text>
            </Column>
            {record && (
              <Text as="detail" tone={isEarned ? 'accent' : 'muted'}>
                {isEarned ? t('earned') : `${Math.min(record[rule.counts], rule.needs)} / ${rule.needs}`}
              </Text>
            )}
          </Row>
        );
      })}
    </Section>
  );
}

const useStyles = themedStyles((palette) => ({
  disc: { padding: spacing.sm + 2, borderRadius: corner.round, backgroundColor: palette.sunken },
  earned: { backgroundColor: palette.accent },
}));
