import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { LinkedText } from '@/components/LinkedText';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { findLinks } from '@/lib/links';
import { corner, spacing } from '@/theme/metrics';
import { themedStyles } from '@/theme/styles';
import { Album } from './Album';
import { splitAtMentions } from './mentions';
import { Quote } from './Quote';

interface Props {
  text?: string | null;
  /** A word above the text, such as "Notice". */
  kicker?: string;
  hasMentions?: boolean;
  photoUrls?: string[];
  replyTo?: Omit<ComponentProps<typeof Quote>, 'tone'>;
  /** A poll or a bill, which is shown in place of the text. */
  card?: ReactNode;
  isOwn: boolean;
  startsRun?: boolean;
  /** From a stranger: links are plain text, and photos are not loaded until they are asked for. */
  isGuarded?: boolean;
  /** The text stands for a message that is gone. */
  isGone?: boolean;
  /** The time, or the state of sending. */
  aside: ReactNode;
  onMenu?: () => void;
}

function Words({
  text,
  kicker,
  hasMentions,
  isOwn,
  isGuarded,
  isGone,
  onMenu,
}: Props & { text: string }): ReactElement {
  const styles = useStyles();
  const tone = isGone ? 'muted' : isOwn ? 'onAccent' : 'text';
  const strongTone = isOwn ? 'onAccent' : 'accentStrong';
  const isLinked = !isGuarded && findLinks(text).length > 0;
  const words = (
    <>
      {!!kicker && (
        <Text as="kicker" tone={strongTone}>
          {kicker}
        </Text>
      )}
      <Text tone={tone}>
        {(hasMentions ? splitAtMentions(text) : [text]).map((part, index) => {
          if (index % 2 === 1)
            return (
              <Text key={index} as="label" tone={strongTone}>
                {part}
              </Text>
            );
          return isLinked ? <LinkedText key={index} text={part} tone={tone} /> : part;
        })}
      </Text>
    </>
  );
  if (!onMenu) return <View style={styles.words}>{words}</View>;
  return (
    // A button may not hold links, and a tap on one should not also open the menu.
    <Touchable
      role={isLinked ? 'group' : 'button'}
      hitSlop={3}
      onPress={onMenu}
      onLongPress={onMenu}
      style={styles.words}
    >
      {words}
    </Touchable>
  );
}

export function Bubble(props: Props): ReactElement {
  const { text, photoUrls = [], replyTo, card, isOwn, startsRun, isGuarded, isGone, aside, onMenu } = props;
  const styles = useStyles();
  const tail = startsRun && (isOwn ? styles.ownTail : styles.tail);
  return (
    <View style={[styles.line, isOwn && styles.ownLine, !!card && styles.wrapped]}>
      {card ? (
        <View style={[styles.card, tail]}>{card}</View>
      ) : (
        <View style={[styles.parts, isOwn && styles.ownParts]}>
          {photoUrls.length > 0 && <Album urls={photoUrls} isGuarded={isGuarded} onMenu={onMenu} />}
          {(!!text || replyTo) && (
            <View style={[styles.bubble, tail, isOwn && styles.own, isGone && styles.gone]}>
              {replyTo && (
                <View style={[styles.quote, !text && styles.words]}>
                  <Quote {...replyTo} tone={isOwn ? 'onAccent' : 'muted'} />
                </View>
              )}
              {!!text && <Words {...props} text={text} />}
            </View>
          )}
        </View>
      )}
      <View style={isOwn && styles.ownParts}>{aside}</View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  line: { flexDirection: 'row', alignItems: 'flex-end', columnGap: 6 },
  ownLine: { flexDirection: 'row-reverse' },
  wrapped: { flexWrap: 'wrap' },
  parts: { flexShrink: 1, maxWidth: '78%', gap: spacing.xs, alignItems: 'flex-start' },
  ownParts: { alignItems: 'flex-end' },
  bubble: { maxWidth: '100%', borderRadius: corner.large, backgroundColor: palette.warm },
  own: { backgroundColor: palette.accent },
  gone: { backgroundColor: palette.sunken },
  tail: { borderTopLeftRadius: spacing.xs },
  ownTail: { borderTopRightRadius: spacing.xs },
  words: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  quote: { paddingHorizontal: spacing.md, paddingTop: 6 },
  card: {
    width: 250,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    borderRadius: corner.large,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
}));
