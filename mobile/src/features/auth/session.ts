import { authRoutes, type SignedIn } from '@hanin/contract/auth';
import { memberRoutes } from '@hanin/contract/members';
import { keyOf } from '@/lib/queries';
import { api } from '@/services/api';
import { queryClient } from '@/services/query-client';
import { adoptToken, endSession } from '@/services/session';

export async function enter({ token, user }: SignedIn): Promise<void> {
  queryClient.removeQueries({ predicate: (query) => query.meta?.constant !== true });
  queryClient.setQueryData(keyOf(memberRoutes.me, {}), user);
  await adoptToken(token);
}

/** Leaves nothing of the member on the device, whether or not the server can be told. */
export async function signOut(): Promise<void> {
  api(authRoutes.signOut).catch(() => undefined);
  await endSession({ forget: true });
}
