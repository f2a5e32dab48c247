import { type ReactElement, useState } from 'react';

import { AppProviders } from './AppProviders';
import { AppNavigation } from './routes/AppNavigation';
import type { DeviceServices } from './services/device/deviceServices';
import { createAppStore } from './shared/redux/store';

interface AppProps {
  device: DeviceServices;
  apiUrl: string;
}

export function App({ device, apiUrl }: AppProps): ReactElement {
  const [{ store, persistor }] = useState(() => createAppStore(device, apiUrl));
  return (
    <AppProviders device={device} store={store} persistor={persistor}>
      <AppNavigation />
    </AppProviders>
  );
}
