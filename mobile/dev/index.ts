import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { registerApp } from '../src/registerApp';
import type { Device } from '../src/services/dependencies';
import { createFakePushGateway } from './createFakePushGateway';
import { FakeMap } from './FakeMap';

const API_PORT = 4000;

/** Loads only one of the two modules: the device libraries fail on import in a browser. */
function loadDevice(): Device {
  return Platform.OS === 'web'
    ? require('./browser/browserDevice').browserDevice
    : require('../src/services/nativeDevice').nativeDevice;
}

/** The API runs on the computer that serves the bundle. End-to-end tests pass `?apiPort=`. */
function getApiOrigin(): string {
  if (Platform.OS !== 'web')
    return `http://${Constants.expoConfig?.hostUri?.split(':')[0]}:${API_PORT}`;
  const { hostname, searchParams } = new URL(window.location.href);
  return `http://${hostname}:${searchParams.get('apiPort') ?? API_PORT}`;
}

registerApp({
  ...loadDevice(),
  apiOrigin: getApiOrigin(),
  crashReporter: { reportError: (error) => console.error('Crash report:', error) },
  pushGateway: createFakePushGateway(),
  LocationMap: FakeMap,
});
