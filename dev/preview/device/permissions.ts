import {
  getPreviewState,
  subscribeToPreviewValue,
  updatePreviewState,
} from '../previewStore';

type PermissionKey = 'cameraPermission' | 'notificationPermission';

export function createPermission(key: PermissionKey) {
  // A phone's permission changes while the app is inactive, so AppState reports `active` afterwards.
  subscribeToPreviewValue(key, () =>
    document.dispatchEvent(new Event('visibilitychange')),
  );

  return {
    getPermission: async () => getPreviewState()[key],
    async requestPermission() {
      if (getPreviewState()[key] === 'undetermined') {
        updatePreviewState({ [key]: getPreviewState().permissionAnswer });
      }
      return getPreviewState()[key];
    },
  };
}
