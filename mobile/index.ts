import { registerApp } from './src/registerApp';
import { crashlyticsReporter } from './src/services/crashReports/crashlyticsReporter';
import { nativeDevice } from './src/services/nativeDevice';

const apiOrigin = process.env.EXPO_PUBLIC_API_ORIGIN;
if (!apiOrigin) throw new Error('EXPO_PUBLIC_API_ORIGIN must be set when the app is bundled');

registerApp({ ...nativeDevice, apiOrigin, crashReporter: crashlyticsReporter });
