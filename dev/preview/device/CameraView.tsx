import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';

import type {
  CameraViewProps,
  CapturedFrame,
} from '../../../src/services/device/camera';
import { getPreviewState, usePreviewState } from '../previewStore';
import { drawRoom, FOCAL_LENGTH_PX, FRAME_SIZE } from '../room/drawRoom';

/** A browser reports no focal length. This ratio to the frame's long side is a 65° field of view. */
const WEBCAM_FOCAL_LENGTH_RATIO = 0.785;

function createCapturedFrame(
  bitmap: ImageBitmap,
  focalLengthPx: number,
): CapturedFrame {
  const { width, height } = bitmap;
  return {
    width,
    height,
    focalLengthPx: getPreviewState().hasFocalLength ? focalLengthPx : null,
    encodeJpeg(quality, region = { x: 0, y: 0, width, height }) {
      const canvas = new OffscreenCanvas(region.width, region.height);
      canvas.getContext('2d')!.drawImage(bitmap, -region.x, -region.y);
      return canvas.convertToBlob({
        type: 'image/jpeg',
        quality: quality / 100,
      });
    },
    release: async () => bitmap.close(),
  };
}

function RoomCamera({ ref, isPreviewVisible, onError }: CameraViewProps) {
  const state = usePreviewState();
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    if (isPreviewVisible) {
      drawRoom(canvasRef.current!, state).catch(error => reportError(error));
    }
  }, [isPreviewVisible, state]);

  useImperativeHandle(
    ref,
    () => ({
      async captureFrame() {
        const canvas = canvasRef.current!;
        await drawRoom(canvas, getPreviewState());
        return createCapturedFrame(
          await createImageBitmap(canvas),
          FOCAL_LENGTH_PX,
        );
      },
    }),
    [],
  );

  return (
    <canvas
      ref={canvasRef}
      className="camera"
      hidden={!isPreviewVisible}
      {...FRAME_SIZE}
    />
  );
}

function Webcam({ ref, isPreviewVisible, onError }: CameraViewProps) {
  const videoRef = useRef<HTMLVideoElement>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const video = videoRef.current!;
    const streamPromise = navigator.mediaDevices
      .getUserMedia({
        video: { facingMode: 'user', width: 1920, height: 1080 },
      })
      .then(stream => (video.srcObject = stream))
      .catch(error => reportError(error));
    return () => {
      streamPromise.then(stream =>
        stream?.getTracks().forEach(track => track.stop()),
      );
    };
  }, []);

  useImperativeHandle(
    ref,
    () => ({
      async captureFrame() {
        const video = videoRef.current!;
        // Resolves once the stream has delivered its first frame.
        await video.play();
        return createCapturedFrame(
          await createImageBitmap(video),
          Math.max(video.videoWidth, video.videoHeight) *
            WEBCAM_FOCAL_LENGTH_RATIO,
        );
      },
    }),
    [],
  );

  return (
    <video
      ref={videoRef}
      className="camera"
      hidden={!isPreviewVisible}
      autoPlay
      muted
      playsInline
    />
  );
}

export function CameraView(props: CameraViewProps) {
  const { cameraSource, hasCameraFailed } = usePreviewState();
  const reportError = useEffectEvent(props.onError);

  useEffect(() => {
    if (hasCameraFailed) {
      reportError(new Error('Simulated camera failure.'));
    }
  }, [hasCameraFailed]);

  return (
    <View style={props.style}>
      {cameraSource === 'room' ? (
        <RoomCamera {...props} />
      ) : (
        <Webcam {...props} />
      )}
    </View>
  );
}
