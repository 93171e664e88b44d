import { accountRoutes } from '@hanin/contract/account';
import type { RouteOutput } from '@hanin/contract/route';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApi } from '@/lib/queries';

/** What the operator has turned on. It comes from the server, so a change needs no new build of the app. */
export function useServerConfig(): UseQueryResult<RouteOutput<typeof accountRoutes.config>> {
  return useApi(accountRoutes.config, {});
}
