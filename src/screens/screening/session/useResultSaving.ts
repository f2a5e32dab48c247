import { useCallback, useEffect, useState } from 'react';

import {
  getFinalTrialCount,
  type ScreeningState,
} from '../../../domain/screening/state';
import { useIsOnline } from '../../../shared/redux/hooks';
import { isTestClosedError, type TestClient } from './testClient';
import type { ScreeningMachine } from './useScreeningMachine';

export interface ResultSaving {
  isSaved: boolean;
  /** Why the finished test could not be saved. */
  error: unknown;
  retrySaving(): void;
}

/** Uploads each confirmed level in the background, and completes the finished test. */
export function useResultSaving(
  state: ScreeningState,
  machine: ScreeningMachine,
  client: TestClient,
): ResultSaving {
  const isOnline = useIsOnline();
  const [isSaved, setIsSaved] = useState(false);
  const [error, setError] = useState<unknown>();
  const isFinished = state.phase === 'finished';
  const finalTrialCount = getFinalTrialCount(state);

  const saveResult = useCallback(async () => {
    setError(undefined);
    try {
      await client.completeTest(machine.getState().trials);
      setIsSaved(true);
    } catch (saveError) {
      if (isTestClosedError(saveError)) {
        machine.sendEvent({ type: 'abandoned', reason: 'closedByServer' });
      } else {
        setError(saveError);
      }
    }
  }, [client, machine]);

  // Depending on `isOnline` repeats a failed request when the connection returns.
  useEffect(() => {
    if (isFinished) {
      saveResult();
    } else {
      client.saveTrials(machine.getState().trials.slice(0, finalTrialCount));
    }
  }, [client, machine, saveResult, finalTrialCount, isFinished, isOnline]);

  return { isSaved, error, retrySaving: saveResult };
}
