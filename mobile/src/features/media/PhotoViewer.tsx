import { useState, type ReactElement } from 'react';
import { Animated, Modal, Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { commonStrings } from '@/i18n/common';
import { defineStrings, useStrings } from '@/i18n/strings';
import { downloadFile } from '@/services/save-file';
import { usePalette } from '@/theme/styles';
import { Photo } from './Photo';
import { PhotoGestures } from './photo-gestures';
import { isHeld } from './photos';
import { photoStrings } from './strings';

const strings = defineStrings({
  zoom: ['확대·축소', 'Zoom in or out'],
  save: ['사진 저장', 'Save the photo'],
  notSaved: ['사진을 저장하지 못했어요. 다시 시도해 주세요.', 'The photo was not saved. Please try again.'],
});

/** Stops a browser from taking the gesture to scroll, zoom or select the page. */
const OWN_GESTURES = Platform.select({ web: { touchAction: 'none', userSelect: 'none' } as ViewStyle });

export interface PhotoViewerProps {
  urls: string[];
  index: number;
  onClose: () => void;
}

export function PhotoViewer({ urls, index: first, onClose }: PhotoViewerProps): ReactElement {
  const t = useStrings(strings);
  const tPhoto = useStrings(photoStrings);
  const tCommon = useStrings(commonStrings);
  const insets = useSafeAreaInsets();
  const backgroundColor = usePalette().sunken;
  const total = urls.length;
  const [index, setIndex] = useState(first);
  const [hasFailed, setFailed] = useState(false);
  const [gestures] = useState(
    () => new PhotoGestures((step) => setIndex((shown) => Math.min(Math.max(shown + step, 0), total - 1))),
  );
  const url = urls[index] ?? '';
  const label = tPhoto('numbered', { number: index + 1, total });

  function turnTo(next: number): void {
    gestures.reset();
    setIndex(next);
  }
  function save(): void {
    setFailed(false);
    downloadFile(url.replace(/^.*\/|\?.*$/g, ''), 'image/jpeg', url).catch(() => setFailed(true));
  }

  return (
    <Modal animationType="fade" aria-label={tPhoto('photo')} onRequestClose={onClose}>
      <View style={[styles.fill, { backgroundColor, paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <Row gap="xs">
          <IconButton icon="close" label={tCommon('close')} onPress={onClose} />
          <Text as="label" fill>
            {label}
          </Text>
          <IconButton icon="expand-outline" label={t('zoom')} onPress={() => gestures.toggleZoom()} />
          {!isHeld(url) && <IconButton icon="download-outline" label={t('save')} onPress={save} />}
        </Row>
        {hasFailed && (
          <Text role="alert" as="detail" tone="danger" center>
            {t('notSaved')}
          </Text>
        )}
        <View
          {...gestures.handlers}
          onLayout={({ nativeEvent }) => gestures.setFrame(nativeEvent.layout)}
          style={[styles.frame, OWN_GESTURES]}
        >
          <Animated.View style={[styles.picture, { transform: gestures.transform }]}>
            <Photo url={url} label={label} contentFit="contain" style={styles.fill} />
          </Animated.View>
        </View>
        {total > 1 && (
          <Row style={styles.turns}>
            <IconButton
              icon="chevron-back"
              label={tPhoto('previous')}
              disabled={index === 0}
              onPress={() => turnTo(index - 1)}
            />
            <IconButton
              icon="chevron-forward"
              label={tPhoto('next')}
              disabled={index === total - 1}
              onPress={() => turnTo(index + 1)}
            />
          </Row>
        )}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  frame: { flex: 1, overflow: 'hidden' },
  picture: { flex: 1, pointerEvents: 'none' },
  turns: { justifyContent: 'center' },
});
