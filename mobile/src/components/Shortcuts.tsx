import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { corner, spacing } from '@/theme/metrics';
import { Icon, type IconName } from './Icon';
import { Row } from './layout/Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Shortcut {
  label: string;
  icon: IconName;
  onPress: () => void;
}

/** A quiet row of icons over their names, each of which leads to a screen. */
export function Shortcuts({ items }: { items: Shortcut[] }): ReactElement {
  return (
    <Row wrap gap="xs">
      {items.map(({ label, icon, onPress }) => (
        <Touchable
          key={label}
          singleTap
          aria-label={label}
          feedback="wash"
          style={styles.item}
          onPress={() => onPress()}
        >
          <Icon name={icon} size={24} tone="accentStrong" />
          <Text as="detail">{label}</Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  item: {
    flexGrow: 1,
    minWidth: '22%',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    borderRadius: corner.small,
  },
});
