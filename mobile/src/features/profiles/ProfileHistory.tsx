import { ACTIVITY_KINDS, profileRoutes, type ActivityKind } from '@hanin/contract/profiles';
import { trustRoutes } from '@hanin/contract/trust';
import { useState, type ReactElement } from 'react';
import { Chip, ChipGroup } from '@/components/Chip';
import { Section } from '@/components/layout/Section';
import { Column } from '@/components/layout/Stack';
import { shownData, Waiting } from '@/components/state/Loaded';
import { Text } from '@/components/Text';
import { ReviewTile } from '@/features/trust/ReviewTile';
import { commonStrings } from '@/i18n/common';
import { useStrings } from '@/i18n/strings';
import { useApi } from '@/lib/queries';
import { push } from '@/navigation/navigate';
import { ActivityRow } from './ActivityRow';
import { profileStrings } from './strings';

const PREVIEWED = 3;

export function LatestReviews({ userId }: { userId: string }): ReactElement | null {
  const t = useStrings(profileStrings);
  const more = { label: useStrings(commonStrings)('more'), onPress: () => push('Reviews', { id: userId }) };
  const page = useApi(trustRoutes.reviews, { query: { hostId: userId, limit: PREVIEWED } }).data;
  if (!page?.items.length) return null;
  return (
    <Section flush title={t('reviews')} action={page.nextCursor ? more : undefined}>
      {page.items.map((review) => (
        <ReviewTile key={review.id} review={review} />
      ))}
    </Section>
  );
}

export function LatestActivity({ userId, first }: { userId: string; first: ActivityKind }): ReactElement {
  const t = useStrings(profileStrings);
  const [kind, setKind] = useState(first);
  const query = useApi(profileRoutes.activity, { params: { id: userId }, query: { kind, limit: PREVIEWED } });
  const items = shownData(query)?.items;
  const more = {
    label: useStrings(commonStrings)('more'),
    onPress: () => push('ActivityHistory', { id: userId, kind }),
  };
  return (
    <Section title={t('activity')} action={query.data?.nextCursor ? more : undefined}>
      <ChipGroup>
        {ACTIVITY_KINDS.map((each) => (
          <Chip key={each} label={t(each)} selected={each === kind} onPress={() => setKind(each)} />
        ))}
      </ChipGroup>
      {items ? (
        <Column>
          {items.length === 0 && <Text tone="muted">{t('noActivity')}</Text>}
          {items.map((activity) => (
            <ActivityRow key={activity.id} activity={activity} />
          ))}
        </Column>
      ) : (
        <Waiting bare query={query} />
      )}
      <Text as="caption" tone="muted">
        {t('pastOnly')}
      </Text>
    </Section>
  );
}
