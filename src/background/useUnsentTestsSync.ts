import { useEffect } from 'react';

import { useIsForeground } from '../hooks/useIsForeground';
import {
  useAppDispatch,
  useAppSelector,
  useIsOnline,
} from '../shared/redux/hooks';
import { submitUnsentTests } from '../shared/redux/unsentTestsSlice';

const RETRY_INTERVAL_MS = 60_000;

/** Sends finished tests at once, and again at launch, on reconnection, on foreground and every minute. */
export function useUnsentTestsSync(): void {
  const dispatch = useAppDispatch();
  const testCount = useAppSelector(state => state.unsentTests.tests.length);
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (testCount === 0 || !isOnline || !isForeground) {
      return;
    }
    dispatch(submitUnsentTests());
    const timer = setInterval(
      () => dispatch(submitUnsentTests()),
      RETRY_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [dispatch, isForeground, isOnline, testCount]);
}
