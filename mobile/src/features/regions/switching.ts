import { memberRoutes } from '@hanin/contract/members';
import { changeCached, useAction } from '@/lib/queries';

/** Gives a function that changes the region whose feeds are shown. That changes nothing else, and nobody sees it. */
export function useSwitchRegion(): (regionId: string) => void {
  const { mutate } = useAction(memberRoutes.update, {
    optimistic: ({ body }) => [
      changeCached(memberRoutes.me, {}, (me) => ({
        ...me,
        currentRegionId: body.currentRegionId ?? me.currentRegionId,
      })),
    ],
  });
  return (currentRegionId) => mutate({ body: { currentRegionId } });
}
