import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { spacing } from '@/theme/metrics';
import { themedStyles } from '@/theme/styles';
import { Text } from '../Text';
import { Column, Row } from './Stack';

interface Props {
  /** A string, or a control such as the region switcher. */
  title: ReactNode;
  below?: ReactNode;
  actions?: ReactNode;
}

/** The large header of a tab. */
export function PageHeader({ title, below, actions }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <Column fill style={styles.words}>
        {typeof title === 'string' ? (
          <Text as="page" tone="accentStrong" role="heading">
            {title}
          </Text>
        ) : (
          title
        )}
        {below}
      </Column>
      <Row gap="xs" style={styles.actions}>
        {actions}
      </Row>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.gutter,
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
    borderBottomWidth: 1,
    borderColor: palette.hairline,
  },
  words: { alignItems: 'flex-start' },
  actions: { marginRight: -10 },
}));
