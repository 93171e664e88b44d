import type { Review } from '@hanin/contract/trust';
import type { ReactElement } from 'react';
import { HairlineRow } from '@/components/HairlineRow';
import { LinkedText } from '@/components/LinkedText';
import { MenuButton } from '@/components/overlays/MenuButton';
import { MemberLine } from '@/features/members/MemberLine';
import { safetyItems } from '@/features/safety/report';
import { useDates } from '@/i18n/dates';
import { useNow } from '@/lib/useNow';
import { Stars } from './Stars';

export function ReviewTile({ review: { id, author, stars, comment, createdAt } }: { review: Review }): ReactElement {
  const items = safetyItems({ targetType: 'rating', targetId: id, author });
  const menu = items.length > 0 && <MenuButton quiet items={items} />;
  return (
    <HairlineRow>
      <MemberLine member={author} detail={useDates().ago(createdAt, useNow())} end={menu} />
      <Stars count={stars} />
      <LinkedText text={comment ?? ''} />
    </HairlineRow>
  );
}
