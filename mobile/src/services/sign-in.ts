import { jwtDecode } from 'jwt-decode';
import { create } from 'zustand';
import { openMemberStorage } from './member-storage';
import { clearQueries, queryClient } from './query-client';
import { loadToken, onTokenChangedElsewhere, saveToken } from './token-store';

interface SignIn {
  token: string;
  userId: string;
  expiresAt: number;
}

export const useSignInState = create<{ signIn: SignIn | null }>(() => ({ signIn: null }));

export function currentSignIn(): SignIn | null {
  return useSignInState.getState().signIn;
}

export function useIsSignedIn(): boolean {
  return useSignInState((state) => state.signIn !== null);
}

export async function signInWithToken(token: string): Promise<void> {
  const { sub, exp } = jwtDecode<{ sub: string; exp: number }>(token);
  if (sub !== currentSignIn()?.userId) await openMemberStorage(sub);
  await saveToken(token);
  useSignInState.setState({ signIn: { token, userId: sub, expiresAt: exp * 1000 } });
}

export async function restoreSignIn(): Promise<void> {
  const token = await loadToken();
  if (token) await signInWithToken(token);
}

/** Signs this device out. Drafts and unsent messages are kept for the next sign-in, unless `forget` is set. */
export async function endSignIn({ forget = false } = {}): Promise<void> {
  useSignInState.setState({ signIn: null });
  await Promise.all([saveToken(null), clearQueries(), forget && openMemberStorage(null)]);
}

/** Keeps a second browser tab from showing, or acting as, a member who has left. */
export function followOtherTabs(): void {
  onTokenChangedElsewhere(async (token) => {
    if (!token || jwtDecode(token).sub !== currentSignIn()?.userId) {
      useSignInState.setState({ signIn: null });
      queryClient.clear();
    }
    if (token) await signInWithToken(token);
  });
}
