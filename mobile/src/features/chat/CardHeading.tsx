import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { TOUCH_TARGET } from '@/theme/metrics';

/** The top of a poll or a bill. Like the text of any other message, it opens the message's menu. */
export function CardHeading({
  kicker,
  title,
  onMenu,
}: {
  kicker: string;
  title: string;
  onMenu: () => void;
}): ReactElement {
  return (
    <Touchable onPress={onMenu} onLongPress={onMenu} style={styles.heading}>
      <Text as="kicker" tone="accent">
        {kicker}
      </Text>
      <Text as="label">{title}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({ heading: { minHeight: TOUCH_TARGET, justifyContent: 'center' } });
