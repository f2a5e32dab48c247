import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

import type { Rectangle } from '../../src/domain/geometry';
import type {
  CameraPermission,
  CameraViewProps,
  CapturedFrame,
} from '../../src/services/device/camera';

export function buildCapturedFrame(overrides: Partial<CapturedFrame> = {}) {
  return {
    width: 1080,
    height: 1920,
    focalLengthPx: 1400,
    encodeJpeg: jest.fn(async (_quality: number, _region?: Rectangle) => ({
      uri: 'file:///frame.jpg',
      name: 'frame.jpg',
      type: 'image/jpeg',
    })),
    release: jest.fn(async () => {}),
    ...overrides,
  };
}

/** Permission starts as granted. The view has the test id `camera-view`. */
export function createFakeCamera() {
  const captureFrame = jest.fn(async (): Promise<CapturedFrame> =>
    buildCapturedFrame(),
  );
  const errorListeners = new Set<CameraViewProps['onError']>();

  function CameraView({ ref, onError, style }: CameraViewProps) {
    useImperativeHandle(ref, () => ({ captureFrame }), []);
    useEffect(() => {
      errorListeners.add(onError);
      return () => {
        errorListeners.delete(onError);
      };
    }, [onError]);
    return <View testID="camera-view" style={style} />;
  }

  return {
    CameraView,
    captureFrame,
    getPermission: jest.fn(async (): Promise<CameraPermission> => 'granted'),
    requestPermission: jest.fn(
      async (): Promise<CameraPermission> => 'granted',
    ),
    emitError(error: Error) {
      errorListeners.forEach(listener => listener(error));
    },
  };
}
