import { useQuery } from '@tanstack/react-query';
import { pushService } from '@/services/push';
import type { PushPermission } from '@/services/push-types';
import { queryClient } from '@/services/query-client';

const queryKey = ['push-permission'];

/** Read again whenever the app comes to the front, since it may have changed in the system's settings. */
export function usePushPermission(): PushPermission | undefined {
  return useQuery({ queryKey, queryFn: pushService.permission, networkMode: 'always', meta: { persist: false } }).data;
}

export async function askForPushPermission(): Promise<void> {
  queryClient.setQueryData(queryKey, await pushService.register());
}
