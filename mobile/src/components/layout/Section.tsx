import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing, TOUCH_TARGET } from '@/theme/metrics';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Column, Row } from './Stack';

interface Props {
  title: string;
  /** The section's one action, such as "더 보기". */
  action?: { label: string; onPress: () => void };
  /** Follows the title, as in "신청 2". */
  count?: number | string;
  /** For rows on hairlines, which need no gap between them. */
  flush?: boolean;
  children?: ReactNode;
}

export function Section({ title, action, count, flush, children }: Props): ReactElement {
  return (
    <Column gap={flush ? undefined : 'sm'}>
      <Row>
        <Text as="title" role="heading" aria-level={2} fill>
          {count === undefined ? title : `${title} ${count}`}
        </Text>
        {action && (
          <Touchable aria-label={`${title} ${action.label}`} onPress={() => action.onPress()} style={styles.action}>
            <Text as="detail" tone="accent">
              {action.label}
            </Text>
          </Touchable>
        )}
      </Row>
      {children}
    </Column>
  );
}

/** The small heading over one day's rows in a list. */
export function DayHeading({ label }: { label: string }): ReactElement {
  return (
    <Text as="kicker" tone="muted" role="heading" aria-level={2} style={styles.day}>
      {label}
    </Text>
  );
}

const styles = StyleSheet.create({
  day: { paddingTop: spacing.md },
  action: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    marginVertical: -8,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
