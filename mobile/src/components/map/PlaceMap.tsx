import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Circle, Marker, type LatLng } from 'react-native-maps';
import { defineStrings, useStrings } from '@/i18n/strings';
import { corner } from '@/theme/metrics';
import { usePalette } from '@/theme/styles';
import { Toggle } from '../form/Toggle';
import { MAP_HEIGHT, type PlaceMapProps } from './types';

const strings = defineStrings({
  useCentre: ['{city} 중심으로 표시하기', 'Mark it at the centre of {city}'],
  noMap: [
    '이 기기에서는 지도를 열 수 없어요. 장소 이름을 자세히 써 주세요.',
    'Maps are unavailable on this device. Describe the place fully in its name.',
  ],
});

const toLatLng = ({ lat, lng }: { lat: number; lng: number }): LatLng => ({ latitude: lat, longitude: lng });

export function PlaceMap({ label, city, area, pin, onPick }: PlaceMapProps): ReactElement | null {
  const t = useStrings(strings);
  const palette = usePalette();
  // Google's map crashes the app when it is opened without a key.
  if (Platform.OS === 'android' && !Constants.expoConfig?.extra?.hasGoogleMapsKey) {
    return onPick ? (
      <Toggle
        label={t('useCentre', { city: city.name })}
        hint={t('noMap')}
        value={!!pin}
        onChange={() => onPick(city)}
      />
    ) : null;
  }
  const span = pin || area ? 0.02 : 0.15;
  const view = { ...toLatLng(pin ?? area ?? city), latitudeDelta: span, longitudeDelta: span };
  const pick = ({ nativeEvent: { coordinate } }: { nativeEvent: { coordinate: LatLng } }): void =>
    onPick?.({ lat: coordinate.latitude, lng: coordinate.longitude });
  return (
    <View
      accessible={!onPick}
      aria-label={label}
      style={[
        styles.frame,
        { height: onPick ? MAP_HEIGHT.picking : MAP_HEIGHT.shown, pointerEvents: onPick ? 'auto' : 'none' },
      ]}
    >
      <MapView
        key={city.name}
        style={StyleSheet.absoluteFill}
        {...(onPick ? { initialRegion: view } : { region: view })}
        toolbarEnabled={false}
        onPress={pick}
        onPoiClick={pick}
      >
        {pin ? (
          <Marker coordinate={toLatLng(pin)} pinColor={palette.accent} />
        ) : (
          area && (
            <Circle
              center={toLatLng(area)}
              radius={area.radiusM}
              strokeColor={palette.accent}
              fillColor={`${palette.accent}33`}
            />
          )
        )}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { borderRadius: corner.large, overflow: 'hidden' } });
