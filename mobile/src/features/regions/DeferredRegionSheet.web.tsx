import type { ReactElement } from 'react';
import { Sheet } from '@/components/overlays/Sheet';
import { Waiting } from '@/components/state/Loaded';
import { useDeferredCode } from '@/navigation/deferred-code.web';
import type { RegionSheetProps } from './RegionSheet';

/** For Home, which is in the first download. The sheet's list and location code come with the second. */
export function RegionSheet(props: RegionSheetProps): ReactElement {
  const code = useDeferredCode();
  if (code.data) return <code.data.RegionSheet {...props} />;
  return (
    <Sheet tall title={props.title} onClose={props.onClose}>
      <Waiting query={code} />
    </Sheet>
  );
}
