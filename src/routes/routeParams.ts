import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AuthRouteParams } from '../screens/auth/routes';
import type { BookingRouteParams } from '../screens/booking/routes';
import type { CalibrationRouteParams } from '../screens/calibration/routes';
import type { ChildrenRouteParams } from '../screens/children/routes';
import type { CoordinatorRouteParams } from '../screens/coordinator/routes';
import type { HistoryRouteParams } from '../screens/history/routes';
import type { ScreeningRouteParams } from '../screens/screening/routes';
import type { SettingsRouteParams } from '../screens/settings/routes';

export type RouteParams = AuthRouteParams &
  BookingRouteParams &
  CalibrationRouteParams &
  ChildrenRouteParams &
  CoordinatorRouteParams &
  HistoryRouteParams &
  ScreeningRouteParams &
  SettingsRouteParams;

export type ScreenProps<Name extends keyof RouteParams> =
  NativeStackScreenProps<RouteParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParams {}
  }
}
