import type { ReactElement } from 'react';

import { GuardianEffects } from '../background/GuardianEffects';
import { useLiveEvents } from '../background/useLiveEvents';
import { useNotificationSync } from '../background/useNotificationSync';
import { useAppSelector, useUser } from '../shared/redux/hooks';
import { selectAccessLevel } from './accessLevel';

/** Runs the background work of a session. */
export function SessionEffects(): ReactElement | null {
  const accessLevel = useAppSelector(selectAccessLevel);
  const userId = useUser()?.id;
  useLiveEvents();
  useNotificationSync();
  return accessLevel === 'guardian' ? <GuardianEffects key={userId} /> : null;
}
