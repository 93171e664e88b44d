import type { ArticleCard } from '@hanin/contract/magazine';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { Photo } from '@/features/media/Photo';
import { radius } from '@/theme/metrics';
import { ArticleKicker } from './ArticleKicker';
import { useByline } from './strings';

export function ArticleTile({ article }: { article: ArticleCard }): ReactElement {
  return (
    <Card onPress={() => router.push(`/articles/${article.id}`)}>
      <Row gap="md">
        <Column fill gap="xs">
          <ArticleKicker article={article} />
          <Text as="title" numberOfLines={3}>
            {article.title}
          </Text>
          <Text as="detail" tone="muted">
            {useByline(article)}
          </Text>
        </Column>
        {article.coverUrl !== null && <Photo url={article.coverUrl} thumbnail style={styles.cover} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ cover: { width: 96, height: 80, borderRadius: radius.control } });
