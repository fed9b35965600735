import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { AppRoutes } from './routes';

export const AppStack = createNativeStackNavigator<AppRoutes>();
