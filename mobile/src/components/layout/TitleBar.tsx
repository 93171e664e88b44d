import { use, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { commonStrings } from '@/i18n/common';
import { useStrings } from '@/i18n/strings';
import { spacing, TOUCH_TARGET } from '@/theme/metrics';
import { themedStyles } from '@/theme/styles';
import { IconButton, OverPictureContext } from '../IconButton';
import { Text } from '../Text';
import { GoBackContext } from './go-back';
import { PaneContext } from './pane';

interface Props {
  title?: ReactNode;
  /** A form closes; a page goes back. */
  modal?: boolean;
  onBack?: () => void;
  actions?: ReactNode;
  /** Clear, with each button on a disc, for lying over a picture. */
  overPicture?: boolean;
}

/** The header of a pushed screen or a form. */
export function TitleBar({ title, modal, onBack, actions, overPicture = false }: Props): ReactElement {
  const goBack = use(GoBackContext);
  const styles = useStyles();
  const t = useStrings(commonStrings);
  // Going back would only lead to the list, which is already in view.
  const isBesideList = use(PaneContext) === 'detail' && !onBack;
  return (
    <OverPictureContext value={overPicture}>
      <View style={[styles.bar, overPicture && styles.clear]}>
        {isBesideList ? (
          <View style={styles.actions} />
        ) : (
          <IconButton
            icon={modal ? 'close' : 'chevron-back'}
            label={t(modal ? 'close' : 'back')}
            onPress={onBack ?? goBack}
          />
        )}
        <View style={styles.title}>
          {typeof title === 'string' ? (
            <Text as="heading" role="heading" numberOfLines={1}>
              {title}
            </Text>
          ) : (
            title
          )}
        </View>
        <View style={styles.actions}>{actions}</View>
      </View>
    </OverPictureContext>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderBottomWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.page,
  },
  clear: { borderColor: 'transparent', backgroundColor: 'transparent' },
  title: { flex: 1, minWidth: 0, flexDirection: 'row', justifyContent: 'center' },
  actions: { minWidth: TOUCH_TARGET, flexDirection: 'row', justifyContent: 'flex-end' },
}));
