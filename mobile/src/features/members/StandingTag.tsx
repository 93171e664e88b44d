import type { Standing } from '@hanin/contract/members';
import type { ReactElement } from 'react';
import { Tag } from '@/components/Tag';
import { useStrings } from '@/i18n/strings';
import { memberStrings } from './strings';

export const STANDING_LOOKS = {
  resident: { icon: 'home-outline', tint: 'green' },
  traveller: { icon: 'airplane-outline', tint: 'blue' },
  planning: { icon: 'map-outline', tint: 'amber' },
} as const;

/** Give `city` where the screen does not make clear which region the standing is for. */
export function StandingTag({ standing, city }: { standing: Standing; city?: string }): ReactElement {
  const name = useStrings(memberStrings)(standing);
  return <Tag label={city ? `${city} · ${name}` : name} {...STANDING_LOOKS[standing]} />;
}
