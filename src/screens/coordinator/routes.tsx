import type { ReactElement } from 'react';

import { Stack } from '../../routes/Stack';
import { InboxScreen } from './inbox/InboxScreen';
import { ProposeTimeScreen } from './inbox/ProposeTimeScreen';
import { RequestDetailScreen } from './inbox/RequestDetailScreen';
import { SlotsScreen } from './slots/SlotsScreen';
import { WeeklyPatternScreen } from './slots/WeeklyPatternScreen';

export type CoordinatorRouteParams = {
  CoordinatorInbox: undefined;
  RequestDetail: { appointmentId: string };
  ProposeTime: { appointmentId: string; clinicId: string };
  Slots: undefined;
  WeeklyPattern: undefined;
};

export function renderCoordinatorRoutes(): ReactElement {
  return (
    <>
      <Stack.Screen
        name="CoordinatorInbox"
        component={InboxScreen}
        options={{ animation: 'fade' }}
      />
      <Stack.Screen name="RequestDetail" component={RequestDetailScreen} />
      <Stack.Screen name="ProposeTime" component={ProposeTimeScreen} />
      <Stack.Screen name="Slots" component={SlotsScreen} />
      <Stack.Screen name="WeeklyPattern" component={WeeklyPatternScreen} />
    </>
  );
}
