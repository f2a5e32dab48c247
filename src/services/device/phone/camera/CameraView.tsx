import {
  type ReactElement,
  useEffect,
  useImperativeHandle,
  useState,
} from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import {
  CommonResolutions,
  type Constraint,
  type InterruptionReason,
  NativePreviewView,
  useCamera,
  useFrameOutput,
  usePreviewOutput,
} from 'react-native-vision-camera';

import type { CameraViewProps } from '../../camera';
import { captureFrame } from './captureFrame';
import { createStillRequests } from './stillRequests';

/** Stabilization crops the image, which changes the focal length in pixels. */
const CONSTRAINTS: Constraint[] = [
  { videoStabilizationMode: 'off' },
  { previewStabilizationMode: 'off' },
];

export function CameraView({
  ref,
  isActive,
  isPreviewVisible,
  onError,
  style,
}: CameraViewProps): ReactElement {
  const [stillRequests] = useState(createStillRequests);
  const previewOutput = usePreviewOutput();
  const frameOutput = useFrameOutput({
    // The largest size that every Android camera streams together with a preview.
    targetResolution: CommonResolutions.FHD_16_9,
    pixelFormat: 'yuv',
    enableCameraMatrixDelivery: true,
    enablePhysicalBufferRotation: true,
    onFrame: stillRequests.handleFrame,
    // Converting a still outlasts one frame interval; the default handler warns each time.
    onFrameDropped: () => undefined,
  });

  function handleError(error: Error): void {
    stillRequests.rejectAll(error.message);
    onError(error);
  }

  function handleInterruption(reason: InterruptionReason): void {
    // Backgrounding is not a fault: the session resumes with the app.
    if (reason !== 'video-device-not-available-in-background') {
      handleError(new Error(`The camera was interrupted: ${reason}.`));
    }
  }

  // mirrorMode applies to both outputs, but only the preview may be mirrored. On iOS,
  // 'off' unmirrors both and a transform flips the view. On Android, 'auto' mirrors
  // only the preview, which 'off' could not unmirror before Android 13.
  const isIos = Platform.OS === 'ios';
  useCamera({
    device: 'front',
    isActive,
    // The first output has priority in the choice of resolution.
    outputs: isPreviewVisible ? [frameOutput, previewOutput] : [frameOutput],
    constraints: CONSTRAINTS,
    mirrorMode: isIos ? 'off' : 'auto',
    orientationSource: 'interface',
    onError: handleError,
    onInterruptionStarted: handleInterruption,
  });

  // A request that outlived its session would time out during the next one.
  useEffect(() => {
    if (isActive) {
      return () => stillRequests.rejectAll('The camera session stopped.');
    }
  }, [isActive, stillRequests]);

  useImperativeHandle(
    ref,
    () => ({ captureFrame: () => captureFrame(stillRequests) }),
    [stillRequests],
  );

  return (
    <View style={style} pointerEvents="none">
      {isPreviewVisible && (
        <NativePreviewView
          previewOutput={previewOutput}
          resizeMode="cover"
          // A SurfaceView, the default on Android, ignores the parent's rounded corners.
          implementationMode="compatible"
          style={[styles.preview, isIos && styles.mirrored]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1 },
  mirrored: { transform: [{ scaleX: -1 }] },
});
