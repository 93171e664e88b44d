import type { Category } from '@hanin/contract/meetups';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { playSelectionHaptic } from '@/services/haptics';
import { corner } from '@/theme/metrics';
import { themedStyles } from '@/theme/styles';
import { Cover } from '@/features/media/Cover';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';

interface Props {
  category: Category;
  label: string;
  selected: boolean;
  onPress: () => void;
}

/** A category's round drawing over its name. It belongs in a `ChipStrip` or a `ChipGroup`. */
export function CategoryChip({ category, label, selected, onPress }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={selected}
      aria-label={label}
      style={styles.target}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
    >
      <View style={[styles.ring, selected && styles.selected]}>
        <Cover meetup={{ category }} shape="round" size={50} />
      </View>
      <Text as={selected ? 'kicker' : 'caption'} tone={selected ? 'accentStrong' : 'text'}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  target: { alignItems: 'center', borderRadius: corner.small },
  ring: { padding: 1, borderWidth: 2, borderRadius: corner.round, borderColor: 'transparent' },
  selected: { borderColor: palette.accentStrong },
}));
