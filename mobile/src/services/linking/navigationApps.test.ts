import { Platform } from 'react-native';
import { listInstalledNavigationApps } from './navigationApps';

const DESTINATION = { lat: 41.2995, lng: 69.2401 };

const PLATFORM_URLS = {
  android: [['defaultNavigator', 'google.navigation:q=41.2995,69.2401&mode=d']],
  ios: [
    ['googleMaps', 'comgooglemaps://?daddr=41.2995,69.2401&directionsmode=driving'],
    ['appleMaps', 'maps://?daddr=41.2995,69.2401&dirflg=d'],
  ],
};

it.each([
  ['yandexNavigator', 'yandexnavi://build_route_on_map?lat_to=41.2995&lon_to=69.2401'],
  ['yandexMaps', 'yandexmaps://maps.yandex.com/?rtext=~41.2995,69.2401&rtt=auto'],
  ['twoGis', 'dgis://2gis.ru/directions/tab/car/points/%7C69.2401,41.2995'],
  ['waze', 'waze://?ll=41.2995,69.2401&navigate=yes'],
  ...PLATFORM_URLS[Platform.OS],
])('lists only %s when only its scheme opens', async (id, routeUrl) => {
  const linkOpener = { canOpenUrl: async (url) => url.split(':')[0] === routeUrl.split(':')[0] };

  expect(await listInstalledNavigationApps(linkOpener, DESTINATION)).toEqual([{ id, routeUrl }]);
});

it.each([
  ['only a browser is installed', async (url) => url.startsWith('http')],
  ['the probes are rejected', () => Promise.reject(new Error('Scheme is not declared'))],
])('lists no app when %s', async (_condition, canOpenUrl) => {
  expect(await listInstalledNavigationApps({ canOpenUrl }, DESTINATION)).toEqual([]);
});
