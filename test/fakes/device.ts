import type { DeviceServices } from '../../src/services/device/deviceServices';
import type { DisplayMetrics } from '../../src/services/device/display';
import type { SharedFile } from '../../src/services/device/fileSharing';
import { createFakeCamera } from './camera';
import { createFakeConnectivity } from './connectivity';
import { FakeDatePicker } from './FakeDatePicker';
import { createFakePushGateway } from './pushGateway';
import { createFakeStorage, createFakeTokenStorage } from './storage';

/** An online, English-language phone in Korea with every permission granted. */
export function createFakeDevice() {
  return {
    camera: createFakeCamera(),
    connectivity: createFakeConnectivity(),
    crashReporter: { recordError: jest.fn() },
    DatePicker: FakeDatePicker,
    display: {
      getMetrics: jest.fn(async (): Promise<DisplayMetrics> => ({
        pixelsPerInch: 460,
        pixelsPerPoint: 3,
        shortSidePx: 1170,
      })),
      maximizeBrightness: jest.fn(),
      restoreBrightness: jest.fn(),
      setKeepAwake: jest.fn(),
    },
    feedback: {
      speakText: jest.fn(),
      stopSpeech: jest.fn(),
      triggerHaptic: jest.fn(),
    },
    fileSharing: { shareFile: jest.fn(async (_file: SharedFile) => {}) },
    pushGateway: createFakePushGateway(),
    storage: createFakeStorage(),
    system: {
      getLocale: jest.fn(() => ({
        languageCode: 'en',
        countryCode: 'KR',
        timeZone: 'Asia/Seoul',
      })),
      getAppVersion: () => '1.0.0',
      openSettings: jest.fn(async () => {}),
      dialPhoneNumber: jest.fn(async (_phoneNumber: string) => {}),
      hideSplashScreen: jest.fn(async () => {}),
    },
    tokenStorage: createFakeTokenStorage(),
  } satisfies DeviceServices;
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;
