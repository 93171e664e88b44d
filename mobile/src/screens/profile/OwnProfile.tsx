import { trustRoutes } from '@hanin/contract/trust';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { PageHeader } from '@/components/layout/PageHeader';
import { Body, Screen } from '@/components/layout/Screen';
import { Column, Row } from '@/components/layout/Stack';
import { ListRow } from '@/components/ListRow';
import { useMe } from '@/features/members/me';
import { Bell } from '@/features/notifications/Bell';
import { ProfileCard } from '@/features/profiles/ProfileCard';
import { profileStrings } from '@/features/profiles/strings';
import { TrustPicture } from '@/features/profiles/TrustPicture';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useApi } from '@/lib/queries';

const strings = defineStrings({
  settings: ['설정', 'Settings'],
  meetups: ['내 모임', 'My meetups'],
  moderator: ['신고 검토', 'Moderation Queue'],
  editor: ['매거진 편집', 'Magazine Editor'],
  deleteAccount: ['계정 삭제', 'Delete account'],
});

const STAFF_SCREENS = { moderator: '/moderation', editor: '/community?pane=magazine' } as const;

export function OwnProfile(): ReactElement {
  const t = useStrings(strings);
  const shared = useStrings(profileStrings);
  const me = useMe();
  const { role } = me;
  const record = useApi(trustRoutes.record, {}).data;
  const actions = (
    <>
      <Bell />
      <IconButton icon="settings-outline" label={t('settings')} onPress={() => router.push('/settings')} />
    </>
  );
  return (
    <Screen header={<PageHeader title={shared('profile')} actions={actions} />}>
      <Body>
        <ProfileCard profile={me} />
        <Row>
          <Button fill kind="outline" label={shared('edit')} onPress={() => router.push('/profile/edit')} />
          <Button fill kind="outline" label={t('meetups')} onPress={() => router.push('/meetups/mine')} />
        </Row>
        {role !== 'member' && (
          <Button icon="shield-checkmark-outline" label={t(role)} onPress={() => router.push(STAFF_SCREENS[role])} />
        )}
        <TrustPicture profile={me} record={record} />
        <Column>
          <ListRow
            icon="trash-outline"
            tone="danger"
            label={t('deleteAccount')}
            onPress={() => router.push('/settings/delete-account')}
          />
        </Column>
      </Body>
    </Screen>
  );
}
