import { createContext } from 'react';
import { useRequiredContext } from '../hooks/useRequiredContext';
import type { CrashReporter } from './crashReports/CrashReporter';
import type { Haptics } from './haptics/Haptics';
import type { LinkOpener } from './linking/LinkOpener';
import type { LocationProvider } from './location/LocationProvider';
import type { LocationMap } from './map/LocationMap';
import type { NetworkMonitor } from './network/NetworkMonitor';
import type { PhotoPicker } from './photos/PhotoPicker';
import type { PhotoStorage } from './photos/PhotoStorage';
import type { PushGateway } from './push/PushGateway';
import type { Scanner } from './scanner/Scanner';
import type { KeyValueStorage } from './storage/KeyValueStorage';

/** The phone's own hardware and storage. */
export interface Device {
  storage: KeyValueStorage;
  photoStorage: PhotoStorage;
  photoPicker: PhotoPicker;
  scanner: Scanner;
  locationProvider: LocationProvider;
  linkOpener: LinkOpener;
  networkMonitor: NetworkMonitor;
  haptics: Haptics;
  generateUuid(): string;
}

/** What an entry point passes to the app. */
export interface AppDependencies extends Device {
  apiOrigin: string;
  crashReporter: CrashReporter;
  pushGateway: PushGateway;
  /** Null in a build without a Mapbox token. */
  LocationMap: LocationMap | null;
}

export const DependenciesContext = createContext<AppDependencies | null>(null);

export function useDependencies(): AppDependencies {
  return useRequiredContext(DependenciesContext, 'DependenciesContext');
}
