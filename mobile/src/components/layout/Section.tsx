import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '@/theme/metrics';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Column, Row } from './Stack';

interface Props {
  title: string;
  /** The section's one action, such as "더 보기". */
  action?: { label: string; onPress: () => void };
  children: ReactNode;
}

export function Section({ title, action, children }: Props): ReactElement {
  return (
    <Column gap="sm">
      <Row>
        <Text as="title" role="heading" aria-level={2} fill>
          {title}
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

const styles = StyleSheet.create({
  action: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    marginVertical: -8,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
