import type { ReactElement } from 'react';
import { PendingSheet } from '@/components/state/PendingSheet';
import { useStrings } from '@/i18n/strings';
import { useDeferredCode } from '@/navigation/deferred-code.web';
import type { PhotoViewerProps } from './PhotoViewer';
import { photoStrings } from './strings';

/** The viewer's gestures and animations come with the second download. */
export function PhotoViewer(props: PhotoViewerProps): ReactElement {
  const t = useStrings(photoStrings);
  const code = useDeferredCode();
  if (code.data) return <code.data.PhotoViewer {...props} />;
  return <PendingSheet title={t('photo')} query={code} onClose={props.onClose} />;
}
