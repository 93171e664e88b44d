import { lazy, Suspense, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAfterFirstFrame } from '@/lib/useAfterFirstFrame';
import { corner } from '@/theme/metrics';
import { usePalette } from '@/theme/styles';
import { MAP_HEIGHT, type PlaceMapProps } from './types';

// Without a connection the map's code may not load. The frame then stays empty.
const OutlineMap = lazy<(props: PlaceMapProps) => ReactElement | null>(() =>
  import('./OutlineMap').catch(() => ({ default: () => null })),
);

export function PlaceMap(props: PlaceMapProps): ReactElement {
  const height = props.onPick ? MAP_HEIGHT.picking : MAP_HEIGHT.shown;
  const isPageDrawn = useAfterFirstFrame();
  return (
    <View style={{ height, borderRadius: corner.large, overflow: 'hidden', backgroundColor: usePalette().warm }}>
      <Suspense>{isPageDrawn && <OutlineMap {...props} />}</Suspense>
    </View>
  );
}
