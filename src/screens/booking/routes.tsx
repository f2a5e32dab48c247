import type { ReactElement } from 'react';

import { Stack } from '../../routes/Stack';
import { AppointmentsScreen } from './AppointmentsScreen';
import { BookingFormScreen } from './BookingFormScreen';
import { BookingSuccessScreen } from './BookingSuccessScreen';
import { ClinicTimesScreen } from './ClinicTimesScreen';
import { HospitalListScreen } from './HospitalListScreen';

/** The result that the search started from. Without one, a child's latest result is attached. */
type ClinicChoice = { clinicId: string; testId?: string };

export type BookingRouteParams = {
  /** `childId` stands for that child's latest result. */
  HospitalList: { testId?: string; childId?: string } | undefined;
  ClinicTimes: ClinicChoice;
  BookingForm: ClinicChoice & { slotId: string; startsAt: string };
  BookingSuccess: { appointmentId: string };
  Appointments: undefined;
};

export function renderBookingRoutes(): ReactElement {
  return (
    <>
      <Stack.Screen name="HospitalList" component={HospitalListScreen} />
      <Stack.Screen name="ClinicTimes" component={ClinicTimesScreen} />
      <Stack.Screen name="BookingForm" component={BookingFormScreen} />
      <Stack.Screen
        name="BookingSuccess"
        component={BookingSuccessScreen}
        options={{ animation: 'fade' }}
      />
      <Stack.Screen name="Appointments" component={AppointmentsScreen} />
    </>
  );
}
