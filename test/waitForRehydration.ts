import type { Persistor } from 'redux-persist';

/** Call it in the tick that creates `persistor`. */
export function waitForRehydration(persistor: Persistor): Promise<void> {
  return new Promise(resolve =>
    persistor.subscribe(() => persistor.getState().bootstrapped && resolve()),
  );
}
