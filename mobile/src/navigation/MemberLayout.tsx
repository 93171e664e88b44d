import { memberRoutes } from '@hanin/contract/members';
import { Redirect, Stack, usePathname, type Href } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { AccountBannerContext, Screen } from '@/components/layout/Screen';
import { Waiting } from '@/components/state/Loaded';
import { MeContext } from '@/features/members/me';
import { SuspensionBanner } from '@/features/safety/SuspensionBanner';
import { useApi } from '@/lib/queries';
import { pushService } from '@/services/push';
import { useIsSignedIn } from '@/services/session';
import { goToDestination, useDestination } from './destination';
import { MemberServices } from './MemberServices';
import { presentationOf, sceneLayout } from './scenes';

/** All that a banned member can open. */
const BANNED_SCREENS = ['settings/decisions', 'settings/delete-account'];

function MemberStack(): ReactElement {
  const me = useApi(memberRoutes.me, {});
  const isBanned = me.data?.accountState === 'banned';
  const canBrowse = me.data !== undefined && !isBanned;
  useEffect(() => (canBrowse ? goToDestination() : undefined), [canBrowse]);
  useEffect(() => void (isBanned && pushService.clear()), [isBanned]);
  if (!me.data) {
    return (
      <Screen>
        <Waiting query={me} />
      </Screen>
    );
  }
  if (isBanned) {
    return (
      <MeContext value={me.data}>
        <Stack
          screenOptions={{ headerShown: false }}
          screenLayout={({ route, children }) =>
            BANNED_SCREENS.includes(route.name) ? children : <Redirect href="/settings/decisions" />
          }
        />
      </MeContext>
    );
  }
  return (
    <MeContext value={me.data}>
      <MemberServices>
        <AccountBannerContext value={<SuspensionBanner />}>
          <Stack
            screenOptions={({ route }) => ({ headerShown: false, ...presentationOf(route.name) })}
            screenLayout={sceneLayout}
          />
        </AccountBannerContext>
      </MemberServices>
    </MeContext>
  );
}

export function MemberLayout(): ReactElement {
  const isSignedIn = useIsSignedIn();
  const pathname = usePathname();
  const [visited] = useState(isSignedIn ? null : pathname);
  useEffect(() => {
    if (visited) useDestination.setState({ href: visited as Href });
  }, [visited]);
  return isSignedIn ? <MemberStack /> : <Redirect href="/welcome" />;
}
