import type { ArticleCard } from '@hanin/contract/magazine';
import type { ReactElement } from 'react';
import { HairlineRow } from '@/components/HairlineRow';
import { Thumbnail } from '@/features/media/Thumbnail';
import { push } from '@/navigation/navigate';
import { ArticleHeading } from './ArticleHeading';

export function ArticleTile({ article }: { article: ArticleCard }): ReactElement {
  return (
    <HairlineRow
      start={<Thumbnail url={article.coverUrl} drawing="magazine" />}
      onPress={() => push('ArticlePage', { id: article.id })}
    >
      <ArticleHeading article={article} on="tile" />
    </HairlineRow>
  );
}
