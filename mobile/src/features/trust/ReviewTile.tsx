import type { Review } from '@hanin/contract/trust';
import type { ReactElement } from 'react';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { openMenu } from '@/components/overlays/store';
import { Text } from '@/components/Text';
import { MemberLine } from '@/features/members/MemberLine';
import { safetyItems } from '@/features/safety/report';
import { commonStrings } from '@/i18n/common';
import { useDates } from '@/i18n/dates';
import { useStrings } from '@/i18n/strings';
import { useNow } from '@/lib/useNow';
import { Stars } from './Stars';

export function ReviewTile({ review: { id, author, stars, comment, createdAt } }: { review: Review }): ReactElement {
  const t = useStrings(commonStrings);
  const items = safetyItems({ targetType: 'rating', targetId: id, author });
  const menu = items.length > 0 && (
    <IconButton icon="ellipsis-horizontal" size={20} tone="muted" label={t('menu')} onPress={() => openMenu(items)} />
  );
  return (
    <Card>
      <MemberLine member={author} detail={useDates().ago(createdAt, useNow())} end={menu} />
      <Stars count={stars} />
      <Text>{comment}</Text>
    </Card>
  );
}
