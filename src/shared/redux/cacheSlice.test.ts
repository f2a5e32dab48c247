import { waitFor } from '@testing-library/react-native';

import { createRestoredStore } from '../../../test/createRestoredStore';
import { buildUser } from '../../../test/factories/account';
import { buildChild } from '../../../test/factories/child';
import { buildPage } from '../../../test/factories/page';
import { buildVisionTest } from '../../../test/factories/visionTest';
import { api } from '../../../test/fakes/api';
import { createFakeDevice } from '../../../test/fakes/device';
import { accountApi } from '../../services/api/accountApi';
import { childrenApi } from '../../services/api/childrenApi';
import { screeningApi } from '../../services/api/screeningApi';
import { selectChildTests, selectCompletedTest } from './cacheSelectors';
import { endSession } from './sessionThunks';

const STORAGE_KEY = 'persist:cache';
const EMPTY_CACHE = {
  user: null,
  children: null,
  testsByChildId: {},
  reminders: null,
};
const FILLED_CACHE = {
  user: buildUser(),
  children: [buildChild({ latestCompletedTest: buildVisionTest() })],
  testsByChildId: { 'child-1': [buildVisionTest()] },
  reminders: [],
};

let store;

/** redux-persist stores each key of the state as a JSON string of its own. */
function serializeCache(cache, version = 1) {
  const entries = Object.entries({
    ...cache,
    _persist: { version, rehydrated: true },
  });
  return JSON.stringify(
    Object.fromEntries(
      entries.map(([key, value]) => [key, JSON.stringify(value)]),
    ),
  );
}

async function startStore(storedText = serializeCache(FILLED_CACHE)) {
  const device = createFakeDevice();
  device.storage.items.set(STORAGE_KEY, storedText);
  const { store: createdStore, persistor } = await createRestoredStore(device);
  store = createdStore;
  return { device, persistor };
}

function getCache() {
  const { user, children, testsByChildId, reminders } = store.getState().cache;
  return { user, children, testsByChildId, reminders };
}

test('restores a stored cache', async () => {
  await startStore();

  expect(getCache()).toEqual(FILLED_CACHE);
});

test.each([
  ['is truncated', serializeCache(FILLED_CACHE).slice(0, 200)],
  ['is not an object', 'null'],
  ['comes from a later release', serializeCache(FILLED_CACHE, 2)],
  ['has no account', serializeCache({ ...FILLED_CACHE, user: null })],
  [
    'has a field of the wrong type',
    serializeCache({ ...FILLED_CACHE, children: 'Harin' }),
  ],
  [
    'has an impossible acuity',
    serializeCache({
      ...FILLED_CACHE,
      testsByChildId: { 'child-1': [buildVisionTest({ rightAcuity: 9 })] },
    }),
  ],
])('drops a cache that %s', async (_description, storedText) => {
  await startStore(storedText);

  expect(getCache()).toEqual(EMPTY_CACHE);
});

test('removes the stored data on sign-out', async () => {
  const { device, persistor } = await startStore();

  await store.dispatch(endSession());
  await persistor.flush();

  expect(device.storage.items.get(STORAGE_KEY)).not.toMatch(
    /Harin|test-1|parent@/,
  );
});

test('drops the data when the session belongs to another account', async () => {
  await startStore();
  const secondUser = buildUser({ id: 'user-2' });
  api.onGet('/me').reply(200, secondUser);

  await store.dispatch(accountApi.endpoints.getUser.initiate());

  expect(getCache()).toEqual({ ...EMPTY_CACHE, user: secondUser });
});

test('ignores a response that arrives after sign-out', async () => {
  await startStore();
  api.onGet('/children').reply(async () => {
    await store.dispatch(endSession());
    return [200, buildPage([buildChild()])];
  });

  await store.dispatch(childrenApi.endpoints.listChildren.initiate());

  expect(getCache()).toEqual(EMPTY_CACHE);
});

test('ignores the response to a write of the previous account', async () => {
  await startStore();
  const secondUser = buildUser({ id: 'user-2' });
  api.onGet('/me').reply(200, secondUser);
  api.onPatch('/me').reply(async () => {
    await store.dispatch(endSession());
    await store.dispatch(accountApi.endpoints.getUser.initiate());
    return [200, FILLED_CACHE.user];
  });

  await store.dispatch(
    accountApi.endpoints.updateUser.initiate({ language: 'en' }),
  );
  await waitFor(() => expect(getCache().user).not.toBeNull());
  await new Promise(setImmediate);

  expect(getCache().user).toEqual(secondUser);
});

test('drops the tests of a deleted child', async () => {
  await startStore();
  api.onDelete('/children/child-1').reply(204, '');

  await store.dispatch(childrenApi.endpoints.deleteChild.initiate('child-1'));

  expect(getCache().testsByChildId).toEqual({});
});

describe('a test that has just been completed', () => {
  const newTest = buildVisionTest({ id: 'test-2', nextDueDate: '2027-02-28' });

  beforeEach(async () => {
    await startStore();
    api.onPost('/tests/test-2/complete').reply(200, newTest);
    await store.dispatch(
      screeningApi.endpoints.completeTest.initiate('test-2'),
    );
  });

  test('is available to Result with no further request', () => {
    expect(selectCompletedTest(store.getState(), 'test-2')).toEqual(newTest);
  });

  test('comes first in History', () => {
    const tests = selectChildTests(store.getState(), getCache().children[0]);

    expect(tests.map(({ id }) => id)).toEqual(['test-2', 'test-1']);
  });

  test('moves the due date', () => {
    expect(getCache().children[0].nextDueDate).toBe('2027-02-28');
  });
});
