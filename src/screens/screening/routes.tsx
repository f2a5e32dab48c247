import type { ReactElement } from 'react';

export type ScreeningRouteParams = {
  TestSetup: { childId: string };
  Practice: { childId: string };
  Screening: { childId: string; testId: string };
};

export function renderScreeningRoutes(): ReactElement {
  return <></>;
}
