import { moderationRoutes } from '@hanin/contract/moderation';
import { useMe } from '@/features/members/me';
import { useApi } from '@/lib/queries';

/** Evidence stays off the device's disk. */
export const NOT_SAVED = { meta: { persist: false } };

/** How many cases wait for the member. It is 0 for anyone who cannot moderate. */
export function useWaitingCases(): number {
  const { role, accountState } = useMe();
  const enabled = role === 'moderator' && accountState === 'active';
  const { data } = useApi(moderationRoutes.waiting, {}, { enabled });
  return enabled ? (data?.count ?? 0) : 0;
}
