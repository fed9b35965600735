import { InstallationScreen } from '../../screens/installations/InstallationScreen';
import { InstallationsScreen } from '../../screens/installations/InstallationsScreen';
import { QueuedInstallationScreen } from '../../screens/installations/QueuedInstallationScreen';
import { RescanScreen } from '../../screens/scan/RescanScreen';
import { ScanFormScreen } from '../../screens/scan/ScanFormScreen';
import { ScanResultScreen } from '../../screens/scan/ScanResultScreen';
import { AppStack } from '../AppStack';

export const installationScreens = (
  <AppStack.Group>
    <AppStack.Screen name="ScanForm" component={ScanFormScreen} />
    <AppStack.Screen name="Rescan" component={RescanScreen} />
    <AppStack.Screen name="ScanResult" component={ScanResultScreen} />
    <AppStack.Screen name="Installations" component={InstallationsScreen} />
    <AppStack.Screen name="Installation" component={InstallationScreen} />
    <AppStack.Screen name="QueuedInstallation" component={QueuedInstallationScreen} />
  </AppStack.Group>
);
