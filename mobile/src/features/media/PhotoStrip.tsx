import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/Touchable';
import { useStrings } from '@/i18n/strings';
import { corner, spacing } from '@/theme/metrics';
import { Photo } from './Photo';
import { PhotoViewer } from './DeferredPhotoViewer';
import { photoStrings } from './strings';

/** An item's photos in a row, or its only one at full width unless `small`. A tap opens the viewer. */
export function PhotoStrip({ urls, small }: { urls: string[]; small?: boolean }): ReactElement | null {
  const t = useStrings(photoStrings);
  const [opened, setOpened] = useState<number | null>(null);
  if (urls.length === 0) return null;
  const isAlone = urls.length === 1 && !small;
  const photos = urls.map((url, index) => (
    <Touchable
      key={url}
      aria-label={t('numbered', { number: index + 1, total: urls.length })}
      onPress={() => setOpened(index)}
    >
      <Photo url={url} thumbnail={!isAlone} style={isAlone ? styles.wide : styles.tile} />
    </Touchable>
  ));
  return (
    <View>
      {isAlone ? (
        photos
      ) : (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.strip}>
          {photos}
        </ScrollView>
      )}
      {opened !== null && <PhotoViewer urls={urls} index={opened} onClose={() => setOpened(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { gap: spacing.sm },
  wide: { aspectRatio: 3 / 2, borderRadius: corner.small },
  tile: { width: 208, height: 156, borderRadius: corner.small },
});
