import { articleRoutes, NewArticle } from '@hanin/contract/magazine';
import { useState, type ReactElement } from 'react';
import { v4 as uuid } from 'uuid';
import { ArticleForm } from '@/features/magazine/ArticleForm';
import { magazineStrings } from '@/features/magazine/strings';
import { useMe } from '@/features/members/me';
import { useStrings } from '@/i18n/strings';
import { createEditable } from '@/lib/create-once';
import { useSchemaForm } from '@/lib/forms';
import { replace } from '@/navigation/navigate';
import { Redirect } from '@/navigation/Redirect';

export function WriteArticle(): ReactElement {
  const t = useStrings(magazineStrings);
  const { role, currentRegionId } = useMe();
  const [id] = useState(() => uuid());
  const form = useSchemaForm(
    NewArticle,
    { id, regionId: currentRegionId, title: '', bodyMarkdown: '', coverUrl: null, state: 'draft' },
    'article',
  );
  if (role !== 'editor') return <Redirect to={['Community', { pane: 'magazine' }]} />;
  return (
    <ArticleForm
      title={t('write')}
      form={form}
      submit={(body) => createEditable(articleRoutes, body)}
      onDone={(article) => replace('ArticlePage', { id: article.id })}
    />
  );
}
