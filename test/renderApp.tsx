import { render, waitFor } from '@testing-library/react-native';

import { AppProviders } from '../src/AppProviders';
import { AppNavigation } from '../src/routes/AppNavigation';
import type { RouteParams } from '../src/routes/routeParams';
import { accountApi } from '../src/services/api/accountApi';
import { baseApi } from '../src/services/api/baseApi';
import { childrenApi } from '../src/services/api/childrenApi';
import type { Child, User } from '../src/services/api/types';
import type { AppStore } from '../src/shared/redux/store';
import { createRestoredStore } from './createRestoredStore';
import { buildUser } from './factories/account';
import { buildPage } from './factories/page';
import { defaultApi } from './fakes/api';
import { createFakeDevice, type FakeDevice } from './fakes/device';

type Route = {
  [Name in keyof RouteParams]: { name: Name; params?: RouteParams[Name] };
}[keyof RouteParams];

interface RenderAppOptions {
  /** The signed-in account, a guardian by default. Null starts signed out. */
  user?: User | null;
  /** The cached children, which `GET /children` also returns. Null leaves the cache as it is. */
  children?: Child[] | null;
  /** Opens on top of Home, or alone for an account that has no Home. */
  route?: Route;
  /** Pass the device of an earlier render to simulate a restart. */
  device?: FakeDevice;
}

/** Leaves the store as a cold start finds it: the cache is filled and no query has run. */
async function seedCache(
  store: AppStore,
  user: User,
  children: Child[] | null,
) {
  await store.dispatch(
    accountApi.util.upsertQueryData('getUser', undefined, user),
  );
  if (children !== null) {
    await store.dispatch(
      childrenApi.util.upsertQueryData('listChildren', undefined, children),
    );
  }
  store.dispatch(baseApi.util.resetApiState());
}

/** Mounts the whole app on fake device services and the fake HTTP layer. */
export async function renderApp({
  user = buildUser(),
  children = [],
  route,
  device = createFakeDevice(),
}: RenderAppOptions = {}) {
  defaultApi.onGet('/me').reply(200, user ?? buildUser());
  defaultApi.onGet('/children').reply(200, buildPage(children ?? []));
  defaultApi.onGet('/reminders').reply(200, buildPage([]));
  defaultApi.onGet('/appointments').reply(200, buildPage([]));

  const { store, persistor } = await createRestoredStore(device);
  if (user !== null) {
    await device.tokenStorage.saveTokens({
      accessToken: 'access-token',
      refreshToken: 'refresh-token',
    });
    await seedCache(store, user, children);
  }

  device.system.hideSplashScreen.mockClear();
  const view = render(
    <AppProviders device={device} store={store} persistor={persistor}>
      <AppNavigation
        initialState={route && { routes: [{ name: 'Home' }, route] }}
      />
    </AppProviders>,
  );
  await waitFor(() =>
    expect(device.system.hideSplashScreen).toHaveBeenCalled(),
  );
  return { device, store, persistor, unmount: view.unmount };
}
