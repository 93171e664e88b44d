import { toast } from '@/components/overlays/store';
import { messageOf } from '@/services/api';
import { refreshResources } from '@/services/query-client';

/** Runs a change behind a menu item: a failure shows as a toast, and the rooms are brought up to date. */
export function menuAction(change: () => Promise<unknown>): () => void {
  return () =>
    void change().then(
      () => refreshResources(['rooms']),
      (error: unknown) => toast(messageOf(error)),
    );
}
