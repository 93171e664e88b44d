import { useEffect, type ComponentType } from 'react';
import { create } from 'zustand';
import { Screen } from '@/components/layout/Screen';
import { Loaded } from '@/components/state/Loaded';
import { NetworkError } from '@/services/api';
import type { DeferredName } from './deferred';

const useScreens = create<{ data?: Record<DeferredName, ComponentType>; error: Error | null }>(() => ({ error: null }));

/** One chunk holds them all: Metro would move whatever two chunks share into the first download. */
export function preloadScreens(): void {
  import('@/screens/deferred').then(
    (data) => useScreens.setState({ data, error: null }),
    () => useScreens.setState({ error: new NetworkError('unreachable') }),
  );
}

/** A screen whose code loads just after the first screen has been drawn. */
export function deferred(name: DeferredName): ComponentType {
  return function Deferred() {
    const { data, error } = useScreens();
    const Shown = data?.[name];
    useEffect(() => (Shown ? undefined : preloadScreens()), [Shown]);
    if (Shown) return <Shown />;
    return (
      <Screen>
        <Loaded query={{ data: undefined, error, isPaused: false, refetch: preloadScreens }}>{() => null}</Loaded>
      </Screen>
    );
  };
}
