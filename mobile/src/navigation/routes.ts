import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { CodeRequest } from '../api/auth';

export type AuthRoutes = {
  SignUp: undefined;
  SignIn: undefined;
  VerifyCode: { request: CodeRequest; resendAfterSeconds: number };
  CompleteRegistration: { phone: string; code: string };
  ProgramRules: undefined;
  PrivacyPolicy: undefined;
};

export type TabRoutes = {
  Home: undefined;
  Scan: undefined;
  Service: undefined;
  Wallet: undefined;
  More: undefined;
};

export type AppRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  AccountState: undefined;

  ScanForm: { rescannedSerial: string } | undefined;
  Rescan: undefined;
  ScanResult: { clientId: string };
  Installations: undefined;
  Installation: { id: string };
  QueuedInstallation: { clientId: string };

  Cards: undefined;
  RequestPayout: undefined;
  Payout: { id: string };
  Adjustment: { id: string };
  Gifts: undefined;
  Gift: { id: string };
  GiftOrders: undefined;
  GiftOrder: { id: string };

  ServiceRequest: { id: string };
  CompleteServiceRequest: { id: string };
  Notifications: undefined;

  Leaderboard: undefined;
  MonthlyReport: undefined;
  Catalogue: undefined;
  News: undefined;
  NewsItem: { id: string };
  Promo: { id: string };

  Profile: undefined;
  /** `serial` starts the message with the installation that it is about. */
  SupportChat: { serial?: string } | undefined;
  ProgramRules: undefined;
  PrivacyPolicy: undefined;
  DeleteAccount: undefined;
};

export type AuthScreenProps<Name extends keyof AuthRoutes> = NativeStackScreenProps<
  AuthRoutes,
  Name
>;
export type AppScreenProps<Name extends keyof AppRoutes> = NativeStackScreenProps<AppRoutes, Name>;

export function useAppNavigation(): NativeStackNavigationProp<AppRoutes> {
  return useNavigation<NativeStackNavigationProp<AppRoutes>>();
}
