import { useEffect } from 'react';

import { selectAccessLevel } from '../routes/accessLevel';
import { baseApi } from '../services/api/baseApi';
import { connectLiveEvents } from '../services/api/liveEvents';
import { useAppDispatch, useAppSelector } from '../shared/redux/hooks';

/** Holds the live-events socket open while a signed-in account is online and in the foreground. */
export function useLiveEvents(): void {
  const dispatch = useAppDispatch();
  const shouldConnect = useAppSelector(
    state =>
      ['guardian', 'coordinator'].includes(selectAccessLevel(state)) &&
      state.connectivity.isOnline &&
      state[baseApi.reducerPath].config.focused,
  );

  useEffect(
    () => (shouldConnect ? dispatch(connectLiveEvents()) : undefined),
    [shouldConnect, dispatch],
  );
}
