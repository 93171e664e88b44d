import { authRoutes, type SignedIn } from '@hanin/contract/auth';
import { memberRoutes } from '@hanin/contract/members';
import { passwordRoutes, type PasswordChange } from '@hanin/contract/passwords';
import type * as z from 'zod';
import { keyOf } from '@/lib/queries';
import { api } from '@/services/api';
import { queryClient } from '@/services/query-client';
import { adoptToken, endSession } from '@/services/session';
import { socket } from '@/services/socket';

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

/** Fails if the server cannot be told, since the other devices would then stay signed in. */
export async function signOutEverywhere(): Promise<void> {
  await api(authRoutes.signOutEverywhere);
  await endSession({ forget: true });
}

/** The old token ends with the old password. The socket waits, or its refusal would sign this device out. */
export async function changePassword(body: z.input<typeof PasswordChange>): Promise<void> {
  socket.disconnect();
  try {
    await adoptToken((await api(passwordRoutes.change, { body })).token);
  } finally {
    socket.connect();
  }
}
