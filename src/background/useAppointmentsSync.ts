import { skipToken } from '@reduxjs/toolkit/query';

import { selectAccessLevel } from '../routes/accessLevel';
import { useListAppointmentsInfiniteQuery } from '../services/api/appointmentsApi';
import { useAppSelector } from '../shared/redux/hooks';

/** Keeps a guardian's saved upcoming appointments current while their screen is closed. */
export function useAppointmentsSync(): void {
  const isGuardian = useAppSelector(selectAccessLevel) === 'guardian';
  useListAppointmentsInfiniteQuery(isGuardian ? 'upcoming' : skipToken);
}
