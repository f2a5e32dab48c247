import type { PushGateway } from '../../../src/services/device/pushGateway';
import {
  getPreviewState,
  subscribeToPreviewState,
  updatePreviewState,
} from '../previewStore';
import { createPermission } from './permissions';

const permission = createPermission('notificationPermission');

function getNotificationsExcept(id: string) {
  return getPreviewState().notifications.filter(
    notification => notification.id !== id,
  );
}

export const pushGateway: PushGateway = {
  getPermission: permission.getPermission,
  async register() {
    await permission.requestPermission();
    return null;
  },
  async schedule(reminder) {
    updatePreviewState({
      notifications: [...getNotificationsExcept(reminder.id), reminder],
    });
  },
  async cancel(id) {
    updatePreviewState({ notifications: getNotificationsExcept(id) });
  },
  // The preview never delivers a notification.
  async dismissDelivered() {},
  async getScheduledIds() {
    return getPreviewState().notifications.map(({ id }) => id);
  },
  subscribeToTaps(listener) {
    function deliverPendingTap() {
      const { pendingTap } = getPreviewState();
      if (pendingTap !== null) {
        updatePreviewState({ pendingTap: null });
        listener(pendingTap);
      }
    }
    deliverPendingTap();
    return subscribeToPreviewState(deliverPendingTap);
  },
};
