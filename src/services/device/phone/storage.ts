import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '../keyValueStorage';

/** Only the default instance is excluded from iCloud backups; `createAsyncStorage` instances are not. */
export const storage: KeyValueStorage = AsyncStorage;
