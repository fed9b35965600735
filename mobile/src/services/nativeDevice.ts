import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import type { Device } from './dependencies';
import { expoHaptics } from './haptics/expoHaptics';
import { expoLinkOpener } from './linking/expoLinkOpener';
import { expoLocationProvider } from './location/expoLocationProvider';
import { netInfoMonitor } from './network/netInfoMonitor';
import { documentPhotoStorage } from './photos/documentPhotoStorage';
import { expoPhotoPicker } from './photos/expoPhotoPicker';
import { expoScanner } from './scanner/expoScanner';

export const nativeDevice: Device = {
  storage: AsyncStorage,
  photoStorage: documentPhotoStorage,
  photoPicker: expoPhotoPicker,
  scanner: expoScanner,
  locationProvider: expoLocationProvider,
  linkOpener: expoLinkOpener,
  networkMonitor: netInfoMonitor,
  haptics: expoHaptics,
  generateUuid: randomUUID,
};
