import type { Companion } from '@hanin/contract/companions';
import { sharedDayCount } from '@hanin/contract/plans';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { HairlineRow } from '@/components/HairlineRow';
import { Column, Row } from '@/components/layout/Stack';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { Avatar } from '@/features/members/Avatar';
import { useMe } from '@/features/members/me';
import { StandingTag } from '@/features/members/StandingTag';
import { memberStrings, useNameOf } from '@/features/members/strings';
import { useDaysLabel } from '@/features/plans/wording';
import { defineStrings, useStrings } from '@/i18n/strings';
import { push } from '@/navigation/navigate';
import { spacing } from '@/theme/metrics';
import { companionStrings } from './strings';

const strings = defineStrings({
  overlap: ['{count}일 겹침', '{count} shared days', '1 shared day'],
  own: ['내 글', 'Yours'],
});

/** "여성 · 20대", as far as the author shows them. */
export function useAuthorFacts({ gender, ageBand }: Companion): string {
  const t = useStrings(companionStrings);
  const tMember = useStrings(memberStrings);
  return [gender && tMember(gender), ageBand && t('ageBand', { band: ageBand })].filter(Boolean).join(' · ');
}

/** How the post's days meet the reader's own trips. It is worked out on the device, and the author learns nothing. */
export function OverlapTag({ post }: { post: Companion }): ReactElement | null {
  const t = useStrings(strings);
  const { id, trips } = useMe();
  if (post.author.id === id) return <Tag label={t('own')} />;
  const count = Math.max(0, ...trips.map((trip) => (trip.regionId === post.regionId ? sharedDayCount(trip, post) : 0)));
  return count > 0 ? <Tag tint="blue" label={t('overlap', { count })} /> : null;
}

/** `city` is for a list that spans regions. */
export function CompanionRow({ post, city }: { post: Companion; city?: string }): ReactElement {
  const t = useStrings(companionStrings);
  const nameOf = useNameOf();
  const daysLabel = useDaysLabel();
  const authorFacts = useAuthorFacts(post);
  const { id, author, activity, womenOnly } = post;
  return (
    <HairlineRow alignTop start={<Avatar member={author} />} onPress={() => push('CompanionPage', { id })}>
      <Row wrap>
        <Column style={styles.words}>
          <Row wrap gap="xs">
            <Text as="label">{nameOf(author)}</Text>
            {author.standing !== 'traveller' && <StandingTag standing={author.standing} />}
            {!!authorFacts && (
              <Text as="detail" tone="muted">
                {authorFacts}
              </Text>
            )}
          </Row>
          <Text as="detail" tone="muted">
            {[city, daysLabel(post), activity && t(activity), womenOnly && t('womenOnly')].filter(Boolean).join(' · ')}
          </Text>
        </Column>
        <OverlapTag post={post} />
      </Row>
      <Text numberOfLines={2} style={styles.text}>
        {post.text}
      </Text>
    </HairlineRow>
  );
}

const styles = StyleSheet.create({
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 140, minWidth: 0 },
  text: { marginTop: spacing.xs },
});
