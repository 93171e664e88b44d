import { useState, type ReactElement } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { commonStrings } from '@/i18n/common';
import { useStrings } from '@/i18n/strings';
import { usePalette } from '@/theme/styles';
import { Photo } from './Photo';
import { photoStrings } from './strings';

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

const styles = StyleSheet.create({ fill: { flex: 1 } });
