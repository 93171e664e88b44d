import type { ArticleCard } from '@hanin/contract/magazine';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Row } from '@/components/layout/Stack';
import { Photo } from '@/features/media/Photo';
import { push } from '@/navigation/navigate';
import { corner } from '@/theme/metrics';
import { ArticleHeading } from './ArticleHeading';

export function ArticleTile({ article }: { article: ArticleCard }): ReactElement {
  return (
    <Card onPress={() => push('ArticlePage', { id: article.id })}>
      <Row gap="md">
        <ArticleHeading article={article} on="tile" />
        {article.coverUrl !== null && <Photo url={article.coverUrl} thumbnail style={styles.cover} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ cover: { width: 96, height: 80, borderRadius: corner.small } });
