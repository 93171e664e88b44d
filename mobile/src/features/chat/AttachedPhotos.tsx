import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { IconButton, OverPictureContext } from '@/components/IconButton';
import { Photo } from '@/features/media/Photo';
import { photoStrings } from '@/features/media/strings';
import { useStrings } from '@/i18n/strings';
import { corner, spacing, THUMBNAIL } from '@/theme/metrics';

/** Pasted and dropped photos wait here for Send, so that a slip of the hand sends nothing to strangers. */
export function AttachedPhotos({
  photos,
  onRemove,
}: {
  photos: string[];
  onRemove: (photo: string) => void;
}): ReactElement {
  const t = useStrings(photoStrings);
  return (
    <OverPictureContext value>
      <ScrollView horizontal contentContainerStyle={styles.strip}>
        {photos.map((photo, index) => (
          <View key={photo}>
            <Photo
              url={photo}
              label={t('numbered', { number: index + 1, total: photos.length })}
              style={styles.photo}
            />
            <View style={styles.remove}>
              <IconButton icon="close" label={t('remove')} onPress={() => onRemove(photo)} />
            </View>
          </View>
        ))}
      </ScrollView>
    </OverPictureContext>
  );
}

const styles = StyleSheet.create({
  strip: { gap: spacing.sm, paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
  photo: { width: THUMBNAIL, height: THUMBNAIL, borderRadius: corner.small },
  remove: { position: 'absolute', top: 0, right: 0 },
});
