// uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/App';
import { getApiUrl } from './src/services/device/phone/apiUrl';
import { FatalErrorBoundary } from './src/services/device/phone/FatalErrorBoundary';
import { createPhoneServices } from './src/services/device/phone/phoneServices';

const apiUrl = getApiUrl();
const device = createPhoneServices(apiUrl);

function PhoneApp() {
  return (
    <FatalErrorBoundary>
      <App device={device} apiUrl={apiUrl} />
    </FatalErrorBoundary>
  );
}

AppRegistry.registerComponent(appName, () => PhoneApp);
