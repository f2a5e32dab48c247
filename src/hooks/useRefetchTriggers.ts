import { setupListeners } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useDevice } from '../services/device/DeviceContext';
import { useAppDispatch } from '../shared/redux/hooks';

/** Tells the store when the app returns to the foreground and when connectivity changes. */
export function useRefetchTriggers(): void {
  const appDispatch = useAppDispatch();
  const { connectivity } = useDevice();

  useEffect(
    () =>
      setupListeners(appDispatch, (dispatch, actions) => {
        const appStateSubscription = AppState.addEventListener(
          'change',
          status =>
            dispatch(
              status === 'active' ? actions.onFocus() : actions.onFocusLost(),
            ),
        );
        const unsubscribeFromConnectivity = connectivity.subscribe(isOnline =>
          dispatch(isOnline ? actions.onOnline() : actions.onOffline()),
        );
        return () => {
          appStateSubscription.remove();
          unsubscribeFromConnectivity();
        };
      }),
    [appDispatch, connectivity],
  );
}
