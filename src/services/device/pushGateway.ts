export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface ReminderNotification {
  id: string;
  childId: string;
  /** Set when the reminder is for an appointment instead of a test. */
  appointmentId: string | null;
  title: string;
  body: string;
  /** ISO 8601 instant. */
  sendAt: string;
}

export type NotificationTarget = Pick<
  ReminderNotification,
  'childId' | 'appointmentId'
>;

export interface PushGateway {
  /** Asks for permission. Resolves with the push token, which is null for local notifications. */
  register(): Promise<string | null>;
  /** Replaces any notification with the same `id`. */
  schedule(reminder: ReminderNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Removes the notifications that the system has already shown. */
  dismissDelivered(): Promise<void>;
  getPermission(): Promise<NotificationPermission>;
  getScheduledIds(): Promise<string[]>;
  /** Reports each tap, including the one that launched the app. Returns the unsubscribe function. */
  subscribeToTaps(listener: (target: NotificationTarget) => void): () => void;
}
