import notifee, {
  type Event,
  EventType,
  type Notification,
} from '@notifee/react-native';
import * as v from 'valibot';

import type { CrashReporter } from '../crashReporter';
import type { NotificationTarget, PushGateway } from '../pushGateway';

const notificationDataSchema = v.object({
  childId: v.string(),
  appointmentId: v.optional(v.string()),
  sendAt: v.string(),
});

export type NotificationData = v.InferOutput<typeof notificationDataSchema>;

/**
 * Registers Notifee's event handlers and returns the subscribe function. Call it
 * while index.js loads, since Android runs the background handler without rendering.
 */
export function listenForTaps(
  crashReporter: CrashReporter,
): PushGateway['subscribeToTaps'] {
  const listeners = new Set<(target: NotificationTarget) => void>();
  const handledKeys = new Set<string>();
  let undeliveredTarget: NotificationTarget | null = null;

  function handleTap(notification: Notification | undefined): void {
    const data = notification?.data;
    if (!v.is(notificationDataSchema, data)) {
      return;
    }
    // The tap that launches the app arrives as an event and as the initial notification.
    const key = `${notification?.id}@${data.sendAt}`;
    if (handledKeys.has(key)) {
      return;
    }
    handledKeys.add(key);
    const target = {
      childId: data.childId,
      appointmentId: data.appointmentId ?? null,
    };
    undeliveredTarget = listeners.size === 0 ? target : null;
    listeners.forEach(listener => listener(target));
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      handleTap(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return function subscribeToTaps(listener) {
    listeners.add(listener);
    if (undeliveredTarget) {
      listener(undeliveredTarget);
      undeliveredTarget = null;
    }
    notifee
      .getInitialNotification()
      .then(initial => handleTap(initial?.notification))
      .catch(crashReporter.recordError);
    return () => {
      listeners.delete(listener);
    };
  };
}
