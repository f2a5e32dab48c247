import type { ReactElement } from 'react';

import { useListAppointmentsInfiniteQuery } from '../services/api/appointmentsApi';
import { useListChildrenQuery } from '../services/api/childrenApi';
import { useListRemindersQuery } from '../services/api/remindersApi';
import { useListChildTestsQuery } from '../services/api/testResultsApi';
import type { Child } from '../services/api/types';
import { selectAreTestsCurrent } from '../shared/redux/cacheSelectors';
import { useAppSelector } from '../shared/redux/hooks';
import { useNotificationTaps } from './useNotificationTaps';
import { useTimeZoneSync } from './useTimeZoneSync';
import { useUnsentTestsSync } from './useUnsentTestsSync';

const REFETCH_ON_MOUNT = { refetchOnMountOrArgChange: true };

/** Loads a child's tests while the cache lacks the latest one, so that they are there offline. */
function ChildTestsSync({ child }: { child: Child }): null {
  const areTestsCurrent = useAppSelector(state =>
    selectAreTestsCurrent(state, child),
  );
  useListChildTestsQuery(child.id, {
    ...REFETCH_ON_MOUNT,
    skip: areTestsCurrent,
  });
  return null;
}

/** Keeps a guardian's cache filled and handles their notification taps. Mount it once per account. */
export function GuardianEffects(): ReactElement {
  const children = useAppSelector(state => state.cache.children);
  useListChildrenQuery(undefined, REFETCH_ON_MOUNT);
  useListRemindersQuery(undefined, REFETCH_ON_MOUNT);
  useListAppointmentsInfiniteQuery('upcoming', REFETCH_ON_MOUNT);
  useListAppointmentsInfiniteQuery('past', REFETCH_ON_MOUNT);
  useNotificationTaps();
  useTimeZoneSync();
  useUnsentTestsSync();
  return (
    <>
      {children?.map(child => (
        <ChildTestsSync
          key={`${child.id}/${child.latestCompletedTest?.id}`}
          child={child}
        />
      ))}
    </>
  );
}
