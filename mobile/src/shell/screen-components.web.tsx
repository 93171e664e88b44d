import { createElement, type ComponentType } from 'react';
import { PendingScreen } from '@/components/state/PendingScreen';
import { useDeferredCode } from '@/navigation/deferred-code.web';
import type { ScreenName } from '@/navigation/types';
import { Welcome } from '@/screens/auth/Welcome';
import { Home } from '@/screens/home/Home';
import { Invitation } from '@/screens/meetups/Invitation';

/** Starts with the screens that are in the first download. */
const components: Partial<Record<ScreenName, ComponentType>> = { Home, Invitation, Welcome };

/** Every other screen shows a placeholder until the second download has arrived. */
export function componentOf(name: ScreenName): ComponentType {
  return (components[name] ??= function DeferredScreen() {
    const code = useDeferredCode();
    if (code.data) return createElement(code.data.componentOf(name));
    return <PendingScreen withoutBar query={code} skeleton="textRows" />;
  });
}
