import type { Size } from './geometry';

export interface CameraSensor {
  focalLengthMm: number;
  /** Physical width of the whole pixel array. */
  sensorWidthMm: number;
  pixelArrayWidth: number;
  activeArrayWidth: number;
  activeArrayHeight: number;
}

/** Bounds of a front camera's field of view along the frame's long side. */
const MIN_FIELD_OF_VIEW_DEGREES = 45;
const MAX_FIELD_OF_VIEW_DEGREES = 115;

/**
 * Returns the focal length in pixels of `frame`. Camera2 crops the active array
 * on one axis to the frame's aspect ratio and then scales it, so the scale is
 * that of the axis that is not cropped.
 */
export function calculateFocalLengthPx(
  sensor: CameraSensor,
  frame: Size,
): number {
  const pixelPitchMm = sensor.sensorWidthMm / sensor.pixelArrayWidth;
  const activeSides = [sensor.activeArrayWidth, sensor.activeArrayHeight];
  const frameSides = [frame.width, frame.height];
  const scale = Math.max(
    Math.max(...frameSides) / Math.max(...activeSides),
    Math.min(...frameSides) / Math.min(...activeSides),
  );
  return (sensor.focalLengthMm / pixelPitchMm) * scale;
}

/** Returns false when `focalLengthPx` implies a field of view that no front camera has. */
export function isPlausibleFocalLength(
  focalLengthPx: number,
  frame: Size,
): boolean {
  const halfLongSide = Math.max(frame.width, frame.height) / 2;
  const fieldOfViewDegrees =
    (2 * Math.atan(halfLongSide / focalLengthPx) * 180) / Math.PI;
  return (
    fieldOfViewDegrees >= MIN_FIELD_OF_VIEW_DEGREES &&
    fieldOfViewDegrees <= MAX_FIELD_OF_VIEW_DEGREES
  );
}
