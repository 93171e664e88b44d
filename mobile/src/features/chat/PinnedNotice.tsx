import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Icon } from '@/components/Icon';
import { Sheet } from '@/components/overlays/Sheet';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { defineStrings, useStrings } from '@/i18n/strings';
import { space, TOUCH_TARGET } from '@/theme/metrics';
import { themedStyles } from '@/theme/styles';
import { LinkedText } from './LinkedText';

const strings = defineStrings({ notice: ['공지', 'Notice'] });

export function PinnedNotice({ text }: { text: string }): ReactElement {
  const styles = useStyles();
  const title = useStrings(strings)('notice');
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Touchable onPress={() => setOpen(true)} style={styles.bar}>
        <Icon name="megaphone-outline" size={16} tone="accentStrong" />
        <Text as="kicker" tone="accentStrong">
          {title}
        </Text>
        <Text as="detail" numberOfLines={2} fill>
          {text}
        </Text>
      </Touchable>
      {isOpen && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <ScrollView>
            <LinkedText text={text} tone="text" />
          </ScrollView>
        </Sheet>
      )}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    backgroundColor: palette.accentSoft,
  },
}));
