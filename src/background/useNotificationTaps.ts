import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';

import { useDevice } from '../services/device/DeviceContext';
import { useAppSelector } from '../shared/redux/hooks';

/** Opens the child's History, or Appointments, for a tapped notification. */
export function useNotificationTaps(): void {
  const { pushGateway } = useDevice();
  const navigation = useContext(NavigationContainerRefContext);
  const areChildrenLoaded = useAppSelector(
    state => state.cache.children !== null,
  );

  useEffect(() => {
    // The gateway holds the tap that launched the app until there is a subscriber.
    if (!areChildrenLoaded) {
      return;
    }
    return pushGateway.subscribeToTaps(({ childId, appointmentId }) => {
      // Covering a test in progress would leave it to be abandoned.
      if (navigation?.getCurrentRoute()?.name === 'Screening') {
        return;
      }
      if (appointmentId === null) {
        navigation?.navigate('History', { childId });
      } else {
        navigation?.navigate('Appointments');
      }
    });
  }, [areChildrenLoaded, navigation, pushGateway]);
}
