import { useCallback, useEffect, useRef } from 'react';

import {
  computeDistanceM,
  type DistanceModel,
  getFocalLengthPx,
} from '../../../domain/distance';
import { CROP_JPEG_QUALITY, getFaceCrop } from '../../../domain/faceTracking';
import {
  isAnalysisActive,
  isStageRunning,
  type ScreeningState,
} from '../../../domain/screening/state';
import { useDevice } from '../../../services/device/DeviceContext';
import type { AnalyzedFrame } from '../camera/frameLoop';
import { useFrameLoop } from '../camera/useFrameLoop';
import { isTestClosedError, type TestClient } from './testClient';
import type { ScreeningMachine } from './useScreeningMachine';

/** Feeds the state machine with analysed frames, and stores one photo at each start or resume. */
export function useScreeningCamera(
  state: ScreeningState,
  machine: ScreeningMachine,
  client: TestClient,
  distanceModel: DistanceModel,
) {
  const { crashReporter } = useDevice();
  const isPhotoStored = useRef(false);

  const handleCameraError = useCallback(
    (error: unknown) => {
      crashReporter.recordError(error);
      machine.sendEvent({
        type: 'interruptionStarted',
        interruption: 'cameraError',
      });
    },
    [crashReporter, machine],
  );

  async function storePhoto({
    frame,
    faceBox,
    capturedAt,
  }: AnalyzedFrame): Promise<void> {
    if (faceBox === null) {
      return;
    }
    isPhotoStored.current = true;
    await client.storePhoto({
      eye: state.eye,
      capturedAt: new Date(capturedAt).toISOString(),
      focalLengthPx: getFocalLengthPx(frame, distanceModel) ?? undefined,
      frame: await frame.encodeJpeg(
        CROP_JPEG_QUALITY,
        getFaceCrop(faceBox, frame),
      ),
    });
  }

  async function handleFrame(result: AnalyzedFrame): Promise<void> {
    const { frame, capturedAt, analysis } = result;
    const { ipdPx, eyeCovered, faceCount, isUnderexposed } = analysis;
    const distanceM = ipdPx && computeDistanceM(ipdPx, frame, distanceModel);
    const wasRunning = isStageRunning(machine.getState());
    machine.sendEvent({
      type: 'frameAnalyzed',
      observation: {
        capturedAt,
        distanceM,
        eyeCovered,
        faceCount,
        isUnderexposed,
      },
    });
    if (!wasRunning) {
      isPhotoStored.current = false;
    } else if (
      !isPhotoStored.current &&
      machine.getState().check.status === 'green'
    ) {
      await storePhoto(result).catch(crashReporter.recordError);
    }
  }

  const { cameraRef, face, requestFrame } = useFrameLoop(
    isAnalysisActive(state),
    {
      async analyzeFrame(jpeg, frame) {
        const focalLengthPx = getFocalLengthPx(frame, distanceModel);
        if (focalLengthPx === null) {
          throw new Error(
            `A ${frame.width}x${frame.height} frame has no focal length and no calibration.`,
          );
        }
        return client.analyzeFrame({ frame: jpeg, focalLengthPx });
      },
      onFrameAnalyzed: handleFrame,
      onAnalysisError: error =>
        machine.sendEvent(
          isTestClosedError(error)
            ? { type: 'abandoned', reason: 'closedByServer' }
            : { type: 'analysisFailed' },
        ),
      onCameraError: handleCameraError,
    },
  );

  // A child lowers the cover soon after the last symbol, so confirm it without delay.
  useEffect(() => {
    if (state.phase === 'confirming') {
      requestFrame();
    }
  }, [state.phase, requestFrame]);

  return { cameraRef, face, handleCameraError };
}
