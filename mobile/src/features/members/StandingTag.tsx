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

export function StandingTag({ standing }: { standing: Standing }): ReactElement {
  return <Tag label={useStrings(memberStrings)(standing)} {...STANDING_LOOKS[standing]} />;
}
