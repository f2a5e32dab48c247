import type { ReactElement } from 'react';

export type CoordinatorRouteParams = {
  CoordinatorInbox: undefined;
};

export function renderCoordinatorRoutes(): ReactElement {
  return <></>;
}
