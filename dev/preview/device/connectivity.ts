import type { ConnectivityService } from '../../../src/services/device/connectivity';
import { getPreviewState, subscribeToPreviewValue } from '../previewStore';

export const connectivity: ConnectivityService = {
  subscribe(listener) {
    function reportState() {
      listener(navigator.onLine && !getPreviewState().isOffline);
    }
    reportState();
    window.addEventListener('online', reportState);
    window.addEventListener('offline', reportState);
    const unsubscribe = subscribeToPreviewValue('isOffline', reportState);
    return () => {
      window.removeEventListener('online', reportState);
      window.removeEventListener('offline', reportState);
      unsubscribe();
    };
  },
};
