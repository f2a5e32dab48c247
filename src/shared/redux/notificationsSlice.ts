import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

import { accountApi } from '../../services/api/accountApi';
import type { NotificationPermission } from '../../services/device/pushGateway';
import { sessionEnded } from './sessionSlice';
import type { AppThunk, RootState } from './store';

interface NotificationsState {
  /** The switch in Settings. It applies to this phone only. */
  isEnabled: boolean;
  /** Null until the device has been asked. */
  permission: NotificationPermission | null;
}

const initialState: NotificationsState = { isEnabled: true, permission: null };

export const notificationsSchema = v.object({ isEnabled: v.boolean() });

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    notificationsSwitched(state, { payload }: PayloadAction<boolean>) {
      state.isEnabled = payload;
    },
    permissionRead(state, { payload }: PayloadAction<NotificationPermission>) {
      state.permission = payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(sessionEnded, state => {
      state.isEnabled = initialState.isEnabled;
    }),
});

export const { notificationsSwitched, permissionRead } =
  notificationsSlice.actions;

export function selectCanRequestPermission({
  notifications,
}: RootState): boolean {
  return notifications.isEnabled && notifications.permission === 'undetermined';
}

export function readNotificationPermission(): AppThunk {
  return async (dispatch, _getState, { device }) => {
    try {
      dispatch(permissionRead(await device.pushGateway.getPermission()));
    } catch (error) {
      device.crashReporter.recordError(error);
    }
  };
}

/** Shows the system's prompt, unless it has been answered or notifications are switched off. */
export function requestNotificationPermission(): AppThunk {
  return async (dispatch, getState, { device }) => {
    if (!selectCanRequestPermission(getState())) {
      return;
    }
    try {
      const pushToken = await device.pushGateway.register();
      if (pushToken !== getState().cache.user?.pushToken) {
        dispatch(accountApi.endpoints.updateUser.initiate({ pushToken }));
      }
    } catch (error) {
      device.crashReporter.recordError(error);
    }
    await dispatch(readNotificationPermission());
  };
}
