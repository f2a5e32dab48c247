import moment from 'moment';

import {
  type DistanceCalibration,
  type FrameOptics,
  getImpliedFocalLengthPx,
} from './distance';
import { computeMedian } from './statistics';

export const CALIBRATION_SAMPLE_COUNT = 5;

const VALIDITY_MONTHS = 12;
/** A sample this far from the median means that the child moved. */
const MAX_SAMPLE_DEVIATION_RATIO = 0.06;
const MIN_FORMULA_RATIO = 0.75;
const MAX_FORMULA_RATIO = 1.33;
/** Focal length over the frame's long side, for fields of view of 103° to 45°. */
const MIN_FOCAL_LENGTH_RATIO = 0.4;
const MAX_FOCAL_LENGTH_RATIO = 1.2;

export type CalibrationVerdict = 'plausible' | 'tooClose' | 'tooFar';

/** Appends `ipdPx` to a steady series, or starts a new series after a move. */
export function addCalibrationSample(
  samplesPx: readonly number[],
  ipdPx: number,
): number[] {
  const series = [...samplesPx, ipdPx];
  const median = computeMedian(series);
  const isSteady = series.every(
    sample => Math.abs(sample / median - 1) <= MAX_SAMPLE_DEVIATION_RATIO,
  );
  return isSteady ? series : [ipdPx];
}

/**
 * Compares `ipdPx` with the age-based formula. Without a focal length it can only
 * refuse what no front camera would see at 3 m, such as the guardian's own face.
 */
export function validateCalibration(
  ipdPx: number,
  { width, height, focalLengthPx }: FrameOptics,
  ageYears: number,
): CalibrationVerdict {
  const longSidePx = Math.max(width, height);
  const minFocalLengthPx = focalLengthPx ?? MIN_FOCAL_LENGTH_RATIO * longSidePx;
  const maxFocalLengthPx = focalLengthPx ?? MAX_FOCAL_LENGTH_RATIO * longSidePx;
  const impliedFocalLengthPx = getImpliedFocalLengthPx(ipdPx, ageYears);
  if (impliedFocalLengthPx > MAX_FORMULA_RATIO * maxFocalLengthPx) {
    return 'tooClose';
  }
  return impliedFocalLengthPx < MIN_FORMULA_RATIO * minFocalLengthPx
    ? 'tooFar'
    : 'plausible';
}

/** A child's interpupillary distance grows, so a calibration expires. */
export function isCalibrationExpired(
  { measuredAt }: DistanceCalibration,
  now: number,
): boolean {
  return moment(measuredAt).add(VALIDITY_MONTHS, 'months').isSameOrBefore(now);
}
