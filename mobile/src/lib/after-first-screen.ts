import { queryClient } from '@/services/query-client';
import { afterFrame } from './after-frame';

/** Resolves once nothing on screen waits for its first answer. Downloads that can wait start then. */
export async function afterFirstScreen(): Promise<void> {
  do await afterFrame();
  while (queryClient.isFetching({ predicate: ({ state }) => state.data === undefined }) > 0);
}
