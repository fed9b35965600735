import * as Location from 'expo-location';
import { convertPermission } from '../permissions';
import type { LocationProvider } from './LocationProvider';

const MAX_POSITION_AGE_MS = 2 * 60 * 1000;

async function findPosition(): Promise<Location.LocationObject | null> {
  try {
    return (
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
      (await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.Balanced,
        mayShowUserSettingsDialog: false,
      }))
    );
  } catch {
    // Both platforms reject when location services are off or no provider has a fix.
    return null;
  }
}

export const expoLocationProvider: LocationProvider = {
  getPermission: () => Location.getForegroundPermissionsAsync().then(convertPermission),
  requestPermission: () => Location.requestForegroundPermissionsAsync().then(convertPermission),
  async getCoordinates() {
    const position = await findPosition();
    return position && { lat: position.coords.latitude, lng: position.coords.longitude };
  },
};
