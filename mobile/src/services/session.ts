import { jwtDecode } from 'jwt-decode';
import { create } from 'zustand';
import { openMemberStorage } from './member-storage';
import { clearQueries, queryClient } from './query-client';
import { loadToken, onTokenChangedElsewhere, saveToken } from './token-store';

interface Session {
  token: string;
  userId: string;
  expiresAt: number;
}

export const useSessionState = create<{ session: Session | null }>(() => ({ session: null }));

export function currentSession(): Session | null {
  return useSessionState.getState().session;
}

export function useIsSignedIn(): boolean {
  return useSessionState((state) => state.session !== null);
}

export async function adoptToken(token: string): Promise<void> {
  const { sub, exp } = jwtDecode<{ sub: string; exp: number }>(token);
  if (sub !== currentSession()?.userId) await openMemberStorage(sub);
  await saveToken(token);
  useSessionState.setState({ session: { token, userId: sub, expiresAt: exp * 1000 } });
}

export async function restoreSession(): Promise<void> {
  const token = await loadToken();
  if (token) await adoptToken(token);
}

/** Drafts and the outbox stay for the member's return, unless `forget` is set. */
export async function endSession({ forget = false } = {}): Promise<void> {
  useSessionState.setState({ session: null });
  await Promise.all([saveToken(null), clearQueries(), forget && openMemberStorage(null)]);
}

/** Keeps a second browser tab from showing, or acting as, a member who has left. */
export function followOtherTabs(): void {
  onTokenChangedElsewhere(async (token) => {
    if (!token || jwtDecode(token).sub !== currentSession()?.userId) {
      useSessionState.setState({ session: null });
      queryClient.clear();
    }
    if (token) await adoptToken(token);
  });
}
