import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Device } from '../../src/services/dependencies';
import type { NetworkMonitor } from '../../src/services/network/NetworkMonitor';
import type { PermissionGate, PermissionState } from '../../src/services/permissions';
import { browserPhotoStorage } from './browserPhotoStorage';
import { drawSamplePhoto } from './drawSamplePhoto';
import { FakeCameraPreview } from './FakeCameraPreview';
import { fakeLinkOpener } from './fakeLinkOpener';

const NAMANGAN_CENTRE = { lat: 40.9983, lng: 71.6726 };

/** Open the preview with `?deny=camera,photos,location` to see the states without a permission. */
function isDenied(permissionName: 'camera' | 'photos' | 'location'): boolean {
  return new URLSearchParams(window.location.search).get('deny')?.includes(permissionName) ?? false;
}

function createPermissionGate(permissionName: 'camera' | 'location'): PermissionGate {
  const getPermission = async (): Promise<PermissionState> =>
    isDenied(permissionName) ? 'blocked' : 'granted';
  return { getPermission, requestPermission: getPermission };
}

const networkMonitor: NetworkMonitor = {
  subscribe(listener) {
    const reportState = (): void => listener(navigator.onLine);
    const abortController = new AbortController();
    window.addEventListener('online', reportState, { signal: abortController.signal });
    window.addEventListener('offline', reportState, { signal: abortController.signal });
    reportState();
    return () => abortController.abort();
  },
};

export const browserDevice: Device = {
  storage: AsyncStorage,
  photoStorage: browserPhotoStorage,
  photoPicker: {
    pickPhotos: async () => (isDenied('photos') ? 'permissionDenied' : [drawSamplePhoto()]),
    recoverPendingPhotos: async () => [],
  },
  scanner: { ...createPermissionGate('camera'), CameraPreview: FakeCameraPreview },
  locationProvider: {
    ...createPermissionGate('location'),
    getCoordinates: async () => NAMANGAN_CENTRE,
  },
  linkOpener: fakeLinkOpener,
  networkMonitor,
  haptics: { signalSuccess: () => console.debug('Haptic: success') },
  generateUuid: () => crypto.randomUUID(),
};
