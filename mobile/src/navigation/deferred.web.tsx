import { useEffect, type ComponentType } from 'react';
import { create } from 'zustand';
import { Screen } from '@/components/layout/Screen';
import { Waiting } from '@/components/state/Loaded';
import type * as Chunk from '@/screens/deferred';
import { NetworkError } from '@/services/api';
import type { DeferredName } from './deferred';

interface Download {
  data: typeof Chunk | undefined;
  error: Error | null;
  isPaused: false;
  refetch(): void;
}

const useDownload = create<Download>(() => ({
  data: undefined,
  error: null,
  isPaused: false,
  refetch: preloadScreens,
}));

/** One chunk holds them all: Metro would move whatever two chunks share into the first download. */
export function preloadScreens(): void {
  import('@/screens/deferred').then(
    (data) => useDownload.setState({ data, error: null }),
    () => useDownload.setState({ error: new NetworkError('unreachable') }),
  );
}

/** The second download, in the shape of a query. A failed one is tried again when it is next needed. */
export function useDeferredCode(): Download {
  const download = useDownload();
  const { data } = download;
  useEffect(() => (data ? undefined : preloadScreens()), [data]);
  return download;
}

/** A screen whose code loads just after the first screen has been drawn. */
export function deferred(name: DeferredName): ComponentType {
  return function Deferred() {
    const code = useDeferredCode();
    const Shown = code.data?.[name];
    if (Shown) return <Shown />;
    return (
      <Screen>
        <Waiting query={code} />
      </Screen>
    );
  };
}
