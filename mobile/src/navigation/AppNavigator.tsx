import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { useCurrentUserQuery } from '../api/currentUser';
import { useLiveUpdates } from '../api/useLiveUpdates';
import { AccountStateScreen } from '../screens/account/AccountStateScreen';
import { NotificationsScreen } from '../screens/notifications/NotificationsScreen';
import { useNotificationHandling } from '../screens/notifications/useNotificationHandling';
import { usePushRegistration } from '../screens/notifications/usePushRegistration';
import { useCurrentUser } from '../store/accountContext';
import { AppStack } from './AppStack';
import { accountScreens } from './groups/accountScreens';
import { installationScreens } from './groups/installationScreens';
import { programScreens } from './groups/programScreens';
import { serviceScreens } from './groups/serviceScreens';
import { spendingScreens } from './groups/spendingScreens';
import { navigationTheme } from './navigationTheme';
import type { AppRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

/** The screens of an active account exist only while the account is active. */
export function AppNavigator(): ReactNode {
  // Keeps the account state current on launch, foreground and reconnect.
  useCurrentUserQuery();
  const isActive = useCurrentUser().accountState === 'active';
  const navigationRef = useNavigationContainerRef<AppRoutes>();
  const openTappedNotification = useNotificationHandling(navigationRef);
  usePushRegistration();
  useLiveUpdates();

  function handleReady(): void {
    openTappedNotification();
    hideSplashScreen();
  }

  return (
    <NavigationContainer
      key={String(isActive)}
      ref={navigationRef}
      theme={navigationTheme}
      onReady={handleReady}
    >
      <AppStack.Navigator screenOptions={{ headerShown: false }}>
        {isActive ? (
          <>
            <AppStack.Screen name="Tabs" component={TabNavigator} />
            {installationScreens}
            {spendingScreens}
            {serviceScreens}
            {programScreens}
          </>
        ) : (
          <AppStack.Screen name="AccountState" component={AccountStateScreen} />
        )}
        {accountScreens}
        <AppStack.Screen name="Notifications" component={NotificationsScreen} />
      </AppStack.Navigator>
    </NavigationContainer>
  );
}
