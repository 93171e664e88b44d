import { memberRoutes } from '@hanin/contract/members';
import { Redirect, Stack, usePathname, type Href } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { Screen } from '@/components/layout/Screen';
import { Loaded } from '@/components/state/Loaded';
import { MeContext } from '@/features/members/me';
import { useApi } from '@/lib/queries';
import { useIsSignedIn } from '@/services/session';
import { useDestination } from './destination';
import { MemberServices } from './MemberServices';

/** A route whose last segment is one of these is a form, and slides up as a modal. */
const FORM_ROUTE = /(^|\/)(new|edit|report|rate|appeal)$/;
const FORM_OPTIONS = {
  presentation: 'fullScreenModal',
  animation: 'slide_from_bottom',
  gestureEnabled: false,
} as const;

function MemberStack(): ReactElement {
  const me = useApi(memberRoutes.me, {});
  useEffect(() => useDestination.setState({ href: null }), []);
  if (!me.data) {
    return (
      <Screen>
        <Loaded query={me}>{() => null}</Loaded>
      </Screen>
    );
  }
  return (
    <MeContext value={me.data}>
      <MemberServices>
        <Stack
          screenOptions={({ route }) => ({ headerShown: false, ...(FORM_ROUTE.test(route.name) && FORM_OPTIONS) })}
        />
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
