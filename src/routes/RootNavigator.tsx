import { Fragment, type ReactElement } from 'react';

import {
  renderAccountLoadingRoutes,
  renderAuthRoutes,
  renderPrivacyRoutes,
} from '../screens/auth/routes';
import { renderBookingRoutes } from '../screens/booking/routes';
import { renderCalibrationRoutes } from '../screens/calibration/routes';
import { renderChildrenRoutes } from '../screens/children/routes';
import { renderCoordinatorRoutes } from '../screens/coordinator/routes';
import { renderHistoryRoutes } from '../screens/history/routes';
import { renderScreeningRoutes } from '../screens/screening/routes';
import {
  renderDeletionPendingRoutes,
  renderSettingsRoutes,
} from '../screens/settings/routes';
import { useAppSelector } from '../shared/redux/hooks';
import { type AccessLevel, selectAccessLevel } from './accessLevel';
import { Stack } from './Stack';

/** The first route of each list is the one that opens. */
const ROUTES_BY_ACCESS_LEVEL: Record<AccessLevel, (() => ReactElement)[]> = {
  signedOut: [renderAuthRoutes, renderPrivacyRoutes],
  loadingAccount: [renderAccountLoadingRoutes],
  deletionPending: [renderDeletionPendingRoutes],
  coordinator: [
    renderCoordinatorRoutes,
    renderSettingsRoutes,
    renderPrivacyRoutes,
  ],
  guardian: [
    renderChildrenRoutes,
    renderScreeningRoutes,
    renderCalibrationRoutes,
    renderHistoryRoutes,
    renderBookingRoutes,
    renderSettingsRoutes,
    renderPrivacyRoutes,
  ],
};

export function RootNavigator(): ReactElement {
  const accessLevel = useAppSelector(selectAccessLevel);
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Group navigationKey={accessLevel}>
        {ROUTES_BY_ACCESS_LEVEL[accessLevel].map((renderRoutes, index) => (
          <Fragment key={index}>{renderRoutes()}</Fragment>
        ))}
      </Stack.Group>
    </Stack.Navigator>
  );
}
