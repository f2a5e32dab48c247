import { useCallback, useEffect, useMemo } from 'react';

import type { DistanceModel } from '../../../domain/distance';
import type { Answer } from '../../../domain/screening/procedure';
import { hasEnded, isStageRunning } from '../../../domain/screening/state';
import { useIsForeground } from '../../../hooks/useIsForeground';
import { useAbandonTestMutation } from '../../../services/api/screeningApi';
import { useDevice } from '../../../services/device/DeviceContext';
import { useAppDispatch, useIsOnline } from '../../../shared/redux/hooks';
import { useKeepAwake } from '../useKeepAwake';
import { createTestClient, type TestIdentity } from './testClient';
import { useScreeningCamera } from './useScreeningCamera';
import { useInterruption, useScreeningMachine } from './useScreeningMachine';
import { useTrialSaving } from './useTrialSaving';

/** Connects the screening state machine to the device and the server. */
export function useScreeningSession(
  test: TestIdentity,
  distanceModel: DistanceModel,
) {
  const { testId } = test;
  const dispatch = useAppDispatch();
  const { display, feedback } = useDevice();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const [abandonTest] = useAbandonTestMutation();
  const client = useMemo(
    () => createTestClient(dispatch, testId),
    [dispatch, testId],
  );
  const [state, machine] = useScreeningMachine();
  const camera = useScreeningCamera(state, machine, client, distanceModel);
  const isAbandoned = state.phase === 'abandoned';
  const isBright =
    isForeground && (state.phase === 'positioning' || isStageRunning(state));

  useInterruption(machine, 'background', !isForeground);
  useInterruption(machine, 'offline', !isOnline);
  useKeepAwake(!hasEnded(state));
  useTrialSaving(test, state, machine, client);

  // A call that took the camera has usually ended when the app returns.
  useEffect(() => {
    if (isForeground) {
      machine.sendEvent({
        type: 'interruptionEnded',
        interruption: 'cameraError',
      });
    }
  }, [machine, isForeground]);

  useEffect(() => {
    if (!isBright) {
      return;
    }
    display.maximizeBrightness();
    return () => display.restoreBrightness();
  }, [display, isBright]);

  // If this request fails, the server abandons the idle test by itself.
  useEffect(() => {
    if (isAbandoned && isOnline) {
      abandonTest(testId);
    }
  }, [abandonTest, isAbandoned, isOnline, testId]);

  const submitAnswer = useCallback(
    (answer: Answer) => {
      const { trials } = machine.getState();
      machine.sendEvent({ type: 'answered', answer });
      if (machine.getState().trials.length > trials.length) {
        feedback.triggerHaptic();
      }
    },
    [feedback, machine],
  );
  const undoAnswer = useCallback(
    () => machine.sendEvent({ type: 'undoRequested' }),
    [machine],
  );

  return {
    state,
    camera,
    sendEvent: machine.sendEvent,
    submitAnswer,
    undoAnswer,
  };
}
