import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';

import type { FrameOptics } from '../../../domain/distance';
import type { CameraHandle } from '../../../services/device/camera';
import { CameraViewport } from '../camera/CameraViewport';
import { captureFrame } from '../camera/useFrameLoop';

interface CameraProbeProps {
  onResult(optics: FrameOptics): void;
  onError(error: unknown): void;
}

/** Captures one frame, which is not uploaded, to read its size and focal length. */
export function CameraProbe({
  onResult,
  onError,
}: CameraProbeProps): ReactElement {
  const cameraRef = useRef<CameraHandle>(null);
  const reportResult = useEffectEvent(onResult);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    let isMounted = true;
    readFrameOptics(captureFrame(cameraRef)).then(
      optics => isMounted && reportResult(optics),
      (error: unknown) => isMounted && reportError(error),
    );
    return () => {
      isMounted = false;
    };
  }, []);

  return (
    <CameraViewport
      cameraRef={cameraRef}
      isActive
      isVisible={false}
      onError={onError}
    />
  );
}

async function readFrameOptics(
  capture: ReturnType<CameraHandle['captureFrame']>,
): Promise<FrameOptics> {
  const frame = await capture;
  const { width, height, focalLengthPx } = frame;
  await frame.release();
  return { width, height, focalLengthPx };
}
