import type { FrameAnalysis } from '../../src/services/api/screeningApi';

/** A child of 6 years with the left eye covered, seen by the fake camera at `distanceM`. */
export function buildFrameAnalysis({
  distanceM = 3,
  ...overrides
}: Partial<FrameAnalysis> & { distanceM?: number } = {}): FrameAnalysis {
  return {
    faceFound: true,
    ipdPx: (1400 * 52) / (distanceM * 1000),
    eyeCovered: 'L',
    faceBoundingBox: { x: 500, y: 800, width: 60, height: 80 },
    faceCount: 1,
    isUnderexposed: false,
    ...overrides,
  };
}

export const NO_FACE = {
  faceFound: false,
  ipdPx: null,
  eyeCovered: 'unclear',
  faceBoundingBox: null,
  faceCount: 0,
} as const;
