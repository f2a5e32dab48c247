import type { CameraPermission } from '../../src/services/device/camera';
import type {
  NotificationPermission,
  NotificationTarget,
  ReminderNotification,
} from '../../src/services/device/pushGateway';

export const PREVIEW_STATE_KEY = 'preview:state';
export const TOKENS_KEY = 'preview:tokens';

export interface RoomState {
  isChildPresent: boolean;
  distanceM: number;
  /** The child's anatomical side. */
  coveredEye: 'R' | 'L' | 'none' | 'both';
  ipdMm: number;
  /** From 0 (dark) to 1 (daylight). */
  lightLevel: number;
  secondPerson: 'none' | 'besideChild' | 'besidePhone';
}

export interface PreviewState extends RoomState {
  cameraSource: 'room' | 'webcam';
  hasCameraFailed: boolean;
  hasFocalLength: boolean;
  hasPixelDensity: boolean;
  isOffline: boolean;
  countryCode: string;
  /** Read once, when the app starts. */
  fontScale: number;
  /** What the user answers when a permission is requested while undetermined. */
  permissionAnswer: 'granted' | 'denied';
  cameraPermission: CameraPermission;
  notificationPermission: NotificationPermission;
  /** A notification tap that the app has not received yet. */
  pendingTap: NotificationTarget | null;

  // Written by the stand-ins.
  notifications: ReminderNotification[];
  lastSpokenText: string | null;
  lastDialedNumber: string | null;
  hasOpenedSettings: boolean;
  isKeptAwake: boolean;
  isBrightnessMaximized: boolean;
}

/** A child of 5 to 8 years stands at 3 m, ready for the right eye's stage. */
export const DEFAULT_PREVIEW_STATE: PreviewState = {
  isChildPresent: true,
  distanceM: 3,
  coveredEye: 'L',
  ipdMm: 52,
  lightLevel: 1,
  secondPerson: 'none',
  cameraSource: 'room',
  hasCameraFailed: false,
  hasFocalLength: true,
  hasPixelDensity: true,
  isOffline: false,
  countryCode: 'KR',
  fontScale: 1,
  permissionAnswer: 'granted',
  cameraPermission: 'undetermined',
  notificationPermission: 'undetermined',
  pendingTap: null,
  notifications: [],
  lastSpokenText: null,
  lastDialedNumber: null,
  hasOpenedSettings: false,
  isKeptAwake: false,
  isBrightnessMaximized: false,
};

declare global {
  interface Window {
    /** Lets tests and the browser console drive the stand-ins. */
    chorongPreview: {
      getState(): PreviewState;
      updateState(changes: Partial<PreviewState>): void;
    };
  }
}
