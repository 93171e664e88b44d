import { memberRoutes, type Me } from '@hanin/contract/members';
import { closePopup, confirm } from '@/components/overlays/store';
import { adoptMe } from '@/features/members/adopt-me';
import { useMe } from '@/features/members/me';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useAction } from '@/lib/queries';
import { useRegionFinder } from './regions';

const strings = defineStrings({
  title: ['이주할 도시를 바꿀까요?', 'Change where you are moving?'],
  effect: [
    '{from} → {to}\n이주를 준비하는 동안에는 홈에서 고른 도시가 이주할 도시예요. 프로필과 새 글에도 그렇게 표시되고, 언제든 되돌릴 수 있어요.',
    '{from} → {to}\nWhile you plan a move, the city on Home is your destination. Your profile and new posts say so, and you can change it back at any time.',
  ],
  change: ['바꾸기', 'Change it'],
  keep: ['그대로 두기', 'Keep {from}'],
});

/** Where a planner is moving: their current region or, during a look at their home region, the one before. */
export function destinationOf({ status, homeRegionId, currentRegionId, recentRegionIds }: Me): string | undefined {
  return status === 'planning' ? [currentRegionId, ...recentRegionIds].find((id) => id !== homeRegionId) : undefined;
}

/** Gives a function that changes the current region. It asks first when that changes a planner's destination. */
export function useSwitchRegion(): (regionId: string) => void {
  const t = useStrings(strings);
  const me = useMe();
  const find = useRegionFinder();
  const { mutate } = useAction(memberRoutes.update, { onDone: adoptMe });
  const destination = destinationOf(me);

  return (currentRegionId) => {
    const change = (): void => mutate({ body: { currentRegionId } });
    if (!destination || [destination, me.homeRegionId].includes(currentRegionId)) return change();
    const cities = { from: find(destination)?.name ?? '', to: find(currentRegionId)?.name ?? '' };
    const question = {
      title: t('title'),
      message: t('effect', cities),
      confirmLabel: t('change'),
      cancelLabel: t('keep', cities),
    };
    // The list of regions may still be closing.
    closePopup(() => void confirm(question).then((yes) => yes && change()));
  };
}
