import { configure } from '@testing-library/react-native';
import { configureGlobal } from 'fast-check';
import { setUpTests } from 'react-native-reanimated';

import { FakeWebSocket } from './fakes/webSocket';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

setUpTests();
configure({ asyncUtilTimeout: 10_000 });
configureGlobal({ seed: 1 });

Object.assign(globalThis, { WebSocket: FakeWebSocket });
beforeEach(() => {
  FakeWebSocket.instances = [];
});
