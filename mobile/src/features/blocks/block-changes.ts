import { memberRoutes } from '@hanin/contract/members';
import { resourceOf } from '@hanin/contract/route';
import type { Query } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import { queryClient } from '@/services/query-client';

interface BlockChange {
  userId: string;
  blocked: boolean;
}

const latest = createStore<{ change: BlockChange | null }>(() => ({ change: null }));

/** Returns the function that stops listening. */
export function onBlockChange(listener: (change: BlockChange) => void): () => void {
  return latest.subscribe(({ change }) => change && listener(change));
}

const canHoldOthers = ({ meta, queryKey }: Query): boolean =>
  meta?.constant !== true && queryKey[0] !== resourceOf(memberRoutes.me);

/** Brings the app in line with a block made on any device: every copy that mentions the member is dropped. */
export function applyBlockChange(change: BlockChange): void {
  latest.setState({ change });
  if (change.blocked) {
    void queryClient.resetQueries({
      predicate: (query) => canHoldOthers(query) && JSON.stringify(query.state.data ?? null).includes(change.userId),
    });
  }
  void queryClient.invalidateQueries({ predicate: canHoldOthers });
}
