import { render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';
import {
  HybridFrameConverter,
  useCamera,
  useFrameOutput,
  VisionCamera,
} from 'react-native-vision-camera';

import ScreeningHardware from '../specs/NativeScreeningHardware';
import { camera } from './camera';
import { STILL_TIMEOUT_MS } from './stillRequests';

jest.mock('react-native-vision-camera', () => {
  const { View } = require('react-native');
  return {
    CommonResolutions: { FHD_16_9: { width: 1080, height: 1920 } },
    HybridFrameConverter: { convertFrameToImage: jest.fn() },
    NativePreviewView: props => <View testID="preview" {...props} />,
    VisionCamera: { requestCameraPermission: jest.fn() },
    getDefaultCameraDevice: async () => ({ id: '1' }),
    useCamera: jest.fn(),
    useFrameOutput: jest.fn(() => 'frameOutput'),
    usePreviewOutput: () => 'previewOutput',
  };
});
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  createSynchronizable: require('react-native-worklets/src/mock')
    .createSynchronizable,
  scheduleOnRN: (callback, argument) => callback(argument),
}));
jest.mock('../specs/NativeScreeningHardware', () => ({
  getSensorGeometry: jest.fn(),
}));
jest.mock('../temporaryFiles', () => ({}));
jest.mock('react-native-file-access', () => ({}));

const onError = jest.fn();

function renderCamera(isPreviewVisible = true) {
  const ref = createRef();
  render(
    <camera.CameraView
      ref={ref}
      isActive
      isPreviewVisible={isPreviewVisible}
      onError={onError}
    />,
  );
  return ref.current;
}

function emitFrame(overrides = {}) {
  const frame = {
    isMirrored: false,
    orientation: 'up',
    dispose: jest.fn(),
    ...overrides,
  };
  const [{ onFrame }] = useFrameOutput.mock.lastCall;
  onFrame(frame);
  return frame;
}

/** Requests a frame, runs `act` while it is pending, and returns the frame or the error. */
async function captureDuring(act) {
  const outcome = renderCamera()
    .captureFrame()
    .catch(error => error);
  await jest.advanceTimersByTimeAsync(0);
  act();
  return outcome;
}

function getCameraOptions() {
  return useCamera.mock.lastCall[0];
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  Platform.OS = 'ios';
  ScreeningHardware.getSensorGeometry.mockResolvedValue(null);
  HybridFrameConverter.convertFrameToImage.mockReturnValue({
    width: 1080,
    height: 1920,
  });
});

describe('permission', () => {
  test.each([
    ['authorized', 'granted'],
    ['denied', 'denied'],
    ['restricted', 'denied'],
    ['not-determined', 'undetermined'],
  ])('maps %s to %s', async (status, expected) => {
    VisionCamera.cameraPermissionStatus = status;

    expect(await camera.getPermission()).toBe(expected);
  });

  test('a first refusal on Android is denied', async () => {
    VisionCamera.cameraPermissionStatus = 'not-determined';
    VisionCamera.requestCameraPermission.mockResolvedValue(false);

    expect(await camera.requestPermission()).toBe('denied');
  });
});

describe('mirroring', () => {
  test('iOS unmirrors the session and flips only the preview', () => {
    renderCamera();

    expect(getCameraOptions().mirrorMode).toBe('off');
    expect(screen.getByTestId('preview')).toHaveStyle({
      transform: [{ scaleX: -1 }],
    });
  });

  test('Android leaves the mirroring of the preview to CameraX', () => {
    Platform.OS = 'android';
    renderCamera();

    expect(getCameraOptions().mirrorMode).toBe('auto');
    expect(screen.getByTestId('preview')).not.toHaveStyle({
      transform: [{ scaleX: -1 }],
    });
  });

  test.each([{ isMirrored: true }, { orientation: 'left' }])(
    'rejects a frame with %p',
    async overrides => {
      const error = await captureDuring(() => emitFrame(overrides));

      expect(error.message).toContain('upright, unmirrored');
    },
  );
});

describe('focal length', () => {
  test('comes from the intrinsic matrix on iOS', async () => {
    const frame = await captureDuring(() =>
      emitFrame({ cameraIntrinsicMatrix: [1450, 0, 0, 0, 1450, 0, 0, 0, 1] }),
    );

    expect(frame.focalLengthPx).toBe(1450);
  });

  test('comes from the sensor and the delivered size on Android', async () => {
    ScreeningHardware.getSensorGeometry.mockResolvedValue({
      focalLengthMm: 3,
      sensorWidthMm: 4,
      pixelArrayWidth: 4000,
      activeArrayWidth: 4000,
      activeArrayHeight: 3000,
    });

    const frame = await captureDuring(emitFrame);

    expect(frame.focalLengthPx).toBeCloseTo(1440);
  });

  test.each([undefined, [3]])('is null for the matrix %p', async matrix => {
    const frame = await captureDuring(() =>
      emitFrame({ cameraIntrinsicMatrix: matrix }),
    );

    expect(frame.focalLengthPx).toBeNull();
  });
});

describe('the stream', () => {
  test('runs without a preview output when the preview is hidden', () => {
    renderCamera(false);

    expect(getCameraOptions().outputs).toEqual(['frameOutput']);
  });

  test('disposes of an unrequested frame without converting it', () => {
    renderCamera();

    const frame = emitFrame();

    expect(frame.dispose).toHaveBeenCalled();
    expect(HybridFrameConverter.convertFrameToImage).not.toHaveBeenCalled();
  });

  test('converts one frame for each request', async () => {
    const handle = renderCamera();
    const captures = [handle.captureFrame(), handle.captureFrame()];
    await jest.advanceTimersByTimeAsync(0);

    [1, 2, 3].forEach(() => emitFrame());
    await Promise.all(captures);

    expect(HybridFrameConverter.convertFrameToImage).toHaveBeenCalledTimes(2);
  });
});

describe('failures', () => {
  test.each([
    ['a timeout', () => jest.advanceTimersByTime(STILL_TIMEOUT_MS), 'No frame'],
    ['unmounting', () => screen.unmount(), 'session stopped'],
    [
      'deactivation',
      () => screen.rerender(<camera.CameraView isActive={false} />),
      'session stopped',
    ],
    [
      'a session error',
      () => getCameraOptions().onError(new Error('Camera disabled')),
      'Camera disabled',
    ],
  ])('%s rejects a pending capture', async (_, act, expectedMessage) => {
    const error = await captureDuring(act);

    expect(error.message).toContain(expectedMessage);
  });

  test.each([
    ['video-device-in-use-by-another-client', 1],
    ['video-device-not-available-in-background', 0],
  ])('the interruption %s calls onError %i times', (reason, callCount) => {
    renderCamera();

    getCameraOptions().onInterruptionStarted(reason);

    expect(onError).toHaveBeenCalledTimes(callCount);
  });
});
