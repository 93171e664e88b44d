import { articleRoutes, type Article } from '@hanin/contract/magazine';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Body, BottomBar, Screen } from '@/components/layout/Screen';
import { Divider, Row } from '@/components/layout/Stack';
import { TitleBar } from '@/components/layout/TitleBar';
import { deleteItem, editItem } from '@/components/overlays/menu-items';
import { MenuButton } from '@/components/overlays/MenuButton';
import { Loaded, shownData } from '@/components/state/Loaded';
import { ArticleHeading } from '@/features/magazine/ArticleHeading';
import { ArticleImage } from '@/features/magazine/ArticleImage';
import { MarkdownText } from '@/features/magazine/MarkdownText';
import { magazineStrings } from '@/features/magazine/strings';
import { useMe } from '@/features/members/me';
import { SaveButton } from '@/features/saved/SaveButton';
import { commonStrings } from '@/i18n/common';
import { useStrings } from '@/i18n/strings';
import { useAction, useApi } from '@/lib/queries';
import { goBack, push } from '@/navigation/navigate';
import { useParams } from '@/navigation/params';

function Story({ article }: { article: Article }): ReactElement {
  return (
    <Body>
      <ArticleHeading article={article} on="page" />
      {article.coverUrl === null ? <Divider /> : <ArticleImage url={article.coverUrl} />}
      <MarkdownText source={article.bodyMarkdown} />
    </Body>
  );
}

export function ArticlePage(): ReactElement {
  const t = useStrings(magazineStrings);
  const tCommon = useStrings(commonStrings);
  const { id } = useParams<'ArticlePage'>();
  const query = useApi(articleRoutes.detail, { params: { id } });
  const update = useAction(articleRoutes.update, { refresh: ['home'] });
  const remove = useAction(articleRoutes.remove, { refresh: ['home'], onDone: goBack });
  const editable = useMe().role === 'editor' ? shownData(query) : undefined;

  const edit = (): void => push('EditArticle', { id });
  const menu = editable && <MenuButton items={[editItem(edit), deleteItem(() => remove.mutate({ params: { id } }))]} />;
  const actions = (
    <>
      {shownData(query)?.state === 'published' && <SaveButton type="article" id={id} />}
      {menu}
    </>
  );
  const footer = editable?.state === 'draft' && (
    <BottomBar>
      <Row>
        <Button fill kind="outline" label={tCommon('edit')} onPress={edit} />
        <Button
          fill
          label={t('publish')}
          needsServer
          busy={update.isPending}
          onPress={() => update.mutate({ params: { id }, body: { state: 'published' } })}
        />
      </Row>
    </BottomBar>
  );
  return (
    <Screen header={<TitleBar actions={actions} />} footer={footer}>
      <Loaded query={query}>{(article) => <Story article={article} />}</Loaded>
    </Screen>
  );
}
