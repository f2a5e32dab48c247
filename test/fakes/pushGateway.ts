import type {
  NotificationPermission,
  NotificationTarget,
  ReminderNotification,
} from '../../src/services/device/pushGateway';

export type PushGatewayCall =
  | { method: 'register' }
  | { method: 'schedule'; reminder: ReminderNotification }
  | { method: 'cancel'; id: string };

/** Records `register`, `schedule` and `cancel` in `calls`. Permission starts as granted. */
export function createFakePushGateway() {
  const calls: PushGatewayCall[] = [];
  const scheduled = new Map<string, ReminderNotification>();
  const tapListeners = new Set<(target: NotificationTarget) => void>();

  return {
    calls,
    scheduled,
    register: jest.fn(async (): Promise<string | null> => {
      calls.push({ method: 'register' });
      return null;
    }),
    schedule: jest.fn(async (reminder: ReminderNotification) => {
      calls.push({ method: 'schedule', reminder });
      scheduled.set(reminder.id, reminder);
    }),
    cancel: jest.fn(async (id: string) => {
      calls.push({ method: 'cancel', id });
      scheduled.delete(id);
    }),
    dismissDelivered: jest.fn(async () => undefined),
    getPermission: jest.fn(
      async (): Promise<NotificationPermission> => 'granted',
    ),
    getScheduledIds: async () => [...scheduled.keys()],
    subscribeToTaps(listener: (target: NotificationTarget) => void) {
      tapListeners.add(listener);
      return () => {
        tapListeners.delete(listener);
      };
    },
    emitTap(target: NotificationTarget) {
      tapListeners.forEach(listener => listener(target));
    },
  };
}
