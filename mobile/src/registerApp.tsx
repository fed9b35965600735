import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from './App';
import type { AppDependencies } from './services/dependencies';

export function registerApp(dependencies: AppDependencies): void {
  // The splash stays until the fonts and the stored session have loaded.
  void preventAutoHideAsync();
  registerRootComponent(() => <App dependencies={dependencies} />);
}
