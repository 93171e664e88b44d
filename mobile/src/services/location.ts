import type { Coordinates } from '@hanin/contract/regions';
import * as Location from 'expo-location';

/** The device's rough position, or null if it is denied or unknown. It never leaves the device. */
export async function roughPosition(): Promise<Coordinates | null> {
  try {
    if (!(await Location.requestForegroundPermissionsAsync()).granted) return null;
    const { coords } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low });
    return { lat: coords.latitude, lng: coords.longitude };
  } catch {
    return null;
  }
}
