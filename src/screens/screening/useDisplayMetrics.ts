import { useEffect, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import {
  type ResolvedDensity,
  resolvePixelDensity,
} from '../../domain/screenCalibration';
import { useDevice } from '../../services/device/DeviceContext';
import type { DisplayMetrics } from '../../services/device/display';
import { useAppSelector } from '../../shared/redux/hooks';

type MetricsResult = DisplayMetrics | 'loading' | 'failed';

interface DisplayState {
  metrics: MetricsResult;
  /** The calibrated or else the reported density. Null when there is neither. */
  density: ResolvedDensity | null;
}

/** Reads the display's metrics, and again when the window changes, as on a foldable. */
export function useDisplayMetrics(): DisplayState {
  const { display, crashReporter } = useDevice();
  const { width, scale } = useWindowDimensions();
  const calibration = useAppSelector(state => state.calibration.screen);
  const [metrics, setMetrics] = useState<MetricsResult>('loading');

  useEffect(() => {
    display.getMetrics().then(setMetrics, (error: unknown) => {
      crashReporter.recordError(error);
      setMetrics('failed');
    });
  }, [display, crashReporter, width, scale]);

  const density = useMemo(
    () =>
      typeof metrics === 'string'
        ? null
        : resolvePixelDensity(metrics, calibration),
    [metrics, calibration],
  );
  return { metrics, density };
}
