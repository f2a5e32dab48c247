import {
  isDistanceInRange,
  MAX_DISTANCE_M,
  MIN_DISTANCE_M,
  smoothDistanceM,
  SMOOTHING_WINDOW_SIZE,
} from '../distance';
import type { Eye } from './procedure';

export const ANALYSIS_INTERVAL_MS = 2000;
export const ANALYSIS_TIMEOUT_MS = 5000;
export const GREEN_DURATION_MS = 3000;

const DRIFT_TOLERANCE_MS = 3000;
/** Frames that must agree, so that one noisy frame neither starts nor pauses a test. */
const MIN_AGREEING_FRAME_COUNT = 2;

export type EyeCovered = Eye | 'none' | 'unclear';

/** The analysis of one frame. */
export interface Observation {
  /** Epoch milliseconds, read before the frame was captured. */
  capturedAt: number;
  /** Unsmoothed distance, or null when no face was found. */
  distanceM: number | null;
  eyeCovered: EyeCovered;
  faceCount: number;
  isUnderexposed: boolean;
}

export type PositionFault =
  | 'tooClose'
  | 'tooFar'
  | 'noFace'
  | 'multipleFaces'
  | 'wrongEye'
  | 'noCover'
  | 'unclear'
  | 'stale';

export type PositionStatus = 'waiting' | 'green' | PositionFault;

export interface PositionCheck {
  /** Frames captured before this time belong to an earlier check. */
  startedAt: number;
  status: PositionStatus;
  observation: Observation | null;
  /** Smoothed distance. */
  distanceM: number | null;
  recentDistancesM: readonly number[];
  /** When the status turned green, or null while it is not green. */
  greenSince: number | null;
  /** Frames since `greenSince` that were green without smoothing, too. */
  verifiedFrameCount: number;
  /** Capture time of the first frame after the last verified one. */
  unverifiedSince: number | null;
  unverifiedFrameCount: number;
}

export function createPositionCheck(now: number): PositionCheck {
  return {
    startedAt: now,
    status: 'waiting',
    observation: null,
    distanceM: null,
    recentDistancesM: [],
    greenSince: null,
    verifiedFrameCount: 0,
    unverifiedSince: null,
    unverifiedFrameCount: 0,
  };
}

export function isObservationStale(
  { capturedAt }: Observation,
  now: number,
): boolean {
  // A capture time after `now` means that the system clock was set back.
  return now - capturedAt > ANALYSIS_TIMEOUT_MS || capturedAt > now;
}

export function addObservation(
  check: PositionCheck,
  observation: Observation,
  eyeUnderTest: Eye,
  now: number,
): PositionCheck {
  const rawDistanceM = observation.distanceM;
  const distancesM =
    rawDistanceM === null
      ? []
      : [...check.recentDistancesM, rawDistanceM].slice(-SMOOTHING_WINDOW_SIZE);
  const distanceM = rawDistanceM === null ? null : smoothDistanceM(distancesM);
  const status = getPositionStatus(observation, distanceM, eyeUnderTest);
  const isGreen = status === 'green';
  const isVerified =
    isGreen && rawDistanceM !== null && isDistanceInRange(rawDistanceM);
  return {
    startedAt: check.startedAt,
    status,
    observation,
    distanceM,
    // A turned head shortens the measured IPD, so it must not affect later frames.
    recentDistancesM:
      status === 'unclear' ? check.recentDistancesM : distancesM,
    greenSince: isGreen ? (check.greenSince ?? now) : null,
    verifiedFrameCount: isGreen
      ? check.verifiedFrameCount + Number(isVerified)
      : 0,
    unverifiedSince: isVerified
      ? null
      : (check.unverifiedSince ?? observation.capturedAt),
    unverifiedFrameCount: isVerified ? 0 : check.unverifiedFrameCount + 1,
  };
}

/** Returns `check` itself unless its observation has just become stale. */
export function expireObservation(
  check: PositionCheck,
  now: number,
): PositionCheck {
  if (
    check.observation === null ||
    !isObservationStale(check.observation, now)
  ) {
    return check;
  }
  const staleSince = Math.min(
    check.observation.capturedAt + ANALYSIS_TIMEOUT_MS,
    now,
  );
  return {
    ...createPositionCheck(check.startedAt),
    status: 'stale',
    unverifiedSince: check.unverifiedSince ?? staleSince,
  };
}

/** True when the latest frame is green both with and without smoothing. */
export function isPositionVerified(check: PositionCheck): boolean {
  return check.status === 'green' && check.unverifiedSince === null;
}

export function isReadyToStart(check: PositionCheck, now: number): boolean {
  return (
    check.greenSince !== null &&
    now - check.greenSince >= GREEN_DURATION_MS &&
    check.verifiedFrameCount >= MIN_AGREEING_FRAME_COUNT
  );
}

/** Returns the fault that has lasted more than 3 s, if any. */
export function getPersistentFault(
  { status, unverifiedSince, unverifiedFrameCount }: PositionCheck,
  now: number,
): PositionFault | null {
  if (status === 'green' || status === 'waiting' || unverifiedSince === null) {
    return null;
  }
  const isCorroborated =
    status === 'stale' || unverifiedFrameCount >= MIN_AGREEING_FRAME_COUNT;
  return isCorroborated && now - unverifiedSince > DRIFT_TOLERANCE_MS
    ? status
    : null;
}

/** The eye that is not under test must be the covered one. */
export function getCoverFault(
  { eyeCovered }: Observation,
  eyeUnderTest: Eye,
): 'wrongEye' | 'noCover' | null {
  if (eyeCovered === eyeUnderTest) {
    return 'wrongEye';
  }
  return eyeCovered === 'none' ? 'noCover' : null;
}

function getPositionStatus(
  observation: Observation,
  distanceM: number | null,
  eyeUnderTest: Eye,
): PositionStatus {
  if (distanceM === null) {
    return 'noFace';
  }
  if (observation.faceCount > 1) {
    return 'multipleFaces';
  }
  if (distanceM < MIN_DISTANCE_M) {
    return 'tooClose';
  }
  // A turned head is reported as unclear and reads as too far, never as too close.
  if (observation.eyeCovered === 'unclear') {
    return 'unclear';
  }
  if (distanceM > MAX_DISTANCE_M) {
    return 'tooFar';
  }
  return getCoverFault(observation, eyeUnderTest) ?? 'green';
}
