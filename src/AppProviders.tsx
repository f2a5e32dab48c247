import './locales/i18n';

import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import type { Persistor } from 'redux-persist';
import { PersistGate } from 'redux-persist/integration/react';

import { RecoveryScreen } from './components/common/RecoveryScreen';
import { DeviceContext } from './services/device/DeviceContext';
import type { DeviceServices } from './services/device/deviceServices';
import type { AppStore } from './shared/redux/store';
import { darkTheme, lightTheme, ThemeContext } from './styles/theme';

interface AppProvidersProps {
  device: DeviceServices;
  store: AppStore;
  persistor: Persistor;
  children: ReactNode;
}

export function AppProviders({
  device,
  store,
  persistor,
  children,
}: AppProvidersProps): ReactElement {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <DeviceContext value={device}>
          <ThemeContext value={theme}>
            <ErrorBoundary
              FallbackComponent={RecoveryScreen}
              onError={error => device.crashReporter.recordError(error)}
            >
              <StoreProvider store={store}>
                <PersistGate persistor={persistor}>{children}</PersistGate>
              </StoreProvider>
            </ErrorBoundary>
          </ThemeContext>
        </DeviceContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
