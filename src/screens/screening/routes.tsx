import type { ReactElement } from 'react';

import type { DistanceModel } from '../../domain/distance';
import { Stack } from '../../routes/Stack';
import { PracticeScreen } from './PracticeScreen';
import { ScreeningScreen } from './ScreeningScreen';
import { TestSetupScreen } from './TestSetupScreen';

export type ScreeningRouteParams = {
  TestSetup: { childId: string };
  Practice: { childId: string };
  Screening: {
    childId: string;
    testId: string;
    distanceModel: DistanceModel;
  };
};

export function renderScreeningRoutes(): ReactElement {
  return (
    <>
      <Stack.Screen name="TestSetup" component={TestSetupScreen} />
      <Stack.Screen name="Practice" component={PracticeScreen} />
      <Stack.Screen
        name="Screening"
        component={ScreeningScreen}
        // A tap on the left arrow could start the back swipe.
        options={{ gestureEnabled: false, animation: 'fade' }}
      />
    </>
  );
}
