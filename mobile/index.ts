import { registerApp } from './src/registerApp';
import { crashlyticsReporter } from './src/services/crashReports/crashlyticsReporter';
import { configureMapboxMap } from './src/services/map/mapboxMap';
import { nativeDevice } from './src/services/nativeDevice';
import { expoPushGateway } from './src/services/push/expoPushGateway';

const apiOrigin = process.env.EXPO_PUBLIC_API_ORIGIN;
if (!apiOrigin) throw new Error('EXPO_PUBLIC_API_ORIGIN must be set when the app is bundled');
const mapboxToken = process.env.EXPO_PUBLIC_MAPBOX_TOKEN;

registerApp({
  ...nativeDevice,
  apiOrigin,
  crashReporter: crashlyticsReporter,
  pushGateway: expoPushGateway,
  LocationMap: mapboxToken ? configureMapboxMap(mapboxToken) : null,
});
