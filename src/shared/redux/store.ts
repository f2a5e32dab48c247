import {
  combineReducers,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';

import { baseApi } from '../../services/api/baseApi';
import { createHttpClient } from '../../services/api/httpClient';
import { createTokenCache } from '../../services/api/tokenCache';
import type { DeviceServices } from '../../services/device/deviceServices';
import type { KeyValueStorage } from '../../services/device/keyValueStorage';
import { cacheSlice } from './cacheSlice';
import { calibrationSlice } from './calibrationSlice';
import { connectivitySlice } from './connectivitySlice';
import type { StoreDependencies } from './dependencies';
import { guidanceSlice } from './guidanceSlice';
import { sessionSlice } from './sessionSlice';
import { endSession } from './sessionThunks';

function createRootReducer(storage: KeyValueStorage) {
  return combineReducers({
    [baseApi.reducerPath]: baseApi.reducer,
    cache: persistReducer(
      { key: 'cache', version: 1, storage, timeout: 0 },
      cacheSlice.reducer,
    ),
    calibration: persistReducer(
      { key: 'calibration', version: 1, storage, timeout: 0 },
      calibrationSlice.reducer,
    ),
    connectivity: connectivitySlice.reducer,
    guidance: persistReducer(
      { key: 'guidance', version: 1, storage, timeout: 0 },
      guidanceSlice.reducer,
    ),
    session: sessionSlice.reducer,
  });
}

export function createAppStore(device: DeviceServices, apiUrl: string) {
  const tokenStorage = createTokenCache(device.tokenStorage);
  const httpClient = createHttpClient({
    apiUrl,
    tokenStorage,
    onSessionExpired: (): void => {
      store.dispatch(endSession());
    },
  });
  const dependencies: StoreDependencies = {
    apiUrl,
    device,
    httpClient,
    tokenStorage,
  };
  const store = configureStore({
    reducer: createRootReducer(device.storage),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Actions carry redux-persist's callbacks, camera frames and file contents.
        serializableCheck: false,
        immutableCheck: false,
      }).concat(baseApi.middleware),
  });
  return { store, persistor: persistStore(store) };
}

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
export type AppStore = ReturnType<typeof createAppStore>['store'];
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  StoreDependencies,
  UnknownAction
>;
