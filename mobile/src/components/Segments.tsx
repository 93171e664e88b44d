import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { playSelectionHaptic } from '@/services/haptics';
import { spacing, TOUCH_TARGET } from '@/theme/metrics';
import { themedStyles } from '@/theme/styles';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value extends string> {
  values: readonly Value[];
  value: Value;
  labelOf: (value: Value) => string;
  onChange: (value: Value) => void;
}

/** Underlined tabs within a screen. */
export function Segments<Value extends string>({ values, value, labelOf, onChange }: Props<Value>): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {values.map((each) => (
        <Touchable
          key={each}
          role="tab"
          feedback="wash"
          aria-selected={each === value}
          style={[styles.tab, each === value && styles.active]}
          onPress={() => {
            playSelectionHaptic();
            onChange(each);
          }}
        >
          <Text as={each === value ? 'label' : 'body'} tone={each === value ? 'text' : 'muted'}>
            {labelOf(each)}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = themedStyles((palette) => ({
  strip: { flexGrow: 0, flexShrink: 0, borderBottomWidth: 1, borderColor: palette.hairline },
  content: { paddingHorizontal: spacing.gutter, gap: spacing.sm },
  tab: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  active: { borderColor: palette.accent },
}));
