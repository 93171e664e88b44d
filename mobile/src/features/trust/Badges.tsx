import { badgeSvg } from '@hanin/contract/drawings/badges';
import { BADGE_RULES, BADGES, type Badge, type TrustRecord } from '@hanin/contract/trust';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Drawing } from '@/components/Drawing';
import { HairlineRow } from '@/components/HairlineRow';
import { Section } from '@/components/layout/Section';
import { Sheet } from '@/components/overlays/Sheet';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { defineStrings, useStrings } from '@/i18n/strings';
import { corner, spacing } from '@/theme/metrics';
import { useScheme } from '@/theme/styles';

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
  howToEarn: ['받는 방법', 'How it is earned'],
  earned: ['받았어요', 'Earned'],
});

/** The badges earned, as medals. With the member's own `record`, the others show faintly, with how far off they are. */
export function Badges({ earned, record }: { earned: string[]; record?: TrustRecord }): ReactElement | null {
  const t = useStrings(strings);
  const scheme = useScheme();
  const [explained, setExplained] = useState<Badge>();
  const shown = BADGES.filter((badge) => record ?? earned.includes(badge));
  if (shown.length === 0) return null;
  return (
    <Section title={t('title')}>
      <View style={styles.shelf}>
        {shown.map((badge) => {
          const { counts, needs } = BADGE_RULES[badge];
          const isEarned = earned.includes(badge);
          return (
            <Touchable key={badge} feedback="wash" style={styles.badge} onPress={() => setExplained(badge)}>
              <Drawing svg={badgeSvg(badge, scheme)} style={[styles.medal, !isEarned && styles.faint]} />
              <Text as="kicker" tone={isEarned ? 'text' : 'muted'} center>
                {t(badge)}
              </Text>
              {record && (
                <Text as="caption" tone={isEarned ? 'accent' : 'muted'} center>
                  {isEarned ? t('earned') : `${Math.min(record[counts], needs)} / ${needs}`}
                </Text>
              )}
            </Touchable>
          );
        })}
      </View>
      {explained && (
        <Sheet title={t(explained)} onClose={() => setExplained(undefined)}>
          <HairlineRow
            unlined
            start={<Drawing svg={badgeSvg(explained, scheme)} style={styles.medal} />}
            kicker={t('howToEarn')}
            title={t(`${explained}Rule`, BADGE_RULES[explained])}
          />
        </Sheet>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  shelf: { flexDirection: 'row' },
  badge: { width: '25%', alignItems: 'center', paddingVertical: spacing.xs, borderRadius: corner.small },
  medal: { width: 64, height: 64, marginBottom: spacing.xs },
  faint: { opacity: 0.35 },
});
