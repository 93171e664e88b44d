import { articleRoutes } from '@hanin/contract/magazine';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { Loaded } from '@/components/state/Loaded';
import { ArticleForm } from '@/features/magazine/ArticleForm';
import { useMe } from '@/features/members/me';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useApi } from '@/lib/queries';
import { goBack } from '@/navigation/go-back';
import { api } from '@/services/api';

const strings = defineStrings({ title: ['기사 수정', 'Edit article'] });

export function EditArticle(): ReactElement {
  const t = useStrings(strings);
  const { role } = useMe();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApi(articleRoutes.detail, { params: { id } });
  if (role !== 'editor') return <Redirect href={`/articles/${id}`} />;
  if (!query.data) {
    return (
      <Screen header={<TopBar modal />}>
        <Loaded query={query}>{() => null}</Loaded>
      </Screen>
    );
  }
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
