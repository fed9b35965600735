import { Platform } from 'react-native';
import type { Coordinates } from '../location/LocationProvider';
import type { LinkOpener } from './LinkOpener';
import routeUrlTemplates from './routeUrlTemplates.json';

/** Waze and others also claim Google Maps's Android scheme, hence `defaultNavigator`. */
type NavigationAppId = keyof typeof routeUrlTemplates.android | keyof typeof routeUrlTemplates.ios;

export interface NavigationApp {
  id: NavigationAppId;
  routeUrl: string;
}

export async function listInstalledNavigationApps(
  linkOpener: LinkOpener,
  { lat, lng }: Coordinates,
): Promise<NavigationApp[]> {
  const templateById = Platform.OS === 'ios' ? routeUrlTemplates.ios : routeUrlTemplates.android;
  const apps = Object.entries(templateById).map(([id, template]) => ({
    id: id as NavigationAppId,
    routeUrl: template.replace('{lat}', String(lat)).replace('{lng}', String(lng)),
  }));
  // iOS rejects the probe of a scheme that the build does not declare.
  const probes = await Promise.allSettled(apps.map((app) => linkOpener.canOpenUrl(app.routeUrl)));
  const installedFlags = probes.map((probe) => probe.status === 'fulfilled' && probe.value);
  return apps.filter((_app, index) => installedFlags[index]);
}

export function createBrowserRouteUrl({ lat, lng }: Coordinates): string {
  return `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}&travelmode=driving`;
}
