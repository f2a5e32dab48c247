import {
  combineReducers,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';

import { baseApi } from '../../services/api/baseApi';
import { createHttpClient } from '../../services/api/httpClient';
import { createTokenCache } from '../../services/api/tokenCache';
import type { DeviceServices } from '../../services/device/deviceServices';
import type { KeyValueStorage } from '../../services/device/keyValueStorage';
import { appointmentsSchema, appointmentsSlice } from './appointmentsSlice';
import { cacheSchema } from './cacheSchema';
import { cacheSlice } from './cacheSlice';
import { calibrationSchema, calibrationSlice } from './calibrationSlice';
import { connectivitySlice } from './connectivitySlice';
import type { StoreDependencies } from './dependencies';
import { guidanceSchema, guidanceSlice } from './guidanceSlice';
import { notificationsSchema, notificationsSlice } from './notificationsSlice';
import { persistValidated } from './persistence';
import { sessionSlice } from './sessionSlice';
import { endSession } from './sessionThunks';
import { unsentTestsSchema, unsentTestsSlice } from './unsentTestsSlice';

function createRootReducer(storage: KeyValueStorage) {
  return combineReducers({
    [baseApi.reducerPath]: baseApi.reducer,
    appointments: persistValidated(
      { key: 'appointments', schema: appointmentsSchema, storage },
      appointmentsSlice.reducer,
    ),
    cache: persistValidated(
      { key: 'cache', schema: cacheSchema, storage },
      cacheSlice.reducer,
    ),
    calibration: persistValidated(
      { key: 'calibration', schema: calibrationSchema, storage },
      calibrationSlice.reducer,
    ),
    connectivity: connectivitySlice.reducer,
    guidance: persistValidated(
      { key: 'guidance', schema: guidanceSchema, storage },
      guidanceSlice.reducer,
    ),
    notifications: persistValidated(
      { key: 'notifications', schema: notificationsSchema, storage },
      notificationsSlice.reducer,
    ),
    session: sessionSlice.reducer,
    unsentTests: persistValidated(
      { key: 'unsentTests', schema: unsentTestsSchema, storage },
      unsentTestsSlice.reducer,
    ),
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
