import type { TFunction } from 'i18next';
import moment from 'moment';

import type { Reminder } from '../services/api/remindersApi';
import type { Child } from '../services/api/types';
import type { ReminderNotification } from '../services/device/pushGateway';

/** Android allows 50 pending notifications, and iOS 64. */
const MAX_NOTIFICATION_COUNT = 48;

/** Returns the notifications for the nearest future reminders. `reminders` is soonest first. */
export function buildNotifications(
  reminders: Reminder[],
  children: Child[],
  t: TFunction<'reminders'>,
): ReminderNotification[] {
  return reminders
    .filter(({ sendAt }) => moment(sendAt).isAfter())
    .flatMap(({ kind, ...reminder }) => {
      const child = children.find(({ id }) => id === reminder.childId);
      if (child === undefined) {
        return [];
      }
      return {
        ...reminder,
        title: t(`${kind}.title`, { name: child.name }),
        body: t(`${kind}.body`),
      };
    })
    .slice(0, MAX_NOTIFICATION_COUNT);
}
