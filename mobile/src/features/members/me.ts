import type { Me } from '@hanin/contract/members';
import { createContext, use } from 'react';

export const MeContext = createContext<Me | null>(null);

/** The signed-in member. */
export function useMe(): Me {
  const me = use(MeContext);
  if (!me) throw new Error('useMe is for screens under the member layout');
  return me;
}
