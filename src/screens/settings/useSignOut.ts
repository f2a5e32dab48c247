import { useState } from 'react';

import { useAppDispatch } from '../../shared/redux/hooks';
import { signOut } from '../../shared/redux/sessionThunks';

/** `isSigningOut` never resets, since signing out always removes the screen. */
export function useSignOut(): { isSigningOut: boolean; startSignOut(): void } {
  const dispatch = useAppDispatch();
  const [isSigningOut, setIsSigningOut] = useState(false);
  return {
    isSigningOut,
    startSignOut() {
      setIsSigningOut(true);
      dispatch(signOut());
    },
  };
}
