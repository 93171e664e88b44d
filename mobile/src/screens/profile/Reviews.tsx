import { trustRoutes } from '@hanin/contract/trust';
import type { ReactElement } from 'react';
import { Screen } from '@/components/layout/Screen';
import { TitleBar } from '@/components/layout/TitleBar';
import { Blank } from '@/components/state/Blank';
import { PagedList } from '@/components/state/PagedList';
import { profileStrings } from '@/features/profiles/strings';
import { ReviewTile } from '@/features/trust/ReviewTile';
import { useStrings } from '@/i18n/strings';
import { usePagedApi } from '@/lib/queries';
import { useParams } from '@/navigation/params';

export function Reviews(): ReactElement {
  const t = useStrings(profileStrings);
  const { id } = useParams<'Reviews'>();
  return (
    <Screen header={<TitleBar title={t('reviews')} />}>
      <PagedList
        flush
        skeleton="avatarRows"
        query={usePagedApi(trustRoutes.reviews, { query: { hostId: id } })}
        renderItem={(review) => <ReviewTile review={review} />}
        empty={<Blank icon="star-outline" title={t('noReviews')} hint={t('noReviewsHint')} />}
      />
    </Screen>
  );
}
