import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from './NetworkMonitor';

// NetInfo would poll a Google address; the app judges reachability by its own API instead.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const netInfoMonitor: NetworkMonitor = {
  // A null `isConnected` means unknown, which is worth a request.
  subscribe: (listener) =>
    NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
};
