import type { ReactElement } from 'react';

import { Stack } from '../../routes/Stack';
import { ChildFormScreen } from './ChildFormScreen';
import { HomeScreen } from './HomeScreen';

export type ChildrenRouteParams = {
  Home: undefined;
  /** Without `childId`, the form adds a child. */
  ChildForm: { childId: string } | undefined;
};

export function renderChildrenRoutes(): ReactElement {
  return (
    <>
      <Stack.Screen
        name="Home"
        component={HomeScreen}
        options={{ animation: 'fade' }}
      />
      <Stack.Screen name="ChildForm" component={ChildFormScreen} />
    </>
  );
}
