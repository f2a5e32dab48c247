import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { getDeviceId } from 'react-native-device-info';

import {
  getAndroidPixelsPerInch,
  getIosPixelsPerInch,
} from '../../../domain/pixelDensity';
import type { DisplayService } from '../display';
import ScreeningHardware from './specs/NativeScreeningHardware';

export const display: DisplayService = {
  async getMetrics() {
    const { shortSidePx, longSidePx, pixelsPerPoint, reportedDensity } =
      await ScreeningHardware.getScreenGeometry();
    const pixelsPerInch = reportedDensity
      ? getAndroidPixelsPerInch({ shortSidePx, longSidePx, ...reportedDensity })
      : getIosPixelsPerInch(getDeviceId());
    return { pixelsPerInch, pixelsPerPoint, shortSidePx };
  },

  maximizeBrightness: () => ScreeningHardware.maximizeBrightness(),

  restoreBrightness: () => ScreeningHardware.restoreBrightness(),

  setKeepAwake(isEnabled) {
    if (isEnabled) {
      activateKeepAwake();
    } else {
      deactivateKeepAwake();
    }
  },
};
