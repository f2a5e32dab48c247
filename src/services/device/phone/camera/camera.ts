import {
  type PermissionStatus,
  VisionCamera,
} from 'react-native-vision-camera';

import type { CameraPermission, CameraService } from '../../camera';
import { CameraView } from './CameraView';

const PERMISSION_BY_STATUS: Record<PermissionStatus, CameraPermission> = {
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
  'not-determined': 'undetermined',
};

export const camera: CameraService = {
  getPermission: async () =>
    PERMISSION_BY_STATUS[VisionCamera.cameraPermissionStatus],

  // After a first refusal Android's status is still 'not-determined'.
  requestPermission: async () =>
    (await VisionCamera.requestCameraPermission()) ? 'granted' : 'denied',

  CameraView,
};
