import type { ReactElement } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { Text } from '@/components/Text';
import type { Tone } from '@/theme/palette';

/** Web addresses only, in ASCII, so that a particle after one or a look-alike letter in one ends it. */
const LINK = /(https?:\/\/[!-~]*[\w/=#])/i;

export const hasLink = (text: string): boolean => LINK.test(text);

export function LinkedText({ text, tone }: { text: string; tone: Tone }): ReactElement {
  return (
    <Text tone={tone}>
      {text.split(LINK).map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <Text key={index} role="link" tone={tone} style={styles.link} onPress={() => void Linking.openURL(part)}>
            {part}
          </Text>
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
