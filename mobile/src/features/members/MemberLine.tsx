import type { MemberCard, TrustCard } from '@hanin/contract/members';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useStrings } from '@/i18n/strings';
import { push } from '@/navigation/navigate';
import { spacing, TOUCH_TARGET } from '@/theme/metrics';
import { Avatar } from './Avatar';
import { StandingTag } from './StandingTag';
import { memberStrings, useNameOf } from './strings';

/** Gives "★ 4.8 (23) · 호스트 96점 · 참여 140점". */
export function useTrustSummary(): (member: TrustCard) => string {
  const t = useStrings(memberStrings);
  return ({ ratingAvg, ratingCount, hostingScore, participationScore }) =>
    [
      ratingCount > 0 && `★ ${ratingAvg.toFixed(1)} (${ratingCount})`,
      t('hosting', { score: hostingScore }),
      t('participation', { score: participationScore }),
    ]
      .filter(Boolean)
      .join(' · ');
}

interface Props {
  member: MemberCard;
  detail?: string;
  /** Stays outside the link, so it can be a control of its own. */
  end?: ReactNode;
  /** No link to the profile, as inside something that is itself tapped. */
  plain?: boolean;
  /** Leaves the standing out. */
  untagged?: boolean;
}

/** A member with their standing, wherever one is shown beside content. It leads to their profile. */
export function MemberLine({ member, detail, end, plain, untagged }: Props): ReactElement {
  const nameOf = useNameOf();
  const isDeleted = member.nickname === null;
  const identity = (
    <>
      <Avatar member={member} />
      <Column fill>
        <Row wrap>
          <Text as="label">{nameOf(member)}</Text>
          {!isDeleted && !untagged && <StandingTag standing={member.standing} />}
        </Row>
        {!!detail && (
          <Text as="detail" tone="muted">
            {detail}
          </Text>
        )}
      </Column>
    </>
  );
  return (
    <Row gap="md">
      {plain || isDeleted ? (
        identity
      ) : (
        <Touchable role="link" style={styles.link} onPress={() => push('MemberProfile', { id: member.id })}>
          {identity}
        </Touchable>
      )}
      {end}
    </Row>
  );
}

const styles = StyleSheet.create({
  link: { flex: 1, minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
