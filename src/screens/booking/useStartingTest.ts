import { skipToken } from '@reduxjs/toolkit/query';

import {
  type CompletedTest,
  isCompletedTest,
} from '../../services/api/completedTest';
import { useGetTestResultQuery } from '../../services/api/testResultsApi';
import { selectCompletedTest } from '../../shared/redux/cacheSelectors';
import { useAppSelector } from '../../shared/redux/hooks';

interface StartingTest {
  test: CompletedTest | undefined;
  isLoading: boolean;
}

/** The result that a search for a clinic started from, out of the cache when it is there. */
export function useStartingTest(testId: string | undefined): StartingTest {
  const cachedTest = useAppSelector(state =>
    testId === undefined ? undefined : selectCompletedTest(state, testId),
  );
  const { data, isLoading } = useGetTestResultQuery(
    testId === undefined || cachedTest ? skipToken : testId,
  );
  return {
    test: cachedTest ?? (isCompletedTest(data) ? data : undefined),
    isLoading,
  };
}
