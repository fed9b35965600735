import { randomUUID } from 'node:crypto';
import { View } from 'react-native';
import { createFakePushGateway } from '../dev/createFakePushGateway';

function createPermissionGate(service = {}) {
  const gate = {
    ...service,
    permission: 'granted',
    getPermission: async () => gate.permission,
    requestPermission: jest.fn(async () => gate.permission),
  };
  return gate;
}

/** A phone in memory. Its storage outlives an app restart within one test. */
export function createFakeDevice() {
  const state = { isDiskFull: false, isConnected: true };
  const storedValues = new Map();
  const storedPhotos = new Map();
  const networkListeners = new Set();

  function assertDiskSpace() {
    if (state.isDiskFull) throw new Error('No space left on device');
  }

  return {
    storedValues,
    storedPhotos,
    setDiskFull(isDiskFull) {
      state.isDiskFull = isDiskFull;
    },
    setConnected(isConnected) {
      state.isConnected = isConnected;
      networkListeners.forEach((listener) => listener(isConnected));
    },

    storage: {
      getAllKeys: async () => [...storedValues.keys()],
      getItem: async (key) => storedValues.get(key) ?? null,
      removeItem: async (key) => void storedValues.delete(key),
      async setItem(key, value) {
        assertDiskSpace();
        storedValues.set(key, value);
      },
    },
    photoStorage: {
      async savePhoto(uri) {
        assertDiskSpace();
        const photoName = `${randomUUID()}.jpg`;
        storedPhotos.set(photoName, uri);
        return photoName;
      },
      getUri: (photoName) => `file:///documents/${photoName}`,
      getUploadFile: (photoName) => new Blob([storedPhotos.get(photoName)]),
      hasPhoto: (photoName) => storedPhotos.has(photoName),
      deletePhoto: (photoName) => storedPhotos.delete(photoName),
    },
    photoPicker: {
      pickPhotos: jest.fn(async () => ['file:///cache/photo.jpg']),
      recoverPendingPhotos: jest.fn(async () => []),
    },
    scanner: Object.assign(createPermissionGate(), {
      CameraPreview: (props) => <View testID="camera" {...props} />,
    }),
    locationProvider: Object.assign(createPermissionGate(), {
      getCoordinates: jest.fn(async () => ({ lat: 41, lng: 71.67 })),
    }),
    linkOpener: {
      canOpenUrl: jest.fn(async () => false),
      openUrl: jest.fn(async () => true),
      openSettings: jest.fn(),
    },
    networkMonitor: {
      subscribe(listener) {
        networkListeners.add(listener);
        listener(state.isConnected);
        return () => networkListeners.delete(listener);
      },
    },
    pushGateway: createPermissionGate(createFakePushGateway()),
    LocationMap: (props) => <View testID="map" {...props} />,
    haptics: { signalSuccess: jest.fn() },
    crashReporter: { reportError: jest.fn() },
    generateUuid: () => randomUUID(),
  };
}
