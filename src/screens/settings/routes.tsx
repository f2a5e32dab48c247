import type { ReactElement } from 'react';

export type SettingsRouteParams = {
  Settings: undefined;
  DistrictPicker: undefined;
  DeletionPending: undefined;
};

export function renderSettingsRoutes(): ReactElement {
  return <></>;
}

export function renderDeletionPendingRoutes(): ReactElement {
  return <></>;
}
