import type { Schemas, VisionTest } from '../../src/services/api/types';

/** Passes each level up to `acuity` with 5 of 5, and fails the next with 2. */
function buildLevels(acuity: number | null): Schemas['LevelResult'][] {
  const passedCount = Math.floor((acuity ?? 0) * 10);
  const levelCount = acuity === null ? 0 : Math.min(passedCount + 1, 10);
  return Array.from({ length: levelCount }, (_, index) => ({
    level: (index + 1) / 10,
    correctCount: index < passedCount ? 5 : 2,
  }));
}

/** A completed, normal test. The outcome is not derived from the acuities. */
export function buildVisionTest({
  rightAcuity = 0.9,
  leftAcuity = 0.9,
  ...overrides
}: Partial<VisionTest> = {}): VisionTest {
  return {
    id: 'test-1',
    childId: 'child-1',
    status: 'completed',
    startedAt: '2026-03-10T03:00:00Z',
    finishedAt: '2026-03-10T03:06:00Z',
    withGlasses: false,
    ageYears: 6,
    rightAcuity,
    leftAcuity,
    outcome: 'normal',
    outcomeReasons: [],
    warnings: [],
    warning: 'none',
    droppedEyes: [],
    previousTest: null,
    referralThreshold: 0.5,
    minDistanceM: 2.94,
    maxDistanceM: 3.06,
    rightLevels: buildLevels(rightAcuity),
    leftLevels: buildLevels(leftAcuity),
    symptoms: [],
    distanceMethod: 'formula',
    screenMethod: 'device',
    nextDueDate: '2026-09-10',
    ...overrides,
  };
}
