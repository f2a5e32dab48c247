import type { Size } from './geometry';
import { TEST_DISTANCE_M } from './optotype';
import { computeMedian } from './statistics';

export const MIN_DISTANCE_M = 2.8;
export const MAX_DISTANCE_M = 3.2;
export const SMOOTHING_WINDOW_SIZE = 3;

/** A change of this ratio exceeds the analyzer's noise, so it is a real move. */
const MOVE_THRESHOLD_RATIO = 0.1;

export interface FrameOptics extends Size {
  focalLengthPx: number | null;
}

/** One child's interpupillary distance in pixels at a tape-measured 3 m. */
export interface DistanceCalibration {
  ipdPx: number;
  frameSize: Size;
  /** ISO 8601 timestamp. */
  measuredAt: string;
}

export interface DistanceModel {
  ageYears: number;
  calibration: DistanceCalibration | null;
}

export function getAssumedIpdMm(ageYears: number): number {
  if (ageYears < 5) {
    return 48;
  }
  return ageYears < 9 ? 52 : 56;
}

/** A calibration holds only at the frame size at which it was measured. */
export function isCalibrationForFrame(
  calibration: DistanceCalibration | null,
  frame: Size,
): calibration is DistanceCalibration {
  return (
    calibration?.frameSize.width === frame.width &&
    calibration.frameSize.height === frame.height
  );
}

/**
 * Returns the distance to the nearest centimetre, or null when neither a
 * calibration nor a focal length applies to `frame`.
 */
export function computeDistanceM(
  ipdPx: number,
  frame: FrameOptics,
  { ageYears, calibration }: DistanceModel,
): number | null {
  if (isCalibrationForFrame(calibration, frame)) {
    return roundToCentimetre((TEST_DISTANCE_M * calibration.ipdPx) / ipdPx);
  }
  if (frame.focalLengthPx === null) {
    return null;
  }
  const distanceMm = (frame.focalLengthPx * getAssumedIpdMm(ageYears)) / ipdPx;
  return roundToCentimetre(distanceMm / 1000);
}

/** Returns the focal length at which the formula puts `ipdPx` at 3 m. */
export function getImpliedFocalLengthPx(
  ipdPx: number,
  ageYears: number,
): number {
  return (TEST_DISTANCE_M * 1000 * ipdPx) / getAssumedIpdMm(ageYears);
}

/** Returns the reported focal length, or else the one that the calibration implies. */
export function getFocalLengthPx(
  frame: FrameOptics,
  { ageYears, calibration }: DistanceModel,
): number | null {
  if (
    frame.focalLengthPx === null &&
    isCalibrationForFrame(calibration, frame)
  ) {
    return getImpliedFocalLengthPx(calibration.ipdPx, ageYears);
  }
  return frame.focalLengthPx;
}

/** Returns the median of the recent readings, or the latest after a real move. */
export function smoothDistanceM(recentDistancesM: readonly number[]): number {
  const latest = recentDistancesM[recentDistancesM.length - 1];
  const median = computeMedian(recentDistancesM);
  const hasMoved = Math.abs(latest / median - 1) > MOVE_THRESHOLD_RATIO;
  return hasMoved ? latest : roundToCentimetre(median);
}

export function isDistanceInRange(distanceM: number): boolean {
  return distanceM >= MIN_DISTANCE_M && distanceM <= MAX_DISTANCE_M;
}

/** Formats to 0.1 m without rounding an out-of-range distance into the range. */
export function formatDistanceM(distanceM: number): string {
  if (distanceM < MIN_DISTANCE_M) {
    return Math.min(distanceM, MIN_DISTANCE_M - 0.1).toFixed(1);
  }
  if (distanceM > MAX_DISTANCE_M) {
    return Math.max(distanceM, MAX_DISTANCE_M + 0.1).toFixed(1);
  }
  return distanceM.toFixed(1);
}

function roundToCentimetre(distanceM: number): number {
  return Math.round(distanceM * 100) / 100;
}
