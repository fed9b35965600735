import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/ErrorBoundary';
import { ToastProvider } from './components/ToastProvider';
import { FONT_ASSETS } from './constants/typography';
import { i18n } from './i18n/i18n';
import { RootNavigator } from './navigation/RootNavigator';
import { DependenciesContext, type AppDependencies } from './services/dependencies';
import { SessionProvider } from './store/SessionProvider';

export function App({ dependencies }: { dependencies: AppDependencies }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  // After a font error the app is still usable with the system font.
  if (!areFontsLoaded && !fontError) return null;

  return (
    <DependenciesContext value={dependencies}>
      <I18nextProvider i18n={i18n}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ErrorBoundary crashReporter={dependencies.crashReporter}>
            <SessionProvider>
              <ToastProvider>
                <RootNavigator />
              </ToastProvider>
            </SessionProvider>
          </ErrorBoundary>
        </SafeAreaProvider>
      </I18nextProvider>
    </DependenciesContext>
  );
}
