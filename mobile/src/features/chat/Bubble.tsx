import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { LinkedText } from '@/components/LinkedText';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { Photo } from '@/features/media/Photo';
import { PhotoViewer } from '@/features/media/PhotoViewer';
import { defineStrings, useStrings } from '@/i18n/strings';
import { findLinks } from '@/lib/links';
import { corner, spacing } from '@/theme/metrics';
import { themedStyles } from '@/theme/styles';
import { Quote } from './Quote';
import { chatStrings } from './wording';

const strings = defineStrings({
  covered: ['낯선 회원이 보낸 사진이에요', 'A photo from someone new'],
  uncover: ['눌러서 보기', 'Tap to show it'],
});

interface Props {
  text?: string | null;
  photoUrl?: string | null;
  replyTo?: { roomId: string; seq: number };
  isOwn: boolean;
  /** From a stranger: links are plain text, and a photo is not loaded until it is asked for. */
  isGuarded?: boolean;
  /** The text stands for a message that is gone. */
  isGone?: boolean;
  /** The time, or the state of sending. */
  aside: ReactNode;
  onMenu?: () => void;
}

function SentPhoto({ url, isGuarded, onMenu }: Pick<Props, 'isGuarded' | 'onMenu'> & { url: string }): ReactElement {
  const styles = useStyles();
  const t = useStrings(strings);
  const label = useStrings(chatStrings)('photo');
  const [isUncovered, setUncovered] = useState(false);
  const [isViewing, setViewing] = useState(false);
  if (isGuarded && !isUncovered) {
    return (
      <Touchable onPress={() => setUncovered(true)} onLongPress={onMenu} style={[styles.photo, styles.cover]}>
        <Icon name="eye-off-outline" size={24} tone="muted" />
        <Text as="caption" tone="muted" center>
          {t('covered')}
        </Text>
        <Text as="kicker" tone="accent">
          {t('uncover')}
        </Text>
      </Touchable>
    );
  }
  return (
    <>
      <Touchable aria-label={label} onPress={() => setViewing(true)} onLongPress={onMenu}>
        <Photo url={url} thumbnail style={styles.photo} />
      </Touchable>
      {isViewing && <PhotoViewer urls={[url]} index={0} onClose={() => setViewing(false)} />}
    </>
  );
}

export function Bubble({ text, photoUrl, replyTo, isOwn, isGuarded, isGone, aside, onMenu }: Props): ReactElement {
  const styles = useStyles();
  const tone = isGone ? 'muted' : isOwn ? 'onAccent' : 'text';
  const isLinked = !!text && !isGuarded && findLinks(text).length > 0;
  const look = [styles.bubble, isOwn && styles.own, isGone && styles.gone];
  const words = (
    <>
      {replyTo && <Quote {...replyTo} tone={isOwn ? 'onAccent' : 'muted'} />}
      {isLinked ? <LinkedText text={text} tone={tone} /> : !!text && <Text tone={tone}>{text}</Text>}
    </>
  );
  return (
    <View style={[styles.line, isOwn && styles.ownLine]}>
      <View style={[styles.parts, isOwn && styles.ownParts]}>
        {(!!text || replyTo) &&
          (onMenu ? (
            // A button may not hold links, and a tap on one should not also open the menu.
            <Touchable
              role={isLinked ? 'group' : 'button'}
              hitSlop={3}
              onPress={onMenu}
              onLongPress={onMenu}
              style={look}
            >
              {words}
            </Touchable>
          ) : (
            <View style={look}>{words}</View>
          ))}
        {!!photoUrl && <SentPhoto url={photoUrl} isGuarded={isGuarded} onMenu={onMenu} />}
      </View>
      <View style={isOwn && styles.ownParts}>{aside}</View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: 6 },
  ownLine: { flexDirection: 'row-reverse' },
  parts: { flexShrink: 1, maxWidth: '78%', gap: spacing.xs, alignItems: 'flex-start' },
  ownParts: { alignItems: 'flex-end' },
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: corner.large,
    backgroundColor: palette.warm,
  },
  own: { backgroundColor: palette.accent },
  gone: { backgroundColor: palette.sunken },
  photo: { width: 184, height: 184, borderRadius: corner.large },
  cover: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    backgroundColor: palette.sunken,
  },
}));
