import { memberRoutes } from '@hanin/contract/members';
import { NavigationContainer } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { AccountBannerContext } from '@/components/layout/Screen';
import { PendingScreen } from '@/components/state/PendingScreen';
import { MeContext } from '@/features/members/me';
import { SuspensionBanner } from '@/features/safety/SuspensionBanner';
import { useApi } from '@/lib/queries';
import { pushService } from '@/services/push';
import { MemberServices } from './MemberServices';
import { Navigator } from './Navigator';

/** Loads the member's account, and then shows the screens that its state allows. */
export function SignedInApp(): ReactElement {
  const me = useApi(memberRoutes.me, {});
  const isBanned = me.data?.accountState === 'banned';
  useEffect(() => void (isBanned && pushService.clear()), [isBanned]);
  if (!me.data) {
    // `Screen` asks whether it is in front, which needs a container even though there is no stack yet.
    return (
      <NavigationContainer documentTitle={{ enabled: false }}>
        <PendingScreen withoutBar query={me} skeleton="textRows" />
      </NavigationContainer>
    );
  }
  return (
    <MeContext value={me.data}>
      {isBanned ? (
        <Navigator viewer="banned" />
      ) : (
        <MemberServices>
          <AccountBannerContext value={<SuspensionBanner />}>
            <Navigator viewer="member" />
          </AccountBannerContext>
        </MemberServices>
      )}
    </MeContext>
  );
}
