import AsyncStorage from '@react-native-async-storage/async-storage';

import { storage } from './storage';

jest.mock('@react-native-async-storage/async-storage', () => ({}));

test('uses the default instance, which iOS excludes from backups', () => {
  expect(storage).toBe(AsyncStorage);
});
