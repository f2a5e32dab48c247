import {
  type RefObject,
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';

import type { Rectangle, Size } from '../../../domain/geometry';
import type { CameraHandle } from '../../../services/device/camera';
import {
  type AnalyzedFrame,
  FrameLoop,
  type FrameLoopHandlers,
} from './frameLoop';

export interface DetectedFace {
  box: Rectangle;
  frameSize: Size;
}

interface FrameLoopControls {
  cameraRef: RefObject<CameraHandle | null>;
  face: DetectedFace | null;
  requestFrame(): void;
}

/** Runs a `FrameLoop` on the camera behind `cameraRef` while `isActive`. */
export function useFrameLoop(
  isActive: boolean,
  handlers: FrameLoopHandlers,
): FrameLoopControls {
  const cameraRef = useRef<CameraHandle>(null);
  const loopRef = useRef<FrameLoop>(null);
  const [face, setFace] = useState<DetectedFace | null>(null);

  const analyzeFrame = useEffectEvent(handlers.analyzeFrame);
  const onAnalysisError = useEffectEvent(handlers.onAnalysisError);
  const onCameraError = useEffectEvent(handlers.onCameraError);
  const onFrameAnalyzed = useEffectEvent((result: AnalyzedFrame) => {
    const { width, height } = result.frame;
    setFace(
      result.faceBox && { box: result.faceBox, frameSize: { width, height } },
    );
    return handlers.onFrameAnalyzed(result);
  });

  useEffect(() => {
    if (!isActive) {
      return;
    }
    const loop = new FrameLoop(() => captureFrame(cameraRef), {
      analyzeFrame,
      onFrameAnalyzed,
      onAnalysisError,
      onCameraError,
    });
    loopRef.current = loop;
    loop.start();
    return () => {
      loop.stop();
      setFace(null);
    };
  }, [isActive]);

  const requestFrame = useCallback(() => loopRef.current?.requestFrame(), []);
  return { cameraRef, face, requestFrame };
}

export async function captureFrame(
  cameraRef: RefObject<CameraHandle | null>,
): ReturnType<CameraHandle['captureFrame']> {
  if (cameraRef.current === null) {
    throw new Error('captureFrame requires a mounted CameraView.');
  }
  return cameraRef.current.captureFrame();
}
