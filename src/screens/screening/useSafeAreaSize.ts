import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import type { Size } from '../../domain/geometry';

export function useSafeAreaSize(): Size {
  const { width, height } = useSafeAreaFrame();
  const { top, right, bottom, left } = useSafeAreaInsets();
  return { width: width - left - right, height: height - top - bottom };
}
