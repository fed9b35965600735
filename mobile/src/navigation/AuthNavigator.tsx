import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useState, type ReactNode } from 'react';
import { createQueryClient } from '../api/createQueryClient';
import { CompleteRegistrationScreen } from '../screens/auth/CompleteRegistrationScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { SignUpScreen } from '../screens/auth/SignUpScreen';
import { VerifyCodeScreen } from '../screens/auth/VerifyCodeScreen';
import { PrivacyPolicyScreen } from '../screens/more/PrivacyPolicyScreen';
import { ProgramRulesScreen } from '../screens/more/ProgramRulesScreen';
import { useSessionStore } from '../store/SessionProvider';
import { navigationTheme } from './navigationTheme';
import type { AuthRoutes } from './routes';

const AuthStack = createNativeStackNavigator<AuthRoutes>();

export function AuthNavigator(): ReactNode {
  const [queryClient] = useState(createQueryClient);
  const { expiredPhone } = useSessionStore().getState();
  return (
    <QueryClientProvider client={queryClient}>
      <NavigationContainer theme={navigationTheme} onReady={hideSplashScreen}>
        <AuthStack.Navigator
          initialRouteName={expiredPhone ? 'SignIn' : 'SignUp'}
          screenOptions={{ headerShown: false }}
        >
          <AuthStack.Screen name="SignUp" component={SignUpScreen} />
          <AuthStack.Screen name="SignIn" component={SignInScreen} />
          <AuthStack.Screen name="VerifyCode" component={VerifyCodeScreen} />
          <AuthStack.Screen name="CompleteRegistration" component={CompleteRegistrationScreen} />
          <AuthStack.Screen name="ProgramRules" component={ProgramRulesScreen} />
          <AuthStack.Screen name="PrivacyPolicy" component={PrivacyPolicyScreen} />
        </AuthStack.Navigator>
      </NavigationContainer>
    </QueryClientProvider>
  );
}
