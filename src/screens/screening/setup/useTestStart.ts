import { StackActions, useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { v4 as createUuid } from 'uuid';

import {
  type DistanceCalibration,
  type FrameOptics,
  isCalibrationForFrame,
} from '../../../domain/distance';
import type { ResolvedDensity } from '../../../domain/screenCalibration';
import type { RouteParams } from '../../../routes/routeParams';
import {
  type StartTestRequest,
  type Symptom,
  useStartTestMutation,
} from '../../../services/api/screeningApi';
import { useDevice } from '../../../services/device/DeviceContext';
import { useCameraPermission } from '../camera/useCameraPermission';

interface TestSettings {
  childId: string;
  withGlasses: boolean;
  symptoms: Symptom[];
  density: ResolvedDensity | null;
  distanceCalibration: DistanceCalibration | null;
}

type CameraStatus = 'idle' | 'probing' | 'failed' | 'needsCalibration';

/** Asks for the camera, checks that it can measure distance, and only then creates the test. */
export function useTestStart({
  density,
  distanceCalibration,
  ...answers
}: TestSettings) {
  const navigation = useNavigation();
  const { crashReporter } = useDevice();
  const permission = useCameraPermission();
  const [startTest, { error, isLoading, reset }] = useStartTestMutation();
  const [cameraStatus, setCameraStatus] = useState<CameraStatus>('idle');
  const lastRequest = useRef<{ json: string; id: string }>(null);

  /**
   * A retry with the same answers repeats its id, so it cannot create a second test.
   * An earlier request's id is never reused, since a later one abandons its test.
   */
  function getRequestId(request: StartTestRequest): string {
    const json = JSON.stringify(request);
    if (lastRequest.current?.json !== json) {
      lastRequest.current = { json, id: createUuid() };
    }
    return lastRequest.current.id;
  }

  function handleCameraError(cameraError: unknown): void {
    crashReporter.recordError(cameraError);
    setCameraStatus('failed');
  }

  async function checkCamera(): Promise<void> {
    reset();
    if (await permission.requestPermission()) {
      setCameraStatus('probing');
    }
  }

  async function createTest(optics: FrameOptics): Promise<void> {
    const calibration = isCalibrationForFrame(distanceCalibration, optics)
      ? distanceCalibration
      : null;
    const canMeasure = calibration !== null || optics.focalLengthPx !== null;
    setCameraStatus(canMeasure ? 'idle' : 'needsCalibration');
    if (!canMeasure || density === null) {
      return;
    }
    const request: StartTestRequest = {
      ...answers,
      distanceMethod: calibration ? 'calibrated' : 'formula',
      screenMethod: density.isCalibrated ? 'calibrated' : 'device',
    };
    const { data } = await startTest({ ...request, id: getRequestId(request) });
    if (data === undefined) {
      return;
    }
    lastRequest.current = null;
    if (navigation.isFocused()) {
      const params: RouteParams['Screening'] = {
        childId: data.childId,
        testId: data.id,
        distanceModel: { ageYears: data.ageYears, calibration },
      };
      navigation.dispatch(StackActions.replace('Screening', params));
    }
  }

  return {
    cameraStatus,
    isPermissionDenied: permission.isDenied,
    isStarting: cameraStatus === 'probing' || isLoading,
    error,
    beginStart: () => checkCamera().catch(handleCameraError),
    createTest,
    handleCameraError,
    resetCameraStatus: () => setCameraStatus('idle'),
  };
}
