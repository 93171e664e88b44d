import { mapRoutes } from '@hanin/contract/maps';
import { DAY } from '@hanin/contract/time';
import { useState, type ReactElement } from 'react';
import { Platform, View, type ViewStyle } from 'react-native';
import { useLanguage } from '@/i18n/language';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useApi } from '@/lib/queries';
import { corner, spacing } from '@/theme/metrics';
import { themedStyles } from '@/theme/styles';
import { Icon } from '../Icon';
import { IconButton, OverPictureContext } from '../IconButton';
import { movedCamera, placeAt, type Camera, type Point } from './geometry';
import { zoomWithBearings, type NamedPlace } from './labels';
import { MapDrawing } from './MapDrawing';
import { MAP_HEIGHT, type PlaceMapProps } from './types';
import { MIDDLE, useMapControls } from './useMapControls';

const strings = defineStrings({
  centre: ['{city} 중심', '{city} centre'],
  zoomIn: ['지도 확대', 'Zoom in'],
  zoomOut: ['지도 축소', 'Zoom out'],
  recentre: ['도시 중심 보기', 'Show the city centre'],
});

const FIRST_ZOOM = { wholeCity: 11, neighbourhood: 12.5, streets: 15 };

/** The app's own map, for the web and for Android without a key. It needs nothing but our server. */
export function OutlineMap({ label, city, area, pin, onPick }: PlaceMapProps): ReactElement {
  const styles = useStyles();
  const t = useStrings(strings);
  const isKorean = useLanguage() === 'ko';
  const map = useApi(mapRoutes.region, { query: { regionId: city.id } }, { staleTime: DAY }).data;
  const [width, setWidth] = useState(0);
  const frame = { width, height: onPick ? MAP_HEIGHT.picking : MAP_HEIGHT.shown };
  const places: NamedPlace[] = [
    { lat: city.lat, lng: city.lng, name: t('centre', { city: city.name }), isCentre: true },
    ...(map?.labels ?? []).map(({ nameKo, ...place }) => (isKorean && nameKo ? { ...place, name: nameKo } : place)),
  ];

  // The camera follows the place until the member touches the map.
  const [chosenCamera, setCamera] = useState<Camera>();
  const focus = pin ?? area ?? city;
  function firstZoom(): number {
    if (pin && map?.tiles) return FIRST_ZOOM.streets;
    const closest = onPick ? FIRST_ZOOM.wholeCity : FIRST_ZOOM.neighbourhood;
    return map?.labels.length ? zoomWithBearings(places, focus, frame, closest) : closest;
  }
  const camera = chosenCamera ?? { centre: focus, zoom: firstZoom() };
  const move = (to: Point, levels: number): void => setCamera((before = camera) => movedCamera(before, to, levels));
  const controls = useMapControls(frame, move, (point) => {
    setCamera(camera);
    onPick?.(placeAt(camera, point));
  });

  return (
    <View
      style={[styles.frame, { height: frame.height }]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <View
        accessible
        aria-label={label}
        {...(onPick ? { ...controls, role: 'application', tabIndex: 0 } : { role: 'img' })}
        style={[styles.surface, onPick && styles.movable]}
      >
        {width > 0 && <MapDrawing {...{ map, places, camera, frame, city, area, pin }} />}
      </View>
      {onPick && (
        <OverPictureContext value>
          {chosenCamera && (
            <View style={styles.crosshair}>
              <Icon name="add-outline" tone="muted" />
            </View>
          )}
          <View style={styles.buttons}>
            <IconButton icon="add" label={t('zoomIn')} onPress={() => move(MIDDLE, 1)} />
            <IconButton icon="remove" label={t('zoomOut')} onPress={() => move(MIDDLE, -1)} />
            <IconButton
              icon="business-outline"
              label={t('recentre')}
              onPress={() => setCamera({ centre: city, zoom: FIRST_ZOOM.wholeCity })}
            />
          </View>
        </OverPictureContext>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: { borderRadius: corner.large, backgroundColor: palette.sunken },
  surface: { flex: 1, overflow: 'hidden', borderRadius: corner.large, outlineOffset: 2 },
  movable: Platform.select({
    web: { touchAction: 'none', userSelect: 'none', cursor: 'pointer' } as ViewStyle,
    default: {},
  }),
  crosshair: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  buttons: { position: 'absolute', top: spacing.xs, right: spacing.xs },
}));
