import type { ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { playSelectionHaptic } from '@/services/haptics';
import { corner, READING_WIDTH, spacing, TOUCH_TARGET } from '@/theme/metrics';
import { themedStyles } from '@/theme/styles';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  /** When this is left out, the chip is a plain button and not a choice. */
  selected?: boolean;
  icon?: IconName;
  endIcon?: IconName;
  /** What a screen reader says, where the label is a short form. It should contain the label. */
  spokenLabel?: string;
}

export function Chip({ label, onPress, selected, icon, endIcon, spokenLabel = label }: Props): ReactElement {
  const styles = useStyles();
  const tone = selected ? 'onAccent' : 'text';
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      aria-label={spokenLabel}
      style={styles.target}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
    >
      <View style={[styles.pill, selected && styles.selected]}>
        {icon && <Icon name={icon} size={15} tone={tone} />}
        <Text tone={tone} style={[styles.label, selected && styles.selectedLabel]}>
          {label}
        </Text>
        {endIcon && <Icon name={endIcon} size={13} tone={tone} />}
      </View>
    </Touchable>
  );
}

/** Chips that scroll sideways from edge to edge. `first` adds space above the strip. */
export function ChipStrip({ first, children }: { first?: boolean; children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  // On a large screen the strip would be cut off in mid-page, and a mouse cannot scroll sideways.
  if (Math.min(width, height) > READING_WIDTH)
    return <View style={[styles.group, styles.wrapped, first && styles.first]}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.strip, first && styles.first]}
      contentContainerStyle={styles.stripContent}
    >
      {children}
    </ScrollView>
  );
}

export function ChipGroup({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().group}>{children}</View>;
}

const useStyles = themedStyles((palette) => ({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, maxWidth: '100%', justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: corner.round,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  selected: { borderColor: palette.accentStrong, backgroundColor: palette.accentStrong },
  label: { flexShrink: 1, fontSize: 13, lineHeight: 20 },
  selectedLabel: { fontWeight: '700' },
  strip: { flexGrow: 0, flexShrink: 0 },
  first: { marginTop: spacing.sm },
  stripContent: { paddingHorizontal: spacing.gutter, gap: 6 },
  wrapped: { paddingHorizontal: spacing.gutter },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
}));
