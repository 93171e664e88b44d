import { coverSvg, coverVariant } from '@hanin/contract/drawings/covers';
import type { Category } from '@hanin/contract/meetups';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Photo } from './Photo';
import { corner, THUMBNAIL } from '@/theme/metrics';
import { usePalette, useScheme } from '@/theme/styles';
import { Drawing } from '@/components/Drawing';

interface Props {
  /** With a category alone, the drawing has that category's own colours. */
  meetup: { category: Category; id?: string; photoUrls?: readonly string[] };
  /** `square` and `round` take `size`. The others fill their parent's width. */
  shape?: keyof typeof frames;
  size?: number;
}

/** A meetup's first photo, or else its category's drawing. The drawing also shows while the photo loads. */
export function Cover({ meetup, shape = 'square', size = THUMBNAIL }: Props): ReactElement {
  const { category, id, photoUrls } = meetup;
  const scheme = useScheme();
  const backgroundColor = usePalette().sunken;
  const photo = photoUrls?.[0];
  const isSmall = shape === 'square' || shape === 'round';
  return (
    <View
      aria-hidden
      style={[styles.frame, frames[shape], { backgroundColor }, isSmall && { width: size, height: size }]}
    >
      <Drawing svg={coverSvg(category, coverVariant(category, id), scheme)} style={StyleSheet.absoluteFill} />
      {!!photo && <Photo url={photo} thumbnail={isSmall || shape === 'tile'} style={styles.photo} />}
    </View>
  );
}

const frames = StyleSheet.create({
  square: { borderRadius: corner.large },
  round: { borderRadius: corner.round },
  /** In a strip that scrolls sideways. */
  tile: { width: '100%', aspectRatio: 1.85, borderRadius: corner.large },
  /** Across the top of a card. */
  banner: { width: '100%', aspectRatio: 2.5 },
  /** Across the top of a page. */
  hero: { width: '100%', aspectRatio: 2 },
  /** Across the top of an invitation. */
  poster: { width: '100%', aspectRatio: 1.25 },
});

const styles = StyleSheet.create({ frame: { overflow: 'hidden' }, photo: { flex: 1, backgroundColor: 'transparent' } });
