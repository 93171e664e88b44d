import type { ArticleCard } from '@hanin/contract/magazine';
import type { ReactElement } from 'react';
import { Row } from '@/components/layout/Stack';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { useRegion } from '@/features/regions/regions';
import { useStrings } from '@/i18n/strings';
import { magazineStrings } from './strings';

/** The line above a title: the city, and a mark on a draft. */
export function ArticleKicker({ article }: { article: ArticleCard }): ReactElement {
  const t = useStrings(magazineStrings);
  return (
    <Row>
      <Text as="kicker" tone="accent">
        {useRegion(article.regionId)?.name}
      </Text>
      {article.state === 'draft' && <Tag tint="amber" label={t('draft')} />}
    </Row>
  );
}
