import * as Location from 'expo-location';
import { expoLocationProvider } from './expoLocationProvider';

jest.mock('expo-location');

it('uses a recent position without waiting for a new fix', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue({
    coords: { latitude: 41, longitude: 71.67 },
  });

  expect(await expoLocationProvider.getCoordinates()).toEqual({ lat: 41, lng: 71.67 });
});

it('returns null when location services are off', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

  expect(await expoLocationProvider.getCoordinates()).toBeNull();
});
