import type { Reducer } from '@reduxjs/toolkit';
import { type PersistedState, persistReducer } from 'redux-persist';
import type { z } from 'zod';

import type { KeyValueStorage } from '../../services/device/keyValueStorage';

interface PersistOptions<State> {
  key: string;
  /** Increment it when a stored value changes its meaning but still fits `schema`. */
  version: number;
  /** Only the keys of this schema are stored. */
  schema: z.ZodObject & z.ZodType<Partial<State>>;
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
    const { data } = schema.safeParse(stored);
    return data && { ...data, _persist: stored._persist };
  }

  return persistReducer(
    {
      key,
      version,
      storage,
      whitelist: Object.keys(schema.shape),
      migrate: validateStoredState,
      // A timeout would start with empty state, which then overwrites the stored state.
      timeout: 0,
    },
    reducer,
  );
}
