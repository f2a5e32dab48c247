import notifee, {
  type Event,
  EventType,
  type Notification,
} from '@notifee/react-native';
import { z } from 'zod';

import type { CrashReporter } from '../crashReporter';
import type { NotificationTarget, PushGateway } from '../pushGateway';

const notificationDataSchema = z.object({
  childId: z.string(),
  appointmentId: z.string().optional(),
  sendAt: z.string(),
});

export type NotificationData = z.infer<typeof notificationDataSchema>;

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
    const { data } = notificationDataSchema.safeParse(notification?.data);
    // The tap that launches the app arrives as an event and as the initial notification.
    const key = `${notification?.id}@${data?.sendAt}`;
    if (!data || handledKeys.has(key)) {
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
