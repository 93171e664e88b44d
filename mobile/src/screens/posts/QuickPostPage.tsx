import { isLive, postRoutes } from '@hanin/contract/posts';
import type { ReactElement } from 'react';
import { Body, Screen } from '@/components/layout/Screen';
import { TitleBar } from '@/components/layout/TitleBar';
import { Loaded } from '@/components/state/Loaded';
import { Text } from '@/components/Text';
import { QuickPostTile } from '@/features/posts/QuickPostTile';
import { postStrings } from '@/features/posts/strings';
import { HiddenNotice } from '@/features/safety/HiddenNotice';
import { useStrings } from '@/i18n/strings';
import { useApi } from '@/lib/queries';
import { useNow } from '@/lib/useNow';
import { goBack } from '@/navigation/navigate';
import { useParams } from '@/navigation/params';

/** Where an urgent alert or a link leads. */
export function QuickPostPage(): ReactElement {
  const t = useStrings(postStrings);
  const now = useNow();
  const { id } = useParams<'QuickPostPage'>();
  const query = useApi(postRoutes.detail, { params: { id } });
  return (
    <Screen header={<TitleBar title={t('title')} />}>
      <Loaded query={query}>
        {(post) => (
          <Body>
            {post.hidden && <HiddenNotice />}
            {isLive(post, now) && <QuickPostTile post={post} onDeleted={goBack} />}
            <Text as="detail" tone="muted" center>
              {t('lifetime')}
            </Text>
          </Body>
        )}
      </Loaded>
    </Screen>
  );
}
