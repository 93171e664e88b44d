import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { commonStrings } from '@/i18n/common';
import { useStrings } from '@/i18n/strings';
import { useToast } from '@/services/toast';
import { corner, spacing } from '@/theme/metrics';
import { themedStyles } from '@/theme/styles';
import { Button } from '../Button';
import { Column, Row } from '../layout/Stack';
import { ListRow } from '../ListRow';
import { Text } from '../Text';
import { Sheet } from './Sheet';
import { closePopup, useOverlays } from './store';

/** Draws the current toast, menu or question. */
export function Overlays(): ReactElement {
  const styles = useStyles();
  const t = useStrings(commonStrings);
  const { popup } = useOverlays();
  const toast = useToast(({ message }) => message);
  return (
    <>
      {toast !== null && (
        <View role="alert" style={styles.toast}>
          <Text tone="page">{toast}</Text>
        </View>
      )}
      {popup && (
        <Sheet title={popup.title ?? t('menu')} onClose={() => closePopup()}>
          {popup.kind === 'menu' ? (
            <ScrollView>
              {popup.top}
              {popup.items.map(({ label, icon, danger, onPress }) => (
                <ListRow
                  key={label}
                  label={label}
                  icon={icon}
                  tone={danger ? 'danger' : 'text'}
                  end={null}
                  onPress={() => closePopup(onPress)}
                />
              ))}
            </ScrollView>
          ) : (
            <Column gap="lg">
              {!!popup.message && <Text tone="muted">{popup.message}</Text>}
              <Row>
                <Button fill kind="outline" label={popup.cancelLabel ?? t('cancel')} onPress={() => closePopup()} />
                <Button
                  fill
                  kind={popup.danger ? 'danger' : 'primary'}
                  label={popup.confirmLabel}
                  onPress={() => closePopup(() => popup.answer(true))}
                />
              </Row>
            </Column>
          )}
        </Sheet>
      )}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  toast: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    bottom: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: corner.small,
    backgroundColor: palette.text,
    pointerEvents: 'none',
  },
}));
