import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** False in the background, and on iOS during an incoming call or in the app switcher. */
export function useIsForeground(): boolean {
  const [isForeground, setIsForeground] = useState(true);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', status =>
      setIsForeground(status === 'active'),
    );
    return () => subscription.remove();
  }, []);
  return isForeground;
}
