import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Touchable } from '@/components/Touchable';
import { Photo } from '@/features/media/Photo';
import { PhotoViewer } from '@/features/media/PhotoViewer';
import { photoStrings } from '@/features/media/strings';
import { useStrings } from '@/i18n/strings';
import { corner } from '@/theme/metrics';

/** A photo at the page's width and in its own shape. A tap opens the viewer. */
export function ArticleImage({ url, label }: { url: string; label?: string }): ReactElement {
  const t = useStrings(photoStrings);
  const [aspectRatio, setAspectRatio] = useState(3 / 2);
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Touchable aria-label={label || t('photo')} onPress={() => setOpen(true)} style={styles.frame}>
        <Photo
          url={url}
          style={{ aspectRatio }}
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
        />
      </Touchable>
      {isOpen && <PhotoViewer urls={[url]} index={0} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ frame: { width: '100%', overflow: 'hidden', borderRadius: corner.small } });
