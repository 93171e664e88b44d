import type { ReactElement } from 'react';
import { PendingSheet } from '@/components/state/PendingSheet';
import { useDeferredCode } from '@/navigation/deferred-code.web';
import type { RegionSheetProps } from './RegionSheet';

/** For Home, which is in the first download. The sheet's list and location code come with the second. */
export function RegionSheet(props: RegionSheetProps): ReactElement {
  const code = useDeferredCode();
  if (code.data) return <code.data.RegionSheet {...props} />;
  return <PendingSheet title={props.title} query={code} onClose={props.onClose} />;
}
