import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Circle, Marker, type LatLng } from 'react-native-maps';
import { corner } from '@/theme/metrics';
import { usePalette } from '@/theme/styles';
import { OutlineMap } from './OutlineMap';
import { MAP_HEIGHT, type PlaceMapProps } from './types';

const toLatLng = ({ lat, lng }: { lat: number; lng: number }): LatLng => ({ latitude: lat, longitude: lng });

export function PlaceMap(props: PlaceMapProps): ReactElement {
  const { label, city, area, pin, onPick } = props;
  const palette = usePalette();
  // Google's map crashes the app when it is opened without a key.
  if (Platform.OS === 'android' && !Constants.expoConfig?.extra?.hasGoogleMapsKey) {
    return <OutlineMap key={city.id} {...props} />;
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
