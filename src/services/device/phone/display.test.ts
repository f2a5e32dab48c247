import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { getDeviceId } from 'react-native-device-info';

import { display } from './display';
import ScreeningHardware from './specs/NativeScreeningHardware';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-device-info', () => ({ getDeviceId: jest.fn() }));
jest.mock('./specs/NativeScreeningHardware', () => ({
  getScreenGeometry: jest.fn(),
  maximizeBrightness: jest.fn(),
  restoreBrightness: jest.fn(),
}));

test('combines the iOS table with the native scale of a downsampling panel', async () => {
  getDeviceId.mockReturnValue('iPhone14,4');
  ScreeningHardware.getScreenGeometry.mockResolvedValue({
    shortSidePx: 1080,
    longSidePx: 2340,
    pixelsPerPoint: 2.88,
    reportedDensity: null,
  });

  expect(await display.getMetrics()).toEqual({
    pixelsPerInch: 476,
    pixelsPerPoint: 2.88,
    shortSidePx: 1080,
  });
});

test('uses the physical density on Android, not the logical one', async () => {
  ScreeningHardware.getScreenGeometry.mockResolvedValue({
    shortSidePx: 1440,
    longSidePx: 3120,
    pixelsPerPoint: 3.5,
    reportedDensity: {
      xdpi: 510,
      ydpi: 512,
      defaultDensityDpi: 560,
      panelShortSidePx: 1440,
    },
  });

  expect(await display.getMetrics()).toEqual({
    pixelsPerInch: 511,
    pixelsPerPoint: 3.5,
    shortSidePx: 1440,
  });
});

test.each(['maximizeBrightness', 'restoreBrightness'])(
  '%s calls the native module',
  method => {
    display[method]();

    expect(ScreeningHardware[method]).toHaveBeenCalledTimes(1);
  },
);

test.each([
  [true, activateKeepAwake],
  [false, deactivateKeepAwake],
])('setKeepAwake(%p) switches the idle timer', (isEnabled, expectedCall) => {
  display.setKeepAwake(isEnabled);

  expect(expectedCall).toHaveBeenCalledTimes(1);
});
