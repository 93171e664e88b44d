import { isLive, postRoutes } from '@hanin/contract/posts';
import type { ReactElement } from 'react';
import { CommunityList } from '@/components/state/CommunityList';
import { useMe } from '@/features/members/me';
import { defineStrings, useStrings } from '@/i18n/strings';
import { usePagedApi } from '@/lib/queries';
import { useNow } from '@/lib/useNow';
import { push } from '@/navigation/navigate';
import { QuickPostTile } from './QuickPostTile';
import { postStrings } from './strings';

const strings = defineStrings({
  empty: ['지금은 새 소식이 없어요', 'Nothing new right now'],
  emptyHint: ['동네 이야기나 급한 소식을 먼저 알려 주세요.', 'Share what is going on nearby, or raise an alert.'],
});

export function QuickPostsPane(): ReactElement {
  const t = useStrings(strings);
  const now = useNow();
  return (
    <CommunityList
      flush
      skeleton="avatarRows"
      query={usePagedApi(postRoutes.list, { query: { regionId: useMe().currentRegionId } })}
      keep={(post) => isLive(post, now)}
      empty={{ icon: 'megaphone-outline', title: t('empty'), hint: t('emptyHint') }}
      create={{ label: useStrings(postStrings)('write'), onPress: () => push('WriteQuickPost') }}
      renderItem={(post) => <QuickPostTile post={post} />}
    />
  );
}
