import { useEffect } from 'react';

import { useDevice } from '../../services/device/DeviceContext';

export function useKeepAwake(isEnabled: boolean): void {
  const { display } = useDevice();
  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    display.setKeepAwake(true);
    return () => display.setKeepAwake(false);
  }, [display, isEnabled]);
}
