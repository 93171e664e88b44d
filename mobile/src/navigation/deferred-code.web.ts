import { useEffect } from 'react';
import { create } from 'zustand';
import { NetworkError } from '@/services/api';

interface Download {
  data: typeof import('@/screens/deferred') | undefined;
  error: Error | null;
  isPaused: false;
  refetch(): void;
}

const useDownload = create<Download>(() => ({
  data: undefined,
  error: null,
  isPaused: false,
  refetch: loadDeferredCode,
}));

/** All deferred code is one chunk, because Metro moves whatever two chunks share into the first download. */
export function loadDeferredCode(): Promise<void> {
  return import('@/screens/deferred').then(
    (data) => useDownload.setState({ data, error: null }),
    () => useDownload.setState({ error: new NetworkError('unreachable') }),
  );
}

/** The web app's second download, in the shape of a query. A failed one is tried again when it is next needed. */
export function useDeferredCode(): Download {
  const download = useDownload();
  const { data } = download;
  useEffect(() => void (data ?? loadDeferredCode()), [data]);
  return download;
}
