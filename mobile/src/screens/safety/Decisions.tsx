import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { PageHeader } from '@/components/layout/PageHeader';
import { BottomBar, Screen } from '@/components/layout/Screen';
import { TitleBar } from '@/components/layout/TitleBar';
import { signOut } from '@/features/auth/sign-in';
import { useMe } from '@/features/members/me';
import { SanctionList } from '@/features/safety/SanctionList';
import { safetyStrings } from '@/features/safety/strings';
import { settingsStrings } from '@/features/settings/strings';
import { defineStrings, useStrings } from '@/i18n/strings';
import { push } from '@/navigation/navigate';

const strings = defineStrings({
  banned: ['이용이 영구 정지됐어요', 'Your account is banned'],
});

/** For a banned member, this is the whole app. */
export function Decisions(): ReactElement {
  const t = useStrings(strings);
  const tSettings = useStrings(settingsStrings);
  const title = useStrings(safetyStrings)('decisions');
  const isBanned = useMe().accountState === 'banned';
  const exits = (
    <BottomBar>
      <Button kind="outline" label={tSettings('signOut')} onPress={() => void signOut()} />
      <Button kind="danger" label={tSettings('deleteAccount')} onPress={() => push('DeleteAccount')} />
    </BottomBar>
  );
  return (
    <Screen
      header={isBanned ? <PageHeader title={t('banned')} /> : <TitleBar title={title} />}
      footer={isBanned && exits}
    >
      <SanctionList />
    </Screen>
  );
}
