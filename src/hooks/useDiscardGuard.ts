import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useState } from 'react';

export interface DiscardGuard {
  isConfirming: boolean;
  confirmDiscard(): void;
  cancelDiscard(): void;
}

/**
 * Holds any navigation that removes the screen while `isDirty`, until the user confirms it.
 * While `isSubmitting` as well, it is ignored: the input may already have been saved.
 */
export function useDiscardGuard(
  isDirty: boolean,
  isSubmitting: boolean,
): DiscardGuard {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(isDirty, ({ data }) =>
    setPendingAction(isSubmitting ? null : data.action),
  );

  return {
    isConfirming: pendingAction !== null,
    confirmDiscard: () => {
      setPendingAction(null);
      if (pendingAction) {
        navigation.dispatch(pendingAction);
      }
    },
    cancelDiscard: () => setPendingAction(null),
  };
}
