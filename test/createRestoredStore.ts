import { baseApi } from '../src/services/api/baseApi';
import { type AppStore, createAppStore } from '../src/shared/redux/store';
import type { FakeDevice } from './fakes/device';
import { waitForRehydration } from './waitForRehydration';

const API_URL = 'https://api.test';

const stores: AppStore[] = [];

afterEach(() => {
  // Cancels RTK Query's eviction timers, which would keep Jest running.
  stores
    .splice(0)
    .forEach(store => store.dispatch(baseApi.util.resetApiState()));
});

/** Creates the app's store, and resolves once it has read `device.storage`. */
export async function createRestoredStore(device: FakeDevice) {
  const { store, persistor } = createAppStore(device, API_URL);
  stores.push(store);
  await waitForRehydration(persistor);
  return { store, persistor };
}
