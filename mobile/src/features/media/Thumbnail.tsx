import { spotSquareSvg, type SpotName } from '@hanin/contract/drawings/spots';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Drawing } from '@/components/Drawing';
import { corner, THUMBNAIL } from '@/theme/metrics';
import { useScheme } from '@/theme/styles';
import { Photo } from './Photo';

/** The square picture at the start of a row: the item's photo, or else a drawing. Meetups use `Cover`. */
export function Thumbnail({ url, drawing }: { url?: string | null; drawing: SpotName }): ReactElement {
  const scheme = useScheme();
  return url ? (
    <Photo url={url} thumbnail style={styles.square} />
  ) : (
    <Drawing svg={spotSquareSvg(drawing, scheme)} style={styles.square} />
  );
}

const styles = StyleSheet.create({ square: { width: THUMBNAIL, height: THUMBNAIL, borderRadius: corner.large } });
