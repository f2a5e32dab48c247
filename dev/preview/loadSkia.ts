import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import { LoadSkiaWeb } from 'react-native-skia/lib/module/web';

export function loadSkia(): Promise<void> {
  return LoadSkiaWeb({ locateFile: () => canvasKitUrl });
}
