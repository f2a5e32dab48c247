import NetInfo, {
  type NetInfoState,
  NetInfoStateType,
} from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { ConnectivityService } from '../connectivity';

/**
 * An undetermined state counts as online. NetInfo reports `isInternetReachable`
 * as null during its first check, and as false while `type` is unknown.
 */
function isOnline(state: NetInfoState): boolean {
  return (
    state.type === NetInfoStateType.unknown ||
    (state.isConnected && state.isInternetReachable !== false)
  );
}

export function createConnectivity(apiUrl: string): ConnectivityService {
  // The default reachabilityUrl is a Google server.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    // Any status proves the connection. A proxy's 502 or 429 is a server error, not "Offline".
    reachabilityTest: async () => true,
    useNativeReachability: false,
  });

  return {
    subscribe(listener) {
      let lastReported: boolean | undefined;
      const unsubscribe = NetInfo.addEventListener(state => {
        if (isOnline(state) !== lastReported) {
          lastReported = isOnline(state);
          listener(lastReported);
        }
      });
      // iOS delivers no network changes to a suspended app.
      const appStateSubscription = AppState.addEventListener(
        'change',
        appState => {
          if (appState === 'active') {
            NetInfo.refresh();
          }
        },
      );
      return () => {
        unsubscribe();
        appStateSubscription.remove();
      };
    },
  };
}
