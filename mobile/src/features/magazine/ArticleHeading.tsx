import type { ArticleCard } from '@hanin/contract/magazine';
import type { ReactElement } from 'react';
import { Column, Row } from '@/components/layout/Stack';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { useNameOf } from '@/features/members/strings';
import { useRegion } from '@/features/regions/regions';
import { useDates } from '@/i18n/dates';
import { useStrings } from '@/i18n/strings';
import { useNow } from '@/lib/useNow';
import { magazineStrings } from './strings';

const TITLES = { tile: { as: 'rowTitle', numberOfLines: 3 }, page: { as: 'page', role: 'heading' } } as const;

/** The city, a mark on a draft, the title and the byline. */
export function ArticleHeading({ article, on }: { article: ArticleCard; on: keyof typeof TITLES }): ReactElement {
  const t = useStrings(magazineStrings);
  const { regionId, title, author, state, publishedAt, updatedAt } = article;
  const age = useDates().ago((state === 'published' && publishedAt) || updatedAt, useNow());
  return (
    <Column gap={on === 'page' ? 'xs' : undefined}>
      <Row wrap>
        <Text as="kicker" tone="accent">
          {useRegion(regionId)?.name}
        </Text>
        {state === 'draft' && <Tag tint="amber" label={t('draft')} />}
      </Row>
      <Text {...TITLES[on]}>{title}</Text>
      <Text as="detail" tone="muted">
        {useNameOf()(author)} · {age}
      </Text>
    </Column>
  );
}
