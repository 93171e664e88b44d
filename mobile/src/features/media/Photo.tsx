import { thumbnailOf } from '@hanin/contract/media';
import { Image, type ImageProps } from 'expo-image';
import { useEffect, useState, type ReactElement } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { commonStrings } from '@/i18n/common';
import { useStrings } from '@/i18n/strings';
import { SERVER_URL } from '@/services/server-url';
import { radius, space } from '@/theme/metrics';
import { usePalette } from '@/theme/styles';
import { heldUri } from './held-photos';
import { HELD } from './photos';
import { photoStrings } from './strings';

interface Props extends Pick<ImageProps, 'style' | 'contentFit' | 'blurRadius' | 'onLoad'> {
  /** A path on the server, or what `pickPhotos` gave. */
  url: string;
  thumbnail?: boolean;
  /** Left out, the photo is decoration. */
  label?: string;
}

export function Photo({ url, thumbnail, label = '', style, ...rest }: Props): ReactElement {
  const palette = usePalette();
  const [localUri, setLocalUri] = useState<string>();
  const isHeld = url.startsWith(HELD);
  useEffect(() => {
    if (isHeld) void heldUri(url.slice(HELD.length)).then(setLocalUri);
  }, [isHeld, url]);

  const path = thumbnail ? thumbnailOf(url) : url;
  // A signature changes daily, and the cached picture outlives it.
  const source = isHeld ? localUri : { uri: SERVER_URL + path, cacheKey: path.split('?')[0] };
  return (
    <Image
      source={source}
      recyclingKey={url}
      alt={label}
      accessibilityLabel={label}
      style={[{ backgroundColor: palette.sunken }, style]}
      {...rest}
    />
  );
}

export function PhotoViewer({
  urls,
  index: first,
  onClose,
}: {
  urls: string[];
  index: number;
  onClose: () => void;
}): ReactElement {
  const t = useStrings(photoStrings);
  const tCommon = useStrings(commonStrings);
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(first);
  const label = t('numbered', { number: index + 1, total: urls.length });
  return (
    <Modal animationType="fade" aria-label={t('photo')} onRequestClose={onClose}>
      <View
        style={[
          styles.fill,
          { backgroundColor: usePalette().sunken, paddingTop: insets.top, paddingBottom: insets.bottom },
        ]}
      >
        <Row>
          <IconButton icon="close" label={tCommon('close')} onPress={onClose} />
          <Text as="label" fill>
            {label}
          </Text>
          {urls.length > 1 && (
            <>
              <IconButton
                icon="chevron-back"
                label={t('previous')}
                disabled={index === 0}
                onPress={() => setIndex(index - 1)}
              />
              <IconButton
                icon="chevron-forward"
                label={t('next')}
                disabled={index === urls.length - 1}
                onPress={() => setIndex(index + 1)}
              />
            </>
          )}
        </Row>
        <ScrollView key={index} maximumZoomScale={4} contentContainerStyle={styles.fill}>
          <Photo url={urls[index] ?? ''} label={label} contentFit="contain" style={styles.fill} />
        </ScrollView>
      </View>
    </Modal>
  );
}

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
  fill: { flex: 1 },
  strip: { gap: space.sm },
  wide: { aspectRatio: 3 / 2, borderRadius: radius.control },
  tile: { width: 208, height: 156, borderRadius: radius.control },
});
