import { LEVEL_COUNT } from './screening/procedure';

/** 0.05, which is shown as "<0.1", is level 0. 0.1 is level 1, and 1.0 is level 10. */
export function convertAcuityToLevel(acuity: number): number {
  return acuity < 0.1 ? 0 : Math.round(acuity * LEVEL_COUNT);
}

export function countLevelsBetween(first: number, second: number): number {
  return Math.abs(convertAcuityToLevel(first) - convertAcuityToLevel(second));
}

/** The level above `referralThreshold` is Recheck, so the expected range starts two above it. */
export function getLowestExpectedAcuity(referralThreshold: number): number {
  return (convertAcuityToLevel(referralThreshold) + 2) / LEVEL_COUNT;
}
