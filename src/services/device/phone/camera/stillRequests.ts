import type { Image } from 'react-native-nitro-image';
import { type Frame, HybridFrameConverter } from 'react-native-vision-camera';
import { createSynchronizable, scheduleOnRN } from 'react-native-worklets';

export interface Still {
  image: Image;
  /** `fx` of the intrinsic matrix, which only iOS delivers. */
  intrinsicFocalLengthPx: number | null;
}

export interface StillRequests {
  /** Resolves with the next frame of the stream. */
  requestStill(): Promise<Still>;
  rejectAll(reason: string): void;
  /** The frame output's worklet. It runs on the camera's thread. */
  handleFrame(frame: Frame): void;
}

interface PendingRequest {
  resolve(still: Still): void;
  reject(error: Error): void;
  timer: ReturnType<typeof setTimeout>;
}

/** Covers the start of the camera session. */
export const STILL_TIMEOUT_MS = 5000;

/** Takes stills from the video stream, since Korean phones force a shutter sound on photos. */
export function createStillRequests(): StillRequests {
  const pendingRequests: PendingRequest[] = [];
  const isStillRequested = createSynchronizable(false);

  function rejectAll(reason: string): void {
    isStillRequested.setBlocking(false);
    for (const request of pendingRequests.splice(0)) {
      clearTimeout(request.timer);
      request.reject(new Error(reason));
    }
  }

  function resolveOldest(still: Still): void {
    const request = pendingRequests.shift();
    isStillRequested.setBlocking(pendingRequests.length > 0);
    if (request) {
      clearTimeout(request.timer);
      request.resolve(still);
    } else {
      still.image.dispose();
    }
  }

  function requestStill(): Promise<Still> {
    return new Promise((resolve, reject) => {
      const timer = setTimeout(
        () => rejectAll(`No frame arrived within ${STILL_TIMEOUT_MS} ms.`),
        STILL_TIMEOUT_MS,
      );
      pendingRequests.push({ resolve, reject, timer });
      isStillRequested.setBlocking(true);
    });
  }

  function handleFrame(frame: Frame): void {
    'worklet';
    try {
      if (!isStillRequested.getBlocking()) {
        return;
      }
      isStillRequested.setBlocking(false);
      // A mirrored image swaps the eyes, and on iOS a crop drops the orientation flag.
      if (frame.isMirrored || frame.orientation !== 'up') {
        throw new Error(
          `Expected an upright, unmirrored frame, received orientation "${frame.orientation}" and isMirrored ${frame.isMirrored}.`,
        );
      }
      scheduleOnRN(resolveOldest, {
        image: HybridFrameConverter.convertFrameToImage(frame),
        intrinsicFocalLengthPx: frame.cameraIntrinsicMatrix?.[0] ?? null,
      });
    } catch (error) {
      scheduleOnRN(rejectAll, String(error));
    } finally {
      // An undisposed frame stalls the stream.
      frame.dispose();
    }
  }

  return { requestStill, rejectAll, handleFrame };
}
