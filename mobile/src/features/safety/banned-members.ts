import { SAFETY_LIMITS, safetyRoutes } from '@hanin/contract/safety';
import { api } from '@/services/api';
import { storageOf } from '@/services/member-storage';
import { queryClient } from '@/services/query-client';
import { socket } from '@/services/socket';

const CHECKED_THROUGH = 'bans-checked-through';

/** What is on screen is fetched again after a connect anyway. This drops the copies that are only kept for later. */
function dropCopiesThatMention(memberIds: string[]): void {
  queryClient.removeQueries({
    type: 'inactive',
    predicate({ state, meta }) {
      const json = meta?.constant ? '' : JSON.stringify(state.data ?? null);
      return memberIds.some((id) => json.includes(id));
    },
  });
}

/**
 * After each connect, takes the content of members who were banned meanwhile off the device. `forgetMessages` does so
 * for chat. Returns the function that stops it.
 */
export function keepBannedContentOff(userId: string, forgetMessages: (memberIds: string[]) => void): () => void {
  const storage = storageOf(userId);

  async function catchUp(): Promise<void> {
    const since = storage.get<string>(CHECKED_THROUGH);
    const { memberIds, through } = await api(safetyRoutes.recentBans, { query: { since } });
    if (memberIds.length > 0) {
      forgetMessages(memberIds);
      dropCopiesThatMention(memberIds);
    }
    await storage.set(CHECKED_THROUGH, through);
    if (memberIds.length === SAFETY_LIMITS.bansPerAnswer && storage.get(CHECKED_THROUGH) !== since) await catchUp();
  }

  // A failure leaves the mark where it was, so the next connect tries again.
  const onConnect = (): void => void catchUp().catch(() => undefined);
  socket.on('connect', onConnect);
  return () => void socket.off('connect', onConnect);
}
