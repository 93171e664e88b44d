import { WATER_ZOOM, type RegionMap } from '@hanin/contract/maps';
import { Image } from 'expo-image';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Text as SvgText } from 'react-native-svg';
import { spacing } from '@/theme/metrics';
import { themedStyles, usePalette } from '@/theme/styles';
import { Text } from '../Text';
import { metresPerPixel, pointOf, scaleBar, tilesInView, type Camera, type Size } from './geometry';
import { LABEL_SIZE, placeLabels, type NamedPlace } from './labels';
import type { PlaceMapProps } from './types';

const RING_KM = [2, 5, 10, 20];

interface Props extends Pick<PlaceMapProps, 'city' | 'area' | 'pin'> {
  /** Until it has loaded, only the centre, the rings around it and the place are drawn. */
  map: RegionMap | undefined;
  places: NamedPlace[];
  camera: Camera;
  frame: Size;
}

/** The map's layers: sea, distance rings and names, then the operator's tiles if any, then the place and the scale. */
export function MapDrawing({ map, places, camera, frame, city, area, pin }: Props): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const layer = {
    ...frame,
    viewBox: `${-frame.width / 2} ${-frame.height / 2} ${frame.width} ${frame.height}`,
    style: StyleSheet.absoluteFill,
  };
  const pixels = (metres: number): number => metres / metresPerPixel(camera);
  const centre = pointOf(camera, city);
  const spot = pointOf(camera, pin ?? area ?? city);
  const scale = scaleBar(camera);
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.untouchable]}>
      <Svg {...layer}>
        <G transform={`translate(${centre.x} ${centre.y})`}>
          {!!map?.water && (
            <Path
              d={map.water}
              fillRule="evenodd"
              fill={palette.sea}
              transform={`scale(${2 ** (camera.zoom - WATER_ZOOM)})`}
            />
          )}
          {RING_KM.map((km) => (
            <Circle key={km} r={pixels(km * 1000)} fill="none" stroke={palette.outline} strokeDasharray="2 5" />
          ))}
        </G>
        {placeLabels(places, camera, frame, pin).map(({ name, lat, lng, x, y, isCentre }) => (
          <Fragment key={`${name} ${lat} ${lng}`}>
            <Circle cx={x} cy={y} r={isCentre ? 3.5 : 1.5} fill={isCentre ? palette.text : palette.muted} />
            <SvgText
              x={x}
              y={y + 15}
              textAnchor="middle"
              fontFamily="sans-serif"
              fontSize={LABEL_SIZE}
              fontWeight={isCentre ? '700' : '400'}
              fill={isCentre ? palette.text : palette.muted}
            >
              {name}
            </SvgText>
          </Fragment>
        ))}
      </Svg>
      {map?.tiles &&
        tilesInView(map.tiles.url, camera, frame).map(({ uri, ...box }) => (
          <Image key={uri} source={{ uri }} alt="" accessibilityLabel="" style={[styles.tile, box]} />
        ))}
      <Svg {...layer}>
        <G transform={`translate(${spot.x} ${spot.y})`}>
          {pin && (
            <Path testID="map-pin" d="M0 0Q-11-13-11-20a11 11 0 0 1 22 0Q11-13 0 0z" fill={palette.accentStrong} />
          )}
          {pin && <Circle cy={-20} r={4} fill={palette.card} />}
          {!pin && area && (
            <Circle r={pixels(area.radiusM)} fill={palette.accent} fillOpacity={0.18} stroke={palette.accent} />
          )}
        </G>
      </Svg>
      <View style={styles.footer}>
        <View style={styles.note}>
          <View style={[styles.ruler, { width: scale.width }]} />
          <Text allowFontScaling={false} tone="muted" style={styles.small}>
            {scale.label}
          </Text>
        </View>
        <Text allowFontScaling={false} tone="muted" style={[styles.note, styles.small, styles.credit]}>
          {map?.tiles?.credit || 'GeoNames'}
        </Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  untouchable: { pointerEvents: 'none' },
  tile: { position: 'absolute' },
  footer: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    bottom: spacing.xs,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: spacing.xs,
    backgroundColor: palette.sunken,
  },
  ruler: { height: 5, borderWidth: 1, borderTopWidth: 0, borderColor: palette.muted },
  small: { fontSize: 10, lineHeight: 16 },
  credit: { flexShrink: 1 },
}));
