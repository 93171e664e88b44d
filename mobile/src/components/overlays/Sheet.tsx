import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonStrings } from '@/i18n/common';
import { useStrings } from '@/i18n/strings';
import { corner, READING_WIDTH, spacing } from '@/theme/metrics';
import { themedStyles } from '@/theme/styles';
import { useIsWide } from '@/theme/window-width';
import { isSecondTap } from '../double-tap';
import { IconButton } from '../IconButton';
import { AboveKeyboard } from '../layout/Keyboard';
import { Text } from '../Text';
import { DragToClose } from './DragToClose';

interface Props {
  title: string;
  onClose: () => void;
  /** Keep a fixed height, for content that changes as the member types. */
  tall?: boolean;
  children: ReactNode;
}

/** A panel that rises from the bottom, or a dialog in a wide window. It is open for as long as it is rendered. */
export function Sheet({ title, onClose, tall, children }: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const t = useStrings(commonStrings);
  const isWide = useIsWide();
  const handle = (
    <View collapsable={false} style={styles.handle}>
      {!isWide && <View style={styles.grip} />}
      <Text as="heading" role="heading" fill>
        {title}
      </Text>
      <IconButton icon="close" label={t('close')} onPress={onClose} />
    </View>
  );
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <AboveKeyboard>
        <View style={[styles.scrim, isWide && styles.centred, { paddingTop: insets.top + spacing.block }]}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={(event) => isSecondTap(event) || onClose()}
            style={StyleSheet.absoluteFill}
          />
          {isWide ? (
            <View style={[styles.panel, styles.dialog, tall && styles.tall]}>
              {handle}
              {children}
            </View>
          ) : (
            <DragToClose
              handle={handle}
              onClose={onClose}
              style={[styles.panel, tall && styles.tall, { paddingBottom: insets.bottom + spacing.lg }]}
            >
              {children}
            </DragToClose>
          )}
        </View>
      </AboveKeyboard>
    </Modal>
  );
}

const useStyles = themedStyles((palette) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', backgroundColor: palette.scrim },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: READING_WIDTH,
    paddingHorizontal: spacing.gutter,
    gap: spacing.sm,
    borderTopLeftRadius: corner.large,
    borderTopRightRadius: corner.large,
    backgroundColor: palette.page,
  },
  centred: { justifyContent: 'center', paddingBottom: spacing.block },
  dialog: {
    maxWidth: 460,
    maxHeight: 680,
    paddingBottom: spacing.gutter,
    borderRadius: corner.large,
    borderWidth: 1,
    borderColor: palette.hairline,
  },
  grip: {
    position: 'absolute',
    top: 6,
    left: '50%',
    width: 36,
    height: 4,
    marginLeft: -23,
    borderRadius: corner.round,
    backgroundColor: palette.outline,
  },
  tall: { flex: 1 },
  handle: { flexDirection: 'row', alignItems: 'center', paddingTop: spacing.md, marginRight: -10 },
}));
