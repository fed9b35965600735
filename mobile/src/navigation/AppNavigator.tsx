import { NavigationContainer } from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { useCurrentUserQuery } from '../api/currentUser';
import { AccountStateScreen } from '../screens/account/AccountStateScreen';
import { useCurrentUser } from '../store/accountContext';
import { AppStack } from './AppStack';
import { accountScreens } from './groups/accountScreens';
import { installationScreens } from './groups/installationScreens';
import { programScreens } from './groups/programScreens';
import { serviceScreens } from './groups/serviceScreens';
import { spendingScreens } from './groups/spendingScreens';
import { navigationTheme } from './navigationTheme';
import { TabNavigator } from './TabNavigator';

/** The screens of an active account exist only while the account is active. */
export function AppNavigator(): ReactNode {
  // Keeps the account state current on launch, foreground and reconnect.
  useCurrentUserQuery();
  const isActive = useCurrentUser().accountState === 'active';

  return (
    <NavigationContainer key={String(isActive)} theme={navigationTheme} onReady={hideSplashScreen}>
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
      </AppStack.Navigator>
    </NavigationContainer>
  );
}
