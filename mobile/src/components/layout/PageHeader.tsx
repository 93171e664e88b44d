import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, TOUCH_TARGET } from '@/theme/metrics';
import { Text } from '../Text';
import { Column, Row } from './Stack';

interface Props {
  /** A string, or a control such as the region switcher. */
  title: ReactNode;
  /** Small words after the title, such as the city. */
  beside?: ReactNode;
  below?: ReactNode;
  actions?: ReactNode;
}

/** The large header of a tab. */
export function PageHeader({ title, beside, below, actions }: Props): ReactElement {
  return (
    <View style={styles.header}>
      <Column fill style={styles.words}>
        <Row wrap style={styles.title}>
          {typeof title === 'string' ? (
            <Text as="page" tone="accentStrong" role="heading">
              {title}
            </Text>
          ) : (
            title
          )}
          {typeof beside === 'string' ? (
            <Text as="detail" tone="muted">
              {beside}
            </Text>
          ) : (
            beside
          )}
        </Row>
        {below}
      </Column>
      <Row gap="xs" style={styles.actions}>
        {actions}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  words: { alignItems: 'flex-start' },
  title: { maxWidth: '100%', alignItems: 'baseline' },
  actions: { minHeight: TOUCH_TARGET, marginRight: -10 },
});
