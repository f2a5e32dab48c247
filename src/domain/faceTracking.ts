import type { Rectangle, Size } from './geometry';

/** At 3 m the pupils are about 24 px apart, so a crop keeps fine detail. */
export const CROP_JPEG_QUALITY = 90;
/** Keeps a test's upload under 5 MB. docs/screening.md has the effect on accuracy. */
export const WHOLE_FRAME_JPEG_QUALITY = 40;

const CROP_TO_FACE_RATIO = 3;
/** A face wider than this share of the frame is the guardian's, beside the phone. */
const MAX_TRACKED_FACE_WIDTH_RATIO = 0.12;
/** Crops between two whole frames. Only a whole frame can show a second face. */
const MAX_CONSECUTIVE_CROP_COUNT = 20;

export interface FaceTrack {
  /** The child's face in the last frame, in pixels of the whole frame. */
  faceBox: Rectangle;
  frameSize: Size;
  consecutiveCropCount: number;
}

/** Returns a square around `faceBox`, shifted and clipped to lie inside the frame. */
export function getFaceCrop(faceBox: Rectangle, frame: Size): Rectangle {
  const side = Math.round(
    CROP_TO_FACE_RATIO * Math.max(faceBox.width, faceBox.height),
  );
  const width = Math.min(side, frame.width);
  const height = Math.min(side, frame.height);
  const x = Math.round(faceBox.x + (faceBox.width - width) / 2);
  const y = Math.round(faceBox.y + (faceBox.height - height) / 2);
  return {
    x: Math.min(Math.max(x, 0), frame.width - width),
    y: Math.min(Math.max(y, 0), frame.height - height),
    width,
    height,
  };
}

/** Returns the region of the next frame to upload, or undefined for the whole frame. */
export function getUploadRegion(
  track: FaceTrack | null,
  frame: Size,
): Rectangle | undefined {
  const isTracking =
    track?.frameSize.width === frame.width &&
    track.frameSize.height === frame.height &&
    track.consecutiveCropCount < MAX_CONSECUTIVE_CROP_COUNT;
  return isTracking ? getFaceCrop(track.faceBox, frame) : undefined;
}

/** Converts a box in the uploaded `region` to pixels of the whole frame. */
export function convertToFrameBox(
  box: Rectangle,
  region: Rectangle | undefined,
): Rectangle {
  return { ...box, x: box.x + (region?.x ?? 0), y: box.y + (region?.y ?? 0) };
}

interface TrackingResult {
  faceBox: Rectangle | null;
  faceCount: number;
  frameSize: Size;
  isCropped: boolean;
}

/** Follows a face only while it is the single one and is not next to the phone. */
export function updateFaceTrack(
  track: FaceTrack | null,
  { faceBox, faceCount, frameSize, isCropped }: TrackingResult,
): FaceTrack | null {
  if (
    faceBox === null ||
    faceCount > 1 ||
    faceBox.width > MAX_TRACKED_FACE_WIDTH_RATIO * frameSize.width
  ) {
    return null;
  }
  const consecutiveCropCount =
    isCropped && track ? track.consecutiveCropCount + 1 : 0;
  return { faceBox, frameSize, consecutiveCropCount };
}

/** Maps `box` onto a preview that is mirrored and scaled to cover `view`. */
export function convertToPreviewBox(
  box: Rectangle,
  frame: Size,
  view: Size,
): Rectangle {
  const scale = Math.max(view.width / frame.width, view.height / frame.height);
  const mirroredX = frame.width - box.x - box.width;
  return {
    x: (mirroredX - frame.width / 2) * scale + view.width / 2,
    y: (box.y - frame.height / 2) * scale + view.height / 2,
    width: box.width * scale,
    height: box.height * scale,
  };
}
