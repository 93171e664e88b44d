import { authRoutes, TOKEN_LIFETIME } from '@hanin/contract/auth';
import { DAY } from '@hanin/contract/time';
import { useEffect } from 'react';
import { useNow } from '@/lib/useNow';
import { api } from '@/services/api';
import { useIsOnline } from '@/services/connectivity';
import { signInWithToken, currentSignIn, useSignInState } from '@/services/sign-in';

/** Swaps the token for a fresh one once it is a day old, so that an active member stays signed in. */
export function useTokenRenewal(): void {
  const expiresAt = useSignInState((state) => state.signIn?.expiresAt ?? Infinity);
  const isDue = expiresAt - useNow() < TOKEN_LIFETIME - DAY;
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isDue || !isOnline) return;
    api(authRoutes.renew).then(
      ({ token, user }) => (currentSignIn()?.userId === user.id ? signInWithToken(token) : undefined),
      () => undefined,
    );
  }, [isDue, isOnline]);
}
