import type { Query, QueryKey } from '@tanstack/react-query';
import { isWithheld, queryClient } from '@/services/query-client';

/** What a write is expected to do to every cached query whose key starts with `queryKey`. */
export interface CacheChange {
  queryKey: QueryKey;
  apply(data: unknown, fullKey: QueryKey): unknown;
}

/**
 * For each query that shows unconfirmed changes, those changes and the data without them. Keeping the two apart lets
 * one write fail, or a refetch arrive, without undoing another write that is still on its way.
 */
const pending = new WeakMap<Query, { confirmed: unknown; changes: CacheChange[] }>();
let isOwnUpdate = false;

function show(query: Query): void {
  const entry = pending.get(query);
  if (!entry) return;
  const data = entry.changes.reduce<unknown>((soFar, change) => change.apply(soFar, query.queryKey), entry.confirmed);
  isOwnUpdate = true;
  queryClient.setQueryData(query.queryKey, data, { updatedAt: query.state.dataUpdatedAt });
  isOwnUpdate = false;
}

queryClient.getQueryCache().subscribe((event) => {
  const entry = pending.get(event.query);
  if (!entry || isOwnUpdate) return;
  // A late rollback must not bring back data that a sign-out, a block or a refusal has taken away.
  if (event.type === 'removed' || event.query.state.data === undefined || isWithheld(event.query.state.error)) {
    pending.delete(event.query);
  } else if (event.type === 'updated' && event.action.type === 'success') {
    entry.confirmed = event.query.state.data;
    show(event.query);
  }
});

/** Shows the changes at once. Call the result when the server has answered, to keep them or roll them back. */
export function showOptimistically(changes: CacheChange[]): (isSaved: boolean) => void {
  const applied = changes.flatMap((change) =>
    queryClient
      .getQueryCache()
      .findAll({
        queryKey: change.queryKey,
        predicate: ({ state }) => state.data !== undefined && !isWithheld(state.error),
      })
      .map((query) => ({ query, change })),
  );
  for (const { query, change } of applied) {
    const entry = pending.get(query) ?? { confirmed: query.state.data, changes: [] };
    pending.set(query, { ...entry, changes: [...entry.changes, change] });
    show(query);
  }
  return (isSaved) => {
    for (const { query, change } of applied) {
      const entry = pending.get(query);
      if (!entry) continue;
      if (isSaved) entry.confirmed = change.apply(entry.confirmed, query.queryKey);
      entry.changes = entry.changes.filter((other) => other !== change);
      show(query);
      if (entry.changes.length === 0) pending.delete(query);
    }
  };
}
