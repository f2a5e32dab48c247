import moment from 'moment';

import { type DistanceCalibration, getAssumedIpdMm } from './distance';
import { TEST_DISTANCE_M } from './optotype';
import { computeMedian } from './statistics';

export const CALIBRATION_SAMPLE_COUNT = 5;

const VALIDITY_MONTHS = 12;
/** A sample this far from the median means that the child moved. */
const MAX_SAMPLE_DEVIATION_RATIO = 0.06;
const MIN_FORMULA_RATIO = 0.75;
const MAX_FORMULA_RATIO = 1.33;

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

/** Compares `ipdPx` with the age-based formula, where the focal length is known. */
export function validateCalibration(
  ipdPx: number,
  focalLengthPx: number | null,
  ageYears: number,
): CalibrationVerdict {
  if (focalLengthPx === null) {
    return 'plausible';
  }
  const expectedIpdPx =
    (focalLengthPx * getAssumedIpdMm(ageYears)) / (TEST_DISTANCE_M * 1000);
  const ratio = ipdPx / expectedIpdPx;
  if (ratio > MAX_FORMULA_RATIO) {
    return 'tooClose';
  }
  return ratio < MIN_FORMULA_RATIO ? 'tooFar' : 'plausible';
}

/** A child's interpupillary distance grows, so a calibration expires. */
export function isCalibrationExpired(
  { measuredAt }: DistanceCalibration,
  now: number,
): boolean {
  return moment(measuredAt).add(VALIDITY_MONTHS, 'months').isSameOrBefore(now);
}
