import type { Schemas, VisionTest } from './types';

/** A test whose result fields are set. */
export type CompletedTest = VisionTest & {
  status: 'completed';
  finishedAt: string;
  rightAcuity: number;
  leftAcuity: number;
  outcome: Schemas['Outcome'];
};

export function isCompletedTest(
  test: VisionTest | null | undefined,
): test is CompletedTest {
  return test?.status === 'completed';
}

export function getAcuity(
  acuities: { rightAcuity: number; leftAcuity: number },
  eye: Schemas['Eye'],
): number {
  return eye === 'R' ? acuities.rightAcuity : acuities.leftAcuity;
}
