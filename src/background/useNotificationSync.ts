import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsForeground } from '../hooks/useIsForeground';
import { selectAccessLevel } from '../routes/accessLevel';
import { useDevice } from '../services/device/DeviceContext';
import type {
  PushGateway,
  ReminderNotification,
} from '../services/device/pushGateway';
import { useAppDispatch, useAppSelector } from '../shared/redux/hooks';
import { readNotificationPermission } from '../shared/redux/notificationsSlice';
import { buildNotifications } from './buildNotifications';

/** Schedules every expected notification again, since its text or its trigger may be outdated. */
async function reconcileNotifications(
  pushGateway: PushGateway,
  expected: ReminderNotification[],
): Promise<void> {
  const expectedIds = new Set(expected.map(({ id }) => id));
  for (const id of await pushGateway.getScheduledIds()) {
    if (!expectedIds.has(id)) {
      await pushGateway.cancel(id);
    }
  }
  for (const notification of expected) {
    await pushGateway.schedule(notification);
  }
}

/** Null while data or permission is missing, which leaves the scheduled notifications as they are. */
function useExpectedNotifications(): ReminderNotification[] | null {
  const { t } = useTranslation('reminders');
  const accessLevel = useAppSelector(selectAccessLevel);
  const reminders = useAppSelector(state => state.cache.reminders);
  const children = useAppSelector(state => state.cache.children);
  const { isEnabled, permission } = useAppSelector(
    state => state.notifications,
  );

  return useMemo(() => {
    if (accessLevel === 'loadingAccount') {
      return null;
    }
    if (accessLevel !== 'guardian' || !isEnabled) {
      return [];
    }
    if (permission !== 'granted' || reminders === null || children === null) {
      return null;
    }
    return buildNotifications(reminders, children, t);
  }, [accessLevel, reminders, children, isEnabled, permission, t]);
}

/** Keeps the phone's notifications equal to the account's reminders. Without a guardian there are none. */
export function useNotificationSync(): void {
  const dispatch = useAppDispatch();
  const { pushGateway, crashReporter } = useDevice();
  const isForeground = useIsForeground();
  const expected = useExpectedNotifications();
  const accessLevel = useAppSelector(selectAccessLevel);
  const lastRun = useRef(Promise.resolve());

  useEffect(() => {
    // The permission can change in the system settings.
    if (isForeground) {
      dispatch(readNotificationPermission());
    }
  }, [dispatch, isForeground]);

  useEffect(() => {
    // A delivered reminder names a child.
    if (accessLevel === 'signedOut' || accessLevel === 'deletionPending') {
      pushGateway.dismissDelivered().catch(crashReporter.recordError);
    }
  }, [accessLevel, pushGateway, crashReporter]);

  useEffect(() => {
    if (expected !== null) {
      // Runs are serialized, so that an earlier one cannot schedule after a sign-out.
      lastRun.current = lastRun.current
        .then(() => reconcileNotifications(pushGateway, expected))
        .catch(crashReporter.recordError);
    }
  }, [expected, pushGateway, crashReporter]);
}
