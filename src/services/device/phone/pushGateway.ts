import notifee, {
  AndroidImportance,
  AndroidVisibility,
  AuthorizationStatus,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import { type Language, resolveLanguage } from '../../../locales/language';
import { lightColors } from '../../../styles/colors';
import type { CrashReporter } from '../crashReporter';
import type { PushGateway } from '../pushGateway';
import { listenForTaps, type NotificationData } from './notificationTaps';
import { storage } from './storage';
import { system } from './system';

const CHANNEL_ID = 'reminders';
const PERMISSION_REQUESTED_KEY = 'notificationPermissionRequested';

/** Android shows these in the system settings, so they follow the system's language. */
const CHANNEL_TEXTS: Record<Language, { name: string; description: string }> = {
  en: {
    name: 'Reminders',
    description: 'Upcoming vision tests and clinic appointments',
  },
  ko: {
    name: '검사·예약 알림',
    description: '다음 시력 검사와 병원 예약을 미리 알려 드려요',
  },
};

/** Creating an existing channel updates only its texts. */
async function createChannel(): Promise<void> {
  await notifee.createChannel({
    id: CHANNEL_ID,
    ...CHANNEL_TEXTS[resolveLanguage(system.getLocale().languageCode)],
    importance: AndroidImportance.DEFAULT,
    sound: 'default',
  });
}

/** On Android Notifee parses the title and the body as HTML. */
function escapeMarkup(text: string): string {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;')
    : text;
}

export function createPushGateway(crashReporter: CrashReporter): PushGateway {
  return {
    async register() {
      await createChannel();
      await notifee.requestPermission();
      await storage.setItem(PERMISSION_REQUESTED_KEY, 'true');
      return null;
    },

    async schedule({ id, childId, appointmentId, title, body, sendAt }) {
      const timestamp = Date.parse(sendAt);
      if (timestamp <= Date.now()) {
        // Notifee throws on a past timestamp.
        await notifee.cancelTriggerNotification(id);
        return;
      }
      // Notifee rejects null values in `data`.
      const data: NotificationData = appointmentId
        ? { childId, sendAt, appointmentId }
        : { childId, sendAt };
      await createChannel();
      await notifee.createTriggerNotification(
        {
          id,
          title: escapeMarkup(title),
          body: escapeMarkup(body),
          data,
          android: {
            channelId: CHANNEL_ID,
            smallIcon: 'ic_notification',
            color: lightColors.primary,
            visibility: AndroidVisibility.PRIVATE,
            // Without a press action a tap does not open the app.
            pressAction: { id: 'default' },
          },
          ios: { sound: 'default' },
        },
        // Without `alarmManager` Android uses WorkManager, which needs no exact-alarm permission.
        { type: TriggerType.TIMESTAMP, timestamp },
      );
    },

    cancel: id => notifee.cancelNotification(id),

    dismissDelivered: () => notifee.cancelDisplayedNotifications(),

    async getPermission() {
      const { authorizationStatus } = await notifee.getNotificationSettings();
      if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
        return 'undetermined';
      }
      if (authorizationStatus === AuthorizationStatus.DENIED) {
        // Android also reports DENIED before the first request.
        const isRequested = await storage.getItem(PERMISSION_REQUESTED_KEY);
        return isRequested ? 'denied' : 'undetermined';
      }
      const isBlocked = await notifee.isChannelBlocked(CHANNEL_ID);
      return isBlocked ? 'denied' : 'granted';
    },

    getScheduledIds: () => notifee.getTriggerNotificationIds(),

    subscribeToTaps: listenForTaps(crashReporter),
  };
}
