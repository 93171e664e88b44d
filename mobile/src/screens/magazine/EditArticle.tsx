import { articleRoutes, NewArticle, type Article } from '@hanin/contract/magazine';
import type { ReactElement } from 'react';
import { PendingScreen } from '@/components/state/PendingScreen';
import { ArticleForm } from '@/features/magazine/ArticleForm';
import { useMe } from '@/features/members/me';
import { defineStrings, useStrings } from '@/i18n/strings';
import { fetchFresh, useApi } from '@/lib/queries';
import { useEditForm } from '@/lib/useEditForm';
import { goBack } from '@/navigation/navigate';
import { useParams } from '@/navigation/params';
import { Redirect } from '@/navigation/Redirect';
import { api } from '@/services/api';

const strings = defineStrings({ title: ['기사 수정', 'Edit article'] });

function EditForm({ article }: { article: Article }): ReactElement {
  const { id } = article;
  const form = useEditForm({
    schema: NewArticle,
    item: article,
    valuesOf: ({ regionId, title, bodyMarkdown, coverUrl, state }) => ({
      regionId,
      title,
      bodyMarkdown,
      coverUrl,
      state,
    }),
    draftKey: `article/${id}`,
    read: () => fetchFresh(articleRoutes.detail, { params: { id } }),
    write: (body) => api(articleRoutes.update, { params: { id }, body }),
  });
  return (
    <ArticleForm
      title={useStrings(strings)('title')}
      form={form}
      isPublished={article.state === 'published'}
      submit={form.save}
      onDone={goBack}
    />
  );
}

export function EditArticle(): ReactElement {
  const t = useStrings(strings);
  const { role } = useMe();
  const { id } = useParams<'EditArticle'>();
  const query = useApi(articleRoutes.detail, { params: { id } });
  if (role !== 'editor') return <Redirect to={['ArticlePage', { id }]} />;
  return query.data ? <EditForm article={query.data} /> : <PendingScreen modal title={t('title')} query={query} />;
}
