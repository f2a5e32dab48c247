import { skipToken } from '@reduxjs/toolkit/query';

import { useGetTestResultQuery } from '../../services/api/testResultsApi';
import { selectCompletedTest } from './cacheSelectors';
import { useAppSelector } from './hooks';

/** A test from the cache, or else from `query`, which is skipped while the cache has it. */
export function useTestResult(testId: string | undefined) {
  const cachedTest = useAppSelector(state =>
    testId === undefined ? undefined : selectCompletedTest(state, testId),
  );
  const query = useGetTestResultQuery(
    testId === undefined || cachedTest ? skipToken : testId,
  );
  return { test: cachedTest ?? query.currentData, query };
}
