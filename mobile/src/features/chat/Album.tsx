import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { Photo } from '@/features/media/Photo';
import { PhotoViewer } from '@/features/media/PhotoViewer';
import { photoStrings } from '@/features/media/strings';
import { defineStrings, useStrings } from '@/i18n/strings';
import { corner, spacing } from '@/theme/metrics';
import { themedStyles } from '@/theme/styles';

const SINGLE = 184;
const ROW_HEIGHT = 92;

const strings = defineStrings({
  covered: ['낯선 회원이 보낸 사진이에요', 'A photo from someone new'],
  uncover: ['눌러서 보기', 'Tap to show it'],
});

/** The photos' positions in rows of up to three, spread so that none is left alone in the last. */
function inRows(count: number): number[][] {
  const rows = Math.ceil(count / 3);
  const positions = Array.from({ length: count }, (_, position) => position);
  const edge = (row: number): number => Math.ceil((row * count) / rows);
  return Array.from({ length: rows }, (_, row) => positions.slice(edge(row), edge(row + 1)));
}

interface Props {
  urls: string[];
  /** From a stranger: the photos are not loaded until they are asked for. */
  isGuarded?: boolean;
  onMenu?: () => void;
}

/** A message's photos. The size follows from their number alone, so nothing moves as they load. */
export function Album({ urls, isGuarded, onMenu }: Props): ReactElement {
  const styles = useStyles();
  const t = useStrings(strings);
  const tPhoto = useStrings(photoStrings);
  const [isUncovered, setUncovered] = useState(false);
  const [viewed, setViewed] = useState<number>();
  const total = urls.length;
  const rows = inRows(total);
  const size = total === 1 ? { width: SINGLE, minHeight: SINGLE } : { width: 232, minHeight: rows.length * ROW_HEIGHT };
  if (isGuarded && !isUncovered) {
    return (
      <Touchable onPress={() => setUncovered(true)} onLongPress={onMenu} style={[styles.album, size, styles.cover]}>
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
    <View style={[styles.album, size]}>
      {rows.map((positions) => (
        <View key={positions[0]} style={styles.row}>
          {positions.map((position) => (
            <Touchable
              key={position}
              aria-label={total === 1 ? tPhoto('photo') : tPhoto('numbered', { number: position + 1, total })}
              onPress={() => setViewed(position)}
              onLongPress={onMenu}
              style={styles.fill}
            >
              <Photo url={urls[position] ?? ''} thumbnail style={styles.fill} />
            </Touchable>
          ))}
        </View>
      ))}
      {viewed !== undefined && <PhotoViewer urls={urls} index={viewed} onClose={() => setViewed(undefined)} />}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  album: { maxWidth: '100%', gap: 2, borderRadius: corner.large, overflow: 'hidden' },
  row: { flexGrow: 1, flexDirection: 'row', gap: 2 },
  fill: { flex: 1 },
  cover: { alignItems: 'center', justifyContent: 'center', padding: spacing.sm, backgroundColor: palette.sunken },
}));
