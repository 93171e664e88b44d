import { articleRoutes, type Article } from '@hanin/contract/magazine';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Body, BottomBar, Screen } from '@/components/layout/Screen';
import { Column, Divider } from '@/components/layout/Stack';
import { TopBar } from '@/components/layout/TopBar';
import { deleteItem } from '@/components/overlays/delete-item';
import { openMenu } from '@/components/overlays/store';
import { Loaded, shownData } from '@/components/state/Loaded';
import { Text } from '@/components/Text';
import { ArticleImage } from '@/features/magazine/ArticleImage';
import { ArticleKicker } from '@/features/magazine/ArticleKicker';
import { MarkdownText } from '@/features/magazine/MarkdownText';
import { useByline } from '@/features/magazine/strings';
import { useMe } from '@/features/members/me';
import { commonStrings } from '@/i18n/common';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useAction, useApi } from '@/lib/queries';
import { goBack } from '@/navigation/go-back';

const strings = defineStrings({ publish: ['발행하기', 'Publish'] });

function Story({ article }: { article: Article }): ReactElement {
  return (
    <Body>
      <Column gap="xs">
        <ArticleKicker article={article} />
        <Text as="page" role="heading">
          {article.title}
        </Text>
        <Text as="detail" tone="muted">
          {useByline(article)}
        </Text>
      </Column>
      {article.coverUrl === null ? <Divider /> : <ArticleImage url={article.coverUrl} />}
      <MarkdownText source={article.bodyMarkdown} />
    </Body>
  );
}

export function ArticlePage(): ReactElement {
  const t = useStrings(strings);
  const tCommon = useStrings(commonStrings);
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApi(articleRoutes.detail, { params: { id } });
  const update = useAction(articleRoutes.update, { refresh: ['home'] });
  const remove = useAction(articleRoutes.remove, { refresh: ['home'], onDone: goBack });
  const editable = useMe().role === 'editor' ? shownData(query) : undefined;

  const showMenu = (): void =>
    openMenu([
      { label: tCommon('edit'), icon: 'create-outline', onPress: () => router.push(`/articles/${id}/edit`) },
      deleteItem(() => remove.mutate({ params: { id } })),
    ]);
  const menu = editable && <IconButton icon="ellipsis-horizontal" label={tCommon('menu')} onPress={showMenu} />;
  const footer = editable?.state === 'draft' && (
    <BottomBar>
      <Button
        label={t('publish')}
        needsServer
        busy={update.isPending}
        onPress={() => update.mutate({ params: { id }, body: { state: 'published' } })}
      />
    </BottomBar>
  );
  return (
    <Screen header={<TopBar actions={menu} />} footer={footer}>
      <Loaded query={query}>{(article) => <Story article={article} />}</Loaded>
    </Screen>
  );
}
