import { authRoutes, type SignedIn } from '@hanin/contract/auth';
import { memberRoutes } from '@hanin/contract/members';
import { passwordRoutes, type PasswordChange } from '@hanin/contract/passwords';
import { Image } from 'expo-image';
import type * as z from 'zod';
import { dropForgottenPhotos } from '@/features/media/photos';
import { keyOf } from '@/lib/queries';
import { api } from '@/services/api';
import { queryClient } from '@/services/query-client';
import { clearScratchFiles } from '@/services/scratch-files';
import { signInWithToken, endSignIn } from '@/services/sign-in';
import { socket } from '@/services/socket';
import { explainLostReply, useIsPasswordInDoubt } from './unanswered-password';

export async function finishSignIn({ token, user }: SignedIn): Promise<void> {
  useIsPasswordInDoubt.setState(false);
  queryClient.removeQueries({ predicate: (query) => query.meta?.constant !== true });
  queryClient.setQueryData(keyOf(memberRoutes.me, {}), user);
  await signInWithToken(token);
}

/** Ends the sign-in, and wipes the member's data and photos from the device. */
export async function forgetMember(): Promise<void> {
  await endSignIn({ forget: true });
  await Promise.allSettled([dropForgottenPhotos(), Image.clearDiskCache(), clearScratchFiles()]);
}

/** Signs this device out, whether or not the server can be told. */
export async function signOut(): Promise<void> {
  api(authRoutes.signOut).catch(() => undefined);
  await forgetMember();
}

/** Fails if the server cannot be told, since the other devices would then stay signed in. */
export async function signOutEverywhere(): Promise<void> {
  await api(authRoutes.signOutEverywhere);
  await forgetMember();
}

/** The old token ends with the old password. The socket waits, or its refusal would sign this device out. */
export async function changePassword(body: z.input<typeof PasswordChange>): Promise<void> {
  socket.disconnect();
  try {
    const { token } = await api(passwordRoutes.change, { body }).catch(explainLostReply);
    useIsPasswordInDoubt.setState(false);
    await signInWithToken(token);
  } finally {
    socket.connect();
  }
}
