import type { Resource } from '@hanin/contract/resources';
import { refreshResources } from './query-client';

const GAP_MS = 500;

/** The resources that were refetched a moment ago, and whether each has gone out of date again since. */
const recent = new Map<Resource, boolean>();

function endGap(resources: Resource[]): void {
  const again = resources.filter((resource) => recent.get(resource));
  for (const resource of resources) recent.delete(resource);
  refreshSoon(again);
}

/** Refetches at once, but each resource at most twice a second. Approving thirty members sends a signal for each. */
export function refreshSoon(resources: readonly Resource[]): void {
  const due = resources.filter((resource) => !recent.has(resource));
  for (const resource of resources) recent.set(resource, !due.includes(resource));
  if (due.length === 0) return;
  void refreshResources(due);
  setTimeout(() => endGap(due), GAP_MS);
}
