import { memberRoutes, type Me } from '@hanin/contract/members';
import { keyOf } from '@/lib/queries';
import { queryClient, refreshResources } from '@/services/query-client';

/** Shows the member's changed account at once, and refetches what depends on who they are. */
export function showChangedAccount(me: Me): void {
  queryClient.setQueryData(keyOf(memberRoutes.me, {}), me);
  void refreshResources(['home', 'meetups', 'users', 'guides']);
}
