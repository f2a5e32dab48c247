import type { ReactElement } from 'react';

export type BookingRouteParams = {
  HospitalList: { testId?: string; childId?: string } | undefined;
  Appointments: undefined;
};

export function renderBookingRoutes(): ReactElement {
  return <></>;
}
