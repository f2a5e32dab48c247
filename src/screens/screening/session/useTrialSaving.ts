import { useEffect } from 'react';

import type { Trial } from '../../../domain/screening/procedure';
import {
  getFinalTrialCount,
  type ScreeningState,
} from '../../../domain/screening/state';
import { useAppDispatch, useIsOnline } from '../../../shared/redux/hooks';
import { testFinished } from '../../../shared/redux/unsentTestsSlice';
import type { TestClient, TestIdentity } from './testClient';
import type { ScreeningMachine } from './useScreeningMachine';

function toTrialInput({ id, eye, level, direction, answer, distanceM }: Trial) {
  return { id, eye, level, direction, answer, distanceM };
}

/** Uploads each confirmed level in the background, and persists the finished test for submission. */
export function useTrialSaving(
  { testId, childId }: TestIdentity,
  state: ScreeningState,
  machine: ScreeningMachine,
  client: TestClient,
): void {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const isFinished = state.phase === 'finished';
  const finalTrialCount = getFinalTrialCount(state);

  useEffect(() => {
    if (isOnline && !isFinished) {
      const finalTrials = machine.getState().trials.slice(0, finalTrialCount);
      client.saveTrials(finalTrials.map(toTrialInput));
    }
  }, [client, machine, finalTrialCount, isFinished, isOnline]);

  useEffect(() => {
    if (isFinished) {
      const trials = machine.getState().trials.map(toTrialInput);
      dispatch(testFinished({ testId, childId, trials }));
    }
  }, [childId, dispatch, isFinished, machine, testId]);
}
