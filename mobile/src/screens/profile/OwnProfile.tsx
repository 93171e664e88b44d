import { standingByPlans } from '@hanin/contract/members';
import { trustRoutes } from '@hanin/contract/trust';
import type { ReactElement } from 'react';
import { CountBadge } from '@/components/CountBadge';
import { IconButton } from '@/components/IconButton';
import { PageHeader } from '@/components/layout/PageHeader';
import { Body, Screen } from '@/components/layout/Screen';
import { Column } from '@/components/layout/Stack';
import { ListRow } from '@/components/ListRow';
import { Shortcuts } from '@/components/Shortcuts';
import { magazineStrings } from '@/features/magazine/strings';
import { meetupStrings } from '@/features/meetups/strings';
import { useMe } from '@/features/members/me';
import { useWaitingCases } from '@/features/moderation/queries';
import { moderationStrings } from '@/features/moderation/strings';
import { Bell } from '@/features/notifications/Bell';
import { planStrings } from '@/features/plans/strings';
import { ProfileCard } from '@/features/profiles/ProfileCard';
import { profileStrings } from '@/features/profiles/strings';
import { TrustPicture } from '@/features/profiles/TrustPicture';
import { savedStrings } from '@/features/saved/SaveButton';
import { settingsStrings } from '@/features/settings/strings';
import { useStrings } from '@/i18n/strings';
import { useApi } from '@/lib/queries';
import { push } from '@/navigation/navigate';

export function OwnProfile(): ReactElement {
  const tMeetup = useStrings(meetupStrings);
  const tModeration = useStrings(moderationStrings);
  const tProfile = useStrings(profileStrings);
  const tMagazine = useStrings(magazineStrings);
  const tSettings = useStrings(settingsStrings);
  const tPlan = useStrings(planStrings);
  const tSaved = useStrings(savedStrings);
  const me = useMe();
  const { role } = me;
  // The card shows what others see, and so not the region that the member is looking at.
  const currentRegionId = me.publicRegionId || me.homeRegionId;
  const record = useApi(trustRoutes.record, {}).data;
  const waiting = useWaitingCases();
  const actions = (
    <>
      <Bell />
      <IconButton icon="settings-outline" label={tSettings('settings')} onPress={() => push('Settings')} />
    </>
  );
  return (
    <Screen header={<PageHeader title={tProfile('profile')} actions={actions} />}>
      <Body>
        <ProfileCard profile={{ ...me, currentRegionId, standing: standingByPlans(me, currentRegionId) }} />
        <TrustPicture profile={me} record={record}>
          <Shortcuts
            items={[
              { label: tProfile('edit'), icon: 'create-outline', onPress: () => push('EditProfile') },
              { label: tMeetup('mine'), icon: 'people-outline', onPress: () => push('MyMeetups') },
              { label: tPlan('plans'), icon: 'map-outline', onPress: () => push('MyPlans') },
              { label: tSaved('saved'), icon: 'bookmark-outline', onPress: () => push('Saved') },
            ]}
          />
          {role === 'moderator' && (
            <Column>
              <ListRow
                disc
                icon="shield-checkmark-outline"
                label={tModeration('title')}
                end={waiting > 0 ? <CountBadge count={waiting} /> : undefined}
                onPress={() => push('ModerationQueue')}
              />
              <ListRow
                disc
                icon="mail-outline"
                label={tSettings('supportRequests')}
                onPress={() => push('SupportRequests')}
              />
            </Column>
          )}
          {role === 'editor' && (
            <ListRow disc icon="create-outline" label={tMagazine('editor')} onPress={() => push('MagazineEditor')} />
          )}
        </TrustPicture>
        <Column>
          <ListRow
            icon="trash-outline"
            tone="danger"
            label={tSettings('deleteAccount')}
            onPress={() => push('DeleteAccount')}
          />
        </Column>
      </Body>
    </Screen>
  );
}
