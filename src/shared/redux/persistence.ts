import type { Reducer } from '@reduxjs/toolkit';
import { type PersistedState, persistReducer } from 'redux-persist';
import * as v from 'valibot';

import type { KeyValueStorage } from '../../services/device/keyValueStorage';

interface PersistOptions<State> {
  key: string;
  /** Increment it when a stored value changes its meaning but still fits `schema`. */
  version: number;
  /** Only the keys of this schema are stored. */
  schema: v.GenericSchema<Partial<State>> & { entries: object };
  storage: KeyValueStorage;
}

/** Persists a slice. Stored state of another version, or that fails `schema`, is dropped. */
export function persistValidated<State extends object>(
  { key, version, schema, storage }: PersistOptions<NoInfer<State>>,
  reducer: Reducer<State>,
) {
  async function validateStoredState(
    stored: PersistedState,
  ): Promise<PersistedState> {
    if (stored?._persist?.version !== version) {
      return undefined;
    }
    const { success, output } = v.safeParse(schema, stored);
    return success ? { ...output, _persist: stored._persist } : undefined;
  }

  return persistReducer(
    {
      key,
      version,
      storage,
      whitelist: Object.keys(schema.entries),
      migrate: validateStoredState,
      // A timeout would start with empty state, which then overwrites the stored state.
      timeout: 0,
    },
    reducer,
  );
}
