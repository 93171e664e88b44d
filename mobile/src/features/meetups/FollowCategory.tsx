import { followRoutes, type FollowedCategory } from '@hanin/contract/follows';
import type { ReactElement } from 'react';
import { Toggle } from '@/components/form/Toggle';
import { Section } from '@/components/layout/Section';
import { Text } from '@/components/Text';
import { kindStrings } from '@/features/notifications/strings';
import { useRegion } from '@/features/regions/regions';
import { defineStrings, useStrings } from '@/i18n/strings';
import type { CacheChange } from '@/lib/optimistic';
import { changeCached, useAction, useApi } from '@/lib/queries';
import { useIsOnline } from '@/services/connectivity';
import { meetupStrings } from './strings';

const strings = defineStrings({
  follow: ['{city}의 새 {category} 모임 알림 받기', 'Follow {category} in {city}'],
  how: [
    '모임 탭에서 분야를 고르면 켤 수 있어요. 하루 한 번까지 알려 드려요.',
    'Choose a category under Meetups to follow it. You hear of new meetups once a day at most.',
  ],
});

const useFollowed = (): FollowedCategory[] => useApi(followRoutes.categories, {}).data?.items ?? [];

export function FollowCategory(params: FollowedCategory): ReactElement {
  const t = useStrings(strings);
  const tMeetup = useStrings(meetupStrings);
  const city = useRegion(params.regionId)?.name ?? '';
  const isThis = ({ regionId, category }: FollowedCategory): boolean =>
    regionId === params.regionId && category === params.category;
  const showAs = (isOn: boolean): CacheChange[] => [
    changeCached(followRoutes.categories, {}, (page) => ({
      ...page,
      items: page.items.filter((each) => !isThis(each)).concat(isOn ? params : []),
    })),
  ];
  const follow = useAction(followRoutes.followCategory, { optimistic: () => showAs(true) });
  const unfollow = useAction(followRoutes.unfollowCategory, { optimistic: () => showAs(false) });
  return (
    <Toggle
      label={t('follow', { city, category: tMeetup(params.category) })}
      value={useFollowed().some(isThis)}
      disabled={!useIsOnline()}
      onChange={(isOn) => (isOn ? follow : unfollow).mutate({ params })}
    />
  );
}

/** For the notification settings. */
export function FollowedCategories(): ReactElement {
  return (
    <Section title={useStrings(kindStrings)('category')}>
      <Text as="detail" tone="muted">
        {useStrings(strings)('how')}
      </Text>
      {useFollowed().map((each) => (
        <FollowCategory key={each.regionId + each.category} {...each} />
      ))}
    </Section>
  );
}
