import { articleRoutes } from '@hanin/contract/magazine';
import { Redirect, router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { v4 as uuid } from 'uuid';
import { ArticleForm } from '@/features/magazine/ArticleForm';
import { magazineStrings } from '@/features/magazine/strings';
import { useMe } from '@/features/members/me';
import { useStrings } from '@/i18n/strings';
import { createEditable } from '@/lib/create-once';

export function WriteArticle(): ReactElement {
  const t = useStrings(magazineStrings);
  const { role, currentRegionId } = useMe();
  const [id] = useState(() => uuid());
  if (role !== 'editor') return <Redirect href="/community?pane=magazine" />;
  return (
    <ArticleForm
      title={t('write')}
      defaults={{ id, regionId: currentRegionId, title: '', bodyMarkdown: '', coverUrl: null, state: 'draft' }}
      draftKey="article"
      submit={(body) => createEditable(articleRoutes, body)}
      onDone={(article) => router.replace(`/articles/${article.id}`)}
    />
  );
}
