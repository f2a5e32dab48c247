import { useState } from 'react';

import {
  type CompletedTest,
  isCompletedTest,
} from '../../services/api/completedTest';
import type { Child } from '../../services/api/types';
import { useAppSelector } from '../../shared/redux/hooks';
import { useTestResult } from '../../shared/redux/useTestResult';

interface AttachedResult {
  children: Child[];
  /** Undefined when no child has a completed test. */
  selection: { child: Child; test: CompletedTest } | undefined;
  selectChild(childId: string): void;
}

/** Attaches the result that the booking started from, or else the selected child's latest. */
export function useAttachedResult(
  startingTestId: string | undefined,
): AttachedResult {
  const children = useAppSelector(state => state.cache.children) ?? [];
  const startingTest = useTestResult(startingTestId).test;
  const [selectedChildId, selectChild] = useState<string>();

  const child =
    children.find(
      ({ id }) => id === (selectedChildId ?? startingTest?.childId),
    ) ??
    children.find(({ latestCompletedTest }) => latestCompletedTest !== null);
  const test =
    startingTest?.childId === child?.id
      ? startingTest
      : child?.latestCompletedTest;
  return {
    children,
    selection: child && isCompletedTest(test) ? { child, test } : undefined,
    selectChild,
  };
}
