import { isLive, postRoutes } from '@hanin/contract/posts';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FloatingButton } from '@/components/FloatingButton';
import { EmptyState } from '@/components/state/EmptyState';
import { PagedList } from '@/components/state/PagedList';
import { useMe } from '@/features/members/me';
import { defineStrings, useStrings } from '@/i18n/strings';
import { usePagedApi } from '@/lib/queries';
import { useRefetchOnReturn } from '@/lib/useRefetchOnReturn';
import { useNow } from '@/lib/useNow';
import { QuickPostTile } from './QuickPostTile';
import { postStrings } from './strings';

const strings = defineStrings({
  empty: ['지금은 새 소식이 없어요', 'Nothing new right now'],
  emptyHint: ['동네 이야기나 급한 소식을 먼저 알려 주세요.', 'Share what is going on nearby, or raise an alert.'],
});

export function QuickPostsPane(): ReactElement {
  const t = useStrings(strings);
  const now = useNow();
  const posts = usePagedApi(postRoutes.list, { query: { regionId: useMe().currentRegionId } });
  useRefetchOnReturn(posts);
  return (
    <>
      <PagedList
        query={posts}
        keep={(post) => isLive(post, now)}
        empty={<EmptyState icon="megaphone-outline" title={t('empty')} hint={t('emptyHint')} />}
        renderItem={(post) => <QuickPostTile post={post} />}
      />
      <FloatingButton label={useStrings(postStrings)('write')} onPress={() => router.push('/quick-posts/new')} />
    </>
  );
}
