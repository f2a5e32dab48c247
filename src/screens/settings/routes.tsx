import type { ReactElement } from 'react';

import { Stack } from '../../routes/Stack';
import { DeletionPendingScreen } from './deletion/DeletionPendingScreen';
import { DeletionRequestScreen } from './deletion/DeletionRequestScreen';
import { DistrictPickerScreen } from './district/DistrictPickerScreen';
import { LicensesScreen } from './licenses/LicensesScreen';
import { SettingsScreen } from './SettingsScreen';

export type SettingsRouteParams = {
  Settings: undefined;
  /** Saves the chosen district to the account, then goes back. */
  DistrictPicker: undefined;
  Licenses: undefined;
  DeletionRequest: undefined;
  DeletionPending: undefined;
};

export function renderSettingsRoutes(): ReactElement {
  return (
    <>
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="DistrictPicker" component={DistrictPickerScreen} />
      <Stack.Screen name="Licenses" component={LicensesScreen} />
      <Stack.Screen name="DeletionRequest" component={DeletionRequestScreen} />
    </>
  );
}

export function renderDeletionPendingRoutes(): ReactElement {
  return (
    <Stack.Screen
      name="DeletionPending"
      component={DeletionPendingScreen}
      options={{ animation: 'fade' }}
    />
  );
}
