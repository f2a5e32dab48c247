import type { ReactElement } from 'react';

import { Stack } from '../../routes/Stack';
import { HistoryScreen } from './HistoryScreen';
import { ResultScreen } from './result/ResultScreen';
import { BlurSimulationScreen } from './simulation/BlurSimulationScreen';

export type HistoryRouteParams = {
  History: { childId: string };
  Result: { testId: string };
  BlurSimulation: { rightAcuity: number; leftAcuity: number };
};

export function renderHistoryRoutes(): ReactElement {
  return (
    <>
      <Stack.Screen name="History" component={HistoryScreen} />
      <Stack.Screen name="Result" component={ResultScreen} />
      <Stack.Screen name="BlurSimulation" component={BlurSimulationScreen} />
    </>
  );
}
