import type { Home } from '@hanin/contract/home';
import { isLive, type QuickPost } from '@hanin/contract/posts';
import { excerpt } from '@hanin/contract/text';
import type { ReactElement } from 'react';
import { Column } from '@/components/layout/Stack';
import { Callout } from '@/components/Callout';
import { Touchable } from '@/components/Touchable';
import { ListingTile } from '@/features/listings/ListingTile';
import { ArticleTile } from '@/features/magazine/ArticleTile';
import { QuickPostTile } from '@/features/posts/QuickPostTile';
import { postStrings } from '@/features/posts/strings';
import { useStrings } from '@/i18n/strings';
import { useNow } from '@/lib/useNow';
import { push } from '@/navigation/navigate';
import { Preview } from './Preview';
import { homeStrings } from './strings';

const URGENT_LENGTH = 40;

/** A saved copy of Home can outlive its posts. */
function useLivePosts(home: Home, urgent: boolean): QuickPost[] {
  const now = useNow();
  return home.quickPosts.filter((post) => post.urgent === urgent && isLive(post, now));
}

export function UrgentPosts({ home }: { home: Home }): ReactElement | null {
  const tPost = useStrings(postStrings);
  const posts = useLivePosts(home, true);
  if (posts.length === 0) return null;
  return (
    <Column gap="sm">
      {posts.map(({ id, text }) => (
        <Touchable key={id} role="link" onPress={() => push('QuickPostPage', { id })}>
          <Callout tint="red" icon="alert-circle" text={`${tPost('urgent')} · ${excerpt(text, URGENT_LENGTH)}`} />
        </Touchable>
      ))}
    </Column>
  );
}

export function NewPosts({ home }: { home: Home }): ReactElement {
  const posts = useLivePosts(home, false);
  return (
    <Preview title={useStrings(homeStrings)('posts')} more={['Community', { pane: 'posts' }]}>
      {posts.map((post) => (
        <QuickPostTile key={post.id} post={post} />
      ))}
    </Preview>
  );
}

export function Articles({ home }: { home: Home }): ReactElement {
  return (
    <Preview title={useStrings(homeStrings)('magazine')} more={['Community', { pane: 'magazine' }]}>
      {home.articles.map((article) => (
        <ArticleTile key={article.id} article={article} />
      ))}
    </Preview>
  );
}

export function HousingAndJobs({ home }: { home: Home }): ReactElement {
  const t = useStrings(homeStrings);
  const tiles = (listings: Home['jobs']): ReactElement[] =>
    listings.map((listing) => <ListingTile key={listing.id} listing={listing} />);
  return (
    <>
      <Preview title={t('housing')} more={['Community', { pane: 'boards', board: 'realEstate' }]}>
        {tiles(home.housing)}
      </Preview>
      <Preview title={t('jobs')} more={['Community', { pane: 'boards', board: 'jobs' }]}>
        {tiles(home.jobs)}
      </Preview>
    </>
  );
}
