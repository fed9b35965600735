import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import type { CrashReporter } from './CrashReporter';

// A build without Firebase configuration files has no default app, and `getCrashlytics` throws.
// Creating the instance at start-up installs Crashlytics's handler for uncaught errors.
const crashlytics = getApps().length > 0 ? getCrashlytics() : null;

export const crashlyticsReporter: CrashReporter = {
  reportError(error) {
    if (!crashlytics) return;
    recordError(crashlytics, error instanceof Error ? error : new Error(String(error)));
  },
};
