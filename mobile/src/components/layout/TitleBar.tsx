import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { commonStrings } from '@/i18n/common';
import { useStrings } from '@/i18n/strings';
import { goBack } from '@/navigation/navigate';
import { spacing, TOUCH_TARGET } from '@/theme/metrics';
import { themedStyles } from '@/theme/styles';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

interface Props {
  title?: ReactNode;
  /** A form closes; a page goes back. */
  modal?: boolean;
  onBack?: () => void;
  actions?: ReactNode;
}

/** The header of a pushed screen or a form. */
export function TitleBar({ title, modal, onBack = goBack, actions }: Props): ReactElement {
  const styles = useStyles();
  const t = useStrings(commonStrings);
  return (
    <View style={styles.bar}>
      <IconButton icon={modal ? 'close' : 'chevron-back'} label={t(modal ? 'close' : 'back')} onPress={onBack} />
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
  },
  title: { flex: 1, minWidth: 0, flexDirection: 'row', justifyContent: 'center' },
  actions: { minWidth: TOUCH_TARGET, flexDirection: 'row', justifyContent: 'flex-end' },
}));
