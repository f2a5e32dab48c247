import type { ReactElement } from 'react';

import { Stack } from '../../routes/Stack';
import { DistanceCalibrationScreen } from './DistanceCalibrationScreen';
import { ScreenCalibrationScreen } from './ScreenCalibrationScreen';

export type CalibrationRouteParams = {
  ScreenCalibration: undefined;
  DistanceCalibration: { childId: string };
};

export function renderCalibrationRoutes(): ReactElement {
  return (
    <>
      <Stack.Screen
        name="ScreenCalibration"
        component={ScreenCalibrationScreen}
      />
      <Stack.Screen
        name="DistanceCalibration"
        component={DistanceCalibrationScreen}
      />
    </>
  );
}
