import { getDefaultCameraDevice } from 'react-native-vision-camera';

import {
  calculateFocalLengthPx,
  type CameraSensor,
  isPlausibleFocalLength,
} from '../../../../domain/focalLength';
import type { CapturedFrame } from '../../camera';
import ScreeningHardware from '../specs/NativeScreeningHardware';
import { createCapturedFrame } from './capturedFrame';
import type { Still, StillRequests } from './stillRequests';

/** The default front camera is the one that `device: 'front'` opens. */
async function getFrontSensor(): Promise<CameraSensor | null> {
  const device = await getDefaultCameraDevice('front');
  return device ? ScreeningHardware.getSensorGeometry(device.id) : null;
}

/** Returns null when no plausible value exists. The app then requires a distance calibration. */
function getFocalLengthPx(
  { image, intrinsicFocalLengthPx }: Still,
  sensor: CameraSensor | null,
): number | null {
  const focalLengthPx = sensor
    ? calculateFocalLengthPx(sensor, image)
    : intrinsicFocalLengthPx;
  return focalLengthPx !== null && isPlausibleFocalLength(focalLengthPx, image)
    ? focalLengthPx
    : null;
}

export async function captureFrame(
  stillRequests: StillRequests,
): Promise<CapturedFrame> {
  const sensor = await getFrontSensor();
  const still = await stillRequests.requestStill();
  return createCapturedFrame(still.image, getFocalLengthPx(still, sensor));
}
