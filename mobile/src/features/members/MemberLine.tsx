import type { MemberCard, TrustCard } from '@hanin/contract/members';
import type { ReactElement, ReactNode } from 'react';
import { Column, Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { useStrings } from '@/i18n/strings';
import { Avatar } from './Avatar';
import { StandingTag } from './StandingTag';
import { memberStrings, useNameOf } from './strings';

/** Gives "★ 4.8 (23) · 호스트 96 · 참여 140". */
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
  end?: ReactNode;
}

/** A member with their standing, wherever one is shown beside content. */
export function MemberLine({ member, detail, end }: Props): ReactElement {
  const nameOf = useNameOf();
  return (
    <Row gap="md">
      <Avatar member={member} />
      <Column fill>
        <Row wrap>
          <Text as="label">{nameOf(member)}</Text>
          {member.nickname !== null && <StandingTag standing={member.standing} />}
        </Row>
        {!!detail && (
          <Text as="detail" tone="muted">
            {detail}
          </Text>
        )}
      </Column>
      {end}
    </Row>
  );
}
