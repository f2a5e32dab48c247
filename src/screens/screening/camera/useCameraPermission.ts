import { useEffect, useState } from 'react';

import { useIsForeground } from '../../../hooks/useIsForeground';
import { useDevice } from '../../../services/device/DeviceContext';

interface CameraPermissionControls {
  isDenied: boolean;
  /** Resolves with whether the camera may be used. */
  requestPermission(): Promise<boolean>;
}

export function useCameraPermission(): CameraPermissionControls {
  const { camera, crashReporter } = useDevice();
  const isForeground = useIsForeground();
  const [isDenied, setIsDenied] = useState(false);

  // The guardian may have granted the permission in the system settings.
  useEffect(() => {
    if (isDenied && isForeground) {
      camera
        .getPermission()
        .then(permission => setIsDenied(permission !== 'granted'))
        .catch(crashReporter.recordError);
    }
  }, [camera, crashReporter, isDenied, isForeground]);

  async function requestPermission(): Promise<boolean> {
    const isGranted =
      (await camera.getPermission()) === 'granted' ||
      (await camera.requestPermission()) === 'granted';
    setIsDenied(!isGranted);
    return isGranted;
  }

  return { isDenied, requestPermission };
}
