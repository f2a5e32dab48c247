import type { Reducer } from '@reduxjs/toolkit';
import {
  createMigrate,
  type MigrationManifest,
  type PersistedState,
  persistReducer,
} from 'redux-persist';
import * as v from 'valibot';

import type { KeyValueStorage } from '../../services/device/keyValueStorage';

const FIRST_VERSION = 1;

interface PersistOptions<State> {
  key: string;
  /** The current format. Only the keys of this schema are stored. */
  schema: v.GenericSchema<Partial<State>> & { entries: object };
  /** Entry N converts version N - 1 to version N. The highest N is the current version. */
  migrations?: MigrationManifest;
  storage: KeyValueStorage;
}

/**
 * Persists a slice. Stored state of an earlier version is migrated. It is dropped
 * when it then fails `schema`, or when a later release wrote it.
 */
export function persistValidated<State extends object>(
  { key, schema, migrations = {}, storage }: PersistOptions<NoInfer<State>>,
  reducer: Reducer<State>,
) {
  const version = Math.max(
    FIRST_VERSION,
    ...Object.keys(migrations).map(Number),
  );
  const applyMigrations = createMigrate(migrations);

  async function restoreState(stored: PersistedState): Promise<PersistedState> {
    if (!stored?._persist || stored._persist.version > version) {
      return undefined;
    }
    const migrated = await applyMigrations(stored, version);
    const { success, output } = v.safeParse(schema, migrated);
    return success ? { ...output, _persist: stored._persist } : undefined;
  }

  return persistReducer(
    {
      key,
      version,
      storage,
      whitelist: Object.keys(schema.entries),
      migrate: restoreState,
      // A timeout would start with empty state, which then overwrites the stored state.
      timeout: 0,
    },
    reducer,
  );
}
