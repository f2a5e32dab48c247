import type { ReactElement } from 'react';

export type CalibrationRouteParams = {
  ScreenCalibration: undefined;
  DistanceCalibration: { childId: string };
};

export function renderCalibrationRoutes(): ReactElement {
  return <></>;
}
