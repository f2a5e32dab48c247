import { useEffect } from 'react';

import { useIsForeground } from '../hooks/useIsForeground';
import { useUpdateUserMutation } from '../services/api/accountApi';
import { useDevice } from '../services/device/DeviceContext';
import { useIsOnline, useUser } from '../shared/redux/hooks';

/** Gives the account the device's time zone, in which the server computes ages and reminder times. */
export function useTimeZoneSync(): void {
  const { system } = useDevice();
  const [updateUser] = useUpdateUserMutation();
  const accountTimeZone = useUser()?.timeZone;
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(() => {
    const { timeZone } = system.getLocale();
    // A failed request is repeated on the next return to the foreground.
    if (isOnline && isForeground && timeZone !== accountTimeZone) {
      updateUser({ timeZone });
    }
  }, [accountTimeZone, isOnline, isForeground, system, updateUser]);
}
