import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Touchable } from '@/components/Touchable';
import { Photo } from '@/features/media/Photo';
import { PhotoViewer } from '@/features/media/DeferredPhotoViewer';
import { photoStrings } from '@/features/media/strings';
import { useStrings } from '@/i18n/strings';
import { corner } from '@/theme/metrics';

/** A whole photo in a frame of fixed shape, so that the text does not move when it loads. A tap opens the viewer. */
export function ArticleImage({ url, label }: { url: string; label?: string }): ReactElement {
  const t = useStrings(photoStrings);
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Touchable aria-label={label || t('photo')} onPress={() => setOpen(true)} style={styles.frame}>
        <Photo url={url} contentFit="contain" style={styles.photo} />
      </Touchable>
      {isOpen && <PhotoViewer urls={[url]} index={0} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', overflow: 'hidden', borderRadius: corner.small },
  photo: { aspectRatio: 4 / 3 },
});
