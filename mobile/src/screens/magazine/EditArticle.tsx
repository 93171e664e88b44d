import { articleRoutes } from '@hanin/contract/magazine';
import type { ReactElement } from 'react';
import { PendingScreen } from '@/components/state/PendingScreen';
import { ArticleForm } from '@/features/magazine/ArticleForm';
import { useMe } from '@/features/members/me';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useApi } from '@/lib/queries';
import { goBack } from '@/navigation/navigate';
import { useParams } from '@/navigation/params';
import { Redirect } from '@/navigation/Redirect';
import { api } from '@/services/api';

const strings = defineStrings({ title: ['기사 수정', 'Edit article'] });

export function EditArticle(): ReactElement {
  const t = useStrings(strings);
  const { role } = useMe();
  const { id } = useParams<'EditArticle'>();
  const query = useApi(articleRoutes.detail, { params: { id } });
  if (role !== 'editor') return <Redirect to={['ArticlePage', { id }]} />;
  if (!query.data) return <PendingScreen modal title={t('title')} query={query} />;
  const { regionId, title, bodyMarkdown, coverUrl, state } = query.data;
  return (
    <ArticleForm
      title={t('title')}
      defaults={{ regionId, title, bodyMarkdown, coverUrl, state }}
      draftKey={`article/${id}`}
      submit={(body) => api(articleRoutes.update, { params: { id }, body })}
      onDone={goBack}
    />
  );
}
