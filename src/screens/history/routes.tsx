import type { ReactElement } from 'react';

export type HistoryRouteParams = {
  History: { childId: string };
  Result: { testId: string };
};

export function renderHistoryRoutes(): ReactElement {
  return <></>;
}
