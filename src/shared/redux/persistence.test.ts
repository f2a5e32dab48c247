import { configureStore } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import * as v from 'valibot';

import { createRestoredStore } from '../../../test/createRestoredStore';
import { createFakeDevice } from '../../../test/fakes/device';
import { createFakeStorage } from '../../../test/fakes/storage';
import release1Items from '../../../test/storedState/1.0.0.json';
import { waitForRehydration } from '../../../test/waitForRehydration';
import { persistValidated } from './persistence';

/** redux-persist stores each field of a slice as a JSON string of its own. */
function parseFields(storedText) {
  return Object.fromEntries(
    Object.entries(JSON.parse(storedText))
      .filter(([name]) => name !== '_persist')
      .map(([name, text]) => [name, JSON.parse(text)]),
  );
}

// The files in test/storedState/ are never edited. When this fails, add a migration.
test.each(Object.entries(release1Items))(
  'opens all of %s as release 1.0.0 stored it',
  async (storageKey, storedText) => {
    const device = createFakeDevice();
    device.storage.items.set(storageKey, storedText);

    const { store } = await createRestoredStore(device);

    const slice = store.getState()[storageKey.replace('persist:', '')];
    expect(slice).toMatchObject(parseFields(storedText));
  },
);

test('test/storedState/ covers every persisted key', async () => {
  const device = createFakeDevice();
  const { persistor } = await createRestoredStore(device);

  await persistor.flush();

  expect([...device.storage.items.keys()].sort()).toEqual(
    Object.keys(release1Items).sort(),
  );
});

describe('a slice with migrations', () => {
  const migrations = {
    2: ({ distanceM }) => ({ distanceCm: distanceM * 100 }),
    3: ({ distanceCm }) => ({ distanceMm: distanceCm * 10 }),
  };

  async function restoreSlice(version, fields) {
    const storage = createFakeStorage();
    storage.items.set(
      'persist:example',
      JSON.stringify({ ...fields, _persist: JSON.stringify({ version }) }),
    );
    const schema = v.object({ distanceMm: v.number() });
    const store = configureStore({
      reducer: persistValidated(
        { key: 'example', schema, migrations, storage },
        (state = { distanceMm: 0 }) => state,
      ),
      middleware: () => [],
    });
    const persistor = persistStore(store);
    await waitForRehydration(persistor);
    await persistor.flush();
    return { state: store.getState(), storage };
  }

  test.each([
    [1, { distanceM: '3' }],
    [2, { distanceCm: '300' }],
    [3, { distanceMm: '3000' }],
  ])('opens version %i', async (version, fields) => {
    const { state } = await restoreSlice(version, fields);

    expect(state.distanceMm).toBe(3000);
  });

  test('stores the migrated state under the current version', async () => {
    const { storage } = await restoreSlice(1, { distanceM: '3' });

    expect(JSON.parse(storage.items.get('persist:example'))).toEqual({
      distanceMm: '3000',
      _persist: '{"version":3,"rehydrated":true}',
    });
  });

  test('drops state that fails the schema after its migrations', async () => {
    const { state } = await restoreSlice(1, { distanceM: '"three"' });

    expect(state.distanceMm).toBe(0);
  });
});
