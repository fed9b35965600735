import { useAppNavigation, type TabRoutes } from './routes';

/** Closes every pushed screen and selects a tab. */
export function useOpenTab(): (tab: keyof TabRoutes) => void {
  const navigation = useAppNavigation();
  return (tab) => navigation.navigate('Tabs', { screen: tab }, { pop: true });
}
