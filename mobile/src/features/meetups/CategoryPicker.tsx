import { CATEGORIES, type Category } from '@hanin/contract/meetups';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { Cover } from '@/features/media/Cover';
import { useStrings } from '@/i18n/strings';
import { playSelectionHaptic } from '@/services/haptics';
import { corner, TOUCH_TARGET } from '@/theme/metrics';
import { themedStyles } from '@/theme/styles';
import { meetupStrings } from './strings';

interface Props {
  value: Category | undefined;
  onPick: (category: Category) => void;
}

/** The seven categories as round drawings, from edge to edge. On a narrow phone they scroll sideways. */
export function CategoryPicker({ value, onPick }: Props): ReactElement {
  const styles = useStyles();
  const t = useStrings(meetupStrings);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {CATEGORIES.map((category) => (
        <Touchable
          key={category}
          role="checkbox"
          aria-checked={category === value}
          aria-label={t(category)}
          style={styles.target}
          onPress={() => {
            playSelectionHaptic();
            onPick(category);
          }}
        >
          <View style={[styles.ring, category === value && styles.selected]}>
            <Cover meetup={{ category }} shape="round" size={TOUCH_TARGET} />
          </View>
          <Text
            as={category === value ? 'kicker' : 'caption'}
            tone={category === value ? 'accentStrong' : 'text'}
            style={styles.name}
          >
            {t(category)}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = themedStyles((palette) => ({
  strip: { flexGrow: 0, flexShrink: 0 },
  content: { flexGrow: 1, justifyContent: 'space-between', paddingHorizontal: 14 },
  target: { alignItems: 'center', borderRadius: corner.small },
  ring: { padding: 1, borderWidth: 2, borderRadius: corner.round, borderColor: 'transparent' },
  selected: { borderColor: palette.accentStrong },
  name: { paddingHorizontal: 2 },
}));
