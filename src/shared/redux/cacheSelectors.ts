import { createSelector } from '@reduxjs/toolkit';

import {
  type CompletedTest,
  isCompletedTest,
} from '../../services/api/completedTest';
import type { Child } from '../../services/api/types';
import type { RootState } from './store';

/** The cache drops rescored tests, so a list that holds the latest one is current. */
export function selectAreTestsCurrent(state: RootState, child: Child): boolean {
  const latestTestId = child.latestCompletedTest?.id;
  const tests = state.cache.testsByChildId[child.id] ?? [];
  return (
    latestTestId === undefined || tests.some(({ id }) => id === latestTestId)
  );
}

/** A child's completed tests, newest first. Null when they have never been loaded. */
export const selectChildTests = createSelector(
  [
    (state: RootState, child: Child) => state.cache.testsByChildId[child.id],
    (_state: RootState, child: Child) => child.latestCompletedTest,
    selectAreTestsCurrent,
  ],
  (tests, latestTest, areTestsCurrent): CompletedTest[] | null => {
    if (areTestsCurrent || !isCompletedTest(latestTest)) {
      return tests ?? [];
    }
    return tests ? [latestTest, ...tests] : null;
  },
);

export function selectCompletedTest(
  { cache }: RootState,
  testId: string,
): CompletedTest | undefined {
  return cache.children
    ?.flatMap(child => [
      child.latestCompletedTest,
      ...(cache.testsByChildId[child.id] ?? []),
    ])
    .filter(isCompletedTest)
    .find(({ id }) => id === testId);
}
